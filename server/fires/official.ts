// SEED
import type { Clock } from '@/core/time';
import type { FeedCheck, Fetcher } from '@/server/feeds/fetcher';
import type { FireSources } from './source';

export const officialFireSources = (_fetcher: Fetcher, _clock: Clock): FireSources => ({});
export const fireFeedChecks = (_fetcher: Fetcher): FeedCheck[] => [];
