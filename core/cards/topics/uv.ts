import { formatMetric } from '@/core/cards/metric-display';
import { sayDay, type Outlook } from '@/core/cards/outlook';
import { highest } from '@/core/cards/series';
import { currentValue, peakFact, scaleWord, type Topic } from '@/core/cards/topic';
import type { Day } from '@/core/forecast/snapshot';
import { hoursOfDay } from '@/core/forecast/timeline';
import { formatDay, formatHour } from '@/core/format/time';
import { labelAt } from '@/core/scales/scale';
import { SCALES } from '@/core/scales/scales';
import { HOUR_MS } from '@/core/time';

/** The WHO advises protection from an index of 3, as it is shown. */
const PROTECT_FROM_UV = 2.5;
const LATE_AFTERNOON_MS = 4 * HOUR_MS;

/** Today until its sun is spent and then tomorrow, with the span that needs protection. */
export function uvDay({ snapshot, current, daily, nowMs }: Outlook) {
  const isSpent = ({ solarNoon, sunset }: Day) =>
    nowMs > Date.parse(sunset ?? '') ||
    (nowMs > Date.parse(solarNoon) + LATE_AFTERNOON_MS &&
      current?.uv != null &&
      Math.round(current.uv) === 0);
  const day = daily.find((one) => !isSpent(one));
  if (!day) return null;
  const hours = hoursOfDay(snapshot, day);
  const strongMs = hours.filter(({ uv }) => uv !== null && uv >= PROTECT_FROM_UV).map(({ timeMs }) => timeMs);
  const protection =
    strongMs.length > 0 ? { fromMs: Math.min(...strongMs), toMs: Math.max(...strongMs) + HOUR_MS } : null;
  return { day, hours, protection };
}

function uvSentence(outlook: Outlook): string {
  const { day, hours = [], protection } = uvDay(outlook) ?? {};
  const ahead = hours.filter(({ timeMs }) => timeMs + HOUR_MS > outlook.nowMs);
  if (!day || !highest(ahead, 'uv')) return 'No UV data for this place.';
  const isToday = day.date === outlook.today;
  if (!protection || protection.toMs <= outlook.nowMs) {
    if (ahead.some(({ isDay, uv }) => isDay && uv === null)) return 'The UV forecast is incomplete.';
    return isToday ? 'Low for the rest of the day.' : `Low all day ${sayDay(outlook, day.date)}.`;
  }
  const clock = (timeMs: number) => formatHour(timeMs, outlook.timeZone, outlook.units);
  if (protection.fromMs <= outlook.nowMs) return `Use protection until ${clock(protection.toMs)}.`;
  const span = `${clock(protection.fromMs)} to ${clock(protection.toMs)}`;
  return `Use protection ${span}${isToday ? '' : ` ${sayDay(outlook, day.date)}`}.`;
}

export const uv: Topic = {
  name: 'UV',
  charted: ['uv'],
  tabled: ['uv', 'cloud'],
  dayFigures: 'Each day’s highest index and average cloud.',
  disputed: [],
  sentence: uvSentence,
  about: 'From an index of 3, use shade, a hat and sunscreen. Snow, sand and water reflect more onto you.',
  headline: (outlook) => ({ value: currentValue(outlook, 'uv'), caption: scaleWord(outlook, 'uv') }),
  facts: (outlook) => [
    peakFact('Next peak', outlook, 'uv', highest),
    ...outlook.daily.slice(1, 3).map((day) => ({
      label: formatDay(day.date, outlook.today, 'long'),
      value: formatMetric('uv', day.uv, outlook.units),
      note: day.uv === null ? undefined : labelAt(SCALES.uv, day.uv),
    })),
  ],
};
