import { LRUCache } from 'lru-cache';
import type { Coordinates } from '@/core/geo';
import { positionNameSchema, type FoundPlace, type SearchResults } from '@/core/search';
import { pointQuery } from '@/server/http/query';
import type { Platform } from '@/server/platform/platform';
import { fillIndexIfEmpty } from './fill-index';
import { searchTowns } from './name-search';
import { createNearbyTowns, type NearbyTown } from './nearby';
import { readTypedPosition, writePosition } from './typed-coordinates';
import { placesWithZip, readTypedZip } from './zip-search';

export interface Places {
  /** The closest town, however far: check `distanceKm` before trusting its height or country. */
  nearestTown(point: Coordinates): Promise<NearbyTown | null>;
  /** Towns, a US ZIP code or coordinates. */
  search(text: string): Promise<Pick<SearchResults, 'places' | 'notice'>>;
}

const SEARCH_CACHE_BYTES = 8 * 2 ** 20;
const BYTES_A_PLACE = 300;

/** A street before the town, and any postcode. */
const ADDRESS_PARTS = /^\s*\d[^,]*,|[^\s,]*\d[^\s,]*/g;

export async function createPlaces({ db, api, locks, migrate }: Platform): Promise<Places> {
  await migrate('places');
  await locks.waitFor('fill-place-index', () => fillIndexIfEmpty(db));
  const { nearestTown, nameOf } = createNearbyTowns(db);
  const townsCalled = new LRUCache<string, FoundPlace[]>({
    maxSize: SEARCH_CACHE_BYTES,
    sizeCalculation: (found) => (found.length + 1) * BYTES_A_PLACE,
    fetchMethod: (text) => searchTowns(db, text),
    ignoreFetchAbort: true,
  });

  const schema = {
    summary: 'The name and time zone of a position',
    querystring: pointQuery,
    response: { 200: positionNameSchema },
  };
  api.get('/v1/places/nearest', { schema }, ({ query }) => nameOf(query));

  return {
    nearestTown,
    async search(text) {
      const typed = readTypedPosition(text);
      if (typed && 'fault' in typed) return { places: [], notice: typed.fault };
      if (typed) {
        const { position } = typed;
        return {
          places: [{ ...(await nameOf(position)), ...position, name: writePosition(position) }],
          notice: null,
        };
      }

      const zip = readTypedZip(text);
      let places = zip ? await placesWithZip(db, zip) : [];
      for (const name of new Set([text.replace(/\d{4,}/g, ' '), text.replace(ADDRESS_PARTS, ' ')]))
        if (places.length === 0) places = await townsCalled.forceFetch(name);
      return {
        places,
        notice:
          zip && places.length === 0
            ? `Petrel doesn’t know the postcode ${zip.code}. Try the town’s name.`
            : null,
      };
    },
  };
}
