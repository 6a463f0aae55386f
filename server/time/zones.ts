import { find, setCache } from 'geo-tz/all';
import { LRUCache } from 'lru-cache';
import type { Coordinates } from '@/core/geo';

const BORDER_CACHE_BYTES = 32 * 2 ** 20;
/** Parsed outlines take about this many times their length as JSON. */
const HEAP_BYTES_PER_CHARACTER = 4;

setCache({
  store: new LRUCache<string, object>({
    maxSize: BORDER_CACHE_BYTES,
    sizeCalculation: (outlines) => JSON.stringify(outlines).length * HEAP_BYTES_PER_CHARACTER,
  }),
});

/** The IANA time zone at a point. At sea it is the nautical zone, such as Etc/GMT+3. */
export const timeZoneAt = ({ lat, lon }: Coordinates): string => find(lat, lon)[0] ?? 'Etc/UTC';
