import { LRUCache } from 'lru-cache';
import type { ForecastSnapshot } from '@/core/forecast/snapshot';
import { floorTo, MINUTE_MS, type Clock } from '@/core/time';
import { preparedBytes, prepareJson, type PreparedJson } from '@/server/http/prepared-json';
import type { Cell } from './cell';
import type { Asker } from './outlooks';

const MEMORY_BYTES = 48 * 2 ** 20;

export type Replies = ReturnType<typeof createReplies>;

/** Each cell's snapshot as bytes ready to send, kept for the minute in which it was composed. */
export function createReplies(
  clock: Clock,
  compose: (cell: Cell, asker: Asker) => Promise<ForecastSnapshot>,
) {
  const ready = new LRUCache<string, { minuteMs: number; json: PreparedJson }>({
    maxSize: MEMORY_BYTES,
    sizeCalculation: ({ json }) => preparedBytes(json),
  });
  let underWay = new Map<string, Promise<PreparedJson>>();
  const thisMinute = () => floorTo(clock.now(), MINUTE_MS);
  const keyOf = (cell: Cell, asker: Asker) => (asker === 'person' ? cell.key : `${cell.key} ${asker}`);

  async function prepare(cell: Cell, asker: Asker): Promise<PreparedJson> {
    const [minuteMs, begunAmong, key] = [thisMinute(), underWay, keyOf(cell, asker)];
    try {
      const json = prepareJson(await compose(cell, asker));
      if (begunAmong === underWay) ready.set(key, { minuteMs, json });
      return json;
    } finally {
      begunAmong.delete(key);
    }
  }

  return {
    of(cell: Cell, asker: Asker): PreparedJson | Promise<PreparedJson> {
      const key = keyOf(cell, asker);
      const kept = ready.get(key);
      if (kept?.minuteMs === thisMinute()) return kept.json;
      const json = underWay.get(key) ?? prepare(cell, asker);
      underWay.set(key, json);
      return json;
    },

    forget(cell: Cell): void {
      ready.delete(keyOf(cell, 'person'));
      ready.delete(keyOf(cell, 'background'));
    },

    forgetAll(): void {
      ready.clear();
      underWay = new Map();
    },
  };
}
