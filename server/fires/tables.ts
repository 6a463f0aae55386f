import { boolean, json, pgTable, text } from 'drizzle-orm/pg-core';
import type { GrowthPoint, Perimeter } from '@/core/fires/fire';
import type { SmokeDensity } from '@/core/fires/smoke';
import type { FireChange, FireStatus } from '@/core/fires/status';
import type { Polygons } from '@/core/shapes';
import { instant } from '@/server/db/columns';
import type { Counted } from '@/server/tracking/change';
import type { Incident } from './source';

export const fires = pgTable('fires', {
  id: text().primaryKey(),
  incident: json().$type<Incident>().notNull(),
  perimeter: json().$type<Perimeter>(),
  growth: json().$type<GrowthPoint[]>().notNull(),
  status: json().$type<FireStatus>().notNull(),
  change: json().$type<Counted<FireChange>>(),
  active: boolean().notNull(),
  firstSeenAt: instant().notNull(),
  missingSince: instant(),
});
export type FireRecord = typeof fires.$inferSelect;

export const smokePlumes = pgTable('smoke_plumes', {
  density: text().$type<SmokeDensity>().notNull(),
  observedAt: instant().notNull(),
  outline: json().$type<Polygons>().notNull(),
});
