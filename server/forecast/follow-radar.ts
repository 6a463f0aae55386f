import { conditionCode, dryCode, wetCode } from '@/core/forecast/condition-codes';
import { conditionOf, type Condition } from '@/core/forecast/conditions';
import { WET_MM_HR, type Minute, type NextHour, type PrecipitationKind } from '@/core/precipitation/minutes';
import { HOUR_MS, MINUTE_MS } from '@/core/time';
import { snowPerWater } from './complete';
import type { Moment } from './moments';
import type { StationReport } from './source';

type KnownMinute = Pick<Minute, 'chancePct'> & { timeMs: number; mmHr: number; kind: PrecipitationKind };

/** This many wet minutes make an hour's glyph wet. */
const WET_MINUTES = 10;

const WITNESS_STANDS_MS = 30 * MINUTE_MS;

/** Drizzle, snow and ice often form beneath the radar's beam, so a station's word on them stands. */
function seenBelowTheBeam(report: StationReport | undefined, nowMs: number): Condition | null {
  if (!report || nowMs - report.observedAt > WITNESS_STANDS_MS) return null;
  const seen = conditionOf(report.condCode ?? null);
  return seen?.id === 'drizzle' || (seen?.falls ?? 'rain') !== 'rain' ? seen : null;
}

const sumOf = (minutes: KnownMinute[], valueOf: (minute: KnownMinute) => number) =>
  minutes.reduce((sum, minute) => sum + valueOf(minute), 0);

/** The radar speaks for the minutes that it covers, and the blend for the rest of those still to come. */
function followInHour(hour: Moment, minutes: KnownMinute[], nowMs: number, seen: Condition | null): void {
  const endMs = hour.timeMs + HOUR_MS;
  const covered = minutes.filter(({ timeMs }) => timeMs >= hour.timeMs && timeMs < endMs);
  if (covered.length === 0) return;

  const { values } = hour;
  const toCome = Math.ceil((endMs - Math.max(nowMs, hour.timeMs)) / MINUTE_MS);
  const uncoveredShare = Math.max(0, toCome - covered.length) / 60;
  const wet = covered.filter(({ mmHr }) => mmHr >= WET_MM_HR);
  const isTold = (modelled: number | null) => modelled !== null || uncoveredShare === 0 || wet.length > 0;
  const rest = (modelled: number | null) => (modelled ?? 0) * uncoveredShare;

  const reported = seen ?? conditionOf(hour.condCode);
  const waterMm = sumOf(wet, ({ mmHr }) => mmHr / 60);
  const snowMm = sumOf(wet, ({ mmHr, kind }) => (mmHr / 60) * snowPerWater(kind, reported));
  const chances = covered.map(({ chancePct, mmHr }) => chancePct ?? (mmHr >= WET_MM_HR ? 100 : 0));
  if (isTold(values.precipMm)) values.precipMm = waterMm + rest(values.precipMm);
  if (isTold(values.snowMm)) values.snowMm = snowMm + rest(values.snowMm);
  if (isTold(values.popPct)) values.popPct = Math.max(...chances, rest(values.popPct));

  hour.condCode =
    wet.length >= Math.min(WET_MINUTES, toCome / 2)
      ? wetCode(wet[0]?.kind ?? 'rain', (waterMm * 60) / wet.length, reported)
      : conditionCode(values, hour.condCode);
}

/** Makes "now" and the first hours agree with the radar's minutes. Modelled minutes change nothing. */
export function followRadar(
  now: Moment,
  hours: Moment[],
  { minutely, minutelyBasis }: NextHour,
  report?: StationReport,
): void {
  if (minutelyBasis.source !== 'radar') return;
  const seen = seenBelowTheBeam(report, now.timeMs);
  const frozen = seen?.falls === 'rain' ? undefined : seen?.falls;
  const minutes = minutely.flatMap(({ time, intensityMmHr: mmHr, chancePct, kind }) => {
    const timeMs = Date.parse(time);
    const isUsable = mmHr !== null && timeMs + MINUTE_MS > now.timeMs;
    return isUsable ? { timeMs, mmHr, chancePct, kind: frozen ?? kind ?? 'rain' } : [];
  });
  for (const hour of hours.slice(0, 2)) followInHour(hour, minutes, now.timeMs, seen);

  const [present] = minutes;
  if (!present || present.timeMs > now.timeMs + MINUTE_MS) return;
  const isWet = present.mmHr >= WET_MM_HR;
  if (!isWet && seen) return;
  const reported = conditionOf(now.condCode);
  now.values.precipMm = isWet ? present.mmHr : 0;
  now.values.snowMm = now.values.precipMm * snowPerWater(present.kind, reported);
  now.values.popPct = hours[0]?.values.popPct ?? null;
  now.condCode = isWet ? wetCode(present.kind, present.mmHr, reported) : dryCode(now.values, reported);
}
