import { expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from '@/core/time';
import { HOME } from '@/test/support/devices';
import { nwsAlert, square, START } from './nws-samples';
import { alertRigs } from './rig';

const startRig = alertRigs();
const minute = (count) => START + count * MINUTE_MS;
const FARM = { id: 'farm', name: 'Farm', lat: HOME.lat, lon: HOME.lon + 0.45 };
const storm = (fields) => nwsAlert({ code: 'NEW.KBOU.SV.W.0001', geometry: square(HOME), ...fields });

async function startAtHome() {
  const rig = await startRig();
  await rig.register();
  return rig;
}

it.each([
  ['its event code', 'NEW.KBOU.SV.W.0001', 'CON.KBOU.SV.W.0001'],
  ['its references', undefined, undefined],
])('an update known by %s replaces the text in silence, even across a restart', async (_, opening, code) => {
  const rig = await startAtHome();
  const first = storm({ code: opening });
  await rig.poll(first);
  const [before] = (await rig.at(HOME)).alerts;
  await rig.restart();
  await rig.poll(first, storm({ code, at: minute(1), replaces: [first], description: 'Newer' }));

  expect(rig.sent.map(({ message }) => message.body)).toEqual([
    'Home, until 15:00 MDT. Large hail and strong wind. Go indoors at once.',
  ]);
  expect((await rig.at(HOME)).alerts).toMatchObject([{ id: before.id, description: 'Newer' }]);
});

it('a tornado warning sounds, shrinks in silence, and sounds again as an emergency', async () => {
  const rig = await startAtHome();
  const tornado = (action, at, fields) =>
    storm({ code: `${action}.KBOU.TO.W.0007`, event: 'Tornado Warning', severity: 'Extreme', at, ...fields });
  await rig.poll(tornado('NEW', minute(0)));
  await rig.poll(tornado('CON', minute(1), { geometry: square(HOME, 0.05) }));
  await rig.poll(tornado('CON', minute(2), { tags: { tornadoDamageThreat: ['CATASTROPHIC'] } }));
  await rig.poll(tornado('CON', minute(3)));

  expect(rig.titles()).toEqual(['Tornado Warning', 'Tornado Warning: Tornado emergency']);
  const [{ history }] = (await rig.at(HOME)).alerts;
  expect(history.map(({ change }) => change)).toEqual(['issued', 'updated', 'upgraded', 'updated']);
});

it('an alert outlasts a flapping feed, ends after three good polls without it, and returns in silence', async () => {
  const rig = await startAtHome();
  const alert = storm();
  const listed = [];
  for (const isPresent of [true, false, true, false, false, false, true]) {
    await rig.poll(...(isPresent ? [alert] : []));
    listed.push((await rig.at(HOME)).alerts.length);
  }
  expect(listed).toEqual([1, 1, 1, 1, 1, 0, 1]);
  expect(rig.sent).toHaveLength(1);
});

it('a list from before a warning was sent does not end it', async () => {
  const rig = await startAtHome();
  await rig.poll(storm());
  rig.feed.reply = { body: { features: [], updated: toIso(minute(-5)) } };
  for (let polls = 0; polls < 4; polls++) await rig.poll();
  expect((await rig.at(HOME)).alerts).toHaveLength(1);
});

it('new alerts that cannot be read do not pass for calm beside older ones that can', async () => {
  const rig = await startRig();
  const elsewhere = storm({ geometry: square({ lat: 30, lon: -90 }) });
  await rig.poll(elsewhere);
  const unreadable = ['a', 'b', 'c'].map((id) => ({ properties: { id } }));
  for (let polls = 0; polls < 5; polls++) await rig.poll(elsewhere, ...unreadable);
  expect(await rig.at(HOME)).toMatchObject({ alerts: [], available: false });
});

it('an alert lasts until its hazard ends, and until its message expires only when it names no end', async () => {
  const rig = await startAtHome();
  const alerts = [storm({ ends: START + 15 * HOUR_MS }), storm({ code: 'NEW.KBOU.FL.W.0002', ends: null })];
  await rig.poll(...alerts);
  expect((await rig.at(HOME)).alerts).toHaveLength(2);

  rig.clock.advance(2 * HOUR_MS);
  await rig.poll(...alerts);
  expect((await rig.at(HOME)).alerts).toMatchObject([{ expires: toIso(START + 15 * HOUR_MS) }]);
  rig.clock.advance(13 * HOUR_MS);
  expect((await rig.at(HOME)).alerts).toEqual([]);
});

it('a test reaches no phone, banner or map', async () => {
  const rig = await startAtHome();
  const tsunami = { event: 'Tsunami Warning', severity: 'Extreme' };
  await rig.poll(
    storm({ ...tsunami, status: 'Test' }),
    storm({ ...tsunami, tags: { VTEC: ['/T.NEW.PAAQ.TS.W.0001.000000T0000Z-000000T0000Z/'] } }),
  );
  expect(rig.sent).toEqual([]);
  expect(await rig.at(HOME)).toMatchObject({ alerts: [], available: true });
  expect((await rig.get('/v1/map/alerts')).features).toEqual([]);
});

it('a second warning goes out on the poll that brings it, with no cool-down', async () => {
  const rig = await startAtHome();
  const first = storm();
  await rig.poll(first);
  await rig.poll(first, storm({ code: 'CON.KBOU.SV.W.0002', at: minute(1) }));
  expect(rig.sent).toHaveLength(2);
});

it.each([
  ['refuses', { status: 403 }],
  ['sends an error page', { body: '<html>Sorry</html>' }],
  ['sends an error as a success', { body: { title: 'Unexpected Problem' } }],
  ['sends half a reply', { body: { features: [] }, fault: 'cut-short' }],
  ['sends records in a new format', { body: { features: [{ alert: 1 }] } }],
  ['is stuck on an old list', { body: { features: [], updated: toIso(START - DAY_MS) } }],
])('a feed that %s shows as unavailable, keeps known alerts, and recovers', async (_, reply) => {
  const rig = await startAtHome();
  const alert = storm();
  await rig.poll(alert);
  const checkedAt = toIso(rig.clock.now());
  rig.feed.reply = reply;
  for (let polls = 0; polls < 5; polls++) await rig.poll();

  expect(await rig.at(HOME)).toMatchObject({ alerts: [{}], covered: true, available: false, checkedAt });
  expect((await rig.get('/v1/map/alerts')).unavailable).toEqual(['National Weather Service']);
  rig.feed.reply = undefined;
  await rig.poll(alert);
  expect((await rig.at(HOME)).available).toBe(true);
  expect(rig.sent).toHaveLength(1);
});

it('claims no calm before the first poll, nor where it reads no feed', async () => {
  const rig = await startRig();
  expect(await rig.at(HOME)).toMatchObject({ covered: true, available: false, checkedAt: null });
  await rig.poll();
  expect(await rig.at({ lat: 48.86, lon: 2.35 })).toMatchObject({ covered: false, available: false });
});

it('a cancelled alert ends at once, can still be read, and a stale copy does not revive it', async () => {
  const rig = await startAtHome();
  const alert = storm();
  await rig.poll(alert);
  const [{ id }] = (await rig.at(HOME)).alerts;
  await rig.poll(storm({ code: 'CAN.KBOU.SV.W.0001', at: minute(1), urgency: 'Past' }));
  await rig.poll(alert);

  expect((await rig.at(HOME)).alerts).toEqual([]);
  expect((await rig.get(`/v1/alerts/${id}`)).history.at(-1)).toMatchObject({ change: 'ended' });
  expect(await rig.get('/v1/alerts/unknown')).toMatchObject({ status: 404 });
});

it('a reused event number is a new event', async () => {
  const rig = await startAtHome();
  await rig.poll(storm());
  rig.clock.advance(3 * HOUR_MS);
  await rig.poll();
  await rig.poll(storm({ at: rig.clock.now() }));
  expect(rig.sent).toHaveLength(2);
});

it('a renewed air quality alert is the same event, but a second evacuation order is not', async () => {
  const rig = await startAtHome();
  rig.feed.outlines['county/COC031'] = square(HOME);
  for (const [at, description] of [
    [minute(0), 'One'],
    [minute(1), 'Another'],
  ]) {
    await rig.poll(
      nwsAlert({ at, description, event: 'Air Quality Alert', severity: 'Unknown' }),
      nwsAlert({ at, description, event: 'Evacuation Immediate', severity: 'Unknown' }),
    );
  }
  expect(rig.titles()).toEqual(['Evacuation Immediate', 'Air Quality Alert', 'Evacuation Immediate']);
  expect(rig.sent[0].message.severity).toBe('extreme');
});

it("a statement of the same name replaces neither a storm's outline nor a longer alert", async () => {
  const rig = await startRig();
  rig.feed.outlines = { 'county/COC031': square(HOME), 'county/COC001': square(FARM) };
  const statement = { event: 'Special Weather Statement', severity: 'Moderate' };
  const air = { event: 'Air Quality Alert', severity: 'Unknown' };
  const hail = nwsAlert({
    ...statement,
    description: 'Hail',
    geometry: square(HOME),
    zones: ['county/COC031', 'county/COC001'],
  });
  const smoke = nwsAlert({ ...air, description: 'Smoke', ends: START + 3 * DAY_MS });
  await rig.poll(hail, smoke);
  await rig.poll(
    hail,
    smoke,
    nwsAlert({ ...statement, at: minute(1), description: 'Fog', zones: ['county/COC001'] }),
    nwsAlert({ ...air, at: minute(1), description: 'Ozone' }),
  );
  expect((await rig.at(HOME)).alerts.map(({ description }) => description).sort()).toEqual([
    'Hail',
    'Ozone',
    'Smoke',
  ]);
});

it('a warning that was lifted from a zone sounds there again when it returns, and not where it went on', async () => {
  const rig = await startRig();
  const [home, farm] = ['county/COC031', 'county/COC001'];
  rig.feed.outlines = { [home]: square(HOME), [farm]: square(FARM) };
  await rig.register({ places: [HOME, FARM] });
  const wind = (action, at, zones) => nwsAlert({ code: `${action}.KBOU.HW.W.0001`, at: minute(at), zones });
  await rig.poll(wind('NEW', 0, [home, farm]));
  await rig.poll(wind('CAN', 1, [home]), wind('CON', 1, [farm]));
  await rig.poll(wind('EXA', 30, [home]), wind('CON', 30, [farm]));
  await rig.poll(wind('CON', 45, [home, farm]));
  expect(rig.sent.map(({ message }) => message.body.split(',')[0])).toEqual(['Home and Farm', 'Home']);
});

it('two warnings merged into one tell only the place that neither covered', async () => {
  const rig = await startRig();
  const cabin = { id: 'cabin', name: 'Cabin', lat: HOME.lat + 0.5, lon: HOME.lon };
  await rig.register({ places: [HOME, FARM, cabin] });
  const over = (place) => storm({ code: undefined, zones: [], geometry: square(place) });
  const apart = [over(HOME), over(FARM)];
  await rig.poll(...apart);
  await rig.poll(
    storm({ code: undefined, zones: [], at: minute(1), geometry: square(HOME, 1), replaces: apart }),
  );
  expect(rig.sent.map(({ message }) => message.body.split(',')[0]).sort()).toEqual(['Cabin', 'Farm', 'Home']);
});

it('an extreme watch stands below a severe warning', async () => {
  const rig = await startRig();
  await rig.poll(storm({ code: 'NEW.KBOU.TO.A.0100', event: 'Tornado Watch', severity: 'Extreme' }), storm());
  expect((await rig.at(HOME)).alerts.map(({ level }) => level)).toEqual(['warning', 'watch']);
  expect(await rig.alerts.worstAt([HOME, { lat: 41, lon: -100 }])).toMatchObject([
    { worst: { event: 'Severe Thunderstorm Warning' }, count: 2 },
    { worst: null, available: true },
  ]);
});

it('text from the agency and from the user arrives as it was written', async () => {
  const rig = await startRig();
  const odd = `'); drop table devices; -- <b>"\\\u0000\ud83d`;
  await rig.register({ places: [{ ...HOME, name: odd }] });
  await rig.poll(storm({ id: odd, event: odd, description: odd }), { properties: 'broken' });

  expect(rig.sent).toMatchObject([{ message: { title: odd, body: expect.stringContaining(odd) } }]);
  expect((await rig.at(HOME)).alerts).toMatchObject([{ description: odd }]);
});
