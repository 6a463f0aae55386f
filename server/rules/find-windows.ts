import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type { TimeSpan } from '@/core/cards/series';
import { isOldIssue } from '@/core/forecast/freshness';
import type { Zone } from '@/core/format/zone';
import { needsTides } from '@/core/rules/rule';
import { ruleHoursOf, windowsOf, type RuleHours } from '@/core/rules/windows';
import type { TidePoint } from '@/core/tides/curve';
import { DAY_MS } from '@/core/time';
import type { Forecasts } from '@/server/forecast/forecast';
import { minutesEastIn } from '@/server/push/phone-zone';
import type { Tides } from '@/server/tides/tides';
import type { Watch } from './watches';

export interface RuleWeather {
  forecasts: Pick<Forecasts, 'fromCaches'>;
  tides: Tides;
}

export interface Finding extends Watch {
  windows: TimeSpan[];
  zoneAt(timeMs: number): Zone;
}

const CELLS_AT_ONCE = 4;
const TIDE_CACHE = {
  maxSize: 32 * 2 ** 20,
  sizeCalculation: (points: TidePoint[]) => 64 * (points.length + 1),
};

/** Finds windows for one pass, from caches and our own grids alone. A watch with no fresh forecast is left out. */
export function windowFinder({ forecasts, tides }: RuleWeather, nowMs: number) {
  const heights = new LRUCache<string, TidePoint[]>({
    ...TIDE_CACHE,
    fetchMethod: async (stationId) =>
      (await tides.heights(stationId, { fromMs: nowMs - DAY_MS, toMs: nowMs + 3 * DAY_MS })) ?? [],
  });
  const stationOf = async ({ rule, place }: Watch) =>
    needsTides(rule) ? (rule.tideStationId ?? (await tides.nearestStation(place))?.id) : undefined;

  async function findInCell(watches: Watch[]): Promise<Finding[]> {
    const snapshot = await forecasts.fromCaches(watches[0]!.place);
    if (!snapshot || isOldIssue(snapshot, nowMs)) return [];
    const zoneAt = (timeMs: number) => minutesEastIn(snapshot.timeZone, timeMs);
    const hoursByStation = new Map<string | undefined, RuleHours>();
    const findings: Finding[] = [];
    for (const watch of watches) {
      const station = await stationOf(watch);
      const hours =
        hoursByStation.get(station) ??
        ruleHoursOf(snapshot, station ? await heights.fetch(station) : [], zoneAt);
      hoursByStation.set(station, hours);
      findings.push({ ...watch, zoneAt, windows: windowsOf(watch.rule, hours, nowMs) });
    }
    return findings;
  }

  return async function findWindows(watches: Watch[]): Promise<Finding[]> {
    const byCell = new Map<string, Watch[]>();
    for (const watch of watches) if (!byCell.get(watch.cell)?.push(watch)) byCell.set(watch.cell, [watch]);
    return (await pLimit(CELLS_AT_ONCE).map(byCell.values(), findInCell)).flat();
  };
}
