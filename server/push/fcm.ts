import { EventEmitter } from 'node:events';
import { Agent } from 'undici';
import * as z from 'zod';
import { androidChannelId } from '@/core/push/message';
import { clamp } from '@/core/numbers';
import { DAY_MS, MINUTE_MS, SECOND_MS, type Clock } from '@/core/time';
import { describeError } from '@/server/platform/log';
import { createGoogleAccess, type ServiceAccount } from './google-access';
import { fitsPayload, fittedText } from './payload';
import { SEND_TIMEOUT_MS, type Delivery, type PushSender, type SendResult } from './sender';

export interface FcmOptions {
  url: string;
  account: ServiceAccount;
}

const CONNECTIONS = 200;
const LONGEST_LIFE_MS = 28 * DAY_MS;

const faultSchema = z.object({
  error: z.object({
    status: z.string().optional(),
    details: z.array(z.object({ '@type': z.string(), errorCode: z.string().optional() })).default([]),
  }),
});

/** expo-notifications hands the app the JSON under `data.body`. */
function contentOf({ message, collapseId, expiresAt }: Delivery, nowMs: number) {
  const ttl = `${Math.floor(clamp(expiresAt - nowMs, 0, LONGEST_LIFE_MS) / SECOND_MS)}s`;
  if (message.type === 'live-activity') return null;
  if (message.type === 'data') {
    return {
      data: message.data,
      android: { ttl, priority: message.urgent ? 'HIGH' : 'NORMAL', collapseKey: collapseId },
    };
  }
  // The tag replaces a twin. Collapse keys are left out: past four of them, FCM drops waiting messages.
  const notification = { channelId: androidChannelId(message.severity), tag: collapseId };
  return {
    notification: fittedText(message),
    data: { body: JSON.stringify({ path: message.path }) },
    android: { ttl, priority: 'HIGH', notification },
  };
}

function resultOf(status: number, fault: unknown, retryAfter: unknown): SendResult {
  if (status === 200) return { outcome: 'sent' };
  const error = faultSchema.safeParse(fault).data?.error;
  const code = error?.details.find((detail) => detail['@type'].endsWith('FcmError'))?.errorCode;
  const reason = `FCM: ${code ?? error?.status ?? status}`;
  if (code === 'UNREGISTERED') return { outcome: 'dead-token', reason };
  if (status === 400 || code === 'SENDER_ID_MISMATCH') return { outcome: 'refused', reason };
  const notBeforeMs = Number(retryAfter) * SECOND_MS || (status < 500 ? MINUTE_MS : undefined);
  return { outcome: 'retry', reason, notBeforeMs };
}

export function createFcmSender({ url, account }: FcmOptions, clock: Clock) {
  const dispatcher = new Agent({ connections: CONNECTIONS, keepAliveTimeout: MINUTE_MS });
  const access = createGoogleAccess(account, dispatcher);
  const { origin } = new URL(url);
  const path = `/v1/projects/${encodeURIComponent(account.project_id)}/messages:send`;

  async function exchange(body: string, token: string) {
    // `AbortSignal.timeout` would keep every push in memory until its time was up.
    const signal = new EventEmitter();
    const timer = setTimeout(() => signal.emit('abort'), SEND_TIMEOUT_MS);
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
    try {
      const reply = await dispatcher.request({ origin, path, method: 'POST', signal, headers, body });
      return { reply, answer: await reply.body.json().catch(() => null) };
    } finally {
      clearTimeout(timer);
    }
  }

  async function post(body: string, mayRenew: boolean): Promise<SendResult> {
    const token = await access.token();
    const { reply, answer } = await exchange(body, token);
    if (reply.statusCode !== 401 || !mayRenew)
      return resultOf(reply.statusCode, answer, reply.headers['retry-after']);
    access.discard(token);
    return post(body, false);
  }

  const send: PushSender['send'] = async (delivery) => {
    const content = contentOf(delivery, clock.now());
    if (!content) return { outcome: 'refused', reason: 'FCM: Android has no Live Activities' };
    if (!fitsPayload(JSON.stringify(content)))
      return { outcome: 'refused', reason: 'FCM: the message is too large' };
    try {
      return await post(JSON.stringify({ message: { token: delivery.token, ...content } }), true);
    } catch (error) {
      return { outcome: 'retry', reason: `FCM: ${describeError(error)}` };
    }
  };

  return { send, close: () => dispatcher.close() };
}
