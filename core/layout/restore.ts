import * as z from 'zod';
import { unitsSchema, type Units } from '@/core/units/units';
import {
  CARD_VIEWS,
  DETAIL_LEVELS,
  LISTED_METRICS,
  numbered,
  type CardOptions,
  type Layout,
  type LayoutCard,
} from './layout';
import { DEFAULT_CARDS } from './presets';

const fieldsOf = (stored: unknown) => z.record(z.string(), z.unknown()).catch({}).parse(stored);
const itemsOf = (stored: unknown): unknown[] => (Array.isArray(stored) ? stored : []);
const oneOf = <T>(choices: readonly T[], stored: unknown) => choices.find((choice) => choice === stored);

function restoreOptions(stored: unknown, defaults: CardOptions): CardOptions {
  const fields = fieldsOf(stored);
  const metrics = LISTED_METRICS.filter((metric) => itemsOf(fields.metrics).includes(metric));
  return {
    view: oneOf(CARD_VIEWS, fields.view) ?? defaults.view,
    metrics: metrics.length > 0 ? metrics : defaults.metrics,
  };
}

function restoreCards(stored: unknown): LayoutCard[] {
  const unplaced = new Map<unknown, LayoutCard>(DEFAULT_CARDS.map((card) => [card.type, card]));
  const kept = itemsOf(stored).flatMap((item) => {
    const { type, visible, detail, options } = fieldsOf(item);
    const defaults = unplaced.get(type);
    if (!defaults) return [];
    unplaced.delete(type);
    return {
      type: defaults.type,
      visible: oneOf([true, false], visible) ?? defaults.visible,
      detail: oneOf(DETAIL_LEVELS, detail) ?? defaults.detail,
      options: defaults.options && restoreOptions(options, defaults.options),
    };
  });
  return numbered([...kept, ...unplaced.values()]);
}

function restoreUnits(stored: unknown, defaults: Units): Units {
  return Object.entries(fieldsOf(stored)).reduce(
    (units, [name, value]) => unitsSchema.safeParse({ ...units, [name]: value }).data ?? units,
    defaults,
  );
}

/**
 * Reads a layout that any version of the app stored. What is still understood is kept, field by field and
 * in the user's order; unknown cards are dropped, and new ones join at the end.
 */
export function restoreLayout(stored: unknown, defaultUnits: Units): Layout {
  const { cards, units } = fieldsOf(stored);
  return { cards: restoreCards(cards), units: restoreUnits(units, defaultUnits) };
}
