import type { GeoJSON } from 'geojson';
import { memo, useEffect } from 'react';
import type { Depth } from '@/core/basemap/style';
import { useMapContext, type MapLayer, type PressTarget } from './engine/engine';

interface Props {
  /** Unique on the map, as each layer's id must be. */
  id: string;
  data: GeoJSON;
  layers: MapLayer[];
  /** `plumes`, `areas` and `lines` lie between the weather and the town names, and `marks` above all. */
  depth: Depth;
  /** Gets the features under a finger. Of several shapes there, only the highest is told. */
  onPress?: PressTarget['onPress'];
}

/** GeoJSON on the map around it. A phone's map serialises the data at every render. */
export const MapShapes = memo(function MapShapes({ id, data, layers, depth, onPress }: Props) {
  const { engine, pressTargets } = useMapContext();

  useEffect(() => {
    if (!onPress) return;
    const target = { depth, layerIds: layers.map((layer) => layer.id), onPress };
    pressTargets.add(target);
    return () => void pressTargets.delete(target);
  }, [pressTargets, depth, layers, onPress]);

  return <engine.Source key={id} id={id} content={{ type: 'geojson', data }} layers={layers} depth={depth} />;
});
