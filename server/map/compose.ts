import { blendLevels, fineNamesKind, FULL_WEIGHT } from '@/server/grids/fade';
import { hasLevel, hasUnknown, isUniform, UNKNOWN_LEVEL } from '@/server/grids/levels';
import type { FrameRef, ReadAreas } from '@/server/grids/plane-reader';
import { isRadar } from '@/server/grids/products';
import { kindMask, planesToShow } from '@/server/grids/read-point';
import { KIND_CODES, type MapVariable } from '@/server/grids/variables';
import { meshOver, type Mesh } from './mesh';
import { resample } from './resample';
import type { View } from './view';

/** A variable's level at each pixel of a view. */
export interface Picture {
  levels: Uint8Array;
  /** Absent when all that falls is rain. */
  kinds?: Uint8Array;
}

const isAll = (levels: Uint8Array, level: number) => levels[0] === level && isUniform(levels);

function resampleKinds(levels: Uint8Array, codes: Uint8Array, mesh: Mesh, size: number) {
  const frozen = [KIND_CODES.snow, KIND_CODES.mixed].filter((code) => hasLevel(codes, code));
  if (frozen.length === 0) return undefined;
  const shareOf = (code: number) => resample(kindMask(levels, codes, code), mesh, size);
  const kinds = new Uint8Array(size * size);
  const largest = shareOf(KIND_CODES.rain);
  for (const code of frozen) {
    const shares = shareOf(code);
    for (let pixel = 0; pixel < kinds.length; pixel++) {
      if (shares[pixel]! <= largest[pixel]!) continue;
      largest[pixel] = shares[pixel]!;
      kinds[pixel] = code;
    }
  }
  return kinds;
}

/** `weights` are absent where the frame hides all beneath it. */
async function drawFrame(readAreas: ReadAreas, frame: FrameRef, variable: MapVariable, view: View) {
  const mesh = meshOver(frame, view);
  if (!mesh) return null;
  const planes = planesToShow(frame, variable);
  const areas = await readAreas(
    planes.map((plane) => ({ frame, plane, depth: mesh.depth, area: mesh.area })),
  );
  const [levels, codes, fade] = [
    areas[0]!,
    areas[planes.indexOf('precipKind')],
    areas[planes.indexOf('fade')],
  ];
  if (isAll(levels, UNKNOWN_LEVEL)) return null;
  return {
    levels: resample(levels, mesh, view.size),
    kinds: codes && resampleKinds(levels, codes, mesh, view.size),
    weights: fade && !isAll(fade, FULL_WEIGHT) ? resample(fade, mesh, view.size) : undefined,
  };
}

function layOver(fine: Picture, weights: Uint8Array | undefined, coarse: Picture): Picture {
  const { levels } = fine;
  const kinds = fine.kinds ?? (coarse.kinds && new Uint8Array(levels.length));
  for (let pixel = 0; pixel < levels.length; pixel++) {
    const level = levels[pixel]!;
    const beneath = coarse.levels[pixel]!;
    const weight = weights ? weights[pixel]! : FULL_WEIGHT;
    levels[pixel] = blendLevels(level, beneath, weight);
    if (kinds && !fineNamesKind(level, beneath, weight))
      kinds[pixel] = coarse.kinds?.[pixel] ?? KIND_CODES.rain;
  }
  return { levels, kinds };
}

/** Lays a stack of frames, finest first, over one another. It reads no deeper than it must. */
export async function compose(
  readAreas: ReadAreas,
  [frame, ...coarser]: FrameRef[],
  variable: MapVariable,
  view: View,
): Promise<Picture> {
  if (!frame) return { levels: new Uint8Array(view.size ** 2).fill(UNKNOWN_LEVEL) };
  const top = await drawFrame(readAreas, frame, variable, view);
  if (top && (coarser.length === 0 || !(top.weights || hasUnknown(top.levels)))) return top;
  const beneath = await compose(readAreas, coarser, variable, view);
  return top ? layOver(top, top.weights, beneath) : beneath;
}

/** Also gives `coverage`, which is unknown wherever the picture is, and beyond radar in a radar picture. */
export async function composeWithCoverage(
  readAreas: ReadAreas,
  stack: FrameRef[],
  variable: MapVariable,
  view: View,
): Promise<Picture & { coverage: Uint8Array }> {
  const [radar, rest] = [stack.filter(isRadar), stack.filter((frame) => !isRadar(frame))];
  const top = await compose(readAreas, radar.length > 0 ? radar : rest, variable, view);
  if (radar.length === 0 || rest.length === 0 || !hasUnknown(top.levels))
    return { ...top, coverage: top.levels };
  const coverage = top.levels.slice();
  return { ...layOver(top, undefined, await compose(readAreas, rest, variable, view)), coverage };
}
