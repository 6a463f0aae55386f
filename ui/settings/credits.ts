interface Credit {
  name: string;
  /** What Petrel takes from it, and what its terms ask to be said. */
  credit: string;
  url: string;
}

export const CREDITS: Record<string, Credit[]> = {
  'Forecasts and radar': [
    {
      name: 'US National Weather Service',
      credit: 'Forecasts and alerts for the United States.',
      url: 'https://www.weather.gov',
    },
    {
      name: 'MET Norway',
      credit:
        'Forecasts worldwide, under CC BY 4.0. Petrel changes them by blending them with other sources.',
      url: 'https://creativecommons.org/licenses/by/4.0/',
    },
    {
      name: 'NOAA',
      credit: 'MRMS radar, and the weather, air quality and smoke models behind the map.',
      url: 'https://www.noaa.gov',
    },
    {
      name: 'Aviation Weather Center',
      credit: 'Reports from weather stations at airports.',
      url: 'https://aviationweather.gov',
    },
    {
      name: 'AirNow',
      credit:
        'Air quality from state, local and tribal agencies, through the US EPA’s AirNow. The data are preliminary.',
      url: 'https://www.airnow.gov',
    },
  ],
  'Alerts, storms and fires': [
    {
      name: 'Environment and Climate Change Canada',
      credit: 'Data source for alerts in Canada.',
      url: 'https://weather.gc.ca',
    },
    { name: 'Deutscher Wetterdienst', credit: 'Alerts for Germany.', url: 'https://www.dwd.de' },
    {
      name: 'National Hurricane Center',
      credit: 'Tropical storms, their tracks and cones.',
      url: 'https://www.nhc.noaa.gov',
    },
    {
      name: 'National Interagency Fire Center',
      credit: 'Wildfires and their perimeters.',
      url: 'https://www.nifc.gov',
    },
    {
      name: 'NOAA Hazard Mapping System',
      credit: 'Smoke and hot spots seen by satellite.',
      url: 'https://www.ospo.noaa.gov',
    },
  ],
  Tides: [
    {
      name: 'NOAA Tides and Currents',
      credit: 'Predictions for US stations.',
      url: 'https://tidesandcurrents.noaa.gov',
    },
    {
      name: 'Neaps tide database',
      credit:
        'Tidal constants, modified from NOAA, the Canadian Hydrographic Service, Kartverket (CC BY 4.0) and TICON-4.',
      url: 'https://github.com/openwatersio/tide-database',
    },
    {
      name: 'TICON-4',
      credit: 'Hart-Davis, Dettmering and Seitz (2025), SEANOE, under CC BY 4.0.',
      url: 'https://doi.org/10.17882/109129',
    },
  ],
  'Places and maps': [
    { name: 'GeoNames', credit: 'Towns and ZIP codes, under CC BY 4.0.', url: 'https://www.geonames.org' },
    {
      name: 'OpenStreetMap',
      credit: 'Map data © OpenStreetMap contributors, under the ODbL.',
      url: 'https://www.openstreetmap.org/copyright',
    },
    {
      name: 'Natural Earth',
      credit: 'Borders. US states, counties and the territories’ ZIP codes are from the US Census Bureau.',
      url: 'https://www.naturalearthdata.com',
    },
  ],
};
