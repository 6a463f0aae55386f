import { describe, expect, it } from 'vitest';
import { DEFAULT_ALERT_PREFS } from '@/core/alerts/preferences';
import { FREE_ENTITLEMENT } from '@/core/premium/entitlement';
import { DAY_MS, HOUR_MS } from '@/core/time';
import { US_UNITS } from '@/core/units/units';
import { HOME } from '@/test/support/devices';
import { hazardsOnMirror, titles } from './harness';
import {
  forecastPoint,
  incidentFeature,
  listedStorm,
  northOf,
  perimeterFeature,
  squareAbove,
} from './samples';

const server = hazardsOnMirror();
const NEAR_HOME = 'Dry Gulch Fire is near Home';
const homeWith = (prefs) => [{ ...HOME, prefs: { ...DEFAULT_ALERT_PREFS, ...prefs } }];
const trackFire = (device = {}, item = {}) =>
  server.register({ trackedItems: [server.item('fire', 'a', item)], ...device });

function listFires(...features) {
  server.reply('Incident_Locations', { body: { features } });
  return server.poll('fires');
}

function perimeterAt(km, fields = {}) {
  server.reply('Perimeters', { body: { features: [perimeterFeature('a', squareAbove(northOf(HOME, km)))] } });
  return listFires(incidentFeature('a', northOf(HOME, 60), fields));
}

describe('a tracked fire', () => {
  it('notifies once when its perimeter comes within the threshold, and not again for weeks', async () => {
    await trackFire({ units: US_UNITS });
    expect(await perimeterAt(26)).toEqual([]);
    expect(await perimeterAt(20)).toMatchObject([
      {
        title: NEAR_HOME,
        body: 'Its perimeter is 12 mi north of Home. 1,000 acres, 0% contained. Follow local authorities for evacuation orders.',
        path: '/fire/a',
      },
    ]);
    expect(await perimeterAt(15)).toEqual([]);
    server.clock.advance(20 * DAY_MS);
    expect(await perimeterAt(14)).toEqual([]);
  });

  it('notifies again after drawing back, but not after wavering on the line', async () => {
    await trackFire();
    const counts = [];
    for (const km of [24.9, 25.3, 24.8, 30, 22]) counts.push((await perimeterAt(km)).length);
    expect(counts).toEqual([1, 0, 0, 0, 1]);
  });

  it('names places reached together in one notification, and a later one in its own', async () => {
    const place = (name, km) => ({ id: name, name, ...northOf(HOME, km) });
    await trackFire({ places: [HOME, place('Cabin', 5), place('Work', -15)] });
    expect(titles(await perimeterAt(20))).toEqual(['Dry Gulch Fire is near Cabin and Home']);
    expect(titles(await perimeterAt(8))).toEqual(['Dry Gulch Fire is near Work']);
  });

  it('is measured from its origin while it has no perimeter, and says so', async () => {
    await trackFire();
    const [{ body }] = await listFires(incidentFeature('a', northOf(HOME, 20)));
    expect(body).toContain('Its origin is 20 km north of Home; no perimeter is mapped');
  });

  it('notifies as soon as the threshold is widened to reach it', async () => {
    const phone = await trackFire();
    await perimeterAt(40);
    await phone.update({ trackedItems: [server.item('fire', 'a', { thresholdKm: 50 })] });
    expect(titles(await server.pushed())).toEqual([NEAR_HOME]);
  });

  it('notifies of each change of status since it was tracked, and not of leaving the list', async () => {
    await perimeterAt(50, { IncidentSize: 100 });
    await perimeterAt(50);
    await trackFire({ units: US_UNITS });
    const told = [];
    const reports = [
      {},
      { PercentContained: 30 },
      { PercentContained: 45 },
      { IncidentSize: 1500 },
      { ContainmentDateTime: Date.UTC(2031, 7) },
    ];
    for (const fields of reports) told.push(...titles(await perimeterAt(50, fields)));
    expect(told).toEqual(
      ['is 30% contained', 'has grown to 1,500 acres', 'is contained'].map(
        (news) => `Dry Gulch Fire ${news}`,
      ),
    );

    server.reply('Perimeters', { body: { features: [] } });
    await listFires();
    server.clock.advance(HOUR_MS);
    expect(await listFires()).toEqual([]);
  });

  it('is silent without Premium, with its switch off, or where the place does not want it', async () => {
    await trackFire({ entitlement: FREE_ENTITLEMENT });
    await trackFire({}, { alertOn: false });
    await trackFire({ places: homeWith({ kinds: ['tropical'] }) });
    await trackFire({ places: homeWith({ severities: ['extreme'] }) });
    await perimeterAt(50);
    expect(await perimeterAt(20, { IncidentSize: 5000 })).toEqual([]);
  });

  it('waits for the end of quiet hours', async () => {
    await trackFire({ places: homeWith({ quietStart: '08:00', quietEnd: '10:00' }) });
    expect(await perimeterAt(20)).toEqual([]);
    server.clock.advance(HOUR_MS);
    expect(titles(await server.pushed())).toEqual([NEAR_HOME]);
  });
});

