// SEED
import type { OverlayProps } from '@/ui/map/overlay';

export const FiresOverlay = (_props: OverlayProps) => null;
