import { Redirect } from 'expo-router';
import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { useState } from 'react';
import { useApp } from '@/state/app';
import { askForLocation, useLocation } from '@/state/location';
import { usePlaces } from '@/state/places';
import { askForNotifications } from '@/state/push';
import { finishOnboarding, useOnboarded } from '@/state/settings';
import { OnboardingStep } from './OnboardingStep';
import { Seascape } from './Seascape';

const LOCATION_POINTS = [
  {
    icon: NavigationArrowIcon,
    text: 'Your location gives you the forecast, radar and alerts for your own street.',
  },
  { icon: SealCheckIcon, text: 'Forecasts are blended from official weather agencies.' },
  {
    icon: ShieldCheckIcon,
    text: 'Petrel reads your location only while it is open. No account, ads or tracking.',
  },
];

const NOTIFICATION_POINTS = [
  { icon: BellRingingIcon, text: 'Get official warnings for your places, from floods to fires, once each.' },
  { icon: MoonIcon, text: 'You choose which kinds reach you, and set quiet hours.' },
  {
    icon: ShieldCheckIcon,
    text: 'To send them, Petrel’s server keeps your places. You can remove them in Settings.',
  },
];

export function OnboardingScreen() {
  const app = useApp();
  const onboarded = useOnboarded();
  const places = usePlaces();
  const { permission } = useLocation();
  const [step, setStep] = useState<'location' | 'notifications'>('location');

  if (onboarded) return <Redirect href={permission === 'granted' || places.length > 0 ? '/' : '/search'} />;
  return step === 'location' ? (
    <OnboardingStep
      key={step}
      picture={<Seascape sky="fair" />}
      label="Welcome to Petrel"
      title="Weather for exactly where you are"
      points={LOCATION_POINTS}
      askLabel="Use my location"
      onAsk={() => askForLocation(app)}
      onDone={() => setStep('notifications')}
    />
  ) : (
    <OnboardingStep
      key={step}
      picture={<Seascape sky="stormy" />}
      label="One more thing"
      title="Know before the storm arrives"
      points={NOTIFICATION_POINTS}
      askLabel="Allow notifications"
      onAsk={() => askForNotifications(app)}
      onDone={() => finishOnboarding(app)}
    />
  );
}
