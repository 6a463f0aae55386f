import { randomBytes, randomUUID } from 'node:crypto';
import type * as z from 'zod';
import type { registrationSchema } from '@/core/push/registration';
import type { Platform } from '@/server/platform/platform';
import type { Delivery, PushSender } from '@/server/push/sender';

type Fields = Partial<z.input<typeof registrationSchema>>;

export const HOME = { id: 'home', name: 'Home', lat: 39.7392, lon: -104.9847 };

export const LIFETIME = { tier: 'lifetime', expiresAt: null, lastVerified: null } as const;

export const registrationOf = (fields: Fields = {}) => ({
  platform: 'ios' as const,
  deviceToken: randomBytes(32).toString('hex'),
  timeZone: 'America/Denver',
  places: [HOME],
  ...fields,
});

/** Registers a phone through the API: a free iPhone in Denver, unless the fields say otherwise. */
export async function registerDevice({ api }: Pick<Platform, 'api'>, fields: Fields = {}) {
  const id = randomUUID();
  const url = `/v1/devices/${id}`;
  const headers = { authorization: `Bearer ${randomBytes(32).toString('hex')}` };
  let registration = registrationOf(fields);

  async function update(changes: Fields) {
    registration = { ...registration, ...changes };
    const reply = await api.inject({ method: 'PUT', url, headers, payload: registration });
    if (reply.statusCode !== 200) throw new Error(reply.body);
  }
  await update({});
  return { id, url, headers, token: registration.deviceToken, update };
}

/** Senders that accept everything, and what they were given. */
export function recordingSenders() {
  const sent: Delivery[] = [];
  const sender: PushSender = {
    async send(delivery) {
      sent.push(delivery);
      return { outcome: 'sent' };
    },
  };
  return { sent, senders: { ios: sender, android: sender } };
}
