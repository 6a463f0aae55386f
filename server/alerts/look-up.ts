import { setTimeout as sleep } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { worstFirst } from '@/core/alerts/severity';
import type { Coordinates } from '@/core/geo';
import { MINUTE_MS, SECOND_MS, toIso, type Clock } from '@/core/time';
import type { Push } from '@/server/push/push';
import type { Board } from './board';
import type { AlertSource } from './source';

/** A feed counts as down once it has missed this many polls. */
const POLLS_TO_UNAVAILABLE = 4;
const LONGEST_ZONE_WAIT_MS = 2 * SECOND_MS;
const ZONE_CACHE_BYTES = 8 * 2 ** 20;
const BYTES_AN_ENTRY = 400;

export const isUp = (source: AlertSource, checkedAt: number | undefined, nowMs: number): boolean =>
  checkedAt !== undefined && nowMs - checkedAt <= source.pollEveryMs * POLLS_TO_UNAVAILABLE;

export type LookUp = ReturnType<typeof createLookUp>;

/** What is in force at a point, and how far that answer can be trusted. */
export function createLookUp(clock: Clock, board: Board, sources: AlertSource[], push: Push) {
  const knownZones = new LRUCache<string, string[]>({
    maxSize: ZONE_CACHE_BYTES,
    sizeCalculation: () => BYTES_AN_ENTRY,
    ttl: 30 * MINUTE_MS,
  });

  async function zonesAt(point: Coordinates, find: (point: Coordinates) => Promise<string[] | null>) {
    const key = `${point.lat},${point.lon}`;
    const known = knownZones.get(key);
    if (known) return known;
    const found = find(point).then(async (zones) => {
      if (!zones) return undefined;
      await push.noteZones(point, zones);
      knownZones.set(key, zones);
      return zones;
    });
    return Promise.race([
      found.catch(() => undefined),
      sleep(LONGEST_ZONE_WAIT_MS, undefined, { ref: false }),
    ]);
  }

  /** Only a person who is looking may spend the agency's budget, and only while outlines are missing. */
  return async function lookUp(point: Coordinates, asker: 'person' | 'background') {
    const { situation, checkedAt } = await board.read();
    const now = clock.now();
    const source = sources.find((candidate) => candidate.covers(point));
    const lacksOutlines = source !== undefined && situation.lacksOutlines.has(source.id);
    const zones =
      source?.zones &&
      (await zonesAt(point, lacksOutlines && asker === 'person' ? source.zones.lookUp : source.zones.peek));
    const lastCheck = source && checkedAt.get(source.id);
    return {
      pieces: situation.at(point, now, zones).sort((a, b) => worstFirst(a.part, b.part)),
      coverage: {
        covered: source !== undefined,
        available:
          source !== undefined && isUp(source, lastCheck, now) && (!lacksOutlines || zones !== undefined),
        checkedAt: lastCheck === undefined ? null : toIso(lastCheck),
        agency: source?.agency ?? null,
      },
    };
  };
}
