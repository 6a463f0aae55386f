import * as z from 'zod';
import { DAY_MS } from '@/core/time';

export const entitlementSchema = z.object({
  tier: z.enum(['free', 'trial', 'subscriber', 'lifetime']),
  expiresAt: z.iso.datetime().nullable(),
  willRenew: z.boolean().default(false),
  /** Null until the store has first answered. */
  lastVerified: z.iso.datetime().nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = {
  tier: 'free',
  expiresAt: null,
  willRenew: false,
  lastVerified: null,
};

/** How long a renewal that was due is taken on trust while the store cannot be asked. */
const UNCONFIRMED_RENEWAL_MS = 30 * DAY_MS;

export function isPremium({ tier, expiresAt, willRenew }: Entitlement, nowMs: number): boolean {
  if (tier === 'free') return false;
  if (tier === 'lifetime' || expiresAt === null) return true;
  return nowMs < Date.parse(expiresAt) + (willRenew ? UNCONFIRMED_RENEWAL_MS : 0);
}
