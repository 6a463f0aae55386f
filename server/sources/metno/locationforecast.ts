import * as z from 'zod';
import { CONDITIONS, type ConditionId } from '@/core/forecast/conditions';
import { uvUnderCloud } from '@/core/forecast/formulas';
import type { MetricId } from '@/core/forecast/metrics';
import { HOUR_MS } from '@/core/time';
import { readJson } from '@/server/feeds/fetcher';
import { hold, reachExtreme, shareOut, trace } from '@/server/forecast/fill-series';
import { soundRecords, type Parsed } from '@/server/forecast/parsing';
import { emptySeries, type HourlySeries } from '@/server/forecast/series';

const KPH_PER_METRE_A_SECOND = 3.6;

/** Its feels-like is left out: unlike its temperature, that is not corrected for height. */
const INSTANTS: [metric: MetricId, name: string, scale?: number][] = [
  ['tempC', 'air_temperature'],
  ['dewC', 'dew_point_temperature'],
  ['humidity', 'relative_humidity'],
  ['pressureMb', 'air_pressure_at_sea_level'],
  ['cloud', 'cloud_area_fraction'],
  ['windDeg', 'wind_from_direction'],
  ['windKph', 'wind_speed', KPH_PER_METRE_A_SECOND],
  ['gustKph', 'wind_speed_of_gust', KPH_PER_METRE_A_SECOND],
];

/** The first that matches a symbol names its weather. Two of MET's own symbols are spelt `lightss…`. */
const SYMBOLS: [RegExp, ConditionId][] = [
  [/sleet/, 'wintryMix'],
  [/^lights?snow/, 'lightSnow'],
  [/^heavysnow/, 'heavySnow'],
  [/^snow/, 'snow'],
  [/thunder/, 'thunderstorm'],
  [/^lightrain/, 'lightRain'],
  [/^heavyrain/, 'heavyRain'],
  [/^rain/, 'rain'],
  [/^fog/, 'fog'],
];

export function symbolCode(symbol = ''): number | undefined {
  const id = SYMBOLS.find(([pattern]) => pattern.test(symbol))?.[1];
  return id && CONDITIONS[id].code;
}

const details = z.record(z.string(), z.number().catch(NaN)).default({});
const block = z.object({ summary: z.object({ symbol_code: z.string() }).optional(), details }).optional();

const stepSchema = z.object({
  time: z.iso.datetime({ offset: true }).transform(Date.parse),
  data: z.object({ instant: z.object({ details }), next_1_hours: block, next_6_hours: block }),
});

const replySchema = z.object({
  geometry: z.object({ coordinates: z.array(z.number()) }).optional(),
  properties: z.object({
    meta: z.object({ updated_at: z.iso.datetime({ offset: true }) }),
    timeseries: z.array(z.unknown()),
  }),
});

/** Reads a Locationforecast `complete` reply. */
export function readLocationforecast(body: Buffer): Parsed<HourlySeries> {
  const { geometry, properties } = readJson(replySchema)(body);
  const steps = soundRecords(properties.timeseries, stepSchema);
  const [first, last] = [steps[0], steps.at(-1)];
  if (!first || !last) throw new Error('it holds no forecast');
  const whole = { startMs: first.time, endMs: last.time + HOUR_MS };
  const series = emptySeries(Date.parse(properties.meta.updated_at), whole, geometry?.coordinates[2]);

  const instant = ({ data }: (typeof steps)[number], name: string) => data.instant.details[name] ?? NaN;
  for (const [metric, name, scale = 1] of INSTANTS)
    trace(series, metric, steps, (step) => instant(step, name) * scale);
  trace(series, 'uv', steps, (step) =>
    uvUnderCloud(instant(step, 'ultraviolet_index_clear_sky'), instant(step, 'cloud_area_fraction')),
  );

  for (const [index, { time, data }] of steps.entries()) {
    // Six-hour blocks overlap while steps are hourly, so each step gives only the block that reaches the next.
    const isHourly = (steps[index + 1]?.time ?? Infinity) - time < 6 * HOUR_MS || !data.next_6_hours;
    const period = isHourly ? data.next_1_hours : data.next_6_hours;
    if (!period) continue;
    const span = { startMs: time, endMs: time + (isHourly ? 1 : 6) * HOUR_MS };
    shareOut(series, 'precipMm', span, period.details.precipitation_amount);
    hold(series, 'popPct', span, period.details.probability_of_precipitation);
    hold(series, 'condCode', span, symbolCode(period.summary?.symbol_code));
    reachExtreme(series, span, {
      highC: period.details.air_temperature_max,
      lowC: period.details.air_temperature_min,
    });
  }
  return { value: series, skipped: properties.timeseries.length - steps.length };
}
