import { KM_PER_DEGREE, type Coordinates } from '@/core/geo';

export const northOf = ({ lat, lon }: Coordinates, km: number) => ({ lat: lat + km / KM_PER_DEGREE, lon });

/** A closed ring, 0.1° on a side, whose southern edge is centred on a point. */
export const squareAbove = ({ lat, lon }: Coordinates, side = 0.1) =>
  [
    [-0.5, 0],
    [0.5, 0],
    [0.5, 1],
    [-0.5, 1],
    [-0.5, 0],
  ].map(([east = 0, north = 0]) => [lon + east * side, lat + north * side]);

/** An entry of NHC's CurrentStorms.json. */
export const listedStorm = (fields = {}) => ({
  id: 'al072031',
  name: 'Greta',
  classification: 'HU',
  intensity: '90',
  pressure: '968',
  latitudeNumeric: 24,
  longitudeNumeric: -70,
  movementDir: 0,
  movementSpeed: 10,
  lastUpdate: '2031-08-31T15:00:00.000Z',
  publicAdvisory: { advNum: '012a' },
  forecastTrack: null,
  trackCone: null,
  ...fields,
});

/** A forecast point in NHC's map service. */
export const forecastPoint = (validtime: string, tau: number, { lat, lon }: Coordinates, fields = {}) => ({
  geometry: { type: 'Point', coordinates: [lon, lat] },
  properties: {
    idp_source: 'al072031-012_5day_pts',
    advisnum: '12',
    stormtype: 'HU',
    maxwind: 90,
    validtime,
    tau,
    ...fields,
  },
});

export const incidentFeature = (id: string, at: Coordinates | null, fields = {}) => ({
  geometry: at && { type: 'Point', coordinates: [at.lon, at.lat] },
  properties: {
    IrwinID: `{${id.toUpperCase()}}`,
    IncidentName: 'DRY GULCH',
    IncidentTypeCategory: 'WF',
    IncidentSize: 1000,
    PercentContained: 0,
    FireDiscoveryDateTime: Date.UTC(2020, 0),
    POOState: 'US-CO',
    ...fields,
  },
});

export const perimeterFeature = (id: string, ring: number[][] | null, fields = {}) => ({
  geometry: ring && { type: 'Polygon', coordinates: [ring] },
  properties: { poly_IRWINID: `{${id.toUpperCase()}}`, poly_GISAcres: 950, ...fields },
});
