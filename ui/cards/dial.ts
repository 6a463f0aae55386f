import { toRadians } from '@/core/geo';

/** Dials are drawn around the origin, in a box of this side. */
export const DIAL = { width: 116, height: 116, viewBox: '-58 -58 116 116' };

/** Degrees run clockwise from the top. */
export const pointOnDial = (degrees: number, radius: number) => ({
  x: radius * Math.sin(toRadians(degrees)),
  y: -radius * Math.cos(toRadians(degrees)),
});

/** One path of ticks that point at the centre. */
export const ticksPath = (angles: number[], innerRadius: number, outerRadius: number): string =>
  angles
    .map((angle) => {
      const [inner, outer] = [pointOnDial(angle, innerRadius), pointOnDial(angle, outerRadius)];
      return `M${inner.x.toFixed(2)} ${inner.y.toFixed(2)}L${outer.x.toFixed(2)} ${outer.y.toFixed(2)}`;
    })
    .join('');
