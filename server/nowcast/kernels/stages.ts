import { growthBy } from './growth';
import type { Scene } from './motion';
import { strideFor, type Levels, type Surface } from './raster';
import { countLevels, rescale } from './rescale';
import { rootsOf } from './roots';
import { addTo, blur } from './surface';
import { boxesNearEcho, forEachSpan, surveyTiles, type Box, type Tiles } from './tiles';
import type { Motion } from './trail';
import { TUNING } from './tuning';

/** What the echoes will have become at a lead time, drawn where they are now. */
export interface Stage {
  leadMin: number;
  levels: Levels;
  tiles: Tiles;
}

/** Later stages hold less detail, so they need fewer cells. */
const STAGES = [
  { leadMin: 10, cellKm: 2 },
  { leadMin: 20, cellKm: 2 },
  { leadMin: 40, cellKm: 4 },
  { leadMin: 60, cellKm: 4 },
  { leadMin: 120, cellKm: 8 },
];
const REGION_KM = 256;

export function evolve(scene: Scene, motion: Motion): Stage[] {
  const { tiles, kmPerCell } = scene;
  const { levelsAt } = scene.observations[0]!;
  const echoes = boxesNearEcho(tiles, 0);
  const census = countLevels(levelsAt(1), echoes, strideFor(REGION_KM, kmPerCell));
  const leadsMin = STAGES.map(({ leadMin }) => leadMin);
  const growth = growthBy(leadsMin, scene, motion);

  const later = STAGES.map(({ leadMin, cellKm }, index) => {
    const seen = levelsAt(strideFor(cellKm, kmPerCell));
    const sigma = (TUNING.blurKmPerMin * leadMin) / kmPerCell;
    const boxes = boxesNearEcho(tiles, 2 * sigma);
    const roots = soften(seen, sigma, boxes);
    addTo(roots, growth[index]!, 1, boxes);
    const levels = rescale(roots, seen, boxes, census, {
      share: TUNING.wideningPerHour * Math.sqrt(leadMin / 60),
      mostCells: TUNING.widestRim * sigma,
    });
    return { leadMin, levels, tiles: surveyTiles(levels, tiles.stride) };
  });
  return [{ leadMin: 0, levels: levelsAt(1), tiles }, ...later];
}

/** The local mean of the roots, plus a share of their local standard deviation. */
function soften(levels: Levels, sigma: number, boxes: Box[]): Surface {
  const softened = blur(rootsOf(levels, boxes), sigma, boxes);
  const means = softened.values;
  const meanSquares = blur(rootsOf(levels, boxes, 2), sigma, boxes).values;
  forEachSpan(levels, boxes, (row, from, to) => {
    const start = row * levels.columns;
    for (let at = start + from; at < start + to; at++) {
      means[at]! += TUNING.unevenGain * Math.sqrt(Math.abs(meanSquares[at]! - means[at]! * means[at]!));
    }
  });
  return softened;
}