describe('a tracked storm', () => {
  const HILO = { id: 'hilo', name: 'Hilo', lat: 19.72, lon: -155.09 };
  const trackStorm = (fields) =>
    server.register({ trackedItems: [server.item('hurricane', 'al072031')], ...fields });

  function advise(from, to, fields = {}) {
    const storm = listedStorm({ latitudeNumeric: from.lat, longitudeNumeric: from.lon, ...fields });
    server.reply('CurrentStorms', { body: { activeStorms: [storm] } });
    server.reply('MapServer', ({ url }) => ({
      body: { features: url.pathname.endsWith('/5/query') ? [forecastPoint('01/1500', 24, to)] : [] },
    }));
    return server.poll('storms');
  }

  it('notifies when its track passes within the threshold between two distant points, and says when', async () => {
    await trackStorm({ places: [HILO], timeZone: 'Pacific/Honolulu' });
    expect(await advise({ lat: 15.72, lon: -154 }, { lat: 23.72, lon: -154 })).toMatchObject([
      {
        title: 'Hurricane Greta may pass near Hilo',
        body: expect.stringContaining('pass 114 km from Hilo around Sun 17:00 HST'),
        path: '/storm/al072031',
      },
    ]);
  });

  it('does not reach Hilo by crossing the date line', async () => {
    await trackStorm({ places: [HILO] });
    expect(await advise({ lat: 20, lon: 179 }, { lat: 20, lon: -179 })).toEqual([]);
  });

  it('notifies of each change of category or kind, but not of a new name or a missing wind', async () => {
    await trackStorm({ places: [] });
    const told = [];
    for (const fields of [
      { name: 'Seven' },
      { intensity: '' },
      { intensity: '95' },
      { intensity: '100' },
      {},
      { classification: 'PTC' },
    ])
      told.push(...titles(await advise(HILO, HILO, fields)));
    expect(told).toEqual(
      ['Category 3 hurricane', 'Category 2 hurricane', 'post-tropical cyclone'].map(
        (rank) => `Greta is now a ${rank}`,
      ),
    );
  });
});

describe('a new wildfire', () => {
  const newFire = (id, km, fields = {}) =>
    incidentFeature(id, northOf(HOME, km), {
      FireDiscoveryDateTime: server.clock.now(),
      IncidentSize: 40,
      ...fields,
    });

  it('is announced once, for free, even when it is tracked or a second id outlives the first', async () => {
    await server.register({ entitlement: FREE_ENTITLEMENT, trackedItems: [server.item('fire', 'n')] });
    expect(await listFires(newFire('n', 18))).toMatchObject([
      { title: 'New wildfire near Home: Dry Gulch Fire', path: '/fire/n' },
    ]);
    expect(await listFires(newFire('n', 18), newFire('double', 19))).toEqual([]);
    await listFires(newFire('double', 19));
    server.clock.advance(HOUR_MS);
    expect(await listFires(newFire('double', 19))).toEqual([]);
  });

  it("is announced beside yesterday's fire of another name", async () => {
    await server.register();
    expect(await listFires(newFire('spot', 5, { IncidentName: 'Spot' }))).toHaveLength(1);
    server.clock.advance(20 * HOUR_MS);
    expect(await listFires(newFire('n', 5.5))).toMatchObject([{ path: '/fire/n' }]);
  });

  it('must be closer while it is small or unsized', async () => {
    await server.register();
    expect(await listFires(newFire('n', 18, { IncidentSize: 0.1 }))).toEqual([]);
    expect(await listFires(newFire('n', 18), newFire('close', -6, { IncidentSize: null }))).toHaveLength(2);
  });

  it('is not a prescribed burn, a distant fire or an old one that we only now hear of', async () => {
    await server.register();
    const old = incidentFeature('old', HOME);
    expect(
      await listFires(newFire('burn', 3, { IncidentTypeCategory: 'RX' }), newFire('far', 30), old),
    ).toEqual([]);
  });
});
