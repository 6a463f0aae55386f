import { json, pgTable, uuid } from 'drizzle-orm/pg-core';

/** A tracked storm or fire that is within its threshold of a place. */
export interface Crossing {
  hazardId: string;
  placeId: string;
  /** Places crossed together share it, and so share one notification. */
  ticket: string;
  atMs: number;
}

export const trackingCrossings = pgTable('tracking_crossings', {
  deviceId: uuid().primaryKey(),
  crossings: json().$type<Crossing[]>().notNull(),
});
