import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { parseBounds, type Bounds } from '@/core/basemap/view';
import { fieldLayerIdSchema, type FieldId } from '@/core/map/layers';
import { roundTo } from '@/core/numbers';
import { useApp } from '@/state/app';
import { chooseField, OVERLAY_IDS, showOverlay, type OverlayId } from '@/state/map';

export interface MapSubject {
  layer: FieldId;
  overlay: OverlayId;
}

export const showOnMap = (subject: MapSubject, bounds: Bounds): void =>
  router.dismissTo({
    pathname: '/map',
    params: { ...subject, bounds: bounds.map((degrees) => roundTo(degrees, 3)).join() },
  });

/** Follows a link such as /map?layer=smoke, once. `onArrive` waits until the map can move. */
export function useMapLink(canMove: boolean, onArrive: (bounds: Bounds | undefined) => void): void {
  const app = useApp();
  const navigation = useNavigation<{ setParams(params: object): void }>();
  const params = useLocalSearchParams();
  const field = fieldLayerIdSchema.safeParse(params.layer).data;
  const overlay = OVERLAY_IDS.find((id) => id === params.overlay);
  useEffect(() => {
    if (field) chooseField(app, field);
    if (overlay) showOverlay(app, overlay, true);
  }, [app, field, overlay]);

  const arrive = useEffectEvent(() => {
    onArrive(parseBounds(String(params.bounds)));
    navigation.setParams({ layer: undefined, overlay: undefined, bounds: undefined });
  });
  useEffect(() => {
    if (field && canMove) arrive();
  }, [field, canMove]);
}
