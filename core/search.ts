import * as z from 'zod';
import { fireSummarySchema } from './fires/fire';
import { coordinatesSchema } from './geo';
import { stormSummarySchema } from './storms/storm';

export const LONGEST_SEARCH = 100;

const foundPlaceSchema = coordinatesSchema.extend({
  name: z.string(),
  /** The state or province. */
  region: z.string().nullable(),
  country: z.string().nullable(),
  timeZone: z.string(),
});
export type FoundPlace = z.infer<typeof foundPlaceSchema>;

/** GET /v1/search?q */
export const searchResultsSchema = z.object({
  places: z.array(foundPlaceSchema),
  storms: z.array(stormSummarySchema),
  fires: z.array(fireSummarySchema),
  /** Why the text found no place, when it looks like coordinates or a ZIP code. */
  notice: z.string().nullable(),
});
export type SearchResults = z.infer<typeof searchResultsSchema>;

/** GET /v1/places/nearest?lat&lon: what to call a position. Far from any town, its name is its coordinates. */
export const positionNameSchema = foundPlaceSchema.omit({ lat: true, lon: true });
export type PositionName = z.infer<typeof positionNameSchema>;
