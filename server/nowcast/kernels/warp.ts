import { lerp } from '@/core/numbers';
import { UNKNOWN_LEVEL } from '@/server/grids/levels';
import { flagsIn, levelThen, momentAt, type Moment, type RainField } from './field';
import { boxOfTile, flatMesh, moveMesh, type Mesh } from './mesh';
import { strideFor } from './raster';
import { HAS_DRY, HAS_UNKNOWN } from './tiles';
import { LEG_MINUTES, Trail } from './trail';
import { TUNING } from './tuning';

/** As a share of the blur. */
const SAMPLE_SPACING = 0.75;

/** The forecast on the radar's own grid at each lead time, which must rise. All are drawn on `canvas` if given. */
export function* futureFrames(field: RainField, leadsMin: number[], canvas?: Uint8Array) {
  const { levels, tiles } = field.stages[0]!;
  const upstream = (from: Mesh, minutes: number) =>
    moveMesh(from, (x, y) => new Trail(field.motion, x, y).followTo(minutes));
  let legStart = flatMesh(levels, tiles.stride);
  let legStartMin = 0;
  for (const leadMin of leadsMin) {
    for (; legStartMin + LEG_MINUTES <= leadMin; legStartMin += LEG_MINUTES)
      legStart = upstream(legStart, LEG_MINUTES);
    const mesh = leadMin === legStartMin ? legStart : upstream(legStart, leadMin - legStartMin);
    // A forecast holds no detail finer than its blur.
    const step = Math.min(
      strideFor(TUNING.blurKmPerMin * leadMin * SAMPLE_SPACING, field.kmPerCell),
      tiles.stride,
    );
    yield { leadMin, levels: warp(mesh, momentAt(field, leadMin), step, canvas) };
  }
}

/**
 * Draws a frame by sampling the source every `step` cells, a power of two, and interpolating between.
 * Tiles that are all dry or all unknown are not sampled.
 */
export function warp(mesh: Mesh, source: Moment, step: number, canvas?: Uint8Array): Uint8Array {
  const { tileStride, cornersAcross } = mesh;
  const { columns, rows } = mesh.frame;
  const frame = canvas ?? new Uint8Array(columns * rows);
  const band = new Band(cornersAcross - 1, tileStride, step);
  for (let top = 0, firstTile = 0; top < rows; top += tileStride, firstTile += cornersAcross) {
    band.draw(source, mesh, firstTile);
    for (let row = 0; row < tileStride && top + row < rows; row++) {
      frame.set(band.levels.subarray(row * band.width, row * band.width + columns), (top + row) * columns);
    }
  }
  return frame;
}

/** One row of whole tiles, small enough to stay in the processor's cache while it is drawn. */
class Band {
  readonly width: number;
  readonly levels: Uint8Array;
  private readonly samplesASide: number;
  private readonly samples: Float64Array;

  constructor(
    tileCount: number,
    private readonly side: number,
    private readonly step: number,
  ) {
    this.width = tileCount * side;
    this.levels = new Uint8Array(this.width * side);
    this.samplesASide = (side / step + 1) | 0;
    this.samples = new Float64Array(this.samplesASide ** 2);
  }

  draw(source: Moment, mesh: Mesh, firstTile: number) {
    const { levels, width, side } = this;
    const mixed: number[] = [];
    levels.fill(0, 0, width);
    for (let left = 0, tile = firstTile; left < width; left += side, tile++) {
      const flags = flagsIn(source, boxOfTile(mesh, tile));
      if (flags === HAS_UNKNOWN) for (let at = left; at < left + side; at++) levels[at] = UNKNOWN_LEVEL;
      else if (flags !== HAS_DRY) mixed.push(tile);
    }
    for (let row = 1; row < side; row++) levels.copyWithin(row * width, 0, width);
    for (const tile of mixed) {
      this.sampleTile(source, mesh, tile);
      this.paintTile((tile - firstTile) * side);
    }
  }

  private sampleTile(source: Moment, { xs, ys, cornersAcross }: Mesh, tile: number) {
    const { samples, side, step } = this;
    const below = tile + cornersAcross;
    for (let row = 0, at = 0; row <= side; row += step) {
      const down = (row + 0.5) / side;
      const startX = lerp(xs[tile]!, xs[below]!, down);
      const startY = lerp(ys[tile]!, ys[below]!, down);
      const slopeX = (lerp(xs[tile + 1]!, xs[below + 1]!, down) - startX) / side;
      const slopeY = (lerp(ys[tile + 1]!, ys[below + 1]!, down) - startY) / side;
      for (let column = 0; column <= side; column += step) {
        samples[at++] = levelThen(source, startX + slopeX * (column + 0.5), startY + slopeY * (column + 0.5));
      }
    }
  }

  private paintTile(left: number) {
    const { levels, width, samples, samplesASide, side, step } = this;
    const perCell = 1 / step;
    for (let row = 0; row < side; row++) {
      const down = (row % step) * perCell;
      let above = ((row * perCell) | 0) * samplesASide;
      let below = down > 0 ? above + samplesASide : above;
      let next = samples[above]! + (samples[below]! - samples[above]!) * down;
      for (let at = row * width + left, rowEnd = at + side; at < rowEnd;) {
        let level = next;
        next = samples[++above]! + (samples[++below]! - samples[above]!) * down;
        const rise = (next - level) * perCell;
        for (const end = at + step; at < end; at++, level += rise)
          levels[at] = level >= 0 ? (level + 0.5) | 0 : UNKNOWN_LEVEL;
      }
    }
  }
}
