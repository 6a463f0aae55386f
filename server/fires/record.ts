import { isLocated, type FireSummary, type GrowthPoint, type Perimeter } from '@/core/fires/fire';
import { advanceStatus } from '@/core/fires/status';
import { wrapLongitude } from '@/core/geo';
import { toIso } from '@/core/time';
import { boundsOfPolygons } from '@/server/geometry/polygons';
import { countChange } from '@/server/tracking/change';
import type { FireReport, Incident } from './source';
import type { FireRecord } from './tables';

const MOST_GROWTH_POINTS = 400;

/** Joins by id, never by name. Of several perimeters for one fire, the latest stands. */
export function joinReports(incidents: Incident[], mapped: FireReport[]): Map<string, FireReport> {
  const mappedAt = ({ perimeter }: FireReport) => perimeter?.mappedAt ?? '';
  const oldestFirst = mapped.toSorted((a, b) => mappedAt(a).localeCompare(mappedAt(b)));
  const reports = new Map(oldestFirst.map((report) => [report.incident.id, report]));
  for (const incident of incidents)
    reports.set(incident.id, { incident, perimeter: reports.get(incident.id)?.perimeter ?? null });
  return reports;
}

/** The feed holds only the present, so a fire's history is what we note each time its figures move. */
function withGrowth(growth: GrowthPoint[], { acres, containedPct, updatedAt }: Incident, nowMs: number) {
  const last = growth.at(-1);
  if (acres === null || (last?.acres === acres && last.containedPct === containedPct)) return growth;
  const time = updatedAt ?? toIso(nowMs);
  const earlier = growth.filter((point) => point.time < time);
  return [...earlier, { time, acres, containedPct }].slice(-MOST_GROWTH_POINTS);
}

function middleOf(perimeter: Perimeter | null) {
  if (!perimeter) return { lat: null, lon: null };
  const [west, south, east, north] = boundsOfPolygons(perimeter.geometry.coordinates);
  return { lat: (south + north) / 2, lon: wrapLongitude((west + east) / 2) };
}

/** A fire's record after a report of it. It keeps its last position and perimeter until others are given. */
export function recordFire(before: FireRecord | undefined, report: FireReport, nowMs: number): FireRecord {
  const perimeter = report.perimeter ?? before?.perimeter ?? null;
  const { lat, lon } =
    [report.incident, before?.incident ?? report.incident].find(isLocated) ?? middleOf(perimeter);
  const incident = {
    ...report.incident,
    lat,
    lon,
    acres: report.incident.acres ?? perimeter?.mappedAcres ?? null,
  };
  const { status, change } = advanceStatus(before?.status, incident);
  return {
    id: incident.id,
    incident,
    perimeter,
    growth: withGrowth(before?.growth ?? [], incident, nowMs),
    status,
    change: countChange(before?.change, change, nowMs),
    active: true,
    firstSeenAt: before?.firstSeenAt ?? nowMs,
    missingSince: null,
  };
}

export const summaryOf = ({ incident, active }: FireRecord): FireSummary => ({ ...incident, active });
