import type { Coordinates } from '@/core/geo';
import { HOUR_MS, SECOND_MS } from '@/core/time';
import type { Platform } from '@/server/platform/platform';
import { complete } from './complete';
import { hourValue, type HourlySeries } from './series';
import type { ForecastSource } from './source';

export interface Answer {
  sourceId: string;
  fetchedAt: number;
  series: HourlySeries;
}

export interface Gathered {
  answers: Answer[];
  /** Whether every source that was asked has answered. */
  isWhole: boolean;
}

/** How long a slow source is waited for when there is something else to answer with. */
const PATIENCE_MS = 0.8 * SECOND_MS;
/** How long when there is not: a little less than the phone waits. */
const LONGEST_WAIT_MS = 8 * SECOND_MS;

export const hasForecast = (answers: Answer[], nowMs: number): boolean =>
  answers.some(({ series }) => hourValue(series, 'tempC', nowMs + HOUR_MS) !== null);

/**
 * Asks the sources side by side. One that fails, or sends an older run than before, keeps its earlier answer.
 * `soon` does not wait for stragglers, and `atLast` does.
 */
export function gather(
  { clock, feedHealth, log }: Platform,
  everySource: ForecastSource[],
  point: Coordinates,
  earlier: Answer[],
): { soon: Promise<Gathered>; atLast: Promise<Gathered> } {
  const sources = everySource.filter((source) => source.appliesTo?.(point) ?? true);
  // A run that is misdated in the future would otherwise shut out every true one.
  const kept = earlier.filter(({ series }) => series.issuedAt <= clock.now() + HOUR_MS);
  const answers = new Map(kept.map((answer) => [answer.sourceId, answer]));
  let unanswered = sources.length;
  const soFar = () => ({ answers: [...answers.values()], isWhole: unanswered === 0 });

  async function ask(source: ForecastSource) {
    const sourceId = source.credit.id;
    const read = () => source.forecast(point);
    const series = await (source.spendsBudget ? feedHealth.watch(sourceId, read) : read());
    const fetchedAt = (await source.lastFetchedAt?.()) ?? clock.now();
    unanswered -= 1;
    if (series && series.issuedAt >= (answers.get(sourceId)?.series.issuedAt ?? -Infinity))
      answers.set(sourceId, { sourceId, fetchedAt, series: complete(series) });
  }

  const asks = sources.map((source) =>
    ask(source).catch((err: unknown) => {
      // An agency's failure is already in its feed's health record.
      if (!source.spendsBudget)
        log.error({ err, source: source.credit.id }, 'a stored model could not be read');
    }),
  );
  const atLast = Promise.all(asks).then(soFar);

  const soon = new Promise<Gathered>((resolve) => {
    const answerIfAble = () => hasForecast(soFar().answers, clock.now()) && resolve(soFar());
    const patience = setTimeout(() => {
      answerIfAble();
      for (const pending of asks) void pending.then(answerIfAble);
    }, PATIENCE_MS);
    const deadline = setTimeout(() => resolve(soFar()), LONGEST_WAIT_MS).unref();
    void atLast.then((gathered) => {
      clearTimeout(patience);
      clearTimeout(deadline);
      resolve(gathered);
    });
  });
  return { soon, atLast };
}
