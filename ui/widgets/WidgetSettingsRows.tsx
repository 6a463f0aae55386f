import { router } from 'expo-router';
import { CloudRainIcon } from 'phosphor-react-native/src/icons/CloudRain';
import { SquaresFourIcon } from 'phosphor-react-native/src/icons/SquaresFour';
import { placeOrFirst } from '@/core/places/place-list';
import { useLiveEnabled } from '@/state/live';
import { usePlaces } from '@/state/places';
import { useCanUse } from '@/state/premium';
import { useWidgetChoices } from '@/state/widgets';
import { Row } from '@/ui/primitives/Row';

/** The rows in Settings for widgets and live precipitation. */
export function WidgetSettingsRows() {
  const place = placeOrFirst(usePlaces(), useWidgetChoices().placeId);
  const liveState = useLiveEnabled() ? 'On' : 'Off';
  const isUnlocked = useCanUse('live-precipitation');
  return (
    <>
      <Row
        icon={SquaresFourIcon}
        title="Widgets"
        value={place?.name ?? 'No place'}
        onPress={() => router.push('/settings/widgets')}
      />
      <Row
        icon={CloudRainIcon}
        title="Live precipitation"
        value={isUnlocked ? liveState : 'Premium'}
        onPress={() => router.push('/settings/live')}
      />
    </>
  );
}
