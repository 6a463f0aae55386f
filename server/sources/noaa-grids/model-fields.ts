import type { WantedField } from './inventory';

export interface ModelField {
  /** Its name and level in an inventory. */
  parameter: string;
  /** What follows them, where that is not simply the step's time. */
  timing?(time: string, leadHours: number): RegExp;
  /** Our value is the model's × `factor` + `offset`. */
  factor?: number;
  offset?: number;
  /** A step is whole without it. */
  isOptional?: boolean;
}

const KELVIN = { offset: -273.15 };
const METRES_A_SECOND = { factor: 3.6 };

/** Pirate Weather's fit of the UV index to GFS's downward UV-B, in W/m². */
const UV_INDEX_PER_UVB = 0.47;

/** The fields that we take from NOAA's models, by the variable that each gives. */
export const MODEL_FIELDS = {
  tempC: { parameter: 'TMP:2 m above ground', ...KELVIN },
  dewC: { parameter: 'DPT:2 m above ground', ...KELVIN },
  humidity: { parameter: 'RH:2 m above ground' },
  cloud: { parameter: 'TCDC:entire atmosphere' },
  pressureMb: { parameter: 'PRMSL:mean sea level', factor: 0.01 },
  windEastKph: { parameter: 'UGRD:10 m above ground', ...METRES_A_SECOND },
  windNorthKph: { parameter: 'VGRD:10 m above ground', ...METRES_A_SECOND },
  gustKph: { parameter: 'GUST:surface', ...METRES_A_SECOND },
  visKm: { parameter: 'VIS:surface', factor: 0.001 },
  precipMmHr: { parameter: 'PRATE:surface', factor: 3600 },
  precipTotalMm: {
    parameter: 'APCP:surface',
    timing: (_, hours) => new RegExp(`^0-(${hours} hour|${hours / 24} day) acc fcst$`),
    isOptional: true,
  },
  isRain: { parameter: 'CRAIN:surface' },
  isSnow: { parameter: 'CSNOW:surface' },
  isSleet: { parameter: 'CICEP:surface', isOptional: true },
  isFreezingRain: { parameter: 'CFRZR:surface', isOptional: true },
  smokeUgM3: { parameter: 'MASSDEN:8 m above ground', factor: 1e9, isOptional: true },
  uvMean: { parameter: 'DUVB:surface', timing: () => / fcst$/, factor: UV_INDEX_PER_UVB, isOptional: true },
  pm25: {
    parameter: 'PMTF:surface',
    timing: (time) => new RegExp(`^${time}:aerosol=Total aerosol:aerosol_size <2.5e-06$`),
  },
  ozonePpb: { parameter: 'OZCON:1 sigma level' },
  terrainM: { parameter: 'HGT:surface', isOptional: true },
  land: { parameter: 'LAND:surface', isOptional: true },
} satisfies Record<string, ModelField>;

export type ModelFieldName = keyof typeof MODEL_FIELDS;

/** `time` is the inventory's word for the step, such as "6 hour fcst". */
export function wantedField(
  name: ModelFieldName,
  time: string,
  leadHours: number,
  spelling?: string,
): WantedField {
  const { parameter, timing, isOptional }: ModelField = MODEL_FIELDS[name];
  const start = `${spelling ?? parameter}:`;
  const rest = timing?.(time, leadHours) ?? new RegExp(`^${time}$`);
  return {
    name,
    isOptional,
    matches: (description) => description.startsWith(start) && rest.test(description.slice(start.length)),
  };
}
