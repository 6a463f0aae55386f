import type { Billing } from './billing';

export function createStoreBilling(): Billing {
  const refuse = () => Promise.reject(new Error('Premium is sold in the phone app.'));
  return {
    storeName: null,
    products: refuse,
    purchase: refuse,
    restore: refuse,
    entitlement: refuse,
    manage: refuse,
    onChange: () => () => {},
  };
}
