import * as z from 'zod';
import { CONDITIONS, type ConditionId } from '@/core/forecast/conditions';
import { isPlausible, METRIC_IDS, tidy } from '@/core/forecast/metrics';
import { latitudeSchema, longitudeSchema } from '@/core/geo';
import { KM_PER_MILE, KPH_PER_KNOT, MM_PER_INCH } from '@/core/units/factors';
import { numberCell, readCsv, type Parsed } from '@/server/forecast/parsing';
import type { StationReport } from '@/server/forecast/source';

const MB_PER_INCH = 33.8639;
/** How the file spells a trace of precipitation. */
const TRACE_INCHES = 0.005;
/** Higher up, an altimeter setting is no longer the pressure at sea level. */
const ALTIMETER_SERVES_UP_TO_M = 100;
/** How close a sound station's two pressures still are. */
const AGREEING = { upToM: 1000, withinMb: 20 };

const CLOUD_PCT: Record<string, number> = { FEW: 19, SCT: 44, BKN: 75, OVC: 100, OVX: 100 };

/** The first that matches names a report's weather. */
const WEATHER: [RegExp, ConditionId][] = [
  [/FZ(RA|DZ)/, 'freezingRain'],
  [/PL|(RA|DZ).*SN|SN.*(RA|DZ)/, 'wintryMix'],
  [/\+\S*SN/, 'heavySnow'],
  [/-\S*SN|SG/, 'lightSnow'],
  [/SN/, 'snow'],
  [/TS|GR/, 'thunderstorm'],
  [/\+\S*RA/, 'heavyRain'],
  [/-\S*RA/, 'lightRain'],
  [/RA/, 'rain'],
  [/DZ/, 'drizzle'],
  [/GS/, 'wintryMix'],
  [/FG/, 'fog'],
  [/FU/, 'smoke'],
  [/HZ|DU|SA|SS/, 'haze'],
];
/** Weather in the vicinity, in patches, or only lifted by the wind. The rain of VCTSRA is overhead. */
const NOT_OVERHEAD = /VCTS|\b(VC|MI|BC|PR|BL|DR)\S+/g;
/** An automatic station whose weather sensor is blank, out of order or absent. */
const WEATHER_UNOBSERVED = / \/\/ |\bPWINO\b|\bAUTO\b.*\bAO1\b/;
const NEAR_FREEZING_C = 3;
/** The file leaves its column blank for a visibility of nought. */
const NO_VISIBILITY = / 0SM |(KT|MPS) 0000 /;

const rowSchema = z.object({
  raw_text: z.string().default(''),
  station_id: z.string().min(1),
  observation_time: z.iso.datetime(),
  latitude: numberCell.pipe(latitudeSchema),
  longitude: numberCell.pipe(longitudeSchema),
  elevation_m: numberCell,
  temp_c: numberCell,
  dewpoint_c: numberCell,
  wind_dir_degrees: numberCell,
  wind_speed_kt: numberCell,
  wind_gust_kt: numberCell,
  visibility_statute_mi: numberCell,
  altim_in_hg: numberCell,
  sea_level_pressure_mb: numberCell,
  precip_in: numberCell,
  wx_string: z.string().default(''),
  sky_cover: z.array(z.string()).catch([]),
});
type Row = z.output<typeof rowSchema>;

function weatherCode({ wx_string, raw_text, temp_c = NaN }: Row): StationReport['condCode'] {
  const unidentified = Math.abs(temp_c) <= NEAR_FREEZING_C ? 'RASN' : temp_c < 0 ? 'SN' : 'RA';
  const overhead = wx_string.replace(NOT_OVERHEAD, '').replace('FZUP', 'FZRA').replace('UP', unidentified);
  const id = WEATHER.find(([pattern]) => pattern.test(overhead))?.[1];
  if (id) return CONDITIONS[id].code;
  return WEATHER_UNOBSERVED.test(raw_text) ? undefined : null;
}

/** The columns leave out a clear sky, a fifth layer and one of unknown height, so the raw report is read too. */
function cloudPct({ sky_cover, raw_text }: Row): number | undefined {
  const [observed = ''] = raw_text.split(/ (?:RMK|TEMPO|BECMG|INTER|FM\d+) /);
  const written = observed.match(/\b(FEW|SCT|BKN|OVC)(?=[\d/]{3})/g) ?? [];
  const layers = [...sky_cover, ...written].flatMap((cover) => CLOUD_PCT[cover] ?? []);
  if (layers.length > 0) return Math.max(...layers);
  return /\b(CLR|SKC|NCD)\b/.test(raw_text) ? 0 : undefined;
}

/** Only the routine report before the hour covers a whole hour. A working gauge says nothing when it is dry. */
function pastHourMm({ raw_text, observation_time, precip_in, wx_string }: Row): number | undefined {
  if (raw_text.startsWith('SPECI') || new Date(observation_time).getUTCMinutes() < 45) return undefined;
  if (precip_in !== undefined) return precip_in <= TRACE_INCHES ? 0.01 : precip_in * MM_PER_INCH;
  const hasGauge = /\bAO2A?\b/.test(raw_text) && !/\bPNO\b/.test(raw_text);
  return hasGauge && !/RA|SN|DZ|PL|UP/.test(wx_string) ? 0 : undefined;
}

function pressureMb({ sea_level_pressure_mb: statedMb, altim_in_hg = NaN }: Row, elevationM: number) {
  const altimeterMb = altim_in_hg * MB_PER_INCH;
  const isGarbled =
    elevationM < AGREEING.upToM && Math.abs((statedMb ?? NaN) - altimeterMb) > AGREEING.withinMb;
  if (statedMb !== undefined && !isGarbled) return statedMb;
  return elevationM <= ALTIMETER_SERVES_UP_TO_M ? altimeterMb : undefined;
}

function asReport(row: Row): StationReport {
  const elevationM = row.elevation_m !== undefined && row.elevation_m < 9000 ? row.elevation_m : null;
  const read: StationReport['values'] = {
    tempC: row.temp_c,
    dewC: row.dewpoint_c,
    // North is 360; 0 means calm or variable.
    windDeg: row.wind_dir_degrees || undefined,
    windKph: (row.wind_speed_kt ?? NaN) * KPH_PER_KNOT,
    gustKph: (row.wind_gust_kt ?? NaN) * KPH_PER_KNOT,
    visKm: (row.visibility_statute_mi ?? (NO_VISIBILITY.test(row.raw_text) ? 0 : NaN)) * KM_PER_MILE,
    pressureMb: pressureMb(row, elevationM ?? Infinity),
    cloud: cloudPct(row),
    precipMm: pastHourMm(row),
  };
  const sound = METRIC_IDS.filter((metric) => isPlausible(metric, read[metric] ?? NaN));
  return {
    id: row.station_id,
    name: row.station_id,
    lat: row.latitude,
    lon: row.longitude,
    observedAt: Date.parse(row.observation_time),
    elevationM,
    values: Object.fromEntries(sound.map((metric) => [metric, tidy(metric, read[metric] ?? null)])),
    condCode: weatherCode(row),
  };
}

/** Reads the world's latest METARs. Each is named by its id. */
export const readReports = (csv: Buffer): Promise<Parsed<StationReport[]>> =>
  readCsv(csv, rowSchema.transform(asReport));
