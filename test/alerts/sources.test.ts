import { gunzipSync } from 'node:zlib';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, it, onTestFinished } from 'vitest';
import { HOUR_MS, toIso } from '@/core/time';
import { alertFeedChecks, officialAlertSources } from '@/server/alerts/official';
import { createArea } from '@/server/geometry/area';
import { simplifyForDrawing } from '@/server/geometry/polygons';
import { canadaAlerts } from '@/server/sources/canada/alerts';
import { readDwdAlerts } from '@/server/sources/dwd/alerts';
import { readNwsAlerts } from '@/server/sources/nws/alerts-reader';
import { readZoneOutline } from '@/server/sources/nws/zones';
import { startFeedMirror } from '@/test/support/feed-mirror';
import { hasRecordings, readRecording } from '@/test/support/recordings';
import { followEvents } from './follow';
import { nwsAlert, square, START } from './nws-samples';

async function fetcherOn(replay) {
  const mirror = await startFeedMirror(replay);
  onTestFinished(mirror.close);
  return mirror.fetcher;
}

const canadian = (id, fields) => ({
  id,
  geometry: square({ lat: 43.7, lon: -79.4 }),
  properties: {
    feature_id: id.split('_')[1],
    alert_type: 'warning',
    alert_name_en: 'snow squall warning',
    risk_colour_en: 'orange',
    status_en: 'issued',
    publication_datetime: '2026-01-10T10:00:00.000Z',
    expiration_datetime: '2026-01-11T02:00:00.000Z',
    event_end_datetime: null,
    ...fields,
  },
});

const capInfo = (language, event) => `<info><language>${language}</language><event>${event}</event>
  <urgency>Immediate</urgency><severity>Severe</severity><expires>2026-01-10T18:00:00+01:00</expires>
  <description>Gusts &gt; 100 km/h</description>
  <area><areaDesc>outline</areaDesc><polygon>52,13 52,14 53,14 53,13 52,13</polygon>
  <geocode><valueName>EXCLUDE_POLYGON</valueName><value>52.4,13.4 52.4,13.6 52.6,13.6 52.6,13.4 52.4,13.4</value></geocode></area>
  <area><areaDesc>Köpenick</areaDesc><geocode><valueName>WARNCELLID</valueName><value>1</value></geocode></area></info>`;

const cap = (
  id,
  { status = 'Actual', replaces = '' } = {},
) => `<alert xmlns="urn:oasis:names:tc:emergency:cap:1.2">
  <identifier>${id}</identifier><sent>2026-01-10T1${id}:00:00+01:00</sent><status>${status}</status>
  <msgType>${replaces ? 'Update' : 'Alert'}</msgType><references>${replaces && `dwd,${replaces},then`}</references>
  ${capInfo('de-DE', 'STURM')}${capInfo('en', 'storm-force gusts')}</alert>`;

const zipOf = (...files) =>
  Buffer.from(zipSync(Object.fromEntries(files.map((xml, index) => [`${index}.xml`, strToU8(xml)]))));
const MORNING = Date.parse('2026-01-10T12:00Z');

it.each([
  ['Detroit', 42.34, -83.05, ['nws']],
  ['Windsor', 42.3, -83.03, ['canada']],
  ['Phoenix', 33.45, -112.07, ['nws']],
  ['San Juan', 18.44, -66.07, ['nws']],
  ['Guam', 13.47, 144.75, ['nws']],
  ['Berlin', 52.52, 13.4, ['dwd']],
  ['Zurich', 47.37, 8.54, []],
  ['Tijuana', 32.5, -117.0, []],
])('%s is covered by the right agency', (_, lat, lon, ids) => {
  expect(
    officialAlertSources()
      .filter((source) => source.covers({ lat, lon }))
      .map(({ id }) => id),
  ).toEqual(ids);
});

it('an unrated NWS warning counts as severe, and one with a broken polygon falls back on its county', () => {
  const features = [
    nwsAlert({
      event: 'Avalanche Warning',
      severity: 'Unknown',
      geometry: { type: 'Polygon', coordinates: [[[1]]] },
    }),
    {},
  ];
  expect(readNwsAlerts(Buffer.from(JSON.stringify({ features })))).toMatchObject({
    bulletins: [{ severity: 'severe', polygons: null, zones: ['county/COC031'] }],
    skipped: 1,
  });
});

