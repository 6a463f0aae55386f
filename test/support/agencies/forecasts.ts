import { gzipSync } from 'node:zlib';
import type { Coordinates } from '@/core/geo';
import { floorTo, HOUR_MS, MINUTE_MS, toIso, type Clock } from '@/core/time';
import { HOME } from '@/test/support/devices';
import type { Replay } from '@/test/support/feed-mirror';

const WEEK_HOURS = 180;
const FRESH = { 'cache-control': 'max-age=600' };

function weekFrom(nowMs: number) {
  return Array.from({ length: WEEK_HOURS }, (_, hour) => {
    const timeMs = floorTo(nowMs, HOUR_MS) + hour * HOUR_MS;
    return { time: toIso(timeMs), swing: Math.round(50 * Math.sin(timeMs / HOUR_MS / 3.82)) / 10 };
  });
}

function nwsGrid(nowMs: number) {
  const layer = (unit: string, mean: number) => ({
    uom: `wmoUnit:${unit}`,
    values: weekFrom(nowMs).map(({ time, swing }) => ({ validTime: `${time}/PT1H`, value: mean + swing })),
  });
  return {
    updateTime: toIso(nowMs),
    temperature: layer('degC', 18),
    dewpoint: layer('degC', 8),
    windSpeed: layer('km_h-1', 20),
    skyCover: layer('percent', 70),
    probabilityOfPrecipitation: layer('percent', 60),
  };
}

const locationforecast = (nowMs: number) => ({
  meta: { updated_at: toIso(nowMs) },
  timeseries: weekFrom(nowMs).map(({ time, swing }) => ({
    time,
    data: {
      instant: { details: { air_temperature: 19 + swing, wind_speed: 6, cloud_area_fraction: 80 } },
      next_1_hours: { summary: { symbol_code: 'rain' }, details: { precipitation_amount: 1 } },
    },
  })),
});

function csv(sites: Coordinates[], rowOf: (site: Coordinates, index: number) => object) {
  const rows = sites.map(rowOf);
  return `${[Object.keys(rows[0]!), ...rows.map(Object.values)].join('\n')}\n`;
}

export const metars = (nowMs: number, sites: Coordinates[] = [HOME]) =>
  csv(sites, ({ lat, lon }, index) => ({
    raw_text: 'METAR KAAA',
    station_id: `KAAA${index || ''}`,
    observation_time: toIso(nowMs - MINUTE_MS),
    latitude: lat,
    longitude: lon,
    elevation_m: 1600,
    temp_c: 18,
    'sky_cover,sky_cover': 'BKN,',
  }));

export function airMonitors(nowMs: number, sites: Coordinates[] = [HOME]) {
  const [year, month, day, hour] = toIso(nowMs - HOUR_MS).split(/\D/);
  return csv(sites, ({ lat, lon }, index) => ({
    AQSID: index + 1,
    SiteName: 'City Park',
    Latitude: lat,
    Longitude: lon,
    ValidDate: `${month}/${day}/${year}`,
    ValidTime: `${hour}:00`,
    DataSource: 'State Air Board',
    OZONE_AQI: 31,
    PM25_AQI: 42,
    PM25: 7.6,
  }));
}

/** Mild, wet forecasts for any place, and one station and one air monitor at home. */
export const forecastFeeds =
  (clock: Clock): Replay =>
  ({ url: { host, pathname, origin } }) => {
    const nowMs = clock.now();
    const [, kind, point] = pathname.split('/');
    if (kind === 'points')
      return { body: { properties: { forecastGridData: `${origin}/gridpoints/BOU/${point}` } } };
    if (kind === 'gridpoints') return { body: { properties: nwsGrid(nowMs) }, headers: FRESH };
    if (host === 'api.met.no') return { body: { properties: locationforecast(nowMs) }, headers: FRESH };
    if (host === 'files.airnowtech.org') return { body: airMonitors(nowMs) };
    if (host !== 'aviationweather.gov') return undefined;
    const names = JSON.stringify([{ id: 'KAAA', site: 'Home Field' }]);
    return { body: gzipSync(pathname.includes('stations') ? names : metars(nowMs)) };
  };
