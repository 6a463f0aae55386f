import { randomUUID } from 'expo-crypto';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import type { Api } from '@/services/api';
import { createChannels } from './channels';
import type { NotificationPermission, PushService } from './push';
import { createRegistrar, type Vault } from './registrar';

const VAULT_KEY = 'push-identity';
/** Background refresh runs while the phone is locked, and a backup must not give two phones one identity. */
const VAULT_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const vault: Vault = {
  read: () => SecureStore.getItemAsync(VAULT_KEY, VAULT_OPTIONS),
  write: (text) => SecureStore.setItemAsync(VAULT_KEY, text, VAULT_OPTIONS),
  clear: () => SecureStore.deleteItemAsync(VAULT_KEY, VAULT_OPTIONS),
};

const permissionOf = ({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission =>
  granted ? 'granted' : canAskAgain ? 'undetermined' : 'denied';

function pathOf({ request }: Notifications.Notification): string | null {
  const path = request.content.data?.path;
  return typeof path === 'string' ? path : null;
}

const onReceive: PushService['onReceive'] = (handler) => {
  function report(notification: Notifications.Notification, tapped: boolean) {
    const path = pathOf(notification);
    if (path) handler({ path, tapped });
  }
  function reportTap(response: Notifications.NotificationResponse | null) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    report(response.notification, true);
  }
  const subscriptions = [
    Notifications.addNotificationReceivedListener((notification) => report(notification, false)),
    Notifications.addNotificationResponseReceivedListener(reportTap),
  ];
  reportTap(Notifications.getLastNotificationResponse());
  return () => subscriptions.forEach((subscription) => subscription.remove());
};

export function createDevicePush(api: Api): PushService {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  // Android shows its permission prompt, and a push, only once a channel exists.
  const withChannels = async () => platform === 'android' && createChannels();
  let lastToken: string | undefined;

  Notifications.setNotificationHandler({
    async handleNotification({ request: { trigger, content } }) {
      const isPush = trigger !== null && 'type' in trigger && trigger.type === 'push';
      const isNews = isPush && Boolean(content.title);
      return {
        shouldShowBanner: isNews,
        shouldPlaySound: isNews,
        shouldShowList: true,
        shouldSetBadge: false,
      };
    },
  });

  return {
    ...createRegistrar({ api, platform, vault, randomUUID }),
    onReceive,
    permission: () => Notifications.getPermissionsAsync().then(permissionOf),
    async requestPermission() {
      await withChannels();
      return permissionOf(
        await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
      );
    },
    async deviceToken() {
      await withChannels();
      return (lastToken = String((await Notifications.getDevicePushTokenAsync()).data));
    },
    onTokenChange(listener) {
      // Asking for the token also raises this event, which must not start another round.
      const subscription = Notifications.addPushTokenListener(({ data }) => {
        if (data === lastToken) return;
        lastToken = data;
        listener();
      });
      return () => subscription.remove();
    },
  };
}
