import * as z from 'zod';
import { coordinatesSchema } from '@/core/geo';
import { polygonsSchema } from '@/core/shapes';
import { fireSummarySchema } from './fire';

const outlinesSchema = z.array(z.object({ id: z.string(), outline: polygonsSchema }));
export type FireOutlines = z.infer<typeof outlinesSchema>;

/** Every active fire, with outlines only as fine as a map of several states can show. */
export const fireOverlaySchema = z.object({
  fires: z.array(
    fireSummarySchema.pick({ id: true, name: true, kind: true, acres: true }).extend(coordinatesSchema.shape),
  ),
  perimeters: outlinesSchema,
  checkedAt: z.iso.datetime(),
});
export type FireOverlay = z.infer<typeof fireOverlaySchema>;

/** Perimeters in full detail are asked for by a box no wider or taller than this. */
export const WIDEST_DETAIL_DEG = 12;

export const finePerimetersSchema = z.object({ perimeters: outlinesSchema });
