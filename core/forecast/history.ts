import * as z from 'zod';
import { metricIdSchema } from './metrics';
import { hourSchema, stationSchema } from './snapshot';

export const HISTORY_HOURS = 48;

/** An hour gone by. The metrics in `measured` were observed; its other values are modelled. */
const pastHourSchema = hourSchema.extend({ measured: z.array(metricIdSchema) });

/** GET /v1/history. Oldest first, up to the hour before this one. Hours with no record are left out. */
export const historySchema = z.object({ station: stationSchema.nullable(), hours: z.array(pastHourSchema) });
export type History = z.infer<typeof historySchema>;
