import * as native from '@maplibre/maplibre-react-native';
import { createContext, use, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { depthLayerId } from '@/core/basemap/style';
import type { Coordinates } from '@/core/geo';
import {
  FIT_PADDING,
  ZOOM_RANGE,
  type CanvasProps,
  type MapEngine,
  type MarkerProps,
  type SourceProps,
} from './engine';
import { fetchTile } from './fetch-tile';

const PADDING = { top: FIT_PADDING, right: FIT_PADDING, bottom: FIT_PADDING, left: FIT_PADDING };
const MOST_REMEMBERED_TILES = 5000;
const LONGEST_TAP_MS = 1500;

const toLngLat = ({ lat, lon }: Coordinates): native.LngLat => [lon, lat];

/** MapLibre Native says only that the whole map is drawn, so that is when each source counts as loaded. */
const AwaitingFullFrame = createContext(new Set<() => void>());

function Canvas({
  ref,
  mapStyle,
  initialCamera,
  label,
  interactive,
  onViewport,
  onTap,
  children,
}: CanvasProps) {
  const map = useRef<native.MapRef>(null);
  const camera = useRef<native.CameraRef>(null);
  const touchedAt = useRef(-Infinity);
  const [awaiting] = useState(() => new Set<() => void>());
  useImperativeHandle(ref, () => ({
    moveTo: ({ center, zoom }, duration) =>
      camera.current?.easeTo({ center: toLngLat(center), zoom, duration }),
    featuresIn: async (box, layers) => (await map.current?.queryRenderedFeatures(box, { layers })) ?? [],
  }));

  function report({ center: [lon, lat], zoom, bounds: [west, south, east, north] }: native.ViewState) {
    onViewport({ center: { lat, lon }, zoom, bounds: [west, south, east < west ? east + 360 : east, north] });
  }

  /** On iOS the library repeats an old tap when a marker that was once pressed is removed. */
  function reportTap({ lngLat: [lon, lat], point }: native.PressEvent) {
    if (Platform.OS !== 'ios' || performance.now() - touchedAt.current < LONGEST_TAP_MS)
      onTap({ lat, lon }, ...point);
  }

  return (
    <AwaitingFullFrame value={awaiting}>
      <native.Map
        ref={map}
        mapStyle={mapStyle}
        accessibilityLabel={label}
        // Only a texture takes rounded corners and scrolls with its page.
        androidView={interactive ? 'surface' : 'texture'}
        dragPan={interactive}
        touchZoom={interactive}
        doubleTapZoom={interactive}
        doubleTapHoldZoom={interactive}
        touchRotate={false}
        touchPitch={false}
        attribution={false}
        logo={false}
        compass={false}
        onDidFinishLoadingStyle={() => void map.current?.getViewState().then(report)}
        onRegionDidChange={({ nativeEvent }) => report(nativeEvent)}
        onDidFinishRenderingFrameFully={() => awaiting.forEach((onLoaded) => onLoaded())}
        onTouchStart={() => (touchedAt.current = performance.now())}
        onRegionWillChange={({ nativeEvent }) =>
          nativeEvent.userInteraction && (touchedAt.current = -Infinity)
        }
        onPress={({ nativeEvent }) => reportTap(nativeEvent)}
      >
        <native.Camera
          ref={camera}
          minZoom={ZOOM_RANGE.min}
          maxZoom={ZOOM_RANGE.max}
          initialViewState={
            'bounds' in initialCamera
              ? { bounds: initialCamera.bounds, padding: PADDING }
              : { center: toLngLat(initialCamera.center), zoom: initialCamera.zoom }
          }
        />
        {children}
      </native.Map>
    </AwaitingFullFrame>
  );
}

function Source({ id, content, layers, depth, onLoaded }: SourceProps) {
  const awaiting = use(AwaitingFullFrame);
  useEffect(() => {
    if (!onLoaded) return;
    awaiting.add(onLoaded);
    return () => void awaiting.delete(onLoaded);
  }, [awaiting, onLoaded]);

  const children = layers.map((layer) => (
    <native.Layer key={layer.id} {...layer} beforeId={depthLayerId(depth)} />
  ));
  if (content.type === 'geojson') return <native.GeoJSONSource {...{ id, children }} data={content.data} />;
  const tiled = { id, children, tiles: [content.tiles], maxzoom: content.maxzoom };
  if (content.type === 'vector') return <native.VectorSource {...tiled} />;
  return <native.RasterSource {...tiled} tileSize={content.tileSize} />;
}

function Marker({ at, anchor, onPress, children }: MarkerProps) {
  return (
    <native.Marker
      lngLat={toLngLat(at)}
      anchor={anchor}
      onPress={(event) => {
        // A tap on a mere pin goes on to the map beneath it.
        if (!onPress) return;
        event.stopPropagation();
        onPress();
      }}
    >
      {children}
    </native.Marker>
  );
}

const arrived = new Set<string>();

/** MapLibre Native fetches and caches tiles itself, so this asks only for the headers, and only once. */
async function tileArrives(url: string, signal: AbortSignal): Promise<boolean> {
  if (arrived.has(url)) return true;
  const request = new AbortController();
  signal.addEventListener('abort', () => request.abort());
  if (!(await fetchTile(url, 'HEAD', request))) return false;
  if (arrived.size >= MOST_REMEMBERED_TILES) arrived.clear();
  arrived.add(url);
  return true;
}

export const engine: MapEngine = { Canvas, Source, Marker, tileArrives, forgetTiles: () => arrived.clear() };
