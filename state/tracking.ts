import * as z from 'zod';
import { fireSummarySchema } from '@/core/fires/fire';
import { describeFire } from '@/core/fires/words';
import { stormSummarySchema } from '@/core/storms/storm';
import { describeRank } from '@/core/storms/strength';
import {
  newTrackedItem,
  MOST_TRACKED,
  trackedItemSchema,
  type TrackedItem,
} from '@/core/tracking/tracked-item';
import { US_UNITS } from '@/core/units/units';
import type { App } from './app';
import { definePersistedStore, useAppStore } from './store';

const hazardSchema = z.union([stormSummarySchema, fireSummarySchema]);
export type Hazard = z.infer<typeof hazardSchema>;

export const trackingStore = definePersistedStore({
  key: 'tracking',
  version: 1,
  schema: z.object({
    items: z.array(trackedItemSchema),
    /** Each item as it was last seen, which outlives its place in the feed. */
    lastSeen: z.array(hazardSchema),
  }),
  initial: () => ({ items: [], lastSeen: [] }),
});

/** A fire's status is kept in acres, as its agency gives it. */
const standingOf = (hazard: Hazard): Pick<TrackedItem, 'kind' | 'name' | 'lastStatus'> =>
  'category' in hazard
    ? { kind: 'hurricane', name: hazard.name, lastStatus: describeRank(hazard) }
    : { kind: 'fire', name: hazard.name, lastStatus: describeFire(hazard, US_UNITS) };

/** False when the list is full. */
export function track(app: App, hazard: Hazard): boolean {
  const { items } = trackingStore(app).getState();
  if (items.some(({ id }) => id === hazard.id)) return true;
  if (items.length >= MOST_TRACKED) return false;
  const item = newTrackedItem({ id: hazard.id, ...standingOf(hazard) }, app.services.clock.now());
  trackingStore(app).setState({ items: [...items, item] });
  noteSeen(app, hazard);
  return true;
}

export const untrack = (app: App, id: string): void =>
  trackingStore(app).setState(({ items, lastSeen }) => ({
    items: items.filter((item) => item.id !== id),
    lastSeen: lastSeen.filter((hazard) => hazard.id !== id),
  }));

export const changeTracked = (app: App, id: string, changes: Partial<TrackedItem>): void =>
  trackingStore(app).setState(({ items }) => ({
    items: items.map((item) => (item.id === id ? { ...item, ...changes } : item)),
  }));

/** Remembers the latest state of a storm or a fire, if it is tracked. */
export function noteSeen(app: App, hazard: Hazard): void {
  const { items, lastSeen } = trackingStore(app).getState();
  if (!items.some(({ id }) => id === hazard.id)) return;
  const others = lastSeen.filter(({ id }) => id !== hazard.id);
  trackingStore(app).setState({ lastSeen: [...others, hazardSchema.parse(hazard)] });
  changeTracked(app, hazard.id, standingOf(hazard));
}

/** For one that the server no longer remembers. If the phone does not either, its place in the list is freed. */
export const noteGone = (app: App, id: string): void =>
  trackingStore(app).setState(({ items, lastSeen }) => ({
    items: items.filter((item) => item.id !== id || lastSeen.some((hazard) => hazard.id === id)),
    lastSeen: lastSeen.map((hazard) => (hazard.id === id ? { ...hazard, active: false } : hazard)),
  }));

export const useTrackedItems = (): TrackedItem[] => useAppStore(trackingStore, ({ items }) => items);

export const useTrackedItem = (id: string): TrackedItem | undefined =>
  useAppStore(trackingStore, ({ items }) => items.find((item) => item.id === id));

export const useLastSeen = (id: string): Hazard | undefined =>
  useAppStore(trackingStore, ({ lastSeen }) => lastSeen.find((hazard) => hazard.id === id));
