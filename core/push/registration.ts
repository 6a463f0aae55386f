import * as z from 'zod';
import { alertPrefsSchema, DEFAULT_ALERT_PREFS } from '@/core/alerts/preferences';
import { joinWithAnd } from '@/core/format/words';
import { coordinatesSchema } from '@/core/geo';
import { MAX_SAVED_PLACES } from '@/core/places/place';
import { entitlementSchema, FREE_ENTITLEMENT, isPremium } from '@/core/premium/entitlement';
import { ALLOWANCES } from '@/core/premium/features';
import { ruleSchema } from '@/core/rules/rule';
import { trackedItemSchema } from '@/core/tracking/tracked-item';
import { METRIC_UNITS, unitsSchema } from '@/core/units/units';

export const REGISTRATION_LIMITS = {
  places: MAX_SAVED_PLACES,
  trackedItems: 10,
  rules: ALLOWANCES.rules.premium,
  mutedEvents: 50,
  nameLength: 120,
  bytes: 48 * 1024,
};

const name = z.string().min(1).max(REGISTRATION_LIMITS.nameLength);
export const mutedEventSchema = name;
const placeId = z.string().regex(/^[\w-]{1,64}$/, 'must be 1 to 64 letters, digits or dashes');
const APPLE_TOKEN = /^[0-9a-f]{32,512}$/i;
const appleToken = z.string().regex(APPLE_TOKEN, 'must be hexadecimal');

const listOf = <Item extends z.ZodType>(item: Item, most: number, what: string) =>
  z.array(item).max(most, `holds at most ${most} ${what}`).default([]);

const registeredPlaceSchema = coordinatesSchema.extend({
  id: placeId,
  name,
  isCurrentLocation: z.boolean().default(false),
  prefs: alertPrefsSchema.default(DEFAULT_ALERT_PREFS),
});
export type RegisteredPlace = z.infer<typeof registeredPlaceSchema>;

const MOST_PLACES_NAMED = 4;

/** "Home and Denver", or "Home, Work, Cabin and 3 more places". */
export function namePlaces(places: RegisteredPlace[]): string {
  const names = [...new Set(places.map((place) => place.name))];
  const rest = names.length > MOST_PLACES_NAMED ? names.splice(MOST_PLACES_NAMED - 1) : [];
  return joinWithAnd(rest.length > 0 ? [...names, `${rest.length} more places`] : names);
}

const placesSchema = z
  .array(registeredPlaceSchema)
  .refine(
    (places) =>
      places.length - Number(places.some((place) => place.isCurrentLocation)) <= REGISTRATION_LIMITS.places,
    `holds at most ${REGISTRATION_LIMITS.places} saved places and the current location`,
  )
  .refine((places) => new Set(places.map(({ id }) => id)).size === places.length, 'repeats an id');

export const liveRegistrationSchema = z.object({
  enabled: z.boolean(),
  /** Starts a Live Activity while the app is closed. */
  startToken: appleToken.nullable(),
  /** Updates and ends the one that is running. */
  activityToken: appleToken.nullable(),
});
export type LiveRegistration = z.infer<typeof liveRegistrationSchema>;
export const NO_LIVE_ACTIVITY: LiveRegistration = { enabled: false, startToken: null, activityToken: null };

/** All that the server knows about a phone: what it needs to decide and word notifications. */
export const registrationSchema = z
  .object({
    platform: z.enum(['ios', 'android']),
    deviceToken: z.string().regex(/^[\w:.-]{1,1024}$/, 'must be a push token'),
    timeZone: z.string().max(64),
    units: unitsSchema.default(METRIC_UNITS),
    entitlement: entitlementSchema.default(FREE_ENTITLEMENT),
    places: placesSchema,
    activePlaceId: placeId.nullable().default(null),
    mutedEvents: listOf(mutedEventSchema, REGISTRATION_LIMITS.mutedEvents, 'muted alerts'),
    trackedItems: listOf(trackedItemSchema, REGISTRATION_LIMITS.trackedItems, 'tracked items'),
    rules: listOf(ruleSchema, REGISTRATION_LIMITS.rules, 'rules'),
    live: liveRegistrationSchema.default(NO_LIVE_ACTIVITY),
  })
  .refine(({ platform, deviceToken }) => platform !== 'ios' || APPLE_TOKEN.test(deviceToken), {
    path: ['deviceToken'],
    error: 'must be hexadecimal on iOS',
  });
export type Registration = z.infer<typeof registrationSchema>;
export type PushPlatform = Registration['platform'];

/** A subscription set to renew counts until the phone says otherwise: nobody loses alerts by staying away. */
export const hasPremium = ({ entitlement }: Pick<Registration, 'entitlement'>, nowMs: number): boolean =>
  isPremium(entitlement.willRenew ? { ...entitlement, expiresAt: null } : entitlement, nowMs);

export const receiptSchema = z.object({
  registeredAt: z.iso.datetime(),
  /** False when the server has no keys for this platform's push service. */
  pushEnabled: z.boolean(),
});
export type Receipt = z.infer<typeof receiptSchema>;
