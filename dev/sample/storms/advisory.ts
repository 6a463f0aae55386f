import { bearingBetween, kmBetween, type Coordinates } from '@/core/geo';
import { roundTo } from '@/core/numbers';
import { boundsOf, type LonLat } from '@/core/shapes';
import type { CoastalWarningKind, TrackPoint } from '@/core/storms/storm';
import { classifyByWind, strengthOf } from '@/core/storms/strength';
import { HOUR_MS, toIso } from '@/core/time';
import { unwrapPath } from '@/core/tracking/date-line';
import type { Atmosphere } from '@/dev/atmosphere/atmosphere';
import { coneAmong } from '@/server/sources/nhc/cone';
import type { StormReport } from '@/server/storms/source';
import { traceField } from './trace';

const SAMPLE_STORM = { id: 'al902027', name: 'Marlowe' };

const FORECAST_HOURS = [12, 24, 36, 48, 60, 72, 96, 120];
const PAST_HOURS = Array.from({ length: 12 }, (_, index) => (index - 12) * 6);
const CONE_KM_PER_HOUR = 2.1;

// prettier-ignore
const COASTS: LonLat[][] = [
  [[-80.13, 25.8], [-80.03, 26.7], [-80.29, 27.47], [-80.55, 28.07], [-80.53, 28.46], [-81.0, 29.2]],
  [[-80.75, 32.13], [-79.9, 32.68], [-79.2, 33.2], [-78.85, 33.7], [-77.97, 33.86]],
  [[-77.97, 33.86], [-77.45, 34.47], [-76.53, 34.6], [-75.53, 35.23], [-75.47, 35.6], [-75.8, 36.3]],
  [[-78.98, 26.69], [-77.55, 26.9], [-77.0, 26.45], [-77.19, 25.87], [-76.63, 25.48], [-76.13, 25.12]],
];

const WARNING_REACH: [CoastalWarningKind, withinKm: number, withinHours: number][] = [
  ['hurricane-warning', 200, 36],
  ['hurricane-watch', 250, 60],
  ['storm-warning', 450, 48],
  ['storm-watch', 700, 96],
];

/** The advisory that forecasters would write on the sample atmosphere's hurricane. */
export function writeAdvisory(atmosphere: Pick<Atmosphere, 'hurricaneAt'>, issuedMs: number): StormReport {
  const after = (hours: number) => atmosphere.hurricaneAt(issuedMs + hours * HOUR_MS);
  function pointAfter(hours: number): TrackPoint {
    const { lat, lon, windKt } = after(hours);
    const reportedKt = Math.round(windKt / 5) * 5;
    const strength = strengthOf(classifyByWind(reportedKt), reportedKt);
    return {
      time: toIso(issuedMs + hours * HOUR_MS),
      lat: roundTo(lat, 2),
      lon: roundTo(lon, 2),
      ...strength,
    };
  }

  const path = Array.from({ length: 41 }, (_, index) => ({ ...after(index * 3), hours: index * 3 }));
  const [west, south, east, north] = boundsOf(
    unwrapPath(
      path.map(({ lon, lat }) => [lon, lat]),
      0,
    ),
  );
  const kmInsideCone = (point: Coordinates) =>
    Math.max(...path.map((center) => 20 + center.hours * CONE_KM_PER_HOUR - kmBetween(point, center)));
  const cone = traceField([west - 5, south - 3, east + 5, north + 3], kmInsideCone)(0);

  const warnings = COASTS.flatMap((coast) => {
    const [kind] =
      WARNING_REACH.find(([, km, hours]) =>
        path.some(
          (center) =>
            center.hours <= hours && coast.some(([lon, lat]) => kmBetween(center, { lat, lon }) <= km),
        ),
      ) ?? [];
    return kind ? { kind, coast: [coast] } : [];
  });

  const { time: updatedAt, ...present } = pointAfter(0);
  return {
    summary: {
      ...SAMPLE_STORM,
      ...present,
      pressureMb: Math.round(after(0).pressureMb),
      movementDeg: Math.round(bearingBetween(after(0), after(1))),
      movementKph: Math.round(kmBetween(after(0), after(1))),
      advisory: '14',
      updatedAt,
    },
    outlook: {
      forecastTrack: FORECAST_HOURS.map(pointAfter),
      forecastAdvisory: '14',
      cone: coneAmong([{ geometry: cone }]),
      warnings,
    },
    history: { pastTrack: PAST_HOURS.map(pointAfter), windRadiusKm: Math.round(after(0).windKt * 2.6) },
  };
}
