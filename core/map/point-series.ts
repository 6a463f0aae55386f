import * as z from 'zod';
import { precipitationKindSchema } from '@/core/precipitation/minutes';
import { fieldLayerIdSchema } from './layers';
import { frameBasisSchema } from './manifest';

const layerReadingSchema = z.object({
  frameId: z.string(),
  time: z.iso.datetime(),
  value: z.number().nullable().describe("In the base unit of the layer's scale; null is unknown"),
  basis: frameBasisSchema.describe('At this point: beyond radar coverage, the past is a forecast too'),
  source: z.string().nullable(),
  kind: precipitationKindSchema.nullable().describe('Only where precipitation falls'),
  windDeg: z.number().nullable().describe('Only for wind: where it comes from'),
});
export type LayerReading = z.infer<typeof layerReadingSchema>;

/** A layer's values at one point: a reading for each of its frames. */
export const layerSeriesSchema = z.object({
  layer: fieldLayerIdSchema,
  readings: z.array(layerReadingSchema),
});
export type LayerSeries = z.infer<typeof layerSeriesSchema>;
