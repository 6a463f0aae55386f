import * as z from 'zod';
import {
  receiptSchema,
  REGISTRATION_LIMITS,
  registrationSchema,
  type RegisteredPlace,
} from '@/core/push/registration';
import { MINUTE_MS, toIso } from '@/core/time';
import { Problem } from '@/server/http/problem';
import type { Platform } from '@/server/platform/platform';
import { timeZoneAt } from '@/server/time/zones';
import type { Outgoing } from './outbox';
import { isKnownZone } from './phone-zone';
import { deleteDevices, findOwnDevice, saveRegistration, type Credentials } from './registry';
import type { PushSenders } from './sender';

interface Needs {
  senders: PushSenders;
  send(outgoing: Outgoing[]): Promise<void>;
  onRegistered(places: RegisteredPlace[]): Promise<void>;
}

const PATH = '/v1/devices/:id';
const TESTS_A_MINUTE = 30;

const device = {
  description: 'Needs `Authorization: Bearer <secret>`: 32 to 256 random characters, made on the phone.',
  params: z.object({ id: z.uuid('must be a UUID').toLowerCase() }),
};

/** A zone that we do not know must not cost a phone its warnings. Its first place's stands in. */
const body = registrationSchema.overwrite((given) =>
  isKnownZone(given.timeZone)
    ? given
    : { ...given, timeZone: given.places[0] ? timeZoneAt(given.places[0]) : 'UTC' },
);

function credentialsOf(request: {
  params: { id: string };
  headers: { authorization?: string };
}): Credentials {
  const secret = /^Bearer (\S{32,256})$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!secret)
    throw new Problem(401, "Send the device's secret, of 32 to 256 characters, as a Bearer token.");
  return { id: request.params.id, secret };
}

export function serveDevices({ api, db, clock }: Platform, { senders, send, onRegistered }: Needs): void {
  api.put(
    PATH,
    {
      bodyLimit: REGISTRATION_LIMITS.bytes,
      errorHandler(error) {
        if (error.statusCode !== 413) throw error;
        throw new Problem(413, `A registration may be at most ${REGISTRATION_LIMITS.bytes / 1024} KB.`);
      },
      schema: { ...device, summary: 'Register for notifications', body, response: { 200: receiptSchema } },
    },
    async (request) => {
      const now = clock.now();
      await saveRegistration(db, credentialsOf(request), request.body, now);
      await onRegistered(request.body.places);
      return { registeredAt: toIso(now), pushEnabled: senders[request.body.platform] !== undefined };
    },
  );

  api.delete(PATH, { schema: { ...device, summary: 'Delete a registration' } }, async (request, reply) => {
    const own = await findOwnDevice(db, credentialsOf(request));
    if (own) await deleteDevices(db, [own.id]);
    return reply.code(204).send();
  });

  api.post(
    `${PATH}/test`,
    {
      config: { rateLimit: { max: TESTS_A_MINUTE, timeWindow: MINUTE_MS } },
      schema: { ...device, summary: 'Send a test notification' },
    },
    async (request, reply) => {
      const own = await findOwnDevice(db, credentialsOf(request));
      if (!own?.token) throw new Problem(404, 'This device is not registered.');
      if (!senders[own.platform]) throw new Problem(409, 'This server is not set up to send notifications.');
      await send([
        {
          deviceId: own.id,
          key: `test:${clock.now()}`,
          expiresAt: clock.now() + 5 * MINUTE_MS,
          message: {
            type: 'alert',
            title: 'Test notification',
            body: 'Alerts from Petrel reach this phone.',
            severity: 'moderate',
            path: '/settings/alerts',
          },
        },
      ]);
      return reply.code(204).send();
    },
  );
}
