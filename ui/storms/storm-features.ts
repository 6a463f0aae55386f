import type { Feature } from 'geojson';
import { boundsOf, type Bounds, type LonLat } from '@/core/shapes';
import { COASTAL_WARNING_KINDS, type Storm, type TrackPoint } from '@/core/storms/storm';
import { trackAhead } from '@/core/storms/track';
import { cutAtDateLine, unwrapPath } from '@/core/tracking/date-line';
import { coastalWarningColors, stormColors } from '@/theme/hazards';
import { feature, pointFeature, toLonLat } from '@/ui/tracking/features';

const LEAST_VIEW_DEG = 4;

/** A cone's edge, less the seam where it was cut at the date line. */
function withoutSeam(ring: LonLat[]): LonLat[][] {
  const pieces: LonLat[][] = [[]];
  ring.forEach((position, index) => {
    if (Math.abs(position[0]) === 180 && position[0] === ring[index - 1]?.[0]) pieces.push([]);
    pieces.at(-1)?.push(position);
  });
  return pieces.filter(({ length }) => length > 1);
}

/** A storm's cone, tracks, coastal warnings and positions. Each feature's `part` says which it is. */
export function stormFeatures(storm: Storm, sayTime: (timeMs: number) => string): Feature[] {
  const { id, cone, warnings, pastTrack, forecastTrack } = storm;
  const lines = (part: string, coordinates: LonLat[][], color?: string) =>
    feature({ type: 'MultiLineString', coordinates }, { id, part, color });
  const dot = (part: string, point: TrackPoint, more = {}) =>
    pointFeature(point, { id, part, color: stormColors(point).fill, ...more });

  const past = [
    lines('past', cutAtDateLine([...pastTrack, storm].map(toLonLat))),
    ...pastTrack.map((point) => dot('past-point', point)),
  ];
  if (!storm.active) return past;
  return [
    ...past,
    ...(cone
      ? [
          feature(cone, { id, part: 'cone' }),
          lines('cone-edge', cone.coordinates.flat().flatMap(withoutSeam)),
        ]
      : []),
    ...COASTAL_WARNING_KINDS.flatMap((kind) => warnings?.filter((warning) => warning.kind === kind) ?? [])
      .reverse()
      .map(({ kind, coast }) => lines('warning', coast, coastalWarningColors[kind])),
    lines('forecast', cutAtDateLine(trackAhead(storm).map(toLonLat))),
    ...forecastTrack.map((point) => dot('forecast-point', point, { name: sayTime(Date.parse(point.time)) })),
  ];
}

/** Around the storms and their cones. Across the date line it runs past ±180. */
export function stormBounds(storms: Storm[]): Bounds {
  const positions = storms.flatMap(({ lon, lat, forecastTrack, cone }): LonLat[] => [
    [lon - LEAST_VIEW_DEG, lat - LEAST_VIEW_DEG],
    [lon + LEAST_VIEW_DEG, lat + LEAST_VIEW_DEG],
    ...forecastTrack.map(toLonLat),
    ...(cone?.coordinates.flat(2) ?? []),
  ]);
  return boundsOf(unwrapPath(positions, 0));
}
