import type { MultiPolygon } from 'geojson';
import { memo, useEffect, useState } from 'react';
import { PixelRatio } from 'react-native';
import {
  boundsOfTile,
  fillTemplate,
  tilesCovering,
  type MapViewport,
  type TileAddress,
} from '@/core/basemap/view';
import { MAP_FIELDS, MAX_TILE_ZOOM, VECTOR_KINDS, type FieldId } from '@/core/map/layers';
import type { Frame } from '@/core/timeline/frames';
import { useApp } from '@/state/app';
import { useUnits } from '@/state/layout';
import { useMapContext, type SourceProps } from '@/ui/map/engine/engine';
import { useTheme } from '@/ui/primitives/theme';
import { gapLayer, rasterLayer, VECTOR_LAYERS } from './field-layers';
import { useMissingTiles } from './missing-tiles';

type FrameReport = (frameId: string, holds: boolean) => void;

interface FrameTilesProps {
  field: FieldId;
  frame: Frame;
  viewport: MapViewport;
  visible: boolean;
  onReady: FrameReport;
  onGaps: FrameReport;
}

/** A tile is 512 pixels wide. Only precipitation has edges sharp enough to be worth two pixels a point. */
const tilePointsFor = (field: FieldId) => (field === 'precipitation' && PixelRatio.get() >= 2 ? 256 : 512);

/** The tiles that MapLibre asks for: it rounds the zoom for pictures, and rounds it down for vectors. */
function tilesOf({ content }: SourceProps, { zoom, bounds }: MapViewport) {
  if (content.type === 'geojson') return [];
  const z =
    content.type === 'raster' ? Math.round(zoom + Math.log2(512 / content.tileSize)) : Math.floor(zoom);
  return tilesCovering(bounds, Math.min(z, content.maxzoom)).map((address) => ({
    address,
    url: fillTemplate(content.tiles, address),
  }));
}

function squaresOf(tiles: TileAddress[]): MultiPolygon {
  // prettier-ignore
  const coordinates = tiles.map(boundsOfTile).map(([w, s, e, n]) => [[[w, s], [e, s], [e, n], [w, n], [w, s]]]);
  return { type: 'MultiPolygon', coordinates };
}

function useReport(report: FrameReport, frameId: string, holds: boolean) {
  useEffect(() => {
    if (!holds) return;
    report(frameId, true);
    return () => report(frameId, false);
  }, [report, frameId, holds]);
}

/** One moment of a field: its colours, its arrows or isobars, and grey wherever a tile of either fails. */
export const FrameTiles = memo(function FrameTiles({
  field,
  frame,
  viewport,
  visible,
  onReady,
  onGaps,
}: FrameTilesProps) {
  const { engine } = useMapContext();
  const { api } = useApp().services;
  const look = { visible, scheme: useTheme().scheme, units: useUnits() };
  const [loadedIds, setLoadedIds] = useState<string[]>([]);

  function sourcesNamed(id: string): SourceProps[] {
    const { vectors } = MAP_FIELDS[field];
    const colours: SourceProps = {
      id: `${id}-colours`,
      depth: 'weather',
      content: {
        type: 'raster',
        tiles: api.url(frame.denseTiles),
        tileSize: tilePointsFor(field),
        maxzoom: MAX_TILE_ZOOM,
      },
      layers: [rasterLayer({ id, ...look }, field)],
    };
    if (!vectors || !frame.vectorTiles) return [colours];
    const content = {
      type: 'vector' as const,
      tiles: api.url(frame.vectorTiles),
      maxzoom: VECTOR_KINDS[vectors].maxZoom,
    };
    return [
      colours,
      { id: `${id}-vectors`, depth: 'areas', content, layers: VECTOR_LAYERS[vectors]({ id, ...look }) },
    ];
  }

  const tiles = sourcesNamed(frame.id).flatMap((source) => tilesOf(source, viewport));
  const { isChecked, missing, recoveries } = useMissingTiles(tiles.map(({ url }) => url));
  const gaps = tiles.filter(({ url }) => missing.includes(url)).map(({ address }) => address);

  // MapLibre does not ask again for a tile that it has given up on, so each recovery gets new sources.
  const sources = sourcesNamed(`${frame.id}-${recoveries}`);
  if (gaps.length > 0)
    sources.push({
      id: `${frame.id}-gaps`,
      depth: 'gaps',
      content: { type: 'geojson', data: squaresOf(gaps) },
      layers: [gapLayer({ id: frame.id, ...look })],
    });

  useReport(onReady, frame.id, isChecked && sources.every(({ id }) => loadedIds.includes(id)));
  useReport(onGaps, frame.id, visible && gaps.length > 0);

  return sources.map((source) => (
    <engine.Source
      key={source.id}
      {...source}
      onLoaded={loadedIds.includes(source.id) ? undefined : () => setLoadedIds((ids) => [...ids, source.id])}
    />
  ));
});
