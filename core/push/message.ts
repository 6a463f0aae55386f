import type { Severity } from '@/core/alerts/severity';

/** A notification that the person sees. */
export interface AlertMessage {
  type: 'alert';
  title: string;
  body: string;
  /** Sets the order of sending, the Android channel, and whether it breaks through Focus. */
  severity: Severity;
  /** The screen that a tap opens, such as `/fire/abc`. */
  path: string;
}

/** Starts, updates or ends a Live Activity. iOS only. */
interface LiveActivityMessage {
  type: 'live-activity';
  /** The push-to-start token or the activity's own. */
  token: string;
  /** Sent as it is: `{ aps: { timestamp, event, 'content-state', … } }`. */
  rawPayload: object;
  /** Priority 10, which spends Apple's hourly budget, in place of 5. */
  urgent: boolean;
}

/** Wakes the app without showing anything. */
interface DataMessage {
  type: 'data';
  data: Record<string, string>;
  /** High priority on Android, which is only for a message that leads to a visible notification. */
  urgent: boolean;
}

export type PushMessage = AlertMessage | LiveActivityMessage | DataMessage;

export const androidChannelId = (severity: Severity): string => `alerts-${severity}`;
