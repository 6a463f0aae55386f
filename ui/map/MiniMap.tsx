import { ArrowsOutSimpleIcon } from 'phosphor-react-native/src/icons/ArrowsOutSimple';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Bounds, MapViewport } from '@/core/basemap/view';
import { OVERLAYS } from '@/state/map';
import { useCanUse } from '@/state/premium';
import { radius, space } from '@/theme/metrics';
import { Glass } from '@/ui/primitives/Glass';
import { Icon } from '@/ui/primitives/Icon';
import { openPaywall } from '@/ui/primitives/Lock';
import { Text } from '@/ui/primitives/Text';
import { Touchable } from '@/ui/primitives/Touchable';
import { BaseMap } from './base/BaseMap';
import { CornerCredit } from './base/CornerCredit';
import { DistanceScale } from './chrome/DistanceScale';
import { showOnMap, type MapSubject } from './links';

interface MiniMapProps {
  bounds: Bounds;
  /** What a screen reader says of the picture. */
  label: string;
  height?: number;
  /** What its button opens the Map on. Null for what the Map no longer shows. */
  subject: MapSubject | null;
  /** `MapShapes` and `MapMarker`s. */
  children: ReactNode;
}

function MapLink({ subject, bounds }: { subject: MapSubject; bounds: Bounds }) {
  const isLocked = !useCanUse(OVERLAYS[subject.overlay].premium ? 'map-layers' : null);
  return (
    <Touchable
      aria-label={isLocked ? 'Show on the Map, Premium' : 'Show on the Map'}
      onPress={() => (isLocked ? openPaywall('map-layers') : showOnMap(subject, bounds))}
      style={styles.link}
    >
      <Glass style={styles.chip}>
        <Icon
          icon={isLocked ? LockSimpleIcon : ArrowsOutSimpleIcon}
          size={14}
          tone="accent"
          weight={isLocked ? 'fill' : 'bold'}
        />
        <Text variant="caption" weight="bold" tone="heading" maxScale={1.3}>
          Map
        </Text>
      </Glass>
    </Touchable>
  );
}

/** A still map for a detail screen, fitted to some bounds. A finger on it scrolls the page. */
export function MiniMap({ bounds, label, height = 260, subject, children }: MiniMapProps) {
  const [viewport, setViewport] = useState<MapViewport>();
  return (
    <View style={{ height }}>
      <View style={styles.picture}>
        <BaseMap key={bounds.join()} initialCamera={{ bounds }} label={label} onViewport={setViewport}>
          {children}
        </BaseMap>
        {viewport && <DistanceScale viewport={viewport} style={styles.scale} />}
        <CornerCredit />
      </View>
      {subject && <MapLink subject={subject} bounds={bounds} />}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, borderRadius: radius.field, overflow: 'hidden', pointerEvents: 'none' },
  scale: { left: 10, bottom: space.sm },
  link: { position: 'absolute', top: 0, right: 0, padding: space.sm },
  chip: { flexDirection: 'row', alignItems: 'center', gap: 5, paddingHorizontal: 11, paddingVertical: 6 },
});
