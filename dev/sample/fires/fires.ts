// SEED
import type { StandInKit } from '@/dev/server/kit';
import type { FireSources } from '@/server/fires/source';

export const sampleFireSources = (_kit: StandInKit): FireSources => ({});
