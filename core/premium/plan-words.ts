import { formatDate } from '@/core/format/time';
import { localDate, type Zone } from '@/core/format/zone';
import { isPremium, type Entitlement } from './entitlement';
import type { Product, ProductId } from './product';

const PLANS: Record<ProductId, { name: string; period: 'month' | 'year' | null }> = {
  monthly: { name: 'Monthly', period: 'month' },
  yearly: { name: 'Yearly', period: 'year' },
  lifetime: { name: 'Lifetime', period: null },
};

/** What a buyer must be told before paying: price, period, trial and renewal. */
export function describeOffer({ id, displayPrice, trialDays }: Product) {
  const { name, period } = PLANS[id];
  if (!period)
    return {
      name,
      price: `${displayPrice} once`,
      action: `Buy for ${displayPrice}`,
      terms: 'One payment. Nothing renews.',
    };

  const price = `${displayPrice} a ${period}`;
  if (!trialDays) return { name, price, action: 'Subscribe', terms: `${price}. Renews until you cancel.` };
  return {
    name,
    price: `${trialDays} days free, then ${price}`,
    action: 'Start free trial',
    terms: `Renews at ${price} unless you cancel at least a day before the ${trialDays}-day trial ends.`,
  };
}

/** What a year saves against twelve months, rounded down. Null when it saves nothing. */
export function yearlySavingPct(products: Product[]): number | null {
  const [monthly, yearly] = ['monthly', 'yearly'].map(
    (id) => products.find((product) => product.id === id)?.price,
  );
  const savingPct = monthly && yearly ? Math.floor(100 * (1 - yearly / (12 * monthly))) : 0;
  return savingPct > 0 ? savingPct : null;
}

/** The plan's name, and what happens to it next. */
export function describePlan(
  entitlement: Entitlement,
  nowMs: number,
  zone: Zone,
): { name: string; status: string } {
  const { tier, expiresAt, willRenew } = entitlement;
  const date = expiresAt && localDate(Date.parse(expiresAt), zone);
  const day = date && `${formatDate(date)}, ${date.slice(0, 4)}`;
  if (!isPremium(entitlement, nowMs))
    return {
      name: 'Free plan',
      status: day ? `Premium ended on ${day}.` : 'Add next-hour rain, every map layer and more.',
    };
  if (tier === 'lifetime') {
    const renewal = willRenew
      ? 'A subscription still renews: cancel it so that you do not pay twice.'
      : 'Nothing renews.';
    return { name: 'Lifetime', status: `Yours to keep. ${renewal}` };
  }

  const name = tier === 'trial' ? 'Free trial' : 'Subscribed';
  if (!expiresAt) return { name, status: 'Every feature is unlocked.' };
  if (Date.parse(expiresAt) <= nowMs)
    return { name, status: 'Waiting for the store to confirm your renewal.' };
  if (tier === 'trial')
    return { name, status: `Trial ends on ${day}${willRenew ? ', then your subscription starts' : ''}.` };
  return { name, status: `${willRenew ? 'Renews' : 'Ends'} on ${day}.` };
}
