import { describe, expect, it, onTestFinished } from 'vitest';
import { conditionOf, CONDITIONS } from '@/core/forecast/conditions';
import { HOUR_MS, toIso } from '@/core/time';
import { readReports } from '@/server/sources/metar/reports';
import { readLocationforecast } from '@/server/sources/metno/locationforecast';
import { nwsForecast } from '@/server/sources/nws/forecast';
import { readGrid } from '@/server/sources/nws/grid';
import { weatherCode } from '@/server/sources/nws/grid-weather';
import { startFeedMirror } from '@/test/support/feed-mirror';
import { DENVER, NOON } from './builders';

const json = (value) => Buffer.from(JSON.stringify(value));
const hourAt = (hour) => toIso(NOON + hour * HOUR_MS);
const plain = (column) =>
  Array.from(column, (value) => (Number.isNaN(value) ? null : Number(value.toFixed(2))));

describe('an NWS grid', () => {
  const layer = (unit, ...entries) => ({
    uom: `wmoUnit:${unit}`,
    values: entries.map(([hour, duration, value]) => ({ validTime: `${hourAt(hour)}/${duration}`, value })),
  });
  const grid = (layers) => ({
    properties: { updateTime: hourAt(0), temperature: layer('degC', [0, 'P1DT2H', -3]), ...layers },
  });
  const columnsOf = (layers) => readGrid(json(grid(layers))).value.columns;

  it('repeats a level for each hour, but shares a total among them', () => {
    const { tempC, snowMm } = columnsOf({
      snowfallAmount: layer('mm', [0, 'PT6H', 63.5], [6, 'PT6H', 116.84], [12, 'PT6H', 27.94]),
    });
    expect(plain(tempC)).toEqual(Array(26).fill(-3));
    expect(snowMm.subarray(0, 18).reduce((sum, mm) => sum + mm)).toBeCloseTo(208.28, 2);
    expect(snowMm[18]).toBeNaN();
  });

  it("reaches the forecaster's high when no single hour does", () => {
    expect(Math.max(...columnsOf({ maxTemperature: layer('degC', [2, 'PT12H', -2]) }).tempC)).toBeCloseTo(-2);
  });

  it('skips and counts bad records, and leaves nulls and strange units unknown', () => {
    const { value, skipped } = readGrid(
      json(
        grid({
          windSpeed: layer('km_h-1', [0, 'PT1H', 0], [1, 'soon', 9], [2, 'PT1H', null], [3, 'PT1H', 9999]),
          windGust: layer('knot', [0, 'PT1H', 30]),
        }),
      ),
    );
    expect(plain(value.columns.windKph).slice(0, 4)).toEqual([0, null, null, null]);
    expect([value.columns.gustKph, skipped]).toEqual([undefined, 2]);
  });

  it('is a failure when it holds an error or no temperatures', () => {
    expect(() => readGrid(json({ title: 'Unexpected Problem' }))).toThrow();
    expect(() => columnsOf({ temperature: { values: [] } })).toThrow('no temperatures');
  });

  it.each([
    [[{ weather: null }], undefined],
    [
      [
        { weather: 'rain_showers', intensity: 'light' },
        { weather: 'thunderstorms', coverage: 'slight_chance' },
      ],
      'lightRain',
    ],
    [[{ weather: 'rain_showers' }, { weather: 'thunderstorms', coverage: 'likely' }], 'thunderstorm'],
    [[{ weather: 'rain' }, { weather: 'snow' }], 'wintryMix'],
    [[{ weather: 'blowing_snow' }], undefined],
  ])('reads the weather %j as %s', (entries, id) => {
    expect(conditionOf(weatherCode(entries))?.id).toBe(id);
  });

  it("is found through the agency's own link, and is not asked for abroad", async () => {
    const replies = {
      '/points/39.745,-104.975': {
        properties: { forecastGridData: 'https://api.weather.gov/gridpoints/BOU/1,2' },
      },
      '/gridpoints/BOU/1,2': grid({}),
    };
    const mirror = await startFeedMirror(
      ({ url }) => replies[url.pathname] && { body: replies[url.pathname] },
    );
    onTestFinished(mirror.close);
    const { forecast } = nwsForecast(mirror.fetcher);

    expect(await forecast({ lat: 59.91, lon: 10.75 })).toBeNull();
    expect(mirror.requests).toEqual([]);
    expect(await forecast({ lat: 43.65, lon: -79.38 })).toBeNull();
    expect(await forecast(DENVER)).toMatchObject({ issuedAt: NOON, hours: 26 });
  });
});

