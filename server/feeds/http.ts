import { Agent, fetch, type Headers, type Response } from 'undici';
import { MINUTE_MS, SECOND_MS } from '@/core/time';
import { errorCode } from '@/server/platform/error-code';
import { FeedError } from './feed-error';
import type { FeedRequest, FeedSettings, Fetcher } from './fetcher';

export const FEED_TIMEOUT_MS = 10 * SECOND_MS;
const DOWNLOAD_LIMIT_MS = 5 * MINUTE_MS;
const LARGEST_REPLY_BYTES = 256 * 2 ** 20;

interface HttpReply {
  status: number;
  headers: Headers;
  body: Buffer;
}

export interface FeedHttp {
  ask(request: FeedRequest, headers?: Record<string, string>): Promise<HttpReply>;
  download: Fetcher['download'];
}

function refusal(host: string, { status, headers }: Response): FeedError {
  const retryAfterMs = Number(headers.get('retry-after')) * SECOND_MS || undefined;
  return new FeedError({ kind: 'status', message: `${host} answered ${status}`, status, retryAfterMs });
}

function networkFault(host: string, error: unknown): FeedError {
  const { name, cause } = error as Error;
  const code = errorCode(cause);
  return name === 'TimeoutError' || code.endsWith('_TIMEOUT')
    ? new FeedError({ kind: 'timeout', message: `${host} did not answer in time` })
    : new FeedError({ kind: 'unreachable', message: `${host} could not be read (${code || name})` });
}

/** Plain requests to the agencies, or to the mirror that stands for them. */
export function createFeedHttp(
  { FEED_CONTACT, FEED_MIRROR }: FeedSettings,
  timeoutMs = FEED_TIMEOUT_MS,
): FeedHttp {
  const dispatcher = new Agent({
    connectTimeout: timeoutMs,
    headersTimeout: timeoutMs,
    bodyTimeout: timeoutMs,
    maxResponseSize: LARGEST_REPLY_BYTES,
  });
  const mirror = FEED_MIRROR?.replace(/\/*$/, '/');

  async function ask(request: FeedRequest, headers = {}, limitMs = timeoutMs): Promise<HttpReply> {
    const { host, pathname, search } = new URL(request.url);
    try {
      const response = await fetch(mirror ? mirror + host + pathname + search : request.url, {
        dispatcher,
        signal: AbortSignal.timeout(limitMs),
        headers: { 'user-agent': `Petrel/1.0 (${FEED_CONTACT})`, ...request.headers, ...headers },
      });
      const body = Buffer.from(await response.arrayBuffer());
      if (response.status >= 400) throw refusal(host, response);
      return { status: response.status, headers: response.headers, body };
    } catch (error) {
      throw error instanceof FeedError ? error : networkFault(host, error);
    }
  }

  return {
    ask,
    async download(request, range) {
      const headers = range ? { range: `bytes=${range.first}-${range.last ?? ''}` } : {};
      const { status, body } = await ask(request, headers, DOWNLOAD_LIMIT_MS);
      if (range && status !== 206)
        throw new FeedError({ kind: 'invalid', message: 'The byte range was ignored' });
      return body;
    },
  };
}
