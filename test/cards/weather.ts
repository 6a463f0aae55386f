import * as fc from 'fast-check';
import { outlookOf } from '@/core/cards/outlook';
import { unitsSchema, US_UNITS } from '@/core/units/units';
import { NOON, seriesOf, snapshotOf } from '@/test/forecast/builders';

export const anyUnits = fc.record(
  Object.fromEntries(
    Object.entries(unitsSchema.shape).map(([name, { options }]) => [name, fc.constantFrom(...options)]),
  ),
);

/** What a person sees of a forecast of these values, by default at noon in Denver. */
export function outlookWith(values, { units = US_UNITS, nowMs = NOON, ...parts } = {}) {
  const series = seriesOf({ tempC: 20, cloud: 0, ...values }, { from: nowMs });
  return outlookOf(snapshotOf([series], { nowMs, ...parts }), nowMs, units);
}

/** A value that holds through a run of hours, counted from now. */
export const during =
  (firstHour, lastHour, inside, outside = 0) =>
  (hour) =>
    hour >= firstHour && hour <= lastHour ? inside : outside;
