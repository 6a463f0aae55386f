import { MAP_FIELDS, type FieldId } from '@/core/map/layers';
import { WET_MM_HR } from '@/core/precipitation/minutes';
import { parseHex, rgbaAt, type ColorScale, type Rgba } from '@/core/scales/scale';
import { SCALES } from '@/core/scales/scales';
import { UNKNOWN_LEVEL } from '@/server/grids/levels';
import { KINDS_BY_CODE, LADDERS } from '@/server/grids/variables';
import { NO_DATA_HATCH } from '@/theme/weather-tiles';
import { LAYER_VARIABLES } from './layer-variables';
import { paletteChunks } from './png';

export interface Palette {
  /** The colour index of each level, in a run of 256 for each kind of precipitation. */
  indices: Uint8Array;
  /** Absent when unknown areas are left clear. */
  hatchIndex?: number;
  chunks: Buffer;
}

const CLEAR: Rgba = [0, 0, 0, 0];

/** Each ramp gives the colour of a level. */
export function createPalette(ramps: ((level: number) => Rgba)[], hatch?: Rgba): Palette {
  const colors = [CLEAR];
  function indexOf(color: Rgba): number {
    const known =
      color[3] === 0 ? 0 : colors.findIndex((other) => other.every((part, at) => part === color[at]));
    return known < 0 ? colors.push(color) - 1 : known;
  }
  const hatchIndex = hatch && indexOf(hatch);
  const indices = new Uint8Array(256 * ramps.length).map((_, at) =>
    at % 256 === UNKNOWN_LEVEL ? 0 : indexOf(ramps[at >> 8]!(at % 256)),
  );
  if (colors.length > 256) throw new RangeError(`A PNG palette cannot hold ${colors.length} colours`);
  return { indices, hatchIndex, chunks: paletteChunks(colors) };
}

/** Three kinds share one palette, so three levels share a colour. */
function precipitationRamp(scale: ColorScale) {
  const { values, levelOf } = LADDERS.precipMmHr;
  const wet = levelOf(WET_MM_HR);
  return (level: number): Rgba => {
    const shown = wet + 3 * Math.floor((level - wet) / 3);
    if (shown >= wet) return rgbaAt(scale, values[shown]!);
    // The lightest rain fades out halfway to a dry cell, instead of shrinking to the centres of its cells.
    const [red, green, blue, alpha] = rgbaAt(scale, WET_MM_HR);
    return [red, green, blue, Math.max(0, Math.round(alpha * ((2 * shown) / wet - 1)))];
  };
}

function layerPalette(layer: FieldId): Palette {
  const { values } = LADDERS[LAYER_VARIABLES[layer]];
  const ramps =
    layer === 'precipitation'
      ? KINDS_BY_CODE.map((kind) => precipitationRamp(SCALES[kind]))
      : [(level: number) => rgbaAt(SCALES[MAP_FIELDS[layer].scales[0]], values[level]!)];
  return createPalette(ramps, parseHex(NO_DATA_HATCH));
}

const palettes: Partial<Record<FieldId, Palette>> = {};

export const paletteOf = (layer: FieldId): Palette => (palettes[layer] ??= layerPalette(layer));
