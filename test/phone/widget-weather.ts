import { METRIC_UNITS } from '@/core/units/units';
import { WIDGET_KINDS } from '@/core/widgets/payload';
import { widgetPayload } from '@/core/widgets/timeline';
import { NOON, seriesOf, snapshotOf } from '@/test/forecast/builders';

export const PLACE = { id: 'home', name: 'Denver' };

/** The payload for a forecast of these values, fetched at `nowMs`. */
export function payloadOf(values, { nowMs = NOON, nextHour, unlocked = WIDGET_KINDS, ...weather } = {}) {
  const snapshot = {
    ...snapshotOf([seriesOf({ cloud: 0, ...values }, { from: nowMs })], { nowMs }),
    ...nextHour,
  };
  return widgetPayload(
    { place: PLACE, snapshot, alerts: [], units: METRIC_UNITS, isSample: false, ...weather },
    unlocked,
    nowMs,
  );
}
