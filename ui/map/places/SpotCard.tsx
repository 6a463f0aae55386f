import { useQuery } from '@tanstack/react-query';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Coordinates } from '@/core/geo';
import type { LayerManifest } from '@/core/map/manifest';
import { describeReading, readingAt } from '@/core/timeline/reading';
import { useApp } from '@/state/app';
import { useUnits } from '@/state/layout';
import { spotNameQuery, useReadings } from '@/state/map-data';
import { mapColors } from '@/theme/map';
import { radius, space } from '@/theme/metrics';
import { MapMarker } from '@/ui/map/MapMarker';
import { Button, IconButton } from '@/ui/primitives/Button';
import { Divider } from '@/ui/primitives/Card';
import { Glass } from '@/ui/primitives/Glass';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';
import { SaveSpotSheet } from './SaveSpotSheet';

export interface Spot {
  at: Coordinates;
  /** What an overlay has to say about it. */
  callout?: ReactNode;
}

export function SpotMarker({ at }: Spot) {
  const { city, land } = mapColors[useTheme().scheme];
  return (
    <MapMarker at={at}>
      <View style={[styles.ring, { borderColor: city, boxShadow: `0 0 0 2px ${land}` }]} />
    </MapMarker>
  );
}

interface SpotCardProps extends Spot {
  layer: LayerManifest | undefined;
  timeMs: number;
  onClose(): void;
}

/** The field's value at a tapped spot, and the offer to save it. */
export function SpotCard({ at, callout, layer, timeMs, onClose }: SpotCardProps) {
  const { isLargeText } = useTheme();
  const units = useUnits();
  const [isSaving, setSaving] = useState(false);
  const { data: nearest } = useQuery(spotNameQuery(useApp(), at));
  const readings = useReadings(layer, at);
  const { text, spoken } = describeReading(layer?.id ?? 'precipitation', readingAt(readings, timeMs), units);
  const save = { kind: 'secondary', icon: PlusIcon, onPress: () => setSaving(true) } as const;

  return (
    <Glass testID="map-spot" style={styles.card}>
      <View style={styles.row}>
        <View style={styles.words} role="status" aria-live="polite">
          <Text weight="bold" tone="heading" maxScale={1.3} accessibilityLabel={spoken}>
            {text}
          </Text>
          <Text variant="caption" numberOfLines={1} maxScale={1.3}>
            {nearest?.country ? `Near ${nearest.name}` : (nearest?.name ?? 'This spot')}
          </Text>
        </View>
        {isLargeText ? (
          <IconButton label="Save this spot" {...save} />
        ) : (
          <Button small label="Save" aria-label="Save this spot" {...save} />
        )}
        <IconButton label="Close" icon={XIcon} onPress={onClose} />
      </View>
      {callout ? (
        <>
          <Divider />
          <ScrollView contentContainerStyle={styles.callout}>{callout}</ScrollView>
        </>
      ) : null}
      <SaveSpotSheet
        at={at}
        suggestion={nearest?.name ?? ''}
        visible={isSaving}
        onClose={() => setSaving(false)}
        onSaved={onClose}
      />
    </Glass>
  );
}

const styles = StyleSheet.create({
  ring: { width: 20, height: 20, margin: 2, borderRadius: radius.pill, borderWidth: 3 },
  card: { flexShrink: 1, maxHeight: 280, borderRadius: radius.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    paddingLeft: space.lg,
  },
  words: { flex: 1 },
  callout: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
});
