import type { Coordinates } from '@/core/geo';
import type { Agency, FeedRequest } from '@/server/feeds/fetcher';

export const NWS_ORIGIN = 'https://api.weather.gov';

/** The NWS publishes no limit, and throttles with 403 as well as 429. */
export const NWS: Agency = {
  id: 'nws',
  requestsPerMinute: 300,
  burst: 40,
  alertShare: 0.25,
  throttleStatuses: [403],
};

export const nwsRequest = (url: string, purpose: FeedRequest['purpose']): FeedRequest => ({
  agency: NWS,
  url,
  purpose,
  headers: { accept: 'application/geo+json' },
});

const AREAS = {
  contiguous: { south: 24, north: 49.5, west: -125.5, east: -66.5 },
  alaska: { south: 51, north: 72, west: -180, east: -129.5 },
  westernAleutians: { south: 51, north: 54, west: 172, east: 180 },
  hawaii: { south: 18.5, north: 22.5, west: -161, east: -154.5 },
  caribbean: { south: 17.5, north: 18.7, west: -68, east: -64.4 },
  marianas: { south: 13, north: 16, west: 144.4, east: 146.2 },
  samoa: { south: -14.7, north: -14, west: -171.1, east: -169.3 },
};

/** A cheap first test, generous at the borders: `/points` has the last word. */
export const mayBeInNwsArea = ({ lat, lon }: Coordinates): boolean =>
  Object.values(AREAS).some(
    ({ south, north, west, east }) => lat >= south && lat <= north && lon >= west && lon <= east,
  );
