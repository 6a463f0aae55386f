import type { Coordinates } from '@/core/geo';
import { clamp, lerp, roundTo } from '@/core/numbers';
import type { Agency, FeedRequest, Fetcher } from '@/server/feeds/fetcher';
import type { ForecastSource } from '@/server/forecast/source';
import { readLocationforecast } from './locationforecast';

/** Its terms allow 20 requests a second, which a burst and a second's refill together stay within. */
const MET_NORWAY: Agency = { id: 'met-norway', requestsPerMinute: 600, burst: 10 };

export const locationforecastRequest = ({ lat, lon }: Coordinates): FeedRequest => ({
  agency: MET_NORWAY,
  url: `https://api.met.no/weatherapi/locationforecast/2.0/complete?lat=${roundTo(lat, 3)}&lon=${roundTo(lon, 3)}`,
  purpose: 'person',
});

const isNordic = ({ lat, lon }: Coordinates) => lat >= 53 && lat <= 82 && lon >= 2 && lon <= 35;

export const metNorwayForecast = (fetcher: Fetcher): ForecastSource => ({
  credit: {
    id: 'met-norway',
    name: 'MET Norway',
    credit: 'Based on data from MET Norway, blended with other sources. Licensed under CC BY 4.0.',
    url: 'https://creativecommons.org/licenses/by/4.0/',
  },
  spendsBudget: true,
  // At home its first 60 hours come from a 2.5 km model corrected by stations; the rest is the 9 km global one.
  weight: (point, leadHours) => (isNordic(point) ? lerp(6, 2.5, clamp((leadHours - 48) / 24, 0, 1)) : 2),
  forecast: async (point) => (await fetcher.get(locationforecastRequest(point), readLocationforecast)).value,
});
