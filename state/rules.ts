import * as z from 'zod';
import { placeOrFirst } from '@/core/places/place-list';
import { allowanceOf } from '@/core/premium/features';
import { needsTides, ruleSchema, type Rule } from '@/core/rules/rule';
import type { App } from './app';
import { layoutStore, saveLayout } from './layout';
import { placesStore } from './places';
import { premiumStore, useAllowance } from './premium';
import { definePersistedStore, useAppStore } from './store';
import { chosenStation, tidesStore } from './tides';

export const rulesStore = definePersistedStore({
  key: 'rules',
  version: 1,
  schema: z.object({ rules: z.array(ruleSchema) }),
  initial: () => ({ rules: [] }),
});

export function hasRoomForRule(app: App): boolean {
  const allowed = allowanceOf('rules', premiumStore(app).getState().entitlement, app.services.clock.now());
  return rulesStore(app).getState().rules.length < allowed;
}

function showGoodHours(app: App): void {
  const { cards } = layoutStore(app).getState();
  saveLayout(app, {
    cards: cards.map((card) => (card.type === 'goodHours' ? { ...card, visible: true } : card)),
  });
}

/** False when it is a new rule and the plan has no room for it. */
export function saveRule(app: App, rule: Rule): boolean {
  const { rules } = rulesStore(app).getState();
  const isNew = !rules.some(({ id }) => id === rule.id);
  if (isNew && !hasRoomForRule(app)) return false;
  if (rules.length === 0) showGoodHours(app);
  rulesStore(app).setState({
    rules: isNew ? [...rules, rule] : rules.map((kept) => (kept.id === rule.id ? rule : kept)),
  });
  return true;
}

/** Returns how to undo it. */
export function deleteRule(app: App, rule: Rule): () => void {
  const store = rulesStore(app);
  const index = store.getState().rules.findIndex(({ id }) => id === rule.id);
  store.setState(({ rules }) => ({ rules: rules.filter(({ id }) => id !== rule.id) }));
  return () =>
    store.setState(({ rules }) => ({ rules: [...rules.slice(0, index), rule, ...rules.slice(index)] }));
}

/** The rules as the server needs them, so that it reads the same tides as the phone. */
export function rulesToRegister(app: App): Rule[] {
  return rulesStore(app)
    .getState()
    .rules.map((rule) => {
      const place = needsTides(rule)
        ? placeOrFirst(placesStore(app).getState().places, rule.placeId)
        : undefined;
      return { ...rule, tideStationId: place && chosenStation(tidesStore(app).getState(), place)?.id };
    });
}

/** After a lapse, rules beyond the free allowance are kept but rest. */
export function useRules(): { rules: Rule[]; activeRules: Rule[] } {
  const rules = useAppStore(rulesStore, (state) => state.rules);
  return { rules, activeRules: rules.slice(0, useAllowance('rules')) };
}
