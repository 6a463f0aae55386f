import { MINUTE_MS, SECOND_MS, type Clock } from '@/core/time';
import type { FeedCheck, Fetcher } from '@/server/feeds/fetcher';
import { aqmSource } from '@/server/sources/noaa-grids/aqm-source';
import { decodeNoaaStep } from '@/server/sources/noaa-grids/decode';
import { modelSource } from '@/server/sources/noaa-grids/model-source';
import { GEFS_AEROSOLS, GFS, HRRR, HRRR_QUARTER_HOURS, type Model } from '@/server/sources/noaa-grids/models';
import { radarSource } from '@/server/sources/noaa-grids/radar-source';
import { RADAR_REGIONS } from './products';
import type { GridSource, GridSources } from './source';

export function officialGridSources(fetcher: Fetcher, clock: Clock): GridSources {
  const radars = RADAR_REGIONS.map((region) => radarSource(region, fetcher, clock));
  const sourceOf = (model: Model) => modelSource(model, fetcher, clock);
  return [
    { name: 'radar', everyMs: 30 * SECOND_MS, sources: radars },
    { name: 'hrrr', everyMs: 3 * MINUTE_MS, sources: [HRRR, HRRR_QUARTER_HOURS].map(sourceOf) },
    { name: 'gfs', everyMs: 10 * MINUTE_MS, sources: [sourceOf(GFS)] },
    { name: 'air', everyMs: 10 * MINUTE_MS, sources: [sourceOf(GEFS_AEROSOLS), aqmSource(fetcher, clock)] },
  ];
}

/** Fetches and decodes the first step of the newest run that has one, and counts its fields. */
async function checkSource(source: GridSource): ReturnType<FeedCheck['run']> {
  for (const run of await source.listRuns()) {
    const step = await source.fetchStep(run, run.times[0]!);
    if (!step || !('format' in step)) continue;
    decodeNoaaStep(step);
    return { issuedAt: run.runAt, records: Object.keys(step.messages).length };
  }
  throw new Error('No recent run has been published');
}

export const gridFeedChecks = (fetcher: Fetcher): FeedCheck[] =>
  officialGridSources(fetcher, Date)
    .flatMap(({ sources }) => sources)
    .map((source) => ({ name: source.product, run: () => checkSource(source) }));
