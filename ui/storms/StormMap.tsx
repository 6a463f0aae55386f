import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatQuantity } from '@/core/format/quantity';
import { COASTAL_WARNING_KINDS, COASTAL_WARNING_NAMES, type Storm } from '@/core/storms/storm';
import { useUnits } from '@/state/layout';
import { usePlaces } from '@/state/places';
import { coastalWarningColors } from '@/theme/hazards';
import { radius, space } from '@/theme/metrics';
import { MiniMap } from '@/ui/map/MiniMap';
import { Text } from '@/ui/primitives/Text';
import { PlacePins } from '@/ui/tracking/PlacePins';
import { stormBounds } from './storm-features';
import { StormShapes } from './StormShapes';

function WarningKeys({ warnings }: Pick<Storm, 'warnings'>) {
  if (warnings === null)
    return (
      <Text variant="small" tone="warning">
        Coastal watches and warnings couldn’t be loaded, so the map shows none.
      </Text>
    );
  if (warnings.length === 0) return null;
  return (
    <View style={styles.keys}>
      {COASTAL_WARNING_KINDS.filter((kind) => warnings.some((warning) => warning.kind === kind)).map(
        (kind) => (
          <View key={kind} style={styles.key}>
            <View style={[styles.swatch, { backgroundColor: coastalWarningColors[kind] }]} />
            <Text variant="caption" weight="semibold" tone="body" style={styles.keyName}>
              {COASTAL_WARNING_NAMES[kind]}
            </Text>
          </View>
        ),
      )}
    </View>
  );
}

/** A storm's track and cone, with what the cone does and does not mean. */
export function StormMap({ storm, height }: { storm: Storm; height: number }) {
  const units = useUnits();
  const places = usePlaces();
  const storms = useMemo(() => [storm], [storm]);
  const { active, cone, advisory, forecastAdvisory, windRadiusKm } = storm;
  const notes = [
    cone
      ? 'The cone shows where the center may go, not the storm’s size. Wind, rain and surge reach far outside it.'
      : 'No forecast cone is available yet.',
    windRadiusKm &&
      `Tropical-storm winds now extend up to ${formatQuantity('distance', windRadiusKm, units).text} from the center.`,
    forecastAdvisory && forecastAdvisory !== advisory && `The track is from advisory ${forecastAdvisory}.`,
  ];
  return (
    <>
      <MiniMap
        bounds={stormBounds(storm, places)}
        height={height}
        label={`Map of ${storm.name}’s track`}
        subject={active ? { layer: 'precipitation', overlay: 'storms' } : null}
      >
        <StormShapes storms={storms} />
        <PlacePins />
      </MiniMap>
      {active && <WarningKeys warnings={storm.warnings} />}
      {active && <Text variant="caption">{notes.filter(Boolean).join(' ')}</Text>}
    </>
  );
}

const styles = StyleSheet.create({
  keys: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs },
  key: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  keyName: { flexShrink: 1 },
  swatch: { width: 16, height: 5, borderRadius: radius.pill },
});
