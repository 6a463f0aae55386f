import { createTidePredictor } from '@neaps/tide-predictor';
import { roundTo } from '@/core/numbers';
import { CURVE_STEP_MS, type TidePoint } from '@/core/tides/curve';
import { DAY_MS, floorTo, MINUTE_MS, SECOND_MS } from '@/core/time';
import { createThreadPool } from '@/server/platform/threads';
import type { Harmonics, ListedStation, Predicted, Span, TideProvider } from '@/server/tides/source';

const toPoint = (time: Date, level: number, type: TidePoint['type']): TidePoint => ({
  timeMs: floorTo(time.getTime() + MINUTE_MS / 2, MINUTE_MS),
  heightM: roundTo(level, 3),
  type,
});

/** A subordinate station's offsets can swap a shallow high and low; of two alike in a row, the greater stands. */
function alternating(turns: TidePoint[]): TidePoint[] {
  const kept: TidePoint[] = [];
  for (const turn of turns) {
    const last = kept.at(-1);
    const goesFurther = !last || (turn.heightM - last.heightM) * (turn.type === 'H' ? 1 : -1) > 0;
    if (!goesFurther || turn.timeMs <= (last?.timeMs ?? 0)) continue;
    if (last?.type === turn.type) kept.pop();
    kept.push(turn);
  }
  return kept;
}

export function predictFromHarmonics(harmonics: Harmonics, { fromMs, toMs }: Span): Predicted {
  const { constituents, datum, meanLevelAboveDatumM, offsets, credit } = harmonics;
  const predictor = createTidePredictor(
    constituents.map(([name, amplitude, phase]) => ({ name, amplitude, phase })),
    // The library's default threshold drops single turns, which leaves two highs in a row.
    { offset: meanLevelAboveDatumM, prominenceThreshold: 0 },
  );
  const days = { start: new Date(floorTo(fromMs - DAY_MS, DAY_MS)), end: new Date(toMs + DAY_MS) };
  const turns = predictor.getExtremesPrediction({ ...days, offsets });
  const curve = offsets
    ? null
    : predictor.getTimelinePrediction({ ...days, timeFidelity: CURVE_STEP_MS / SECOND_MS });
  return {
    datum,
    turns: alternating(turns.map(({ time, level, high }) => toPoint(time, level, high ? 'H' : 'L'))),
    curve: curve && curve.map(({ time, level }) => toPoint(time, level, null)),
    credit: `Calculated by Petrel from harmonic constants: ${credit}`,
  };
}

const predict = async ({ harmonics }: ListedStation, span: Span) => predictFromHarmonics(harmonics!, span);

export const harmonicProvider: TideProvider = {
  id: 'harmonic-tides',
  /** The package takes 100 MB once loaded, so it is read on a thread that then ends. */
  async stations() {
    const thread = createThreadPool<null, ListedStation[]>(import.meta.url, 'tide-stations', {
      minThreads: 0,
      maxThreads: 1,
    });
    try {
      return { records: await thread.run(null), skipped: 0 };
    } finally {
      await thread.destroy();
    }
  },
  covers: ({ harmonics }) => harmonics !== null,
  predict,
  recall: predict,
};
