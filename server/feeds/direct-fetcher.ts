import { readOrFail } from './feed-error';
import type { Fetcher } from './fetcher';
import type { FeedHttp } from './http';

/** Asks upstream every time and needs no database: for checking feeds, not for serving. */
export function createDirectFetcher(http: FeedHttp): Fetcher {
  return {
    get: async (request, read) => readOrFail((await http.ask(request)).body, read),
    peek: async () => null,
    download: http.download,
  };
}
