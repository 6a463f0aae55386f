import * as z from 'zod';
import { LONGEST_SEARCH, searchResultsSchema } from '@/core/search';
import type { Fires } from '@/server/fires/fires';
import type { Api } from '@/server/http/api';
import type { Storms } from '@/server/storms/storms';
import type { Places } from './places';

const querystring = z.object({
  q: z
    .string('is required, once')
    .trim()
    .min(1, 'must not be empty')
    .max(LONGEST_SEARCH, `must be at most ${LONGEST_SEARCH} characters`),
});

export function serveSearch(api: Api, subjects: { places: Places; storms: Storms; fires: Fires }): void {
  const schema = {
    summary: 'Places, active hurricanes and active fires',
    querystring,
    response: { 200: searchResultsSchema },
  };
  api.get('/v1/search', { schema }, async ({ query: { q } }) => {
    const [found, storms, fires] = await Promise.all([
      subjects.places.search(q),
      subjects.storms.search(q),
      subjects.fires.search(q),
    ]);
    return { ...found, storms, fires };
  });
}
