import { setTimeout as sleep } from 'node:timers/promises';
import * as z from 'zod';
import { FeedError } from '@/server/feeds/feed-error';
import { FEED_TIMEOUT_MS } from '@/server/feeds/http';
import type { Control } from './controls';

const stateSchema = z.enum(['refusing', 'hanging', 'working']);

export type Outages = ReturnType<typeof createOutages>;

/** Lets the control page break any sample source. */
export function createOutages() {
  const states = new Map<string, z.infer<typeof stateSchema>>();
  return {
    /** Names a source, and gives the check that each of its calls awaits first. */
    breakable(source: string): () => Promise<void> {
      states.set(source, 'working');
      return async () => {
        const state = states.get(source);
        if (state === 'refusing')
          throw new FeedError({ kind: 'status', status: 503, message: `${source} answered 503` });
        if (state !== 'hanging') return;
        await sleep(FEED_TIMEOUT_MS, undefined, { ref: false });
        throw new FeedError({ kind: 'timeout', message: `${source} did not answer in time` });
      };
    },
    control(): Control {
      const input = z.object({
        source: z.enum(['all', ...states.keys()]),
        state: stateSchema.default('refusing'),
      });
      const control: Control<typeof input> = {
        name: 'sources/break',
        label: 'Break or mend a source',
        input,
        run({ source, state }) {
          for (const name of source === 'all' ? states.keys() : [source]) states.set(name, state);
        },
      };
      return control;
    },
  };
}
