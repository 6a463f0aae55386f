import * as z from 'zod';
import { MINUTE_MS, toIso, type Clock } from '@/core/time';
import type { Controls } from './controls';

/** A running clock that the control page can push ahead. */
export function createMovableClock(controls: Controls): Clock {
  let aheadMs = 0;
  const now = () => Date.now() + aheadMs;
  controls.add({
    name: 'weather/advance-clock',
    label: "Push the server's clock ahead",
    input: z.object({ minutes: z.number().min(0).max(10_080).default(60) }),
    async run({ minutes }, server) {
      aheadMs += minutes * MINUTE_MS;
      await controls.announce('weatherMoved', server);
      return { now: toIso(now()) };
    },
  });
  return { now };
}
