import { prepareJson } from '@/server/http/prepared-json';
import { describeArea } from '@/server/places/areas';
import type { Platform } from '@/server/platform/platform';
import { createFeedView } from '@/server/tracking/feed-view';
import { createNameSearch } from '@/server/tracking/name-search';
import { overviewOf, prepareFires } from './active-fires';
import { summaryOf } from './record';
import type { Incident } from './source';
import { fires, type FireRecord } from './tables';

export const FIRE_FEED = 'fires';

export type FireView = ReturnType<typeof createFireView>;

const weightOf = ({ incident }: FireRecord) => (incident.kind === 'prescribed' ? -1 : (incident.acres ?? 0));

const searchText = ({ name, county, state }: Incident) =>
  [name, county, state, describeArea(`US.${state}`).region].join(' ');

export const createFireView = (platform: Platform, credit: string) =>
  createFeedView(platform, FIRE_FEED, async (checkedAt) => {
    const all = await platform.db.select().from(fires).orderBy(fires.id);
    const active = all.filter((fire) => fire.active).sort((a, b) => weightOf(b) - weightOf(a));
    const summaries = active.map(summaryOf);
    const located = prepareFires(active);
    return {
      all,
      active: located,
      list: prepareJson({ fires: summaries, checkedAt, credit }),
      overview: prepareJson({ ...overviewOf(located), checkedAt }),
      search: createNameSearch(summaries, searchText, 'fires wildfires'),
    };
  });
