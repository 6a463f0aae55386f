import { router } from 'expo-router';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { StyleSheet, View } from 'react-native';
import { PREMIUM_FEATURES, type PremiumFeature } from '@/core/premium/features';
import { space } from '@/theme/metrics';
import { Button } from './Button';
import { Icon } from './Icon';
import { Badge } from './Notice';
import { Text } from './Text';
import { useTheme } from './theme';

/** Opens the Paywall, leading with the feature that was asked for. */
export const openPaywall = (feature?: PremiumFeature): void =>
  router.push({ pathname: '/paywall', params: feature ? { feature } : {} });

/** Marks a row or a card whose press opens the Paywall. */
export function LockBadge() {
  if (!useTheme().isLargeText) return <Badge label="Premium" tone="info" icon={LockSimpleIcon} />;
  return (
    <View role="img" aria-label="Premium">
      <Icon icon={LockSimpleIcon} tone="accent" weight="fill" />
    </View>
  );
}

/** Stands where a premium feature would be: says what it does, and opens the Paywall on it. */
export function Lock({ feature }: { feature: PremiumFeature }) {
  const { title, benefit } = PREMIUM_FEATURES[feature];
  return (
    <View style={styles.lock}>
      <Text variant="small">{benefit}</Text>
      <Button
        small
        kind="secondary"
        icon={LockSimpleIcon}
        label="Unlock with Premium"
        aria-label={`Unlock with Premium: ${title}`}
        onPress={() => openPaywall(feature)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  lock: { gap: space.md },
  button: { alignSelf: 'flex-start', maxWidth: '100%' },
});
