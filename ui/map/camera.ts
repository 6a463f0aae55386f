import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { shifted, type MapViewport } from '@/core/basemap/view';
import type { Coordinates } from '@/core/geo';
import { clamp } from '@/core/numbers';
import type { Place } from '@/core/places/place';
import { useScreenInsets } from '@/ui/primitives/layout';
import type { BaseMapHandle } from './base/BaseMap';
import { ZOOM_RANGE, type Aim } from './engine/engine';

/** Wide enough to see the next few hours' weather coming. */
const PLACE_ZOOM = 6;
const WITHOUT_PLACE: Aim = { center: { lat: 38, lon: -96 }, zoom: 2.4 };
const TIMELINE_HEIGHT = 150;

export type MapCamera = ReturnType<typeof useCamera>;

/** Keeps the active place, and the pivot of a zoom, in the middle of what the panel and tab bar leave clear. */
export function useCamera(map: RefObject<BaseMapHandle | null>, place: Place | null, isWatched: boolean) {
  const { top, bottom, left } = useScreenInsets();
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [right, down] = [-left / 2, (bottom + TIMELINE_HEIGHT - top) / 2];
  const aimAt = (focus: Coordinates, zoom: number): Aim => ({
    center: shifted(focus, right, down, zoom),
    zoom,
  });
  const home = place ? aimAt(place, PLACE_ZOOM) : WITHOUT_PLACE;

  // A place chosen on another tab is flown to on the way back, since a hidden map cannot move.
  const [followedId, setFollowedId] = useState(place?.id);
  if (isWatched && place?.id !== followedId) setFollowedId(place?.id);
  const follow = useEffectEvent(() => {
    if (place && viewport) map.current?.moveTo(aimAt(place, viewport.zoom));
  });
  useEffect(() => follow(), [followedId]);

  return {
    home,
    viewport,
    setViewport,
    recentre: () => map.current?.moveTo(home),
    zoomBy(steps: number) {
      if (!viewport) return;
      const focus = shifted(viewport.center, -right, -down, viewport.zoom);
      map.current?.moveTo(
        aimAt(focus, clamp(Math.round(viewport.zoom + steps), ZOOM_RANGE.min, ZOOM_RANGE.max)),
      );
    },
  };
}
