import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { useMemo } from 'react';
import type { Alert } from '@/core/alerts/alert';
import type { Place } from '@/core/places/place';
import { boundsOf, type Polygons } from '@/core/shapes';
import { MapMarker } from '@/ui/map/MapMarker';
import { MapShapes } from '@/ui/map/MapShapes';
import { MiniMap } from '@/ui/map/MiniMap';
import { Dot } from '@/ui/map/places/PulsingPin';
import { Card, CardLabel } from '@/ui/primitives/Card';
import { Text } from '@/ui/primitives/Text';
import { ZONE_LAYERS } from './zone-layers';

interface Props {
  alert: Alert;
  place: Place | null;
  hasEnded: boolean;
}

function AreaMap({
  alert: { severity, level, event },
  place,
  hasEnded,
  geometry,
}: Props & { geometry: Polygons }) {
  const bounds = useMemo(() => boundsOf(geometry.coordinates.flat(2)), [geometry]);
  const shape = useMemo(
    () => ({ type: 'Feature' as const, properties: { severity, level }, geometry }),
    [severity, level, geometry],
  );
  return (
    <MiniMap
      bounds={bounds}
      label={`Map of the area under the ${event}`}
      subject={hasEnded ? null : { layer: 'precipitation', overlay: 'alerts' }}
    >
      <MapShapes id="alert" data={shape} layers={ZONE_LAYERS} depth="areas" />
      {place && (
        <MapMarker at={place}>
          <Dot size={18} />
        </MapMarker>
      )}
    </MiniMap>
  );
}

export function AlertArea({ alert, ...rest }: Props) {
  if (!alert.areaPolygon && !alert.areaName) return null;
  return (
    <Card>
      <CardLabel title="Area" icon={MapTrifoldIcon} />
      {alert.areaPolygon && <AreaMap alert={alert} {...rest} geometry={alert.areaPolygon} />}
      <Text variant="small">{alert.areaName}</Text>
    </Card>
  );
}
