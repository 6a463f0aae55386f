import { formatQuantity } from '@/core/format/quantity';
import { formatHour, formatWeekday } from '@/core/format/time';
import { localDate } from '@/core/format/zone';
import type { Units } from '@/core/units/units';
import type { Chart } from './chart';

/** What the cursor says at one time. */
export function readChart({ series, band, timeZone, noteAt }: Chart, timeMs: number, units: Units) {
  const isThen = (point: { timeMs: number }) => point.timeMs === timeMs;
  const time = `${formatWeekday(localDate(timeMs, timeZone))} ${formatHour(timeMs, timeZone, units)}`;
  const values = series.map((one) => {
    const value = one.points.find(isThen)?.value ?? null;
    return { series: one, value, ...formatQuantity(one.quantity, value, units) };
  });

  const spread = band?.find(isThen);
  const [low, high] = [spread?.low, spread?.high].map(
    (end) => formatQuantity(series[0].quantity, end, units).text,
  );
  const range = spread && (low === high ? 'Sources agree' : `Sources ${low?.split(' ')[0]} to ${high}`);
  const notes = [range, noteAt?.(timeMs)].flatMap((note) => note ?? []);

  const spoken = [time, ...values.map((value) => `${value.series.name} ${value.spoken}`), ...notes].join(
    ', ',
  );
  return { time, values, notes, spoken };
}

export type ChartReading = ReturnType<typeof readChart>;
