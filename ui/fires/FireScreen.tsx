import { useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { isLocated, type FireDetail } from '@/core/fires/fire';
import { isWildfire } from '@/core/fires/notable';
import { EVACUATION_ADVICE, fireTitle } from '@/core/fires/words';
import { formatQuantity } from '@/core/format/quantity';
import { useFire } from '@/state/fires';
import { useUnits } from '@/state/layout';
import { radius } from '@/theme/metrics';
import { Sentence, Summary } from '@/ui/cards/Summary';
import { Columns } from '@/ui/detail/WeatherScreen';
import { Card } from '@/ui/primitives/Card';
import { Notice } from '@/ui/primitives/Notice';
import { useTheme } from '@/ui/primitives/theme';
import { HazardScreen } from '@/ui/tracking/HazardScreen';
import { TrackControls } from '@/ui/tracking/TrackControls';
import { FireMap } from './FireMap';
import { FireDisc } from './FireRow';
import { GrowthCard, PlacesCard, ReportCard } from './FireSections';

function statusOf({ kind, containedPct }: FireDetail): string {
  if (kind === 'prescribed') return 'Prescribed burn, set on purpose by land managers';
  return containedPct === null ? 'Containment not reported' : `${Math.floor(containedPct)}% contained`;
}

function Overview({ fire }: { fire: FireDetail }) {
  const units = useUnits();
  const { palette, isLargeText } = useTheme();
  return (
    <Card>
      <Summary
        value={fire.acres === null ? 'Size not reported' : formatQuantity('area', fire.acres, units)}
        sentence={statusOf(fire)}
        picture={!isLargeText && <FireDisc large fire={fire} />}
      />
      {isWildfire(fire) && fire.containedPct !== null && (
        <View style={[styles.bar, { backgroundColor: palette.well }]}>
          <View style={[styles.bar, { width: `${fire.containedPct}%`, backgroundColor: palette.heading }]} />
        </View>
      )}
      {isLocated(fire) ? <FireMap fire={fire} /> : <Sentence>Its position has not been reported.</Sentence>}
    </Card>
  );
}

export function FireScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <HazardScreen<FireDetail> id={id} noun="Fire" query={useFire(id)} titleOf={fireTitle}>
      {(fire) => (
        <>
          {!fire.active && (
            <Notice
              tone="neutral"
              message="This fire is no longer listed, which does not mean that it is out. This was its last report."
            />
          )}
          <Columns
            first={
              <>
                <Overview fire={fire} />
                <Notice
                  tone="warning"
                  message={`Fires outrun their maps, so no distance here means safety. ${EVACUATION_ADVICE}`}
                />
                <TrackControls hazard={fire} />
              </>
            }
            second={
              <>
                {isLocated(fire) && <PlacesCard fire={fire} />}
                <GrowthCard fire={fire} />
                <ReportCard fire={fire} />
              </>
            }
          />
        </>
      )}
    </HazardScreen>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: radius.pill } });
