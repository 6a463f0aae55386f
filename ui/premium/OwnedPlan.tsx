import { StyleSheet } from 'react-native';
import { useApp } from '@/state/app';
import { useEntitlement } from '@/state/premium';
import { space } from '@/theme/metrics';
import { Mark } from '@/ui/glyphs/Mark';
import { Button } from '@/ui/primitives/Button';
import { Card } from '@/ui/primitives/Card';
import { Text } from '@/ui/primitives/Text';
import { showToast } from '@/ui/primitives/toast';
import { usePlanWords } from './plan-words';

export function OwnedPlan() {
  const { billing } = useApp().services;
  const { name, status } = usePlanWords();
  const { tier, willRenew } = useEntitlement();
  const canManage = (tier !== 'lifetime' || willRenew) && billing.storeName !== null;
  return (
    <Card style={styles.card}>
      <Mark size={64} />
      <Text variant="title" role="heading" aria-level={2}>
        {name}
      </Text>
      <Text tone="muted" align="center">
        {status}
      </Text>
      {canManage && (
        <Button
          kind="secondary"
          label="Manage subscription"
          onPress={() => billing.manage().catch((error: Error) => showToast(error.message))}
          style={styles.manage}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 6, paddingVertical: space.xl },
  manage: { maxWidth: '100%', marginTop: space.sm },
});
