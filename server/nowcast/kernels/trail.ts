import { valueAt, type Surface } from './raster';

/** Motion is measured, stored and followed in legs of this length. */
export const LEG_MINUTES = 10;

const UPSTREAM = -1;
export const DOWNSTREAM = 1;

/** How far the echo at each place has come in the last leg, in radar cells. */
export interface Motion {
  across: Surface;
  down: Surface;
}

/** Follows the motion from a place. Upstream, `x` and `y` are where the place's coming weather is now. */
export class Trail {
  // Starting as NaN makes V8 store them as plain doubles.
  x = NaN;
  y = NaN;
  private endX = NaN;
  private endY = NaN;
  private legX = NaN;
  private legY = NaN;
  private legEndMin = 0;

  constructor(
    private readonly motion: Motion,
    x: number,
    y: number,
    private readonly direction = UPSTREAM,
  ) {
    this.x = this.endX = x;
    this.y = this.endY = y;
    this.legX = this.legY = 0;
  }

  /** The minutes must not decrease from one call to the next. */
  followTo(minutes: number): this {
    for (; this.legEndMin < minutes; this.legEndMin += LEG_MINUTES) {
      this.legX = this.direction * valueAt(this.motion.across, this.endX, this.endY);
      this.legY = this.direction * valueAt(this.motion.down, this.endX, this.endY);
      this.endX += this.legX;
      this.endY += this.legY;
    }
    const overshoot = (this.legEndMin - minutes) / LEG_MINUTES;
    this.x = this.endX - this.legX * overshoot;
    this.y = this.endY - this.legY * overshoot;
    return this;
  }
}
