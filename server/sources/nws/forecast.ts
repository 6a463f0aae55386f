import type { Fetcher } from '@/server/feeds/fetcher';
import type { ForecastSource } from '@/server/forecast/source';
import { mayBeInNwsArea, nwsRequest } from './agency';
import { readGrid } from './grid';
import { lookUpPoint } from './points';

export const nwsForecast = (fetcher: Fetcher): ForecastSource => ({
  credit: {
    id: 'nws-forecast',
    name: 'National Weather Service',
    credit: 'Forecasts from the US National Weather Service, blended with other sources.',
    url: 'https://www.weather.gov/',
  },
  spendsBudget: true,
  appliesTo: mayBeInNwsArea,
  // Already a blend of many models, checked by the local office's forecasters.
  weight: () => 4,
  async forecast(point) {
    const gridUrl = (await lookUpPoint(fetcher, point, 'person'))?.forecastGridData;
    return gridUrl ? (await fetcher.get(nwsRequest(gridUrl, 'person'), readGrid)).value : null;
  },
});
