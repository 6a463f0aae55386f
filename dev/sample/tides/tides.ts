// SEED
import type { StandInKit } from '@/dev/server/kit';
import type { TideSource } from '@/server/tides/source';

export const sampleTideSource = (_kit: StandInKit): TideSource => ({});
