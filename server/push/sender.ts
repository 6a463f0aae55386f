import type { PushMessage } from '@/core/push/message';
import type { PushPlatform } from '@/core/push/registration';
import { SECOND_MS } from '@/core/time';

/** Both services refuse a larger payload. */
export const LARGEST_PAYLOAD_BYTES = 4096;
export const SEND_TIMEOUT_MS = 10 * SECOND_MS;

export interface Delivery {
  token: string;
  /** The same for a resend, so that it replaces its twin on the phone. At most 64 bytes. */
  collapseId: string;
  expiresAt: number;
  message: PushMessage;
}

export type SendResult =
  | { outcome: 'sent' }
  /** The fault is the service's or our setup's, so the message and the token are kept. */
  | { outcome: 'retry'; reason: string; notBeforeMs?: number }
  /** `since` is when the service last saw the token fail, where it says. */
  | { outcome: 'dead-token'; reason: string; since?: number }
  /** This message can never be delivered. */
  | { outcome: 'refused'; reason: string };

export interface PushSender {
  send(delivery: Delivery): Promise<SendResult>;
}

/** A platform without a sender has push turned off. */
export type PushSenders = Partial<Record<PushPlatform, PushSender>>;
