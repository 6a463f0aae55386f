import * as z from 'zod';
import { entitlementSchema } from '@/core/premium/entitlement';

/** What the stand-in store keeps on the phone: absent on a new install, until a purchase or a restore. */
export const RECEIPT_KEY = 'stand-in-store/receipt';

/** `linked` follows the account on the dev server. An entitlement stands alone, for a test to start from. */
export const receiptSchema = z.union([z.literal('linked'), entitlementSchema]);

export const purchaseResultSchema = z.union([
  z.object({ outcome: z.literal('purchased'), entitlement: entitlementSchema }),
  z.object({ outcome: z.enum(['pending', 'cancelled']) }),
]);
