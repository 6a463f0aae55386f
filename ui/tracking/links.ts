import { router } from 'expo-router';
import { pathOf, type HazardKind } from '@/core/tracking/tracked-item';

export const openHazard = (kind: HazardKind, id: string): void => router.push(pathOf({ kind, id }));
