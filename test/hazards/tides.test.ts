import { gunzipSync } from 'node:zlib';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { toPoints, waterAt } from '@/core/tides/curve';
import { DAY_MS, HOUR_MS, toIso } from '@/core/time';
import { readPredictions, readStations } from '@/server/sources/coops/replies';
import { predictFromHarmonics } from '@/server/sources/harmonics/harmonics';
import { officialTideSource } from '@/server/tides/official';
import { STATIONS_JOB } from '@/server/tides/station-lists';
import { stationById } from '@/server/tides/stations';
import { tideStations } from '@/server/tides/tables';
import { createTides } from '@/server/tides/tides';
import { startFeedMirror } from '@/test/support/feed-mirror';
import { createTestPlatform, mirrorFetcher, stoppedClock } from '@/test/support/platform';
import { hasRecordings, readRecording } from '@/test/support/recordings';

const NO_PREDICTIONS = { body: { error: { message: 'No Predictions data was found.' } } };
const NEW_STATION = { id: 'TEC9999', name: 'PETREL COVE', state: 'ME', lat: 43.5, lng: -70.38, type: 'S' };

const clock = stoppedClock('2026-10-24T12:00Z');
let platform, mirror, tides, predictionsReply;

const get = async (path) => (await platform.api.inject(`/v1/tides/${path}`)).json();
const turnsOf = ({ predictions }) => predictions.filter(({ type }) => type);

/** One low and one high a day, at 06:00 and 18:00 Eastern summer time, for all of 2026's autumn. */
const DIURNAL = {
  body: {
    predictions: Array.from({ length: 180 }, (_, index) => ({
      t: toIso(Date.UTC(2026, 8, 15, 10 + index * 12))
        .slice(0, 16)
        .replace('T', ' '),
      ...(index % 2 ? { v: '1.800', type: 'H' } : { v: '0.200', type: 'L' }),
    })),
  },
};

beforeAll(async () => {
  mirror = await startFeedMirror(({ url }) => {
    if (url.pathname.endsWith('stations.json'))
      return { body: { stations: [NEW_STATION, { id: 'broken' }] } };
    return url.searchParams.get('interval') === 'hilo' ? predictionsReply : NO_PREDICTIONS;
  });
  platform = await createTestPlatform({ clock });
  tides = await createTides(platform, { source: officialTideSource(mirrorFetcher(platform, mirror.url)) });
  await platform.jobs.runNow(STATIONS_JOB);
});
beforeEach(() => {
  predictionsReply = NO_PREDICTIONS;
  clock.advance(HOUR_MS);
});
afterAll(() => Promise.all([platform.stop(), mirror.close()]));

describe('tide stations', () => {
  it('come nearest first with their distance, and none from beyond 100 km', async () => {
    const { stations } = await get('stations?lat=42.354&lon=-71.051');
    expect(stations[0]).toMatchObject({ id: '8443970', name: 'Boston', timeZone: 'America/New_York' });
    expect(stations).toEqual(stations.toSorted((a, b) => a.distanceKm - b.distanceKm));
    expect(await get('stations?lat=39.74&lon=-104.98')).toEqual({ stations: [] });
  });

  it('leave out mistimed gauges and tideless lakes, and go by their true names', async () => {
    const near = async (lat, lon) => (await get(`stations?lat=${lat}&lon=${lon}`)).stations;
    expect((await near(25.7743, -80.1937)).filter(({ id }) => id.endsWith('sfwmd'))).toEqual([]);
    expect(await near(42.33, -83.05)).toEqual([]);
    expect((await near(50.812, -0.101))[0].name).toBe('Brighton');
  });

  it.each([
    ['Ft Myers', 'Fort Myers'],
    ['Saint Petersburg', 'St. Petersburg'],
  ])('take %s for %s', async (typed, name) => {
    expect((await get(`stations?q=${typed}`)).stations[0].name).toContain(name);
  });

  it('are found by name, those that only NOAA lists among them', async () => {
    expect((await get('stations?q=newlyn')).stations[0]).toMatchObject({
      country: 'United Kingdom',
      distanceKm: null,
    });
    expect((await get('stations?q=petrel cove, maine')).stations).toMatchObject([
      { id: 'TEC9999', name: 'Petrel Cove' },
    ]);
    expect(await get(`stations?q=${encodeURIComponent("%_'")}`)).toEqual({ stations: [] });
  });

  it.each([
    ['stations', 400],
    ['stations?lat=42', 400],
    ['8443970?days=11', 400],
    ['8443970?date=2026-02-30', 400],
    ['0000000', 404],
  ])('refuse %s with %i', async (path, status) => {
    expect(await get(path)).toMatchObject({ status });
  });
});

