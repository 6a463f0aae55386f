import * as z from 'zod';
import { entitlementSchema, FREE_ENTITLEMENT, isPremium, type Entitlement } from '@/core/premium/entitlement';
import { allowanceOf, canUse, type Allowance, type PremiumFeature } from '@/core/premium/features';
import type { ProductId } from '@/core/premium/product';
import type { PurchaseResult } from '@/services/billing/billing';
import { definePerApp, type App } from './app';
import { onEachOpening } from './connection';
import { nowStore } from './now';
import { definePersistedStore, useAppStore } from './store';

export const premiumStore = definePersistedStore({
  key: 'premium',
  version: 1,
  schema: z.object({ entitlement: entitlementSchema }),
  initial: () => ({ entitlement: FREE_ENTITLEMENT }),
});

async function askStore({ services: { billing } }: App, tierSoFar: Entitlement['tier']) {
  const entitlement = await billing.entitlement();
  // Offline, a store answers from a cache that lacks the last renewal. Listing products needs its server.
  if (entitlement.tier === 'free' && tierSoFar !== 'free') await billing.products();
  return entitlement;
}

const checks = definePerApp(() => ({ latest: 0 }));

/** Asks the store what is owned. A check changes nothing if it fails, or a purchase or a later check overtakes it. */
export async function verifyEntitlement(app: App): Promise<void> {
  const store = premiumStore(app);
  const { tier } = store.getState().entitlement;
  const check = ++checks(app).latest;
  const entitlement = await askStore(app, tier).catch(() => null);
  const isOvertaken = check !== checks(app).latest || store.getState().entitlement.tier !== tier;
  if (entitlement && !isOvertaken) store.setState({ entitlement });
}

export function watchEntitlement(app: App): void {
  const { billing } = app.services;
  if (billing.storeName === null) return;
  onEachOpening(app, () => verifyEntitlement(app));
  billing.onChange(() => void verifyEntitlement(app));
}

export async function buy(app: App, id: ProductId): Promise<PurchaseResult['outcome']> {
  const result = await app.services.billing.purchase(id);
  if (result.outcome === 'purchased') premiumStore(app).setState({ entitlement: result.entitlement });
  return result.outcome;
}

export async function restorePurchases(app: App): Promise<'restored' | 'nothing-to-restore'> {
  const entitlement = await app.services.billing.restore();
  premiumStore(app).setState({ entitlement });
  return isPremium(entitlement, app.services.clock.now()) ? 'restored' : 'nothing-to-restore';
}

/** The gate, outside React. */
export const canUseNow = (app: App, feature: PremiumFeature | null): boolean =>
  canUse(feature, premiumStore(app).getState().entitlement, app.services.clock.now());

export const useEntitlement = (): Entitlement => useAppStore(premiumStore, ({ entitlement }) => entitlement);

/** Follows the clock, so that a plan lapses on time, but redraws only when the verdict changes. */
function useVerdict<Verdict>(judge: (entitlement: Entitlement, nowMs: number) => Verdict): Verdict {
  const entitlement = useEntitlement();
  return useAppStore(nowStore, ({ nowMs }) => judge(entitlement, nowMs));
}

export const useIsPremium = (): boolean => useVerdict(isPremium);

/** The gate. A null feature is a free one. */
export const useCanUse = (feature: PremiumFeature | null): boolean =>
  useVerdict((entitlement, nowMs) => canUse(feature, entitlement, nowMs));

export const useAllowance = (name: Allowance): number =>
  useVerdict((entitlement, nowMs) => allowanceOf(name, entitlement, nowMs));