it("a gale renewed off Alaska replaces the old one and outlasts its cancellation, but tomorrow's is another", () => {
  const poll = followEvents();
  const gale = (code, hour, fields) =>
    nwsAlert({
      code,
      zones: ['forecast/PKZ500'],
      at: START + hour * HOUR_MS,
      ends: START + 12 * HOUR_MS,
      ...fields,
    });
  const inForce = (...features) =>
    poll(readNwsAlerts(Buffer.from(JSON.stringify({ features }))).bulletins, START + 4 * HOUR_MS)
      .filter(({ endedAt }) => endedAt === null)
      .map(({ parts }) => parts.map(({ eventKey }) => eventKey.at(-1)).join());
  const [first, renewed] = [gale('NEW.PAFC.GL.W.0001', 0), gale('NEW.PAFC.GL.W.0002', 1)];
  const tomorrow = gale('NEW.PAFC.GL.W.0003', 3, {
    onset: toIso(START + 24 * HOUR_MS),
    ends: START + 36 * HOUR_MS,
  });

  expect(inForce(first, renewed)).toEqual(['2']);
  expect(inForce(renewed, gale('CAN.PAFC.GL.W.0001', 2))).toEqual(['2']);
  expect(inForce(renewed, tomorrow)).toEqual(['2', '3']);
});

describe('Environment Canada', () => {
  it('is read through every page, with severity from its colour', async () => {
    const links = [
      { rel: 'next', href: 'https://api.weather.gc.ca/collections/weather-alerts/items?offset=1' },
    ];
    const fetcher = await fetcherOn(({ url }) => ({
      body: url.searchParams.has('offset')
        ? { features: [canadian('2_b', { risk_colour_en: 'red' })] }
        : { features: [canadian('1_a')], links },
    }));
    expect((await canadaAlerts(fetcher).list()).bulletins).toMatchObject([
      { event: 'Snow squall warning', severity: 'severe', endsAt: Date.parse('2026-01-11T02:00Z') },
      { severity: 'extreme' },
    ]);
  });

  it('keeps one event through an update with a new id, until it says ended', async () => {
    let features;
    const source = canadaAlerts(await fetcherOn(() => ({ body: { features } })));
    const poll = followEvents();
    const inForce = [];
    for (const [hour, status_en] of [
      [10, 'issued'],
      [11, 'continued'],
      [12, 'ended'],
    ]) {
      features = [canadian(`${hour}_a`, { status_en, publication_datetime: `2026-01-10T${hour}:00:00Z` })];
      inForce.push(
        poll((await source.list()).bulletins, MORNING).map(({ endedAt, parts }) =>
          endedAt ? 0 : parts.length,
        ),
      );
    }
    expect(inForce).toEqual([[1], [1], [0]]);
  });

  it("knows a storm's own outline again under a new feature id", async () => {
    const features = ['7_first', '7_second'].map((id) => canadian(id, { feature_id: null }));
    const [first, second] = (await canadaAlerts(await fetcherOn(() => ({ body: { features } }))).list())
      .bulletins;
    expect(second).toMatchObject({ id: first.id, eventKey: '7', zones: [] });
  });
});

