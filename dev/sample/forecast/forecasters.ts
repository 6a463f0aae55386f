import type { MetricId } from '@/core/forecast/metrics';
import { wrapDegrees, type Coordinates } from '@/core/geo';
import { clamp } from '@/core/numbers';
import { WET_MM_HR } from '@/core/precipitation/minutes';
import { floorTo, HOUR_MS, MINUTE_MS } from '@/core/time';
import type { Conditions } from '@/dev/atmosphere/sky';
import type { StandInKit } from '@/dev/server/kit';
import { addAirIndex } from '@/server/air/modelled-index';
import { columnOf, emptySeries, type HourlySeries } from '@/server/forecast/series';
import type { ForecastSource } from '@/server/forecast/source';
import { fallingCode, pinAt, sampleCredit, type Truth } from './truth';

/** How each metric is read from the true weather, given an error of about -1 to 1. */
const READERS = {
  tempC: ({ tempC }, error) => tempC + 1.5 * error,
  dewC: ({ dewC }, error) => dewC + 1.5 * error - 0.3 * Math.abs(error),
  windKph: ({ windKph }, error) => windKph * (1 + 0.2 * error),
  gustKph: ({ gustKph }, error) => gustKph * (1 + 0.2 * error),
  windDeg: ({ windDeg }, error) => wrapDegrees(windDeg + 12 * error),
  pressureMb: ({ pressureMb }, error) => pressureMb - error,
  cloud: ({ cloudPct }, error) => clamp(cloudPct - 8 * error, 0, 100),
  visKm: ({ visKm }, error) => visKm * (1 + 0.1 * error),
  uv: ({ uv }, error) => uv * (1 + 0.06 * error),
  popPct: ({ precipChancePct }, error) => clamp(precipChancePct * (1 - 0.12 * error), 0, 100),
  precipMm: ({ precipMmHr }, error) => precipMmHr * Math.exp(-0.4 * error),
  pm25: ({ pm25 }, error) => pm25 * (1 + 0.15 * error),
  smokeUgM3: ({ smokeUgM3 }, error) => smokeUgM3 * (1 + 0.15 * error),
} satisfies Partial<Record<MetricId, (conditions: Conditions, error: number) => number>>;

type SampleMetric = keyof typeof READERS;

interface Forecaster {
  id: string;
  name: string;
  weight: number;
  hours: number;
  everyHours: number;
  /** The part of its error that never changes, which scoring learns to take off. */
  lean: number;
  lacks: SampleMetric[];
}

/** Like the agencies, they differ in reach, in how often they run and in what they leave out. */
const FORECASTERS: Forecaster[] = [
  { id: 'sample-a', name: 'Sample weather', weight: 3, hours: 180, everyHours: 1, lean: 0.1, lacks: [] },
  {
    id: 'sample-b',
    name: 'Sample weather B',
    weight: 2,
    hours: 192,
    everyHours: 6,
    lean: -0.4,
    lacks: ['gustKph', 'popPct', 'visKm', 'pm25', 'smokeUgM3'],
  },
  {
    id: 'sample-c',
    name: 'Sample weather C',
    weight: 1.5,
    hours: 60,
    everyHours: 3,
    lean: 0.5,
    lacks: ['uv', 'pm25'],
  },
];

export interface SampleForecaster extends ForecastSource {
  /** Its newest run as of any time. */
  runAt(point: Coordinates, timeMs: number): HourlySeries;
}

function run(forecaster: Forecaster, truth: Truth, point: Coordinates, timeMs: number): HourlySeries {
  const issuedAt = floorTo(timeMs - 20 * MINUTE_MS, forecaster.everyHours * HOUR_MS);
  const weather = Array.from({ length: forecaster.hours }, (_, hour) =>
    truth(point, issuedAt + hour * HOUR_MS),
  );
  const span = { startMs: issuedAt, endMs: issuedAt + forecaster.hours * HOUR_MS };
  const series = emptySeries(issuedAt, span, weather[0]?.elevationM);

  const errors = weather.map(({ pinned = 0 }, hour) => {
    const phase = (issuedAt / HOUR_MS + hour) / (3 + forecaster.weight) + (point.lat + point.lon) / 5;
    return (1 - pinned) * (forecaster.lean + (0.4 + hour / 140) * Math.sin(phase));
  });
  for (const metric of Object.keys(READERS) as SampleMetric[]) {
    if (forecaster.lacks.includes(metric)) continue;
    const read = READERS[metric];
    columnOf(series, metric).set(weather.map((conditions, hour) => read(conditions, errors[hour] ?? 0)));
  }
  const mayFall = ({ precipMmHr, precipChancePct }: Conditions) =>
    precipMmHr >= WET_MM_HR || precipChancePct >= 20;
  columnOf(series, 'condCode').set(
    weather.map((conditions) => (mayFall(conditions) ? fallingCode(conditions) : NaN)),
  );
  addAirIndex(
    series,
    Float32Array.from(weather, ({ ozonePpb }) => ozonePpb),
  );
  return series;
}

export const sampleForecasters = (
  { clock, outages }: StandInKit,
  truth: Truth,
  pins: Coordinates[],
): SampleForecaster[] =>
  FORECASTERS.map((forecaster) => {
    const checkOutage = outages.breakable(forecaster.id);
    const runAt = (point: Coordinates, timeMs: number) => run(forecaster, truth, point, timeMs);
    return {
      credit: sampleCredit(forecaster.id, forecaster.name),
      spendsBudget: true,
      // The sample grids know nothing of pins, and are outvoted around one.
      weight: (point) => forecaster.weight * (pinAt(pins, point) ? 1e4 : 1),
      runAt,
      async forecast(point) {
        await checkOutage();
        return runAt(point, clock.now());
      },
    };
  });
