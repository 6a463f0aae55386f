import { LRUCache } from 'lru-cache';
import type { ForecastSnapshot } from '@/core/forecast/snapshot';
import { floorTo, MINUTE_MS, type Clock } from '@/core/time';
import { preparedBytes, prepareJson, type PreparedJson } from '@/server/http/prepared-json';
import { Problem } from '@/server/http/problem';
import type { Cell } from './cell';
import type { Asker } from './outlooks';

const MEMORY_BYTES = 48 * 2 ** 20;
/** A few seconds' work. A longer queue would hold up warnings, which share the database's connections. */
const MOST_UNDER_WAY = 500;

/** Each cell's snapshot as bytes ready to send, kept for the minute in which it was composed. */
export function createReplies(
  clock: Clock,
  compose: (cell: Cell, asker: Asker) => Promise<ForecastSnapshot>,
) {
  const ready = new LRUCache<string, { minuteMs: number; json: PreparedJson }>({
    maxSize: MEMORY_BYTES,
    sizeCalculation: ({ json }) => preparedBytes(json),
  });
  const underWay = new Map<string, Promise<PreparedJson>>();
  const thisMinute = () => floorTo(clock.now(), MINUTE_MS);
  const keyOf = (cell: Cell, asker: Asker) => (asker === 'person' ? cell.key : `${cell.key} ${asker}`);

  /** What was forgotten while under way still answers its askers, but is not kept. */
  function prepare(key: string, snapshot: Promise<ForecastSnapshot>): Promise<PreparedJson> {
    const minuteMs = thisMinute();
    const prepared: Promise<PreparedJson> = snapshot
      .then((composed) => {
        const json = prepareJson(composed);
        if (underWay.get(key) === prepared) ready.set(key, { minuteMs, json });
        return json;
      })
      .finally(() => underWay.get(key) === prepared && underWay.delete(key));
    underWay.set(key, prepared);
    return prepared;
  }

  return {
    of(cell: Cell, asker: Asker): PreparedJson | Promise<PreparedJson> {
      const key = keyOf(cell, asker);
      const kept = ready.get(key);
      if (kept?.minuteMs === thisMinute()) return kept.json;
      if (underWay.size >= MOST_UNDER_WAY && !underWay.has(key))
        throw new Problem(503, 'The server is busy. Try again shortly.');
      return underWay.get(key) ?? prepare(key, compose(cell, asker));
    },

    forget(cell: Cell): void {
      for (const key of [keyOf(cell, 'person'), keyOf(cell, 'background')]) {
        ready.delete(key);
        underWay.delete(key);
      }
    },

    forgetAll(): void {
      ready.clear();
      underWay.clear();
    },
  };
}
