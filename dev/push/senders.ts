import * as z from 'zod';
import type { Controls } from '@/dev/controls/controls';
import type { Platform } from '@/server/platform/platform';
import type { Delivery, PushSender, PushSenders } from '@/server/push/sender';
import { INBOX_PATH, PERMISSION_PATH, permissionSchema } from './protocol';

interface InboxEntry extends Delivery {
  /** Rises with each push, also across restarts. */
  serial: number;
}

const MOST_KEPT = 1000;

/** Keeps pushes in an inbox, where the dev app and tests collect them. */
export function createStandInSenders({ api }: Platform, controls: Controls): PushSenders {
  const inbox: InboxEntry[] = [];
  let serial = Date.now();
  let refusing = false;
  let phones = permissionSchema.parse({ permission: 'granted' });

  const querystring = z.object({ token: z.string().optional(), after: z.coerce.number().default(0) });
  api.get(INBOX_PATH, { schema: { hide: true, querystring } }, ({ query }) =>
    inbox.filter((entry) => entry.serial > query.after && (!query.token || entry.token === query.token)),
  );
  api.get(PERMISSION_PATH, { schema: { hide: true } }, () => phones);
  controls.add({
    name: 'push/permission',
    label: "Set notifications in the phone's own settings",
    input: permissionSchema,
    run: (input) => void (phones = input),
  });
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
