import type { Entitlement } from '@/core/premium/entitlement';
import type { Product } from '@/core/premium/product';
import { DAY_MS, type Clock } from '@/core/time';
import type { StoreModule } from '@/modules/store-billing/store-module';
import type { KeyValueStorage } from '@/services/storage';
import type { Billing } from './billing';
import { entitlementFrom, productsFrom, STORE_IDS } from './store-records';

interface StoreAccess extends Pick<Billing, 'manage'> {
  store: StoreModule;
  storeName: string;
  /** Null when the build lacks a key that the store needs. */
  licenceKey: string | null;
  storage: KeyValueStorage;
  clock: Clock;
}

const TRIAL_END_KEY = 'billing/trial-ends-at';

export function billingOverStore({
  store,
  storeName,
  licenceKey,
  storage,
  clock,
  manage,
}: StoreAccess): Billing {
  const causes: Record<string, string> = {
    ERR_NOT_ALLOWED: `Purchases from ${storeName} are turned off on this phone, or the payment was declined.`,
    ERR_NOT_ON_SALE: `Premium is not on sale from ${storeName} in your region.`,
  };
  const explain = (cause: { code?: string }): never => {
    throw new Error(
      causes[cause.code ?? ''] ?? `Petrel could not reach ${storeName}. Try again in a moment.`,
      { cause },
    );
  };

  async function products(): Promise<Product[]> {
    // Nothing is sold that could not be verified afterwards.
    if (licenceKey === null) throw new Error('This copy of Petrel is not set up for purchases.');
    const listed = await store
      .products([STORE_IDS.monthly, STORE_IDS.yearly], [STORE_IDS.lifetime])
      .catch(explain);
    return listed.length > 0 ? productsFrom(listed) : explain({ code: 'ERR_NOT_ON_SALE' });
  }

  async function entitlement(): Promise<Entitlement> {
    const transactions = await store.transactions(licenceKey ?? '').catch(explain);
    const [trialEnd] = await storage.readAll(TRIAL_END_KEY);
    const owned = entitlementFrom(transactions, Number(trialEnd?.[1]) || 0, clock.now());
    const settled = transactions.filter(({ state }) => state !== 'pending');
    // One that fails stays unfinished, so the next check tries it again.
    await Promise.allSettled(
      settled.filter(({ verified, finished }) => verified && !finished).map(({ id }) => store.finish(id)),
    );
    if (
      owned.tier === 'free' &&
      settled.some(
        ({ verified, state, expiresAt }) =>
          !verified && state === 'purchased' && (expiresAt ?? Infinity) > clock.now(),
      )
    ) {
      throw new Error(`Your purchase could not be verified with ${storeName}. Try Restore purchases.`);
    }
    return owned;
  }

  return {
    storeName,
    manage,
    products,
    entitlement,
    async purchase(id) {
      const trialDays = (await products()).find((product) => product.id === id)?.trialDays;
      const outcome = await store.purchase(STORE_IDS[id], id !== 'lifetime').catch(explain);
      if (outcome !== 'purchased') return { outcome };
      if (trialDays) await storage.write(TRIAL_END_KEY, String(clock.now() + trialDays * DAY_MS));
      const owned = await entitlement();
      return owned.tier === 'free' ? { outcome: 'pending' } : { outcome, entitlement: owned };
    },
    restore: () => store.sync().then(entitlement, explain),
    onChange(listener) {
      const subscription = store.addListener('onChange', listener);
      return () => subscription.remove();
    },
  };
}
