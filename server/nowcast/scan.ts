import { MINUTES_AHEAD } from '@/core/precipitation/minutes';
import { timingOfRates, type PrecipitationTiming } from '@/core/precipitation/timing';
import type { Position } from './kernels/mesh';
import type { RainScan } from './nowcast';
import { cellCentre, isCovered, kindAt, tracerFrom } from './radar-hour';
import type { HeldRun } from './store';

export function createScan(runs: HeldRun[], firstMinuteMs: number): RainScan {
  const unknown = timingOfRates([], firstMinuteMs);
  const scanners = runs.map((run) => ({ run, timingOf: scanRun(run, firstMinuteMs) }));
  return {
    timingAt(point) {
      for (const { run, timingOf } of scanners) {
        const position = cellCentre(run, point);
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
  const staysDry = new Map<number, boolean>();
  const timings = new Map<number, PrecipitationTiming>();

  return (position: Position): PrecipitationTiming => {
    const column = Math.floor(position.x / tiles.stride);
    const row = Math.floor(position.y / tiles.stride);
    const tile = row * tiles.columns + column;
    if (!staysDry.has(tile)) staysDry.set(tile, tracer.tileStaysDry(column, row));
    if (staysDry.get(tile)) return dry;

    const cell = Math.floor(position.y) * levels.columns + Math.floor(position.x);
    if (!timings.has(cell)) {
      const rates = tracer.ratesAt(position);
      const isDry = rates.every((rate) => rate === 0);
      timings.set(cell, isDry ? dry : timingOfRates(rates, firstMinuteMs, () => kindAt(run, position)));
    }
    return timings.get(cell)!;
  };
}
