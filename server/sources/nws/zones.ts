import * as z from 'zod';
import { HOUR_MS } from '@/core/time';
import type { ZoneSource } from '@/server/alerts/source';
import { FeedError } from '@/server/feeds/feed-error';
import { readJson, type FeedRequest, type Fetcher } from '@/server/feeds/fetcher';
import { polygonsOfGeometry } from '@/server/geometry/polygons';
import { NWS_ORIGIN, nwsRequest } from './agency';
import { lookUpPoint, peekPoint, type NwsPoint } from './points';

/** A zone is named by its type and code together: a fire zone and a forecast zone can share a code. */
export const zonesInLinks = (links: (string | null)[]): string[] =>
  links.flatMap((link) => /\/zones\/([a-z]+\/[A-Z0-9]+)$/.exec(link ?? '')?.[1] ?? []);

const zonesAt = (point: NwsPoint | null) =>
  point && zonesInLinks([point.forecastZone, point.county, point.fireWeatherZone]);

export const readZoneOutline = readJson(
  z
    .object({ geometry: polygonsOfGeometry.refine((polygons) => polygons.length > 0, 'holds no polygon') })
    .transform(({ geometry }) => geometry),
);

export function nwsZones(fetcher: Fetcher): ZoneSource {
  const fetchOutline = (zone: string, purpose: FeedRequest['purpose']) =>
    fetcher.get(
      { ...nwsRequest(`${NWS_ORIGIN}/zones/${zone}`, purpose), freshForMs: HOUR_MS },
      readZoneOutline,
    );
  return {
    // A new server wants thousands of outlines, which would leave the poll nothing of the alerts' share.
    outline: (zone) =>
      fetchOutline(zone, 'schedule').catch((error: unknown) => {
        if (error instanceof FeedError && error.failure.kind === 'budget')
          return fetchOutline(zone, 'alert-areas');
        throw error;
      }),
    peek: (point) => peekPoint(fetcher, point).then(zonesAt),
    lookUp: async (point) => zonesAt(await lookUpPoint(fetcher, point, 'person')) ?? [],
  };
}
