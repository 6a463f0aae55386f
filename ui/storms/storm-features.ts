import type { Feature } from 'geojson';
import { bearingBetween, kmBetween, type Coordinates } from '@/core/geo';
import { boundsOf, type Bounds, type LonLat } from '@/core/shapes';
import { COASTAL_WARNING_KINDS, type Storm, type TrackPoint } from '@/core/storms/storm';
import { trackAhead } from '@/core/storms/track';
import { DAY_MS } from '@/core/time';
import { cutAtDateLine, unwrapPath } from '@/core/tracking/date-line';
import { coastalWarningColors, stormColors } from '@/theme/hazards';
import { feature, pointFeature, toLonLat } from '@/ui/tracking/features';

const LEAST_VIEW_DEG = 3;
const NEIGHBOUR_KM = 2000;
/** Puts a label to the right of a track that heads north, northeast and so on round. */
// prettier-ignore
const ANCHOR_BY_HEADING = ['left', 'top-left', 'top', 'top-right', 'right', 'bottom-right', 'bottom', 'bottom-left'];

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

  /** One point a day has its time beside it, but none so early that the storm's own mark would hide it. */
  function labelOf(point: TrackPoint, before: Coordinates = storm) {
    const { time } = point;
    const anchor = ANCHOR_BY_HEADING[Math.round(bearingBetween(before, point) / 45) % 8];
    const [timeMs, endMs] = [Date.parse(time), Date.parse(forecastTrack.at(-1)?.time ?? time)];
    const isLabelled = (endMs - timeMs) % DAY_MS === 0 && timeMs - Date.parse(storm.updatedAt) >= DAY_MS;
    return isLabelled ? { name: sayTime(timeMs), anchor } : {};
  }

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
    ...forecastTrack.map((point, index) =>
      dot('forecast-point', point, labelOf(point, forecastTrack[index - 1])),
    ),
  ];
}

/** Around a storm, its cone and the nearest place. Across the date line it runs past ±180. */
export function stormBounds(storm: Storm, places: Coordinates[]): Bounds {
  const { lon, lat, forecastTrack, cone } = storm;
  const neighbours = places
    .filter((place) => kmBetween(place, storm) <= NEIGHBOUR_KM)
    .sort((a, b) => kmBetween(a, storm) - kmBetween(b, storm));
  const positions: LonLat[] = [
    [lon - LEAST_VIEW_DEG, lat - LEAST_VIEW_DEG],
    [lon + LEAST_VIEW_DEG, lat + LEAST_VIEW_DEG],
    ...[...forecastTrack, ...neighbours.slice(0, 1)].map(toLonLat),
    ...(cone?.coordinates.flat(2) ?? []),
  ];
  return boundsOf(unwrapPath(positions, lon));
}
