import { router, useLocalSearchParams } from 'expo-router';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ForecastSnapshot } from '@/core/forecast/snapshot';
import type { Place } from '@/core/places/place';
import { useOnline } from '@/state/connection';
import { useForecast } from '@/state/forecast';
import { useActivePlace, usePlace } from '@/state/places';
import { CARD_GAP } from '@/theme/metrics';
import type { PlaceWeather } from '@/ui/cards/definition';
import { useOutlook } from '@/ui/cards/outlook';
import { useDataSetName } from '@/ui/chrome/DataSetBadge';
import { FreshnessBadges } from '@/ui/forecast/Freshness';
import { Button } from '@/ui/primitives/Button';
import { useIsPainted } from '@/ui/primitives/first-paint';
import { useIsWide } from '@/ui/primitives/layout';
import { Screen } from '@/ui/primitives/Screen';
import { EmptyState, ErrorState, LoadingState } from '@/ui/primitives/States';

interface WeatherScreenProps {
  title: string;
  pinned?: ReactNode;
  width?: 'reading' | 'dashboard';
  children(weather: PlaceWeather): ReactNode;
}

type ContentProps = Pick<WeatherScreenProps, 'children'> & { place: Place };

function WithOutlook({ place, snapshot, children }: ContentProps & { snapshot: ForecastSnapshot }) {
  return children({ place, outlook: useOutlook(snapshot) });
}

function WithForecast({ place, children }: ContentProps) {
  const { data: snapshot, isError, refetch } = useForecast(place);
  const isOnline = useOnline();
  if (!snapshot && isError)
    return <ErrorState title={`No forecast for ${place.name} yet`} onRetry={refetch} />;
  if (!snapshot) return <LoadingState label="Loading the forecast" />;
  return (
    <>
      <FreshnessBadges snapshot={snapshot} isOffline={!isOnline || isError} />
      <WithOutlook place={place} snapshot={snapshot}>
        {children}
      </WithOutlook>
    </>
  );
}

/** A screen about the forecast of the place that its address names, or else of the active one. */
export function WeatherScreen({ children, ...screen }: WeatherScreenProps) {
  const { place: id } = useLocalSearchParams<{ place?: string }>();
  const active = useActivePlace();
  const place = usePlace(id ?? active?.id);
  const dataSetName = useDataSetName();
  return (
    <Screen {...screen} subtitle={[place?.name, dataSetName].filter(Boolean).join(' · ')}>
      {place ? (
        <WithForecast place={place}>{children}</WithForecast>
      ) : (
        <EmptyState icon={MapPinIcon} title="This place isn’t saved" message="Add it to see its forecast.">
          <Button label="Search for a place" onPress={() => router.replace('/search')} />
        </EmptyState>
      )}
    </Screen>
  );
}

/** Side by side on a wide screen; on a phone, one under the other. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const isWide = useIsWide();
  const isPainted = useIsPainted();
  const column = [styles.stack, isWide && styles.half];
  return (
    <View style={[styles.stack, isWide && styles.sideBySide]}>
      <View style={column}>{first}</View>
      <View style={column}>{(isWide || isPainted) && second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: CARD_GAP },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
  half: { flex: 1 },
});
