import { lt, sql } from 'drizzle-orm';
import { Gauge } from 'prom-client';
import { DAY_MS, HOUR_MS } from '@/core/time';
import type { Platform } from '@/server/platform/platform';
import { changedEvents, type Poll } from './advance';
import type { Board } from './board';
import type { AlertSource } from './source';
import { alertEvents, alertPolls } from './tables';

/** A nationwide list that has not changed for this long is stuck. */
const STUCK_AFTER_MS = 2 * HOUR_MS;
/** So that a notification tapped the next morning still opens. */
const ENDED_KEPT_MS = DAY_MS;

/** Gives the function that polls one source. `onChange` follows a poll that made or changed events. */
export function createPoller(platform: Platform, board: Board, onChange: () => Promise<unknown>) {
  const { db, clock, feedHealth, metrics } = platform;
  const unreadable = new Gauge({
    name: 'petrel_alert_records_skipped',
    help: "Records in a feed's last list that could not be read",
    labelNames: ['source'],
    registers: [metrics],
  });

  async function apply(poll: Poll) {
    const { situation } = await board.readAfresh();
    const known = situation.events.filter(({ source }) => source === poll.source);
    const changed = changedEvents(known, poll);
    if (changed.length > 0) {
      await db
        .insert(alertEvents)
        .values(changed.map((event) => ({ id: event.id, event, endedAt: event.endedAt })))
        .onConflictDoUpdate({
          target: alertEvents.id,
          set: {
            revision: sql`excluded.revision`,
            event: sql`excluded.event`,
            endedAt: sql`excluded.ended_at`,
          },
        });
      await db.delete(alertEvents).where(lt(alertEvents.endedAt, poll.at - ENDED_KEPT_MS));
    }
    if (poll.isGood) {
      const checked = { source: poll.source, checkedAt: poll.at };
      await db
        .insert(alertPolls)
        .values(checked)
        .onConflictDoUpdate({ target: alertPolls.source, set: checked });
    }
    await board.announce();
    if (changed.length > 0) await onChange();
  }

  return (source: AlertSource) =>
    feedHealth.watch(`${source.id}-alerts`, async () => {
      const { bulletins, issuedAt, skipped } = await source.list();
      unreadable.set({ source: source.id }, skipped);
      const at = clock.now();
      const isGood = at - (issuedAt ?? at) < STUCK_AFTER_MS;
      // Even an old list may hold a warning that we lack.
      await apply({ source: source.id, bulletins, at, isGood });
      if (!isGood) throw new Error('The list of alerts is out of date');
    });
}
