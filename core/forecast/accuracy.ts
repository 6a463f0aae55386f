import * as z from 'zod';

export const SCORED_METRICS = ['tempC', 'dewC', 'windKph'] as const;
export type ScoredMetric = (typeof SCORED_METRICS)[number];

/** The id under which the blend itself is scored, beside its sources. */
export const BLEND_ID = 'petrel';

const scoreSchema = z.object({
  metric: z.enum(SCORED_METRICS),
  /** Forecasts made between this many hours ahead, such as [0, 12]. */
  leadHours: z.tuple([z.int(), z.int()]),
  /** How far off on average, as a difference in the metric's unit. */
  meanError: z.number(),
  /** Positive when the forecast ran high. */
  bias: z.number(),
  reports: z.int(),
});
export type Score = z.infer<typeof scoreSchema>;

/** GET /v1/accuracy: recent forecasts against later station reports in the region. Empty until some are scored. */
export const accuracySchema = z.object({
  sources: z.array(z.object({ id: z.string(), name: z.string(), scores: z.array(scoreSchema) })),
});
export type Accuracy = z.infer<typeof accuracySchema>;
