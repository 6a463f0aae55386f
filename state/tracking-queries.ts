import type * as z from 'zod';
import { isNotFound } from '@/core/api-error';
import { MINUTE_MS } from '@/core/time';
import type { App } from './app';
import { cachedQuery } from './cached-query';
import { noteGone, noteSeen, type Hazard } from './tracking';

/** The agencies' own feeds change no faster. */
export const HAZARDS_FRESH_MS = 5 * MINUTE_MS;

/** Kept for offline, renewed while on screen, and asked for again whenever a screen shows it. */
export const hazardQuery = <Data>(
  app: App,
  key: (string | number)[],
  schema: z.ZodType<Data>,
  fetch: () => Promise<Data>,
) => ({ ...cachedQuery(app, { key, schema, fetch, staleMs: 0 }), refetchInterval: HAZARDS_FRESH_MS });

/** One storm or fire. Each answer also brings its tracked item up to date. */
export const detailQuery = <Detail extends Hazard>(
  app: App,
  list: 'storms' | 'fires',
  id: string,
  schema: z.ZodType<Detail>,
) =>
  hazardQuery(app, [list, 'id', id], schema, async () => {
    try {
      const detail = await app.services.api.get(`/v1/${list}/${encodeURIComponent(id)}`, { schema });
      noteSeen(app, detail);
      return detail;
    } catch (error) {
      if (isNotFound(error)) noteGone(app, id);
      throw error;
    }
  });
