import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Feature, GeoJSON } from 'geojson';
import {
  createContext,
  useContext,
  type ComponentType,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import type { Depth } from '@/core/basemap/style';
import type { Bounds, MapViewport } from '@/core/basemap/view';
import type { Coordinates } from '@/core/geo';

export const ZOOM_RANGE = { min: 1, max: 13 };
export const FIT_PADDING = 32;

type WithoutSource<Layer> = Layer extends { source: string } ? Omit<Layer, 'source'> : never;

/** A layer of MapLibre's style specification. Its source is the one that it is listed with. */
export type MapLayer = WithoutSource<LayerSpecification>;

export type Aim = Pick<MapViewport, 'center' | 'zoom'>;
export type Camera = Aim | { bounds: Bounds };
type ScreenBox = [[left: number, top: number], [right: number, bottom: number]];

type SourceContent =
  | { type: 'geojson'; data: GeoJSON }
  | { type: 'raster'; tiles: string; tileSize: number; maxzoom: number }
  | { type: 'vector'; tiles: string; maxzoom: number };

export interface SourceProps {
  id: string;
  content: SourceContent;
  layers: MapLayer[];
  depth: Depth;
  /** Called whenever all of it that is in view can be drawn. */
  onLoaded?: () => void;
}

export interface MarkerProps {
  at: Coordinates;
  anchor?: 'center' | 'bottom';
  onPress?: () => void;
  children: ReactElement;
}

export interface CanvasHandle {
  moveTo(aim: Aim, durationMs: number): void;
  featuresIn(box: ScreenBox, layerIds: string[]): Promise<Feature[]>;
}

export interface CanvasProps {
  ref: Ref<CanvasHandle>;
  mapStyle: StyleSpecification;
  initialCamera: Camera;
  label: string;
  interactive: boolean;
  onViewport(viewport: MapViewport): void;
  onTap(at: Coordinates, x: number, y: number): void;
  onFailure(): void;
  children: ReactNode;
}

/** All that differs between MapLibre Native and MapLibre GL. */
export interface MapEngine {
  Canvas: ComponentType<CanvasProps>;
  Source: ComponentType<SourceProps>;
  Marker: ComponentType<MarkerProps>;
  /** Whether the server gives this tile. Neither MapLibre reports every failure itself. */
  tileArrives(url: string, signal: AbortSignal): Promise<boolean>;
  /** Drops what is remembered of tiles, when their field leaves the map. */
  forgetTiles(): void;
}

export interface PressTarget {
  depth: Depth;
  layerIds: string[];
  onPress(features: Feature[], at: Coordinates): void;
}

/** Hands the engine to what lies on a map, which therefore never imports MapLibre itself. */
export const MapContext = createContext<{ engine: MapEngine; pressTargets: Set<PressTarget> } | null>(null);

export function useMapContext() {
  const context = useContext(MapContext);
  if (!context) throw new Error('This belongs inside a map.');
  return context;
}
