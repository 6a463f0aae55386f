import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PREMIUM_FEATURES, type PremiumFeature } from '@/core/premium/features';
import type { ProductId } from '@/core/premium/product';
import { useApp } from '@/state/app';
import { useCheckout, useProducts } from '@/state/checkout';
import { useIsPremium } from '@/state/premium';
import { space } from '@/theme/metrics';
import { Mark } from '@/ui/glyphs/Mark';
import { Button } from '@/ui/primitives/Button';
import { haptics } from '@/ui/primitives/haptics';
import { Notice } from '@/ui/primitives/Notice';
import { goBack, Screen } from '@/ui/primitives/Screen';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';
import { showToast } from '@/ui/primitives/toast';
import { BuyPanel } from './BuyPanel';
import { FeatureList } from './FeatureList';
import { OwnedPlan } from './OwnedPlan';
import { PlanPicker } from './PlanPicker';

const PITCH = {
  title: 'See further ahead',
  benefit: 'Rain by the minute, every map layer, and alerts on what you track.',
};
/** With less height than this, in lines of normal text's size, the button scrolls with the page. */
const PINNED_BUTTON_FROM = 620;

/** Sells Premium, leading with the feature whose lock was tapped. To an owner, it shows the plan. */
export function Paywall({ feature }: { feature: PremiumFeature | null }) {
  const isSold = useApp().services.billing.storeName !== null;
  const isPremium = useIsPremium();
  const products = useProducts();
  const checkout = useCheckout();
  const [chosenId, setChosenId] = useState<ProductId>('yearly');
  const chosen = products.data?.find(({ id }) => id === chosenId) ?? products.data?.[0];
  const isButtonPinned = useWindowDimensions().height / useTheme().textScale >= PINNED_BUTTON_FROM;
  const { title, benefit } = feature ? PREMIUM_FEATURES[feature] : PITCH;
  const isSelling = isSold && !isPremium;

  const order = (what: ProductId | 'restore') =>
    checkout.mutate(what, {
      onSuccess(outcome) {
        if (outcome !== 'purchased' && outcome !== 'restored') return;
        haptics.success();
        showToast(outcome === 'purchased' ? 'Premium is unlocked. Thank you.' : 'Premium is restored.');
        goBack();
      },
    });
  const buyPanel = isSelling && <BuyPanel product={chosen} checkout={checkout} onOrder={order} />;

  return (
    <Screen title="Petrel Premium" leave="close" footer={isButtonPinned && buyPanel}>
      {isPremium ? (
        <OwnedPlan />
      ) : (
        <View style={styles.pitch}>
          <Mark size={64} />
          <Text variant="title" role="heading" aria-level={2} align="center">
            {title}
          </Text>
          <Text tone="muted" align="center">
            {benefit}
          </Text>
        </View>
      )}
      {!isSold && !isPremium && (
        <Notice message="Premium is sold in Petrel for iPhone and Android. It cannot be bought or restored in a browser." />
      )}
      {isSelling && <PlanPicker products={products} chosen={chosen} onChoose={setChosenId} />}
      {!isButtonPinned && buyPanel}
      <FeatureList besides={isPremium ? null : feature} />
      <View style={styles.links}>
        <Button small kind="plain" label="Terms of use" onPress={() => router.push('/settings/terms')} />
        <Button small kind="plain" label="Privacy" onPress={() => router.push('/settings/privacy')} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pitch: { alignItems: 'center', gap: 6, paddingHorizontal: space.lg, paddingBottom: space.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
