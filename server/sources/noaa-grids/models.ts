import { HOUR_MS, MINUTE_MS } from '@/core/time';
import type { ProductId } from '@/server/grids/products';
import { bucket, nomads, type Root } from './hosts';
import type { ModelFieldName } from './model-fields';
import { countFrom, type Schedule } from './stamps';

interface ModelFile {
  path(day: string, cycle: string, leadHours: number): string;
  fields: ModelFieldName[];
  /** Fields that never change, and so are fetched with a run's first step only. */
  groundFields?: ModelFieldName[];
  /** Once its run is this old, a step no longer waits for this file. */
  awaitedForMs?: number;
}

/** A model whose steps are files with an inventory. */
export interface Model extends Schedule {
  product: ProductId;
  overdueMs: number;
  /** The bucket first, then the agency's own server. */
  roots: Root[];
  leadHours(cycleHour: number): number[];
  files: [ModelFile, ...ModelFile[]];
  /** Where its inventories name a field differently. */
  spellings?: Partial<Record<ModelFieldName, string>>;
  countsMinutes?: boolean;
}

const pad = (hours: number, digits: number) => String(Math.ceil(hours)).padStart(digits, '0');
const isSynoptic = (hour: number) => hour % 6 === 0;

const PRECIPITATION: ModelFieldName[] = ['precipMmHr', 'isRain', 'isSnow', 'isSleet', 'isFreezingRain'];
// prettier-ignore
const SURFACE: ModelFieldName[] = [
  ...PRECIPITATION, 'precipTotalMm', 'tempC', 'dewC', 'humidity', 'cloud', 'pressureMb',
  'windEastKph', 'windNorthKph', 'gustKph', 'visKm',
];
const groundFields: ModelFieldName[] = ['terrainM', 'land'];

// No model is read at hour 0, which is past when it appears, and where HRRR's precipitation is zero everywhere.

export const HRRR: Model = {
  product: 'hrrr',
  roots: [bucket('noaa-hrrr-bdp-pds'), nomads('hrrr/prod')],
  runsAt: () => true,
  delayMs: 50 * MINUTE_MS,
  overdueMs: 4 * HOUR_MS,
  lookBackMs: 15 * HOUR_MS,
  leadHours: (cycle) => countFrom(1, isSynoptic(cycle) ? 48 : 18, 1),
  spellings: { pressureMb: 'MSLMA:mean sea level' },
  files: [
    {
      path: (day, cycle, lead) => `hrrr.${day}/conus/hrrr.t${cycle}z.wrfsfcf${pad(lead, 2)}.grib2`,
      fields: [...SURFACE, 'smokeUgM3'],
      groundFields,
    },
  ],
};

export const HRRR_QUARTER_HOURS: Model = {
  ...HRRR,
  product: 'hrrr-15min',
  lookBackMs: 4 * HOUR_MS,
  leadHours: () => countFrom(0.25, 8, 0.25),
  countsMinutes: true,
  files: [
    {
      path: (day, cycle, lead) => `hrrr.${day}/conus/hrrr.t${cycle}z.wrfsubhf${pad(lead, 2)}.grib2`,
      fields: PRECIPITATION,
    },
  ],
};

const gfsFile =
  (kind: string): ModelFile['path'] =>
  (day, cycle, lead) =>
    `gfs.${day}/${cycle}/atmos/gfs.t${cycle}z.${kind}.0p25.f${pad(lead, 3)}`;

export const GFS: Model = {
  product: 'gfs',
  roots: [bucket('noaa-gfs-bdp-pds'), nomads('gfs/prod')],
  runsAt: isSynoptic,
  delayMs: 3.5 * HOUR_MS,
  overdueMs: 18 * HOUR_MS,
  lookBackMs: 24 * HOUR_MS,
  // Seven days from the last moment before the next run is whole.
  leadHours: () => [...countFrom(1, 120, 1), ...countFrom(123, 180, 3)],
  files: [
    { path: gfsFile('pgrb2'), fields: SURFACE, groundFields },
    { path: gfsFile('pgrb2b'), fields: ['uvMean'], awaitedForMs: 6 * HOUR_MS },
  ],
};

export const GEFS_AEROSOLS: Model = {
  product: 'gefs-aerosols',
  roots: [bucket('noaa-gefs-pds')],
  runsAt: isSynoptic,
  delayMs: 4 * HOUR_MS,
  overdueMs: 18 * HOUR_MS,
  lookBackMs: 24 * HOUR_MS,
  leadHours: () => countFrom(3, 120, 3),
  files: [
    {
      path: (day, cycle, lead) =>
        `gefs.${day}/${cycle}/chem/pgrb2ap25/gefs.chem.t${cycle}z.a2d_0p25.f${pad(lead, 3)}.grib2`,
      fields: ['pm25'],
    },
  ],
};
