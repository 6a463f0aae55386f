import * as z from 'zod';
import { isPremium, type Entitlement } from '@/core/premium/entitlement';
import { productIdSchema, type Product, type ProductId } from '@/core/premium/product';
import { DAY_MS, toIso } from '@/core/time';
import type { Controls } from '@/dev/controls/controls';
import { Problem } from '@/server/http/problem';
import type { Platform } from '@/server/platform/platform';
import { NEW_ACCOUNT, openAccount, type Account } from './account';

const PRICES: Record<ProductId, number> = { monthly: 2.99, yearly: 19.99, lifetime: 59.99 };
const TRIAL_DAYS = 7;
const TERM_DAYS = { monthly: 30, yearly: 365 };

const outcomeSchema = z.enum(['success', 'failure', 'cancel', 'pending', 'unreachable']);

const trialDaysOf = (id: ProductId, { hadTrial }: Account) =>
  id === 'yearly' && !hadTrial ? TRIAL_DAYS : null;

function afterBuying(account: Account, id: ProductId, nowMs: number): Account {
  if (id === 'lifetime') return { ...account, pending: null, ownsLifetime: true };
  const trialDays = trialDaysOf(id, account);
  const expiresAt = toIso(nowMs + (trialDays ?? TERM_DAYS[id]) * DAY_MS);
  return {
    ...account,
    pending: null,
    hadTrial: account.hadTrial || trialDays !== null,
    subscription: {
      tier: trialDays ? 'trial' : 'subscriber',
      expiresAt,
      willRenew: true,
      lastVerified: null,
    },
  };
}

function entitlementOf({ ownsLifetime, subscription }: Account, nowMs: number): Entitlement {
  const lastVerified = toIso(nowMs);
  if (ownsLifetime)
    return { tier: 'lifetime', expiresAt: null, willRenew: subscription.willRenew, lastVerified };
  return { ...subscription, tier: isPremium(subscription, nowMs) ? subscription.tier : 'free', lastVerified };
}

/** An app store with one account, which outlives any install. No money moves. */
export function serveStandInStore(platform: Platform, controls: Controls): void {
  const { api, clock } = platform;
  const account = openAccount(platform.db);
  let outcome: z.infer<typeof outcomeSchema> = 'success';

  async function preHandler() {
    if (outcome === 'unreachable') throw new Problem(503, 'The store could not be reached. Try again later.');
  }

  api.get('/dev/store/products', { schema: { hide: true }, preHandler }, async (): Promise<Product[]> => {
    const buyer = await account.read();
    return productIdSchema.options.map((id) => ({
      id,
      price: PRICES[id],
      displayPrice: `$${PRICES[id]}`,
      trialDays: trialDaysOf(id, buyer),
    }));
  });

  api.get('/dev/store/account', { schema: { hide: true }, preHandler }, async () => {
    const buyer = await account.read();
    return { entitlement: entitlementOf(buyer, clock.now()), hasPending: buyer.pending !== null };
  });

  api.post(
    '/dev/store/purchases',
    { schema: { hide: true, body: z.object({ id: productIdSchema }) }, preHandler },
    async ({ body: { id } }) => {
      if (outcome === 'failure')
        throw new Problem(402, 'The payment was declined. You have not been charged.');
      if (outcome === 'cancel') return { outcome: 'cancelled' };
      if (outcome === 'pending') {
        await account.change((buyer) => ({ ...buyer, pending: id }));
        return { outcome: 'pending' };
      }
      const owner = await account.change((buyer) => afterBuying(buyer, id, clock.now()));
      return { outcome: 'purchased', entitlement: entitlementOf(owner, clock.now()) };
    },
  );

  controls.add({
    name: 'store/outcome',
    label: 'Choose how purchases end',
    input: z.object({ outcome: outcomeSchema.default('success') }),
    run: (input) => void (outcome = input.outcome),
  });

  const addChange = (name: string, label: string, change: (buyer: Account) => Account) =>
    controls.add({ name, label, input: z.object({}), run: () => account.change(change) });

  addChange('store/approve', 'Approve the pending purchase', (buyer) =>
    buyer.pending ? afterBuying(buyer, buyer.pending, clock.now()) : buyer,
  );
  addChange('store/cancel', 'Stop the subscription from renewing', (buyer) => ({
    ...buyer,
    subscription: { ...buyer.subscription, willRenew: false },
  }));
  addChange('store/lapse', 'End the subscription now', (buyer) => ({
    ...buyer,
    subscription: { ...buyer.subscription, willRenew: false, expiresAt: toIso(clock.now()) },
  }));
  addChange('store/reset', 'Forget every purchase', () => NEW_ACCOUNT);
}
