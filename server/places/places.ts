import { eq } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Coordinates } from '@/core/geo';
import { positionNameSchema, type FoundPlace, type SearchResults } from '@/core/search';
import type { Database } from '@/server/db/connection';
import { pointQuery } from '@/server/http/query';
import type { Platform } from '@/server/platform/platform';
import { timeZoneAt } from '@/server/time/zones';
import { describeArea, largeAreasCalled } from './areas';
import { fillIndexIfEmpty } from './fill-index';
import { searchTowns } from './name-search';
import { createNearbyTowns, type NearbyTown } from './nearby';
import { zipCodes } from './tables';
import { readTypedPosition, writePosition } from './typed-coordinates';

export interface Places {
  /** The closest town, however far: check `distanceKm` before trusting its height or country. */
  nearestTown(point: Coordinates): Promise<NearbyTown | null>;
  /** Towns, a US ZIP code or coordinates. */
  search(text: string): Promise<Pick<SearchResults, 'places' | 'notice'>>;
}

/** Alone, or ending an address whose state or country is written in short: "Boston, MA 02108-1234". */
const ZIP_CODE = /(?:^|(?:^|[\s,])([a-z]{2}),?\s+)(\d{5})(?:[-\s]?\d{4})?(?:,?\s*USA?)?$/i;

const SEARCH_CACHE_BYTES = 8 * 2 ** 20;
const BYTES_A_PLACE = 300;

/** Other countries have five digits too, so a state or country typed before the code must be its own. */
async function placesWithZip(db: Database, code: string, letters = ''): Promise<FoundPlace[]> {
  const meant = /^st$/i.test(letters) ? [] : largeAreasCalled(letters.toLowerCase());
  const found = await db.select().from(zipCodes).where(eq(zipCodes.code, code));
  return found
    .filter(({ area }) => meant.length === 0 || meant.some((typed) => area.startsWith(typed)))
    .map(({ name, area, lat, lon }) => ({
      name,
      ...describeArea(area),
      lat,
      lon,
      timeZone: timeZoneAt({ lat, lon }),
    }));
}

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

      const [, area, zip] = ZIP_CODE.exec(text.normalize('NFKC').trim()) ?? [];
      const byZip = zip ? await placesWithZip(db, zip, area) : [];
      // Any other postcode beside a name is passed over.
      const places = byZip.length > 0 ? byZip : await townsCalled.forceFetch(text.replace(/\d{4,}/g, ' '));
      return {
        places,
        notice:
          zip && places.length === 0
            ? `${zip} is not a US ZIP code${area ? ` in ${area}` : ''}. Try the town's name.`
            : null,
      };
    },
  };
}
