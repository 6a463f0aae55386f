import { useMapContext, type MarkerProps } from './engine/engine';

/** A view pinned to a position on the map around it. For more than a few dozen, use `MapShapes`. */
export function MapMarker(props: MarkerProps) {
  const { engine } = useMapContext();
  return <engine.Marker {...props} />;
}
