import * as z from 'zod';
import type { Controls } from '@/dev/controls/controls';
import type { Platform } from '@/server/platform/platform';
import type { Delivery, PushSender, PushSenders } from '@/server/push/sender';

export interface InboxEntry extends Delivery {
  /** Rises with each push, also across restarts. */
  serial: number;
}

const MOST_KEPT = 1000;

/** Keeps pushes in an inbox, where the dev app and tests collect them. */
export function createStandInSenders({ api }: Platform, controls: Controls): PushSenders {
  const inbox: InboxEntry[] = [];
  let serial = Date.now();
  let refusing = false;

  const querystring = z.object({ token: z.string().optional(), after: z.coerce.number().default(0) });
  api.get('/dev/push/inbox', { schema: { hide: true, querystring } }, ({ query }) =>
    inbox.filter((entry) => entry.serial > query.after && (!query.token || entry.token === query.token)),
  );
  controls.add({
    name: 'push/sent',
    label: 'List the pushes sent',
    input: z.object({}),
    run: () => ({ messages: inbox.map(({ message }) => message) }),
  });
  controls.add({
    name: 'push/throttle',
    label: 'Throttle the push services',
    input: z.object({ throttled: z.boolean().default(true) }),
    run: ({ throttled }) => void (refusing = throttled),
  });

  const sender: PushSender = {
    async send(delivery) {
      if (refusing) return { outcome: 'retry', reason: 'Throttled from the control page' };
      if (inbox.push({ ...delivery, serial: ++serial }) > MOST_KEPT) inbox.shift();
      return { outcome: 'sent' };
    },
  };
  return { ios: sender, android: sender };
}
