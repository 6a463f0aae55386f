import { isDeepStrictEqual } from 'node:util';
import { readMessages, type GribMessage } from '@/server/grib/messages';
import { decodeLevels, decodeValues } from '@/server/grib/values';
import { cellsAtLevel, UNKNOWN_LEVEL } from '@/server/grids/levels';
import type { EncodedStep, GridStep } from '@/server/grids/source';
import { KIND_CODES, LADDERS } from '@/server/grids/variables';
import { turnToTrueNorth } from '@/server/grids/wind';
import { MODEL_FIELDS, type ModelField, type ModelFieldName } from './model-fields';

const SNOW_FLAG = 3;
const HAIL_FLAG = 7;

/** Hail echoes far more strongly than the rain in it, so it counts as 53 dBZ at most, by Z = 200 R^1.6. */
const HAIL_CAP_MM_HR = (10 ** (53 / 10) / 200) ** (1 / 1.6);

/** Negative rates are codes: -3 for no coverage and -1 for missing. Neither is dry. */
const levelOfRate = (rate: number) => (rate < -0.5 ? UNKNOWN_LEVEL : LADDERS.precipMmHr.levelOf(rate));

function kindOfFlag(flag: number): number {
  if (Math.round(flag) === HAIL_FLAG) return HAIL_FLAG;
  return Math.round(flag) === SNOW_FLAG ? KIND_CODES.snow : KIND_CODES.rain;
}

function decodeRadar(rate: GribMessage, flag: GribMessage | undefined): GridStep {
  const precipMmHr = decodeLevels(rate, levelOfRate);
  if (!flag) return { geometry: rate.geometry, planes: { precipMmHr } };
  const precipKind = decodeLevels(flag, kindOfFlag);
  const cap = levelOfRate(HAIL_CAP_MM_HR);
  for (const cell of cellsAtLevel(precipKind, HAIL_FLAG)) {
    precipKind[cell] = KIND_CODES.rain;
    if (precipMmHr[cell] !== UNKNOWN_LEVEL) precipMmHr[cell] = Math.min(precipMmHr[cell]!, cap);
  }
  return { geometry: rate.geometry, planes: { precipMmHr, precipKind } };
}

function kindsFromFlags(snow: Float32Array, rain: Float32Array, icy: Float32Array[]): Float32Array {
  const kinds = new Float32Array(snow.length);
  for (let cell = 0; cell < kinds.length; cell++) {
    if (snow[cell]! >= 0.5) kinds[cell] = rain[cell]! >= 0.5 ? KIND_CODES.mixed : KIND_CODES.snow;
  }
  for (const flags of icy) {
    for (let cell = 0; cell < kinds.length; cell++) if (flags[cell]! >= 0.5) kinds[cell] = KIND_CODES.mixed;
  }
  return kinds;
}

function decodeModel(messages: Map<string, GribMessage>, { geometry }: GribMessage): GridStep {
  const decoded: Partial<Record<ModelFieldName, Float32Array>> = {};
  for (const [name, message] of messages as Map<ModelFieldName, GribMessage>) {
    const { factor, offset }: ModelField = MODEL_FIELDS[name];
    decoded[name] = decodeValues(message, factor, offset);
  }
  const { isRain, isSnow, isSleet, isFreezingRain, ...fields } = decoded;
  if (fields.windEastKph && fields.windNorthKph && messages.get('windEastKph')?.windsFollowGrid) {
    turnToTrueNorth(fields.windEastKph, fields.windNorthKph, geometry);
  }
  if (!isSnow || !isRain) return { geometry, fields };
  const icy = [isSleet, isFreezingRain].filter((flags) => flags !== undefined);
  return { geometry, fields: { ...fields, precipKind: kindsFromFlags(isSnow, isRain, icy) } };
}

/** NOAA's messages as our variables, in our units. Heavy work, for a worker thread. */
export function decodeNoaaStep(step: EncodedStep): GridStep {
  const messages = new Map(
    Object.entries(step.messages).map(([name, bytes]) => [name, readMessages(bytes)[0]]),
  );
  const [first, ...others] = messages.values();
  if (!first) throw new Error('The step holds no fields');
  const extent = ({ geometry }: GribMessage) => [geometry.columns, geometry.rows, geometry.rowStep > 0];
  if (!others.every((message) => isDeepStrictEqual(extent(message), extent(first)))) {
    throw new Error("The step's fields lie on different grids");
  }
  return step.format === 'radar' ? decodeRadar(first, messages.get('flag')) : decodeModel(messages, first);
}
