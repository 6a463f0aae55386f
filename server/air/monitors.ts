import { POLLUTANTS } from '@/core/air/aqi';
import type { Credit } from '@/core/forecast/snapshot';
import type { Coordinates } from '@/core/geo';
import { HOUR_MS, MINUTE_MS } from '@/core/time';
import { followNetwork, type Nearby } from '@/server/forecast/network';
import type { MonitorReading, SiteSource } from '@/server/forecast/source';
import type { Platform } from '@/server/platform/platform';

/** Names the job that reads the monitors, and the signal that follows it. */
export const AIR_MONITORS = 'air-monitors';

const FURTHEST_KM = 40;

export interface MeasuredAir {
  credit: Credit;
  /** The nearest fresh reading of each pollutant, since the nearest site may measure only one. */
  readings: Nearby<MonitorReading>[];
}

export function followAirMonitors(platform: Platform, source: SiteSource<MonitorReading>) {
  const readingsNear = followNetwork(platform, {
    name: AIR_MONITORS,
    source,
    everyMs: 10 * MINUTE_MS,
    freshForMs: 3 * HOUR_MS,
  });
  return async (point: Coordinates): Promise<MeasuredAir> => {
    const nearby = await readingsNear(point, FURTHEST_KM);
    const readings = POLLUTANTS.flatMap(
      (pollutant) => nearby.find(({ reading }) => reading.pollutant === pollutant) ?? [],
    );
    return { credit: source.credit, readings };
  };
}
