import { bigserial, boolean, integer, jsonb, pgSchema, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '@/server/db/columns';
import type { GridGeometry } from './geometry';
import type { ProductId } from './products';
import type { MapVariable, SeriesVariable } from './variables';

/** Holds the runs' own tables, which come and go with them: see shelves.ts. */
export const gridRuns = pgSchema('grid_runs');

const runColumns = {
  product: text().$type<ProductId>().notNull(),
  edition: text().notNull(),
  runAt: instant().notNull(),
  endsAt: instant().notNull(),
  geometry: jsonb().$type<GridGeometry>().notNull(),
};

export const gridSteps = pgTable('grid_steps', {
  id: text().primaryKey(),
  sequence: bigserial({ mode: 'number' }),
  runId: text().notNull(),
  ...runColumns,
  validAt: instant().notNull(),
  storedAt: instant().notNull(),
  planes: jsonb().$type<MapVariable[]>().notNull(),
  /** The variables that wait to be put in order of time. */
  staged: jsonb().$type<SeriesVariable[]>().notNull(),
  stagedOn: text().$type<'early' | 'later'>(),
  hasGround: boolean().notNull(),
});

export const gridSeries = pgTable('grid_series', {
  runId: text().primaryKey(),
  ...runColumns,
  variables: jsonb().$type<SeriesVariable[]>().notNull(),
  steps: jsonb().$type<{ validAt: number; runAt: number }[]>().notNull(),
  cellsPerChunk: integer().notNull(),
});

export type StoredStep = typeof gridSteps.$inferSelect;
export type StoredSeries = typeof gridSeries.$inferSelect;
