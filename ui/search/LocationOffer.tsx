import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { ActivityIndicator } from 'react-native';
import { useApp } from '@/state/app';
import { askForLocation, useLocation } from '@/state/location';
import { Row, RowGroup } from '@/ui/primitives/Row';
import { useTheme } from '@/ui/primitives/theme';
import { showToast } from '@/ui/primitives/toast';

/** The way to the current location while it is hidden or has stopped following: ask, ask again, or open the system's settings. */
export function LocationOffer() {
  const app = useApp();
  const { palette } = useTheme();
  const { permission, fix } = useLocation();
  const { openSettings } = app.services.system;
  const isSeeking = permission === 'granted' && fix === 'seeking';
  const details = {
    undecided: 'Get the forecast where you are.',
    unasked: 'Get the forecast where you are.',
    denied: openSettings
      ? 'Location is off for Petrel. Turn it on in Settings.'
      : 'Location is off. Allow it in this browser’s site settings.',
    granted: isSeeking ? 'Finding your location…' : 'Your location could not be found. Tap to try again.',
  };

  async function turnOn() {
    if (permission === 'denied' && openSettings) return openSettings();
    if ((await askForLocation(app)) === 'denied') showToast('Location is still off for Petrel.');
  }
  return (
    <RowGroup>
      <Row
        icon={NavigationArrowIcon}
        title="Use my location"
        detail={details[permission ?? 'undecided']}
        trailing={isSeeking ? <ActivityIndicator aria-hidden color={palette.accent} /> : undefined}
        onPress={turnOn}
      />
    </RowGroup>
  );
}
