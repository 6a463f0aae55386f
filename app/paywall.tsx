import { useLocalSearchParams } from 'expo-router';
import { isPremiumFeature } from '@/core/premium/features';
import { Paywall } from '@/ui/premium/Paywall';

export default function PaywallRoute() {
  const { feature } = useLocalSearchParams();
  return <Paywall feature={isPremiumFeature(feature) ? feature : null} />;
}
