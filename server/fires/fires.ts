import type { FireSummary } from '@/core/fires/fire';
import { MINUTE_MS } from '@/core/time';
import { FeedError } from '@/server/feeds/feed-error';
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
import { fires, type FireRecord } from './tables';
import { createFireView, FIRE_FEED, PERIMETER_FEED } from './view';

export interface Fires extends Polled {
  /** Active fires by name, county or state, largest first. */
  search(text: string): Promise<FireSummary[]>;
  active(): Promise<ActiveFire[]>;
  /** Also those that have left the list. */
  kept(): Promise<FireRecord[]>;
}

interface Needs {
  sources: FireSources;
  grids: Pick<Grids, 'seriesAt'>;
  places: Pick<Places, 'nearestTown'>;
}

/** An empty list after this many fires is a layer being reloaded, not a quiet season. */
const TOO_MANY_TO_END_AT_ONCE = 20;
const POLL_EVERY_MS = 5 * MINUTE_MS;

export async function createFires(platform: Platform, { sources, grids, places }: Needs): Promise<Fires> {
  const { credit, goneAfterMs, incidents, perimeters } = sources.fires;
  await platform.migrate('fires');

  const polled = pollFeed(platform, FIRE_FEED, POLL_EVERY_MS, incidents, async (listed) => {
    const kept = await platform.db.select().from(fires);
    if (
      listed.length === 0 &&
      kept.filter(({ active, perimeter }) => active && !perimeter).length >= TOO_MANY_TO_END_AT_ONCE
    )
      throw new FeedError({ kind: 'invalid', message: 'The list of incidents is suddenly empty' });
    // New fires are still noted while the far larger list of perimeters is refused.
    const mapped = await readFeed(platform, PERIMETER_FEED, perimeters);
    return reconcile(platform, {
      table: fires,
      kept,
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
    kept: async () => (await view.current()).all,
  };
}
