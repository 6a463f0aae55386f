import { gunzipSync } from 'node:zlib';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { createArea } from '@/server/geometry/area';
import { hasRecordings, readRecording } from '@/test/support/recordings';
import { hazardsOnMirror, titles } from './harness';
import { forecastPoint, listedStorm, squareAbove } from './samples';
import { zipPoints } from './shapefile';

const server = hazardsOnMirror();
const list = (...activeStorms) => server.reply('CurrentStorms', { body: { activeStorms } });
const product = (name, origin = 'https://www.nhc.noaa.gov') => ({
  advNum: '012',
  zipFile: `${origin}/${name}.zip`,
  kmzFile: `${origin}/${name}.kmz`,
});
const kmz = (placemarks) =>
  zipSync({ 'storm.kml': strToU8(`<kml><Document>${placemarks}</Document></kml>`) });

async function polledStorms() {
  await server.poll('storms');
  return (await server.get('/v1/storms')).storms;
}

describe('the storm list', () => {
  it('is unavailable, not empty, until it has been read', async () => {
    server.reply('CurrentStorms', { body: { message: 'Try later' } });
    await server.poll('storms');
    expect(await server.get('/v1/storms')).toMatchObject({ status: 503 });
  });

  it('reads wind as knots, movement as mph, north as 0 and blanks as unknown', async () => {
    const blank = { id: 'ep212031', name: 'Twenty-One-e', classification: '', intensity: '30', pressure: '' };
    list(listedStorm(), listedStorm({ ...blank, movementDir: null, movementSpeed: null }), { id: 'broken' });
    expect(await polledStorms()).toMatchObject([
      { name: 'Greta', category: 2, windKph: 166.7, movementKph: 16.1, movementDeg: 0, advisory: '12A' },
      {
        name: 'Twenty-One-E',
        classification: 'tropical-depression',
        category: null,
        pressureMb: null,
        movementKph: null,
      },
    ]);
    expect(await server.search('hurricane gre')).toEqual(['Greta']);
    expect(await server.search('Denver')).toEqual([]);
  });

  it('tells no change of status when one advisory leaves the class blank', async () => {
    const potential = listedStorm({ classification: 'PC', intensity: '30' });
    await server.register({ trackedItems: [server.item('hurricane', potential.id)] });
    for (const classification of ['PC', '', 'PC']) {
      list({ ...potential, classification });
      expect(await server.poll('storms')).toEqual([]);
    }
    list({ ...potential, classification: 'TD' });
    expect(titles(await server.poll('storms'))).toEqual(['Greta is now a tropical depression']);
  });

  it('keeps its storms through a failure, a list of bad records and an older advisory', async () => {
    list(listedStorm());
    const storms = await polledStorms();
    const { checkedAt } = await server.get('/v1/storms');
    for (const reply of [{ status: 503 }, { body: '<html>' }, { body: { activeStorms: [{}] } }]) {
      server.reply('CurrentStorms', reply);
      await server.poll('storms');
      expect(await server.get('/v1/storms')).toMatchObject({ storms, checkedAt });
    }
    list(listedStorm({ intensity: '65', lastUpdate: '2031-08-31T09:00:00.000Z' }));
    expect(await polledStorms()).toEqual(storms);
  });

  it('does not call a storm over while its record cannot be read', async () => {
    const other = listedStorm({ id: 'ep212031' });
    list(listedStorm(), other);
    await server.poll('storms');
    list(listedStorm({ name: '' }), other);
    await server.poll('storms');
    server.clock.advance(3_600_000);
    expect(await polledStorms()).toHaveLength(2);
  });

  it('keeps a storm that one reply misses, and its last state once it is over', async () => {
    list(listedStorm());
    await server.poll('storms');
    list();
    expect(await polledStorms()).toHaveLength(1);
    server.clock.advance(3_600_000);
    expect(await polledStorms()).toEqual([]);
    expect(await server.get('/v1/storms/al072031')).toMatchObject({ active: false, category: 2 });
    expect(await server.get('/v1/storms/al992031')).toMatchObject({ status: 404 });
  });
});

