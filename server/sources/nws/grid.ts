import * as z from 'zod';
import { METRICS, type MetricId } from '@/core/forecast/metrics';
import { DAY_MS, HOUR_MS } from '@/core/time';
import { readJson } from '@/server/feeds/fetcher';
import { hold, reachExtreme, shareOut } from '@/server/forecast/fill-series';
import { soundRecords, type Parsed } from '@/server/forecast/parsing';
import { emptySeries, type HourlySeries, type Span } from '@/server/forecast/series';
import { weatherCode, weatherEntriesSchema } from './grid-weather';

/** Each metric's layer, and the unit that it must come in: a layer in any other is left out. */
const LAYERS: [metric: MetricId, layer: string, unit: string, scale?: number][] = [
  ['tempC', 'temperature', 'degC'],
  ['feelsC', 'apparentTemperature', 'degC'],
  ['dewC', 'dewpoint', 'degC'],
  ['humidity', 'relativeHumidity', 'percent'],
  ['windKph', 'windSpeed', 'km_h-1'],
  ['gustKph', 'windGust', 'km_h-1'],
  ['windDeg', 'windDirection', 'degree_(angle)'],
  ['cloud', 'skyCover', 'percent'],
  ['visKm', 'visibility', 'm', 0.001],
  ['popPct', 'probabilityOfPrecipitation', 'percent'],
  ['precipMm', 'quantitativePrecipitation', 'mm'],
  ['snowMm', 'snowfallAmount', 'mm'],
];

/** Such as `2026-11-02T05:00:00+00:00/P1DT6H`. */
function readInterval(text: string): Span {
  const [, start = '', days = 0, hours = 0] = /^(.+)\/P(?:(\d+)D)?(?:T(\d+)H)?$/.exec(text) ?? [];
  const startMs = Date.parse(start);
  return { startMs, endMs: startMs + Number(days) * DAY_MS + Number(hours) * HOUR_MS };
}

const validTime = z
  .string()
  .transform(readInterval)
  .refine(({ startMs, endMs }) => endMs > startMs);
const numberEntry = z.object({ validTime, value: z.number().nullable() });
const weatherEntry = z.object({ validTime, value: weatherEntriesSchema });
const layerSchema = z.object({ uom: z.string().optional(), values: z.array(z.unknown()) });

const gridSchema = z.object({
  properties: z.looseObject({
    updateTime: z.iso.datetime({ offset: true }),
    elevation: z.object({ value: z.number() }).nullable().catch(null),
  }),
});

/** Reads a `/gridpoints` reply. */
export function readGrid(body: Buffer): Parsed<HourlySeries> {
  const { properties } = readJson(gridSchema)(body);
  let skipped = 0;
  function entriesOf<Entry>(name: string, schema: z.ZodType<Entry>, unit?: string): Entry[] {
    const { uom, values = [] } = layerSchema.safeParse(properties[name]).data ?? {};
    const entries = !unit || uom === `wmoUnit:${unit}` ? soundRecords(values, schema) : [];
    skipped += values.length - entries.length;
    return entries;
  }

  const spans = entriesOf('temperature', numberEntry, 'degC').map((entry) => entry.validTime);
  const [first, last] = [spans[0], spans.at(-1)];
  if (!first || !last) throw new Error('it holds no temperatures');
  const whole = { startMs: first.startMs, endMs: last.endMs };
  const series = emptySeries(Date.parse(properties.updateTime), whole, properties.elevation?.value);

  skipped = 0;
  for (const [metric, name, unit, scale = 1] of LAYERS) {
    const write = METRICS[metric].kind === 'amount' ? shareOut : hold;
    for (const entry of entriesOf(name, numberEntry, unit))
      write(series, metric, entry.validTime, entry.value === null ? null : entry.value * scale);
  }
  for (const entry of entriesOf('weather', weatherEntry))
    hold(series, 'condCode', entry.validTime, weatherCode(entry.value));
  for (const entry of entriesOf('maxTemperature', numberEntry, 'degC'))
    reachExtreme(series, entry.validTime, { highC: entry.value });
  for (const entry of entriesOf('minTemperature', numberEntry, 'degC'))
    reachExtreme(series, entry.validTime, { lowC: entry.value });
  return { value: series, skipped };
}
