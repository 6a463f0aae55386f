import { roundTo } from '@/core/numbers';
import { displayUnit, fromDisplay, toDisplay } from '@/core/units/quantities';
import type { Units } from '@/core/units/units';
import { RULE_METRICS, type RuleMetricId } from './metrics';

/** What people type for a unit, besides its label and its name. */
const OTHER_SPELLINGS: Record<string, string[]> = {
  '°C': ['C', 'Celsius', '°Celsius'],
  '°F': ['F', 'Fahrenheit', '°Fahrenheit'],
  'km/h': ['kph', 'kmh'],
  kn: ['kt', 'kts'],
  mb: ['hPa', 'mbar'],
  in: ['"', '”'],
  ft: ['foot', "'", '’'],
  'µg/m³': ['ug/m3'],
};

/** A threshold in the user's unit, one decimal finer than a reading. */
export function writeThreshold(metric: RuleMetricId, value: number, units: Units): string {
  const { quantity } = RULE_METRICS[metric];
  return String(roundTo(toDisplay(quantity, value, units), displayUnit(quantity, units).decimals + 1));
}

/** The nearest value that is round in the user's unit. */
export function roundThreshold(metric: RuleMetricId, value: number, units: Units): number {
  const { quantity } = RULE_METRICS[metric];
  return fromDisplay(
    quantity,
    roundTo(toDisplay(quantity, value, units), displayUnit(quantity, units).decimals),
    units,
  );
}

/** Reads what was typed in the user's unit, and gives the value in the base unit or what is wrong. */
export function readThreshold(
  metric: RuleMetricId,
  text: string,
  units: Units,
): { value: number } | { fault: string } {
  const { quantity, range } = RULE_METRICS[metric];
  const { label, suffix, spokenOne, spokenMany } = displayUnit(quantity, units);
  const squeeze = (words: string) =>
    words
      .normalize('NFKC')
      .replace(/\s/g, '')
      .toLowerCase()
      .replace(/deg(rees?)?/, '°');
  const [, number, unit = ''] =
    /^([+-]?(?:\d+[.,]?\d*|[.,]\d+))([^\d.,].*)?$/.exec(squeeze(text).replace(/[−–—]/, '-')) ?? [];

  if (!number) return { fault: 'Type a number, such as 12 or -2.5.' };
  const spellings = ['', label, suffix, spokenOne, spokenMany, ...(OTHER_SPELLINGS[label] ?? [])];
  if (!spellings.map(squeeze).includes(unit))
    return { fault: `Type just a number${label && `, in ${label}`}.` };
  const mayBeThousands =
    /^[1-9]\d{0,2}[.,]\d{3}$/.test(number) &&
    Number(number.replace(/[.,]/, '')) <= toDisplay(quantity, range[1], units);
  if (mayBeThousands)
    return { fault: `${number} could mean thousands or decimals. Leave out the separator, or a decimal.` };

  const value = fromDisplay(quantity, Number(number.replace(',', '.')), units);
  if (value >= range[0] && value <= range[1]) return { value };
  const [low, high] = [
    Math.ceil(toDisplay(quantity, range[0], units)),
    Math.floor(toDisplay(quantity, range[1], units)),
  ];
  return { fault: `Use a value from ${low} to ${high}${suffix}.` };
}
