import { createContext, use } from 'react';
import * as z from 'zod';
import type { Layout, LayoutCard } from '@/core/layout/layout';
import { DEFAULT_CARDS } from '@/core/layout/presets';
import { restoreLayout } from '@/core/layout/restore';
import { unitsForRegion, type Units } from '@/core/units/units';
import { definePerApp, type App } from './app';
import { definePersistedStore, useAppStore } from './store';

/** The Everyday cards, in the units of the phone's region. */
export const defaultLayout = ({ services }: App): Layout => ({
  cards: DEFAULT_CARDS,
  units: unitsForRegion(services.system.region()),
});

export const layoutStore = definePerApp((app) => {
  const defaults = defaultLayout(app);
  return definePersistedStore({
    key: 'layout',
    version: 1,
    schema: z.unknown().transform((stored) => restoreLayout(stored, defaults.units)),
    initial: () => defaults,
  })(app);
});

export const saveLayout = (app: App, layout: Partial<Layout>): void => layoutStore(app).setState(layout);

export const useLayoutCards = (): LayoutCard[] => useAppStore(layoutStore, ({ cards }) => cards);

/** Units that are being tried in the editor's preview, and are not saved yet. */
export const TrialUnits = createContext<Units | null>(null);

export function useUnits(): Units {
  const saved = useAppStore(layoutStore, ({ units }) => units);
  return use(TrialUnits) ?? saved;
}
