import { LRUCache } from 'lru-cache';
import { floorTo, MINUTE_MS, type Clock } from '@/core/time';
import { Problem } from '@/server/http/problem';
import type { Cell } from './cell';
import type { Asker } from './outlooks';

/** A few seconds' work. A phone would rather ask again than wait behind a longer queue. */
const MOST_UNDER_WAY = 500;

interface Contents<Value> {
  make(cell: Cell, asker: Asker): Promise<Value>;
  bytesOf(value: Value): number;
  mostBytes: number;
}

/** Something made from each cell's snapshot, kept for the minute in which that was composed. */
export function createMinuteCache<Value>(clock: Clock, { make, bytesOf, mostBytes }: Contents<Value>) {
  const ready = new LRUCache<string, { minuteMs: number; value: Value }>({
    maxSize: mostBytes,
    sizeCalculation: ({ value }) => bytesOf(value),
  });
  const underWay = new Map<string, Promise<Value>>();
  const thisMinute = () => floorTo(clock.now(), MINUTE_MS);
  const keyOf = (cell: Cell, asker: Asker) => (asker === 'person' ? cell.key : `${cell.key} ${asker}`);

  /** What was forgotten while under way still answers its askers, but is not kept. */
  function prepare(key: string, making: Promise<Value>): Promise<Value> {
    const minuteMs = thisMinute();
    const prepared: Promise<Value> = making
      .then((value) => {
        if (underWay.get(key) === prepared) ready.set(key, { minuteMs, value });
        return value;
      })
      .finally(() => underWay.get(key) === prepared && underWay.delete(key));
    underWay.set(key, prepared);
    return prepared;
  }

  return {
    of(cell: Cell, asker: Asker): Value | Promise<Value> {
      const key = keyOf(cell, asker);
      const kept = ready.get(key);
      if (kept?.minuteMs === thisMinute()) return kept.value;
      if (underWay.size >= MOST_UNDER_WAY && !underWay.has(key))
        throw new Problem(503, 'The server is busy. Try again shortly.');
      return underWay.get(key) ?? prepare(key, make(cell, asker));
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
