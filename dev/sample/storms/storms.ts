// SEED
import type { StandInKit } from '@/dev/server/kit';
import type { StormSource } from '@/server/storms/source';

export const sampleStormSource = (_kit: StandInKit): StormSource => ({});
