import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FIELD_LAYER_IDS, MAP_FIELDS } from '@/core/map/layers';
import { useApp } from '@/state/app';
import { chooseField, OVERLAY_IDS, OVERLAYS, showOverlay, useMapLayers } from '@/state/map';
import { useCanUse } from '@/state/premium';
import { radius, space } from '@/theme/metrics';
import { Divider } from '@/ui/primitives/Card';
import { haptics } from '@/ui/primitives/haptics';
import { Icon, type IconShape } from '@/ui/primitives/Icon';
import { openPaywall } from '@/ui/primitives/Lock';
import { ModalLayer } from '@/ui/primitives/ModalLayer';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';
import { ToggleTrack } from '@/ui/primitives/Toggle';
import { Touchable } from '@/ui/primitives/Touchable';
import { LAYER_ICONS } from './layer-icons';

interface LayerRowProps {
  role: 'radio' | 'switch';
  title: string;
  icon: IconShape;
  premium: boolean;
  isOn: boolean;
  onChoose(): void;
  onLeave(): void;
  children: ReactNode;
}

function LayerRow({ role, title, icon, premium, isOn, onChoose, onLeave, children }: LayerRowProps) {
  const { palette } = useTheme();
  const isLocked = !useCanUse(premium ? 'map-layers' : null);
  function press() {
    haptics.tick();
    if (!isLocked) return onChoose();
    onLeave();
    openPaywall('map-layers');
  }
  return (
    <Touchable
      role={role}
      aria-checked={isOn}
      aria-label={isLocked ? `${title}, Premium` : title}
      onPress={press}
      style={[styles.row, isOn && role === 'radio' && { backgroundColor: palette.accentWash }]}
    >
      <Icon icon={icon} tone={isOn ? 'accent' : 'muted'} weight={isOn ? 'fill' : 'regular'} />
      <Text weight={isOn ? 'bold' : 'medium'} tone="heading" maxScale={1.6} style={styles.title}>
        {title}
      </Text>
      {isLocked ? <Icon icon={LockSimpleIcon} size={16} tone="accent" weight="fill" /> : children}
    </Touchable>
  );
}

/** A small card over the layers button: one field, and any overlays. */
export function LayerPicker({ visible, onClose }: { visible: boolean; onClose(): void }) {
  const app = useApp();
  const { palette, shadows, isLargeText } = useTheme();
  const { top, right, bottom } = useSafeAreaInsets();
  const { field, overlays } = useMapLayers();
  return (
    <ModalLayer visible={visible} label="Map layers" onClose={onClose}>
      <Pressable role="button" aria-label="Close map layers" onPress={onClose} style={styles.backdrop} />
      <View style={[styles.stage, { paddingTop: top, paddingRight: right, paddingBottom: bottom }]}>
        <View
          style={[
            styles.card,
            { width: isLargeText ? 340 : 256, backgroundColor: palette.chrome, boxShadow: shadows.floating },
          ]}
        >
          <ScrollView contentContainerStyle={styles.list}>
            <View role="radiogroup" aria-label="Weather layer">
              {FIELD_LAYER_IDS.map((id) => (
                <LayerRow
                  key={id}
                  role="radio"
                  {...MAP_FIELDS[id]}
                  icon={LAYER_ICONS[id]}
                  isOn={id === field}
                  onChoose={() => {
                    chooseField(app, id);
                    onClose();
                  }}
                  onLeave={onClose}
                >
                  {id === field && <Icon icon={CheckIcon} size={16} tone="accent" weight="bold" />}
                </LayerRow>
              ))}
            </View>
            <Divider />
            <View role="group" aria-label="Overlays">
              {OVERLAY_IDS.map((id) => (
                <LayerRow
                  key={id}
                  role="switch"
                  {...OVERLAYS[id]}
                  icon={LAYER_ICONS[id]}
                  isOn={overlays.includes(id)}
                  onChoose={() => showOverlay(app, id, !overlays.includes(id))}
                  onLeave={onClose}
                >
                  <ToggleTrack value={overlays.includes(id)} />
                </LayerRow>
              ))}
            </View>
          </ScrollView>
        </View>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, outlineWidth: 0, outlineStyle: 'solid' },
  stage: { flex: 1, alignItems: 'flex-end', margin: space.md, pointerEvents: 'box-none' },
  card: { maxWidth: '100%', flexShrink: 1, borderRadius: radius.card, overflow: 'hidden' },
  list: { padding: space.sm, gap: 6 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: space.lg,
  },
  title: { flex: 1 },
});
