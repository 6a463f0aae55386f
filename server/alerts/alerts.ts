import type { AlertSummary, PlaceAlerts } from '@/core/alerts/alert';
import type { Coordinates } from '@/core/geo';
import type { Forecasts } from '@/server/forecast/forecast';
import type { Nowcast } from '@/server/nowcast/nowcast';
import type { Platform } from '@/server/platform/platform';
import type { Push } from '@/server/push/push';
import { watchAirQuality } from './air-quality';
import { createBoard } from './board';
import { createLookUp } from './look-up';
import { createMatcher } from './matcher';
import { createOutlineFetcher } from './outlines';
import { createPoller } from './poll';
import { watchPrecipitation } from './precipitation';
import { summaryOf } from './present';
import { reviewAlerts } from './review';
import { serveAlerts } from './routes';
import type { AlertSource } from './source';

interface WorstAlert extends Omit<PlaceAlerts, 'alerts'> {
  /** Null means calm only while `available` is true. */
  worst: AlertSummary | null;
  count: number;
}

export interface Alerts {
  /** One answer for each point, from memory and caches alone. */
  worstAt(points: Coordinates[]): Promise<WorstAlert[]>;
  /** Does in this process what workers do by themselves, and waits: poll, fetch outlines, match and send. */
  catchUp(): Promise<void>;
}

interface Needs {
  sources: AlertSource[];
  push: Push;
  nowcast: Pick<Nowcast, 'scan'>;
  forecasts: Pick<Forecasts, 'fromCaches'>;
}

export async function createAlerts(
  platform: Platform,
  { sources, push, nowcast, forecasts }: Needs,
): Promise<Alerts> {
  const { clock, jobs } = platform;
  await platform.migrate('alerts');
  const board = createBoard(platform);
  const matcher = createMatcher(platform, board, push);
  const outlines = createOutlineFetcher(platform, board, sources, matcher.prompt);
  const poll = createPoller(platform, board, push, () => Promise.all([matcher.prompt(), outlines.prompt()]));
  const lookUp = createLookUp(clock, board, sources, push);

  const pollJob = ({ id }: AlertSource) => `alerts-poll-${id}`;
  for (const source of sources) jobs.every(pollJob(source), source.pollEveryMs, () => poll(source));
  reviewAlerts(clock, board, sources, push);
  watchPrecipitation(platform, nowcast, push);
  watchAirQuality(platform, forecasts, push);
  serveAlerts(platform, board, sources, lookUp);

  return {
    worstAt: (points) =>
      Promise.all(
        points.map(async (point) => {
          const { pieces, coverage } = await lookUp(point, 'background');
          return { worst: pieces[0] ? summaryOf(pieces[0]) : null, count: pieces.length, ...coverage };
        }),
      ),
    async catchUp() {
      // A feed's failure is on record in its health, and must not stop the others' alerts.
      await Promise.allSettled(sources.map((source) => jobs.runNow(pollJob(source))));
      await outlines.run();
      await matcher.run();
      await push.flush();
    },
  };
}
