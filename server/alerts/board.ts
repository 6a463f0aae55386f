import { inArray, sql } from 'drizzle-orm';
import type { Platform } from '@/server/platform/platform';
import type { AlertEvent } from './event';
import { shapeOf, Situation, type Shape } from './situation';
import { alertEvents, alertPolls, zoneOutlines } from './tables';

interface Reading {
  /** The same object for as long as no event or outline changes. */
  situation: Situation;
  /** Each source's last good poll. */
  checkedAt: Map<string, number>;
}

/** This process's copy of the alerts that all processes share. */
export interface Board {
  read(): Promise<Reading>;
  /** Asks the database even if no signal has come, for a caller that must not miss one still on its way. */
  readAfresh(): Promise<Reading>;
  /** Tells every process that the tables have changed. */
  announce(): Promise<void>;
}

const CHANGED = 'alerts-changed';

export function createBoard({ db, signals }: Platform): Board {
  const stored = new Map<string, { revision: number; event: AlertEvent }>();
  const outlines = new Map<string, Shape>();
  let situation = new Situation([], outlines);
  let reading: Promise<Reading> | undefined;
  let lastLoad: Promise<unknown> = Promise.resolve();
  let changed = false;

  async function loadEvents() {
    const { id, revision, event } = alertEvents;
    const rows = await db.select({ id, revision }).from(alertEvents);
    const present = new Set(rows.map((row) => row.id));
    for (const known of stored.keys()) if (!present.has(known)) changed = stored.delete(known);

    const stale = rows.filter((row) => stored.get(row.id)?.revision !== row.revision).map((row) => row.id);
    if (stale.length === 0) return;
    for (const row of await db.select({ id, revision, event }).from(alertEvents).where(inArray(id, stale))) {
      stored.set(row.id, row);
    }
    changed = true;
  }

  /** Only the outlines that events name are held. */
  async function loadOutlines(events: AlertEvent[]) {
    const named = new Set(
      events.flatMap(({ parts }) => parts.flatMap((part) => (part.polygons ? [] : part.zones))),
    );
    for (const zone of outlines.keys()) if (!named.has(zone)) outlines.delete(zone);
    const missing = [...named].filter((zone) => !outlines.has(zone));
    if (missing.length === 0) return;
    for (const row of await db
      .select()
      .from(zoneOutlines)
      .where(sql`zone = any(${sql.param(missing)})`)) {
      outlines.set(row.zone, shapeOf(row.polygons, row.drawn));
      changed = true;
    }
  }

  async function load(): Promise<Reading> {
    // Read first, so that a poll's time never vouches for events older than that poll.
    const polls = await db.select().from(alertPolls);
    await loadEvents();
    const events = [...stored.values()].map(({ event }) => event);
    await loadOutlines(events);
    if (changed) situation = new Situation(events, outlines);
    changed = false;
    return { situation, checkedAt: new Map(polls.map(({ source, checkedAt }) => [source, checkedAt])) };
  }

  const forget = () => void (reading = undefined);
  function readAfresh() {
    const next = lastLoad.then(load);
    lastLoad = next.catch(forget);
    return (reading = next);
  }

  signals.on(CHANGED, forget);
  return { readAfresh, read: () => reading ?? readAfresh(), announce: () => signals.send(CHANGED) };
}
