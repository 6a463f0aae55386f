import { KM_PER_DEGREE } from '@/core/geo';
import { groundAt, type Ground } from '@/dev/atmosphere/ground';
import { HURRICANE_REACH_KM } from '@/dev/atmosphere/hurricane';
import { globeNoise } from '@/dev/atmosphere/noise';
import { kindAt, mayPrecipitate } from '@/dev/atmosphere/precipitation';
import type { Sky } from '@/dev/atmosphere/sky';
import { latLonGrid, type GridGeometry } from '@/server/grids/geometry';
import type { GridStep } from '@/server/grids/source';
import { KIND_CODES, LADDERS } from '@/server/grids/variables';
import { forEachCell, sampleCoarsely } from './lattice';

type Painter = (sky: Sky) => GridStep;

/** Reaches far enough out to sea to hold the hurricane's whole track. */
const UNITED_STATES = { west: -127, east: -61, south: 20, north: 51 };
const WORLD = { west: -180, east: 180, south: -90, north: 90 };

const AIR_KEYS = ['lift', 'unrest', 'tempC', 'dewC'] as const;
const FLOW_KEYS = ['pressureMb', 'eastKph', 'northKph'] as const;

/** Only cells where something may fall are worked out in full. */
const precipitation =
  (geometry: GridGeometry, stride: number): Painter =>
  (sky) => {
    const air = sampleCoarsely(geometry, stride, ['lift', 'unrest', 'tempC'], (lat, lon) =>
      sky.airMass(lat, lon),
    );
    const precipMmHr = new Uint8Array(air.lift.length);
    const precipKind = new Uint8Array(air.lift.length);
    const { lat: eyeLat, lon: eyeLon } = sky.hurricane;
    const reachDeg = HURRICANE_REACH_KM / KM_PER_DEGREE;
    forEachCell(geometry, (cell, lat, lon) => {
      const nearHurricane = Math.abs(lat - eyeLat) < reachDeg && Math.abs(lon - eyeLon) < reachDeg;
      if (!nearHurricane && !mayPrecipitate(air.lift[cell]!, air.unrest[cell]!)) return;
      const mmHr = sky.precipitation(lat, lon, air.lift[cell]!, air.unrest[cell]!);
      if (mmHr === 0) return;
      precipMmHr[cell] = LADDERS.precipMmHr.levelOf(mmHr);
      const hillsC = 0.5 * globeNoise(lat, lon, 0.5, 512);
      precipKind[cell] = KIND_CODES[kindAt(air.tempC[cell]! + hillsC)];
    });
    return { geometry, planes: { precipMmHr, precipKind } };
  };

function weather(geometry: GridGeometry, airStride: number, flowStride: number): Painter {
  const grounds: Ground[] = [];
  return (sky) => {
    const air = sampleCoarsely(geometry, airStride, AIR_KEYS, (lat, lon) => sky.airMass(lat, lon));
    const flow = sampleCoarsely(geometry, flowStride, FLOW_KEYS, (lat, lon) => sky.flow(lat, lon));
    const field = () => new Float32Array(air.lift.length);
    // prettier-ignore
    const fields = {
      tempC: field(), dewC: field(), humidity: field(), cloud: field(), pressureMb: field(),
      windEastKph: field(), windNorthKph: field(), gustKph: field(), visKm: field(), uv: field(),
      precipMmHr: field(), precipKind: field(), smokeUgM3: field(),
    };
    forEachCell(geometry, (cell, lat, lon) => {
      const here = sky.conditions(
        lat,
        lon,
        { lift: air.lift[cell]!, unrest: air.unrest[cell]!, tempC: air.tempC[cell]!, dewC: air.dewC[cell]! },
        { pressureMb: flow.pressureMb[cell]!, eastKph: flow.eastKph[cell]!, northKph: flow.northKph[cell]! },
        (grounds[cell] ??= groundAt(lat, lon)),
      );
      fields.tempC[cell] = here.tempC;
      fields.dewC[cell] = here.dewC;
      fields.humidity[cell] = here.humidityPct;
      fields.cloud[cell] = here.cloudPct;
      fields.pressureMb[cell] = here.pressureMb;
      fields.windEastKph[cell] = here.windEastKph;
      fields.windNorthKph[cell] = here.windNorthKph;
      fields.gustKph[cell] = here.gustKph;
      fields.visKm[cell] = here.visKm;
      fields.uv[cell] = here.uv;
      fields.precipMmHr[cell] = here.precipMmHr;
      fields.precipKind[cell] = here.precipMmHr > 0 ? KIND_CODES[here.precipKind] : 0;
      fields.smokeUgM3[cell] = here.smokeUgM3;
    });
    return { geometry, fields };
  };
}

const pollution =
  (geometry: GridGeometry, stride: number): Painter =>
  (sky) => {
    const fields = sampleCoarsely(geometry, stride, ['pm25', 'ozonePpb'], (lat, lon) => sky.haze(lat, lon));
    forEachCell(geometry, (cell, lat, lon) => (fields.pm25[cell]! += sky.smoke(lat, lon)));
    return { geometry, fields };
  };

/** Each product is several times coarser than NOAA's, so that a whole set takes seconds. */
export const PAINTERS = {
  'radar-conus': precipitation(latLonGrid(UNITED_STATES, 0.05), 8),
  'hrrr-15min': precipitation(latLonGrid(UNITED_STATES, 0.1), 5),
  hrrr: weather(latLonGrid(UNITED_STATES, 0.25), 2, 4),
  gfs: weather(latLonGrid(WORLD, 1.5), 1, 2),
  aqm: pollution(latLonGrid(UNITED_STATES, 0.2), 4),
  'gefs-aerosols': pollution(latLonGrid(WORLD, 2), 1),
};

export type SampleProduct = keyof typeof PAINTERS;
