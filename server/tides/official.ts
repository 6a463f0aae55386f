// SEED
import type { Clock } from '@/core/time';
import type { FeedCheck, Fetcher } from '@/server/feeds/fetcher';
import type { TideSource } from './source';

export const officialTideSource = (_fetcher: Fetcher, _clock: Clock): TideSource => ({});
export const tideFeedChecks = (_fetcher: Fetcher): FeedCheck[] => [];
