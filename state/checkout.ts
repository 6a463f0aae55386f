import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { productIdSchema, type ProductId } from '@/core/premium/product';
import { useApp } from './app';
import { buy, restorePurchases, useEntitlement } from './premium';

/** The store's offers, from the shortest plan to the longest. */
export function useProducts() {
  const { billing } = useApp().services;
  return useQuery({
    queryKey: ['products'],
    queryFn: () => billing.products(),
    select: (products) =>
      productIdSchema.options.flatMap((id) => products.filter((product) => product.id === id)),
    enabled: billing.storeName !== null,
  });
}

/** One purchase or restore at a time. `data` is how the last one ended, and `error` why it failed. */
export function useCheckout() {
  const app = useApp();
  const { tier } = useEntitlement();
  const checkout = useMutation({
    mutationFn: async (order: ProductId | 'restore') =>
      order === 'restore' ? restorePurchases(app) : buy(app, order),
  });
  const forgetPending = useEffectEvent(() => {
    if (checkout.data === 'pending') checkout.reset();
  });
  // An approval arrives as a change of plan.
  useEffect(() => forgetPending(), [tier]);
  return checkout;
}

export type Checkout = ReturnType<typeof useCheckout>;
