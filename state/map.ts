import * as z from 'zod';
import { MAP_FIELDS, fieldLayerIdSchema, type FieldId } from '@/core/map/layers';
import type { App } from './app';
import { useCanUse } from './premium';
import { definePersistedStore, useAppStore } from './store';

/** What may lie over any field, in the picker's order. */
export const OVERLAYS = {
  alerts: { title: 'Alert zones', premium: false, credit: 'NWS, Environment Canada and DWD' },
  storms: { title: 'Hurricanes', premium: true, credit: 'NOAA National Hurricane Center' },
  fires: { title: 'Fires', premium: true, credit: 'National Interagency Fire Center' },
};
export type OverlayId = keyof typeof OVERLAYS;
export const OVERLAY_IDS = Object.keys(OVERLAYS) as OverlayId[];

const SPEEDS = [1, 2, 0.5] as const;

const mapStore = definePersistedStore({
  key: 'map',
  version: 1,
  schema: z.object({
    field: fieldLayerIdSchema,
    overlays: z.array(z.enum(OVERLAY_IDS)),
    speed: z.literal(SPEEDS),
  }),
  initial: () => ({ field: 'precipitation' as const, overlays: OVERLAY_IDS, speed: SPEEDS[0] }),
});

export const chooseField = (app: App, field: FieldId): void => mapStore(app).setState({ field });

export const showOverlay = (app: App, id: OverlayId, shown: boolean): void =>
  mapStore(app).setState(({ overlays }) => ({
    overlays: OVERLAY_IDS.filter((other) => (other === id ? shown : overlays.includes(other))),
  }));

export const cycleSpeed = (app: App): void =>
  mapStore(app).setState(({ speed }) => ({ speed: SPEEDS[SPEEDS.indexOf(speed) + 1] ?? SPEEDS[0] }));

export const useLoopSpeed = (): number => useAppStore(mapStore, ({ speed }) => speed);

/** The user's choice, less what is locked. A plan that lapses and returns finds the choice as it was. */
export function useMapLayers(): { field: FieldId; overlays: OverlayId[]; showsPlumes: boolean } {
  const unlocked = useCanUse('map-layers');
  const chosen = useAppStore(mapStore, (choice) => choice);
  const field = unlocked || !MAP_FIELDS[chosen.field].premium ? chosen.field : 'precipitation';
  const overlays = chosen.overlays.filter((id) => unlocked || !OVERLAYS[id].premium);
  // Over a field that covers the whole map, the wash of observed smoke would falsify its colours.
  const showsPlumes = field === 'smoke' || (field === 'precipitation' && overlays.includes('fires'));
  return { field, overlays, showsPlumes };
}
