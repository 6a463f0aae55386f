import { eq, lt, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { HISTORY_HOURS } from '@/core/forecast/history';
import type { Credit } from '@/core/forecast/snapshot';
import type { Coordinates } from '@/core/geo';
import { clamp, roundTo } from '@/core/numbers';
import { floorTo, HOUR_MS, MINUTE_MS, toIso } from '@/core/time';
import type { Database } from '@/server/db/connection';
import { followNetwork, type Nearby } from '@/server/forecast/network';
import type { SiteSource, StationReport } from '@/server/forecast/source';
import type { Platform } from '@/server/platform/platform';
import { stationHours } from './tables';

/** Names the job that reads the stations, and the signal that follows it. */
export const STATION_REPORTS = 'station-reports';

const FURTHEST_KM = 25;
const FULLY_TRUSTED_KM = 8;
const LARGEST_HEIGHT_GAP_M = 150;
const FRESH_MS = 90 * MINUTE_MS;
/** Routine reports, which carry the hour's rain, come about this long before the hour. */
const ROUTINE_LEAD_MS = 5 * MINUTE_MS;
const MEMORY_BYTES = 16 * 2 ** 20;
const BYTES_PER_REPORT = 400;

export type HourReport = (typeof stationHours.$inferSelect)['report'];

interface CloseStation {
  report: StationReport;
  distanceKm: number;
  /** How well it stands for the place, from 0.5 to 1. */
  trust: number;
}

export interface Observations extends CloseStation {
  credit: Credit;
  /** False when every close station has paused: this one then tells only of the past. */
  isCurrent: boolean;
  /** By the whole hour that each is nearest to. */
  hours: Map<number, HourReport>;
}

export interface Stations {
  /** The fresh station that best stands for a place, if one is close in distance and in height. */
  closeTo(point: Coordinates, elevationM: number | null): Promise<CloseStation | null>;
  observationsAt(point: Coordinates, elevationM: number | null): Promise<Observations | null>;
}

export const describeStation = ({ report, distanceKm }: CloseStation) => ({
  id: report.id,
  name: report.name,
  distanceKm: roundTo(distanceKm, 1),
});

function chooseStation(nearby: Nearby<StationReport>[], elevationM: number | null): CloseStation | null {
  const candidates = nearby.flatMap(({ reading: report, distanceKm }) => {
    const isHeightKnown = elevationM !== null && report.elevationM !== null;
    const gapM = isHeightKnown ? Math.abs(elevationM - (report.elevationM ?? 0)) : 0;
    const isClose = isHeightKnown ? gapM <= LARGEST_HEIGHT_GAP_M : distanceKm <= FULLY_TRUSTED_KM;
    if (!isClose || report.values.tempC === undefined) return [];
    const remoteKm = Math.hypot(distanceKm, (gapM / LARGEST_HEIGHT_GAP_M) * FURTHEST_KM);
    const trust = 1 - 0.5 * clamp((remoteKm - FULLY_TRUSTED_KM) / (FURTHEST_KM - FULLY_TRUSTED_KM), 0, 1);
    return { report, distanceKm, trust };
  });
  return candidates.sort((a, b) => b.trust - a.trust)[0] ?? null;
}

const chooseFresh: typeof chooseStation = (nearby, elevationM) =>
  chooseStation(
    nearby.filter(({ isFresh }) => isFresh),
    elevationM,
  );

/** A report with the hour's rain beats a special one that came nearer to the routine time. */
const misfitOf = (row: string) =>
  sql.raw(`(${row}.report #> '{values,precipMm}' is null, ${row}.minutes_off)`);

async function recordHours(db: Database, reports: StationReport[], nowMs: number): Promise<void> {
  const rows = reports.map(({ id, observedAt, values, condCode }) => {
    const hour = floorTo(observedAt + HOUR_MS / 2, HOUR_MS);
    const off = Math.round(Math.abs(observedAt + ROUTINE_LEAD_MS - hour) / MINUTE_MS);
    return { station_id: id, hour: toIso(hour), minutes_off: off, report: { values, condCode } };
  });
  await db.execute(sql`
    insert into station_hours
    select distinct on (station_id, hour) *
    from jsonb_populate_recordset(null::station_hours, ${JSON.stringify(rows)}) given
    order by station_id, hour, ${misfitOf('given')}
    on conflict (station_id, hour) do update set minutes_off = excluded.minutes_off, report = excluded.report
    where ${misfitOf('excluded')} <= ${misfitOf('station_hours')} and excluded.report <> station_hours.report`);
  await db.delete(stationHours).where(lt(stationHours.hour, nowMs - (HISTORY_HOURS + 1) * HOUR_MS));
}

export async function createStations(
  platform: Platform,
  source: SiteSource<StationReport>,
): Promise<Stations> {
  const { db, clock, signals } = platform;
  await platform.migrate('history');
  const reportsNear = followNetwork(platform, {
    name: STATION_REPORTS,
    source,
    everyMs: 5 * MINUTE_MS,
    freshForMs: FRESH_MS,
    keptForMs: HISTORY_HOURS * HOUR_MS,
    onRead: (reports) => recordHours(db, reports, clock.now()),
  });

  const hoursByStation = new LRUCache<string, Observations['hours']>({
    maxSize: MEMORY_BYTES,
    sizeCalculation: (hours) => (hours.size + 1) * BYTES_PER_REPORT,
    ignoreFetchAbort: true,
    async fetchMethod(stationId) {
      const rows = await db.select().from(stationHours).where(eq(stationHours.stationId, stationId));
      return new Map(rows.map(({ hour, report }) => [hour, report]));
    },
  });
  signals.on(STATION_REPORTS, () => hoursByStation.clear());

  return {
    closeTo: async (point, elevationM) => chooseFresh(await reportsNear(point, FURTHEST_KM), elevationM),
    async observationsAt(point, elevationM) {
      const nearby = await reportsNear(point, FURTHEST_KM);
      const current = chooseFresh(nearby, elevationM);
      const station = current ?? chooseStation(nearby, elevationM);
      return (
        station && {
          ...station,
          credit: source.credit,
          isCurrent: current !== null,
          hours: await hoursByStation.forceFetch(station.report.id),
        }
      );
    },
  };
}
