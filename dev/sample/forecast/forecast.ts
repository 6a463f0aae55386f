// SEED
import type { StandInKit } from '@/dev/server/kit';
import type { ForecastSources } from '@/server/forecast/source';

export const sampleForecastSources = (_kit: StandInKit): ForecastSources => ({});
