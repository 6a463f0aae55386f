import type { Clock } from '@/core/time';
import type { FeedCheck, Fetcher } from '@/server/feeds/fetcher';
import { airNowMonitors, fetchObservations } from '@/server/sources/airnow/monitors';
import { fetchReports, fetchStationNames, metarStations } from '@/server/sources/metar/stations';
import { locationforecastRequest, metNorwayForecast } from '@/server/sources/metno/forecast';
import { readLocationforecast } from '@/server/sources/metno/locationforecast';
import { nwsRequest } from '@/server/sources/nws/agency';
import { nwsForecast } from '@/server/sources/nws/forecast';
import { readGrid } from '@/server/sources/nws/grid';
import { lookUpPoint } from '@/server/sources/nws/points';
import type { Parsed } from './parsing';
import type { HourlySeries } from './series';
import type { ForecastSources, SiteReading } from './source';

const NEW_YORK = { lat: 40.71, lon: -74.01 };
const OSLO = { lat: 59.91, lon: 10.75 };

export const officialForecastSources = (fetcher: Fetcher, clock: Clock): ForecastSources => ({
  points: [nwsForecast(fetcher), metNorwayForecast(fetcher)],
  stations: metarStations(fetcher),
  air: airNowMonitors(fetcher, clock),
  creditGrid: (id, { credit }) => ({
    id,
    name: credit,
    credit: `Based on ${credit} data. NOAA does not endorse Petrel.`,
    url: 'https://www.noaa.gov/',
  }),
});

const hoursIn = ({ value, skipped }: Parsed<HourlySeries>) => ({
  issuedAt: value.issuedAt,
  records: value.hours,
  skipped,
});

const readingsIn = ({ value, skipped }: Parsed<SiteReading[]>) => ({
  issuedAt: value.reduce((newest, { observedAt }) => Math.max(newest, observedAt), 0),
  records: value.length,
  skipped,
});

export const forecastFeedChecks = (fetcher: Fetcher): FeedCheck[] => [
  {
    name: 'NWS forecast grid',
    async run() {
      const gridUrl = (await lookUpPoint(fetcher, NEW_YORK, 'schedule'))?.forecastGridData;
      if (!gridUrl) throw new Error('The NWS names no forecast cell for New York');
      return hoursIn(await fetcher.get(nwsRequest(gridUrl, 'schedule'), readGrid));
    },
  },
  {
    name: 'MET Norway forecast',
    run: () => fetcher.get(locationforecastRequest(OSLO), readLocationforecast).then(hoursIn),
  },
  { name: 'METAR reports', run: () => fetchReports(fetcher).then(readingsIn) },
  {
    name: 'METAR station names',
    run: async () => ({ issuedAt: null, records: (await fetchStationNames(fetcher)).size }),
  },
  { name: 'AirNow monitors', run: () => fetchObservations(fetcher, Date.now()).then(readingsIn) },
];
