import * as z from 'zod';
import { METRIC_DISPLAY } from '@/core/cards/metric-display';
import { byMetric, METRIC_IDS, METRICS } from '@/core/forecast/metrics';
import type { Quantity } from '@/core/units/quantities';

export const ruleMetricSchema = z.enum([...METRIC_IDS, 'tideM', 'moonIllum']);
export type RuleMetricId = z.infer<typeof ruleMetricSchema>;

interface RuleMetric {
  name: string;
  quantity: Quantity;
  range: readonly [low: number, high: number];
}

export const RULE_METRICS: Record<RuleMetricId, RuleMetric> = {
  ...byMetric((metric) => ({ ...METRICS[metric], quantity: METRIC_DISPLAY[metric].quantity })),
  tideM: { name: 'Tide', quantity: 'height', range: [-10, 20] },
  moonIllum: { name: 'Moonlight', quantity: 'percent', range: [0, 100] },
};
