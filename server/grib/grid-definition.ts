import { wrapDegrees, wrapLongitude } from '@/core/geo';
import type { GridGeometry } from '@/server/grids/geometry';
import { ensure, type Section } from './section';

/** MRMS, the largest grid that we read, has 24.5 million. */
const MOST_CELLS = 32_000_000;

const SOUTH_TO_NORTH = 0x40;
const ALTERNATE_ROWS = 0x10;
const WINDS_FOLLOW_GRID = 0x08;
const SOUTH_POLE = 0x80;

/** Code table 3.2. Shape 1 states its own radius, and the ellipsoids are not among our feeds. */
const SPHERE_RADII_M: Record<number, number> = { 0: 6367470, 6: 6371229, 8: 6371200 };

type Placement = Pick<GridGeometry, 'projection' | 'columnStep' | 'rowStep'>;

interface Template {
  /** The octets of the first cell, the resolution flags and the scanning mode. */
  octets: [first: number, flags: number, scan: number];
  read(section: Section, columns: number, rows: number): Placement;
}

const degrees = (section: Section, octet: number) => section.signed(octet, 4) / 1e6;

const metreSteps = (section: Section, octet: number) => ({
  columnStep: section.unsigned(octet, 4) / 1000,
  rowStep: section.unsigned(octet + 4, 4) / 1000,
});

function earthRadiusM(section: Section): number {
  const shape = section.unsigned(15);
  const radiusM = shape === 1 ? section.unsigned(17, 4) / 10 ** section.unsigned(16) : SPHERE_RADII_M[shape];
  ensure(radiusM, `earth shape ${shape} is not supported`);
  return radiusM;
}

function northernCone(section: Section) {
  ensure(!(section.unsigned(64) & SOUTH_POLE), 'southern projections are not supported');
  return { radiusM: earthRadiusM(section), centreLon: wrapLongitude(degrees(section, 52)) };
}

const TEMPLATES: Record<number, Template> = {
  0: {
    octets: [47, 55, 72],
    // From the corners, since a step rounded to a millionth of a degree drifts over thousands of cells.
    read: (section, columns, rows) => ({
      projection: { kind: 'latlon' },
      columnStep: wrapDegrees(degrees(section, 60) - degrees(section, 51)) / (columns - 1),
      rowStep: Math.abs(degrees(section, 56) - degrees(section, 47)) / (rows - 1),
    }),
  },
  10: {
    octets: [39, 47, 60],
    read: (section) => ({
      projection: { kind: 'mercator', radiusM: earthRadiusM(section), trueLat: degrees(section, 48) },
      ...metreSteps(section, 65),
    }),
  },
  20: {
    octets: [39, 47, 65],
    read: (section) => ({
      projection: { kind: 'polar', ...northernCone(section), trueLat: degrees(section, 48) },
      ...metreSteps(section, 56),
    }),
  },
  30: {
    octets: [39, 47, 65],
    read: (section) => ({
      projection: {
        kind: 'lambert',
        ...northernCone(section),
        trueLats: [degrees(section, 66), degrees(section, 70)],
      },
      ...metreSteps(section, 56),
    }),
  },
};

export interface GridDefinition {
  geometry: GridGeometry;
  /** Wind components lie along the grid's axes, not east and north. */
  windsFollowGrid: boolean;
  /** Every second row is stored from east to west. */
  alternatesRows: boolean;
}

/** Section 3. */
export function readGridDefinition(section: Section): GridDefinition {
  const number = section.unsigned(13, 2);
  const template = TEMPLATES[number];
  ensure(template, `grid template 3.${number} is not supported`);
  const [columns, rows] = [section.unsigned(31, 4), section.unsigned(35, 4)];
  ensure(columns * rows <= MOST_CELLS, `a grid of ${columns} by ${rows} is too large`);
  ensure(
    columns > 1 && rows > 1 && columns * rows === section.unsigned(7, 4),
    "the grid's size is inconsistent",
  );

  const [firstOctet, flagsOctet, scanOctet] = template.octets;
  const scan = section.unsigned(scanOctet);
  ensure(!(scan & ~(SOUTH_TO_NORTH | ALTERNATE_ROWS)), `scanning mode ${scan} is not supported`);
  const first = { lat: degrees(section, firstOctet), lon: wrapLongitude(degrees(section, firstOctet + 4)) };
  const { projection, columnStep, rowStep } = template.read(section, columns, rows);
  ensure(Math.abs(first.lat) <= 90 && columnStep > 0 && rowStep > 0, 'the grid does not lie on the earth');
  return {
    geometry: {
      projection,
      columns,
      rows,
      first,
      columnStep,
      rowStep: scan & SOUTH_TO_NORTH ? rowStep : -rowStep,
    },
    windsFollowGrid: Boolean(section.unsigned(flagsOctet) & WINDS_FOLLOW_GRID),
    alternatesRows: Boolean(scan & ALTERNATE_ROWS),
  };
}
