import * as z from 'zod';
import type { MapViewport } from '@/core/basemap/view';
import { coordinatesSchema, wrapLongitude } from '@/core/geo';
import { polygonsSchema, type Bounds } from '@/core/shapes';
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

const DETAIL_FROM_ZOOM = 6.5;

/** The box to ask perimeters for, in whole degrees so that a small pan asks nothing. Null when zoomed out. */
export function detailBox({ zoom, center, bounds }: MapViewport): Bounds | null {
  const turn = wrapLongitude(center.lon) - (bounds[0] + bounds[2]) / 2;
  const shift = 360 * Math.round(turn / 360);
  const [west, east] = [
    Math.max(-180, Math.floor(bounds[0] + shift)),
    Math.min(180, Math.ceil(bounds[2] + shift)),
  ];
  const [south, north] = [Math.floor(bounds[1]), Math.ceil(bounds[3])];
  const fits = Math.max(east - west, north - south) <= WIDEST_DETAIL_DEG;
  return zoom >= DETAIL_FROM_ZOOM && fits ? [west, south, east, north] : null;
}
