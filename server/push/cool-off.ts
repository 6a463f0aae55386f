import { SECOND_MS, type Clock } from '@/core/time';
import type { PushSender } from './sender';

/** One phone can be throttled by itself, which must not hold up the others. */
const FAILURES_THAT_MEAN_EVERYONE = 25;
const SHORTEST_PAUSE_MS = 5 * SECOND_MS;

/** Leaves a service alone while it is throttling or down, instead of trying the whole outbox on it. */
export function withCoolOff(sender: PushSender, clock: Clock): PushSender {
  const failingTokens = new Set<string>();
  let pause = { until: 0, reason: '' };
  return {
    async send(delivery) {
      const notBeforeMs = pause.until - clock.now();
      if (notBeforeMs > 0) return { outcome: 'retry', reason: pause.reason, notBeforeMs };

      const result = await sender.send(delivery);
      if (result.outcome !== 'retry') {
        if (failingTokens.size > 0) failingTokens.clear();
      } else if (failingTokens.add(delivery.token).size >= FAILURES_THAT_MEAN_EVERYONE) {
        pause = { until: clock.now() + (result.notBeforeMs ?? SHORTEST_PAUSE_MS), reason: result.reason };
        failingTokens.clear();
      }
      return result;
    },
  };
}
