import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { KM_PER_DEGREE, kmBetween } from '@/core/geo';
import { keptSnapshot, refreshForecasts } from '@/state/forecast';
import { askForLocation, locate, locationStore } from '@/state/location';
import {
  activePlaceIn,
  deletePlace,
  movePlace,
  newPlace,
  placesStore,
  savePlace,
  selectPlace,
} from '@/state/places';
import { seriesOf, snapshotOf } from '@/test/forecast/builders';
import { createTestPhone } from '@/test/support/phone';

const DENVER = { lat: 39.7392, lon: -104.9847 };
const PHOENIX = { lat: 33.4484, lon: -112.074 };

const north = (km, from = DENVER) => ({ lat: from.lat + km / KM_PER_DEGREE, lon: from.lon });
const placesOf = (app) => placesStore(app).getState().places;
const namesOf = (app) => placesOf(app).map(({ name }) => name);
const add = (app, name, position) => savePlace(app, newPlace(app, { name, timeZone: 'UTC', ...position }));

async function launchInDenver() {
  const nearest = ({ query }) => ({
    region: null,
    country: null,
    ...(query.lat > 35
      ? { name: 'Denver', timeZone: 'America/Denver' }
      : { name: 'Phoenix', timeZone: 'America/Phoenix' }),
  });
  const phone = createTestPhone({ routes: { '/v1/places/nearest': nearest } });
  Object.assign(phone, { permission: 'granted', position: DENVER });
  const app = await phone.launch();
  await locate(app);
  return { phone, app };
}

describe('saved places', () => {
  test('one within a kilometre of another is refused, also across the date line', async () => {
    const app = await createTestPhone().launch();
    add(app, 'Home', DENVER);
    add(app, 'East', { lat: -16.8, lon: 179.999 });

    expect(add(app, 'Shop', north(0.99))).toMatchObject({ reason: 'duplicate', existing: { name: 'Home' } });
    expect(add(app, 'West', { lat: -16.8, lon: -179.999 })).toMatchObject({ reason: 'duplicate' });
    expect(add(app, 'Park', north(1.01))).toBeNull();
  });

  test('twenty fit beside the current location, which does not block saving where the phone is', async () => {
    const { app } = await launchInDenver();
    for (let index = 0; index < 20; index++) expect(add(app, `P${index}`, north(index * 5))).toBeNull();

    expect(add(app, 'One more', PHOENIX)).toEqual({ reason: 'full' });
    expect(placesOf(app)).toHaveLength(21);
  });

  test('deleting the active one activates the first, and undoing puts it back where it stood', async () => {
    const app = await createTestPhone().launch();
    ['A', 'B', 'C'].forEach((name, index) => add(app, name, north(index * 5)));
    const middle = placesOf(app)[1];
    selectPlace(app, middle.id);

    deletePlace(app, middle.id);
    expect(activePlaceIn(placesStore(app).getState()).name).toBe('A');
    savePlace(app, middle);
    expect(namesOf(app)).toEqual(['A', 'B', 'C']);
  });

  test('any run of changes keeps the rules, and survives a relaunch', async () => {
    const change = fc.tuple(fc.constantFrom('add', 'add', 'add', 'delete', 'move'), fc.nat(90));
    await fc.assert(
      fc.asyncProperty(fc.array(change, { maxLength: 90, size: 'max' }), async (changes) => {
        const { phone, app } = await launchInDenver();
        for (const [action, n] of changes) {
          const saved = placesOf(app).slice(1);
          const target = saved[n % saved.length];
          if (action === 'add' || !target) add(app, `P${n}`, north(n * 0.7));
          else if (action === 'delete') deletePlace(app, target.id);
          else movePlace(app, target, (n * 7) % saved.length);
        }
        const [current, ...saved] = placesOf(app);
        expect(current.isCurrentLocation).toBe(true);
        expect(saved.length).toBeLessThanOrEqual(20);
        expect(saved.map(({ order }) => order)).toEqual(saved.map((_, index) => index + 1));
        expect(saved.some((a) => saved.some((b) => a !== b && kmBetween(a, b) <= 1))).toBe(false);
        expect(placesOf(await phone.relaunch(app))).toEqual(placesOf(app));
      }),
      { numRuns: 40 },
    );
  });
});

describe('the current location', () => {
  test('moves as a whole, ignores a wobble, and stays put when the fix is lost', async () => {
    const { phone, app } = await launchInDenver();
    const { id } = placesOf(app)[0];

    phone.position = PHOENIX;
    await locate(app);
    const arrived = placesOf(app);
    expect(arrived).toMatchObject([{ id, name: 'Phoenix', timeZone: 'America/Phoenix', ...PHOENIX }]);

    phone.position = north(0.04, PHOENIX);
    await locate(app);
    expect(placesOf(app)).toBe(arrived);
    expect(phone.requests).toHaveLength(2);

    phone.position = null;
    await locate(app);
    expect(placesOf(app)).toBe(arrived);
    expect(locationStore(app).getState().fix).toBe('lost');
  });

  test('keeps its last forecast through a short walk, but not through a journey', async () => {
    const { phone, app } = await launchInDenver();
    phone.routes['/v1/forecast'] = () => snapshotOf([seriesOf({ tempC: 20 })]);
    await refreshForecasts(app);
    const kept = [];
    for (const position of [north(0.3), PHOENIX]) {
      phone.position = position;
      await locate(app);
      kept.push(keptSnapshot(app, placesOf(app)[0])?.current.tempC);
      await refreshForecasts(app);
    }
    expect(kept).toEqual([20, undefined]);
    expect(phone.requests.filter(({ path }) => path === '/v1/forecast')).toHaveLength(3);
  });

  test('stays as the last known one when a grant for one time lapses', async () => {
    const { phone, app } = await launchInDenver();
    phone.permission = 'unasked';
    await locate(app);
    expect([namesOf(app), locationStore(app).getState().fix]).toEqual([['Denver'], 'lost']);
  });

  test('never takes a new position under its old name', async () => {
    const { phone, app } = await launchInDenver();
    Object.assign(phone, { position: PHOENIX, routes: {} });
    await locate(app);

    expect(placesOf(app)).toMatchObject([{ name: 'Denver', ...DENVER }]);
    expect(locationStore(app).getState().fix).toBe('lost');
  });

  test('is forgotten when permission is withdrawn, and returns as the same place', async () => {
    const { phone, app } = await launchInDenver();
    const { id } = placesOf(app)[0];
    add(app, 'Cabin', north(50));
    selectPlace(app, placesOf(app)[1].id);

    phone.permission = 'denied';
    await locate(app);
    expect(namesOf(app)).toEqual(['Cabin']);

    phone.permission = 'granted';
    await askForLocation(app);
    await expect.poll(() => activePlaceIn(placesStore(app).getState()).id).toBe(id);
    expect(namesOf(app)).toEqual(['Denver', 'Cabin']);
  });

  test('is not brought back by a slow fix that arrives after permission is withdrawn', async () => {
    const { phone, app } = await launchInDenver();
    let giveFix;
    phone.position = new Promise((resolve) => (giveFix = resolve));
    const slow = locate(app);
    await new Promise(setImmediate);
    phone.permission = 'denied';
    await locate(app);
    giveFix(PHOENIX);
    await slow;

    expect(placesOf(app)).toEqual([]);
  });
});
