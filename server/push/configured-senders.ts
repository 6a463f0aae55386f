import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import * as z from 'zod';
import type { Platform } from '@/server/platform/platform';
import { readSettings } from '@/server/platform/settings';
import { StartupError } from '@/server/platform/startup-error';
import { withCoolOff } from './cool-off';
import { serviceAccountSchema } from './google-access';
import type { ServiceOptions } from './push-sender.worker';
import type { PushSenders } from './sender';
import { createSenderThread } from './sender-thread';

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

const appleKey = z
  .string()
  .refine((pem) => createPrivateKey(pem).asymmetricKeyDetails?.namedCurve === 'prime256v1');

const fcmSettings = z.object({
  FCM_KEY_FILE: z.string().optional(),
  FCM_URL: z.url({ protocol: /^https?$/, error: 'must be an address' }).default('https://fcm.googleapis.com'),
});

/** The fault itself is not shown, since it may quote the key. */
function fromKeyFile<T>(setting: string, path: string, expected: string, parse: (key: string) => T): T {
  try {
    return parse(readFileSync(path, 'utf8'));
  } catch {
    throw new StartupError(
      `Check the settings. ${setting}: must name a readable file that holds ${expected}`,
    );
  }
}

function configuredApns({ environment }: Platform): ServiceOptions | undefined {
  if (!APNS_KEY_SETTINGS.some((name) => environment[name]?.trim())) return undefined;
  const settings = readSettings(apnsSettings, environment);
  return {
    apns: {
      key: fromKeyFile('APNS_KEY_FILE', settings.APNS_KEY_FILE, 'the .p8 key from Apple', appleKey.parse),
      keyId: settings.APNS_KEY_ID,
      teamId: settings.APNS_TEAM_ID,
      bundleId: settings.APNS_BUNDLE_ID,
      url: settings.APNS_URL,
    },
  };
}

function configuredFcm({ environment }: Platform): ServiceOptions | undefined {
  const { FCM_KEY_FILE, FCM_URL } = readSettings(fcmSettings, environment);
  if (!FCM_KEY_FILE) return undefined;
  const account = fromKeyFile('FCM_KEY_FILE', FCM_KEY_FILE, "a service account's JSON key", (key) =>
    serviceAccountSchema.parse(JSON.parse(key)),
  );
  return { fcm: { url: FCM_URL, account } };
}

/** A sender for each service that the settings hold a key for. */
export function createConfiguredSenders(platform: Platform): PushSenders {
  function adopt(service: ServiceOptions | undefined, whenOff: string) {
    if (!service) return void platform.log.warn(whenOff);
    const sender = createSenderThread(service, { standsReady: platform.settings.ROLE !== 'api' });
    platform.onStop(sender.close);
    return withCoolOff(sender, platform.clock);
  }
  return {
    ios: adopt(configuredApns(platform), 'push is off for iOS: APNS_KEY_FILE is not set'),
    android: adopt(configuredFcm(platform), 'push is off for Android: FCM_KEY_FILE is not set'),
  };
}
