import * as fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { isPremium } from '@/core/premium/entitlement';
import { DAY_MS } from '@/core/time';
import { billingOverStore } from '@/services/billing/billing-over-store';
import { entitlementFrom, STORE_IDS } from '@/services/billing/store-records';

const NOW = Date.parse('2026-06-10T12:00:00Z');

const transaction = (product, changes = {}) => ({
  id: `${product}-1`,
  productId: STORE_IDS[product],
  state: 'purchased',
  verified: true,
  finished: true,
  willRenew: product !== 'lifetime',
  purchasedAt: NOW,
  ...changes,
});

function storeWith(owned = [], licenceKey = 'key') {
  const kept = new Map();
  const clock = { now: () => NOW };
  const store = {
    products: vi.fn(async () => [
      { id: STORE_IDS.lifetime, displayPrice: '59,99 €', price: 59.99 },
      { id: STORE_IDS.yearly, displayPrice: '19,99 €', price: 19.99, trialPeriod: 'P1W' },
      { id: STORE_IDS.monthly, displayPrice: '2,99 €', price: 2.99, trialPeriod: null },
    ]),
    purchase: vi.fn(async (productId) => {
      owned.push(transaction('yearly', { id: 'new', productId, finished: false }));
      return 'purchased';
    }),
    transactions: vi.fn(async () => owned),
    finish: vi.fn(async () => {}),
    sync: vi.fn(async () => {}),
  };
  const storage = {
    readAll: async () => [...kept],
    write: async (key, value) => void kept.set(key, value),
  };
  return {
    store,
    clock,
    billing: billingOverStore({ store, storage, clock, licenceKey, storeName: 'Google Play' }),
  };
}

describe("the store's billing", () => {
  it("lists the store's own prices, and a trial only where the buyer may have one", async () => {
    expect(await storeWith().billing.products()).toMatchObject([
      { id: 'monthly', displayPrice: '2,99 €', trialDays: null },
      { id: 'yearly', trialDays: 7 },
      { id: 'lifetime', trialDays: null },
    ]);
  });

  it('acknowledges a purchase, and follows its trial into the first paid year', async () => {
    const { billing, store, clock } = storeWith();
    expect(await billing.purchase('yearly')).toMatchObject({
      entitlement: { tier: 'trial', expiresAt: '2026-06-17T12:00:00.000Z', willRenew: true },
    });
    expect(store.finish.mock.calls).toEqual([['new']]);

    clock.now = () => NOW + 8 * DAY_MS;
    expect(await billing.entitlement()).toMatchObject({
      tier: 'subscriber',
      expiresAt: '2027-06-17T12:00:00.000Z',
    });
  });

  it.each(['pending', 'cancelled'])('unlocks and finishes nothing for a %s purchase', async (outcome) => {
    const { billing, store } = storeWith([transaction('lifetime', { state: 'pending', finished: false })]);
    store.purchase.mockResolvedValue(outcome);
    expect(await billing.purchase('lifetime')).toEqual({ outcome });
    expect((await billing.entitlement()).tier).toBe('free');
    expect(store.finish).not.toHaveBeenCalled();
  });

  it("renews on a short month's last day, where the store gives only the start", () => {
    const purchasedAt = Date.parse('2027-01-31T12:00Z');
    const bought = transaction('monthly', { purchasedAt, expiresAt: null });
    expect(entitlementFrom([bought], 0, purchasedAt).expiresAt).toBe('2027-02-28T12:00:00.000Z');
  });

  it('takes the newest period of a renewed subscription, and finishes the renewal', async () => {
    const { billing, store } = storeWith([
      transaction('monthly', { expiresAt: NOW - DAY_MS, isTrial: true }),
      transaction('monthly', {
        id: 'renewal',
        expiresAt: NOW + 29 * DAY_MS,
        isTrial: false,
        finished: false,
      }),
    ]);
    store.finish.mockRejectedValueOnce(new Error('offline'));
    expect(await billing.entitlement()).toMatchObject({
      tier: 'subscriber',
      expiresAt: '2026-07-09T12:00:00.000Z',
    });
    await billing.entitlement();
    expect(store.finish.mock.calls).toEqual([['renewal'], ['renewal']]);
  });

  it('ends Premium on a refund', async () => {
    expect(
      (await storeWith([transaction('lifetime', { state: 'refunded' })]).billing.entitlement()).tier,
    ).toBe('free');
  });

  it('restores lifetime over a lapsed trial on a new install', async () => {
    const { billing, store } = storeWith([
      transaction('yearly', { isTrial: true, expiresAt: NOW - DAY_MS }),
      transaction('lifetime'),
    ]);
    expect(await billing.restore()).toMatchObject({ tier: 'lifetime', expiresAt: null, willRenew: false });
    expect(store.sync).toHaveBeenCalledOnce();
  });

  it('fails, rather than answering "free", when the store is away or its signature does not hold', async () => {
    const { billing, store } = storeWith([transaction('lifetime', { verified: false, finished: false })]);
    await expect(billing.entitlement()).rejects.toThrow('could not be verified');
    expect(store.finish).not.toHaveBeenCalled();
    store.transactions.mockRejectedValue(new Error('SERVICE_UNAVAILABLE'));
    await expect(billing.entitlement()).rejects.toThrow('could not reach Google Play');
  });

  it('sells nothing from a build that could not verify it', async () => {
    const { billing, store } = storeWith([], null);
    await expect(billing.purchase('lifetime')).rejects.toThrow('not set up for purchases');
    expect(store.purchase).not.toHaveBeenCalled();
  });

  it('counts any subscription that Google Play still lists, whenever it began', () => {
    const past = fc.integer({ min: NOW - 2000 * DAY_MS, max: NOW + DAY_MS });
    fc.assert(
      fc.property(fc.constantFrom('monthly', 'yearly'), past, past, (product, purchasedAt, trialEndsAt) => {
        const entitlement = entitlementFrom(
          [transaction(product, { purchasedAt, willRenew: false })],
          trialEndsAt,
          NOW,
        );
        expect(isPremium(entitlement, NOW)).toBe(true);
        expect(isPremium(entitlement, NOW + 370 * DAY_MS)).toBe(false);
      }),
    );
  });
});
