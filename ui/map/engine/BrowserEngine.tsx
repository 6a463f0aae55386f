import * as gl from '@vis.gl/react-maplibre';
import type { AddProtocolAction } from 'maplibre-gl';
import { useEffect, useImperativeHandle, useRef } from 'react';
import { depthLayerId, MAPLIBRE_FILES } from '@/core/basemap/style';
import {
  FIT_PADDING,
  ZOOM_RANGE,
  type CanvasProps,
  type MapEngine,
  type MarkerProps,
  type SourceProps,
} from './engine';
import { createTileStore } from './tile-store';

const tiles = createTileStore(48_000_000);

/** MapLibre reads weather tiles from the store. A failed one is empty, or it would enlarge the tile above. */
const fromStore =
  (empty: () => ArrayBuffer | Promise<ImageBitmap>): AddProtocolAction =>
  async ({ url }, { signal }) => {
    const bytes = await tiles.read(url.replace(/^\w+:\/\//, ''), signal);
    return { data: bytes?.slice(0) ?? (await empty()) };
  };

const maplibre = async () => {
  const library = await import('maplibre-gl');
  library.setWorkerUrl(MAPLIBRE_FILES.worker);
  // Keeps the worker between maps: offline, another could not be loaded.
  library.prewarm();
  library.addProtocol(
    'raster',
    fromStore(() => createImageBitmap(new ImageData(1, 1))),
  );
  library.addProtocol(
    'vector',
    fromStore(() => new ArrayBuffer(0)),
  );
  return library;
};
let loadedLibrary: ReturnType<typeof maplibre> | undefined;
const library = () => (loadedLibrary ??= maplibre());

function Canvas({
  ref,
  mapStyle,
  initialCamera,
  label,
  interactive,
  onViewport,
  onTap,
  onFailure,
  children,
}: CanvasProps) {
  const map = useRef<gl.MapRef>(null);
  useImperativeHandle(ref, () => ({
    // A map that was hidden a moment ago has not yet noticed its size, and would glide to the wrong spot.
    moveTo: ({ center, zoom }, duration) => void map.current?.resize().easeTo({ center, zoom, duration }),
    featuresIn: async (box, layerIds) =>
      map.current?.queryRenderedFeatures(box, {
        layers: layerIds.filter((id) => map.current?.getLayer(id)),
      }) ?? [],
  }));

  function report(instance: Pick<gl.MapRef, 'getCenter' | 'getBounds' | 'getZoom'>) {
    const [{ lat, lng }, bounds] = [instance.getCenter(), instance.getBounds()];
    onViewport({
      center: { lat, lon: lng },
      zoom: instance.getZoom(),
      bounds: [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
    });
  }

  return (
    <>
      <link rel="stylesheet" href={MAPLIBRE_FILES.stylesheet} />
      <gl.Map
        ref={(instance) => {
          if (instance && instance !== map.current) report((map.current = instance));
        }}
        mapLib={library()}
        mapStyle={mapStyle as gl.StyleSpecification}
        initialViewState={
          'bounds' in initialCamera
            ? { bounds: initialCamera.bounds, fitBoundsOptions: { padding: FIT_PADDING } }
            : {
                latitude: initialCamera.center.lat,
                longitude: initialCamera.center.lon,
                zoom: initialCamera.zoom,
              }
        }
        minZoom={ZOOM_RANGE.min}
        maxZoom={ZOOM_RANGE.max}
        maxPitch={0}
        bearing={0}
        dragRotate={false}
        fadeDuration={0}
        maxTileCacheZoomLevels={2}
        interactive={interactive}
        attributionControl={false}
        locale={{ 'Map.Title': label }}
        onMoveEnd={({ target }) => target.getContainer().clientWidth > 0 && report(target)}
        onClick={({ lngLat, point }) => onTap({ lat: lngLat.lat, lon: lngLat.lng }, point.x, point.y)}
        // An error with no map means that none could be made, as in a browser without WebGL.
        onError={({ target }) => target ?? onFailure()}
      >
        {children}
      </gl.Map>
    </>
  );
}

function Source({ id, content, layers, depth, onLoaded }: SourceProps) {
  const { current: map } = gl.useMap();
  useEffect(() => {
    if (!map || !onLoaded) return;
    const check = () => map.getSource(id) && map.isSourceLoaded(id) && onLoaded();
    map.on('render', check);
    map.triggerRepaint();
    return () => void map.off('render', check);
  }, [map, id, onLoaded]);

  const source =
    content.type === 'geojson' ? content : { ...content, tiles: [`${content.type}://${content.tiles}`] };
  return (
    <gl.Source id={id} {...source}>
      {layers.map((layer) => (
        <gl.Layer key={layer.id} {...(layer as gl.LayerProps)} beforeId={depthLayerId(depth)} />
      ))}
    </gl.Source>
  );
}

function Marker({ at, anchor, onPress, children }: MarkerProps) {
  return (
    <gl.Marker
      // MapLibre calls every marker a button named "Map marker". Ours speak for themselves.
      ref={(marker) => ['role', 'aria-label'].forEach((name) => marker?.getElement().removeAttribute(name))}
      latitude={at.lat}
      longitude={at.lon}
      anchor={anchor}
      style={onPress ? undefined : UNTOUCHABLE}
      onClick={({ originalEvent }) => {
        originalEvent.stopPropagation();
        onPress?.();
      }}
    >
      {children}
    </gl.Marker>
  );
}

const UNTOUCHABLE = { pointerEvents: 'none' } as const;

export const engine: MapEngine = {
  Canvas,
  Source,
  Marker,
  tileArrives: tiles.arrives,
  forgetTiles: tiles.clear,
};
