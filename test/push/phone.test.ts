import { randomUUID } from 'node:crypto';
import * as Notifications from 'expo-notifications';
import { beforeEach, expect, it, vi } from 'vitest';
import { createApi } from '@/services/api';
import { createDevicePush } from '@/services/push/device-push';
import { changePrefs } from '@/state/alert-settings';
import { newPlace, placesStore, savePlace } from '@/state/places';
import { askForNotifications, pushStore, startPush, updateRegistration, withdrawConsent } from '@/state/push';
import { finishOnboarding } from '@/state/settings';
import { HOME, recordingSenders } from '@/test/support/devices';
import { createTestPhone } from '@/test/support/phone';
import { workersOnOneDatabase } from './workers';

const keychain = vi.hoisted(() => new Map());
vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));
vi.mock('expo-crypto', () => ({ randomUUID: () => randomUUID() }));
vi.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: async (key) => keychain.get(key) ?? null,
  setItemAsync: async (key, text) => void keychain.set(key, text),
  deleteItemAsync: async (key) => void keychain.delete(key),
}));
vi.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6, MAX: 7 },
  AndroidNotificationVisibility: { PUBLIC: 1 },
  getPermissionsAsync: vi.fn(async () => ({ granted: true })),
  requestPermissionsAsync: vi.fn(async () => ({ granted: true })),
  getDevicePushTokenAsync: vi.fn(async () => ({ data: 'first:token' })),
  setNotificationChannelAsync: vi.fn(),
  setNotificationHandler: vi.fn(),
  addPushTokenListener: vi.fn(),
  addNotificationReceivedListener: vi.fn(),
  addNotificationResponseReceivedListener: vi.fn(),
  getLastNotificationResponse: vi.fn(),
  clearLastNotificationResponse: vi.fn(),
}));

const startWorker = workersOnOneDatabase();
beforeEach(() => {
  vi.resetAllMocks();
  keychain.clear();
});

/** The app's real push service and state, talking to the real routes. */
async function startPhone() {
  const { platform } = await startWorker({ clock: Date, senders: recordingSenders().senders });
  const api = createApi(await platform.api.listen({ host: '127.0.0.1', port: 0 }));
  const phone = createTestPhone({ push: createDevicePush(api) });
  const app = await phone.launch();
  const place = newPlace(app, { ...HOME, region: null, country: null, timeZone: 'America/Denver' });
  savePlace(app, place);
  finishOnboarding(app);
  startPush(app);
  const onServer = async () =>
    (await platform.db.$client.query('select token, registration from devices')).rows;
  const allow = () => askForNotifications(app).then(() => updateRegistration(app));
  return { api, app, phone, place, onServer, allow, status: () => pushStore(app).getState().status };
}

it('nothing is registered before consent, even where the system allows notifications unasked', async () => {
  const { app, onServer, allow, status } = await startPhone();
  await updateRegistration(app);
  expect([status(), await onServer()]).toEqual(['off', []]);
  await allow();
  expect([status(), await onServer()]).toMatchObject(['on', [{ token: 'first:token' }]]);
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    'alerts-extreme',
    expect.objectContaining({ importance: 7 }),
  );
});

it('the registration follows a move, a choice and a new token, and is not resent unchanged', async () => {
  const { api, app, place, onServer, allow } = await startPhone();
  await allow();
  const put = vi.spyOn(api, 'put');
  await updateRegistration(app);
  expect(put).not.toHaveBeenCalled();

  placesStore(app).setState({ places: [{ ...place, name: 'Phoenix', lat: 33.45, lon: -112.07 }] });
  changePrefs(app, place.id, { kinds: [] });
  const places = [{ name: 'Phoenix', lat: 33.45, prefs: { kinds: [] } }];
  await expect.poll(onServer, { timeout: 10_000 }).toMatchObject([{ registration: { places } }]);

  Notifications.getDevicePushTokenAsync.mockResolvedValue({ data: 'second:token' });
  Notifications.addPushTokenListener.mock.lastCall[0]({ data: 'second:token' });
  await expect.poll(onServer, { timeout: 10_000 }).toMatchObject([{ token: 'second:token' }]);
  expect(put).toHaveBeenCalledTimes(2);
});

it('consent withdrawn offline is owned up to, and honoured at the next opening', async () => {
  const { api, app, phone, onServer, allow, status } = await startPhone();
  await allow();
  const offline = vi.spyOn(api, 'delete').mockRejectedValue(new Error('Offline'));
  await withdrawConsent(app);
  expect(status()).toBe('withdraw-failed');

  offline.mockRestore();
  phone.setForeground(true);
  await expect.poll(status, { timeout: 10_000 }).toBe('off');
  expect([await onServer(), keychain.size]).toEqual([[], 0]);
});

it('a reinstall keeps its registration until onboarding is over, so that no alert is told again', async () => {
  const { api, onServer, allow } = await startPhone();
  await allow();
  const reinstalled = await createTestPhone({ push: createDevicePush(api) }).launch();
  startPush(reinstalled);
  await updateRegistration(reinstalled);
  expect(await onServer()).toHaveLength(1);
  finishOnboarding(reinstalled);
  await expect.poll(onServer, { timeout: 10_000 }).toEqual([]);
});

it('the tap that launched the app is reported', () => {
  const notification = { request: { content: { data: { path: '/alert/a' } } } };
  Notifications.getLastNotificationResponse.mockReturnValue({ notification });
  const handler = vi.fn();
  createDevicePush().onReceive(handler);
  expect(handler).toHaveBeenCalledExactlyOnceWith({ path: '/alert/a', tapped: true });
});
