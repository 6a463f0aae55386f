import { router } from 'expo-router';
import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOPICS } from '@/core/cards/topics';
import type { ForecastSnapshot } from '@/core/forecast/snapshot';
import type { Place } from '@/core/places/place';
import { PREMIUM_FEATURES, type PremiumFeature } from '@/core/premium/features';
import { useForecast } from '@/state/forecast';
import { useActivePlace } from '@/state/places';
import { space } from '@/theme/metrics';
import { useOutlook } from '@/ui/cards/outlook';
import { MetricChart } from '@/ui/charts/MetricChart';
import { DataSetBadge } from '@/ui/chrome/DataSetBadge';
import { Mark } from '@/ui/glyphs/Mark';
import { ExampleShower } from '@/ui/nowcast/ExampleShower';
import { Button } from '@/ui/primitives/Button';
import { Card, CardLabel } from '@/ui/primitives/Card';
import { Text } from '@/ui/primitives/Text';

const ALL_OF_PREMIUM = {
  title: 'See further ahead',
  benefit: 'Rain by the minute, every map layer, and alerts on what you track.',
};

const PlainMark = () => <Mark size={64} />;

function WindChart({ place, snapshot }: { place: Place; snapshot: ForecastSnapshot }) {
  return (
    <Card style={styles.picture}>
      <CardLabel title={`Wind in ${place.name}`} trailing={<DataSetBadge />} />
      <MetricChart outlook={useOutlook(snapshot)} metrics={TOPICS.wind.charted} height={120} />
    </Card>
  );
}

function ChartAt({ place }: { place: Place }) {
  const snapshot = useForecast(place).data;
  return snapshot ? <WindChart place={place} snapshot={snapshot} /> : <PlainMark />;
}

function ExpandedCardPicture() {
  const place = useActivePlace();
  return place ? <ChartAt place={place} /> : <PlainMark />;
}

function NextHourPicture() {
  return (
    <Card style={styles.picture}>
      <ExampleShower />
    </Card>
  );
}

const PICTURES: Partial<Record<PremiumFeature, ComponentType>> = {
  'next-hour': NextHourPicture,
  'expanded-cards': ExpandedCardPicture,
};

/** The top of the Paywall: the feature whose lock was tapped, or else Premium as a whole. */
export function Pitch({ feature }: { feature: PremiumFeature | null }) {
  const { title, benefit } = feature ? PREMIUM_FEATURES[feature] : ALL_OF_PREMIUM;
  const Picture = (feature && PICTURES[feature]) ?? PlainMark;
  return (
    <View style={styles.pitch}>
      <Picture />
      <Text variant="title" role="heading" aria-level={2} align="center">
        {title}
      </Text>
      <Text tone="muted" align="center" style={styles.benefit}>
        {benefit}
      </Text>
      {feature === 'all-widgets' && (
        <Button
          small
          kind="plain"
          label="Choose your free widget"
          onPress={() => router.dismissTo('/settings/widgets')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: { alignItems: 'center', gap: 6, paddingBottom: space.xs },
  picture: { alignSelf: 'stretch', marginBottom: space.sm },
  benefit: { paddingHorizontal: space.lg },
});
