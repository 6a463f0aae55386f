import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import type { BaseLayer, TileSketch } from '@/core/basemap/tiles';
import { WORLD_POINTS } from '@/core/basemap/view';
import { roundTo } from '@/core/numbers';

type Point = { x: number; y: number };

const SHORTEST_STROKE = 1.5;
const FEWEST_CORNERS = 5;

function thinned(points: Point[]): Point[] {
  let last: Point | undefined;
  return points.filter((point, index) => {
    const isNear = last && Math.hypot(point.x - last.x, point.y - last.y) < SHORTEST_STROKE;
    if (isNear && index < points.length - 1) return false;
    last = point;
    return true;
  });
}

/** Redraws a vector tile as a few SVG paths, without what is too small to see. */
export function sketchOf(tile: Uint8Array): TileSketch {
  const { layers } = new VectorTile(new PbfReader(tile));

  function featuresOf(name: BaseLayer) {
    const layer = layers[name];
    if (!layer) return [];
    const scale = (units: number) => roundTo((units * WORLD_POINTS) / layer.extent, 1);
    return Array.from({ length: layer.length }, (_, index) => {
      const feature = layer.feature(index);
      const parts = feature
        .loadGeometry()
        .map((part) => part.map(({ x, y }) => ({ x: scale(x), y: scale(y) })));
      return { properties: feature.properties, parts };
    });
  }

  const pathOf = (name: BaseLayer, fewestPoints: number) =>
    featuresOf(name)
      .flatMap(({ parts }) => parts.map(thinned))
      .filter((part) => part.length >= fewestPoints)
      .map((part) => `M${part.map(({ x, y }) => `${x} ${y}`).join(' ')}`)
      .join('');

  return {
    land: pathOf('land', FEWEST_CORNERS),
    lakes: pathOf('lakes', FEWEST_CORNERS),
    counties: pathOf('counties', 2),
    borders: pathOf('states', 2) + pathOf('countries', 2),
    towns: featuresOf('towns').flatMap(({ properties, parts }) =>
      parts
        .flat()
        .map((at) => ({ ...at, name: String(properties.name), population: Number(properties.population) })),
    ),
  };
}
