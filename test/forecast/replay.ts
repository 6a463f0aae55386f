import { gunzipSync, gzipSync } from 'node:zlib';
import { kmBetween } from '@/core/geo';
import { DAY_MS, floorTo, HOUR_MS, toIso } from '@/core/time';
import type { MirrorReply, Replay } from '@/test/support/feed-mirror';
import { readRecording } from '@/test/support/recordings';

const NEW_YORK = { lat: 40.7143, lon: -74.006 };
const MET_PLACES = {
  'new-york': NEW_YORK,
  oslo: { lat: 59.9139, lon: 10.7522 },
  toulouse: { lat: 43.6045, lon: 1.444 },
};
const SERVES_KM = 30;

export const RECORDED_AT = {
  nws: Date.parse('2026-11-02T12:00:00Z'),
  met: Date.parse('2026-10-12T15:00:00Z'),
  metar: Date.parse('2026-10-13T00:00:00Z'),
};

const textOf = (path: string) =>
  (path.endsWith('.gz') ? gunzipSync(readRecording(path)) : readRecording(path)).toString();

/** Moves every ISO time in a text, whatever zone follows it. */
const moved = (text: string, byMs: number) =>
  text.replace(/\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d/g, (time) =>
    toIso(Date.parse(`${time}Z`) + byMs).slice(0, 19),
  );

/** Forecasts move by whole days, so that afternoons stay afternoons. */
export const daysSince = (recordedAt: number, nowMs: number) => floorTo(nowMs - recordedAt, DAY_MS);

function nws({ pathname }: URL, nowMs: number): MirrorReply | undefined {
  const [, lat, lon] = /^\/points\/(.+),(.+)$/.exec(pathname) ?? [];
  if (kmBetween(NEW_YORK, { lat: Number(lat), lon: Number(lon) }) < SERVES_KM)
    return { body: readRecording('nws/new-york-nov-points.json') };
  if (pathname !== '/gridpoints/OKX/33,42') return undefined;
  const body = moved(textOf('nws/new-york-nov-gridpoint.json'), daysSince(RECORDED_AT.nws, nowMs));
  return { body, headers: { 'cache-control': 'max-age=3600' } };
}

function metNorway({ searchParams }: URL, nowMs: number): MirrorReply | undefined {
  const point = { lat: Number(searchParams.get('lat')), lon: Number(searchParams.get('lon')) };
  const [name] = Object.entries(MET_PLACES).find(([, place]) => kmBetween(place, point) < SERVES_KM) ?? [];
  if (!name) return undefined;
  const body = moved(textOf(`metno/complete-${name}.json`), daysSince(RECORDED_AT.met, nowMs));
  return { body, headers: { expires: new Date(Date.now() + HOUR_MS / 2).toUTCString() } };
}

function metar({ pathname }: URL, nowMs: number): MirrorReply {
  if (pathname.endsWith('stations.cache.json.gz'))
    return { body: readRecording('metar/stations-cache.json.gz') };
  const reports = textOf('metar/metars-cache-2026-10-13.csv.gz');
  return { body: gzipSync(moved(reports, floorTo(nowMs - RECORDED_AT.metar, HOUR_MS))) };
}

function airNow({ pathname }: URL): MirrorReply {
  const [, year, month, day, hour] = /_(\d{4})(\d\d)(\d\d)(\d\d)\.dat$/.exec(pathname) ?? [];
  const sites = textOf('airnow/hourly-2023-01-01-00.dat.gz');
  return { body: sites.replaceAll('"01/01/2023","00:00"', `"${month}/${day}/${year}","${hour}:00"`) };
}

const HOSTS: Record<string, (url: URL, nowMs: number) => MirrorReply | undefined> = {
  'api.weather.gov': nws,
  'api.met.no': metNorway,
  'aviationweather.gov': metar,
  'files.airnowtech.org': airNow,
};

/** For `startFeedMirror`: the recorded NWS, MET Norway, METAR and AirNow replies, with their dates moved to today. */
export const replayForecasts =
  (nowMs = Date.now()): Replay =>
  ({ url }) =>
    HOSTS[url.host]?.(url, nowMs);
