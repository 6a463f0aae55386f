import * as z from 'zod';
import { LONGEST_SEARCH, searchResultsSchema } from '@/core/search';
import type { Api } from '@/server/http/api';
import type { Places } from './places';

const querystring = z.object({
  q: z
    .string('is required, once')
    .trim()
    .min(1, 'must not be empty')
    .max(LONGEST_SEARCH, `must be at most ${LONGEST_SEARCH} characters`),
});

export function serveSearch(api: Api, { places }: { places: Places }): void {
  const schema = {
    summary: 'Places, active hurricanes and active fires',
    querystring,
    response: { 200: searchResultsSchema },
  };
  api.get('/v1/search', { schema }, ({ query }) => places.search(query.q));
}
