import * as z from 'zod';
import { polygonsSchema } from '@/core/shapes';
import { alertKindSchema } from './preferences';
import { levelSchema, severitySchema } from './severity';

const changeSchema = z.enum(['issued', 'updated', 'upgraded', 'ended']);

/** An event as it stands at one place. Its id stays the same through the agency's updates. */
const alertSchema = z.object({
  id: z.string(),
  source: z.enum(['weather', 'tropical', 'fire']),
  /** The switch that it follows, besides its severity's. */
  kind: alertKindSchema.nullable(),
  event: z.string(),
  severity: severitySchema,
  level: levelSchema,
  /** The agency's tag for unusual danger, such as "Tornado emergency". */
  threat: z.string().nullable(),
  headline: z.string(),
  description: z.string(),
  instruction: z.string().nullable(),
  areaName: z.string(),
  sender: z.string(),
  sent: z.iso.datetime(),
  onset: z.iso.datetime(),
  /** The hazard's end, or the message's expiry when the agency names no end. */
  expires: z.iso.datetime(),
  /** Simplified for drawing. In a list it is null for an alert that names zones. */
  areaPolygon: polygonsSchema.nullable(),
  history: z.array(z.object({ at: z.iso.datetime(), change: changeSchema, note: z.string() })),
});
export type Alert = z.infer<typeof alertSchema>;

export const alertDetailSchema = alertSchema.extend({
  /** Whether it is in force at the point that was asked about. Null when that is not known. */
  appliesHere: z.boolean().nullable(),
});

export const placeAlertsSchema = z.object({
  /** Worst first. */
  alerts: z.array(alertSchema),
  /** Whether we read an official feed for this place at all. */
  covered: z.boolean(),
  /** False when the list may be missing something, as while the feed is down. */
  available: z.boolean(),
  /** The last good poll. */
  checkedAt: z.iso.datetime().nullable(),
  agency: z.string().nullable(),
});
export type PlaceAlerts = z.infer<typeof placeAlertsSchema>;

export const alertSummarySchema = alertSchema.pick({
  id: true,
  event: true,
  severity: true,
  level: true,
  headline: true,
  expires: true,
});
export type AlertSummary = z.infer<typeof alertSummarySchema>;

export const alertShapesSchema = z.object({
  type: z.literal('FeatureCollection'),
  /** Worst last, so that it is drawn on top. */
  features: z.array(
    z.object({ type: z.literal('Feature'), properties: alertSummarySchema, geometry: polygonsSchema }),
  ),
  /** Agencies whose feed is down, so that their shapes may be missing. */
  unavailable: z.array(z.string()),
});
export type AlertShapes = z.infer<typeof alertShapesSchema>;

export const isInForce = (alert: { expires: string }, nowMs: number): boolean =>
  Date.parse(alert.expires) > nowMs;

/** The app's address for an alert, as it stands at one of the user's places. */
export const alertPath = (id: string, placeId?: string) =>
  `/alert/${encodeURIComponent(id)}${placeId ? `?place=${encodeURIComponent(placeId)}` : ''}` as const;
