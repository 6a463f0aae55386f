// SEED
import type { Clock } from '@/core/time';
import type { FeedCheck, Fetcher } from '@/server/feeds/fetcher';
import type { ForecastSources } from './source';

export const officialForecastSources = (_fetcher: Fetcher, _clock: Clock): ForecastSources => ({});
export const forecastFeedChecks = (_fetcher: Fetcher): FeedCheck[] => [];
