import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { toIso } from '@/core/time';
import type { Database, Transaction } from '@/server/db/connection';
import type { RegisteredPosition } from './positions';

export interface PushRecord {
  deviceId: string;
  key: string;
  placeId: string;
  rank: number;
  forgetAt: number;
}

export const recordName = ({ deviceId, placeId, key }: Omit<PushRecord, 'rank' | 'forgetAt'>): string =>
  `${deviceId}${placeId} ${key}`;

/**
 * Writes the records, and names those that are news: unknown, forgotten or of a higher rank.
 * The rows' locks decide between workers, and are taken in one order so that none deadlock.
 */
export async function writeRecords(
  db: Database | Transaction,
  records: PushRecord[],
  nowMs: number,
): Promise<Set<string>> {
  const call = randomUUID();
  const isNews = sql`(excluded.rank > known.rank or known.forget_at <= ${toIso(nowMs)})`;
  const { rows } = await db.execute<{ name: string }>(sql`
    with written as (
      insert into push_records as known (device_id, key, place_id, rank, forget_at, told_in)
      select distinct on (1, 2, 3) "deviceId", key, "placeId", rank, to_timestamp("forgetAt" / 1000), ${call}::uuid
      from json_to_recordset(${JSON.stringify(records)})
        as given("deviceId" uuid, key text, "placeId" text, rank int, "forgetAt" float8)
      order by 1, 2, 3, rank desc
      on conflict (device_id, key, place_id) do update set
        told_in = case when ${isNews} then excluded.told_in else known.told_in end,
        rank = case when ${isNews} then excluded.rank else known.rank end,
        forget_at = greatest(excluded.forget_at, known.forget_at)
      where ${isNews} or excluded.forget_at > known.forget_at
      returning device_id, key, place_id, told_in)
    select device_id || place_id || ' ' || key as name from written where told_in = ${call}`);
  return new Set(rows.map(({ name }) => name));
}

/** Prolongs those of the records that are still remembered, and writes no others. */
export async function prolongRecords(db: Database, records: PushRecord[], nowMs: number): Promise<void> {
  if (records.length === 0) return;
  await db.execute(sql`
    update push_records known set forget_at = to_timestamp("forgetAt" / 1000)
    from json_to_recordset(${JSON.stringify(records)})
      as given("deviceId" uuid, key text, "placeId" text, "forgetAt" float8)
    where (device_id, known.key, place_id) = ("deviceId", given.key, "placeId")
      and forget_at > ${toIso(nowMs)} and forget_at < to_timestamp("forgetAt" / 1000)`);
}

export interface Renaming {
  from: string;
  to: string;
}

/** Copies records to another key, except those whose message has yet to be sent. */
export async function copyRecords(db: Database, renamings: Renaming[]): Promise<void> {
  if (renamings.length === 0) return;
  await db.execute(sql`
    with given as (select * from json_to_recordset(${JSON.stringify(renamings)}) as given("from" text, "to" text)),
    heard as (
      select device_id, key, "to" from push_records join given on key = "from"
      except select device_id, key, "to" from push_outbox join given on key = "from")
    insert into push_records as known (device_id, key, place_id, rank, forget_at, told_in)
    select distinct on (1, 2, 3) device_id, "to", place_id, rank, forget_at, told_in
    from heard join push_records using (device_id, key)
    order by 1, 2, 3, rank desc
    on conflict (device_id, key, place_id) do update set rank = excluded.rank where excluded.rank > known.rank`);
}

/** Writes or prolongs a record of the lowest rank for the place at each position. */
export async function writeRecordsAt(
  db: Database,
  positions: RegisteredPosition[],
  key: string,
  forgetAt: number,
): Promise<void> {
  if (positions.length === 0) return;
  const given = positions.map(({ deviceId, lat, lon }) => ({ id: deviceId, lat, lon }));
  await db.execute(sql`
    insert into push_records as known (device_id, key, place_id, rank, forget_at, told_in)
    select distinct id, ${key}::text, place_id, 0, ${toIso(forgetAt)}::timestamptz, ${randomUUID()}::uuid
    from json_to_recordset(${JSON.stringify(given)}) as given(id uuid, lat float8, lon float8)
    join device_places place on (place.device_id, place.lat, place.lon) = (id, given.lat, given.lon)
    order by 1, 2, 3
    on conflict (device_id, key, place_id) do update set forget_at = excluded.forget_at
    where excluded.forget_at > known.forget_at`);
}
