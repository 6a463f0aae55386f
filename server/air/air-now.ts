import { aqiCategory, type AirQuality, type PollutantReading } from '@/core/air/aqi';
import { tidy } from '@/core/forecast/metrics';
import { roundTo } from '@/core/numbers';
import { toIso } from '@/core/time';
import type { Correction } from '@/server/forecast/moments';
import type { Nearby } from '@/server/forecast/network';
import { hourValue, valueAt, type HourlySeries } from '@/server/forecast/series';
import type { MonitorReading } from '@/server/forecast/source';

const MODELLED = [
  { pollutant: 'pm25', field: 'pm25Aqi' },
  { pollutant: 'ozone', field: 'ozoneAqi' },
] as const;

const asPublished = ({ reading, distanceKm }: Nearby<MonitorReading>): PollutantReading => ({
  pollutant: reading.pollutant,
  index: reading.index,
  monitor: {
    name: reading.name,
    agency: reading.agency,
    distanceKm: roundTo(distanceKm, 1),
    observedAt: toIso(reading.observedAt),
  },
});

/** A monitor's published index always beats the model's. The model speaks only for a pollutant that none measures. */
export function airQualityNow(
  measured: Nearby<MonitorReading>[],
  blend: HourlySeries,
  nowMs: number,
): AirQuality | null {
  const pollutants = measured.map(asPublished);
  for (const { pollutant, field } of MODELLED) {
    const index = tidy('aqi', hourValue(blend, field, nowMs));
    if (index !== null && !pollutants.some((reading) => reading.pollutant === pollutant))
      pollutants.push({ pollutant, index, monitor: null });
  }
  const [worst] = pollutants.sort((a, b) => b.index - a.index);
  if (!worst) return null;

  const particles = measured.find(({ reading }) => reading.pollutant === 'pm25');
  return {
    ...worst,
    usEpa: aqiCategory(worst.index).usEpa,
    pm25: tidy('pm25', particles ? particles.reading.pm25 : valueAt(blend, 'pm25', nowMs)),
    basis: worst.monitor ? 'measured' : 'modelled',
    pollutants,
  };
}

/** Starts the modelled hours from the air as it is now. */
export function airCorrections(air: AirQuality | null, blend: HourlySeries, nowMs: number): Correction[] {
  const present = { aqi: air?.index ?? null, pm25: air?.pm25 ?? null };
  return (['aqi', 'pm25'] as const).flatMap((metric) => {
    const [actual, modelled] = [present[metric], valueAt(blend, metric, nowMs)];
    return actual === null || modelled === null
      ? []
      : { metric, offset: actual - modelled, atMs: nowMs, fadeHours: 12 };
  });
}
