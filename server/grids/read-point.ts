import type { Coordinates } from '@/core/geo';
import type { PrecipitationKind } from '@/core/precipitation/minutes';
import { blendLevels, fineNamesKind, FULL_WEIGHT } from './fade';
import { createLocator } from './geometry';
import { interpolateLevels, UNKNOWN_LEVEL } from './levels';
import type { FrameRef, ReadAreas } from './plane-reader';
import { PRODUCTS } from './products';
import { KINDS_BY_CODE, LADDERS, type MapVariable, type PlaneName } from './variables';

interface PointQuery<Source extends FrameRef> {
  /** Finest first. */
  stack: Source[];
  variable: MapVariable;
}

interface PointValue<Source extends FrameRef> {
  /** The finest frame that knows the point. */
  frame: Source;
  value: number;
  kind: PrecipitationKind | null;
}

/** The variable's own plane first, then those that say how to show it. */
export function planesToShow(frame: FrameRef, variable: MapVariable): PlaneName[] {
  const planes: PlaneName[] = [variable];
  if (variable === 'precipMmHr' && frame.planes.includes('precipKind')) planes.push('precipKind');
  if (PRODUCTS[frame.product].fadeKm) planes.push('fade');
  return planes;
}

function probe<Source extends FrameRef>(frame: Source, variable: MapVariable, point: Coordinates) {
  const { column, row } = createLocator(frame.geometry).locate(point);
  const area = { left: Math.floor(column), top: Math.floor(row), columns: 2, rows: 2 };
  const [across, down] = [column - area.left, row - area.top];
  const planes = planesToShow(frame, variable);
  const between = (corners: Uint8Array) => interpolateLevels(corners, 0, 2, across, down);

  function read(areas: Uint8Array[]) {
    const levels = areas[0]!;
    const [kinds, fade] = [areas[planes.indexOf('precipKind')], areas[planes.indexOf('fade')]];
    const shares = kinds && KINDS_BY_CODE.map((_, code) => between(kindMask(levels, kinds, code)));
    return {
      frame,
      level: between(levels),
      kind: shares && KINDS_BY_CODE[shares.indexOf(Math.max(...shares))],
      weight: fade ? between(fade) : FULL_WEIGHT,
    };
  }
  return { requests: planes.map((plane) => ({ frame, plane, depth: 0, area })), read };
}

/** Marks the wet cells of one kind. The kind whose mark interpolates highest names the point between cells. */
export function kindMask(levels: Uint8Array, kinds: Uint8Array, code: number): Uint8Array {
  const mask = new Uint8Array(levels.length);
  for (let cell = 0; cell < mask.length; cell++) {
    const level = levels[cell]!;
    if (kinds[cell] === code && level > 0 && level !== UNKNOWN_LEVEL) mask[cell] = FULL_WEIGHT;
  }
  return mask;
}

/** What the map shows at a point, for any number of stacks in one trip to the store. Null is unknown. */
export async function readPoint<Source extends FrameRef>(
  readAreas: ReadAreas,
  queries: PointQuery<Source>[],
  point: Coordinates,
): Promise<(PointValue<Source> | null)[]> {
  const probes = queries.map(({ stack, variable }) =>
    stack
      .filter(({ geometry }) => createLocator(geometry).cellAt(point))
      .map((frame) => probe(frame, variable, point)),
  );
  const areas = await readAreas(probes.flat().flatMap(({ requests }) => requests));
  return queries.map(({ variable }, index) => {
    const known = probes[index]!.map(({ requests, read }) => read(areas.splice(0, requests.length))).filter(
      ({ level }) => level !== UNKNOWN_LEVEL,
    );
    if (known.length === 0) return null;
    const { frame, level, kind } = known.reduceRight((coarse, fine) => ({
      ...fine,
      level: blendLevels(fine.level, coarse.level, fine.weight),
      kind: fineNamesKind(fine.level, coarse.level, fine.weight) ? fine.kind : coarse.kind,
    }));
    return { frame, value: LADDERS[variable].values[level]!, kind: (level > 0 && kind) || null };
  });
}
