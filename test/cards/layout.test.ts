import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { arrangeCards } from '@/core/layout/arrange';
import {
  CARD_TYPES,
  changeCard,
  DETAIL_LEVELS,
  isSameLayout,
  moveCard,
  toggleMetric,
} from '@/core/layout/layout';
import { presetCards, DEFAULT_CARDS, PRESETS } from '@/core/layout/presets';
import { restoreLayout } from '@/core/layout/restore';
import { METRIC_UNITS, US_UNITS } from '@/core/units/units';
import { layoutStore, saveLayout } from '@/state/layout';
import { createTestPhone } from '@/test/support/phone';
import { anyUnits } from './weather';

const typesOf = (cards) => cards.map(({ type }) => type);
const anyCards = fc
  .array(
    fc.record({
      type: fc.constantFrom(...CARD_TYPES),
      visible: fc.boolean(),
      detail: fc.constantFrom(...DETAIL_LEVELS),
    }),
    { minLength: 20, maxLength: 40 },
  )
  .map((cards) => restoreLayout({ cards }, US_UNITS).cards);

describe('a stored layout', () => {
  it("keeps the user's order, drops an unknown card and gains a new one at the end", () => {
    const stored = [{ type: 'wind', detail: 'compact' }, { type: 'pollen' }, { type: 'uv', visible: false }];
    const { cards } = restoreLayout({ cards: stored }, US_UNITS);
    expect(cards.slice(0, 3)).toMatchObject([
      { type: 'wind', detail: 'compact', order: 0 },
      { type: 'uv', visible: false, order: 1 },
      { type: 'hourly', visible: true, order: 2 },
    ]);
  });

  it('loses only the field that is damaged', () => {
    const hourly = {
      type: 'hourly',
      visible: false,
      detail: 'huge',
      options: { view: 'chart', metrics: ['pollen', 'uv'] },
    };
    const { cards, units } = restoreLayout(
      { cards: [hourly], units: { temp: 'F', wind: 'furlongs' } },
      METRIC_UNITS,
    );
    expect(cards[0]).toMatchObject({
      visible: false,
      detail: 'standard',
      options: { view: 'chart', metrics: ['uv'] },
    });
    expect(units).toEqual({ ...METRIC_UNITS, temp: 'F' });
  });

  it('holds every card once, whatever was stored', () => {
    fc.assert(
      fc.property(
        fc.oneof(fc.jsonValue(), fc.record({ cards: fc.jsonValue(), units: fc.jsonValue() })),
        (stored) => {
          expect(typesOf(restoreLayout(stored, US_UNITS).cards).sort()).toEqual([...CARD_TYPES].sort());
        },
      ),
    );
  });

  it('is read back exactly as it was saved', () => {
    fc.assert(
      fc.property(anyCards, anyUnits, (cards, units) => {
        const restored = restoreLayout(JSON.parse(JSON.stringify({ cards, units })), METRIC_UNITS);
        expect(isSameLayout(restored, { cards, units })).toBe(true);
      }),
    );
  });

  it("starts in the region's units and outlasts a relaunch", async () => {
    const phone = createTestPhone();
    const app = await phone.launch();
    expect(layoutStore(app).getState().units).toMatchObject({ temp: 'C', wind: 'ms' });

    const cards = changeCard(moveCard(DEFAULT_CARDS, 'wind', 0), 'uv', { visible: false });
    saveLayout(app, { cards, units: US_UNITS });
    expect(layoutStore(await phone.relaunch(app)).getState()).toEqual({ cards, units: US_UNITS });
  });
});

describe('editing', () => {
  it('moves one card and leaves the others in order', () => {
    fc.assert(
      fc.property(
        anyCards,
        fc.constantFrom(...CARD_TYPES),
        fc.nat(CARD_TYPES.length - 1),
        (cards, type, index) => {
          const moved = moveCard(cards, type, index);
          const others = (all) => typesOf(all).filter((other) => other !== type);
          expect(moved[index]).toMatchObject({ type, order: index });
          expect(others(moved)).toEqual(others(cards));
        },
      ),
    );
  });

  it('keeps the last metric on', () => {
    const options = { view: 'list', metrics: ['uv'] };
    expect(toggleMetric(options, 'uv').metrics).toEqual(['uv']);
    expect(toggleMetric(options, 'tempC').metrics).toEqual(['tempC', 'uv']);
  });
});

describe('arranging', () => {
  const room = { columnCount: 1, canPair: true, heightOf: ({ detail }) => DETAIL_LEVELS.indexOf(detail) + 1 };

  it('shows each visible card once, in order, with no half row left empty', () => {
    fc.assert(
      fc.property(anyCards, fc.constantFrom(1, 2), (cards, columnCount) => {
        const columns = arrangeCards(cards, { ...room, columnCount });
        const topDown = columns.flat().sort((one, other) => one.top - other.top);
        expect(topDown.map(({ card }) => card)).toEqual(cards.filter(({ visible }) => visible));
        for (const slots of columns) {
          for (const { card, paired, top } of slots) {
            expect(slots.filter((slot) => slot.top === top)).toHaveLength(paired ? 2 : 1);
            expect(!paired || card.detail === 'compact').toBe(true);
          }
        }
      }),
    );
  });

  it.each(PRESETS)('pairs every compact card of $name, unless there is no room', (preset) => {
    const cards = presetCards(preset);
    const pairedIn = (canPair) => arrangeCards(cards, { ...room, canPair })[0].filter(({ paired }) => paired);
    expect(typesOf(cards).sort()).toEqual([...CARD_TYPES].sort());
    expect(pairedIn(true).map(({ card }) => card)).toEqual(
      cards.filter(({ detail }) => detail === 'compact'),
    );
    expect(pairedIn(false)).toEqual([]);
  });
});
