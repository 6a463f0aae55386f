import { LIVE_ACTIVITY_NAME, type LiveContent } from '@/core/live/content';
import { writeLiveData } from '@/core/live/data-message';
import type { PushMessage } from '@/core/push/message';
import type { PushPlatform } from '@/core/push/registration';
import { SECOND_MS } from '@/core/time';
import { widgetColors } from '@/theme/widget-colors';
import type { LiveEvent, Step } from './plan';

const inSeconds = (timeMs: number) => Math.floor(timeMs / SECOND_MS);

function applePayload(event: LiveEvent, content: LiveContent) {
  const stale = { 'stale-date': inSeconds(content.staleAt) };
  const byEvent = {
    start: {
      ...stale,
      'attributes-type': 'LiveActivityAttributes',
      attributes: { url: content.url },
      'input-push-token': 1,
      alert: { title: content.place, body: content.sentence },
    },
    update: stale,
    end: { 'dismissal-date': inSeconds(content.madeAt) - 1 },
  };
  const state = { name: LIVE_ACTIVITY_NAME, props: JSON.stringify({ ...content, colors: widgetColors }) };
  return { aps: { timestamp: inSeconds(content.madeAt), event, 'content-state': state, ...byEvent[event] } };
}

export function liveMessage(
  platform: PushPlatform,
  { event, token }: Step,
  content: LiveContent,
): PushMessage | null {
  if (event === null) return null;
  if (platform === 'android') {
    return { type: 'data', data: writeLiveData(event === 'end' ? null : content), urgent: event !== 'end' };
  }
  return token === null
    ? null
    : { type: 'live-activity', token, rawPayload: applePayload(event, content), urgent: true };
}