describe("a storm's track", () => {
  it('comes from the shapefiles, into the next month, and stays when they later fail', async () => {
    list(listedStorm({ forecastTrack: product('track') }));
    const points = [
      forecastPoint('31/1200', 0, { lat: 24, lon: -70 }),
      forecastPoint('01/0000', 12, { lat: 25.4, lon: -71.2 }),
    ];
    server.reply('track.zip', { body: zipPoints('al072031_5day_pts', points) });
    const expected = [
      {
        forecastTrack: [{ time: '2031-09-01T00:00:00.000Z', lat: 25.4, lon: -71.2, category: 2 }],
        warnings: [],
      },
    ];
    expect(await polledStorms()).toMatchObject(expected);
    server.reply('track.zip', { status: 500 });
    expect(await polledStorms()).toMatchObject(expected);
  });

  it('falls back to KMZ, whose local times and unwrapped longitudes it mends', async () => {
    list(
      listedStorm({
        forecastTrack: { ...product('track'), zipFile: null },
        trackCone: product('cone'),
        windWatchesWarnings: {},
      }),
    );
    server.reply('track.kmz', {
      body: kmz(`<Placemark><description><![CDATA[Valid at:  2:00 PM HST August 31, 2031 Maximum Wind: 70 knots]]>
        </description><styleUrl>#xh_point</styleUrl><Point><coordinates>-181.5,11,0</coordinates></Point></Placemark>`),
    });
    server.reply('cone.kmz', {
      body: kmz(`<Placemark><Polygon><outerBoundaryIs><LinearRing><coordinates>
        ${squareAbove({ lat: 10, lon: 180 }, 4).join(' ')}</coordinates></LinearRing></outerBoundaryIs></Polygon></Placemark>`),
    });
    const [{ forecastTrack, cone, warnings }] = await polledStorms();
    expect(forecastTrack).toMatchObject([
      { time: '2031-09-01T00:00:00.000Z', lon: 178.5, classification: 'post-tropical' },
    ]);
    expect(new Set(cone.coordinates.flat(2).map(([lon]) => lon))).toEqual(new Set([178, 180, -180, -178]));
    expect(warnings).toBeNull();
  });

  it('has one past position for each time, and the reach of its gales', async () => {
    list(listedStorm());
    server.reply('bal072031.dat', {
      body: `AL, 07, 2031083112,   , BEST,   0, 235N,  696W,  85,  970, HU,  34, NEQ,  100,  150,  60,  80,
             AL, 07, 2031083112,   , BEST,   0, 235N,  696W,  85,  970, HU,  64, NEQ,   20,   20,  10,  10,`,
    });
    expect(await polledStorms()).toMatchObject([
      { pastTrack: [{ lat: 23.5, lon: -69.6 }], windRadiusKm: 278 },
    ]);
  });

  it("is fetched only from the Center's own links", async () => {
    list(listedStorm({ forecastTrack: product('track', 'https://elsewhere.example') }));
    expect(await polledStorms()).toMatchObject([{ forecastTrack: [], cone: null }]);
    expect(server.requested().map(({ host }) => host)).not.toContain('elsewhere.example');
  });
});

describe.skipIf(!hasRecordings)("NHC's recorded files", () => {
  const replay = (part, file) => server.reply(part, { body: readRecording(`nhc/${file}`) });

  it('tell of Erin once for each change of category, and once when her track nears a place', async () => {
    for (const number of ['030', '030A', '031', '031A'])
      replay(`5day_${number}.zip`, `erin-${number}-5day.zip`);
    server.reply('bal052025.dat', { body: gunzipSync(readRecording('nhc/erin-best-track.dat.gz')) });
    server.clock.set('2025-08-15T20:00Z');
    const places = [
      { id: 'boat', name: 'The boat', lat: 34, lon: -73.5 },
      { id: 'miami', name: 'Miami', lat: 25.77, lon: -80.19 },
    ];
    await server.register({ places, trackedItems: [server.item('hurricane', 'al052025')] });

    const told = [];
    for (const advisory of ['018', '019', '020', '021', '030', '031', '032']) {
      const file = `erin-${advisory}-current-storms.json`;
      server.clock.set(JSON.parse(readRecording(`nhc/${file}`)).activeStorms[0].lastUpdate);
      replay('CurrentStorms', file);
      told.push(titles([...(await server.poll('storms')), ...(await server.poll('storms'))]));
    }
    expect(told).toEqual([
      [],
      ['Erin is now a Category 2 hurricane'],
      ['Erin is now a Category 3 hurricane'],
      ['Erin is now a Category 4 hurricane'],
      [],
      ['Hurricane Erin may pass near The boat', 'Erin is now a Category 3 hurricane'],
      [],
    ]);

    const erin = await server.get('/v1/storms/al052025');
    expect(erin).toMatchObject({ advisory: '32', forecastAdvisory: '31A' });
    expect(erin.pastTrack.at(-1).time).toBe('2025-08-19T06:00:00.000Z');
    expect(new Set(erin.warnings.map(({ kind }) => kind))).toEqual(new Set(['storm-watch', 'storm-warning']));
  });

  it("put Pena's track inside her cone on both sides of the date line", async () => {
    replay('CurrentStorms', 'pena-020-current-storms.json');
    replay('TRACK.kmz', 'pena-020-track.kmz');
    replay('CONE.kmz', 'pena-020-cone.kmz');
    replay('best_track.kmz', 'pena-020-best-track.kmz');
    const [pena] = await polledStorms();
    const cone = createArea(pena.cone.coordinates);
    expect(pena.forecastTrack.map(({ lon }) => lon)).toEqual([-169.6, -172.6, -175.7, -178.7, 178.4]);
    expect(pena.forecastTrack.every(cone.contains)).toBe(true);
    expect(pena.cone.coordinates).toHaveLength(2);
    expect(cone.contains({ lat: 10.5, lon: 0 })).toBe(false);
    expect(pena.pastTrack.at(-1).time).toBe('2026-11-11T12:00:00.000Z');
  });

  it('give each of two storms its own part of the map service', async () => {
    replay('CurrentStorms', 'simon-current-storms-new-storm-no-cone.json');
    for (const [layer, name] of Object.entries({ 5: 'points', 7: 'cone', 8: 'warning' }))
      replay(`MapServer/${layer}/`, `simon-mapserver-${name}.geojson`);
    const storms = await polledStorms();
    expect(
      storms.map(({ name, forecastTrack, warnings }) => [name, forecastTrack.length, warnings.length]),
    ).toEqual([
      ['Simon', 8, 3],
      ['Twenty-One-E', 8, 0],
    ]);
  });

  it('include a quiet season and a potential cyclone', async () => {
    replay('CurrentStorms', 'current-storms-empty.json');
    expect(await polledStorms()).toEqual([]);
    replay('CurrentStorms', 'current-storms-potential-cyclone.json');
    expect(await polledStorms()).toMatchObject([
      { name: 'One', classification: 'potential', category: null },
    ]);
  });
});
