// SEED
import type { Clock } from '@/core/time';
import type { FeedCheck, Fetcher } from '@/server/feeds/fetcher';
import type { AlertSource } from './source';

export const officialAlertSources = (_fetcher: Fetcher, _clock: Clock): AlertSource[] => [];
export const alertFeedChecks = (_fetcher: Fetcher): FeedCheck[] => [];
