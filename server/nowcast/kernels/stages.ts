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
  { cellKm: 2, leadsMin: [10, 20] },
  { cellKm: 4, leadsMin: [40, 60] },
  { cellKm: 8, leadsMin: [120] },
];
const REGION_KM = 256;

export function evolve(scene: Scene, motion: Motion): Stage[] {
  const { tiles, kmPerCell } = scene;
  const { levelsAt } = scene.observations[0]!;
  const echoes = boxesNearEcho(tiles, 0);
  const census = countLevels(levelsAt(1), echoes, strideFor(REGION_KM, kmPerCell));
  const allLeadsMin = STAGES.flatMap(({ leadsMin }) => leadsMin);
  const growth = growthBy(allLeadsMin, scene, motion);

  const later = STAGES.flatMap(({ cellKm, leadsMin }) => {
    const seen = levelsAt(strideFor(cellKm, kmPerCell));
    const [roots, squares] = [rootsOf(seen, echoes), rootsOf(seen, echoes, 2)];
    return leadsMin.map((leadMin) => {
      const sigma = (TUNING.blurKmPerMin * leadMin) / kmPerCell;
      const boxes = boxesNearEcho(tiles, 2 * sigma);
      const pattern = soften(roots, squares, sigma, boxes);
      addTo(pattern, growth[allLeadsMin.indexOf(leadMin)]!, 1, boxes);
      const levels = rescale(pattern, seen, boxes, census, {
        share: TUNING.wideningPerHour * Math.sqrt(leadMin / 60),
        mostCells: TUNING.widestRim * sigma,
      });
      return { leadMin, levels, tiles: surveyTiles(levels, tiles.stride) };
    });
  });
  return [{ leadMin: 0, levels: levelsAt(1), tiles }, ...later];
}

/** The local mean of the roots, plus a share of their local standard deviation. */
function soften(roots: Surface, squares: Surface, sigma: number, boxes: Box[]): Surface {
  const softened = blur(roots, sigma, boxes);
  const means = softened.values;
  const meanSquares = blur(squares, sigma, boxes).values;
  forEachSpan(roots, boxes, (row, from, to) => {
    const start = row * roots.columns;
    for (let at = start + from; at < start + to; at++) {
      means[at]! += TUNING.unevenGain * Math.sqrt(Math.abs(meanSquares[at]! - means[at]! * means[at]!));
    }
  });
  return softened;
}
