import { CrosshairIcon } from 'phosphor-react-native/src/icons/Crosshair';
import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { StackIcon } from 'phosphor-react-native/src/icons/Stack';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/metrics';
import type { MapCamera } from '@/ui/map/camera';
import { ZOOM_RANGE } from '@/ui/map/engine/engine';
import { Divider } from '@/ui/primitives/Card';
import { Glass } from '@/ui/primitives/Glass';
import { Icon, type IconShape } from '@/ui/primitives/Icon';
import { Touchable, type TouchableProps } from '@/ui/primitives/Touchable';
import { LayerPicker } from './LayerPicker';

/** Where the panels leave less height than this, a button gives way. Pinching still zooms. */
const ROOM_FOR = { zoom: 240, recentre: 142 };

function MapButton({ icon, ...button }: TouchableProps & { icon: IconShape }) {
  return (
    <Touchable style={styles.button} {...button}>
      <Icon icon={icon} tone="heading" weight="bold" />
    </Touchable>
  );
}

interface MapButtonsProps {
  camera: MapCamera;
  placeName: string | undefined;
  room: number;
}

export function MapButtons({ camera, placeName, room }: MapButtonsProps) {
  const [isPicking, setPicking] = useState(false);
  const { viewport, zoomBy, recentre } = camera;
  return (
    <View style={styles.column}>
      <Glass>
        <MapButton aria-label="Map layers" icon={StackIcon} onPress={() => setPicking(true)} />
      </Glass>
      {viewport && room >= ROOM_FOR.zoom && (
        <Glass>
          <MapButton
            aria-label="Zoom in"
            icon={PlusIcon}
            disabled={viewport.zoom >= ZOOM_RANGE.max}
            onPress={() => zoomBy(1)}
          />
          <Divider />
          <MapButton
            aria-label="Zoom out"
            icon={MinusIcon}
            disabled={viewport.zoom <= ZOOM_RANGE.min}
            onPress={() => zoomBy(-1)}
          />
        </Glass>
      )}
      {viewport && room >= ROOM_FOR.recentre && (
        <Glass>
          <MapButton
            aria-label={placeName ? `Center on ${placeName}` : 'Center the map'}
            icon={CrosshairIcon}
            onPress={recentre}
          />
        </Glass>
      )}
      <LayerPicker visible={isPicking} onClose={() => setPicking(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: space.sm, pointerEvents: 'box-none' },
  button: { alignItems: 'center', justifyContent: 'center' },
});
