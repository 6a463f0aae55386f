import { sayAround, sayDay, sayValue, type Outlook } from '@/core/cards/outlook';
import { highest, total, whileKnown } from '@/core/cards/series';

const WORTH_MENTIONING_PCT = 20;
const WET_DAY_MM = 0.5;

export const sayHours = (count: number): string => (count === 1 ? 'hour' : `${count} hours`);

/** What is expected to fall, over as many of the next 24 hours as are known. */
export function expectedFall({ hourly }: Outlook) {
  const hours = whileKnown(hourly, 'precipMm');
  return { hours, waterMm: total(hours, 'precipMm'), snowMm: total(hours, 'snowMm') };
}

export function precipitationSentence(outlook: Outlook): string {
  const { hours, waterMm, snowMm } = expectedFall(outlook);
  const heaviest = highest(hours, snowMm ? 'snowMm' : 'precipMm');
  if (!heaviest) return 'No precipitation forecast for the coming hours.';
  if (waterMm || snowMm) return `Heaviest ${sayAround(outlook, heaviest.timeMs)}.`;

  const likeliest = highest(hours, 'popPct');
  if (likeliest && likeliest.value >= WORTH_MENTIONING_PCT) {
    const chance = sayValue(outlook, 'popPct', likeliest.value);
    return `The chance reaches ${chance} ${sayAround(outlook, likeliest.timeMs)}.`;
  }

  const later = outlook.daily.slice(1);
  const wetDay = later.find(({ precipMm }) => precipMm !== null && precipMm >= WET_DAY_MM);
  if (wetDay) {
    const amount = wetDay.snowMm
      ? `${sayValue(outlook, 'snowMm', wetDay.snowMm)} of snow`
      : `${sayValue(outlook, 'precipMm', wetDay.precipMm)} of rain`;
    return `Next is ${amount} ${sayDay(outlook, wetDay.date)}.`;
  }
  const isDryWeek = later.length >= 6 && later.every(({ precipMm }) => precipMm === 0);
  return isDryWeek ? 'None expected all week.' : `Dry for the next ${sayHours(hours.length)}.`;
}

export function precipitationTotalSentence(outlook: Outlook): string {
  const { hours, waterMm, snowMm } = expectedFall(outlook);
  const timing = precipitationSentence(outlook);
  if (!waterMm) return timing;
  const water = sayValue(outlook, 'precipMm', waterMm);
  const amount = snowMm ? `${sayValue(outlook, 'snowMm', snowMm)} of snow (${water} of water)` : water;
  return `${amount} in the next ${sayHours(hours.length)}. ${timing}`;
}
