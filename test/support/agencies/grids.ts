import { floorTo, HOUR_MS, MINUTE_MS, type Clock } from '@/core/time';
import { latLonGrid, type GridGeometry } from '@/server/grids/geometry';
import { coarseGlobe, coarseHrrrGrid, paint } from '@/test/grids/samples';
import type { Replay } from '@/test/support/feed-mirror';
import { writeGrib } from '@/test/support/grib-writer';
import { modelFiles, radarBucket, timed, type ModelFields } from '@/test/support/noaa-mirror';

const RADAR_STEP_MS = 10 * MINUTE_MS;
const AROUND_HOME = latLonGrid({ west: -108, east: -102, south: 37, north: 42 }, 0.04);

/** Rain everywhere, in showers that drift east. */
function showersAt(timeMs: number, geometry = AROUND_HOME): Buffer {
  const driftDeg = (0.4 * timeMs) / HOUR_MS;
  const values = paint(
    geometry,
    ({ lat, lon }) => 6 + 4 * Math.sin(7 * (lon - driftDeg)) * Math.sin(9 * lat),
  );
  return writeGrib({ geometry, values, decimals: 1, packing: 'png' });
}

/** The last four frames. */
export const radarFeed = (clock: Clock): Replay =>
  radarBucket(() =>
    [3, 2, 1, 0].map((stepsAgo) => {
      const time = floorTo(clock.now(), MINUTE_MS) - stepsAgo * RADAR_STEP_MS;
      return { time, rate: () => showersAt(time) };
    }),
  );

const SURFACE = {
  'HGT:surface': 1600,
  'TMP:2 m above ground': 291,
  'DPT:2 m above ground': 281,
  'RH:2 m above ground': 52,
  'UGRD:10 m above ground': 5,
  'VGRD:10 m above ground': 2,
  'GUST:surface': 9,
  'VIS:surface': 12_000,
  'TCDC:entire atmosphere': 80,
  'PRATE:surface': 0.0005,
  'CSNOW:surface': 0,
  'CRAIN:surface': 1,
  'LAND:surface': 1,
};

const fieldsOn = (geometry: GridGeometry, weather: Record<string, number>, leadHours = 0): ModelFields =>
  Object.fromEntries(
    Object.entries(weather).map(([name, value]) => [
      name,
      writeGrib({ geometry, values: paint(geometry, value), decimals: value < 1 ? 9 : 0, leadHours }),
    ]),
  );

/** Every model on a coarse grid, with steady rain. Point forecasts need whole runs; fewer hours are quicker. */
export function modelFeeds(clock: Clock, hoursAhead = Infinity): Replay[] {
  const hrrr = fieldsOn(coarseHrrrGrid, {
    'MSLMA:mean sea level': 101_000,
    'MASSDEN:8 m above ground': 4e-9,
    ...SURFACE,
  });
  const gfs = fieldsOn(coarseGlobe, { 'PRMSL:mean sea level': 101_000, ...SURFACE });
  const isOut = (runAt: number, lead: number) =>
    runAt <= clock.now() && runAt + (lead - hoursAhead) * HOUR_MS <= clock.now();
  const publish = (
    files: Parameters<typeof modelFiles>[0],
    fieldsAt: (lead: number, runAt: number) => ModelFields[],
  ) =>
    modelFiles(files, (runAt, lead) =>
      isOut(runAt, lead) ? Object.assign({}, ...fieldsAt(lead, runAt)) : undefined,
    );
  const everywhere = (name: string, value: number, lead?: number) =>
    fieldsOn(coarseGlobe, { [name]: value }, lead);

  return [
    publish('hrrr', (lead) => [timed(hrrr, `${lead} hour fcst`)]),
    publish('hrrr-15min', (lead) =>
      [45, 30, 15, 0].map((early) => timed(hrrr, `${lead * 60 - early} min fcst`)),
    ),
    publish('gfs', (lead) => [timed(gfs, `${lead} hour fcst`)]),
    publish('gfs-uv', (lead) => [
      everywhere(`DUVB:surface:${floorTo(lead - 1, 6)}-${lead} hour ave fcst`, 2),
    ]),
    publish('gefs-aerosols', (lead) => [
      everywhere(`PMTF:surface:${lead} hour fcst:aerosol=Total aerosol:aerosol_size <2.5e-06`, 5),
    ]),
    publish('aqm-pm25', (_, runAt) =>
      [...Array(72).keys()]
        .filter((hour) => isOut(runAt, hour))
        .map((hour) => everywhere(`${hour}`, 5, hour)),
    ),
  ];
}
