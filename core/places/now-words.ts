import type { Current, ForecastSnapshot } from '@/core/forecast/snapshot';
import { formatQuantity } from '@/core/format/quantity';
import { formatAge } from '@/core/format/time';
import { HOUR_MS } from '@/core/time';
import type { Units } from '@/core/units/units';

/** A smaller change is within a thermometer's and a model's error. */
const NOTICEABLE_C = 1;

/** Null when yesterday is not on record, or the snapshot is too old to speak of "this time". */
export function compareWithYesterday(
  { current, past: { yesterdayTempC } }: Pick<ForecastSnapshot, 'current' | 'past'>,
  nowMs: number,
  units: Units,
): string | null {
  if (current.tempC === null || !yesterdayTempC || nowMs - Date.parse(current.time) > HOUR_MS) return null;
  const changeC = current.tempC - yesterdayTempC.value;
  const then = `this time yesterday${yesterdayTempC.basis === 'modelled' ? ' (modelled)' : ''}`;
  if (Math.abs(changeC) < NOTICEABLE_C) return `About the same as ${then}`;
  const change = formatQuantity('temperatureChange', Math.abs(changeC), units);
  return `${change.text} ${changeC > 0 ? 'warmer' : 'colder'} than ${then}`;
}

export function describeMeasurement(
  site: { name: string; distanceKm: number; observedAt: string },
  nowMs: number,
  units: Units,
  how = 'Measured',
): string {
  const distance = formatQuantity('distance', site.distanceKm, units).text;
  return `${how} ${formatAge(Date.parse(site.observedAt), nowMs)} at ${site.name}, ${distance} away`;
}

/** Whether "now" was measured, estimated or modelled, where, and how long ago. */
export function describeBasis(
  { basis, station }: Pick<Current, 'basis' | 'station'>,
  issuedAt: string,
  nowMs: number,
  units: Units,
): string {
  if (!station) return `Modelled for this spot, issued ${formatAge(Date.parse(issuedAt), nowMs)}`;
  return describeMeasurement(
    station,
    nowMs,
    units,
    basis === 'measured' ? 'Measured' : 'Estimated from a report',
  );
}
