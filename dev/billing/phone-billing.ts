import * as z from 'zod';
import { entitlementSchema, FREE_ENTITLEMENT } from '@/core/premium/entitlement';
import { productSchema } from '@/core/premium/product';
import { toIso } from '@/core/time';
import type { Billing } from '@/services/billing/billing';
import type { Services } from '@/services/services';
import { purchaseResultSchema, RECEIPT_KEY, receiptSchema } from './protocol';

const APPROVAL_POLL_MS = 1000;

const accountSchema = z.object({ entitlement: entitlementSchema, hasPending: z.boolean() });

/** The phone's side of the stand-in store, whose one account lives on the dev server. */
export function createStandInBilling({
  api,
  storage,
  system,
  clock,
}: Pick<Services, 'api' | 'storage' | 'system' | 'clock'>): Billing {
  const listeners = new Set<() => void>();
  const readAccount = () => api.get('/dev/store/account', { schema: accountSchema });
  const link = () => storage.write(RECEIPT_KEY, JSON.stringify('linked'));

  async function awaitApproval() {
    const account = await readAccount().catch(() => null);
    if (account?.hasPending === false) listeners.forEach((listener) => listener());
    else setTimeout(awaitApproval, APPROVAL_POLL_MS);
  }

  return {
    storeName: 'the sample store',
    products: () => api.get('/dev/store/products', { schema: z.array(productSchema) }),
    async purchase(id) {
      const result = await api.post('/dev/store/purchases', { body: { id }, schema: purchaseResultSchema });
      if (result.outcome !== 'cancelled') await link();
      if (result.outcome === 'pending') void awaitApproval();
      return result;
    },
    async restore() {
      const { entitlement } = await readAccount();
      await link();
      return entitlement;
    },
    async entitlement() {
      const [stored] = await storage.readAll(RECEIPT_KEY);
      const receipt = stored ? receiptSchema.parse(JSON.parse(stored[1])) : FREE_ENTITLEMENT;
      if (receipt === 'linked') return (await readAccount()).entitlement;
      return { ...receipt, lastVerified: toIso(clock.now()) };
    },
    manage: () => system.openUrl(api.url('/dev')),
    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
