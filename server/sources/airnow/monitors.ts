import { HOUR_MS, MINUTE_MS, toIso, type Clock } from '@/core/time';
import { hasStatus } from '@/server/feeds/feed-error';
import type { Agency, FeedRequest, Fetcher } from '@/server/feeds/fetcher';
import type { MonitorReading, SiteSource } from '@/server/forecast/source';
import { readObservations } from './observations';

const AIRNOW: Agency = { id: 'airnow', requestsPerMinute: 30, burst: 4 };
const MOST_HOURS_BACK = 3;

function hourlyFile(timeMs: number): FeedRequest {
  const hour = toIso(timeMs).replace(/\D/g, '').slice(0, 10);
  return {
    agency: AIRNOW,
    url: `https://files.airnowtech.org/airnow/${hour.slice(0, 4)}/${hour.slice(0, 8)}/HourlyAQObs_${hour}.dat`,
    purpose: 'schedule',
    freshForMs: 5 * MINUTE_MS,
  };
}

/** An hour's file appears at about 35 past the next, so this steps back until it finds one. */
export async function fetchObservations(fetcher: Fetcher, nowMs: number) {
  for (let hoursBack = 1; ; hoursBack++) {
    try {
      return await fetcher.get(hourlyFile(nowMs - hoursBack * HOUR_MS), readObservations);
    } catch (error) {
      if (!hasStatus(error, 404) || hoursBack === MOST_HOURS_BACK) throw error;
    }
  }
}

export const airNowMonitors = (fetcher: Fetcher, clock: Clock): SiteSource<MonitorReading> => ({
  credit: {
    id: 'airnow',
    name: 'AirNow',
    credit: 'Through the US EPA AirNow program. The data are preliminary and not fully verified.',
    url: 'https://www.airnow.gov/',
  },
  read: async () => (await fetchObservations(fetcher, clock.now())).value,
});
