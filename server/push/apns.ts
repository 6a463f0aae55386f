import apn from '@parse/node-apn';
import { isTimeSensitive, SEVERITIES, severityRank } from '@/core/alerts/severity';
import type { PushMessage } from '@/core/push/message';
import { MINUTE_MS, SECOND_MS } from '@/core/time';
import { fitsPayload, fittedText } from './payload';
import { SEND_TIMEOUT_MS, type PushSender, type SendResult } from './sender';

export interface ApnsOptions {
  url: string;
  /** The signing key, as PEM. */
  key: string;
  keyId: string;
  teamId: string;
  bundleId: string;
  /** Authorities to trust in place of the system's. */
  ca?: string[];
}

const EXPIRED_SIGNATURE = 'ExpiredProviderToken';
/** The phone's token may be sound and our host or bundle id wrong, so these never drop it. */
const FINAL_STATUSES = [400, 413];
/** With these, the fault is the connection's or our bundle id's, and the message is sound. */
const PASSING_REASONS = ['IdleTimeout', 'BadTopic', 'TopicDisallowed'];

/** expo-notifications hands the app what stands under `body`. */
function envelopeOf(message: PushMessage, bundleId: string) {
  if (message.type === 'live-activity') {
    const topic = `${bundleId}.push-type.liveactivity`;
    return {
      topic,
      pushType: 'liveactivity',
      priority: message.urgent ? 10 : 5,
      rawPayload: message.rawPayload,
    };
  }
  if (message.type === 'data') {
    const rawPayload = { aps: { 'content-available': 1 }, body: message.data };
    return { topic: bundleId, pushType: 'background', priority: 5, rawPayload };
  }
  const aps = {
    alert: fittedText(message),
    sound: 'default',
    'interruption-level': isTimeSensitive(message.severity) ? 'time-sensitive' : 'active',
    'relevance-score': (severityRank(message.severity) + 1) / SEVERITIES.length,
  };
  return {
    topic: bundleId,
    pushType: 'alert',
    priority: 10,
    rawPayload: { aps, body: { path: message.path } },
  };
}

function resultOf({ status, response, error }: apn.ResponseFailure): SendResult {
  const reason = `APNs: ${response?.reason ?? error?.message}`;
  if (status === 410)
    return { outcome: 'dead-token', reason, since: Number(response?.timestamp) || undefined };
  if (FINAL_STATUSES.includes(Number(status)) && !PASSING_REASONS.includes(response?.reason ?? '')) {
    return { outcome: 'refused', reason };
  }
  return { outcome: 'retry', reason, notBeforeMs: status === 403 ? MINUTE_MS : undefined };
}

export function createApnsSender({ url, bundleId, ca, key, keyId, teamId }: ApnsOptions) {
  const { hostname, port } = new URL(url);
  const connect = () =>
    new apn.Provider({
      token: { key: Buffer.from(key), keyId, teamId },
      address: hostname,
      port: Number(port) || 443,
      ...(ca && { ca }),
      requestTimeout: SEND_TIMEOUT_MS,
      // The library would retry at once, even when told to slow down. The outbox backs off instead.
      connectionRetryLimit: 0,
    });
  let provider = connect();

  async function post(notification: apn.Notification, token: string) {
    const used = provider;
    const [failure] = (await used.send(notification, token)).failed;
    // The library keeps a connection that has gone silent, on which every later push would time out too.
    if (failure?.error?.message.includes('timeout') && used === provider) {
      provider = connect();
      void used.shutdown();
    }
    return failure;
  }

  const send: PushSender['send'] = async ({ token, collapseId, expiresAt, message }) => {
    const notification = Object.assign(new apn.Notification(), envelopeOf(message, bundleId));
    notification.expiry = Math.floor(expiresAt / SECOND_MS);
    notification.collapseId = collapseId;
    // An alert's text has been cut to fit already.
    if (message.type !== 'alert' && !fitsPayload(JSON.stringify(notification.rawPayload))) {
      return { outcome: 'refused', reason: 'APNs: PayloadTooLarge' };
    }
    let failure = await post(notification, token);
    if (failure?.error?.message === EXPIRED_SIGNATURE) failure = await post(notification, token);
    return failure ? resultOf(failure) : { outcome: 'sent' };
  };

  return { send, close: () => provider.shutdown() };
}
