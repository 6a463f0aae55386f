import { MINUTE_MS } from '@/core/time';
import { createLocator, type GridGeometry } from '@/server/grids/geometry';
import { UNKNOWN_LEVEL } from '@/server/grids/levels';
import type { Pack } from '@/server/grids/pack';
import { packFrame, type PackedFrame } from '@/server/grids/packed-frame';
import { unpackPlane } from '@/server/grids/plane';
import { highestCode } from '@/server/grids/pyramid';
import { KIND_CODES } from '@/server/grids/variables';
import { FUTURE_LEADS_MIN, withoutRepeats } from './history';
import { buildField } from './kernels/field';
import { fadeIntoModel, modelShareAt, unseenStretches } from './kernels/handover';
import { enlarge, mapKinds, type KindReport } from './kernels/kinds';
import { flatMesh, moveMesh, type Mesh } from './kernels/mesh';
import { pyramidOf, rasterOf, reshaped, strideFor, type Levels } from './kernels/raster';
import { surveyTiles } from './kernels/tiles';
import { futureFrames, warp } from './kernels/warp';
import { kmPerCellOf, packRun, placeOn, positionOn, type PackedRun } from './run';

export interface InputFrame {
  validAt: number;
  geometry: GridGeometry;
  rates: Pack;
  kinds?: Pack;
}

export interface NowcastTask {
  /** Newest first. */
  radar: InputFrame[];
  /** The model's frame for each lead time that has one, earliest first. */
  model: Map<number, InputFrame>;
}

export interface NowcastResult {
  run: PackedRun;
  frames: PackedFrame[];
}

const KIND_CELL_KM = 4;
/** As far as an echo travels in two hours. */
const KIND_REACH_KM = 300;
const MODEL_TILE = 4;

const unpack = (pack: Pack, geometry: GridGeometry): Levels =>
  rasterOf({ ...geometry, stride: 1 }, unpackPlane(pack, geometry));

/** Null when the newest frame only repeats an earlier one. */
export default function runNowcast({ radar, model }: NowcastTask): NowcastResult | null {
  const { validAt: observedAt, geometry } = radar[0]!;
  const history = withoutRepeats(
    radar.map(({ validAt, rates }) => ({ validAt, levels: unpackPlane(rates, geometry) })),
  );
  if (history[0]?.validAt !== observedAt) return null;
  const field = buildField(history, geometry, kmPerCellOf(geometry));
  const { levels: seen, tiles } = field.stages[0]!;

  const modelFrames = [...model.values()];
  const [flagged, present, later] = [
    radar.find(({ kinds }) => kinds),
    modelFrames[0],
    modelFrames.at(-1),
  ].map((frame) => frame?.kinds && reportKinds(frame, frame.kinds, geometry));
  // Radar flags only rain or snow, so the model's sleet and ice come before it.
  const icy = present && { ...present, only: KIND_CODES.mixed };
  const kindShape = reshaped(seen, strideFor(KIND_CELL_KM, field.kmPerCell));
  const kinds = mapKinds(
    kindShape,
    [icy, flagged, present, later].flatMap((report) => report ?? []),
    KIND_REACH_KM / (kindShape.stride * field.kmPerCell),
  );
  const kindPlane = packFrame(observedAt, geometry, { precipKind: enlarge(kinds, seen) }).planes;

  const regrid = createRegridder(geometry, tiles.stride);
  const unseen = unseenStretches(seen.values);
  // Each frame is packed before the next is drawn over it.
  const canvas = new Uint8Array(seen.values.length);
  const frames = Array.from(futureFrames(field, FUTURE_LEADS_MIN, canvas), ({ leadMin, levels }) => {
    const modelFrame = model.get(leadMin);
    const modelShare = modelShareAt(leadMin);
    if (modelFrame && modelShare > 0) fadeIntoModel(levels, regrid(modelFrame), modelShare);
    for (const [from, to] of unseen) levels.fill(UNKNOWN_LEVEL, from, to);
    const frame = packFrame(observedAt + leadMin * MINUTE_MS, geometry, { precipMmHr: levels });
    return { ...frame, planes: { ...frame.planes, ...kindPlane } };
  });
  return { run: packRun({ observedAt, geometry, field, kinds }), frames };
}

function reportKinds({ rates, geometry }: InputFrame, kinds: Pack, radarGeometry: GridGeometry): KindReport {
  const [own, radar] = [createLocator(geometry), createLocator(radarGeometry)];
  const stride = strideFor(KIND_CELL_KM, kmPerCellOf(geometry));
  return {
    rates: pyramidOf(unpack(rates, geometry))(stride),
    kinds: pyramidOf(unpack(kinds, geometry), highestCode)(stride).values,
    positionOf: (column, row) =>
      positionOn(radar, placeOn(own, (column + 0.5) * stride, (row + 0.5) * stride)),
  };
}

/** Redraws a model's rates on the radar's grid. */
function createRegridder(radarGeometry: GridGeometry, tileStride: number) {
  const radar = createLocator(radarGeometry);
  const meshes: Record<string, Mesh> = {};
  const canvas = new Uint8Array(radarGeometry.columns * radarGeometry.rows);
  return ({ rates, geometry }: InputFrame): Uint8Array => {
    const locator = createLocator(geometry);
    const mesh = (meshes[JSON.stringify(geometry)] ??= moveMesh(flatMesh(radarGeometry, tileStride), (x, y) =>
      positionOn(locator, placeOn(radar, x, y)),
    ));
    const levels = unpack(rates, geometry);
    const still = { leadMin: 0, levels, tiles: surveyTiles(levels, MODEL_TILE) };
    const step = strideFor(kmPerCellOf(geometry) / 2, kmPerCellOf(radarGeometry));
    return warp(mesh, { from: still, to: still, share: 0 }, Math.min(step, tileStride), canvas);
  };
}
