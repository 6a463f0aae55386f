import type { FireSummary } from '@/core/fires/fire';
import { MINUTE_MS } from '@/core/time';
import type { Grids } from '@/server/grids/grids';
import type { Places } from '@/server/places/places';
import type { Platform } from '@/server/platform/platform';
import { pollFeed, readFeed, type Polled } from '@/server/tracking/polling';
import { reconcile } from '@/server/tracking/reconcile';
import type { ActiveFire } from './active-fires';
import { joinReports, recordFire } from './record';
import { serveFires } from './routes';
import { createObservedSmoke } from './smoke';
import type { FireSources } from './source';
import { fires } from './tables';
import { createFireView, FIRE_FEED } from './view';

export interface Fires extends Polled {
  /** Active fires by name, county or state, largest first. */
  search(text: string): Promise<FireSummary[]>;
  active(): Promise<ActiveFire[]>;
}

interface Needs {
  sources: FireSources;
  grids: Pick<Grids, 'seriesAt'>;
  places: Pick<Places, 'nearestTown'>;
}

const POLL_EVERY_MS = 5 * MINUTE_MS;

export async function createFires(platform: Platform, { sources, grids, places }: Needs): Promise<Fires> {
  const { credit, goneAfterMs, incidents, perimeters } = sources.fires;
  await platform.migrate('fires');

  const polled = pollFeed(platform, FIRE_FEED, POLL_EVERY_MS, incidents, async (listed) => {
    // New fires are still noted while the far larger list of perimeters is refused.
    const mapped = await readFeed(platform, 'fire-perimeters', perimeters);
    return reconcile(platform, {
      table: fires,
      kept: await platform.db.select().from(fires),
      reports: joinReports(listed, mapped ?? []),
      goneAfterMs,
      record: recordFire,
      markGone: (row) => (row.perimeter && !mapped ? row : { ...row, active: false }),
    });
  });

  const view = createFireView(platform, credit);
  const smokeOver = createObservedSmoke(platform, sources.smoke);
  serveFires(platform, { view, credit, smokeOver, grids, places });

  return {
    ...polled,
    search: async (text) => (await view.current()).search(text),
    active: async () => (await view.current()).active,
  };
}
