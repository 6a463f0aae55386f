import { setImmediate as nextTurn } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { MINUTE_MS } from '@/core/time';
import { isDatabaseUnavailable } from '@/server/db/errors';
import type { Places } from '@/server/places/places';
import type { Platform } from '@/server/platform/platform';
import type { Scoring } from '@/server/scoring/scoring';
import type { Cell } from './cell';
import { gather, hasForecast, type Answer, type Gathered } from './gather';
import { makeOutlook, outlookBytes, type CellOutlook } from './outlook';
import { createOutlookStore, type KeptOutlook } from './outlook-store';
import type { ForecastSource } from './source';

/** Only a `person` spends the agencies' request budgets. */
export type Asker = 'person' | 'background';

export const OUTLOOKS_EXPIRED = 'outlooks-expired';

const FRESH_MS = 10 * MINUTE_MS;
const RETRY_FAILED_AFTER_MS = MINUTE_MS;
const TOWN_HEIGHT_SERVES_KM = 2;
const MEMORY_BYTES = 96 * 2 ** 20;

interface Outlooks {
  /** Null when no source has anything for the cell. */
  of(cell: Cell, asker: Asker): Promise<CellOutlook | null>;
  expire(): Promise<void>;
}

interface Needs {
  sources: ForecastSource[];
  places: Pick<Places, 'nearestTown'>;
  scoring: Scoring;
  /** Called when a slow source has been blended in, after the answer went out without it. */
  onLateSource(cell: Cell): void;
}

/** Each cell's outlook: from this process's memory, else PostgreSQL, else blended anew. */
export function createOutlooks(
  platform: Platform,
  { sources, places, scoring, onLateSource }: Needs,
): Outlooks {
  const { clock, signals, log } = platform;
  const store = createOutlookStore(platform.db);
  const memory = new LRUCache<string, KeptOutlook>({
    maxSize: MEMORY_BYTES,
    sizeCalculation: ({ outlook }) => outlookBytes(outlook),
  });
  const sourcesFor = { person: sources, background: sources.filter(({ spendsBudget }) => !spendsBudget) };
  const underWay = new Map<string, Promise<CellOutlook | null>>();
  const saving = new Set<Promise<unknown>>();
  /** Work begun in an earlier generation still answers its asker, but is not kept. */
  let generation = 0;

  function isFresh({ outlook, askAgainAt }: KeptOutlook, asker: Asker): boolean {
    const ageMs = clock.now() - outlook.blendedAt;
    return Math.abs(ageMs) < FRESH_MS && (asker === 'background' || clock.now() < askAgainAt);
  }

  async function heightOf(cell: Cell, answers: Answer[]): Promise<number | null> {
    const stated = answers.flatMap(({ series }) => series.elevationM ?? []);
    if (stated.length > 0) return stated.reduce((sum, metres) => sum + metres) / stated.length;
    const town = await places.nearestTown(cell);
    return town && town.distanceKm <= TOWN_HEIGHT_SERVES_KM ? town.elevationM : null;
  }

  function saveLater(save: () => Promise<void>) {
    const saved = nextTurn()
      .then(save)
      .catch((err: unknown) => log.warn({ err }, 'a forecast could not be saved'))
      .finally(() => saving.delete(saved));
    saving.add(saved);
  }

  async function refresh(cell: Cell, asker: Asker): Promise<CellOutlook | null> {
    const begunIn = generation;
    const [stored, skill] = await Promise.all([store.read(cell.key), scoring.skillAt(cell)]);
    if (stored && isFresh(stored, 'person')) {
      if (begunIn === generation) memory.set(cell.key, stored);
      return stored.outlook;
    }
    const earlier = (stored ?? memory.peek(cell.key))?.outlook;

    async function blend({ answers, isWhole }: Gathered): Promise<CellOutlook | null> {
      const nowMs = clock.now();
      if (!hasForecast(answers, nowMs)) return null;
      const elevationM = await heightOf(cell, answers);
      const outlook = makeOutlook({ point: cell, nowMs, sources, answers, elevationM, skill, earlier });
      if (begunIn !== generation) return outlook;
      if (asker === 'person') {
        const kept = { outlook, askAgainAt: nowMs + (isWhole ? FRESH_MS : RETRY_FAILED_AFTER_MS) };
        memory.set(cell.key, kept);
        saveLater(() => store.write(cell.key, kept));
      } else if ((memory.peek(cell.key)?.askAgainAt ?? 0) <= nowMs) {
        memory.set(cell.key, { outlook, askAgainAt: 0 });
      }
      return outlook;
    }

    const { soon, atLast } = gather(platform, sourcesFor[asker], cell, earlier?.answers ?? []);
    const first = await soon;
    const outlook = await blend(first);
    atLast
      .then(async (last) => {
        const hasNews = last.answers.some((answer) => !first.answers.includes(answer));
        const final = hasNews ? await blend(last) : outlook;
        if (hasNews) onLateSource(cell);
        if (final && asker === 'person' && begunIn === generation) saveLater(() => scoring.note(cell, final));
      })
      .catch((err: unknown) => log.error({ err }, 'a late source could not be blended'));
    return outlook;
  }

  signals.on(OUTLOOKS_EXPIRED, () => {
    generation += 1;
    memory.clear();
  });
  platform.jobs.cron('trim-outlooks', '7,37 * * * *', () => store.trim(clock.now()));
  platform.onStop(() => {
    generation += 1;
    return Promise.all(saving);
  });

  return {
    async of(cell, asker) {
      const kept = memory.get(cell.key);
      if (kept && isFresh(kept, asker)) return kept.outlook;
      const key = `${generation} ${asker} ${cell.key}`;
      const outlook = underWay.get(key) ?? refresh(cell, asker).finally(() => underWay.delete(key));
      underWay.set(key, outlook);
      return outlook.catch((error: unknown) => {
        // While the database is away, what this process remembers is served with its age.
        if (kept && isDatabaseUnavailable(error) && hasForecast(kept.outlook.answers, clock.now()))
          return kept.outlook;
        throw error;
      });
    },

    async expire() {
      generation += 1;
      await Promise.all(saving);
      await store.expireAll();
      await signals.send(OUTLOOKS_EXPIRED);
    },
  };
}
