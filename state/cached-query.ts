import { queryOptions } from '@tanstack/react-query';
import type * as z from 'zod';
import { DAY_MS, HOUR_MS } from '@/core/time';
import type { App } from './app';
import { parseJson } from './storage';

const PREFIX = 'cache/';
/** Browsers allow an app about 5 MB and Android 6 MB. The rest is left for what the user made. */
export const CACHE_BUDGET_BYTES = 3_500_000;

/** No forecast reaches further. It also keeps the cache from becoming a record of where the phone has been. */
const KEPT_MS = 7 * DAY_MS;

type Key = readonly (string | number)[];

export const isCacheKey = (storageKey: string): boolean => storageKey.startsWith(PREFIX);

const storageKeyOf = (key: Key) => PREFIX + key.join('/');

/** An entry is its time, a line break and its JSON, so that its age is known without parsing it. */
const savedAtMs = (entry = '') => parseInt(entry, 10) || 0;

/** Drops replies that have outlived any use, and then the oldest until the rest fit. */
export function trimCache({ storage }: App, budgetBytes: number): void {
  const newestFirst = storage
    .entries()
    .filter(([key]) => isCacheKey(key))
    .sort(([, a], [, b]) => savedAtMs(b) - savedAtMs(a));
  let bytes = 0;
  for (const [key, entry] of newestFirst) {
    bytes += entry.length;
    if (bytes > budgetBytes || Date.now() - savedAtMs(entry) > KEPT_MS) storage.remove(key);
  }
}

/** Hands a stored answer to another key, dated so that it is fetched again at once. */
export function moveCached({ storage }: App, from: Key, to: Key): void {
  const entry = storage.read(storageKeyOf(from));
  if (!entry) return;
  storage.remove(storageKeyOf(from));
  const staleAtMs = Math.min(savedAtMs(entry), Date.now() - HOUR_MS);
  storage.write(storageKeyOf(to), entry.replace(/^\d+/, String(staleAtMs)));
}

interface CachedQuery<Data> {
  key: Key;
  /** Checks what was stored, so it must accept its own output. */
  schema: z.ZodType<Data>;
  staleMs: number | ((kept: Data | undefined) => number);
  /** `kept` is the last good answer, if there is one. */
  fetch(kept: Data | undefined): Promise<Data>;
}

/**
 * Options for `useQuery` or `app.queries.fetchQuery`. The last good answer is stored: it is there at the
 * next launch before any request, and stays as `data` when a request fails.
 */
export function cachedQuery<Data>(app: App, { key, schema, staleMs, fetch }: CachedQuery<Data>) {
  const storageKey = storageKeyOf(key);
  return queryOptions<Data, Error, Data, Key>({
    queryKey: key,
    staleTime: typeof staleMs === 'number' ? staleMs : ({ state }) => staleMs(state.data),
    async queryFn() {
      const data = await fetch(app.queries.getQueryData<Data>(key));
      // The query library measures age by the system's clock.
      const entry = `${Date.now()}\n${JSON.stringify(data)}`;
      trimCache(app, CACHE_BUDGET_BYTES - entry.length + (app.storage.read(storageKey)?.length ?? 0));
      app.storage.write(storageKey, entry);
      return data;
    },
    initialData() {
      const entry = app.storage.read(storageKey);
      return entry ? schema.safeParse(parseJson(entry.slice(entry.indexOf('\n')))).data : undefined;
    },
    initialDataUpdatedAt() {
      // A time in the future means that the clock was set back: the entry's age is unknown.
      const savedAt = savedAtMs(app.storage.read(storageKey));
      return savedAt <= Date.now() ? savedAt : 0;
    },
  });
}

/** The last good answer, from memory or storage, with no request. */
export const keptAnswer = <Data>(
  { queries }: App,
  query: ReturnType<typeof cachedQuery<Data>>,
): Data | undefined => queries.getQueryCache().build(queries, queries.defaultQueryOptions(query)).state.data;
