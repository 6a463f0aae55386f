import { and, eq, inArray, lt, lte, min } from 'drizzle-orm';
import { BLEND_ID, SCORED_METRICS } from '@/core/forecast/accuracy';
import { tidy } from '@/core/forecast/metrics';
import { wrapLongitude, type Coordinates } from '@/core/geo';
import { DAY_MS, floorTo, HOUR_MS, MINUTE_MS } from '@/core/time';
import type { Database, Transaction } from '@/server/db/connection';
import type { CellOutlook } from '@/server/forecast/outlook';
import { hourValue, type HourlySeries } from '@/server/forecast/series';
import { stationHours } from '@/server/history/tables';
import { claims, regionScores } from './tables';
import { errorsOf, faded, merged, type Tally } from './tallies';

/** A station's forecasts are noted once in each round, however many people look. */
export const ROUND_MS = 6 * HOUR_MS;

const LEADS_HOURS = [2, 5, 8, 11, 16, 21, 27, 34, 42, 55, 68, 81, 100, 123, 146];
/** An older answer only stands in for a source that is down. */
const CLAIM_STANDS_MS = HOUR_MS;
const REPORTS_ARE_IN_AFTER_MS = 40 * MINUTE_MS;
const FORGOTTEN_AFTER_MS = 60 * DAY_MS;

/** Scores are kept by whole degrees of latitude and longitude. */
const regionOf = ({ lat, lon }: Coordinates) => `${Math.floor(lat)},${Math.floor(wrapLongitude(lon))}`;

/** The four regions nearest to a point. */
export const regionsAround = ({ lat, lon }: Coordinates): string[] =>
  [-0.5, 0.5].flatMap((north) => [-0.5, 0.5].map((east) => regionOf({ lat: lat + north, lon: lon + east })));

const claimOf = (series: HourlySeries, hour: number) =>
  Object.fromEntries(
    SCORED_METRICS.map((metric) => [metric, tidy(metric, hourValue(series, metric, hour)) ?? undefined]),
  );

export async function noteClaims(db: Database, station: Coordinates & { id: string }, outlook: CellOutlook) {
  const { blendedAt, blend, answers } = outlook;
  const claimants = [
    { sourceId: BLEND_ID, series: blend },
    ...answers.filter(
      ({ series, fetchedAt }) => series.columns.tempC && blendedAt - fetchedAt < CLAIM_STANDS_MS,
    ),
  ];
  const rows = LEADS_HOURS.map((leadHours) => {
    const hour = floorTo(blendedAt, HOUR_MS) + leadHours * HOUR_MS;
    const claimed = Object.fromEntries(
      claimants.map(({ sourceId, series }) => [sourceId, claimOf(series, hour)]),
    );
    return {
      stationId: station.id,
      region: regionOf(station),
      round: floorTo(blendedAt, ROUND_MS),
      leadHours,
      hour,
      claimed,
    };
  });
  await db.insert(claims).values(rows).onConflictDoNothing();
}

export async function talliesIn(
  db: Database | Transaction,
  regions: string[],
  nowMs: number,
): Promise<Tally[]> {
  const rows = await db.select().from(regionScores).where(inArray(regionScores.region, regions));
  return merged(rows.flatMap(({ tallies, scoredAt }) => faded(tallies, nowMs - scoredAt)));
}

async function settleUpTo(tx: Transaction, lastHour: number, nowMs: number): Promise<void> {
  const due = await tx
    .select({
      region: claims.region,
      leadHours: claims.leadHours,
      claimed: claims.claimed,
      report: stationHours.report,
    })
    .from(claims)
    .innerJoin(
      stationHours,
      and(eq(stationHours.stationId, claims.stationId), eq(stationHours.hour, claims.hour)),
    )
    .where(lte(claims.hour, lastHour));
  const errorsByRegion = new Map<string, Tally[]>();
  for (const { region, claimed, report, leadHours } of due) {
    const errors = errorsByRegion.get(region) ?? [];
    errors.push(...errorsOf(claimed, report.values, leadHours));
    errorsByRegion.set(region, errors);
  }
  for (const [region, errors] of errorsByRegion) {
    const set = { scoredAt: nowMs, tallies: merged([...(await talliesIn(tx, [region], nowMs)), ...errors]) };
    await tx
      .insert(regionScores)
      .values({ region, ...set })
      .onConflictDoUpdate({ target: regionScores.region, set });
  }
  await tx.delete(claims).where(lte(claims.hour, lastHour));
}

/** Scores every claim whose hour has passed, and drops it. A backlog goes a day at a time. */
export async function settleClaims(db: Database, nowMs: number): Promise<void> {
  const lastHour = nowMs - REPORTS_ARE_IN_AFTER_MS;
  for (;;) {
    const [oldest] = await db.select({ hour: min(claims.hour) }).from(claims);
    const firstHour = oldest?.hour ?? Infinity;
    if (firstHour > lastHour) break;
    await db.transaction((tx) => settleUpTo(tx, Math.min(lastHour, firstHour + DAY_MS), nowMs));
  }
  await db.delete(regionScores).where(lt(regionScores.scoredAt, nowMs - FORGOTTEN_AFTER_MS));
}
