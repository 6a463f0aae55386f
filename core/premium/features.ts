import { isPremium, type Entitlement } from './entitlement';

/** What is free in part. */
export const ALLOWANCES = {
  radarHoursAhead: { free: 2, premium: 24 },
  rules: { free: 1, premium: 20 },
} as const;

/** Everything that Premium unlocks. What is not here is free. Every gate, in app and server, reads this. */
export const PREMIUM_FEATURES = {
  'next-hour': { title: 'Next hour', benefit: 'See rain and snow start and stop, minute by minute.' },
  'expanded-cards': { title: 'Expanded cards', benefit: 'Put full charts and more rows on your forecast.' },
  'future-radar': {
    title: 'Future radar',
    benefit: `Follow storms ${ALLOWANCES.radarHoursAhead.premium} hours ahead instead of ${ALLOWANCES.radarHoursAhead.free}.`,
  },
  'map-layers': {
    title: 'Every map layer',
    benefit: 'Wind, air quality, smoke, fires, hurricanes and more.',
  },
  'precipitation-alerts': { title: 'Rain alerts', benefit: 'Get a notification before rain or snow starts.' },
  'tracking-alerts': {
    title: 'Storm and fire alerts',
    benefit: 'Hear when a storm or fire you track changes or comes close.',
  },
  'live-precipitation': {
    title: 'Live precipitation',
    benefit: 'Count down to the rain on your Lock Screen.',
  },
  'tide-week': { title: 'A week of tides', benefit: 'Plan around seven days of highs and lows.' },
  'all-widgets': { title: 'Every widget', benefit: 'Use all sizes, on the Home Screen and Lock Screen.' },
  'more-rules': {
    title: 'More rules',
    benefit: `Keep ${ALLOWANCES.rules.premium} rules of your own instead of ${ALLOWANCES.rules.free}.`,
  },
} as const;

export type PremiumFeature = keyof typeof PREMIUM_FEATURES;
export type Allowance = keyof typeof ALLOWANCES;

export const isPremiumFeature = (name: unknown): name is PremiumFeature =>
  Object.keys(PREMIUM_FEATURES).some((feature) => feature === name);

/** A null feature is a free one. */
export const canUse = (feature: PremiumFeature | null, entitlement: Entitlement, nowMs: number): boolean =>
  !isPremiumFeature(feature) || isPremium(entitlement, nowMs);

export const allowanceOf = (name: Allowance, entitlement: Entitlement, nowMs: number): number =>
  ALLOWANCES[name][isPremium(entitlement, nowMs) ? 'premium' : 'free'];
