import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { StyleSheet, View } from 'react-native';
import { describeOffer } from '@/core/premium/plan-words';
import type { Product, ProductId } from '@/core/premium/product';
import type { Checkout } from '@/state/checkout';
import { useOnline } from '@/state/connection';
import { space } from '@/theme/metrics';
import { Button } from '@/ui/primitives/Button';
import { Notice } from '@/ui/primitives/Notice';
import { Text } from '@/ui/primitives/Text';

/** A cancelled purchase says nothing: the buyer knows. */
function Outcome({ checkout: { data, error } }: { checkout: Checkout }) {
  if (error) return <Notice tone="danger" message={error.message} />;
  if (data === 'pending')
    return (
      <Notice message="Your purchase is waiting for approval. Premium unlocks as soon as it goes through." />
    );
  if (data === 'nothing-to-restore')
    return <Notice tone="neutral" message="This store account has no active purchase to restore." />;
  return null;
}

interface BuyPanelProps {
  product: Product | undefined;
  checkout: Checkout;
  onOrder(what: ProductId | 'restore'): void;
}

export function BuyPanel({ product, checkout, onOrder }: BuyPanelProps) {
  const isOnline = useOnline();
  const offer = product && describeOffer(product);
  const underWay = checkout.isPending ? checkout.variables : null;
  const isBlocked = !isOnline || underWay !== null;
  return (
    <View style={styles.panel}>
      {isOnline ? (
        <Outcome checkout={checkout} />
      ) : (
        <Notice tone="warning" icon={CloudSlashIcon} message="You are offline. Connect to buy or restore." />
      )}
      <Button
        label={offer?.action ?? 'Continue'}
        busy={underWay !== null && underWay !== 'restore'}
        disabled={isBlocked || !product}
        onPress={() => product && onOrder(product.id)}
      />
      {offer && (
        <Text variant="caption" align="center">
          {offer.terms}
        </Text>
      )}
      <Button
        small
        kind="plain"
        label="Restore purchases"
        busy={underWay === 'restore'}
        disabled={isBlocked}
        onPress={() => onOrder('restore')}
        style={styles.restore}
      />
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: space.sm }, restore: { marginVertical: -space.sm } });
