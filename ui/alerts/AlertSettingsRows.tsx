import { router } from 'expo-router';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { useConsent } from '@/state/alert-settings';
import { useApp } from '@/state/app';
import { askForNotifications, usePushState, withdrawConsent, type PushStatus } from '@/state/push';
import { Row, ToggleRow } from '@/ui/primitives/Row';

const STATUS_WORDS: Record<PushStatus, string> = {
  checking: '',
  on: 'On',
  off: 'Off',
  unsupported: 'In the app only',
  undetermined: 'Not allowed yet',
  denied: 'Blocked',
  'server-off': 'Not working',
  'register-failed': 'Needs attention',
  'withdraw-failed': 'Needs attention',
};

/** The row in Settings that opens Alerts Settings. */
export function AlertsSettingsRow({ title = 'Alerts' }: { title?: string }) {
  const { status } = usePushState();
  return (
    <Row
      icon={BellIcon}
      title={title}
      value={STATUS_WORDS[status]}
      onPress={() => router.push('/settings/alerts')}
    />
  );
}

const CONSENT_WORDS: Partial<Record<PushStatus, string>> = {
  unsupported: 'They come with the phone app. From a browser, the server keeps nothing about you.',
  'withdraw-failed': 'The server’s copy is not deleted yet. Petrel keeps trying until it can be reached.',
};

/** The switch that lets the server keep this phone's places, for notifications. */
export function NotificationConsentRow() {
  const app = useApp();
  const consent = useConsent();
  const { status } = usePushState();
  return (
    <ToggleRow
      icon={BellIcon}
      title="Notifications"
      detail={
        CONSENT_WORDS[status] ??
        'Petrel’s server keeps your places to warn you while the app is closed. Turning this off deletes them there.'
      }
      disabled={status === 'unsupported'}
      value={consent && status !== 'unsupported'}
      onChange={(given) => void (given ? askForNotifications(app) : withdrawConsent(app))}
    />
  );
}
