import { setTimeout as sleep } from 'node:timers/promises';
import { and, lt, notInArray } from 'drizzle-orm';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/core/time';
import { simplifyForDrawing } from '@/server/geometry/polygons';
import type { Platform } from '@/server/platform/platform';
import { createPromptJob, type PromptJob } from '@/server/push/prompt-job';
import type { Board } from './board';
import type { AlertSource } from './source';
import { zoneOutlines } from './tables';

const SWEEP_MS = 10 * SECOND_MS;
const LOOK_AGAIN_MS = 200;
/** One alert's slow outlines can take only a few of the slots. */
const AT_ONCE = { forAnEvent: 3, inAll: 24 };
const FIRST_RETRY_MS = 15 * SECOND_MS;
const LONGEST_RETRY_MS = 5 * MINUTE_MS;
/** Zones are redrawn about twice a year. */
const KEPT_MS = 90 * DAY_MS;

/** Fetches the outlines that alerts lack, most dangerous alert first. */
export function createOutlineFetcher(
  platform: Platform,
  board: Board,
  sources: AlertSource[],
  onArrival: () => Promise<unknown>,
): PromptJob {
  const { db, clock, feedHealth, jobs } = platform;
  const failures = new Map<string, { waitMs: number; retryAt: number }>();

  async function fetchOutline(sourceId: string, zone: string) {
    try {
      const zones = sources.find(({ id }) => id === sourceId)?.zones;
      if (!zones) throw new Error('The source has no zones');
      const polygons = await feedHealth.watch(`${sourceId}-zones`, () => zones.outline(zone));
      await db
        .insert(zoneOutlines)
        .values({ zone, polygons, drawn: simplifyForDrawing(polygons), fetchedAt: clock.now() })
        .onConflictDoNothing();
      failures.delete(zone);
      await board.announce();
      await onArrival();
    } catch {
      const waitMs = Math.min((failures.get(zone)?.waitMs ?? 0) * 2 || FIRST_RETRY_MS, LONGEST_RETRY_MS);
      failures.set(zone, { waitMs, retryAt: clock.now() + waitMs });
    }
  }

  async function fetchMissing(stopping: AbortSignal) {
    const underWay = new Map<string, { eventId: string; finished: Promise<unknown> }>();
    const arrived = new Set<string>();
    const hasSlotFor = (eventId: string) =>
      underWay.size < AT_ONCE.inAll &&
      [...underWay.values()].filter((entry) => entry.eventId === eventId).length < AT_ONCE.forAnEvent;

    while (!stopping.aborted) {
      for (const { event, zone, shape } of (await board.read()).situation.pieces) {
        if (shape || !zone || underWay.has(zone) || arrived.has(zone)) continue;
        if ((failures.get(zone)?.retryAt ?? 0) > clock.now() || !hasSlotFor(event.id)) continue;
        const finished = fetchOutline(event.source, zone).then(() => {
          underWay.delete(zone);
          if (!failures.has(zone)) arrived.add(zone);
        });
        underWay.set(zone, { eventId: event.id, finished });
      }
      if (underWay.size === 0) return;
      await Promise.race([sleep(LOOK_AGAIN_MS), ...[...underWay.values()].map(({ finished }) => finished)]);
    }
  }

  jobs.cron('alerts-forget-outlines', '41 3 * * *', async () => {
    const inUse = (await board.read()).situation.pieces.flatMap(({ zone }) => zone ?? []);
    await db
      .delete(zoneOutlines)
      .where(
        and(
          lt(zoneOutlines.fetchedAt, clock.now() - KEPT_MS),
          notInArray(zoneOutlines.zone, [...new Set(inUse)]),
        ),
      );
  });
  return createPromptJob(platform, 'alerts-outlines', SWEEP_MS, fetchMissing);
}
