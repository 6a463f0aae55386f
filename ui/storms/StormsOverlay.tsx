// SEED
import type { OverlayProps } from '@/ui/map/overlay';

export const StormsOverlay = (_props: OverlayProps) => null;
