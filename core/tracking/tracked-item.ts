import * as z from 'zod';
import { toIso } from '@/core/time';

export const MOST_TRACKED = 10;
export const DEFAULT_THRESHOLD_KM = { hurricane: 200, fire: 25 };

export const trackedItemSchema = z.object({
  id: z.string().regex(/^[\w-]{1,64}$/, 'must be the id of a storm or a fire'),
  kind: z.enum(['hurricane', 'fire']),
  name: z.string().min(1).max(160),
  lastStatus: z.string().max(160),
  thresholdKm: z.number().positive().max(2000),
  alertOn: z.boolean(),
  addedAt: z.iso.datetime(),
});
export type TrackedItem = z.infer<typeof trackedItemSchema>;
export type HazardKind = TrackedItem['kind'];

export const newTrackedItem = (
  hazard: Pick<TrackedItem, 'id' | 'kind' | 'name' | 'lastStatus'>,
  nowMs: number,
): TrackedItem => ({
  ...hazard,
  thresholdKm: DEFAULT_THRESHOLD_KM[hazard.kind],
  alertOn: true,
  addedAt: toIso(nowMs),
});

/** The app's screen for a storm or a fire. */
export const pathOf = ({ kind, id }: Pick<TrackedItem, 'kind' | 'id'>) =>
  kind === 'fire' ? (`/fire/${id}` as const) : (`/storm/${id}` as const);
