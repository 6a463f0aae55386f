import { MAP_FUTURE_MS, MAP_PAST_MS, type FieldId } from '@/core/map/layers';
import { floorTo, HOUR_MS, MINUTE_MS } from '@/core/time';
import type { Catalog } from '@/server/grids/catalog';
import type { Frame } from '@/server/grids/frame';
import { framesByProduct, stackAt, timesOf } from '@/server/grids/stacks';
import { RADAR_STEP_MS, spanning, thinRadar } from '@/server/grids/windows';
import { isFresh } from '@/server/nowcast/run';
import { LAYER_VARIABLES } from './layer-variables';

/** One picture of a layer, and the stored frames that make it, finest first. */
export interface Scene {
  time: number;
  stack: Frame[];
}

/** Beyond this, frames are an hour apart even where the model has them every quarter. */
const QUARTER_HOURS_UNTIL_MS = 6 * HOUR_MS;
const LEAST_GAP_MS = 5 * MINUTE_MS;

/** Two regions that each have a frame the other lacks would give one picture twice. */
const differsFromPrevious = ({ stack }: Scene, index: number, scenes: Scene[]) =>
  stack.some((frame) => !scenes[index - 1]?.stack.includes(frame));

/** Radar while it is there, then the nowcast, then the models. Each has the models beneath it. */
function precipitationScenes(catalog: Catalog, modelScenes: Scene[], now: number): Scene[] {
  const [radars, everyNowcast, models] = (['radar', 'nowcast', 'model'] as const).map((role) =>
    framesByProduct(catalog, role, 'precipMmHr'),
  ) as [Frame[][], Frame[][], Frame[][]];
  const nowcasts = everyNowcast.filter((frames) => frames.some(({ runAt }) => isFresh(runAt, now)));
  const since = floorTo(now - MAP_PAST_MS, RADAR_STEP_MS);
  // Regions' frames come a few minutes apart; the first that is up to date sets the times for all.
  const leading = radars.find((frames) => frames.some(({ validAt }) => isFresh(validAt, now)));
  const observed = thinRadar(
    timesOf(leading ? [leading] : radars).filter((time) => time >= since && time <= now),
  );
  const lastObserved = observed.at(-1) ?? now;
  const ahead = timesOf(nowcasts.slice(0, 1)).filter((time) => time >= lastObserved + LEAST_GAP_MS);

  const fromRadar = [
    ...observed.map((time) => ({ time, stack: stackAt([...radars, ...models], time) })),
    ...ahead.map((time) => ({ time, stack: stackAt([...nowcasts, ...models], time) })),
  ].filter(differsFromPrevious);
  const [first, last] = [fromRadar[0], fromRadar.at(-1)];
  if (!first || !last) return modelScenes;
  return [
    ...modelScenes.filter(({ time }) => time >= since && time <= first.time - RADAR_STEP_MS),
    ...fromRadar,
    ...modelScenes.filter(({ time }) => time >= last.time + LEAST_GAP_MS),
  ];
}

/** A layer's pictures, from the last one two hours ago or more to the first one a whole day ahead. */
export function scenesOf(catalog: Catalog, layer: FieldId, now: number): Scene[] {
  const models = framesByProduct(catalog, 'model', LAYER_VARIABLES[layer]);
  const times = timesOf(models).filter(
    (time) => time % HOUR_MS === 0 || time <= now + QUARTER_HOURS_UNTIL_MS,
  );
  const scenes = spanning(times, now - MAP_PAST_MS, now + MAP_FUTURE_MS).map((time) => ({
    time,
    stack: stackAt(models, time),
  }));
  return layer === 'precipitation' ? precipitationScenes(catalog, scenes, now) : scenes;
}