describe('a MET Norway forecast', () => {
  const block = (symbol_code, details) => ({ summary: { symbol_code }, details });
  const step = (hour, details, blocks) => ({ time: hourAt(hour), data: { instant: { details }, ...blocks } });
  const timeseries = [
    step(
      0,
      { air_temperature: 4, wind_speed: 5, cloud_area_fraction: 100, ultraviolet_index_clear_sky: 10 },
      {
        next_1_hours: block('lightssnowshowersandthunder_day', { precipitation_amount: 1 }),
        next_6_hours: block('rain', { precipitation_amount: 11 }),
      },
    ),
    { time: 'noon' },
    step(
      1,
      { air_temperature: 4, wind_from_direction: 345 },
      {
        next_6_hours: block('rain', {
          precipitation_amount: 12,
          air_temperature_max: 9,
          air_temperature_min: 4,
        }),
      },
    ),
    step(7, { air_temperature: 6, wind_from_direction: 15 }),
  ];
  const { value: series, skipped } = readLocationforecast(
    json({ properties: { meta: { updated_at: hourAt(-1) }, timeseries } }),
  );

  it('counts rain once where its blocks overlap', () => {
    expect(plain(series.columns.precipMm)).toEqual([1, 2, 2, 2, 2, 2, 2, null]);
  });

  it("passes through a six-hour block's high, and turns the wind the short way", () => {
    expect([Math.max(...series.columns.tempC), series.columns.tempC[1], series.columns.tempC[7]]).toEqual([
      9, 4, 6,
    ]);
    expect(series.columns.windDeg[4]).toBe(0);
  });

  it('comes in our units, with UV under its cloud and nothing made of what it lacks', () => {
    const { windKph, uv, condCode, gustKph, popPct } = series.columns;
    expect(plain([windKph[0], uv[0], condCode[0]])).toEqual([18, 3.1, CONDITIONS.lightSnow.code]);
    expect([gustKph, popPct, skipped]).toEqual([undefined, undefined, 1]);
  });
});

describe('a METAR', () => {
  const USUAL = {
    raw_text: 'METAR KAAA',
    station_id: 'KAAA',
    observation_time: '2026-07-01T17:53:00.000Z',
    latitude: 39.7,
    longitude: -105,
    elevation_m: 1640,
    temp_c: 0,
  };
  const fileOf = (row, covers = ',') =>
    Buffer.from(`${Object.keys(row)},sky_cover,sky_cover\n${Object.values(row)},${covers}\n`);
  const read = async (row, covers) => (await readReports(fileOf({ ...USUAL, ...row }, covers))).value[0];

  it('comes in our units, with blanks and a variable wind unknown', async () => {
    const row = {
      dewpoint_c: '',
      wind_dir_degrees: 0,
      wind_speed_kt: 10,
      wind_gust_kt: '',
      visibility_statute_mi: '10+',
    };
    expect((await read(row, 'BKN,')).values).toEqual({ tempC: 0, windKph: 18.5, visKm: 16.1, cloud: 75 });
    expect((await read({ wind_dir_degrees: 360, raw_text: 'METAR KAAA CLR' })).values).toEqual({
      tempC: 0,
      windDeg: 0,
      cloud: 0,
    });
  });

  it('gives pressure at sea level only', async () => {
    const pressureOf = async (row) => (await read({ altim_in_hg: 30.2, ...row })).values.pressureMb;
    expect(await pressureOf({ sea_level_pressure_mb: 1015 })).toBe(1015);
    expect(await pressureOf({ sea_level_pressure_mb: 835 })).toBeUndefined();
    expect(await pressureOf({})).toBeUndefined();
    expect(await pressureOf({ elevation_m: 5 })).toBe(1022.7);
    expect(await pressureOf({ elevation_m: 500, sea_level_pressure_mb: 957 })).toBeUndefined();
  });

  it('takes from the raw report what the columns leave blank, but not its forecast', async () => {
    const raw_text = 'METAR KAAA 00000KT 0000 FG FEW025 BKN/// TEMPO OVC002';
    expect((await read({ raw_text }, 'FEW,')).values).toMatchObject({ visKm: 0, cloud: 75 });
  });

  it('calls an hour dry only when a working gauge says so', async () => {
    const rainOf = async (raw_text, row) => (await read({ raw_text, ...row })).values.precipMm;
    expect(await rainOf('METAR RMK AO2 P0010', { precip_in: 0.1 })).toBe(2.54);
    expect(await rainOf('METAR RMK AO2')).toBe(0);
    for (const unknown of ['METAR RMK AO2 PNO', 'METAR NOSIG', 'SPECI RMK AO2'])
      expect(await rainOf(unknown)).toBeUndefined();
  });

  it.each([
    ['-RA BR VCTS', 'lightRain'],
    ['+TSRA', 'thunderstorm'],
    ['-FZDZ', 'freezingRain'],
    ['-RASN', 'wintryMix'],
    ['+SN BLSN', 'heavySnow'],
    ['FZFG', 'fog'],
    ['+VCTSRA', 'heavyRain'],
    ['UP', 'wintryMix'],
    ['FZUP', 'freezingRain'],
    ['GR', 'thunderstorm'],
    ['BLSN', undefined],
    ['VCSH', undefined],
  ])('reads %s as %s', async (wx_string, id) => {
    expect(conditionOf((await read({ wx_string })).condCode)?.id).toBe(id);
  });

  it('tells weather that was not observed from none', async () => {
    expect((await read({ raw_text: 'METAR KAAA AUTO 10SM OVC020 RMK AO2' })).condCode).toBeNull();
    for (const rest of ['9999 // OVC020', '10SM RMK AO2 PWINO', '10SM RMK AO1'])
      expect((await read({ raw_text: `METAR KAAA AUTO ${rest}` })).condCode).toBeUndefined();
  });

  it('is skipped and counted without a position or when cut short, and a file of none is a failure', async () => {
    const lost = Object.values({ ...USUAL, latitude: -99.99 });
    const file = Buffer.concat([fileOf(USUAL), Buffer.from(`${lost},,\nMETAR KBBB,KB\n`)]);
    expect(await readReports(file)).toMatchObject({ value: [{ id: 'KAAA' }], skipped: 2 });
    await expect(readReports(Buffer.from('<html>\n<p>Down for maintenance'))).rejects.toThrow(
      'no readable row',
    );
  });
});
