// SEED
import type { OverlayProps } from '@/ui/map/overlay';

export const AlertZonesOverlay = (_props: OverlayProps) => null;
