import { and, desc, eq, gte, like, sql, type Column, type SQL } from 'drizzle-orm';
import type { FoundPlace } from '@/core/search';
import type { Database } from '@/server/db/connection';
import { timeZoneAt } from '@/server/time/zones';
import { areasMeantBy, describeArea, largeAreasCalled } from './areas';
import { keysOf, oneTypoFrom, wordsOf } from './spelling';
import { CITY_POPULATION, townNames, towns } from './tables';

const MOST_RESULTS = 8;
const MOST_AREA_WORDS = 7;
/** Shorter keys begin too many names, and are one typo away from too many others. */
const TELLING_KEY_LENGTH = 4;
const LONGEST_TYPO_KEY = 30;

/** Each counts like a factor of ten in population. */
const POINTS = { wholeName: 1.5, ownName: 1, inNamedArea: 1.2, typo: -1.5 };

// prettier-ignore
const NICKNAMES = new Map(Object.entries({
  la: 'Los Angeles CA', dc: 'Washington DC', sf: 'San Francisco CA', kc: 'Kansas City', nola: 'New Orleans LA',
  slc: 'Salt Lake City UT', okc: 'Oklahoma City OK', atl: 'Atlanta GA', philly: 'Philadelphia PA', vegas: 'Las Vegas NV',
}));

/** One way to read the text: a town's name, perhaps with the areas that the words after it name. */
interface Reading {
  keys: string[];
  areas?: string[];
}

interface Match {
  town: typeof towns.$inferSelect;
  score: number;
}

function readingsOf(words: string[]): Reading[] {
  const readings: Reading[] = [{ keys: keysOf(words) }];
  for (let split = Math.max(1, words.length - MOST_AREA_WORDS); split < words.length; split++) {
    const areas = areasMeantBy(words.slice(split));
    if (areas.length > 0) readings.push({ keys: keysOf(words.slice(0, split)), areas });
  }
  return readings;
}

const isAnyOf = (value: unknown, choices: string[]) => sql`${value} = any(${sql.param(choices)}::text[])`;

const liesIn = (area: Column, areas: string[]) =>
  sql`(${isAnyOf(area, areas)} or ${isAnyOf(sql`left(${area}, 2)`, areas)})`;

function beginsOrEquals({ keys }: Reading): SQL {
  const isCity = gte(townNames.population, sql.raw(String(CITY_POPULATION)));
  const prefixes = keys.map((key) =>
    and(like(townNames.key, `${key}%`), key.length < TELLING_KEY_LENGTH ? isCity : undefined),
  );
  return sql`(${sql.join([isAnyOf(townNames.key, keys), ...prefixes], sql` or `)})`;
}

const mistyped = ({ keys }: Reading) =>
  isAnyOf(
    townNames.key,
    keys
      .filter(({ length }) => length >= TELLING_KEY_LENGTH - 1 && length <= LONGEST_TYPO_KEY)
      .flatMap(oneTypoFrom),
  );

function bestMatches(
  db: Database,
  { keys, areas }: Reading,
  nameMatches: SQL,
  points: number,
): Promise<Match[]> {
  const score =
    sql<number>`log(${townNames.population} + 100) + ${points + (areas ? POINTS.inNamedArea : 0)}::float8
    + ${townNames.isOwnName}::int * ${POINTS.ownName}::float8
    + (${isAnyOf(townNames.key, keys)})::int * ${POINTS.wholeName}::float8`.as('score');
  const best = db
    .select({ townId: townNames.townId, score })
    .from(townNames)
    .where(and(nameMatches, areas && liesIn(townNames.area, areas)))
    .orderBy(desc(score))
    // One town can match by several of its names.
    .limit(MOST_RESULTS * 5)
    .as('best');
  return db.select({ town: towns, score: best.score }).from(best).innerJoin(towns, eq(towns.id, best.townId));
}

/** A country or state typed alone stands for its largest towns. */
async function largestTownsOf(db: Database, typed: string): Promise<Match[]> {
  const areas = typed.length < TELLING_KEY_LENGTH ? [] : largeAreasCalled(typed);
  if (areas.length === 0) return [];
  const largest = await db
    .select()
    .from(towns)
    .where(liesIn(towns.area, areas))
    .orderBy(desc(towns.population))
    .limit(MOST_RESULTS);
  return largest.map((town) => ({ town, score: Math.log10(town.population + 100) + POINTS.inNamedArea }));
}

/** Towns by name, likeliest first. */
export async function searchTowns(db: Database, text: string): Promise<FoundPlace[]> {
  const words = wordsOf(text);
  if (words.length === 0) return [];
  const meant = NICKNAMES.get(words.join(''));
  const readings = [...readingsOf(words), ...(meant ? readingsOf(wordsOf(meant)) : [])];
  const matchesBy = async (nameMatches: (reading: Reading) => SQL, points = 0) =>
    (
      await Promise.all(readings.map((reading) => bestMatches(db, reading, nameMatches(reading), points)))
    ).flat();

  const matches = [...(await matchesBy(beginsOrEquals)), ...(await largestTownsOf(db, words.join('')))];
  if (!matches.some(({ town }) => town.population >= CITY_POPULATION)) {
    const worthShowing = Math.max(0, ...matches.map(({ score }) => score)) - 1;
    matches.push(...(await matchesBy(mistyped, POINTS.typo)).filter(({ score }) => score > worthShowing));
  }

  const ranked = new Map(matches.sort((a, b) => b.score - a.score).map(({ town }) => [town.id, town]));
  return [...ranked.values()].slice(0, MOST_RESULTS).map(({ name, area, lat, lon }) => ({
    name,
    ...describeArea(area),
    lat,
    lon,
    timeZone: timeZoneAt({ lat, lon }),
  }));
}
