import { CloudIcon } from 'phosphor-react-native/src/icons/Cloud';
import { CloudFogIcon } from 'phosphor-react-native/src/icons/CloudFog';
import { CloudRainIcon } from 'phosphor-react-native/src/icons/CloudRain';
import { DropHalfBottomIcon } from 'phosphor-react-native/src/icons/DropHalfBottom';
import { FireIcon } from 'phosphor-react-native/src/icons/Fire';
import { GaugeIcon } from 'phosphor-react-native/src/icons/Gauge';
import { HurricaneIcon } from 'phosphor-react-native/src/icons/Hurricane';
import { LeafIcon } from 'phosphor-react-native/src/icons/Leaf';
import { ThermometerSimpleIcon } from 'phosphor-react-native/src/icons/ThermometerSimple';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { WindIcon } from 'phosphor-react-native/src/icons/Wind';
import type { FieldId } from '@/core/map/layers';
import type { OverlayId } from '@/state/map';
import type { IconShape } from '@/ui/primitives/Icon';

export const LAYER_ICONS: Record<FieldId | OverlayId, IconShape> = {
  precipitation: CloudRainIcon,
  wind: WindIcon,
  temperature: ThermometerSimpleIcon,
  airQuality: LeafIcon,
  smoke: CloudFogIcon,
  humidity: DropHalfBottomIcon,
  pressure: GaugeIcon,
  clouds: CloudIcon,
  alerts: WarningIcon,
  storms: HurricaneIcon,
  fires: FireIcon,
};
