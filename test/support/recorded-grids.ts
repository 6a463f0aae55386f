import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { lerp } from '@/core/numbers';
import { floorTo, HOUR_MS, MINUTE_MS, toIso, type Clock } from '@/core/time';
import { readMessages } from '@/server/grib/messages';
import { decodeValues } from '@/server/grib/values';
import { createLocator, latLonGrid, type GridGeometry } from '@/server/grids/geometry';
import type { Replay } from './feed-mirror';
import { patchGrib, writeGrib } from './grib-writer';
import { modelFiles, radarBucket, timed, type ModelFields } from './noaa-mirror';
import { recordingPath } from './recordings';

interface RadarOptions {
  /** The minute after 00:00 on 10 June 2019, from 2 to 70, of the newest frame at the start. */
  newestMinute?: number;
  /** Later frames appear as this clock runs. */
  clock?: Clock;
  folder?: string;
}

/** The recorded MRMS run, moved so that its newest frame is two to four minutes old. */
export function recordedRadar({
  newestMinute = 70,
  clock = Date,
  folder = recordingPath(''),
}: RadarOptions = {}) {
  const newestAt = floorTo(clock.now(), 2 * MINUTE_MS) - 2 * MINUTE_MS;
  const timeOf = (recordedMinute: number) => newestAt + (recordedMinute - newestMinute) * MINUTE_MS;
  const frames = Array.from({ length: 35 }, (_, index) => {
    const minute = 2 * (index + 1);
    const stamp = toIso(minute * MINUTE_MS)
      .slice(11, 19)
      .replaceAll(':', '');
    return {
      time: timeOf(minute),
      rate: () => readFileSync(join(folder, `mrms/PrecipRate_00.00_20190610-${stamp}.grib2`)),
    };
  });
  return {
    timeOf,
    replay: radarBucket(() => frames.filter(({ time }) => time <= clock.now() - 2 * MINUTE_MS)),
  };
}

/** A global field, bilinearly on another grid. */
function regrid(bytes: Buffer, geometry: GridGeometry, decimals: number): Buffer {
  const [message] = readMessages(bytes);
  const source = decodeValues(message);
  const { columns, rows } = message.geometry;
  const [from, to] = [createLocator(message.geometry), createLocator(geometry)];
  const at = (column: number, row: number) =>
    source[Math.min(row | 0, rows - 1) * columns + ((column | 0) % columns)]!;
  const values = new Float32Array(geometry.columns * geometry.rows).map((_, cell) => {
    const position = from.locate(to.placeOf(cell % geometry.columns, Math.floor(cell / geometry.columns)));
    const [x, y] = [position.column + columns, position.row];
    return lerp(lerp(at(x, y), at(x + 1, y), x % 1), lerp(at(x, y + 1), at(x + 1, y + 1), x % 1), y % 1);
  });
  return writeGrib({ geometry, values, decimals });
}

function convert(bytes: Buffer, factor: number, offset: number, decimals: number): Buffer {
  const [message] = readMessages(bytes);
  return writeGrib({ geometry: message.geometry, values: decodeValues(message, factor, offset), decimals });
}

/** Each field of the recorded GFS set: its message's number, and the decimals to keep when it is regridded. */
const GFS_SET: Record<string, [message: number, decimals: number]> = {
  'PRMSL:mean sea level': [1, 0],
  'VIS:surface': [2, 0],
  'GUST:surface': [3, 1],
  'HGT:surface': [5, 0],
  'TMP:2 m above ground': [6, 2],
  'DPT:2 m above ground': [7, 2],
  'RH:2 m above ground': [8, 1],
  'UGRD:10 m above ground': [12, 2],
  'VGRD:10 m above ground': [13, 2],
  'PRATE:surface': [14, 6],
  'CSNOW:surface': [18, 0],
  'CRAIN:surface': [19, 0],
  'TCDC:entire atmosphere': [20, 1],
  'LAND:surface': [21, 0],
};
const QUARTER_DEGREE = latLonGrid({ west: 0, east: 360, south: -90, north: 90 }, 0.25);

interface ModelOptions {
  /** Steps after this time are not published, which keeps a test short. Point forecasts need whole runs. */
  until?: number;
  /** Enlarges the recorded one-degree GFS to the quarter degree of the real feed. */
  fullSize?: boolean;
  folder?: string;
}

