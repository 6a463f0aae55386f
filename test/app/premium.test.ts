import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { FREE_ENTITLEMENT, isPremium } from '@/core/premium/entitlement';
import { allowanceOf, canUse, PREMIUM_FEATURES } from '@/core/premium/features';
import { describeOffer, describePlan, yearlySavingPct } from '@/core/premium/plan-words';
import { DAY_MS, toIso } from '@/core/time';
import { buy, canUseNow, premiumStore, restorePurchases, verifyEntitlement } from '@/state/premium';
import { createTestPhone } from '@/test/support/phone';

const NOW = Date.parse('2026-07-01T18:00:00Z');
const LIFETIME = { tier: 'lifetime', expiresAt: null, willRenew: false, lastVerified: toIso(NOW) };
const plan = (tier, daysLeft, willRenew) => ({
  ...LIFETIME,
  tier,
  willRenew,
  expiresAt: toIso(NOW + daysLeft * DAY_MS),
});
const offline = () => Promise.reject(new Error('The store could not be reached.'));

describe('the gate', () => {
  test('opens every feature to an owner, and only the free ones to others', () => {
    for (const feature of Object.keys(PREMIUM_FEATURES))
      expect([canUse(feature, LIFETIME, NOW), canUse(feature, FREE_ENTITLEMENT, NOW)]).toEqual([true, false]);
    expect(canUse(null, FREE_ENTITLEMENT, NOW)).toBe(true);
    expect([FREE_ENTITLEMENT, LIFETIME].map((owned) => allowanceOf('rules', owned, NOW))).toEqual([1, 20]);
  });

  test('closes when a cancelled plan ends, but trusts a renewal that it could not confirm', () => {
    expect(isPremium(plan('trial', 0.01, false), NOW)).toBe(true);
    expect(isPremium(plan('trial', 0, false), NOW)).toBe(false);
    expect(isPremium(plan('subscriber', -20, true), NOW)).toBe(true);
  });

  test('never locks a plan before its end, nor reopens one as time passes', () => {
    const plans = fc.tuple(
      fc.constantFrom('trial', 'subscriber'),
      fc.integer({ min: -90, max: 90 }),
      fc.boolean(),
    );
    fc.assert(
      fc.property(plans, fc.nat(400), ([tier, daysLeft, willRenew], daysLater) => {
        const owned = plan(tier, daysLeft, willRenew);
        return isPremium(owned, NOW) || (daysLeft <= 0 && !isPremium(owned, NOW + daysLater * DAY_MS));
      }),
    );
  });
});

describe('the cached entitlement', () => {
  test('outlasts a relaunch on which the store cannot be reached', async () => {
    const phone = createTestPhone({ billing: { restore: async () => LIFETIME, entitlement: offline } });
    const first = await phone.launch();
    expect(await restorePurchases(first)).toBe('restored');

    const app = await phone.relaunch(first);
    await verifyEntitlement(app);
    expect(premiumStore(app).getState().entitlement).toEqual(LIFETIME);
  });

  test('is not lost to a store that answers from its cache while offline', async () => {
    const billing = { entitlement: async () => FREE_ENTITLEMENT, products: offline };
    const app = await createTestPhone({ billing }).launch();
    premiumStore(app).setState({ entitlement: LIFETIME });
    await verifyEntitlement(app);
    expect(canUseNow(app, 'next-hour')).toBe(true);
  });

  test('is not undone by a slow check that began before the renewal arrived', async () => {
    let listProducts;
    const answers = [FREE_ENTITLEMENT, LIFETIME];
    const billing = {
      entitlement: async () => answers.shift(),
      products: () => new Promise((resolve) => (listProducts = resolve)),
    };
    const app = await createTestPhone({ billing }).launch();
    premiumStore(app).setState({ entitlement: LIFETIME });
    const slow = verifyEntitlement(app);
    await verifyEntitlement(app);
    listProducts([]);
    await slow;
    expect(canUseNow(app, 'next-hour')).toBe(true);
  });

  test('is not undone by a check that began before the purchase, but follows a later refund', async () => {
    let answer;
    const billing = {
      entitlement: () => new Promise((resolve) => (answer = resolve)),
      products: async () => [],
      purchase: async () => ({ outcome: 'purchased', entitlement: LIFETIME }),
    };
    const app = await createTestPhone({ billing }).launch();
    const early = verifyEntitlement(app);
    await buy(app, 'lifetime');
    answer(FREE_ENTITLEMENT);
    await early;
    expect(canUseNow(app, 'next-hour')).toBe(true);

    const late = verifyEntitlement(app);
    answer(FREE_ENTITLEMENT);
    await late;
    expect(canUseNow(app, 'next-hour')).toBe(false);
  });
});

describe('the words', () => {
  const yearly = { id: 'yearly', price: 19.99, displayPrice: '19,99 €', trialDays: 7 };

  test('promise a trial only to a buyer who can have it', () => {
    expect(describeOffer(yearly)).toMatchObject({
      price: '7 days free, then 19,99 € a year',
      action: 'Start free trial',
    });
    expect(JSON.stringify(describeOffer({ ...yearly, trialDays: null }))).not.toMatch(/free|trial/);
  });

  test('never overstate the yearly saving', () => {
    expect(yearlySavingPct([yearly, { id: 'monthly', price: 2.99 }])).toBe(44);
    expect(yearlySavingPct([yearly, { id: 'monthly', price: 1 }])).toBeNull();
    expect(yearlySavingPct([yearly])).toBeNull();
  });

  test.each([
    [plan('trial', 7, true), 'Free trial', 'Trial ends on Jul 8, 2026, then your subscription starts.'],
    [plan('subscriber', 30, true), 'Subscribed', 'Renews on Jul 31, 2026.'],
    [plan('subscriber', 30, false), 'Subscribed', 'Ends on Jul 31, 2026.'],
    [{ ...LIFETIME, willRenew: true }, 'Lifetime', expect.stringContaining('cancel it')],
    [plan('subscriber', -1, false), 'Free plan', 'Premium ended on Jun 30, 2026.'],
  ])('say what happens to a plan next: %#', (entitlement, name, status) => {
    expect(describePlan(entitlement, NOW, 'America/Denver')).toEqual({ name, status });
  });
});
