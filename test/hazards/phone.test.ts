import { describe, expect, it } from 'vitest';
import { ApiError } from '@/core/api-error';
import { fireSummarySchema } from '@/core/fires/fire';
import { mostNotable } from '@/core/fires/notable';
import { detailBox } from '@/core/fires/overlay';
import { windToward } from '@/core/fires/words';
import { uncoveredWaters } from '@/core/storms/words';
import { thresholdChoices } from '@/core/tracking/thresholds';
import { METRIC_UNITS, US_UNITS } from '@/core/units/units';
import { newIncident } from '@/dev/sample/fires/burning';
import { newPlace, savePlace } from '@/state/places';
import { chooseStation, chosenStation, tidesStore } from '@/state/tides';
import { track, trackingStore, untrack } from '@/state/tracking';
import { detailQuery } from '@/state/tracking-queries';
import { createTestPhone } from '@/test/support/phone';

const fire = (id, fields = {}) => ({
  ...newIncident({ id, name: id, lat: 40, lon: -105, acres: 50 }, 0),
  active: true,
  ...fields,
});

describe('the tracked list', () => {
  it('holds ten, each once', async () => {
    const app = await createTestPhone().launch();
    const accepted = [...'aabcdefghijk'].map((id) => track(app, fire(id)));
    expect(accepted.indexOf(false)).toBe(11);
    untrack(app, 'a');
    expect(track(app, fire('k'))).toBe(true);
    expect(trackingStore(app).getState().items).toHaveLength(10);
  });

  it('keeps the last state of a fire that the server has forgotten, through a relaunch', async () => {
    const phone = createTestPhone({
      routes: { '/v1/fires/a': () => fire('a', { acres: 900, containedPct: 80 }) },
    });
    const app = await phone.launch();
    const refresh = () => app.queries.prefetchQuery(detailQuery(app, 'fires', 'a', fireSummarySchema));
    track(app, fire('a'));
    await refresh();
    phone.routes['/v1/fires/a'] = () => Promise.reject(new ApiError('No fire has this id.', 404));
    await refresh();
    expect(trackingStore(await phone.relaunch(app)).getState()).toMatchObject({
      items: [{ id: 'a', thresholdKm: 25, lastStatus: '900 acres, 80% contained' }],
      lastSeen: [{ acres: 900, active: false, updatedAt: '1970-01-01T00:00:00.000Z' }],
    });
  });

  it('offers round thresholds in either unit, and keeps one that was chosen in the other', () => {
    const labels = (thresholdKm, units) =>
      thresholdChoices({ kind: 'fire', thresholdKm }, units).map(({ label }) => label);
    expect(labels(25, US_UNITS)).toEqual(['5 mi', '16 mi', '30 mi', '60 mi']);
    expect(labels(48.3, METRIC_UNITS)).toEqual(['10 km', '25 km', '48 km', '50 km', '100 km']);
  });
});

it('keeps a tide station for each place, until the current location moves away', async () => {
  const app = await createTestPhone().launch();
  const [boston, salem] = [42.36, 42.52].map((lat) =>
    newPlace(app, { name: 'Town', lat, lon: -71, timeZone: 'UTC' }),
  );
  for (const [place, id] of [
    [boston, 'hull'],
    [salem, 'lynn'],
  ]) {
    savePlace(app, place);
    chooseStation(app, place, { ...place, id });
  }
  const chosenFor = (place) => chosenStation(tidesStore(app).getState(), place)?.id;
  expect([boston, salem, { ...boston, lat: 41 }].map(chosenFor)).toEqual(['hull', 'lynn', undefined]);
});

it('fills a short list with tracked fires, the nearest wildfire and then large ones', () => {
  const nearestFirst = [
    fire('burn', { kind: 'prescribed' }),
    fire('nearest'),
    fire('small'),
    fire('large', { acres: 9000 }),
    fire('tracked'),
  ];
  expect(mostNotable(nearestFirst, ['tracked'], 3).map(({ id }) => id)).toEqual([
    'nearest',
    'large',
    'tracked',
  ]);
});

it.each([
  [{ speedKph: 20, fromDeg: 20 }, 'toward'],
  [{ speedKph: 20, fromDeg: 170 }, 'elsewhere'],
  [{ speedKph: 2, fromDeg: 170 }, 'light'],
  [null, null],
])('with a fire just west of north, wind of %j blows %s', (wind, verdict) => {
  expect(windToward({ bearingDeg: 350 }, wind)).toBe(verdict);
});

it.each([
  ['Honolulu', 21.3, -157.9, null],
  ['Lisbon', 38.7, -9.1, null],
  ['Guam', 13.4, 144.8, 'the western Pacific'],
  ['Mumbai', 19.1, 72.9, 'the Indian Ocean'],
  ['Pago Pago', -14.3, -170.7, 'the Southern Hemisphere'],
])('knows whether the storms that reach %s are covered', (_name, lat, lon, waters) => {
  expect(uncoveredWaters({ lat, lon })).toBe(waters);
});

it('asks for fine perimeters only close in, by the same box on any copy of the world', () => {
  const boxAt = (zoom, lon) =>
    detailBox({ zoom, center: { lat: 40, lon }, bounds: [lon - 0.4, 39.5, lon + 0.4, 40.5] });
  expect([boxAt(4, -105), boxAt(8, -105), boxAt(8, 255)]).toEqual([
    null,
    [-106, 39, -104, 41],
    [-106, 39, -104, 41],
  ]);
});
