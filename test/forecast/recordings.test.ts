import { describe, expect, it, onTestFinished } from 'vitest';
import { conditionOf } from '@/core/forecast/conditions';
import { hoursFrom } from '@/core/forecast/timeline';
import { forecastFeedChecks } from '@/server/forecast/official';
import { readLocationforecast, symbolCode } from '@/server/sources/metno/locationforecast';
import { readGrid } from '@/server/sources/nws/grid';
import { startFeedMirror } from '@/test/support/feed-mirror';
import { hasRecordings, readRecording } from '@/test/support/recordings';
import { snapshotOf } from './builders';
import { RECORDED_AT, replayForecasts } from './replay';

describe.skipIf(!hasRecordings)("the agencies' recorded replies", () => {
  it("give New York the highs and lows of the NWS's own day and night forecast", () => {
    const { value: series, skipped } = readGrid(readRecording('nws/new-york-nov-gridpoint.json'));
    const snapshot = snapshotOf([series], { point: { lat: 40.71, lon: -74.01 }, nowMs: RECORDED_AT.nws });
    const { periods } = JSON.parse(readRecording('nws/new-york-nov-forecast-12h.json')).properties;
    const stated = (isDaytime) =>
      periods.filter((period) => period.isDaytime === isDaytime).map(({ temperature }) => temperature);
    const fahrenheit = (celsius) => Math.round(celsius * 1.8 + 32);

    expect(snapshot.daily.map(({ maxC }) => fahrenheit(maxC))).toEqual(stated(true));
    // A night's low comes at dawn, so it belongs to the next calendar day.
    expect(snapshot.daily.slice(1).map(({ minC }) => fahrenheit(minC))).toEqual(stated(false).slice(0, 6));
    expect(snapshot.daily.map(({ condCode }) => conditionOf(condCode).id).slice(2, 5)).toEqual([
      'mostlyClear',
      'lightRain',
      'lightRain',
    ]);
    expect(snapshot.daily.map(({ precipMm }) => precipMm)).toEqual([0, 0, 0, null, null, null, null]);
    expect([snapshot.current.pressureMb, skipped]).toEqual([null, 0]);
  });

  it.each(['oslo', 'tromso', 'new-york', 'toulouse', 'north-atlantic', 'pic-du-midi-2877m'])(
    'give a whole week from MET Norway for %s',
    (name) => {
      const body = readRecording(`metno/complete-${name}.json`);
      const { geometry, properties } = JSON.parse(body);
      const [[lon, lat], [first]] = [geometry.coordinates, properties.timeseries];
      const nowMs = Date.parse(first.time);
      const snapshot = snapshotOf([readLocationforecast(body).value], { point: { lat, lon }, nowMs });

      expect(snapshot.current.tempC).toBe(first.data.instant.details.air_temperature);
      const gaps = hoursFrom(snapshot, nowMs, 170).filter((hour) =>
        [hour.tempC, hour.precipMm, hour.condCode].includes(null),
      );
      expect(gaps).toEqual([]);
      expect(snapshot.current.popPct !== null).toBe(['oslo', 'tromso'].includes(name));
    },
  );

  it("have something fall for each wet symbol in MET Norway's legend, and for no other", () => {
    const [, ...rows] = readRecording('metno/symbol-legend.csv').toString().trim().split('\n');
    const dry = rows
      .map((row) => row.split(',')[0])
      .filter((symbol) => !conditionOf(symbolCode(symbol))?.falls);
    expect(dry).toEqual(['clearsky', 'fair', 'partlycloudy', 'cloudy', 'fog']);
  });

  it('pass every line of the feed check', async () => {
    const mirror = await startFeedMirror(replayForecasts());
    onTestFinished(mirror.close);
    const results = {};
    for (const check of forecastFeedChecks(mirror.fetcher)) results[check.name] = (await check.run()).records;
    expect(results).toEqual({
      'NWS forecast grid': 188,
      'MET Norway forecast': 238,
      'METAR reports': 5022,
      'METAR station names': 9959,
      'AirNow monitors': 2912,
    });
  });
});
