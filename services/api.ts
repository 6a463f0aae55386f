import * as z from 'zod';
import { ApiError } from '@/core/api-error';
import { SECOND_MS } from '@/core/time';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

type Query = Record<string, string | number | boolean | undefined>;

interface ApiRequest<T> {
  /** Checks the reply. Without one, the reply's body is ignored. */
  schema?: z.ZodType<T>;
  query?: Query;
  body?: unknown;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

/** Rejects with an `ApiError` on a timeout, a refusal or a reply that fails its schema. */
type Send = <T = void>(path: string, request?: ApiRequest<T>) => Promise<T>;

/** Petrel's server. */
export interface Api {
  /** The full address of a path, for what others fetch, such as map tiles. */
  url(path: string, query?: Query): string;
  get: Send;
  put: Send;
  post: Send;
  delete: Send;
}

const problemSchema = z.object({ detail: z.string() });

async function refusalIn(response: Response): Promise<ApiError> {
  const problem = problemSchema.safeParse(await response.json().catch(() => null));
  return new ApiError(problem.data?.detail ?? `The server answered ${response.status}.`, response.status);
}

export function createApi(address: string, timeoutMs = REQUEST_TIMEOUT_MS): Api {
  const url: Api['url'] = (path, query = {}) => {
    const pairs = Object.entries(query).flatMap(([name, value]) =>
      value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
    );
    return `${address.replace(/\/$/, '')}${path}${pairs.length > 0 ? `?${pairs.join('&')}` : ''}`;
  };

  const sender =
    (method: string): Send =>
    async <T>(path: string, { schema, query, body, headers, signal }: ApiRequest<T> = {}) => {
      // React Native has neither AbortSignal.timeout nor AbortSignal.any.
      const request = new AbortController();
      const abort = () => request.abort();
      const timer = setTimeout(abort, timeoutMs);
      if (signal?.aborted) abort();
      signal?.addEventListener('abort', abort);
      try {
        const response = await fetch(url(path, query), {
          method,
          signal: request.signal,
          headers: body === undefined ? headers : { 'content-type': 'application/json', ...headers },
          body: JSON.stringify(body),
        });
        if (!response.ok) throw await refusalIn(response);
        return schema ? schema.parse(await response.json()) : (undefined as T);
      } catch (cause) {
        if (cause instanceof ApiError) throw cause;
        throw new ApiError('Petrel’s server could not be reached.', null, { cause });
      } finally {
        clearTimeout(timer);
        signal?.removeEventListener('abort', abort);
      }
    };

  return { url, get: sender('GET'), put: sender('PUT'), post: sender('POST'), delete: sender('DELETE') };
}
