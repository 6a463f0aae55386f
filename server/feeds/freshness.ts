import type { Headers } from 'undici';
import { MINUTE_MS, SECOND_MS } from '@/core/time';
import type { FeedFailure } from './feed-error';
import type { FeedRequest } from './fetcher';

const FIRST_BACKOFF_MS = 2 * SECOND_MS;
const LONGEST_BACKOFF_MS = {
  person: 5 * MINUTE_MS,
  schedule: 2 * MINUTE_MS,
  'alert-areas': 15 * SECOND_MS,
  alerts: 15 * SECOND_MS,
};

/** How long the agency says that its reply stays good. */
export function freshnessMs(headers: Headers, now: number): number {
  const maxAge = /(?:^|[\s,])max-age=(\d+)/.exec(headers.get('cache-control') ?? '');
  if (maxAge) return (Number(maxAge[1]) - (Number(headers.get('age')) || 0)) * SECOND_MS;
  const sentAt = Date.parse(headers.get('date') ?? '') || now;
  return Date.parse(headers.get('expires') ?? '') - sentAt || 0;
}

/** How long to leave a URL alone after it failed. */
export function backoffMs(request: FeedRequest, failure: FeedFailure, earlierFailures: number): number {
  if (failure.status === 404 && request.missingForMs) return request.missingForMs;
  const wanted = failure.retryAfterMs ?? FIRST_BACKOFF_MS * 2 ** earlierFailures;
  return Math.min(wanted, LONGEST_BACKOFF_MS[request.purpose]);
}
