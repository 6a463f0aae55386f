import * as z from 'zod';
import type { Coordinates } from '@/core/geo';
import { DAY_MS } from '@/core/time';
import { hasStatus } from '@/server/feeds/feed-error';
import { readJson, type FeedRequest, type Fetcher } from '@/server/feeds/fetcher';
import { forecastCell } from '@/server/forecast/cell';
import { mayBeInNwsArea, NWS_ORIGIN, nwsRequest } from './agency';

/** We follow these links, so one that leaves the agency's host counts as absent. */
const link = z.string().startsWith(`${NWS_ORIGIN}/`).nullable().catch(null);

const pointSchema = z
  .object({
    properties: z.object({ forecastGridData: link, forecastZone: link, county: link, fireWeatherZone: link }),
  })
  .transform(({ properties }) => properties);

/** The addresses of a position's forecast cell and of its three zones. */
export type NwsPoint = z.output<typeof pointSchema>;

const readPoint = readJson(pointSchema);

/** To about a kilometre, so that neighbours share one look-up and no exact position leaves the server. */
const pointUrl = (point: Coordinates) => `${NWS_ORIGIN}/points/${forecastCell(point).key}`;

/** Null outside the NWS's area. */
export async function lookUpPoint(
  fetcher: Fetcher,
  point: Coordinates,
  purpose: FeedRequest['purpose'],
): Promise<NwsPoint | null> {
  if (!mayBeInNwsArea(point)) return null;
  try {
    const request = { ...nwsRequest(pointUrl(point), purpose), freshForMs: DAY_MS, missingForMs: DAY_MS };
    return await fetcher.get(request, readPoint);
  } catch (error) {
    if (hasStatus(error, 404)) return null;
    // Cells and zones are seldom redrawn, so an old answer serves while the look-up is down.
    const earlier = await peekPoint(fetcher, point);
    if (earlier) return earlier;
    throw error;
  }
}

/** The last look-up of any age, without asking the agency. Null when there has been none. */
export const peekPoint = (fetcher: Fetcher, point: Coordinates): Promise<NwsPoint | null> =>
  fetcher.peek(pointUrl(point), readPoint);
