import { bigserial, json, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '@/server/db/columns';
import type { Polygon } from '@/server/geometry/polygons';
import type { AlertEvent } from './event';

export const alertEvents = pgTable('alert_events', {
  id: text().primaryKey(),
  /** Changes with `event`, so that a process reads only what it lacks. */
  revision: bigserial({ mode: 'number' }),
  event: json().$type<AlertEvent>().notNull(),
  endedAt: instant(),
  /** The steps that the matcher has finished, so that another worker can take over. */
  done: text().array().notNull().default([]),
});

export const alertPolls = pgTable('alert_polls', {
  source: text().primaryKey(),
  checkedAt: instant().notNull(),
});

export const zoneOutlines = pgTable('zone_outlines', {
  zone: text().primaryKey(),
  polygons: json().$type<Polygon[]>().notNull(),
  drawn: json().$type<Polygon[]>().notNull(),
  fetchedAt: instant().notNull(),
});
