import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import * as z from 'zod';
import { DAY_MS, MINUTE_MS } from '@/core/time';
import { readJson, type Agency, type FeedRequest, type Fetcher } from '@/server/feeds/fetcher';
import { soundRecords } from '@/server/forecast/parsing';
import type { SiteSource, StationReport } from '@/server/forecast/source';
import { readReports } from './reports';

const AVIATION_WEATHER: Agency = { id: 'aviation-weather', requestsPerMinute: 30, burst: 4 };
const LARGEST_FILE_BYTES = 32 * 2 ** 20;

const cacheFile = (name: string, freshForMs: number): FeedRequest => ({
  agency: AVIATION_WEATHER,
  url: `https://aviationweather.gov/data/cache/${name}`,
  purpose: 'schedule',
  freshForMs,
});

const unzip = (body: Buffer) => promisify(gunzip)(body, { maxOutputLength: LARGEST_FILE_BYTES });

export const fetchReports = (fetcher: Fetcher) =>
  fetcher.get(cacheFile('metars.cache.csv.gz', MINUTE_MS), async (body) => readReports(await unzip(body)));

export const fetchStationNames = (fetcher: Fetcher) =>
  fetcher.get(cacheFile('stations.cache.json.gz', 7 * DAY_MS), async (body) => {
    const listed = readJson(z.array(z.unknown()).min(1))(await unzip(body));
    const named = soundRecords(listed, z.object({ id: z.string(), site: z.string().min(1) }));
    return new Map(named.map(({ id, site }) => [id, site]));
  });

export function metarStations(fetcher: Fetcher): SiteSource<StationReport> {
  let names: Map<string, string> | undefined;
  return {
    credit: {
      id: 'metar',
      name: 'Airfield weather stations',
      credit: "Station reports from NOAA's Aviation Weather Center.",
      url: 'https://aviationweather.gov/',
    },
    async read() {
      const { value: reports } = await fetchReports(fetcher);
      // Until the names can be had, a station goes by its id.
      names ??= await fetchStationNames(fetcher).catch(() => undefined);
      return reports.map((report) => ({ ...report, name: names?.get(report.id) ?? report.name }));
    },
  };
}
