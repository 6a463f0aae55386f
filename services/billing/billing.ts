import type { Entitlement } from '@/core/premium/entitlement';
import type { Product, ProductId } from '@/core/premium/product';

export type PurchaseResult =
  | { outcome: 'purchased'; entitlement: Entitlement }
  /** Waits for someone's approval or a payment. `onChange` reports how it ends. */
  | { outcome: 'pending' }
  | { outcome: 'cancelled' };

/**
 * The app store's billing. A call that fails rejects, with a sentence for the buyer as its message:
 * it never answers "free" for want of an answer.
 */
export interface Billing {
  /** As it reads in a sentence: "the App Store", "Google Play". Null in a browser, where nothing is sold. */
  storeName: string | null;
  products(): Promise<Product[]>;
  purchase(id: ProductId): Promise<PurchaseResult>;
  /** Asks the store for this account's purchases, which may make the user sign in. */
  restore(): Promise<Entitlement>;
  /** What is owned now, without asking anything of the user. */
  entitlement(): Promise<Entitlement>;
  /** Opens the store's page for changing or cancelling the subscription. */
  manage(): Promise<void>;
  /** Calls back after a renewal, a refund or the end of a pending purchase. Returns how to stop. */
  onChange(listener: () => void): () => void;
}
