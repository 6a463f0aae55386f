import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { useWindowDimensions } from 'react-native';
import { fitted, shifted, type Bounds, type MapViewport } from '@/core/basemap/view';
import { kmBetween, type Coordinates } from '@/core/geo';
import { clamp } from '@/core/numbers';
import type { Place } from '@/core/places/place';
import { useScreenInsets } from '@/ui/primitives/layout';
import type { BaseMapHandle } from './base/BaseMap';
import { ZOOM_RANGE, type Aim } from './engine/engine';

/** Wide enough to see the next few hours' weather coming. */
const PLACE_ZOOM = 6;
const WITHOUT_PLACE: Aim = { center: { lat: 38, lon: -96 }, zoom: 2.4 };
const TIMELINE_HEIGHT = 150;
/** How much of the clear space a linked area fills, so that the weather around it shows too. */
const FITTED_SHARE = 0.6;
const CLOSEST_FITTED_ZOOM = 8.4;
/** On a shorter journey the current location's pin moves, and the map stays where the user put it. */
const FOLLOW_FROM_KM = 25;

const isElsewhere = (place: Place, followed: Place | null) =>
  place.id !== followed?.id || kmBetween(place, followed) >= FOLLOW_FROM_KM;

export type MapCamera = ReturnType<typeof useCamera>;

/** Keeps the active place, and the pivot of a zoom, in the middle of what the panel and tab bar leave clear. */
export function useCamera(map: RefObject<BaseMapHandle | null>, place: Place | null, isWatched: boolean) {
  const { top, bottom, left } = useScreenInsets();
  const { width, height } = useWindowDimensions();
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const canMove = isWatched && viewport !== null;
  const [right, down] = [-left / 2, (bottom + TIMELINE_HEIGHT - top) / 2];
  function aimAt(focus: Coordinates, wantedZoom: number): Aim {
    const zoom = clamp(wantedZoom, ZOOM_RANGE.min, ZOOM_RANGE.max);
    return { center: shifted(focus, right, down, zoom), zoom };
  }
  const home = place ? aimAt(place, PLACE_ZOOM) : WITHOUT_PLACE;

  // A place chosen on another tab is flown to on the way back, since a hidden map cannot move.
  const [followed, setFollowed] = useState(place);
  if (canMove && place && isElsewhere(place, followed)) setFollowed(place);
  const follow = useEffectEvent(() => {
    if (place && viewport) map.current?.moveTo(aimAt(place, viewport.zoom));
  });
  useEffect(() => follow(), [followed]);

  return {
    home,
    viewport,
    canMove,
    setViewport,
    recentre: () => map.current?.moveTo(home),
    fit(bounds: Bounds) {
      const clearHeight = Math.max(height - top - bottom - TIMELINE_HEIGHT, TIMELINE_HEIGHT);
      const { center, zoom } = fitted(bounds, FITTED_SHARE * (width - left), FITTED_SHARE * clearHeight);
      map.current?.moveTo(aimAt(center, Math.min(zoom, CLOSEST_FITTED_ZOOM)));
    },
    zoomBy(steps: number) {
      if (!viewport) return;
      const focus = shifted(viewport.center, -right, -down, viewport.zoom);
      map.current?.moveTo(aimAt(focus, Math.round(viewport.zoom + steps)));
    },
  };
}
