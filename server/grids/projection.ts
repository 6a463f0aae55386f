import { toDegrees, toRadians, type Coordinates } from '@/core/geo';

/** The cones are those of the northern hemisphere. */
export type Projection =
  | { kind: 'latlon' }
  | { kind: 'mercator'; radiusM: number; trueLat: number }
  | { kind: 'polar'; radiusM: number; trueLat: number; centreLon: number }
  | { kind: 'lambert'; radiusM: number; trueLats: [number, number]; centreLon: number };

interface Projector {
  project(lat: number, lon: number): { x: number; y: number };
  unproject(x: number, y: number): Coordinates;
  /** Degrees that meridians turn on the plane for each degree of longitude. */
  cone: number;
}

// The formulas are Snyder's for the sphere, in "Map Projections: A Working Manual".
const stretchAt = (lat: number) => Math.tan(Math.PI / 4 + toRadians(lat) / 2);
const latOfStretch = (stretch: number) => toDegrees(2 * Math.atan(stretch)) - 90;
const cosDeg = (degrees: number) => Math.cos(toRadians(degrees));
const sinDeg = (degrees: number) => Math.sin(toRadians(degrees));

const cylinder = (radius: number): Projector => ({
  cone: 0,
  project: (lat, lon) => ({ x: radius * toRadians(lon), y: radius * Math.log(stretchAt(lat)) }),
  unproject: (x, y) => ({ lat: latOfStretch(Math.exp(y / radius)), lon: toDegrees(x / radius) }),
});

const conic = (cone: number, equatorDistance: number, centreLon: number): Projector => ({
  cone,
  project(lat, lon) {
    const distance = equatorDistance / stretchAt(lat) ** cone;
    const angle = cone * (lon - centreLon);
    return { x: distance * sinDeg(angle), y: -distance * cosDeg(angle) };
  },
  unproject: (x, y) => ({
    lat: latOfStretch((equatorDistance / Math.hypot(x, y)) ** (1 / cone)),
    lon: centreLon + toDegrees(Math.atan2(x, -y)) / cone,
  }),
});

export function createProjector(projection: Projection): Projector {
  switch (projection.kind) {
    case 'latlon':
      return {
        cone: 0,
        project: (lat, lon) => ({ x: lon, y: lat }),
        unproject: (x, y) => ({ lat: y, lon: x }),
      };
    case 'mercator':
      return cylinder(projection.radiusM * cosDeg(projection.trueLat));
    case 'polar':
      return conic(1, projection.radiusM * (1 + sinDeg(projection.trueLat)), projection.centreLon);
    case 'lambert': {
      const [a, b] = projection.trueLats;
      const cone =
        a === b ? sinDeg(a) : Math.log(cosDeg(a) / cosDeg(b)) / Math.log(stretchAt(b) / stretchAt(a));
      const equatorDistance = (projection.radiusM * cosDeg(a) * stretchAt(a) ** cone) / cone;
      return conic(cone, equatorDistance, projection.centreLon);
    }
  }
}
