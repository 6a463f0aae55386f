import type { PushService } from './push';

const refuse = () => Promise.reject(new Error('Notifications need the phone app.'));
const never = () => () => {};

/** APNs and FCM deliver to Petrel's phone apps, not to a browser. */
export const createDevicePush = (): PushService => ({
  permission: async () => 'unsupported',
  requestPermission: async () => 'unsupported',
  deviceToken: refuse,
  register: refuse,
  updatePlaces: refuse,
  sendTest: refuse,
  unregister: async () => {},
  onTokenChange: never,
  onReceive: never,
});