describe('a tide table', () => {
  it('has two rows and an estimated curve at a station that gives only two events a day', async () => {
    predictionsReply = DIURNAL;
    const table = await get('8444351?date=2026-10-24&days=1');
    expect(table).toMatchObject({
      datum: 'MLLW',
      curveEstimated: true,
      credit: expect.stringContaining('CO-OPS'),
    });
    expect(turnsOf(table)).toEqual([
      { stationId: '8444351', time: '2026-10-24T10:00:00.000Z', heightM: 0.2, type: 'L' },
      { stationId: '8444351', time: '2026-10-24T22:00:00.000Z', heightM: 1.8, type: 'H' },
    ]);
    expect(waterAt(toPoints(table.predictions), Date.parse('2026-10-24T12:00-04:00')).heightM).toBe(1);
  });

  it("cuts seven days in the station's zone, with 25 hours when the clocks go back", async () => {
    const { days } = await get('8443970?date=2026-10-30');
    expect(days.map(({ startsAt, endsAt }) => (Date.parse(endsAt) - Date.parse(startsAt)) / HOUR_MS)).toEqual(
      [24, 24, 25, 24, 24, 24, 24],
    );
    expect(days[2]).toMatchObject({ date: '2026-11-01', startsAt: '2026-11-01T04:00:00.000Z' });
  });

  it('keeps its cached week when an error arrives inside a 200, and counts a failure', async () => {
    predictionsReply = DIURNAL;
    const week = await get('TEC9999?date=2026-10-24');
    expect(turnsOf(week)).toHaveLength(14);
    predictionsReply = NO_PREDICTIONS;
    clock.advance(8 * DAY_MS);
    expect(await get('TEC9999?date=2026-10-24')).toEqual(week);
    expect(turnsOf(await get('TEC9999?date=2026-11-01'))).toHaveLength(14);
    expect(await platform.feedHealth.list()).toContainEqual(
      expect.objectContaining({
        feed: 'coops',
        lastErrorAt: clock.now(),
        lastError: expect.stringContaining('No Predictions'),
      }),
    );
  });

  it('is computed from harmonics while CO-OPS is down, and unavailable for a station without any', async () => {
    predictionsReply = { status: 503 };
    const table = await get('9414290?date=2027-03-01');
    expect(table).toMatchObject({
      datum: 'MLLW',
      curveEstimated: false,
      credit: expect.stringContaining('harmonic'),
    });
    expect(turnsOf(table).length).toBeGreaterThan(24);
    expect(await get('TEC9999?date=2027-03-01')).toMatchObject({ status: 503 });
  });

  it('is given to background work without asking CO-OPS', async () => {
    const asked = mirror.requests.length;
    const { id } = await tides.nearestStation({ lat: 47.6, lon: -122.34 });
    const points = await tides.heights(id, { fromMs: clock.now(), toMs: clock.now() + DAY_MS });
    expect(waterAt(points, clock.now() + DAY_MS)).not.toBeNull();
    expect(mirror.requests).toHaveLength(asked);
  });

  it('alternates between highs and lower lows at any packaged station in any week', async () => {
    const stations = (await platform.db.select().from(tideStations).orderBy(tideStations.id)).filter(
      ({ harmonics }) => harmonics,
    );
    fc.assert(
      fc.property(fc.noBias(fc.nat(stations.length - 1)), fc.nat(3000), (index, day) => {
        const fromMs = Date.UTC(2027, 0, day);
        const { turns } = predictFromHarmonics(stations[index].harmonics, {
          fromMs,
          toMs: fromMs + 7 * DAY_MS,
        });
        expect(turns.map(({ type }) => type).join('')).toMatch(/^L?(HL)+H?$/);
        expect(
          turns
            .slice(1)
            .every(({ type, heightM }, before) => heightM > turns[before].heightM === (type === 'H')),
        ).toBe(true);
      }),
    );
  });
});

describe.skipIf(!hasRecordings)("against NOAA's recorded predictions", () => {
  async function both(id, file) {
    const noaa = readPredictions(readRecording(`tides/${file}.json`));
    const { harmonics } = await stationById(platform.db, id);
    return {
      noaa,
      ours: predictFromHarmonics(harmonics, { fromMs: noaa[0].timeMs, toMs: noaa.at(-1).timeMs }),
    };
  }

  it.each([
    ['boston-hilo', '8443970', 1],
    ['new-york-hilo', '8518750', 1],
    ['hull-subordinate-hilo', '8444351', 1],
    ['port-canaveral-hilo-feet', '8721604', 0.3048],
  ])('our highs and lows are within 10 minutes and 5 cm of %s', async (file, id, metresPerUnit) => {
    const { noaa, ours } = await both(id, file);
    for (const { timeMs, heightM, type } of noaa) {
      const match = ours.turns.find(
        (turn) => turn.type === type && Math.abs(turn.timeMs - timeMs) <= 600_000,
      );
      expect(Math.abs(match?.heightM - heightM * metresPerUnit)).toBeLessThanOrEqual(0.05);
    }
  });

  it("our half-hourly curve is within 5 cm of Boston's six-minute one", async () => {
    const { noaa, ours } = await both('8443970', 'boston-6-minute');
    const errors = noaa.map(({ timeMs, heightM }) => Math.abs(waterAt(ours.curve, timeMs).heightM - heightM));
    expect(Math.max(...errors)).toBeLessThan(0.05);
  });

  it('every station in the list is read, and every error is one', () => {
    expect(
      readStations(gunzipSync(readRecording('tides/stations-tidepredictions.json.gz'))).records,
    ).toHaveLength(3322);
    for (const file of [
      'error-200-no-predictions',
      'error-400-unknown-station',
      'hull-subordinate-6-minute-error',
    ])
      expect(() => readPredictions(readRecording(`tides/${file}.json`))).toThrow();
  });
});
