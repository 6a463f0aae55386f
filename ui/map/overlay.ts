import type { ReactNode } from 'react';
import type { MapViewport } from '@/core/basemap/view';

/** What the Map gives each overlay. An overlay renders only `MapShapes` and `MapMarker`s. */
export interface OverlayProps {
  /** The timeline's moment. */
  timeMs: number;
  /** Changes when the map comes to rest. */
  viewport: MapViewport;
  /** From a press handler: shows this in the card of the tapped spot. */
  showCallout(content: ReactNode): void;
  /** Says, on the map, that this overlay is missing or old. Null withdraws it. */
  setNotice(notice: string | null): void;
}
