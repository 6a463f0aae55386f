import { boolean, doublePrecision, integer, jsonb, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { bytes, instant } from '@/server/db/columns';
import type { FeedFailure } from '@/server/feeds/feed-error';

export const dataSet = pgTable('data_set', {
  onlyRow: boolean().primaryKey().default(true),
  name: text().notNull(),
});

export const jobRuns = pgTable('job_runs', {
  name: text().primaryKey(),
  startedAt: timestamp({ withTimezone: true }).notNull(),
});

export const feedBudgets = pgTable('feed_budgets', {
  agency: text().primaryKey(),
  tokens: doublePrecision().notNull(),
  countedAt: timestamp({ withTimezone: true }).notNull(),
  pausedUntil: instant(),
});

export const feedReplies = pgTable('feed_replies', {
  url: text().primaryKey(),
  body: bytes(),
  etag: text(),
  lastModified: text(),
  freshUntil: instant(),
  askedAt: instant().notNull(),
  failure: jsonb().$type<FeedFailure>(),
  failuresInARow: integer().notNull().default(0),
  retryAt: instant(),
  leasedUntil: timestamp({ withTimezone: true }),
});

export const feedHealth = pgTable('feed_health', {
  feed: text().primaryKey(),
  lastSuccessAt: instant(),
  lastErrorAt: instant(),
  lastError: text(),
});
