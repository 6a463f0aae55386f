import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { NotificationConsentRow } from '@/ui/alerts/AlertSettingsRows';
import { Notice } from '@/ui/primitives/Notice';
import { RowGroup } from '@/ui/primitives/Row';
import { Screen } from '@/ui/primitives/Screen';
import { Passages } from './Passages';

const WHAT_LEAVES_THE_PHONE = {
  'To show the weather':
    'Petrel’s server receives the position of each place you look at, the part of the map you view and what you type in Search. It keeps weather for those areas with no record of who asked, and its logs hold no positions.',
  'To send notifications':
    'If you turn them on, the server keeps a random id, this phone’s push tokens, your places, alert choices, rules, tracked storms and fires, units, time zone and whether you have Premium. Turning them off above deletes all of it. Without Premium, so do 270 days with no contact from this phone.',
  'Your location':
    'Petrel reads it only while the app is open. Weather that was saved for where you were is cleared after a week. You can turn it off in your device’s settings and add places by name instead. On an iPhone, only Never removes your last position.',
  'Who else sees something':
    'Weather agencies get requests for an area from Petrel’s server, never from your phone. Apple or Google carries notifications and handles purchases. Petrel never sees your name or payment details.',
};

export function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      <Notice
        tone="good"
        icon={ShieldCheckIcon}
        message="Nothing tracks you. Petrel has no account, no ads and no analytics, and sells no data."
      />
      <RowGroup>
        <NotificationConsentRow />
      </RowGroup>
      <Passages passages={WHAT_LEAVES_THE_PHONE} />
    </Screen>
  );
}
