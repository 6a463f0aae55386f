import { MINUTE_MS } from '@/core/time';
import { minutesLeft, WET_MM_HR, type NextHour, type PrecipitationKind } from './minutes';

export const DRY_MINUTES_TO_STOP = 10;
const EASED_SHARE_OF_PEAK = 0.5;

type Trend = 'unknown' | 'dry' | 'starts' | 'stops' | 'eases' | 'continues';

/** The next spell of rain or snow. Instants are milliseconds since 1970. */
export interface PrecipitationTiming {
  /** The one thing most worth saying. `stops`, `eases` and `continues` mean that it is wet now. */
  outlook: Trend;
  /** What the sentence counts down to; null when it has no countdown. */
  changesAt: number | null;
  /** The first wet minute, which is the present one when it is wet now. */
  startsAt: number | null;
  easesAt: number | null;
  stopsAt: number | null;
  /** Nothing is known from this instant on. */
  knownUntil: number;
  kind: PrecipitationKind | null;
  peakMmHr: number | null;
  /** False when the minutes come from a model, whose instants must not be shown. */
  toTheMinute: boolean;
}

/** The timing as it stands at `nowMs`, however long ago the minutes were fetched. */
export function precipitationTiming(
  { minutely, minutelyBasis }: NextHour,
  nowMs: number,
): PrecipitationTiming {
  const minutes = minutesLeft(minutely, nowMs);
  const timing = timingOfRates(
    minutes.map(({ intensityMmHr }) => intensityMmHr),
    minutes[0] ? Date.parse(minutes[0].time) : nowMs,
    (minute) => minutes[minute]?.kind,
  );
  return minutelyBasis.source === 'radar' ? timing : { ...timing, changesAt: null, toTheMinute: false };
}

/** Applies the rule to radar rates a minute apart, in mm/h. It reads no further than the first unknown one. */
export function timingOfRates(
  series: (number | null)[],
  firstMinuteMs: number,
  kindAt?: (minute: number) => PrecipitationKind | null | undefined,
): PrecipitationTiming {
  const rates: number[] = [];
  for (const rate of series) {
    if (rate === null) break;
    rates.push(rate);
  }
  const spell = firstSpell(rates);
  const [outlook, change] = spell ? headlineOf(spell) : ([rates.length > 0 ? 'dry' : 'unknown'] as const);
  const instant = (minute?: number) => (minute === undefined ? null : firstMinuteMs + minute * MINUTE_MS);
  return {
    outlook,
    changesAt: instant(change),
    startsAt: instant(spell?.start),
    easesAt: instant(spell?.ease),
    stopsAt: instant(spell?.stop),
    knownUntil: firstMinuteMs + rates.length * MINUTE_MS,
    kind: spell ? (kindAt?.(spell.start) ?? 'rain') : null,
    peakMmHr: spell?.peakMmHr ?? null,
    toTheMinute: true,
  };
}

/** In minutes from the first reading. */
interface Spell {
  start: number;
  ease?: number;
  stop?: number;
  peakMmHr: number;
}

function firstSpell(rates: number[]): Spell | undefined {
  const start = rates.findIndex((rate) => rate >= WET_MM_HR);
  if (start < 0) return undefined;

  const spell: Spell = { start, peakMmHr: 0 };
  let firstDry = start;
  for (let minute = start; minute < rates.length; minute++) {
    const rate = rates[minute]!;
    if (rate >= spell.peakMmHr) [spell.peakMmHr, spell.ease] = [rate, undefined];
    else if (rate <= spell.peakMmHr * EASED_SHARE_OF_PEAK) spell.ease ??= minute;

    if (rate >= WET_MM_HR) firstDry = minute + 1;
    else if (minute + 1 - firstDry === DRY_MINUTES_TO_STOP) {
      const easesFirst = spell.ease !== undefined && spell.ease < firstDry;
      return { ...spell, ease: easesFirst ? spell.ease : undefined, stop: firstDry };
    }
  }
  return spell;
}

function headlineOf({ start, ease, stop }: Spell): [Trend, number?] {
  if (start > 0) return ['starts', start];
  if (stop !== undefined) return ['stops', stop];
  return ease === undefined ? ['continues'] : ['eases', ease];
}
