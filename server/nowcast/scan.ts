import { MINUTES_AHEAD } from '@/core/precipitation/minutes';
import { timingOfRates, type PrecipitationTiming } from '@/core/precipitation/timing';
import type { Position } from './kernels/raster';
import type { RainScan } from './nowcast';
import { radarPositionOf, isCovered, kindAt, tracerFrom } from './radar-hour';
import type { HeldRun } from './store';

const NOT_LOOKED_AT = -1;

export function createScan(runs: HeldRun[], firstMinuteMs: number): RainScan {
  const unknown = timingOfRates([], firstMinuteMs);
  const scanners = runs.map((run) => ({ run, timingOf: scanRun(run, firstMinuteMs) }));
  return {
    timingAt(point) {
      for (const { run, timingOf } of scanners) {
        const position = radarPositionOf(run, point);
        const timing = isCovered(run, position) ? timingOf(position) : unknown;
        if (timing.outlook !== 'unknown') return timing;
      }
      return unknown;
    },
  };
}

function scanRun(run: HeldRun, firstMinuteMs: number) {
  const { tiles, levels } = run.field.stages[0]!;
  const tracer = tracerFrom(run, firstMinuteMs);
  const dry = timingOfRates(Array<number>(MINUTES_AHEAD).fill(0), firstMinuteMs);
  const eventful = new Int16Array(tiles.values.length).fill(NOT_LOOKED_AT);
  const timings = new Map<number, PrecipitationTiming>();

  return (position: Position): PrecipitationTiming => {
    const column = Math.floor(position.x / tiles.stride);
    const row = Math.floor(position.y / tiles.stride);
    const tile = row * tiles.columns + column;
    if (eventful[tile] === NOT_LOOKED_AT) eventful[tile] = tracer.eventfulStretches(column, row);
    if (eventful[tile] === 0) return dry;

    const cell = Math.floor(position.y) * levels.columns + Math.floor(position.x);
    if (!timings.has(cell)) {
      const rates = tracer.ratesAt(position, eventful[tile]);
      const isDry = rates.every((rate) => rate === 0);
      timings.set(cell, isDry ? dry : timingOfRates(rates, firstMinuteMs, () => kindAt(run, position)));
    }
    return timings.get(cell)!;
  };
}
