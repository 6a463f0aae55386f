import { isDeepStrictEqual } from 'node:util';
import { HOUR_MS } from '@/core/time';
import { countChange } from '@/server/tracking/change';
import type { StormHistory, StormOutlook, StormReport } from './source';
import type { StormRecord } from './tables';

const NO_OUTLOOK: StormOutlook = { forecastTrack: [], forecastAdvisory: null, cone: null, warnings: null };
const NO_HISTORY: StormHistory = { pastTrack: [], windRadiusKm: null };

/** Advisories come out shortly before their time. One dated later than this is wrong, and holds nothing back. */
const EARLIEST_RELEASE_MS = HOUR_MS;

/** A storm's record after a report of it. */
export function recordStorm(
  before: StormRecord | undefined,
  { summary, isUnclassified, outlook, history }: StormReport,
  nowMs: number,
): StormRecord {
  const keptAt = before?.storm.updatedAt ?? summary.updatedAt;
  if (before && keptAt > summary.updatedAt && Date.parse(keptAt) <= nowMs + EARLIEST_RELEASE_MS)
    return { ...before, storm: { ...before.storm, active: true }, missingSince: null };

  const { forecastTrack, forecastAdvisory, cone, warnings } = outlook ?? before?.storm ?? NO_OUTLOOK;
  const { pastTrack, windRadiusKm } = history ?? before?.storm ?? NO_HISTORY;
  const from = before?.rank ?? null;
  // A hurricane's category follows from its wind alone. Any other guess is no news.
  const isGuess = isUnclassified && (from?.category == null || summary.category === null);
  const rank =
    summary.windKph === null || isGuess
      ? from
      : { classification: summary.classification, category: summary.category };
  return {
    id: summary.id,
    storm: {
      ...summary,
      active: true,
      pastTrack: pastTrack.filter(({ time }) => time < summary.updatedAt),
      forecastTrack: forecastTrack.filter(({ time }) => time > summary.updatedAt),
      forecastAdvisory,
      cone,
      warnings,
      windRadiusKm,
    },
    rank,
    change: countChange(before?.change, from && !isDeepStrictEqual(from, rank) ? { from } : null, nowMs),
    missingSince: null,
  };
}
