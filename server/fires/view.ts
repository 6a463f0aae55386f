import { inArray, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { Database } from '@/server/db/connection';
import { prepareLargeJson } from '@/server/http/prepared-json';
import { describeArea } from '@/server/places/areas';
import type { Platform } from '@/server/platform/platform';
import { createFeedView } from '@/server/tracking/feed-view';
import { createNameSearch } from '@/server/tracking/name-search';
import { overviewOf, prepareFire, type ActiveFire } from './active-fires';
import { summaryOf } from './record';
import type { Incident } from './source';
import { fires, type FireRecord } from './tables';

export const FIRE_FEED = 'fires';
export const PERIMETER_FEED = 'fire-perimeters';

export type FireView = ReturnType<typeof createFireView>;

const weightOf = ({ incident }: FireRecord) => (incident.kind === 'prescribed' ? -1 : (incident.acres ?? 0));

const searchText = ({ name, county, state }: Incident) =>
  [name, county, state, describeArea(`US.${state}`).region].join(' ');

const FIRES_A_QUERY = 40;
/** PostgreSQL's own stamp on a row, which changes whenever the row does. */
const version = sql<string>`xmin::text`;

/** Reads only the fires that have changed, and a few at a time, since their perimeters would hold up requests. */
function createFireReader(db: Database) {
  let held = new Map<string, { version: string; record: FireRecord; prepared: ActiveFire | null }>();
  return async function readFires() {
    const listed = await db.select({ id: fires.id, version }).from(fires).orderBy(fires.id);
    const changed = listed.filter((row) => held.get(row.id)?.version !== row.version).map(({ id }) => id);
    while (changed.length > 0) {
      const isWanted = inArray(fires.id, changed.splice(0, FIRES_A_QUERY));
      for (const row of await db.select({ version, record: fires }).from(fires).where(isWanted))
        held.set(row.record.id, { ...row, prepared: prepareFire(row.record) });
    }
    const current = listed.flatMap(({ id }) => held.get(id) ?? []);
    held = new Map(current.map((fire) => [fire.record.id, fire]));
    return current;
  };
}

export function createFireView(platform: Platform, credit: string) {
  const [readFires, inTurn] = [createFireReader(platform.db), pLimit(1)];
  return createFeedView(platform, { feed: FIRE_FEED, companion: PERIMETER_FEED }, async (checkedAt) => {
    const all = await inTurn(readFires);
    const active = all
      .filter(({ record }) => record.active)
      .sort((a, b) => weightOf(b.record) - weightOf(a.record));
    const summaries = active.map(({ record }) => summaryOf(record));
    const located = active.flatMap(({ prepared }) => prepared ?? []);
    const search = createNameSearch(summaries, searchText, 'fires wildfires');
    return {
      all: all.map(({ record }) => record),
      active: located,
      list: await prepareLargeJson({ fires: summaries, checkedAt, credit }),
      overview: await prepareLargeJson({ ...overviewOf(located), checkedAt }),
      search: (text: string) => search(text.replace(/(?<=\S )county\b/i, '')),
    };
  });
}
