import { roundTo } from '@/core/numbers';
import { displayUnit, toDisplay, type DisplayUnit, type Quantity } from '@/core/units/quantities';
import type { Units } from '@/core/units/units';

export const DASH = '–';

export interface FormattedQuantity {
  /** "29.97", "<0.01", or a dash. */
  number: string;
  /** What follows the number, with its space if it takes one: " mph", "°". */
  suffix: string;
  /** Number and suffix together. */
  text: string;
  /** For a screen reader: "minus 3 degrees". */
  spoken: string;
}

const UNKNOWN: FormattedQuantity = { number: DASH, suffix: '', text: DASH, spoken: 'unknown' };

/** Turns a value in its base unit into what the user reads or hears, on every surface. */
export function formatQuantity(
  quantity: Quantity,
  baseValue: number | null | undefined,
  units: Units,
  precision?: Pick<DisplayUnit, 'decimals'>,
): FormattedQuantity {
  if (baseValue == null || !Number.isFinite(baseValue)) return UNKNOWN;
  const unit = { ...displayUnit(quantity, units), ...precision };
  const number = writeNumber(toDisplay(quantity, baseValue, units), unit);
  const spokenNumber = number.replace('-', 'minus ').replace('<', 'under ');
  return {
    number,
    suffix: unit.suffix,
    text: number + unit.suffix,
    spoken: `${spokenNumber} ${/^[-<]?1$/.test(number) ? unit.spokenOne : unit.spokenMany}`.trim(),
  };
}

function writeNumber(
  value: number,
  { decimals, wholeFrom = Infinity, showsTrace, ungrouped }: DisplayUnit,
): string {
  const rounded = roundTo(value, decimals);
  if (showsTrace && rounded === 0) return value > 0 ? `<${(10 ** -decimals).toFixed(decimals)}` : '0';
  const digits = Math.abs(rounded) >= wholeFrom ? roundTo(value).toFixed(0) : rounded.toFixed(decimals);
  return ungrouped ? digits : digits.replace(/\B(?=(\d{3})+(?!\d))/g, ',');
}
