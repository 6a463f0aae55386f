import { lt, sql } from 'drizzle-orm';
import { Gauge } from 'prom-client';
import { DAY_MS, HOUR_MS } from '@/core/time';
import type { Platform } from '@/server/platform/platform';
import type { Push } from '@/server/push/push';
import { changedEvents, type Poll } from './advance';
import type { Board } from './board';
import { absorbedBy } from './identify';
import type { AlertSource, Listing } from './source';
import { alertEvents, alertPolls } from './tables';

/** A nationwide list that has not changed for this long is stuck. */
const STUCK_AFTER_MS = 2 * HOUR_MS;
/** So that a notification tapped the next morning still opens. */
const ENDED_KEPT_MS = DAY_MS;

function faultOf({ bulletins, issuedAt, skipped }: Listing, at: number): string | null {
  if (at - (issuedAt ?? at) >= STUCK_AFTER_MS) return 'The list of alerts is out of date';
  // More than the odd bad record means that new alerts come in another format.
  return skipped > 2 + bulletins.length / 20 ? `${skipped} alerts could not be read` : null;
}

/** Gives the function that polls one source. `onChange` follows a poll that made or changed events. */
export function createPoller(platform: Platform, board: Board, push: Push, onChange: () => Promise<unknown>) {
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
      await push.carryOver(
        changed.flatMap((event) =>
          absorbedBy(event, known, poll.at).map(({ id }) => ({ from: id, to: event.id })),
        ),
      );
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
      const listing = await source.list();
      unreadable.set({ source: source.id }, listing.skipped);
      const at = clock.now();
      const fault = faultOf(listing, at);
      // Even a faulty list may hold a warning that we lack.
      await apply({ ...listing, source: source.id, at, isGood: fault === null });
      if (fault) throw new Error(fault);
    });
}
