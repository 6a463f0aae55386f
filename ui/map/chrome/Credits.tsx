import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BASEMAP_CREDITS } from '@/core/basemap/style';
import { joinWithAnd } from '@/core/format/words';
import { MAP_FIELDS } from '@/core/map/layers';
import type { LayerManifest } from '@/core/map/manifest';
import { OVERLAYS, useMapLayers } from '@/state/map';
import { radius, space } from '@/theme/metrics';
import { useDataSetName } from '@/ui/chrome/DataSetBadge';
import { Icon } from '@/ui/primitives/Icon';
import { Sheet } from '@/ui/primitives/Sheet';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';
import { Touchable } from '@/ui/primitives/Touchable';

/** Names whose data is on the map. */
export function Credits({ layer }: { layer: LayerManifest | undefined }) {
  const { palette } = useTheme();
  const [isOpen, setOpen] = useState(false);
  const dataSet = useDataSetName();
  const { overlays, showsPlumes } = useMapLayers();
  const credits = [
    ...(layer?.credits.length
      ? [{ subject: MAP_FIELDS[layer.id].title, holder: joinWithAnd(layer.credits) }]
      : []),
    ...overlays.map((id) => ({
      subject: OVERLAYS[id].title,
      holder: dataSet ?? OVERLAYS[id].credit,
    })),
    ...(showsPlumes ? [{ subject: 'Smoke plumes', holder: dataSet ?? 'NOAA Hazard Mapping System' }] : []),
    ...BASEMAP_CREDITS,
  ];
  return (
    <>
      <Touchable
        aria-label="Map credits: © OpenStreetMap and others"
        onPress={() => setOpen(true)}
        style={styles.target}
      >
        <View style={[styles.chip, { backgroundColor: palette.chrome }]}>
          <Text variant="caption" maxScale={1} style={styles.words}>
            © OpenStreetMap
          </Text>
          <Icon icon={InfoIcon} size={13} />
        </View>
      </Touchable>
      <Sheet visible={isOpen} title="Map credits" onClose={() => setOpen(false)}>
        {credits.map(({ subject, holder }) => (
          <View key={subject}>
            <Text variant="caption">{subject}</Text>
            <Text>{holder}</Text>
          </View>
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'flex-end' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingLeft: space.sm,
    paddingRight: space.xs,
    borderRadius: radius.pill,
  },
  words: { fontSize: 10.5, lineHeight: 20 },
});
