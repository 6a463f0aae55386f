import { setTimeout as sleep } from 'node:timers/promises';
import { CURVE_STEP_MS, estimateCurve, mergeTurns, type TidePoint } from '@/core/tides/curve';
import { SECOND_MS } from '@/core/time';
import type { FeedHealth } from '@/server/feeds/health';
import type { ListedStation, Predicted, Span, TideProvider, TideSource } from './source';

/** The app gives up after ten seconds, so a slow agency is left to fill the cache for the next reader. */
const PATIENCE_MS = 3 * SECOND_MS;

/** From the first provider that has an answer, be it only a remembered one. */
export function createPredictor(feedHealth: FeedHealth, { agencies, packaged }: TideSource) {
  const ask = (provider: TideProvider, station: ListedStation, span: Span) =>
    Promise.race([
      feedHealth.watch(provider.id, () => provider.predict(station, span)).catch(() => null),
      sleep(PATIENCE_MS, null, { ref: false }),
    ]);

  return async (station: ListedStation, span: Span, { mayAsk }: { mayAsk: boolean }) => {
    for (const provider of [...agencies, packaged].filter(({ covers }) => covers(station))) {
      const asked = mayAsk ? await ask(provider, station, span) : null;
      const predicted = asked ?? (await provider.recall(station, span));
      if (predicted) return predicted;
    }
    return null;
  };
}

/** The span's highs and lows, on a curve that reaches both of its ends. */
export const pointsWithin = ({ turns, curve }: Predicted, { fromMs, toMs }: Span): TidePoint[] =>
  mergeTurns(
    turns.filter(({ timeMs }) => timeMs >= fromMs && timeMs < toMs),
    (curve ?? estimateCurve(turns)).filter(
      ({ timeMs }) => timeMs > fromMs - CURVE_STEP_MS && timeMs < toMs + CURVE_STEP_MS,
    ),
  );
