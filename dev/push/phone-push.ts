import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { SECOND_MS } from '@/core/time';
import type { Api } from '@/services/api';
import type { NotificationPermission, PushService } from '@/services/push/push';
import { createRegistrar } from '@/services/push/registrar';
import { INBOX_PATH, inboxSchema, PERMISSION_PATH, permissionSchema } from './protocol';
import { showNotification } from './show-notification';

const KEYS = {
  token: 'petrel-dev/push-token',
  identity: 'petrel-dev/push-identity',
  seen: 'petrel-dev/push-seen',
};

const vault = {
  read: () => AsyncStorage.getItem(KEYS.identity),
  write: (text: string) => AsyncStorage.setItem(KEYS.identity, text),
  clear: () => AsyncStorage.removeItem(KEYS.identity),
};

async function deviceToken() {
  const token = (await AsyncStorage.getItem(KEYS.token)) ?? randomUUID().replaceAll('-', '');
  await AsyncStorage.setItem(KEYS.token, token);
  return token;
}

/** Registers for real with a made-up token, and collects its pushes from the dev server's inbox. */
export function createStandInPush(api: Api): PushService {
  let lastPermission: NotificationPermission = 'granted';
  async function permission() {
    const answer = await api.get(PERMISSION_PATH, { schema: permissionSchema }).catch(() => null);
    return (lastPermission = answer?.permission ?? lastPermission);
  }

  async function takeInbox() {
    const token = await AsyncStorage.getItem(KEYS.token);
    if (!token) return [];
    const after = (await AsyncStorage.getItem(KEYS.seen)) ?? 0;
    const entries = await api.get(INBOX_PATH, { query: { token, after }, schema: inboxSchema });
    if (entries.length > 0) await AsyncStorage.setItem(KEYS.seen, String(entries.at(-1)?.serial));
    return entries;
  }

  return {
    ...createRegistrar({ api, platform: 'ios', vault, randomUUID }),
    permission,
    requestPermission: permission,
    deviceToken,
    onTokenChange: () => () => {},
    onReceive(handler) {
      let listening = true;
      async function collect() {
        for (const { message, collapseId } of await takeInbox().catch(() => [])) {
          if (!message) continue;
          showNotification(message, collapseId, () => handler({ path: message.path, tapped: true }));
          handler({ path: message.path, tapped: false });
        }
        if (listening) setTimeout(collect, SECOND_MS);
      }
      void collect();
      return () => void (listening = false);
    },
  };
}
