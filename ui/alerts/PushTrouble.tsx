import { useApp } from '@/state/app';
import { askForNotifications, updateRegistration, usePushState } from '@/state/push';
import { Notice } from '@/ui/primitives/Notice';
import { showToast } from '@/ui/primitives/toast';

const explainBrowserSettings = () =>
  showToast('In a browser, open the site’s settings from the address bar.');

/** Why notifications will not arrive, and what to do about it. Absent when they will. */
export function PushTrouble() {
  const app = useApp();
  const { status, refusal } = usePushState();
  const openSettings = app.services.system.openSettings ?? explainBrowserSettings;

  switch (status) {
    case 'denied':
      return (
        <Notice
          tone="warning"
          message="Notifications are turned off for Petrel in system settings, so warnings cannot reach you."
          action={{ label: 'Open system settings', onPress: openSettings }}
        />
      );
    case 'undetermined':
      return (
        <Notice
          tone="warning"
          message="Warnings cannot reach you until you allow notifications."
          action={{ label: 'Allow notifications', onPress: () => askForNotifications(app) }}
        />
      );
    case 'register-failed':
      return (
        <Notice
          tone="danger"
          message={`Registration failed, so notifications may not follow your latest places and choices. ${
            refusal ? `The server said: ${refusal}` : 'Petrel tries again each time you open it.'
          }`}
          action={{ label: 'Try again', onPress: () => updateRegistration(app) }}
        />
      );
    case 'server-off':
      return (
        <Notice
          tone="warning"
          message="Push is off on Petrel’s server, so alerts show only inside the app."
        />
      );
    default:
      return null;
  }
}
