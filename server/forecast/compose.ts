import type { Credit, ForecastSnapshot, SourceUse } from '@/core/forecast/snapshot';
import { hourOfColumns } from '@/core/forecast/timeline';
import type { Coordinates } from '@/core/geo';
import { roundTo } from '@/core/numbers';
import type { NextHour } from '@/core/precipitation/minutes';
import { RULE_LIMITS } from '@/core/rules/rule';
import { DAY_MS, floorTo, HOUR_MS, toIso } from '@/core/time';
import { airCorrections, airQualityNow } from '@/server/air/air-now';
import type { MeasuredAir } from '@/server/air/monitors';
import { pastMoments, summarisePast } from '@/server/history/past';
import { describeStation, type Observations } from '@/server/history/stations';
import { followStation, STATION_METRICS, stationCorrections, stationWarmerByC } from './anchor';
import { summariseDay } from './days';
import { followRadar } from './follow-radar';
import { momentAt } from './moments';
import { changeBetween, FORECAST_DAYS, type CellOutlook } from './outlook';
import { forecastSourceUses, sourceUse } from './source-uses';
import { asColumns, asHour } from './wire';

interface SnapshotParts {
  point: Coordinates;
  nowMs: number;
  outlook: CellOutlook;
  credits: Credit[];
  radarCredit: Credit;
  observations: Observations | null;
  air: MeasuredAir;
  nextHour: NextHour;
}

const TREND_MS = 3 * HOUR_MS;
/** A rule's window may have begun before midnight. */
const LEAST_PAST_MS = (RULE_LIMITS.shortestHours - 1) * HOUR_MS;

function pressureTrendMb(outlook: CellOutlook, nowMs: number): number | null {
  const changeFrom = (fromMs: number) => changeBetween(outlook, 'pressureMb', fromMs, fromMs + TREND_MS);
  const change = changeFrom(nowMs - TREND_MS) ?? changeFrom(nowMs);
  return change === null ? null : roundTo(change, 1);
}

function instrumentUses({ observations, air, nextHour, radarCredit }: SnapshotParts): SourceUse[] {
  const uses: SourceUse[] = [];
  if (observations?.isCurrent) {
    const { credit, report } = observations;
    const metrics = STATION_METRICS.filter((metric) => metric in report.values);
    uses.push(sourceUse(credit, report.observedAt, ['current'], metrics));
  }
  if (air.readings.length > 0) {
    const observedAt = Math.max(...air.readings.map(({ reading }) => reading.observedAt));
    const agencies = new Set(air.readings.map(({ reading }) => reading.agency));
    const credit = { ...air.credit, credit: `${[...agencies].join(', ')}. ${air.credit.credit}` };
    uses.push(sourceUse(credit, observedAt, ['aqi'], ['aqi', 'pm25']));
  }
  const { source, issuedAt } = nextHour.minutelyBasis;
  if (source === 'radar' && issuedAt)
    uses.push(sourceUse(radarCredit, Date.parse(issuedAt), ['current', 'minutely'], ['popPct', 'precipMm']));
  return uses;
}

/** This minute's snapshot: the blend, drawn to what stations, air monitors and radar see. */
export function composeSnapshot(parts: SnapshotParts): ForecastSnapshot {
  const { point, nowMs, outlook, nextHour } = parts;
  const observations = parts.observations?.isCurrent ? parts.observations : null;
  const { blend, answers } = outlook;
  const days = outlook.days.filter(({ endMs }) => endMs > nowMs).slice(0, FORECAST_DAYS);
  const thisHourMs = floorTo(nowMs, HOUR_MS);
  const weekStartMs = floorTo(Math.min(days[0]?.startMs ?? nowMs, nowMs - LEAST_PAST_MS), HOUR_MS);

  const aqi = airQualityNow(parts.air.readings, blend, nowMs);
  const corrections = [
    ...(observations ? stationCorrections(outlook, observations.report, observations.trust, nowMs) : []),
    ...airCorrections(aqi, blend, nowMs),
  ];
  const hoursAhead = Math.ceil(((days.at(-1)?.endMs ?? nowMs) - thisHourMs) / HOUR_MS);
  const ahead = Array.from({ length: hoursAhead }, (_, hour) =>
    momentAt(blend, thisHourMs + hour * HOUR_MS, corrections),
  );
  const now = momentAt(blend, nowMs, corrections);
  if (aqi) Object.assign(now.values, { aqi: aqi.index, pm25: aqi.pm25 });
  if (observations) followStation(now, observations.report);
  followRadar(now, ahead, nextHour, observations?.report);

  const past = pastMoments(blend, parts.observations, nowMs);
  const hoursGone = past.filter(({ timeMs }) => timeMs >= weekStartMs);
  const hours = [...hoursGone, ...ahead];
  const week = asColumns(hours, weekStartMs, point);
  const recentRuns = answers.flatMap(({ series }) =>
    blend.issuedAt - series.issuedAt < DAY_MS ? series : [],
  );

  return {
    lat: point.lat,
    lon: point.lon,
    timeZone: outlook.timeZone,
    fetchedAt: toIso(
      Math.max(...answers.flatMap(({ series, fetchedAt }) => (series.columns.tempC ? fetchedAt : []))),
    ),
    issuedAt: toIso(blend.issuedAt),
    current: {
      ...asHour(now, point),
      pressureTrendMb: pressureTrendMb(outlook, nowMs),
      basis: observations?.trust === 1 ? 'measured' : 'modelled',
      station: observations && {
        ...describeStation(observations),
        observedAt: toIso(observations.report.observedAt),
      },
    },
    hourly: ahead.slice(0, 24).map((_, hour) => hourOfColumns(week, hoursGone.length + hour)),
    week,
    daily: days.map((day) => summariseDay(day, hours, now, recentRuns)),
    aqi,
    ...nextHour,
    past: summarisePast(past, nowMs, observations && stationWarmerByC(corrections, observations.trust)),
    sources: [...forecastSourceUses(outlook, parts.credits, nowMs), ...instrumentUses(parts)],
  };
}
