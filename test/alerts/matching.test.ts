import { describe, expect, it, vi } from 'vitest';
import { DEFAULT_ALERT_PREFS } from '@/core/alerts/preferences';
import { HOUR_MS, MINUTE_MS } from '@/core/time';
import { HOME } from '@/test/support/devices';
import { nwsAlert, square, START, zoneLink } from './nws-samples';
import { alertRigs } from './rig';

const startRig = alertRigs();
const PHOENIX = { name: 'Phoenix', lat: 33.45, lon: -112.07 };
const EAST = { id: 'east', name: 'Farm', lat: HOME.lat, lon: HOME.lon + 0.45 };
const storm = (fields) => nwsAlert({ code: 'NEW.KBOU.SV.W.0001', geometry: square(HOME), ...fields });
const redFlag = () =>
  nwsAlert({ code: 'NEW.KBOU.FW.W.0003', event: 'Red Flag Warning', zones: ['fire/COZ238'] });
const homeWith = (prefs) => ({ places: [{ ...HOME, prefs: { ...DEFAULT_ALERT_PREFS, ...prefs } }] });
const namesIn = (rig) => rig.sent.map(({ message }) => message.body.split(',')[0]);

describe('where an alert applies', () => {
  it('two places in one warning share a notification, and each has the banner', async () => {
    const rig = await startRig();
    const here = { id: 'here', name: 'Denver', lat: 39.7, lon: -105, isCurrentLocation: true };
    await rig.register({ places: [HOME, here] });
    await rig.poll(storm());
    expect(namesIn(rig)).toEqual(['Home and Denver']);
    for (const place of [HOME, here]) expect((await rig.at(place)).alerts).toHaveLength(1);
  });

  it('a polygon decides, not the county that it lists', async () => {
    const rig = await startRig();
    await rig.register({ places: [HOME, EAST] });
    await rig.push.noteZones(EAST, ['county/COC031']);
    await rig.poll(storm());
    expect(namesIn(rig)).toEqual(['Home']);
    expect((await rig.at(EAST)).alerts).toEqual([]);
  });

  it('a warning that moves tells only the place that it newly covers', async () => {
    const rig = await startRig();
    await rig.register({ places: [HOME, EAST] });
    await rig.poll(storm());
    await rig.poll(storm({ code: 'CON.KBOU.SV.W.0001', at: START + MINUTE_MS, geometry: square(EAST) }));
    expect(namesIn(rig)).toEqual(['Home', 'Farm']);
    const [{ id }] = (await rig.at(EAST)).alerts;
    expect((await rig.get(`/v1/alerts/${id}`, HOME)).appliesHere).toBe(false);
  });

  it('a zone alert is matched and drawn by the outline of the right type', async () => {
    const rig = await startRig();
    rig.feed.outlines = { 'fire/COZ238': square(HOME), 'forecast/COZ238': square(EAST) };
    await rig.register({ places: [HOME, EAST] });
    await rig.poll(redFlag());

    expect(namesIn(rig)).toEqual(['Home']);
    const [feature] = (await rig.get('/v1/map/alerts')).features;
    expect(feature.geometry.coordinates[0][0]).toContainEqual([-105.085, 39.639]);
    expect(await rig.get(`/v1/alerts/${feature.properties.id}`)).toMatchObject({
      source: 'fire',
      areaPolygon: feature.geometry,
    });
  });

  it('with no outline, a place is matched by its zone code, and not called calm without one', async () => {
    const rig = await startRig();
    rig.feed.points['39.735,-104.985'] = {
      forecastZone: zoneLink('forecast/COZ038'),
      fireWeatherZone: zoneLink('fire/COZ238'),
    };
    await rig.register();
    await rig.poll(redFlag());
    expect(await rig.alerts.worstAt([HOME])).toMatchObject([{ worst: null, available: false }]);
    expect(rig.mirror.requests.filter(({ url }) => url.pathname.startsWith('/points'))).toEqual([]);

    expect((await rig.at(HOME)).alerts).toHaveLength(1);
    await rig.register();
    expect(rig.titles()).toEqual(['Red Flag Warning', 'Red Flag Warning']);
    await rig.poll(nwsAlert({ code: 'NEW.KBOU.HW.W.0001', zones: ['forecast/COZ038'] }));
    expect(rig.sent).toHaveLength(4);
  });

  it('slow outlines delay no other alert, and their own is matched when they arrive', async () => {
    const rig = await startRig({ ROLE: 'all' });
    await rig.register();
    let release;
    const slow = new Promise((resolve) => (release = resolve));
    const zones = Array.from({ length: 12 }, (_, zone) => `forecast/COZ1${zone}`);
    rig.feed.outlines = {
      ...Object.fromEntries(zones.map((zone) => [zone, slow])),
      'fire/COZ238': square(HOME),
    };
    const blizzard = nwsAlert({
      code: 'NEW.KBOU.BZ.W.0001',
      event: 'Blizzard Warning',
      severity: 'Extreme',
      zones,
    });
    rig.feed.features = [blizzard, storm(), redFlag()];
    await rig.platform.jobs.runNow('alerts-poll-nws');

    await expect
      .poll(() => rig.titles().sort(), { timeout: 8000 })
      .toEqual(['Red Flag Warning', 'Severe Thunderstorm Warning']);
    release(square(HOME));
    await rig.alerts.catchUp();
    expect(rig.titles().slice(2)).toEqual(['Blizzard Warning']);
  });

  it('a polygon across the date line covers both sides of it and not the rest of the world', async () => {
    const rig = await startRig();
    const places = [179.5, -179.5, 0].map((lon, index) => ({
      id: `p${index}`,
      name: `${lon}`,
      lat: 52,
      lon,
    }));
    for (const place of places) await rig.register({ places: [place] });
    const ring = [
      [179, 51],
      [-179, 51],
      [-179, 53],
      [179, 53],
      [179, 51],
    ];
    await rig.poll(storm({ geometry: { type: 'Polygon', coordinates: [ring] } }));
    expect(namesIn(rig).sort()).toEqual(['-179.5', '179.5']);
    expect((await rig.alerts.worstAt(places)).map(({ count }) => count)).toEqual([1, 1, 0]);
  });

  it('the current location takes its alerts with it, and a newly saved place hears what is in force', async () => {
    const rig = await startRig();
    const here = { ...HOME, id: 'here', isCurrentLocation: true };
    const device = await rig.register({ places: [here] });
    await device.update({ places: [{ ...here, ...PHOENIX }], timeZone: 'America/Phoenix' });
    await rig.poll(storm(), storm({ code: 'NEW.KPSR.DS.W.0001', geometry: square(PHOENIX) }));
    expect(rig.sent).toMatchObject([
      { message: { body: expect.stringContaining('Phoenix, until 14:00 MST') } },
    ]);

    await device.update({ places: [{ ...here, ...PHOENIX, lat: PHOENIX.lat + 0.0004 }, HOME] });
    await rig.push.flush();
    expect(namesIn(rig)).toEqual(['Phoenix', 'Home']);
  });
});

