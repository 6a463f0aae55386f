import { sql } from 'drizzle-orm';
import { escapeIdentifier } from 'pg';
import type { Database, Transaction } from '@/server/db/connection';
import { errorCode } from '@/server/platform/error-code';
import type { Pack } from './pack';
import { gridRuns } from './tables';

/**
 * A run's data lies in tables of its own, one for each lifetime, so that each is dropped whole
 * with nothing left to vacuum. They have no parent table, whose lock would stall readers of other runs.
 */
export interface Shelf {
  runId: string;
  use: 'map' | 'early' | 'later' | 'series';
}

export interface PartAddress extends Shelf {
  pack: string;
  part: number;
}

export type ReadParts = (addresses: PartAddress[]) => Promise<Uint8Array[]>;

/** The run was dropped after its reader had looked it up. */
export class RunGone extends Error {
  constructor() {
    super('That run is no longer kept');
  }
}

const NO_SUCH_TABLE = '42P01';

export const shelfName = ({ runId, use }: Shelf): string => `${runId}/${use}`;
const tableOf = (shelf: Shelf) => `${gridRuns.schemaName}.${escapeIdentifier(shelfName(shelf))}`;

export async function createShelf(db: Database | Transaction, shelf: Shelf): Promise<void> {
  const table = tableOf(shelf);
  const { rows } = await db.execute(sql`select to_regclass(${table}) as found`);
  if (rows[0]?.found) return;
  // External storage skips a second compression, and lets a slice be read without the rest.
  await db.execute(
    sql.raw(`
      create table ${table} (name text primary key, offsets integer[] not null, data bytea not null);
      alter table ${table} alter data set storage external, alter offsets set storage main`),
  );
}

export async function dropShelf(db: Database | Transaction, shelf: Shelf): Promise<void> {
  await db.execute(sql.raw(`drop table if exists ${tableOf(shelf)}`));
}

export async function writePack(db: Database | Transaction, shelf: Shelf, name: string, pack: Pack) {
  await db.execute(sql`
    insert into ${sql.raw(tableOf(shelf))} values (${name}, ${sql.param(pack.offsets)}, ${pack.data})
    on conflict do nothing`);
}

async function select<Row extends object>(db: Database, text: string, values: unknown[], count: number) {
  const { rows } = await db.$client.query<Row>(text, values).catch((error: unknown) => {
    throw errorCode(error) === NO_SUCH_TABLE ? new RunGone() : error;
  });
  if (rows.length !== count) throw new RunGone();
  return rows;
}

export async function readPack(db: Database, shelf: Shelf, name: string): Promise<Pack> {
  return (
    await select<Pack>(db, `select offsets, data from ${tableOf(shelf)} where name = $1`, [name], 1)
  )[0]!;
}

/** Reads parts of any number of packs and shelves in one query. */
export async function readParts(db: Database, addresses: PartAddress[]): Promise<Uint8Array[]> {
  if (addresses.length === 0) return [];
  const tableOfEach = addresses.map(tableOf);
  const tables = [...new Set(tableOfEach)];
  const slices = tables.map(
    (table, shelf) => `
      select place, substring(data from offsets[part] + 1 for offsets[part + 1] - offsets[part]) as data
      from wanted join ${table} using (name) where shelf = ${shelf}`,
  );
  const rows = await select<{ place: string; data: Buffer }>(
    db,
    `with wanted (shelf, name, part, place) as (
      select * from unnest($1::integer[], $2::text[], $3::integer[]) with ordinality)
    ${slices.join(' union all ')}`,
    [
      tableOfEach.map((table) => tables.indexOf(table)),
      addresses.map(({ pack }) => pack),
      addresses.map(({ part }) => part + 1),
    ],
    addresses.length,
  );
  return rows.sort((a, b) => Number(a.place) - Number(b.place)).map(({ data }) => data);
}

/** Every shelf, with the disk space that it takes. */
export async function listShelves(db: Database): Promise<(Shelf & { bytes: number })[]> {
  const { rows } = await db.$client.query<Shelf & { bytes: number }>(
    `select split_part(relname, '/', 1) as "runId", split_part(relname, '/', 2) as use,
      coalesce(pg_total_relation_size(oid), 0)::float8 as bytes
    from pg_class where relnamespace = $1::regnamespace and relkind = 'r' order by oid`,
    [gridRuns.schemaName],
  );
  return rows;
}
