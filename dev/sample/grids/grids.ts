// SEED
import type { StandInKit } from '@/dev/server/kit';
import type { GridSources } from '@/server/grids/source';

export const sampleGridSources = (_kit: StandInKit): GridSources => ({});
