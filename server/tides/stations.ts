import { and, between, desc, eq, getTableColumns, gte, like, or, sql } from 'drizzle-orm';
import { KM_PER_DEGREE, kmBetween, toRadians, type Coordinates } from '@/core/geo';
import { roundTo } from '@/core/numbers';
import { STATION_REACH_KM, type FoundStation, type TideStation } from '@/core/tides/station';
import type { Database } from '@/server/db/connection';
import { formsOf, wordsOf } from '@/server/places/spelling';
import { tideStations } from './tables';

const MOST_LISTED = 20;
/** The packaged database repeats some of NOAA's gauges, with constants of its own. */
const SAME_GAUGE_KM = 1;

const { harmonics: _harmonics, words, provider: _provider, ...listedColumns } = getTableColumns(tideStations);

/** The cosine of the angle to a point: greater is nearer, on either side of the date line. */
const nearness = ({ lat, lon }: Record<keyof Coordinates, unknown>) =>
  sql`sind(lat) * sind(${lat}) + cosd(lat) * cosd(${lat}) * cosd(lon - ${lon})`;

const toFound = (rows: (TideStation & { noaa: string | null })[], from: Coordinates | null): FoundStation[] =>
  rows
    .filter((row) => row.noaa || !rows.some((other) => other.noaa && kmBetween(row, other) < SAME_GAUGE_KM))
    .map(({ noaa: _noaa, ...station }) => ({
      ...station,
      distanceKm: from && roundTo(kmBetween(from, station), 2),
    }));

/** Finds those within reach of a point, nearest first. */
export function prepareReachableStations(db: Database): (point: Coordinates) => Promise<FoundStation[]> {
  const reachDeg = STATION_REACH_KM / KM_PER_DEGREE;
  const toPoint = nearness({ lat: sql.placeholder('lat'), lon: sql.placeholder('lon') });
  const inBand = between(tideStations.lat, sql.placeholder('south'), sql.placeholder('north'));
  const nearest = db
    .select(listedColumns)
    .from(tideStations)
    .where(and(inBand, gte(toPoint, Math.cos(toRadians(reachDeg)))))
    .orderBy(desc(toPoint))
    .limit(MOST_LISTED)
    .prepare('reachable_tide_stations');
  return async ({ lat, lon }) =>
    toFound(await nearest.execute({ lat, lon, south: lat - reachDeg, north: lat + reachDeg }), { lat, lon });
}

const hasWord = (typed: string) =>
  or(...formsOf(typed).map((form) => like(words, form === typed ? `% ${form}%` : `% ${form} %`)));

/** By the starts of words. Names that begin with the text come first, and then the nearest. */
export async function searchStations(
  db: Database,
  text: string,
  from: Coordinates | null,
): Promise<FoundStation[]> {
  const typed = wordsOf(text);
  if (typed.length === 0) return [];
  const rows = await db
    .select(listedColumns)
    .from(tideStations)
    .where(and(...typed.map(hasWord)))
    .orderBy(
      desc(like(words, ` ${typed[0]}%`)),
      from ? desc(nearness(from)) : sql`length(name)`,
      tideStations.id,
    )
    .limit(MOST_LISTED);
  return toFound(rows, from);
}

export const stationById = async (db: Database, id: string) =>
  (await db.select().from(tideStations).where(eq(tideStations.id, id)))[0];