describe('DWD', () => {
  it('is read in English, with its holes, and without tests or broken files', () => {
    const { bulletins, skipped } = readDwdAlerts(zipOf(cap(1), cap(2, { status: 'Test' }), '<alert>'));
    expect(bulletins).toMatchObject([
      { event: 'Storm-force gusts', description: 'Gusts > 100 km/h', areaName: 'Köpenick' },
    ]);
    expect(skipped).toBe(1);
    const area = createArea(bulletins[0].polygons);
    expect([area.contains({ lat: 52.2, lon: 13.2 }), area.contains({ lat: 52.5, lon: 13.5 })]).toEqual([
      true,
      false,
    ]);
  });

  it('passes over a warning for coastal waters, but counts one for land that lacks its outline', () => {
    const unmapped = (cell) =>
      cap(2)
        .replace(/<polygon>.*?<\/polygon>/gs, '')
        .replaceAll('<value>1</value>', `<value>${cell}</value>`);
    expect(readDwdAlerts(zipOf(unmapped(501000004)))).toMatchObject({ bulletins: [], skipped: 0 });
    expect(readDwdAlerts(zipOf(cap(1), unmapped(811000000))).skipped).toBe(1);
  });

  it('keeps one event through its updates, even if it misses one', () => {
    const poll = followEvents();
    poll(readDwdAlerts(zipOf(cap(1))).bulletins, MORNING);
    expect(poll(readDwdAlerts(zipOf(cap(2, { replaces: '1' }))).bulletins, MORNING)).toMatchObject([
      { parts: [{ id: '2' }] },
    ]);
    expect(poll(readDwdAlerts(zipOf(cap(4, { replaces: '3' }))).bulletins, MORNING)).toHaveLength(1);
    expect(poll(readDwdAlerts(zipOf(cap(5))).bulletins, MORNING)).toHaveLength(2);
  });

  it('reads a message only once', () => {
    const first = readDwdAlerts(zipOf(cap(0)));
    const { bulletins } = readDwdAlerts(zipOf(cap(0), cap(1)), first);
    expect(bulletins.map(({ id }) => id)).toEqual(['0', '1']);
    expect(bulletins[0]).toBe(first.bulletins[0]);
  });

  it('means calm by an empty archive, and not by an error page', () => {
    expect(readDwdAlerts(zipOf()).bulletins).toEqual([]);
    expect(() => readDwdAlerts(Buffer.from('<html>The service is unavailable</html>'))).toThrow();
    expect(() => readDwdAlerts(Buffer.alloc(0))).toThrow();
  });
});

describe.skipIf(!hasRecordings)('recordings', () => {
  it('every feed check reads its recorded reply whole', async () => {
    const fetcher = await fetcherOn(({ url }) => {
      if (url.host.endsWith('.ca')) return { body: readRecording('cap/canada-geomet-freezing-rain.json') };
      if (url.host.endsWith('.de')) return { body: readRecording('cap/dwd-status-multilingual.zip') };
      if (url.pathname.startsWith('/zones')) return { body: readRecording('nws/zone-fire-CAZ288.json') };
      return { body: gunzipSync(readRecording('nws/alerts-national-2026-11-11.json.gz')) };
    });
    const results = await Promise.all(alertFeedChecks(fetcher).map((check) => check.run()));
    expect(results.map(({ records }) => records)).toEqual([427, 7, 3, 1]);
  });

  it("California's 17 messages are 8 events, and Ontario's 7 are 2", async () => {
    const california = readNwsAlerts(readRecording('nws/alerts-california.json'));
    const fetcher = await fetcherOn(() => ({ body: readRecording('cap/canada-geomet-freezing-rain.json') }));
    const ontario = await canadaAlerts(fetcher).list();
    expect(followEvents()(california.bulletins, california.issuedAt)).toHaveLength(8);
    expect(followEvents()(ontario.bulletins, ontario.issuedAt)).toHaveLength(2);
  });

  it('the national list yields all that is in force and nothing that it has replaced', () => {
    const { bulletins, issuedAt } = readNwsAlerts(
      gunzipSync(readRecording('nws/alerts-national-2026-11-11.json.gz')),
    );
    const replaced = bulletins.flatMap(({ references }) => references);
    const wanted = bulletins.filter(
      ({ id, role, endsAt }) => role !== 'ends' && endsAt > issuedAt && !replaced.includes(id),
    );
    const parts = followEvents()(bulletins, issuedAt).flatMap((event) => event.parts);
    const coverage = (list) =>
      new Set(list.flatMap(({ event, zones }) => zones.map((zone) => `${event} ${zone}`)));
    expect(coverage(parts)).toEqual(coverage(wanted));
    expect(parts.filter(({ id }) => replaced.includes(id))).toEqual([]);
    const offAlaska = parts.filter(({ zones }) => zones.includes('forecast/PKZ500'));
    expect(offAlaska.map(({ event }) => event).sort()).toEqual([
      'Gale Warning',
      'Heavy Freezing Spray Warning',
    ]);
  });

  it('an outline with clockwise rings holds its towns, and is drawn with far fewer points', () => {
    const outline = readZoneOutline(readRecording('nws/zone-forecast-CAZ354.json'));
    const [oxnard, pasadena] = [
      { lat: 34.19, lon: -119.19 },
      { lat: 34.15, lon: -118.14 },
    ];
    expect([oxnard, pasadena].map(createArea(outline).contains)).toEqual([true, false]);
    expect(simplifyForDrawing(outline).flat(2).length).toBeLessThan(outline.flat(2).length / 4);
  });
});
