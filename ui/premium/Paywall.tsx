import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { PremiumFeature } from '@/core/premium/features';
import type { ProductId } from '@/core/premium/product';
import { useApp } from '@/state/app';
import { useCheckout, useProducts } from '@/state/checkout';
import { useEntitlement, useIsPremium } from '@/state/premium';
import { Button } from '@/ui/primitives/Button';
import { Card, CardLabel } from '@/ui/primitives/Card';
import { haptics } from '@/ui/primitives/haptics';
import { Notice } from '@/ui/primitives/Notice';
import { goBack, Screen } from '@/ui/primitives/Screen';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';
import { showToast } from '@/ui/primitives/toast';
import { BuyPanel } from './BuyPanel';
import { FeatureList } from './FeatureList';
import { OwnedPlan } from './OwnedPlan';
import { Pitch } from './Pitch';
import { PlanPicker } from './PlanPicker';

/** With less height than this, in lines of normal text's size, the button scrolls with the page. */
const PINNED_BUTTON_FROM = 620;

/** Sells Premium. To an owner it shows the plan, and to a subscriber it still offers Lifetime. */
export function Paywall({ feature }: { feature: PremiumFeature | null }) {
  const isSold = useApp().services.billing.storeName !== null;
  const isPremium = useIsPremium();
  const { tier, willRenew } = useEntitlement();
  const products = useProducts();
  const checkout = useCheckout();
  const [chosenId, setChosenId] = useState<ProductId>('yearly');
  const productOf = (wanted: ProductId) => products.data?.find(({ id }) => id === wanted);
  const chosen = productOf(chosenId) ?? products.data?.[0];
  const upgrade = isPremium && tier !== 'lifetime' && productOf('lifetime');
  const isButtonPinned = useWindowDimensions().height / useTheme().textScale >= PINNED_BUTTON_FROM;
  const isSelling = isSold && !isPremium;

  const order = (what: ProductId | 'restore') =>
    checkout.mutate(what, {
      onSuccess(outcome) {
        if (outcome !== 'purchased' && outcome !== 'restored') return;
        haptics.success();
        showToast(outcome === 'purchased' ? 'Premium is unlocked. Thank you.' : 'Premium is restored.');
        // A subscriber stays, where the way to cancel is.
        if (!upgrade) goBack();
      },
    });
  const buyPanel = isSelling && <BuyPanel product={chosen} checkout={checkout} onOrder={order} />;

  return (
    <Screen title="Petrel Premium" leave="close" footer={isButtonPinned && buyPanel}>
      {isPremium ? <OwnedPlan /> : <Pitch feature={feature} />}
      {!isSold && !isPremium && (
        <Notice message="Premium is sold in Petrel for iPhone and Android. It cannot be bought or restored in a browser." />
      )}
      {isSelling && <PlanPicker products={products} chosen={chosen} onChoose={setChosenId} />}
      {!isButtonPinned && buyPanel}
      {upgrade && (
        <Card>
          <CardLabel title="Switch to Lifetime" />
          <Text>
            Pay once and keep Premium for good.
            {willRenew && ' Afterwards, cancel your subscription: the store does not end it for you.'}
          </Text>
          <BuyPanel product={upgrade} checkout={checkout} onOrder={order} />
        </Card>
      )}
      <FeatureList besides={isPremium ? null : feature} />
      <View style={styles.links}>
        <Button small kind="plain" label="Terms of use" onPress={() => router.push('/settings/terms')} />
        <Button small kind="plain" label="Privacy" onPress={() => router.push('/settings/privacy')} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
