import { sayDay, type Outlook } from '@/core/cards/outlook';
import { formatHour, formatMoment } from '@/core/format/time';
import { localDate } from '@/core/format/zone';
import { labelAt } from '@/core/scales/scale';
import { SCALES } from '@/core/scales/scales';
import type { SmokeOutlook, SmokeSighting } from './smoke';

/** "3 PM", "9 AM tomorrow", "9 AM on Saturday" */
function sayWhen(outlook: Outlook, timeMs: number): string {
  const [hour, date] = [
    formatHour(timeMs, outlook.timeZone, outlook.units),
    localDate(timeMs, outlook.timeZone),
  ];
  return date === outlook.today ? hour : `${hour} ${sayDay(outlook, date)}`;
}

export function smokeSentence(outlook: Outlook, smoke: SmokeOutlook | null): string {
  if (!smoke) return 'There is no smoke forecast for this place.';
  const through = `through ${sayWhen(outlook, smoke.hours.at(-1)!.timeMs)}`;
  if (!smoke.spell) return `Little or no smoke is forecast ${through}.`;

  const { arrivesMs, clearsMs, peakUgM3 } = smoke.spell;
  const peak = (ugM3: number) => `${labelAt(SCALES.smoke, ugM3).toLowerCase()} at its worst`;
  const start =
    arrivesMs === null
      ? 'is likely here now, and should'
      : `should arrive around ${sayWhen(outlook, arrivesMs)} and`;
  const end = clearsMs === null ? `last at least ${through}` : `clear by ${sayWhen(outlook, clearsMs)}`;
  const { later } = smoke;
  const again = later
    ? ` It returns around ${sayWhen(outlook, later.arrivesMs)}, ${peak(later.peakUgM3)}.`
    : '';
  return `Smoke ${start} ${end}, ${peak(peakUgM3)}.${again}`;
}

export function smokeHeadline(smoke: SmokeOutlook | null): string {
  if (!smoke) return 'Smoke unknown';
  if (!smoke.spell) return 'Little smoke';
  return smoke.spell.arrivesMs === null ? 'Smoky now' : 'Smoke on the way';
}

/** For a compact card. */
export const smokeNote = (outlook: Outlook, smoke: SmokeOutlook | null): string =>
  smoke?.spell?.arrivesMs ? `Smoke from ${sayWhen(outlook, smoke.spell.arrivesMs)}` : smokeHeadline(smoke);

export function sightingSentence(
  { nowMs, timeZone, units }: Outlook,
  { density, observedAt }: SmokeSighting,
): string {
  const when = formatMoment(Date.parse(observedAt), nowMs, timeZone, units);
  return `NOAA satellites saw ${density} smoke overhead (${when}), which may not reach the ground.`;
}
