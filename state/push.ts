import { ApiError } from '@/core/api-error';
import { HOUR_MS, SECOND_MS } from '@/core/time';
import { alertSettingsStore } from './alert-settings';
import { definePerApp, type App } from './app';
import { onEachOpening } from './connection';
import { nowStore } from './now';
import { onRegistrationChange, registrationParts } from './push-registration';
import { settingsStore } from './settings';
import { defineStore, useAppStore } from './store';

export type PushStatus =
  | 'checking'
  | 'on'
  | 'off'
  /** A browser. */
  | 'unsupported'
  /** The system has not been asked yet. */
  | 'undetermined'
  | 'denied'
  /** Registered with a server that has no push keys. */
  | 'server-off'
  | 'register-failed'
  | 'withdraw-failed';

interface PushState {
  status: PushStatus;
  /** The server's reason for refusing the registration. */
  refusal: string | null;
}

export const pushStore = defineStore<PushState>(() => ({ status: 'checking', refusal: null }));

/** A run of taps on switches becomes one request. */
const SETTLE_MS = 300;
/** An unchanged registration is sent again this often, in case the server has dropped it. */
const RENEW_AFTER_MS = HOUR_MS;
/** With no network, the system may never answer. */
const TOKEN_TIMEOUT_MS = 10 * SECOND_MS;

interface Sync {
  queue: Promise<void>;
  sent?: { profile: string; places: string; at: number; status: PushStatus };
}
const syncOf = definePerApp((): Sync => ({ queue: Promise.resolve() }));

const tokenInTime = ({ services }: App) =>
  new Promise<string>((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('No push token arrived.')), TOKEN_TIMEOUT_MS);
    void services.push
      .deviceToken()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });

async function register(app: App): Promise<PushStatus> {
  const { push, clock } = app.services;
  const sync = syncOf(app);
  const token = await tokenInTime(app);
  const parts = registrationParts(app);
  const [profile, places] = [JSON.stringify([token, parts.profile]), JSON.stringify(parts.places)];
  const { sent } = sync;
  const isSameProfile = sent?.profile === profile;
  if (isSameProfile && sent.places === places && clock.now() - sent.at < RENEW_AFTER_MS) return sent.status;

  // A request that fails may still have arrived, so nothing is known until this one succeeds.
  sync.sent = undefined;
  const { pushEnabled } = await (isSameProfile
    ? push.updatePlaces(parts.places)
    : push.register(token, parts.places, parts.profile));
  sync.sent = { profile, places, at: clock.now(), status: pushEnabled ? 'on' : 'server-off' };
  return sync.sent.status;
}

async function reconcile(app: App): Promise<PushStatus> {
  const { push } = app.services;
  const permission = await push.permission();
  const { consent } = alertSettingsStore(app).getState();
  if (permission === 'granted' && consent) return register(app);

  syncOf(app).sent = undefined;
  // The keychain outlasts a reinstall, and with it the record of what this phone has been told.
  const withdrawn = settingsStore(app).getState().onboarded ? push.unregister() : Promise.resolve();
  if (consent && permission !== 'granted')
    return withdrawn.then(
      () => permission,
      () => permission,
    );
  await withdrawn;
  return permission === 'unsupported' ? permission : 'off';
}

/** Brings the server's copy in line with the phone. Never rejects: a failure shows in `pushStore`. */
export function updateRegistration(app: App): Promise<void> {
  const sync = syncOf(app);
  sync.queue = sync.queue.then(async () => {
    try {
      pushStore(app).setState({ status: await reconcile(app), refusal: null });
    } catch (error) {
      const isRefusal = error instanceof ApiError && error.status !== null && error.status < 500;
      const status = alertSettingsStore(app).getState().consent ? 'register-failed' : 'withdraw-failed';
      pushStore(app).setState({ status, refusal: isRefusal ? error.message : null });
    }
  });
  return sync.queue;
}

/** Runs once at start, with or without a screen. */
export function startPush(app: App): void {
  let settling: ReturnType<typeof setTimeout> | undefined;
  function syncNow() {
    clearTimeout(settling);
    settling = undefined;
    void updateRegistration(app);
  }

  onEachOpening(app, syncNow);
  app.services.push.onTokenChange(syncNow);
  settingsStore(app).subscribe(({ onboarded }, before) => onboarded !== before.onboarded && syncNow());
  onRegistrationChange(app, () => void (settling ??= setTimeout(syncNow, SETTLE_MS)));
  // Timers stop in the background.
  app.services.system.onForegroundChange((inForeground) => !inForeground && settling && syncNow());
  nowStore(app).subscribe(() => pushStore(app).getState().status.endsWith('-failed') && syncNow());
}

/** Gives consent and asks the system. Resolves once the user has answered, and never rejects. */
export async function askForNotifications(app: App): Promise<void> {
  alertSettingsStore(app).setState({ consent: true });
  await app.services.push.requestPermission().catch(console.warn);
  void updateRegistration(app);
}

/** Deletes the server's copy now or, failing that, as soon as the server can be reached. */
export function withdrawConsent(app: App): Promise<void> {
  alertSettingsStore(app).setState({ consent: false });
  return updateRegistration(app);
}

export async function sendTestNotification(app: App): Promise<void> {
  syncOf(app).sent = undefined;
  await updateRegistration(app);
  await app.services.push.sendTest();
}

export const usePushState = (): PushState => useAppStore(pushStore, (state) => state);
