import { alertFeedChecks, officialAlertSources } from '@/server/alerts/official';
import { feedSettings, type FeedCheck, type Fetcher } from '@/server/feeds/fetcher';
import { createFeedHttp } from '@/server/feeds/http';
import { createSharedFetcher } from '@/server/feeds/shared-fetcher';
import { fireFeedChecks, officialFireSources } from '@/server/fires/official';
import { forecastFeedChecks, officialForecastSources } from '@/server/forecast/official';
import { gridFeedChecks, officialGridSources } from '@/server/grids/official';
import { radarMinutes } from '@/server/nowcast/radar-minutes';
import type { Platform } from '@/server/platform/platform';
import { readSettings } from '@/server/platform/settings';
import { officialStormSource, stormFeedChecks } from '@/server/storms/official';
import { officialTideSource, tideFeedChecks } from '@/server/tides/official';
import type { Sources } from './sources';

export function createOfficialSources(
  platform: Platform,
  http = createFeedHttp(readSettings(feedSettings, platform.environment)),
): Sources {
  const fetcher = createSharedFetcher(platform, http);
  const { clock } = platform;
  return {
    forecast: officialForecastSources(fetcher, clock),
    grids: officialGridSources(fetcher, clock),
    minutes: radarMinutes,
    alerts: officialAlertSources(fetcher),
    storms: officialStormSource(fetcher),
    fires: officialFireSources(fetcher, clock),
    tides: officialTideSource(fetcher),
  };
}

export const officialFeedChecks = (fetcher: Fetcher): FeedCheck[] =>
  [
    forecastFeedChecks,
    gridFeedChecks,
    alertFeedChecks,
    stormFeedChecks,
    fireFeedChecks,
    tideFeedChecks,
  ].flatMap((checksOf) => checksOf(fetcher));
