import { MINUTE_MS } from '@/core/time';
import { MINUTES_AHEAD, MINUTES_REFRESH_MS, type PrecipitationKind } from './minutes';
import type { PrecipitationTiming } from './timing';

export const KIND_NAMES: Record<PrecipitationKind, string> = {
  rain: 'Rain',
  snow: 'Snow',
  mixed: 'Wintry mix',
};

/** An hour's minutes still count as the hour until they are due to be refreshed. */
const WHOLE_HOUR_MINUTES = MINUTES_AHEAD - MINUTES_REFRESH_MS / MINUTE_MS;

export const minutesUntil = (instantMs: number, nowMs: number): number =>
  Math.max(0, Math.ceil((instantMs - nowMs) / MINUTE_MS));

export const coversTheHour = ({ knownUntil }: PrecipitationTiming, nowMs: number): boolean =>
  minutesUntil(knownUntil, nowMs) >= WHOLE_HOUR_MINUTES;

/** A sentence in two parts, for surfaces that count down by themselves. */
interface TimingPhrase {
  /** "Rain starts in", or the whole sentence when there is no countdown. */
  words: string;
  countdownTo: number | null;
}

export function timingPhrase(timing: PrecipitationTiming, nowMs: number): TimingPhrase {
  const { outlook, changesAt, kind, knownUntil, toTheMinute } = timing;
  const subject = kind ? KIND_NAMES[kind] : 'Dry';
  const plainly = (words: string) => ({ words, countdownTo: null });

  if (outlook === 'unknown') return plainly('Next hour unknown');
  if (changesAt !== null) return { words: `${subject} ${outlook} in`, countdownTo: changesAt };

  const knownMinutes = minutesUntil(knownUntil, nowMs);
  const wholeHour = coversTheHour(timing, nowMs);
  if (toTheMinute)
    return plainly(`${subject} for ${wholeHour ? 'the next hour' : `at least ${knownMinutes} min`}`);
  if (outlook === 'dry') return plainly(`Probably dry ${wholeHour ? 'for the next hour' : 'for now'}`);
  return plainly(`${subject} possible within the hour`);
}

/** Such as "Rain starts in 12 min". */
export function timingSentence(timing: PrecipitationTiming, nowMs: number): string {
  const { words, countdownTo } = timingPhrase(timing, nowMs);
  return countdownTo === null ? words : `${words} ${minutesUntil(countdownTo, nowMs)} min`;
}
