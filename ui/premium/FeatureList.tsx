import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { ChartLineIcon } from 'phosphor-react-native/src/icons/ChartLine';
import { CloudRainIcon } from 'phosphor-react-native/src/icons/CloudRain';
import { HurricaneIcon } from 'phosphor-react-native/src/icons/Hurricane';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { SquaresFourIcon } from 'phosphor-react-native/src/icons/SquaresFour';
import { StackIcon } from 'phosphor-react-native/src/icons/Stack';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import { WavesIcon } from 'phosphor-react-native/src/icons/Waves';
import { isPremiumFeature, PREMIUM_FEATURES, type PremiumFeature } from '@/core/premium/features';
import type { IconShape } from '@/ui/primitives/Icon';
import { Row, RowGroup } from '@/ui/primitives/Row';

const ICONS: Record<PremiumFeature, IconShape> = {
  'next-hour': CloudRainIcon,
  'expanded-cards': ChartLineIcon,
  'future-radar': MapTrifoldIcon,
  'map-layers': StackIcon,
  'precipitation-alerts': BellRingingIcon,
  'tracking-alerts': HurricaneIcon,
  'live-precipitation': TimerIcon,
  'tide-week': WavesIcon,
  'all-widgets': SquaresFourIcon,
  'more-rules': ListChecksIcon,
};

export function FeatureList({ besides }: { besides: PremiumFeature | null }) {
  const others = Object.keys(PREMIUM_FEATURES)
    .filter(isPremiumFeature)
    .filter((feature) => feature !== besides);
  return (
    <RowGroup
      title={besides ? 'Also included' : 'Included'}
      footer="Forecasts, live radar and official alerts are always free."
    >
      {others.map((feature) => (
        <Row
          key={feature}
          icon={ICONS[feature]}
          title={PREMIUM_FEATURES[feature].title}
          detail={PREMIUM_FEATURES[feature].benefit}
        />
      ))}
    </RowGroup>
  );
}
