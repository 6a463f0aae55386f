// SEED
import type { OverlayProps } from '@/ui/map/overlay';

export const ObservedSmokeOverlay = (_props: OverlayProps) => null;
