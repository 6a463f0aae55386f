// SEED
import type { TimeSpan } from '@/core/cards/series';
import type { MetricId } from '@/core/forecast/metrics';
import type { PlaceWeather } from '@/ui/cards/definition';

/** The hours to shade on a chart of these metrics. */
export function useRuleSpans(_weather: PlaceWeather, _metrics: readonly MetricId[]): TimeSpan[] {
  return [];
}
