import type { Clock } from '@/core/time';
import type { Push } from '@/server/push/push';
import type { Board } from './board';
import { noticesFor } from './notices';
import type { AlertSource } from './source';

/** Tells a device that has just registered, or whose quiet hours have ended, what is in force at its places. */
export function reviewAlerts(clock: Clock, board: Board, sources: AlertSource[], push: Push): void {
  push.onRegister(async (places) => {
    for (const place of places) {
      const zones = await sources.find((source) => source.covers(place))?.zones?.peek(place);
      if (zones) await push.noteZones(place, zones);
    }
  });

  push.onReview(async (devices) => {
    const { situation } = await board.readAfresh();
    const now = clock.now();
    const notices = noticesFor(devices, now, (place, zones) => situation.at(place, now, zones));
    await push.notify(notices.map((notice) => ({ ...notice, raisedAt: now })));
  });
}
