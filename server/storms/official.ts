// SEED
import type { Clock } from '@/core/time';
import type { FeedCheck, Fetcher } from '@/server/feeds/fetcher';
import type { StormSource } from './source';

export const officialStormSource = (_fetcher: Fetcher, _clock: Clock): StormSource => ({});
export const stormFeedChecks = (_fetcher: Fetcher): FeedCheck[] => [];
