import { formatQuantity } from '@/core/format/quantity';
import { bearingBetween, kmBetween, type Coordinates } from '@/core/geo';
import type { Units } from '@/core/units/units';
import type { Storm } from './storm';
import { closestApproach } from './track';
import { formatTrackTime } from './words';

/** How a storm lies from a place at its latest advisory, and how near it should come. */
export const nearnessOf = (storm: Storm, place: Coordinates) => ({
  storm,
  distanceKm: kmBetween(place, storm),
  bearingDeg: bearingBetween(place, storm),
  closest: closestApproach(storm)(place),
});
export type Nearness = ReturnType<typeof nearnessOf>;

/** The one that will come nearest is first. */
export const stormsFrom = (storms: Storm[], place: Coordinates): Nearness[] =>
  storms.map((storm) => nearnessOf(storm, place)).sort((a, b) => a.closest.distanceKm - b.closest.distanceKm);

/** "Closest around Sat 2 PM" */
export function describeCourse({ storm, closest }: Nearness, timeZone: string, units: Units): string {
  const end = storm.forecastTrack.at(-1);
  if (!end) return 'No forecast track';
  if (closest.timeMs <= Date.parse(storm.updatedAt)) return 'Not forecast to come closer';
  const when = formatTrackTime(closest.timeMs, timeZone, units);
  return closest.timeMs < Date.parse(end.time) ? `Closest around ${when}` : `Still nearing by ${when}`;
}

/** "Closest around Sat 2 PM, 210 mi away" */
export function describeApproach(nearness: Nearness, timeZone: string, units: Units): string {
  const { storm, closest } = nearness;
  const course = describeCourse(nearness, timeZone, units);
  if (closest.timeMs <= Date.parse(storm.updatedAt)) return course;
  return `${course}, ${formatQuantity('distance', closest.distanceKm, units).text} away`;
}
