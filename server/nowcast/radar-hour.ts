import { bearingBetween, kmBetween, type Coordinates } from '@/core/geo';
import {
  minutesFrom,
  UNKNOWN_MINUTE,
  type MinuteBasis,
  type NextHour,
  type PrecipitationKind,
} from '@/core/precipitation/minutes';
import { MINUTE_MS, toIso } from '@/core/time';
import { cellMiddle } from '@/server/forecast/cell';
import { UNKNOWN_LEVEL } from '@/server/grids/levels';
import { KINDS_BY_CODE } from '@/server/grids/variables';
import { nearestLevel, type Position } from './kernels/raster';
import { createTracer, type Tracer } from './kernels/trace';
import { Trail } from './kernels/trail';
import { placeOn, positionOn } from './run';
import type { HeldRun } from './store';

export const tracerFrom = ({ field, observedAt }: HeldRun, firstMinuteMs: number): Tracer =>
  createTracer(field, (firstMinuteMs - observedAt) / MINUTE_MS);

export const isCovered = ({ field }: HeldRun, { x, y }: Position): boolean =>
  nearestLevel(field.stages[0]!.levels, x, y) !== UNKNOWN_LEVEL;

export const kindAt = ({ kinds }: HeldRun, { x, y }: Position): PrecipitationKind =>
  KINDS_BY_CODE[nearestLevel(kinds, x, y)] ?? 'rain';

/** The middle of the radar cell that the point's forecast reads, so that minutes and forecast agree. */
export function radarPositionOf({ locator }: HeldRun, point: Coordinates): Position {
  const { x, y } = positionOn(locator, cellMiddle(point));
  return { x: Math.floor(x) + 0.5, y: Math.floor(y) + 0.5 };
}

/** Null when the radar cannot tell even the present minute there. */
export function radarHour(run: HeldRun, point: Coordinates, firstMinuteMs: number): NextHour | null {
  const position = radarPositionOf(run, point);
  const tracer = tracerFrom(run, firstMinuteMs);
  const rates = tracer.ratesAt(position);
  if (rates[0] === null || !isCovered(run, position)) return null;
  const chances = tracer.chancesAt(position);
  const kind = kindAt(run, position);
  return {
    minutely: minutesFrom(firstMinuteMs, (minute) => {
      const intensityMmHr = rates[minute] ?? null;
      if (intensityMmHr === null) return UNKNOWN_MINUTE;
      return {
        intensityMmHr,
        chancePct: Math.round(100 * chances[minute]!),
        kind: intensityMmHr > 0 ? kind : null,
      };
    }),
    minutelyBasis: {
      source: 'radar',
      issuedAt: toIso(run.observedAt),
      radarGap: null,
      motion: rates.some(Boolean) ? motionAt(run, position) : null,
    },
  };
}

function motionAt({ field, locator }: HeldRun, { x, y }: Position): MinuteBasis['motion'] {
  const origin = new Trail(field.motion, x, y).followTo(60);
  const [here, anHourUpstream] = [placeOn(locator, x, y), placeOn(locator, origin.x, origin.y)];
  return {
    fromDeg: Math.round(bearingBetween(here, anHourUpstream)),
    speedKph: Math.round(kmBetween(here, anHourUpstream)),
  };
}
