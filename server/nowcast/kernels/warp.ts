import { UNKNOWN_LEVEL } from '@/server/grids/levels';
import { flagsIn, levelThen, momentAt, type Moment, type RainField } from './field';
import { boxAround, meshOver, type Mesh, type Position } from './mesh';
import { HAS_DRY, HAS_UNKNOWN } from './tiles';
import { Trail } from './trail';

/** The forecast on the radar's own grid at each lead time, which must rise. */
export function* futureFrames(field: RainField, leadsMin: number[]) {
  const { levels, tiles } = field.stages[0]!;
  const mesh = meshOver(levels, tiles.stride, (x, y) => new Trail(field.motion, x, y));
  for (const leadMin of leadsMin) {
    for (const row of mesh.corners) row.forEach((corner) => corner.followTo(leadMin));
    const moment = momentAt(field, leadMin);
    // Two samples to each of the stage's cells carry all the detail that it has.
    yield { leadMin, levels: warp(mesh, moment, Math.max(1, moment.to.levels.stride >> 1)) };
  }
}

/**
 * Draws a frame by sampling the source every `step` cells, a power of two, and interpolating between.
 * Tiles that are all dry or all unknown are not sampled.
 */
export function warp({ columns, rows, tileStride, corners }: Mesh, source: Moment, step: number): Uint8Array {
  const frame = new Uint8Array(columns * rows);
  const band = new Band(corners[0]!.length - 1, tileStride, step);
  for (let index = 0; index < corners.length - 1; index++) {
    band.draw(source, corners[index]!, corners[index + 1]!);
    const top = index * tileStride;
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

  draw(source: Moment, upper: Position[], lower: Position[]) {
    const { levels, width, side } = this;
    const mixed: number[] = [];
    levels.fill(0, 0, width);
    for (let tile = 0; tile < upper.length - 1; tile++) {
      const flags = flagsIn(
        source,
        boxAround(upper[tile]!, upper[tile + 1]!, lower[tile]!, lower[tile + 1]!),
      );
      if (flags === HAS_UNKNOWN)
        for (let at = tile * side; at < (tile + 1) * side; at++) levels[at] = UNKNOWN_LEVEL;
      else if (flags !== HAS_DRY) mixed.push(tile);
    }
    for (let row = 1; row < side; row++) levels.copyWithin(row * width, 0, width);
    for (const tile of mixed) {
      this.sampleTile(source, upper[tile]!, upper[tile + 1]!, lower[tile]!, lower[tile + 1]!);
      this.paintTile(tile * side);
    }
  }

  private sampleTile(source: Moment, a: Position, b: Position, c: Position, d: Position) {
    const { samples, side, step } = this;
    for (let row = 0, at = 0; row <= side; row += step) {
      const down = (row + 0.5) / side;
      const startX = a.x + (c.x - a.x) * down;
      const startY = a.y + (c.y - a.y) * down;
      const slopeX = (b.x + (d.x - b.x) * down - startX) / side;
      const slopeY = (b.y + (d.y - b.y) * down - startY) / side;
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
