import type { UseQueryResult } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { describeOffer, yearlySavingPct } from '@/core/premium/plan-words';
import type { Product, ProductId } from '@/core/premium/product';
import { useApp } from '@/state/app';
import { radius, space } from '@/theme/metrics';
import { Card } from '@/ui/primitives/Card';
import { haptics } from '@/ui/primitives/haptics';
import { Badge, Notice } from '@/ui/primitives/Notice';
import { LoadingState } from '@/ui/primitives/States';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';

interface PlanPickerProps {
  products: UseQueryResult<Product[]>;
  chosen: Product | undefined;
  onChoose(id: ProductId): void;
}

export function PlanPicker({ products: { data, isPending, refetch }, chosen, onChoose }: PlanPickerProps) {
  const { storeName } = useApp().services.billing;
  const { palette } = useTheme();
  if (isPending) return <LoadingState label="Loading prices" />;
  if (!data?.length)
    return (
      <Notice
        tone="neutral"
        message={`Prices could not be loaded from ${storeName}.`}
        action={{ label: 'Try again', onPress: refetch }}
      />
    );

  const savingPct = yearlySavingPct(data);
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.plans}>
      {data.map((product) => {
        const { name, price } = describeOffer(product);
        const selected = product.id === chosen?.id;
        return (
          <Card
            key={product.id}
            role="radio"
            aria-checked={selected}
            onPress={() => {
              haptics.tick();
              onChoose(product.id);
            }}
            style={[styles.plan, { borderColor: selected ? palette.accent : palette.card }]}
          >
            <View
              style={[
                styles.ring,
                selected && styles.ringChosen,
                { borderColor: selected ? palette.accent : palette.outline },
              ]}
            />
            <View style={styles.words}>
              <View style={styles.name}>
                <Text variant="heading">{name}</Text>
                {product.id === 'yearly' && savingPct !== null && (
                  <Badge tone="good" label={`Save ${savingPct}%`} />
                )}
              </View>
              <Text>{price}</Text>
            </View>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  plans: { gap: space.sm },
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 11,
    paddingHorizontal: 14,
    borderWidth: 2,
  },
  ring: { width: 22, height: 22, borderRadius: radius.pill, borderWidth: 1.5 },
  ringChosen: { borderWidth: 7 },
  words: { flex: 1 },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
