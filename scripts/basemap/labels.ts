import type { Feature, MultiPolygon, Point, Polygon, Position } from 'geojson';
import { feature } from 'topojson-client';
import { BASEMAP_MAX_ZOOM } from '@/core/basemap/tiles';
import { toWorld, WORLD_POINTS } from '@/core/basemap/view';
import { packagedTowns } from '@/server/places/geonames';
import { readAtlas } from './atlas';
import { spellWithFont } from './glyphs';
import { measureRing, zoomAtWhich } from './rings';

const FIRST_TOWN_ZOOM = 3;
/** The smallest town that is named at each zoom from the first. The deepest names them all. */
const SMALLEST_POPULATION = [500_000, 90_000, 15_000, 2500, 500];
const TOWN_SPACING_POINTS = 58;
const REGION_POINTS = 62;

const label = (coordinates: Position, name: string, details: object): Feature<Point> => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates },
  properties: { name: spellWithFont(name), ...details },
});

/** Each town is named from the first zoom at which no larger one crowds it. */
export async function townLabels(): Promise<Feature[]> {
  const towns = [];
  for await (const { town } of packagedTowns())
    if (!town.isNeighbourhood) towns.push({ town, at: toWorld(town), minZoom: BASEMAP_MAX_ZOOM });
  towns.sort((a, b) => b.town.population - a.town.population);

  for (const [step, smallest] of SMALLEST_POPULATION.entries()) {
    const zoom = FIRST_TOWN_ZOOM + step;
    const spacing = TOWN_SPACING_POINTS / (WORLD_POINTS * 2 ** zoom);
    const named = new Map<string, { x: number; y: number }[]>();
    for (const entry of towns.filter(({ town }) => town.population >= smallest)) {
      const { x, y } = entry.at;
      const cell = (east: number, south: number) =>
        `${Math.floor(x / spacing) + east} ${Math.floor(y / spacing) + south}`;
      const nearby = [-1, 0, 1].flatMap((east) =>
        [-1, 0, 1].flatMap((south) => named.get(cell(east, south)) ?? []),
      );
      if (entry.minZoom > zoom && nearby.some((other) => Math.hypot(other.x - x, other.y - y) < spacing))
        continue;
      entry.minZoom = Math.min(entry.minZoom, zoom);
      named.set(cell(0, 0), [...(named.get(cell(0, 0)) ?? []), entry.at]);
    }
  }
  return towns.map(({ town: { lon, lat, name, population }, minZoom }) =>
    label([lon, lat], name, { population, minZoom }),
  );
}

function namesIn(path: string, object: string, firstZoom: number): Feature[] {
  const { atlas, shapes } = readAtlas(path, object);
  return feature(atlas, shapes).features.flatMap(({ geometry, properties: { name } }) => {
    const area = geometry as Polygon | MultiPolygon;
    const [largest] = (area.type === 'Polygon' ? [area.coordinates] : area.coordinates)
      .map(([outer = []]) => measureRing(outer))
      .sort((a, b) => b.size - a.size);
    if (!name || !largest) return [];
    return label(largest.centre, name.replace(' of America', ''), {
      minZoom: Math.max(firstZoom, zoomAtWhich(largest.size, REGION_POINTS)),
    });
  });
}

/** Countries and US states, each named once it is large enough on the screen to hold its name. */
export const regionLabels = (): Feature[] => [
  ...namesIn('us-atlas/states-10m.json', 'states', 4),
  ...namesIn('world-atlas/countries-50m.json', 'countries', 1),
];
