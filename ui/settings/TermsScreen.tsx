import { Screen } from '@/ui/primitives/Screen';
import { Passages } from './Passages';

const TERMS = {
  'Your safety':
    'Forecasts can be wrong, and alerts can arrive late or not at all. Never make Petrel your only source of warnings, and follow your local authorities. Tide predictions are not for navigation.',
  Subscriptions:
    'Your store account is charged when you confirm. A subscription renews for the same period, at the price the store shows, unless you cancel at least 24 hours before the period ends. You can cancel in your store account’s settings, and keep Premium until the period you paid for is over.',
  'Free trial':
    'A trial is offered once for each store account. It becomes a paid subscription unless you cancel at least 24 hours before it ends.',
  Lifetime:
    'One payment unlocks Premium for as long as Petrel is offered, on devices that use the same store account. Buying it does not cancel a subscription: cancel that in your store account.',
  'When Premium ends': 'Your places, layout and rules stay. Premium features lock until you buy again.',
  Refunds:
    'Apple or Google handles payments and refunds under its own terms. Your rights as a consumer are not affected.',
  'Licence and data':
    'Petrel is licensed to you under your store’s standard licence agreement, as it is and without warranty as far as the law allows. Its weather data comes from the agencies named in About, which do not endorse Petrel.',
};

export function TermsScreen() {
  return (
    <Screen title="Terms of use">
      <Passages passages={TERMS} />
    </Screen>
  );
}
