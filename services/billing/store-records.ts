import type { Entitlement } from '@/core/premium/entitlement';
import { productIdSchema, type Product, type ProductId } from '@/core/premium/product';
import { toIso } from '@/core/time';
import type { StoreProduct, StoreTransaction } from '@/modules/store-billing/store-module';

/** As registered in App Store Connect and the Play Console. Lifetime is non-consumable. */
export const STORE_IDS: Record<ProductId, string> = {
  monthly: 'petrel.premium.monthly',
  yearly: 'petrel.premium.yearly',
  lifetime: 'petrel.premium.lifetime',
};

const DAYS_IN: Record<string, number> = { D: 1, W: 7, M: 30, Y: 365 };

function daysIn(period: string): number | null {
  const parts = period.match(/\d+[DWMY]/g) ?? [];
  return parts.reduce((days, part) => days + parseInt(part, 10) * (DAYS_IN[part.slice(-1)] ?? 0), 0) || null;
}

export function productsFrom(listed: StoreProduct[]): Product[] {
  return productIdSchema.options.flatMap((id) =>
    listed
      .filter((product) => product.id === STORE_IDS[id])
      .map(({ displayPrice, price, trialPeriod }) => ({
        id,
        displayPrice,
        price,
        trialDays: daysIn(trialPeriod ?? ''),
      })),
  );
}

/** The end of the billing period under way, for a store that gives only the start. */
function periodEnd({ productId, purchasedAt }: StoreTransaction, trialEndsAt: number, nowMs: number): number {
  const months = productId === STORE_IDS.yearly ? 12 : 1;
  const end = new Date(Math.max(purchasedAt, trialEndsAt));
  if (trialEndsAt > nowMs) return end.getTime();
  do {
    // A month that lacks the day ends the period on its last.
    const day = end.getUTCDate();
    end.setUTCMonth(end.getUTCMonth() + months + 1, 0);
    end.setUTCDate(Math.min(day, end.getUTCDate()));
  } while (end.getTime() <= nowMs);
  return end.getTime();
}

/** The best that verified transactions give. `trialEndsAt` is that of a trial begun on this phone, or 0. */
export function entitlementFrom(
  transactions: StoreTransaction[],
  trialEndsAt: number,
  nowMs: number,
): Entitlement {
  const lastVerified = toIso(nowMs);
  const owned = transactions.filter(({ state, verified }) => verified && state === 'purchased');
  const [subscription] = owned
    .filter(({ productId }) => productId === STORE_IDS.monthly || productId === STORE_IDS.yearly)
    .map((transaction) => ({
      endsAt: transaction.expiresAt ?? periodEnd(transaction, trialEndsAt, nowMs),
      isTrial: transaction.isTrial ?? trialEndsAt > nowMs,
      willRenew: transaction.willRenew,
    }))
    .filter(({ endsAt }) => endsAt > nowMs)
    .sort((a, b) => b.endsAt - a.endsAt);
  const willRenew = subscription?.willRenew ?? false;

  if (owned.some(({ productId }) => productId === STORE_IDS.lifetime))
    return { tier: 'lifetime', expiresAt: null, willRenew, lastVerified };
  if (!subscription) return { tier: 'free', expiresAt: null, willRenew, lastVerified };
  return {
    tier: subscription.isTrial ? 'trial' : 'subscriber',
    expiresAt: toIso(subscription.endsAt),
    willRenew,
    lastVerified,
  };
}
