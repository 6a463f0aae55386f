import * as z from 'zod';
import { skySchema } from '@/core/forecast/snapshot';
import { tideStationSchema } from './station';

const tidePredictionSchema = z.object({
  time: z.iso.datetime(),
  /** Above the table's datum. */
  heightM: z.number(),
  /** High, low, or a point on the curve between them. */
  type: z.enum(['H', 'L']).nullable(),
});
export type TidePrediction = z.infer<typeof tidePredictionSchema>;

/** A calendar day at the station. */
const tideDaySchema = skySchema.extend({
  date: z.iso.date(),
  startsAt: z.iso.datetime(),
  endsAt: z.iso.datetime(),
});
export type TideDay = z.infer<typeof tideDaySchema>;

export const MOST_TIDE_DAYS = 10;

export const tideTableSchema = z.object({
  station: tideStationSchema,
  /** A code such as "MLLW". */
  datum: z.string(),
  predictions: z.array(tidePredictionSchema.extend({ stationId: z.string() })),
  /** True when only highs and lows are predicted, and the curve is drawn between them. */
  curveEstimated: z.boolean(),
  days: z.array(tideDaySchema),
  credit: z.string(),
});
export type TideTable = z.infer<typeof tideTableSchema>;

const DATUM_NAMES: Record<string, string> = {
  MLLW: 'mean lower low water',
  LAT: 'lowest astronomical tide',
  LLWLT: 'lower low water, large tide',
  NLLW: 'nearly lowest low water',
  MLWS: 'mean low water springs',
  TLT: 'theoretical lowest tide',
  MSL: 'mean sea level',
  CD: 'chart datum',
};

/** "mean lower low water (MLLW)" */
export const datumName = (code: string): string => `${DATUM_NAMES[code] ?? 'the local datum'} (${code})`;
