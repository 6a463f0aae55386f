import { compassPoint, compassWord } from '@/core/format/compass';
import { DASH, formatQuantity } from '@/core/format/quantity';
import { MAP_FIELDS, type FieldId } from '@/core/map/layers';
import type { LayerReading } from '@/core/map/point-series';
import { colorAt, labelAt, type ColorScale } from '@/core/scales/scale';
import { SCALES } from '@/core/scales/scales';
import { MINUTE_MS } from '@/core/time';
import type { Units } from '@/core/units/units';
import { nearestTo } from './frames';

export interface TimedReading extends LayerReading {
  timeMs: number;
}

interface DescribedReading {
  /** For a bubble: "12 mph", "Dry". */
  figure: string;
  /** "12 mph from NW", "Light snow, 0.4 mm/h as water". */
  text: string;
  spoken: string;
  /** Null where the layer draws nothing. */
  color: string | null;
}

const SAME_MOMENT_MS = 5 * MINUTE_MS;
const KIND_WORDS = { rain: 'rain', snow: 'snow', mixed: 'wintry mix' };

export function readingAt(readings: readonly TimedReading[], timeMs: number): TimedReading | undefined {
  const nearest = nearestTo(readings, timeMs);
  return nearest && Math.abs(nearest.timeMs - timeMs) <= SAME_MOMENT_MS ? nearest : undefined;
}

export const scaleOf = (field: FieldId, reading?: LayerReading): ColorScale =>
  SCALES[reading?.kind ?? MAP_FIELDS[field].scales[0]];

export function describeReading(
  field: FieldId,
  reading: LayerReading | undefined,
  units: Units,
): DescribedReading {
  if (reading?.value == null)
    return { figure: DASH, text: reading ? 'No data' : DASH, spoken: 'unknown', color: null };
  const { value, kind, windDeg } = reading;
  const scale = scaleOf(field, reading);
  if (scale.clearBelow && value < scale.stops[0].value) {
    const nothing = field === 'smoke' ? 'No smoke' : 'Dry';
    return { figure: nothing, text: nothing, spoken: nothing, color: null };
  }

  const word = labelAt(scale, value);
  function sentence(amount: string, direction: (degrees: number) => string): string {
    if (field === 'wind') return windDeg === null ? amount : `${amount} from ${direction(windDeg)}`;
    if (field === 'precipitation')
      return `${word} ${KIND_WORDS[kind ?? 'rain']}, ${amount}${kind === 'snow' ? ' as water' : ''}`;
    if (field === 'airQuality') return `${word}, AQI ${amount}`;
    return word ? `${word}, ${amount}` : amount;
  }
  const { text, spoken } = formatQuantity(scale.quantity, value, units);
  return {
    figure: text,
    text: sentence(text, compassPoint),
    spoken: sentence(spoken, (degrees) => `the ${compassWord(degrees)}`),
    color: colorAt(scale, value),
  };
}
