import { gzipSync } from 'node:zlib';
import { toIso } from '@/core/time';
import type { Replay } from './feed-mirror';

interface RadarFrame {
  time: number;
  rate(): Buffer;
  flag?(): Buffer;
}

const digitsOf = (time: number) => toIso(time).replace(/\D/g, '');

/** MRMS's bucket, holding these frames of a region. */
export function radarBucket(frames: () => RadarFrame[], folder = 'CONUS'): Replay {
  const keyOf = (mosaic: string, time: number) => {
    const [day, clock] = [digitsOf(time).slice(0, 8), digitsOf(time).slice(8, 14)];
    return `${folder}/${mosaic}_00.00/${day}/MRMS_${mosaic}_00.00_${day}-${clock}.grib2.gz`;
  };
  return ({ url }) => {
    if (url.host !== 'noaa-mrms-pds.s3.amazonaws.com') return undefined;
    const prefix = url.searchParams.get('prefix');
    if (prefix) {
      const contents = frames()
        .map(({ time }) => keyOf('PrecipRate', time))
        .filter((key) => key.startsWith(prefix) && key > (url.searchParams.get('start-after') ?? ''))
        .map((key) => `<Contents><Key>${key}</Key></Contents>`);
      return { body: `<ListBucketResult>${contents.join('')}</ListBucketResult>` };
    }
    for (const { time, rate, flag } of frames()) {
      const read = { [`/${keyOf('PrecipRate', time)}`]: rate, [`/${keyOf('PrecipFlag', time)}`]: flag }[
        url.pathname
      ];
      if (read) return { body: gzipSync(read(), { level: 0 }) };
    }
    return undefined;
  };
}

/** A file's messages, by all that its inventory says of each after the cycle. */
export type ModelFields = Record<string, Buffer>;

const FILE_PATTERNS = {
  hrrr: /^noaa-hrrr-bdp-pds\.s3\.amazonaws\.com\/hrrr\.(\d{8})\/conus\/hrrr\.t(\d\d)z\.wrfsfcf(\d\d)\.grib2$/,
  'hrrr-15min':
    /^noaa-hrrr-bdp-pds\.s3\.amazonaws\.com\/hrrr\.(\d{8})\/conus\/hrrr\.t(\d\d)z\.wrfsubhf(\d\d)\.grib2$/,
  'hrrr-on-nomads':
    /^nomads\.ncep\.noaa\.gov\/pub\/data\/nccf\/com\/hrrr\/prod\/hrrr\.(\d{8})\/conus\/hrrr\.t(\d\d)z\.wrfsfcf(\d\d)\.grib2$/,
  gfs: /^noaa-gfs-bdp-pds\.s3\.amazonaws\.com\/gfs\.(\d{8})\/(\d\d)\/atmos\/gfs\.t\2z\.pgrb2\.0p25\.f(\d{3})$/,
  'gfs-uv':
    /^noaa-gfs-bdp-pds\.s3\.amazonaws\.com\/gfs\.(\d{8})\/(\d\d)\/atmos\/gfs\.t\2z\.pgrb2b\.0p25\.f(\d{3})$/,
  'gefs-aerosols':
    /^noaa-gefs-pds\.s3\.amazonaws\.com\/gefs\.(\d{8})\/(\d\d)\/chem\/pgrb2ap25\/gefs\.chem\.t\2z\.a2d_0p25\.f(\d{3})\.grib2$/,
  'aqm-pm25':
    /^noaa-nws-naqfc-pds\.s3\.amazonaws\.com\/AQMv7\/CS\/(\d{8})\/(\d\d)\/aqm\.t\2z\.ave_1hr_pm25\.\1\.227\.grib2$/,
  'aqm-ozone':
    /^noaa-nws-naqfc-pds\.s3\.amazonaws\.com\/AQMv7\/CS\/(\d{8})\/(\d\d)\/aqm\.t\2z\.ave_1hr_o3_bc\.\1\.227\.grib2$/,
};

function inventoryOf(fields: ModelFields, runAt: number): string {
  let offset = 0;
  const lines = Object.entries(fields).map(([description, { length }], index) => {
    offset += length;
    return `${index + 1}:${offset - length}:d=${digitsOf(runAt).slice(0, 10)}:${description}:\n`;
  });
  return lines.join('');
}

/** A model's files and their inventories. `fieldsOf` gives nothing for a file that is not published. */
export function modelFiles(
  files: keyof typeof FILE_PATTERNS,
  fieldsOf: (runAt: number, leadHours: number) => ModelFields | undefined,
): Replay {
  return ({ url }) => {
    const [, day, cycle, lead = 0] =
      FILE_PATTERNS[files].exec(url.host + url.pathname.replace(/\.idx$/, '')) ?? [];
    if (!day) return undefined;
    const runAt = Date.parse(`${day.slice(0, 4)}-${day.slice(4, 6)}-${day.slice(6)}T${cycle}:00Z`);
    const fields = fieldsOf(runAt, Number(lead));
    if (!fields) return undefined;
    return {
      body: url.pathname.endsWith('.idx') ? inventoryOf(fields, runAt) : Buffer.concat(Object.values(fields)),
    };
  };
}

/** Adds a step's time, such as "6 hour fcst", to each field's name and level. */
export const timed = (fields: ModelFields, time: string): ModelFields =>
  Object.fromEntries(Object.entries(fields).map(([parameter, bytes]) => [`${parameter}:${time}`, bytes]));
