import { formatMetric, isMostlySnow } from '@/core/cards/metric-display';
import { sayAround, sayDay, sayHours, sayValue, type Outlook } from '@/core/cards/outlook';
import { highest, total, whileKnown } from '@/core/cards/series';
import { peakFact, type Fact, type Topic } from '@/core/cards/topic';
import { conditionOf } from '@/core/forecast/conditions';
import { formatWeekday } from '@/core/format/time';
import { capitalize } from '@/core/format/words';
import { HOUR_MS } from '@/core/time';

const WORTH_MENTIONING_PCT = 20;
const TRACE_MM = 0.1;
const WET_DAY_MM = 0.5;

/** What is expected to fall, over as many of the next 24 hours as are known. */
export function expectedFall({ hourly }: Outlook) {
  const hours = whileKnown(hourly, 'precipMm');
  return { hours, waterMm: total(hours, 'precipMm'), snowMm: total(hours, 'snowMm') };
}

/** True only when all 24 hours are known to be dry, with no chance worth a mention. */
export const isDryAllDay = ({ hourly }: Outlook): boolean =>
  hourly.length === 24 &&
  hourly.every(({ precipMm, popPct }) => precipMm === 0 && (popPct ?? 0) < WORTH_MENTIONING_PCT);

function precipitationSentence(outlook: Outlook): string {
  const { hours, waterMm, snowMm } = expectedFall(outlook);
  const isSnow = isMostlySnow(waterMm, snowMm);
  const heaviest = highest(hours, isSnow ? 'snowMm' : 'precipMm');
  if (!heaviest) return 'No precipitation data for the coming hours.';
  const when = sayAround(outlook, heaviest.timeMs);
  if (isSnow) return `${sayValue(outlook, 'precipMm', waterMm)} of water in all. Heaviest snow ${when}.`;
  if (snowMm) return `Heaviest ${when}. Some falls as snow, ${sayValue(outlook, 'snowMm', snowMm)} deep.`;
  if (waterMm !== null && waterMm >= TRACE_MM) return `Heaviest ${when}.`;

  if (conditionOf(outlook.current?.condCode ?? null)?.falls)
    return 'Some is falling now, with little more expected.';

  const likeliest = highest(hours, 'popPct');
  if (likeliest && likeliest.value >= WORTH_MENTIONING_PCT) {
    const chance = sayValue(outlook, 'popPct', likeliest.value);
    return `The chance reaches ${chance} ${sayAround(outlook, likeliest.timeMs)}.`;
  }

  const later = outlook.daily.slice(1);
  const wetDay = later.find(({ precipMm }) => precipMm !== null && precipMm >= WET_DAY_MM);
  if (wetDay) {
    const amount = isMostlySnow(wetDay.precipMm, wetDay.snowMm)
      ? `${sayValue(outlook, 'snowMm', wetDay.snowMm)} of snow`
      : `${sayValue(outlook, 'precipMm', wetDay.precipMm)} of rain${wetDay.snowMm ? ' and snow' : ''}`;
    return `Next is ${amount} ${sayDay(outlook, wetDay.date)}.`;
  }
  const chancyDay = later.find(({ popPct }) => popPct !== null && popPct >= WORTH_MENTIONING_PCT);
  if (chancyDay)
    return `The chance reaches ${sayValue(outlook, 'popPct', chancyDay.popPct)} ${sayDay(outlook, chancyDay.date)}.`;
  if (waterMm) return 'No more than a trace.';
  const isDryWeek = later.length >= 6 && later.every(({ precipMm }) => precipMm === 0);
  return isDryWeek ? 'None expected all week.' : `Dry for the next ${sayHours(hours.length)}.`;
}

/** What fell before the snapshot was made. Empty when nothing is on record, or that was long ago. */
function whatFell({ snapshot: { past, current }, nowMs, units }: Outlook): Fact[] {
  if (!past.precipMm || nowMs - Date.parse(current.time) > HOUR_MS) return [];
  const { value, basis, hours } = past.precipMm;
  const note = hours < 24 ? `${capitalize(basis)}, only ${hours} h on record` : capitalize(basis);
  return [{ label: 'Last 24 hours', value: formatMetric('precipMm', value, units), note }];
}

function weekFact({ daily, units }: Outlook, metric: 'precipMm' | 'snowMm', name: string): Fact {
  const firstUnknown = daily.findIndex((day) => day[metric] === null);
  const days = firstUnknown < 0 ? daily : daily.slice(0, firstUnknown);
  const last = days[days.length - 1];
  const sum = last && days.reduce((mm, day) => mm + (day[metric] ?? 0), 0);
  return {
    label: name,
    value: formatMetric(metric, sum, units),
    note: last && (days.length === 1 ? 'Today' : `Today through ${formatWeekday(last.date, 'long')}`),
  };
}

export const precipitation: Topic = {
  name: 'Precipitation',
  charted: ['precipMm', 'popPct'],
  tabled: ['popPct', 'precipMm', 'snowMm'],
  dayFigures: 'Each day’s chance and total.',
  disputed: ['precipMm'],
  sentence: precipitationSentence,
  about:
    'Amounts are water: rain plus melted snow. Snow is the depth that falls, often ten times its water. The chance is that anything measurable falls here.',
  headline(outlook) {
    const { hours, waterMm, snowMm } = expectedFall(outlook);
    const span = sayHours(hours.length || 24);
    return isMostlySnow(waterMm, snowMm)
      ? { value: formatMetric('snowMm', snowMm, outlook.units), caption: `Snow, next ${span}` }
      : { value: formatMetric('precipMm', waterMm, outlook.units), caption: `Next ${span}` };
  },
  past: whatFell,
  facts: (outlook) => [
    peakFact('Highest chance', outlook, 'popPct', highest),
    weekFact(outlook, 'precipMm', 'Total water'),
    ...(outlook.daily.some(({ snowMm }) => snowMm) ? [weekFact(outlook, 'snowMm', 'Total snow')] : []),
  ],
};
