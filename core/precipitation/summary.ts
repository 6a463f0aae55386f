import { formatAge, formatTime } from '@/core/format/time';
import type { Zone } from '@/core/format/zone';
import { clamp } from '@/core/numbers';
import { labelAt } from '@/core/scales/scale';
import { SCALES } from '@/core/scales/scales';
import type { Units } from '@/core/units/units';
import {
  MINUTES_AHEAD,
  minutesLeft,
  WET_MM_HR,
  type Minute,
  type MinuteBasis,
  type NextHour,
  type PrecipitationKind,
} from './minutes';
import { coversTheHour, minutesUntil } from './sentences';
import { precipitationTiming, type PrecipitationTiming } from './timing';

/** What is left of a fetched hour at some moment. */
export interface HourAhead {
  nowMs: number;
  minutes: Minute[];
  basis: MinuteBasis;
  timing: PrecipitationTiming;
}

export const hourAhead = (hour: NextHour, nowMs: number): HourAhead => ({
  nowMs,
  minutes: minutesLeft(hour.minutely, nowMs),
  basis: hour.minutelyBasis,
  timing: precipitationTiming(hour, nowMs),
});

/** Of the known minutes; null when there are none. */
export function totalMm(minutes: Minute[]): number | null {
  const rates = minutes.flatMap(({ intensityMmHr }) => intensityMmHr ?? []);
  return rates.length > 0 ? rates.reduce((sum, rate) => sum + rate) / MINUTES_AHEAD : null;
}

export function highestChancePct(minutes: Minute[]): number | null {
  const chances = minutes.flatMap(({ chancePct }) => chancePct ?? []);
  return chances.length > 0 ? Math.max(...chances) : null;
}

/** Groups of minutes, each told by its wettest, so that a short shower is not lost. An unknown one outranks all. */
export function wettestOfEach(groupSize: number, minutes: Minute[]) {
  const rank = ({ intensityMmHr }: Minute) => intensityMmHr ?? Infinity;
  return Array.from({ length: Math.ceil(minutes.length / groupSize) }, (_, index) => {
    const from = index * groupSize;
    const group = minutes.slice(from, from + groupSize);
    return { from, to: from + group.length, minute: group.reduce((a, b) => (rank(b) > rank(a) ? b : a)) };
  });
}

function peakWords(kind: PrecipitationKind, peakMmHr: number): string {
  const strength = labelAt(SCALES[kind], peakMmHr);
  return strength === labelAt(SCALES[kind], WET_MM_HR) ? strength : `${strength} at its peak`;
}

/** The follow-up, for where only a few words fit. */
export function shortNote({ outlook, kind, peakMmHr, toTheMinute }: PrecipitationTiming): string {
  if (outlook === 'unknown') return 'No recent data';
  if (!toTheMinute) return 'A model’s estimate';
  return kind && peakMmHr !== null ? peakWords(kind, peakMmHr) : 'By radar';
}

const NEAR_MISS_PCT = 15;

/** The line under the timing sentence: how hard, and what happens after. */
export function followUp({ timing, minutes, basis, nowMs }: HourAhead, zone: Zone, units: Units): string {
  const { outlook, kind, peakMmHr, easesAt, stopsAt, toTheMinute } = timing;
  if (outlook === 'unknown') {
    return minutes.length === 0
      ? 'The last forecast has run out. Connect to get a new one.'
      : 'Neither radar nor a model has data for here just now.';
  }
  if (!toTheMinute) {
    const reason = basis.radarGap === 'stale' ? 'Radar is delayed' : 'There’s no radar here';
    return `${reason}, so this is a model’s estimate, not timed to the minute.`;
  }
  const limit = minutes.some(({ intensityMmHr }) => intensityMmHr === null)
    ? `Radar can’t see past ${minutesUntil(timing.knownUntil, nowMs)} min from now.`
    : '';
  if (!kind || peakMmHr === null) {
    const chancePct = highestChancePct(minutes) ?? 0;
    if (chancePct >= NEAR_MISS_PCT)
      return `Showers pass close by: the chance reaches ${chancePct}%. ${limit}`.trim();
    return coversTheHour(timing, nowMs)
      ? 'Radar shows nothing heading this way.'
      : limit || 'The last forecast reaches no further.';
  }

  const around = (instantMs: number) => `around ${formatTime(instantMs, zone, units)}`;
  const peak = peakWords(kind, peakMmHr);
  if (stopsAt !== null) return `${peak}, ending ${around(stopsAt)}.`;
  if (easesAt !== null) return `${peak}, easing ${around(easesAt)}. ${limit}`.trim();
  return limit ? `${peak}. ${limit}` : `${peak}, with no end in sight yet.`;
}

export function sourceLine({ basis: { source, issuedAt }, nowMs }: HourAhead): string | null {
  if (!issuedAt) return null;
  return `${source === 'radar' ? 'NOAA radar, scanned' : 'NOAA model, run'} ${formatAge(Date.parse(issuedAt), nowMs)}`;
}

export const STRENGTH_BANDS = ['Light', 'Moderate', 'Heavy'];
/** The top of the last band, as a multiple of its floor. */
const HEAVY_BAND_SPAN = 4;

/** A bar's height from 0 to 1, with an equal band for each word, so that drizzle shows and a downpour fits. */
export function barHeight(kind: PrecipitationKind, mmHr: number): number {
  const floors = SCALES[kind].stops
    .filter(({ label = '' }) => STRENGTH_BANDS.includes(label))
    .map(({ value }) => value);
  const band = floors.filter((floor) => floor <= mmHr).length - 1;
  if (band < 0) return 0;
  const low = band === 0 ? 0 : Math.sqrt(floors[band]!);
  const high = Math.sqrt(floors[band + 1] ?? floors[band]! * HEAVY_BAND_SPAN);
  return clamp((band + (Math.sqrt(mmHr) - low) / (high - low)) / floors.length, 0, 1);
}
