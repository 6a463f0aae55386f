import { KM_PER_DEGREE, wrapLongitude, type Coordinates } from '@/core/geo';
import { createProjector, type Projection } from './projection';

/** Where a grid's cells lie. Values are stored row by row, each row from west to east. */
export interface GridGeometry {
  projection: Projection;
  columns: number;
  rows: number;
  /** The centre of the first cell. */
  first: Coordinates;
  /** Degrees on a latitude/longitude grid, metres on the others. */
  columnStep: number;
  /** Negative when rows run from north to south. */
  rowStep: number;
}

/** `east` exceeds 180 where the area crosses the date line. */
interface Bounds {
  west: number;
  east: number;
  south: number;
  north: number;
}

/** Whole numbers are the centres of cells. */
export interface GridPosition {
  column: number;
  row: number;
}

/** A grid whose rows run from north to south, with cell centres on the given edges. */
export const latLonGrid = ({ west, east, south, north }: Bounds, stepDeg: number): GridGeometry => ({
  projection: { kind: 'latlon' },
  columns: Math.min(Math.round((east - west) / stepDeg) + 1, Math.round(360 / stepDeg)),
  rows: Math.round((north - south) / stepDeg) + 1,
  first: { lat: north, lon: west },
  columnStep: stepDeg,
  rowStep: -stepDeg,
});

/** Whether the last column lies beside the first. */
export const circlesTheEarth = ({ projection, columns, columnStep }: GridGeometry): boolean =>
  projection.kind === 'latlon' && Math.abs(columns * columnStep - 360) < columnStep / 2;

export const cellWidthKm = ({ projection, rowStep }: GridGeometry): number =>
  Math.abs(rowStep) * (projection.kind === 'latlon' ? KM_PER_DEGREE : 0.001);

export type Locator = ReturnType<typeof createLocator>;

export function createLocator(geometry: GridGeometry) {
  const { projection, columns, rows, first, columnStep, rowStep } = geometry;
  const { project, unproject, cone } = createProjector(projection);
  const centreLon = 'centreLon' in projection ? projection.centreLon : wrapLongitude(first.lon);
  const origin = project(first.lat, centreLon + wrapLongitude(first.lon - centreLon));

  /** Longitudes continue past 180 rather than wrap. */
  const placeOf = (column: number, row: number): Coordinates =>
    unproject(origin.x + column * columnStep, origin.y + row * rowStep);
  const middleLon = placeOf((columns - 1) / 2, (rows - 1) / 2).lon;

  /** Takes the longitude as given, so that positions are continuous along a line of any length. */
  function positionOf(lat: number, lon: number): GridPosition {
    const { x, y } = project(lat, lon);
    return { column: (x - origin.x) / columnStep, row: (y - origin.y) / rowStep };
  }

  /** The same meridian, counted on the grid's side of the date line. */
  const nearLon = (lon: number) => middleLon + wrapLongitude(lon - middleLon);
  const locate = ({ lat, lon }: Coordinates) => positionOf(lat, nearLon(lon));

  return {
    placeOf,
    positionOf,
    nearLon,
    /** May lie outside the grid. */
    locate,
    /** The nearest cell, or null outside the grid. */
    cellAt(point: Coordinates): GridPosition | null {
      const position = locate(point);
      const [column, row] = [Math.floor(position.column + 0.5), Math.floor(position.row + 0.5)];
      return column >= 0 && column < columns && row >= 0 && row < rows ? { column, row } : null;
    },
    /** How far the grid's "up" is turned clockwise from true north at a cell. */
    rotationDeg: (column: number, row: number): number => cone * (placeOf(column, row).lon - centreLon),
  };
}

const EDGE_SAMPLES = 16;

export function boundsOf(geometry: GridGeometry): Bounds {
  const { placeOf } = createLocator(geometry);
  const at = (across: number, down: number) =>
    placeOf(across * geometry.columns - 0.5, down * geometry.rows - 0.5);
  const outline = Array.from({ length: EDGE_SAMPLES + 1 }, (_, index) => index / EDGE_SAMPLES).flatMap(
    (share) => [at(share, 0), at(share, 1), at(0, share), at(1, share)],
  );
  const [lats, lons] = [outline.map(({ lat }) => lat), outline.map(({ lon }) => lon)];
  return {
    west: Math.min(...lons),
    east: Math.max(...lons),
    south: Math.min(...lats),
    north: Math.max(...lats),
  };
}
