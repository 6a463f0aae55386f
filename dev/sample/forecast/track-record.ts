import { HOUR_MS } from '@/core/time';
import { makeOutlook } from '@/server/forecast/outlook';
import type { Platform } from '@/server/platform/platform';
import { noteClaims } from '@/server/scoring/claims';
import { SCORE_FORECASTS } from '@/server/scoring/scoring';
import { regionScores } from '@/server/scoring/tables';
import type { SampleForecaster } from './forecasters';
import { SAMPLE_SITES } from './sites';

const LOOKS_HOURS_AGO = [12, 21, 30, 39, 48, 70, 88, 126, 148];

/** Scores the forecasts that each sample station would have had last week, so that Sources has something to show. */
export async function fillTrackRecord({ db, clock, jobs }: Platform, sources: SampleForecaster[]) {
  if ((await db.$count(regionScores)) > 0) return;
  for (const site of SAMPLE_SITES) {
    const outlooks = LOOKS_HOURS_AGO.map((hoursAgo) => {
      const nowMs = clock.now() - hoursAgo * HOUR_MS;
      const answers = sources.map(({ credit, runAt }) => ({
        sourceId: credit.id,
        fetchedAt: nowMs,
        series: runAt(site, nowMs),
      }));
      return makeOutlook({ point: site, nowMs, sources, answers, elevationM: null });
    });
    await Promise.all(outlooks.map((outlook) => noteClaims(db, site, outlook)));
  }
  await jobs.runNow(SCORE_FORECASTS);
}
