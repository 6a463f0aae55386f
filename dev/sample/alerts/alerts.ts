// SEED
import type { StandInKit } from '@/dev/server/kit';
import type { AlertSource } from '@/server/alerts/source';

export const sampleAlertSources = (_kit: StandInKit): AlertSource[] => [];
