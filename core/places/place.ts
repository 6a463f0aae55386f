import * as z from 'zod';
import { coordinatesSchema } from '@/core/geo';

/** The current location is not counted. */
export const MAX_SAVED_PLACES = 20;
export const DUPLICATE_WITHIN_KM = 1;

export const placeSchema = coordinatesSchema.extend({
  id: z.uuid(),
  name: z.string().min(1),
  region: z.string().nullable().catch(null),
  country: z.string().nullable().catch(null),
  timeZone: z.string().min(1),
  /** This place keeps its id while the phone moves. */
  isCurrentLocation: z.boolean().catch(false),
  order: z.int().catch(0),
  createdAt: z.iso.datetime(),
});

export type Place = z.infer<typeof placeSchema>;

/** A named position, such as a search result, before it is saved. */
export type Locality = Pick<Place, 'name' | 'region' | 'country' | 'lat' | 'lon' | 'timeZone'>;

/** What tells a place from its namesakes, such as "Oregon, United States". */
export const describeArea = ({ name, region, country }: Locality): string =>
  [region === name ? null : region, country].filter(Boolean).join(', ');
