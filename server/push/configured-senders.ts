import { readFileSync } from 'node:fs';
import * as z from 'zod';
import type { Platform } from '@/server/platform/platform';
import { readSettings } from '@/server/platform/settings';
import { StartupError } from '@/server/platform/startup-error';
import { createApnsSender } from './apns';
import { withCoolOff } from './cool-off';
import { createFcmSender } from './fcm';
import { serviceAccountSchema } from './google-access';
import type { PushSender, PushSenders } from './sender';

const APNS_KEY_SETTINGS = ['APNS_KEY_FILE', 'APNS_KEY_ID', 'APNS_TEAM_ID'];
const together = z.string({ error: `is required: ${APNS_KEY_SETTINGS.join(', ')} go together` });

const apnsSettings = z.object({
  APNS_KEY_FILE: together,
  APNS_KEY_ID: together,
  APNS_TEAM_ID: together,
  APNS_BUNDLE_ID: z.string().default('app.petrel.weather'),
  APNS_URL: z
    .url({ protocol: /^https$/, error: 'must be an https address' })
    .default('https://api.push.apple.com'),
});

const fcmSettings = z.object({
  FCM_KEY_FILE: z.string().optional(),
  FCM_URL: z.url({ protocol: /^https?$/, error: 'must be an address' }).default('https://fcm.googleapis.com'),
});

/** The fault itself is not shown, since it may quote the key. */
function fromKeyFile<T>(setting: string, path: string, expected: string, create: (key: string) => T): T {
  try {
    return create(readFileSync(path, 'utf8'));
  } catch {
    throw new StartupError(
      `Check the settings. ${setting}: must name a readable file that holds ${expected}`,
    );
  }
}

function configuredApns({ environment }: Platform) {
  if (!APNS_KEY_SETTINGS.some((name) => environment[name]?.trim())) return undefined;
  const settings = readSettings(apnsSettings, environment);
  return fromKeyFile('APNS_KEY_FILE', settings.APNS_KEY_FILE, 'the .p8 key from Apple', (key) =>
    createApnsSender({
      key,
      keyId: settings.APNS_KEY_ID,
      teamId: settings.APNS_TEAM_ID,
      bundleId: settings.APNS_BUNDLE_ID,
      url: settings.APNS_URL,
    }),
  );
}

function configuredFcm({ environment, clock }: Platform) {
  const { FCM_KEY_FILE, FCM_URL } = readSettings(fcmSettings, environment);
  if (!FCM_KEY_FILE) return undefined;
  return fromKeyFile('FCM_KEY_FILE', FCM_KEY_FILE, "a service account's JSON key", (key) =>
    createFcmSender({ url: FCM_URL, account: serviceAccountSchema.parse(JSON.parse(key)) }, clock),
  );
}

/** A sender for each service that the settings hold a key for. */
export function createConfiguredSenders(platform: Platform): PushSenders {
  function adopt(sender: (PushSender & { close(): unknown }) | undefined, whenOff: string) {
    if (!sender) return void platform.log.warn(whenOff);
    platform.onStop(sender.close);
    return withCoolOff(sender, platform.clock);
  }
  return {
    ios: adopt(configuredApns(platform), 'push is off for iOS: APNS_KEY_FILE is not set'),
    android: adopt(configuredFcm(platform), 'push is off for Android: FCM_KEY_FILE is not set'),
  };
}