describe('what a place wants', () => {
  it('acceptance 8: an unwanted severity is listed without notifying', async () => {
    const rig = await startRig();
    await rig.register(homeWith({ severities: ['extreme'] }));
    await rig.poll(storm({ severity: 'Moderate' }));
    expect(rig.sent).toEqual([]);
    expect((await rig.at(HOME)).alerts).toHaveLength(1);
  });

  it('an unrated air quality alert follows the air switch', async () => {
    const rig = await startRig();
    const wanting = await rig.register();
    await rig.register(homeWith({ kinds: ['fire'] }));
    await rig.poll(storm({ code: undefined, event: 'Air Quality Alert', severity: 'Unknown' }));
    expect(rig.sent.map(({ token }) => token)).toEqual([wanting.token]);
  });

  it('a muted name stays silent until it turns extreme', async () => {
    const rig = await startRig();
    await rig.register({ mutedEvents: ['Severe Thunderstorm Warning'] });
    await rig.poll(storm());
    expect(rig.sent).toEqual([]);
    await rig.poll(storm({ code: 'CON.KBOU.SV.W.0001', at: START + MINUTE_MS, severity: 'Extreme' }));
    expect(rig.sent).toHaveLength(1);
  });

  it('quiet hours let extreme through, and at their end release only what still applies', async () => {
    const rig = await startRig();
    const at = Date.parse('2026-06-01T23:30-06:00');
    rig.clock.set(at);
    await rig.register(homeWith({ quietStart: '22:00', quietEnd: '07:00' }));
    await rig.poll(
      storm({ at }),
      storm({ at, code: 'NEW.KBOU.FL.W.0001', event: 'Flood Warning', ends: at + 12 * HOUR_MS }),
      storm({ at, code: 'NEW.KBOU.TO.W.0001', event: 'Tornado Warning', severity: 'Extreme' }),
    );
    rig.clock.set('2026-06-02T06:59-06:00');
    await rig.push.flush();
    expect(rig.titles()).toEqual(['Tornado Warning']);

    await rig.restart();
    rig.clock.advance(MINUTE_MS);
    await rig.push.flush();
    expect(rig.titles()).toEqual(['Tornado Warning', 'Flood Warning']);
  });
});

it('a push that waited out throttling goes only where the alert still applies, in its newest words', async () => {
  const rig = await startRig();
  for (const place of [HOME, EAST]) await rig.register({ places: [place] });
  const throttle = vi
    .spyOn(rig.senders.ios, 'send')
    .mockResolvedValue({ outcome: 'retry', reason: 'Throttled' });
  await rig.poll(storm({ geometry: square(HOME, 1) }));
  throttle.mockRestore();

  await rig.poll(
    storm({ code: 'CON.KBOU.SV.W.0001', at: START + MINUTE_MS, instruction: 'Newer advice here.' }),
  );
  await rig.push.flush();
  expect(rig.sent).toMatchObject([{ message: { body: expect.stringMatching(/^Home, .*Newer advice/) } }]);
});
