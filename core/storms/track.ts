import { EARTH_RADIUS_KM, toDegrees, toRadians, type Coordinates } from '@/core/geo';
import { clamp, lerp } from '@/core/numbers';
import type { Storm, TrackPoint } from './storm';
import type { Strength } from './strength';

type Vector = [x: number, y: number, z: number];

const dot = (a: Vector, b: Vector) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
const mix = (a: Vector, ofA: number, b: Vector, ofB: number): Vector => [
  a[0] * ofA + b[0] * ofB,
  a[1] * ofA + b[1] * ofB,
  a[2] * ofA + b[2] * ofB,
];

function toVector({ lat, lon }: Coordinates): Vector {
  const fromAxis = Math.cos(toRadians(lat));
  return [fromAxis * Math.cos(toRadians(lon)), fromAxis * Math.sin(toRadians(lon)), Math.sin(toRadians(lat))];
}

/** The great circle between two track points: `start·cos(a) + ahead·sin(a)`, for `a` up to `angle`. */
function legBetween(from: TrackPoint, to: TrackPoint) {
  const [start, end] = [toVector(from), toVector(to)];
  const angle = Math.acos(clamp(dot(start, end), -1, 1));
  const moves = angle > 1e-6;
  const ahead: Vector = moves ? mix(end, 1 / Math.sin(angle), start, -1 / Math.tan(angle)) : [0, 0, 0];
  const [fromMs, toMs] = [Date.parse(from.time), Date.parse(to.time)];
  return { from, to, fromMs, toMs, start, ahead, angle: moves ? angle : 0 };
}
type Leg = ReturnType<typeof legBetween>;

/** The last leg has no length, so that a track of one point still has one. */
const legsOf = (track: TrackPoint[]) =>
  track.map((from, index) => legBetween(from, track[index + 1] ?? from));

interface StormPosition extends Coordinates, Strength {
  timeMs: number;
}

function along(leg: Leg, share: number): StormPosition {
  const [x, y, z] = mix(leg.start, Math.cos(share * leg.angle), leg.ahead, Math.sin(share * leg.angle));
  const { classification, category, windKph } = share < 0.5 ? leg.from : leg.to;
  return {
    lat: toDegrees(Math.asin(z)),
    lon: toDegrees(Math.atan2(y, x)),
    timeMs: lerp(leg.fromMs, leg.toMs, share),
    classification,
    category,
    windKph,
  };
}

/** From the latest advisory's position to the end of the forecast. */
export function trackAhead(storm: Storm): TrackPoint[] {
  const { updatedAt: time, lat, lon, classification, category, windKph } = storm;
  return [{ time, lat, lon, classification, category, windKph }, ...storm.forecastTrack];
}

export const wholeTrack = (storm: Storm): TrackPoint[] => [...storm.pastTrack, ...trackAhead(storm)];

/** Where the center is at a time, with the nearest point's strength. Null outside the track's times. */
export function positionAt(track: TrackPoint[], timeMs: number): StormPosition | null {
  const leg = legsOf(track).find(({ fromMs, toMs }) => fromMs <= timeMs && timeMs <= toMs);
  return leg ? along(leg, (timeMs - leg.fromMs) / (leg.toMs - leg.fromMs || 1)) : null;
}

interface Approach extends StormPosition {
  distanceKm: number;
}

/** Prepares a storm for the question "how near will its center pass, and when?", asked of many places. */
export function closestApproach(storm: Storm): (place: Coordinates) => Approach {
  const legs = legsOf(trackAhead(storm));
  return (place) => {
    const target = toVector(place);
    let [nearest, nearestAngle, bestCosine] = [legs[0]!, 0, -Infinity];
    for (const leg of legs) {
      const [atStart, atAhead] = [dot(target, leg.start), dot(target, leg.ahead)];
      const angle = clamp(Math.atan2(atAhead, atStart), 0, leg.angle);
      const cosine = atStart * Math.cos(angle) + atAhead * Math.sin(angle);
      if (cosine > bestCosine) [nearest, nearestAngle, bestCosine] = [leg, angle, cosine];
    }
    const distanceKm = EARTH_RADIUS_KM * Math.acos(clamp(bestCosine, -1, 1));
    return { distanceKm, ...along(nearest, nearest.angle && nearestAngle / nearest.angle) };
  };
}
