// SEED
import type { MetricId } from '@/core/forecast/metrics';
import type { PlaceWeather } from '@/ui/cards/definition';

/** Stands under a detail view's chart. `metric` is the one that leads the chart. */
export function RuleFromDetail(_props: PlaceWeather & { metric: MetricId }) {
  return null;
}
