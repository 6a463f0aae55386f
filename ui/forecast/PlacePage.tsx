import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Place } from '@/core/places/place';
import { useOnline } from '@/state/connection';
import { useForecast } from '@/state/forecast';
import { useRefresh } from '@/state/refresh';
import { CARD_GAP, contentWidth, GUTTER, space } from '@/theme/metrics';
import { AlertBanner } from '@/ui/alerts/AlertBanner';
import { CardStack } from '@/ui/cards/CardStack';
import { useScreenInsets } from '@/ui/primitives/layout';
import { ErrorState } from '@/ui/primitives/States';
import { ConditionsHeader } from './ConditionsHeader';
import { ForecastSkeleton } from './ForecastSkeleton';
import { FreshnessBadges, PageFooter } from './Freshness';
import { PlaceBar } from './PlaceBar';
import { RefreshScroll } from './RefreshScroll';

export const PlacePage = memo(function PlacePage({ place }: { place: Place }) {
  const insets = useScreenInsets();
  const { data: snapshot, isError } = useForecast(place);
  const isOffline = !useOnline() || isError;
  const { refreshing, refresh } = useRefresh();
  return (
    <View
      style={[styles.page, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <View style={styles.column}>
        <PlaceBar place={place} />
      </View>
      <RefreshScroll
        refreshing={refreshing}
        onRefresh={refresh}
        contentStyle={[styles.column, styles.content, { paddingBottom: insets.bottom + space.lg }]}
      >
        {snapshot && <FreshnessBadges snapshot={snapshot} isOffline={isOffline} />}
        <AlertBanner place={place} />
        {snapshot && (
          <>
            <ConditionsHeader place={place} snapshot={snapshot} />
            <CardStack place={place} snapshot={snapshot} />
            <PageFooter
              place={place}
              snapshot={snapshot}
              isOffline={isOffline}
              refreshing={refreshing}
              onRefresh={refresh}
            />
          </>
        )}
        {!snapshot && isError && <ErrorState title={`No forecast for ${place.name} yet`} onRetry={refresh} />}
        {!snapshot && !isError && <ForecastSkeleton />}
      </RefreshScroll>
    </View>
  );
});

const styles = StyleSheet.create({
  page: { flex: 1 },
  column: { width: '100%', maxWidth: contentWidth.dashboard, alignSelf: 'center', paddingHorizontal: GUTTER },
  content: { flexGrow: 1, gap: CARD_GAP, paddingTop: space.xs },
});
