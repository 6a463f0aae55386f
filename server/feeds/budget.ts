import { setTimeout as sleep } from 'node:timers/promises';
import { eq, sql } from 'drizzle-orm';
import { Counter } from 'prom-client';
import { MINUTE_MS, SECOND_MS, toIso } from '@/core/time';
import { UNFLUSHED, type Database } from '@/server/db/connection';
import type { Platform } from '@/server/platform/platform';
import { feedBudgets } from '@/server/platform/tables';
import { FeedError } from './feed-error';
import type { FeedRequest } from './fetcher';

export const LONGEST_BUDGET_WAIT_MS = 5 * SECOND_MS;
const DEFAULT_PAUSE_MS = 10 * SECOND_MS;
const LONGEST_PAUSE_MS = 15 * MINUTE_MS;

function prepareTaking(db: Database) {
  const number = (name: string) => sql`${sql.placeholder(name)}::float8`;
  const countedAt = sql`clock_timestamp()`;
  const refill = sql`extract(epoch from ${countedAt} - ${feedBudgets.countedAt}) * ${number('perSecond')}`;
  const tokens = sql`least(${number('burst')}, ${feedBudgets.tokens} + ${refill}) - 1`;
  const paused = sql`${feedBudgets.pausedUntil} > ${sql.placeholder('heedsPauseAt')}`;
  return db
    .insert(feedBudgets)
    .values({ agency: sql.placeholder('agency'), tokens: sql`${number('burst')} - 1`, countedAt })
    .onConflictDoUpdate({
      target: feedBudgets.agency,
      set: { tokens, countedAt },
      setWhere: sql`${tokens} >= ${number('kept')} and (${paused}) is not true`,
    })
    .returning(UNFLUSHED)
    .prepare('take_budget_token');
}

/** Sends requests within each agency's token bucket, which all processes share. */
export function createBudget({ db, clock, metrics }: Platform) {
  const taking = prepareTaking(db);
  const spentUntil = new Map<string, number>();
  const requests = new Counter({
    name: 'petrel_agency_requests_total',
    help: 'Requests sent to each agency, and those withheld because its budget was spent',
    labelNames: ['agency', 'outcome'],
    registers: [metrics],
  });

  function withhold({ agency }: FeedRequest): never {
    requests.inc({ agency: agency.id, outcome: 'withheld' });
    throw new FeedError({ kind: 'budget', message: `The request budget for ${agency.id} is spent` });
  }

  async function takeToken({ agency, purpose }: FeedRequest): Promise<boolean> {
    const perSecond = agency.requestsPerMinute / 60;
    const burst = agency.burst ?? Math.ceil(perSecond);
    const kept = purpose === 'alerts' || purpose === 'alert-areas' ? 0 : burst * (agency.alertShare ?? 0);
    // Throttling that forecasts caused must not silence warnings.
    const heedsPauseAt = purpose === 'alerts' ? null : toIso(clock.now());
    return (await taking.execute({ agency: agency.id, perSecond, burst, kept, heedsPauseAt })).length === 1;
  }

  async function waitForToken(request: FeedRequest) {
    const giveUpAt = performance.now() + (request.purpose === 'person' ? 0 : LONGEST_BUDGET_WAIT_MS);
    while (!(await takeToken(request))) {
      spentUntil.set(request.agency.id, clock.now() + SECOND_MS);
      if (performance.now() >= giveUpAt) withhold(request);
      await sleep(100 + Math.random() * 200);
    }
  }

  async function pauseIfThrottled({ agency }: FeedRequest, error: unknown) {
    if (!(error instanceof FeedError)) return;
    const { status = 0, retryAfterMs = DEFAULT_PAUSE_MS } = error.failure;
    if (status !== 429 && !agency.throttleStatuses?.includes(status)) return;
    const pausedUntil = clock.now() + Math.min(retryAfterMs, LONGEST_PAUSE_MS);
    await db.update(feedBudgets).set({ pausedUntil }).where(eq(feedBudgets.agency, agency.id));
  }

  return {
    /** In a crowd most people find the budget spent. This tells them so without a query. */
    refuseIfJustSpent(request: FeedRequest): void {
      if (request.purpose === 'person' && clock.now() < (spentUntil.get(request.agency.id) ?? 0))
        withhold(request);
    },

    async spend<T>(request: FeedRequest, send: () => Promise<T>): Promise<T> {
      await waitForToken(request);
      requests.inc({ agency: request.agency.id, outcome: 'sent' });
      try {
        return await send();
      } catch (error) {
        await pauseIfThrottled(request, error);
        throw error;
      }
    },
  };
}
