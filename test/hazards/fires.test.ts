import { gunzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '@/core/time';
import { US_UNITS } from '@/core/units/units';
import { latestAnalysis } from '@/server/fires/smoke';
import { readPlumes } from '@/server/sources/hms/hms';
import { HOME } from '@/test/support/devices';
import { hasRecordings, readRecording } from '@/test/support/recordings';
import { hazardsOnMirror, titles } from './harness';
import { incidentFeature, northOf, perimeterFeature, squareAbove } from './samples';

const server = hazardsOnMirror();
const incidents = (...features) => server.reply('Incident_Locations', { body: { features } });
const perimeters = (...features) => server.reply('Perimeters', { body: { features } });
const OVER_QUOTA = { body: { error: { code: 429, message: 'Too many requests.' } } };
const NEAR_HOME = `/v1/fires/near?lat=${HOME.lat}&lon=${HOME.lon}`;

async function polledFires() {
  await server.poll('fires');
  return (await server.get('/v1/fires')).fires;
}

describe('the fire list', () => {
  it('joins perimeters by id, marks prescribed burns and leaves unknown figures unknown', async () => {
    const unknown = { IncidentTypeCategory: 'RX', IncidentSize: null, PercentContained: null };
    incidents(incidentFeature('a', northOf(HOME, 40)), incidentFeature('b', northOf(HOME, 35), unknown));
    perimeters(
      perimeterFeature('a', squareAbove(northOf(HOME, 30)), { poly_PolygonDateTime: Date.UTC(2031, 7, 30) }),
      perimeterFeature('a', squareAbove(northOf(HOME, 38)), { poly_PolygonDateTime: Date.UTC(2031, 7, 29) }),
    );
    await server.poll('fires');
    expect((await server.get(NEAR_HOME)).fires).toMatchObject([
      {
        id: 'a',
        name: 'Dry Gulch',
        acres: 1000,
        containedPct: 0,
        distanceKm: expect.closeTo(30),
        measuredFrom: 'perimeter',
      },
      { id: 'b', kind: 'prescribed', acres: null, containedPct: null, measuredFrom: 'origin' },
    ]);
    expect(await server.search('dry gulch fire, colorado')).toHaveLength(2);
    expect(await server.get('/v1/fires/near?lat=60&lon=10&include=a')).toMatchObject({
      covered: false,
      fires: [{ id: 'a' }],
    });
  });

  it('is read to its last page, and a missing or broken geometry drops no other fire', async () => {
    const all = Array.from({ length: 2001 }, (_, index) => incidentFeature(`f${index}`, northOf(HOME, 300)));
    all[6] = incidentFeature('f6', null);
    all[7] = incidentFeature('f7', null, { InitialLatitude: 41, InitialLongitude: -106 });
    server.reply('Incident_Locations', ({ url }) => {
      const offset = Number(url.searchParams.get('resultOffset'));
      return {
        body: {
          features: all.slice(offset, offset + 2000),
          properties: { exceededTransferLimit: offset === 0 },
        },
      };
    });
    perimeters(
      perimeterFeature('f1', null),
      perimeterFeature('f2', [[0, 0]]),
      perimeterFeature('f2000', squareAbove(HOME)),
    );
    expect(await polledFires()).toHaveLength(2001);
    expect((await server.get('/v1/map/fires')).fires).toHaveLength(2000);
    expect(await server.get('/v1/fires/f6')).toMatchObject({ active: true, lat: null });
    expect(await server.get('/v1/fires/f2000')).toMatchObject({
      active: true,
      perimeter: { mappedAcres: 950 },
    });
  });

  it('is left as it was when a later page is refused inside a 200', async () => {
    incidents(incidentFeature('a', HOME), incidentFeature('b', HOME));
    const fires = await polledFires();
    const firstPage = {
      body: { features: [incidentFeature('a', HOME)], properties: { exceededTransferLimit: true } },
    };
    server.reply('Incident_Locations', ({ url }) =>
      url.searchParams.get('resultOffset') === '0' ? firstPage : OVER_QUOTA,
    );
    await server.poll('fires');
    server.clock.advance(HOUR_MS);
    expect(await polledFires()).toEqual(fires);
    expect((await server.health('fires')).lastError).toContain('429');
  });

  it('keeps a known fire whose position goes missing, and its perimeter, with its age, while perimeters are refused', async () => {
    incidents(incidentFeature('a', HOME));
    perimeters(perimeterFeature('a', squareAbove(HOME)));
    await server.poll('fires');
    const { checkedAt } = await server.get('/v1/fires/a');
    incidents(incidentFeature('a', null, { IncidentSize: 1200 }));
    server.reply('Perimeters', OVER_QUOTA);
    await server.poll('fires');
    expect(await server.get('/v1/fires/a')).toMatchObject({
      checkedAt,
      lat: HOME.lat,
      perimeter: { mappedAcres: 950 },
      growth: [{ acres: 1000 }, { acres: 1200 }],
    });
  });

  it('does not take a list that is suddenly empty for a quiet season', async () => {
    incidents(...Array.from({ length: 30 }, (_, index) => incidentFeature(`f${index}`, HOME)));
    await server.poll('fires');
    const before = await server.get('/v1/fires');
    incidents();
    await server.poll('fires');
    server.clock.advance(HOUR_MS);
    await server.poll('fires');
    expect(await server.get('/v1/fires')).toEqual(before);
  });

  it('keeps the last state of a fire that is no longer listed', async () => {
    incidents(incidentFeature('a', HOME));
    await server.poll('fires');
    incidents();
    await server.poll('fires');
    server.clock.advance(HOUR_MS);
    expect(await polledFires()).toEqual([]);
    expect(await server.get('/v1/fires/a')).toMatchObject({ active: false, acres: 1000, containedPct: 0 });
  });

  it('gives full perimeters by the box, and refuses a box the size of the country', async () => {
    incidents();
    perimeters(
      perimeterFeature('a', squareAbove(HOME)),
      perimeterFeature('b', squareAbove(northOf(HOME, 500))),
    );
    await server.poll('fires');
    const within = (box) => server.get(`/v1/map/fire-perimeters?${box}`);
    expect((await within('west=-106&south=39&east=-104&north=41')).perimeters).toMatchObject([{ id: 'a' }]);
    expect(await within('west=-125&south=25&east=-65&north=50')).toMatchObject({ status: 400 });
  });
});

describe('observed smoke', () => {
  const plume = (
    density,
    window,
    side,
  ) => `<Placemark><description><![CDATA[${window}<br>Density: ${density}]]></description>
    <Polygon><outerBoundaryIs><LinearRing><coordinates>${squareAbove(northOf(HOME, -5), side).join(' ')}</coordinates>
    </LinearRing></outerBoundaryIs></Polygon></Placemark>`;
  const MORNING = 'Start Time: 2031242 1200UTC<br>End Time: 2031242 1500UTC';
  const EVENING = 'Start Time: 2031242 2000UTC<br>End Time: 2031243 0020UTC';

  it("is yesterday's last analysis until today's exists, and the heaviest plume counts", async () => {
    const body = `<kml>${plume('Heavy', MORNING, 1)}${plume('Medium', EVENING, 1)}${plume('Light', EVENING, 3)}</kml>`;
    server.reply('hms_smoke20310830', { body });
    await server.poll('observed-smoke');
    server.reply('hms_smoke20310830', { body: '<html>Down for maintenance</html>' });
    await server.poll('observed-smoke');
    expect((await server.get('/v1/map/observed-smoke')).plumes.map(({ density }) => density)).toEqual([
      'light',
      'medium',
    ]);

    incidents();
    await server.poll('fires');
    expect((await server.get(NEAR_HOME)).smokeOverhead).toEqual({
      density: 'medium',
      observedAt: '2031-08-31T00:20:00.000Z',
    });
  });

  it('outlasts a later analysis of another region', () => {
    const at = (lon, toMs) => ({ toMs, outline: { coordinates: [[squareAbove({ lat: 35, lon })]] } });
    const [west, east, eastLater] = [at(-120, 0), at(-80, 0), at(-80, 3 * HOUR_MS)];
    expect(latestAnalysis([west, east, eastLater])).toEqual([west, eastLater]);
  });

  it.skipIf(!hasRecordings).each([
    ['2026-10-12', 67, 34],
    ['2026-10-11', 45, 8],
    ['2023-08-07', 122, 18],
    ['2023-08-10', 14, 7],
    ['2023-08-11', 22, 16],
  ])('recorded on %s has %i plumes, %i of them in its last analysis', (date, all, latest) => {
    const { records } = readPlumes(readRecording(`smoke/smoke-${date}.kml`));
    expect([records.length, latestAnalysis(records).length]).toEqual([all, latest]);
  });
});

describe.skipIf(!hasRecordings)("NIFC's recorded replies", () => {
  it('tell of Seven Cabins once each time it grows by half, and once when it nears a place', async () => {
    const id = 'cee6fe44-48eb-42fa-b351-5f3d8dfe5a2f';
    server.clock.set('2026-05-16T00:00Z');
    const places = [{ id: 'capitan', name: 'Capitan', lat: 33.545, lon: -105.572 }];
    // By GDAL, the six perimeters lie 20.5, 19.8, 19.8, 19.2, 14.6 and 13.4 km from Capitan.
    await server.register({
      places,
      units: US_UNITS,
      trackedItems: [server.item('fire', id, { thresholdKm: 15 })],
    });
    incidents();
    const told = [];
    for (const day of [16, 17, 18, 19, 23, 26]) {
      server.clock.set(`2026-05-${day}T08:00Z`);
      server.reply('Perimeters', { body: readRecording(`fires/seven-cabins-2026-05-${day}.geojson`) });
      told.push(titles([...(await server.poll('fires')), ...(await server.poll('fires'))]));
    }
    expect(told).toEqual([
      [],
      ['Seven Cabins Fire has grown to 2,645 acres'],
      ['Seven Cabins Fire has grown to 8,971 acres'],
      [],
      ['Seven Cabins Fire is near Capitan', 'Seven Cabins Fire has grown to 19,088 acres'],
      ['Seven Cabins Fire has grown to 28,750 acres'],
    ]);
    const { growth } = await server.get(`/v1/fires/${id}`);
    expect(growth.map(({ acres }) => acres)).toEqual([557, 2645, 8971, 12925, 19088, 28750]);
  });

  it("hold California's 82 fires, 30 of them prescribed, and one invalid perimeter", async () => {
    server.reply('Incident_Locations', { body: readRecording('fires/incidents-california.geojson') });
    server.reply('Perimeters', { body: readRecording('fires/perimeters-california.geojson') });
    const fires = await polledFires();
    expect([fires.length, fires.filter(({ kind }) => kind === 'prescribed').length]).toEqual([82, 30]);
    expect(fires.filter(({ containedPct }) => containedPct === null)).toHaveLength(80);
    expect((await server.get('/v1/map/fires')).perimeters).toHaveLength(1);
  });

  it("make a national overlay under a tenth of the feed's size", async () => {
    const body = gunzipSync(readRecording('fires/perimeters-national-2026-05-21.geojson.gz'));
    incidents();
    server.reply('Perimeters', { body });
    expect(await polledFires()).toHaveLength(86);
    expect(JSON.stringify(await server.get('/v1/map/fires')).length).toBeLessThan(body.length / 10);
  });
});
