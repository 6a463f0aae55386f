// SEED
import type { Clock } from '@/core/time';
import type { FeedCheck, Fetcher } from '@/server/feeds/fetcher';
import type { GridSources } from './source';

export const officialGridSources = (_fetcher: Fetcher, _clock: Clock): GridSources => [];
export const gridFeedChecks = (_fetcher: Fetcher): FeedCheck[] => [];