/**
 * Recorded model fields, published as every step of recent runs. They come from different days and never move.
 * HRRR's pressure and humidity were not recorded and are GFS's; its dew point and rate are made from its
 * temperature and hourly total; and dust stands in for GEFS-Aerosols' fine particles.
 */
export function recordedModels({
  until = Infinity,
  fullSize,
  folder = recordingPath(''),
}: ModelOptions = {}) {
  const read = (file: string, message = 1) =>
    readMessages(readFileSync(join(folder, `grib/${file}.grib2`)))[message - 1]!.bytes;
  const fromGfs = (parameter: string, geometry?: GridGeometry) => {
    const [message, decimals] = GFS_SET[parameter]!;
    const bytes = read('gfs/20221107.t00z.1p00.f024.surface-set', message);
    return { [parameter]: geometry ? regrid(bytes, geometry, decimals) : bytes };
  };
  const gfs = (): ModelFields =>
    Object.assign(
      {},
      ...Object.keys(GFS_SET).map((name) => fromGfs(name, fullSize ? QUARTER_DEGREE : undefined)),
    );
  const precipitation = () => ({
    'PRATE:surface': convert(read('hrrr/20201214.t00z.f12.apcp', 2), 1 / 3600, 0, 6),
    'CSNOW:surface': read('hrrr/20230722.t06z.f01.cfrzr-constant'),
    'CRAIN:surface': read('hrrr/20230722.t06z.f01.cfrzr-constant'),
  });
  const hrrr = () => {
    const temperature = read('hrrr/20230722.t06z.f01.tmp-surface');
    const [{ geometry }] = readMessages(temperature);
    return {
      ...precipitation(),
      ...fromGfs('RH:2 m above ground', geometry),
      'MSLMA:mean sea level': fromGfs('PRMSL:mean sea level', geometry)['PRMSL:mean sea level']!,
      'VIS:surface': read('hrrr/20231104.t01z.wrfsfcf05.first10', 5),
      'GUST:surface': read('hrrr/20231104.t01z.wrfsfcf05.first10', 9),
      'TMP:2 m above ground': temperature,
      'DPT:2 m above ground': convert(temperature, 1, -6, 1),
      'MASSDEN:8 m above ground': read('hrrr/20260301.t00z.f00.massden8m'),
      'UGRD:10 m above ground': read('hrrr/20261116.t21z.f01.ugrd10m'),
      'VGRD:10 m above ground': read('hrrr/20261116.t21z.f01.vgrd10m'),
      'TCDC:entire atmosphere': read('hrrr/20261117.t05z.f01.tcdc'),
    };
  };
  const dust = read('gefs/20260904.t00z.chem.f000.dust-pm10');
  const fineParticles = read('aqm/20240516.t12z.pm25.conus');

  const isOut = (runAt: number, leadHours: number) => runAt + leadHours * HOUR_MS <= until;
  const publish = (
    files: Parameters<typeof modelFiles>[0],
    fieldsAt: (lead: number, runAt: number) => ModelFields,
  ) => modelFiles(files, (runAt, lead) => (isOut(runAt, lead) ? fieldsAt(lead, runAt) : undefined));
  const quarters = (lead: number) => [45, 30, 15, 0].map((early) => `${lead * 60 - early} min fcst`);
  const aqmHours = (runAt: number) => [...Array(72).keys()].filter((hour) => isOut(runAt, hour));

  // Making fields takes seconds, so each replay does it when it is taken, and not while a server waits.
  return {
    get hrrr() {
      const fields = hrrr();
      return publish('hrrr', (lead) => timed(fields, `${lead} hour fcst`));
    },
    get hrrrQuarterHours() {
      const fields = precipitation();
      return publish('hrrr-15min', (lead) =>
        Object.assign({}, ...quarters(lead).map((time) => timed(fields, time))),
      );
    },
    get gfs() {
      const fields = gfs();
      return publish('gfs', (lead) => timed(fields, `${lead} hour fcst`));
    },
    gefsAerosols: publish('gefs-aerosols', (lead) => ({
      [`PMTF:surface:${lead} hour fcst:aerosol=Total aerosol:aerosol_size <2.5e-06`]: dust,
    })),
    aqm: publish('aqm-pm25', (_, runAt) =>
      Object.fromEntries(aqmHours(runAt).map((hour) => [hour, patchGrib(fineParticles, 4, [19, 4, hour])])),
    ),
  } satisfies Record<string, Replay>;
}
