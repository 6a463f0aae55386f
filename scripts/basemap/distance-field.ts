import type { PathCommand } from 'opentype.js';
import { clamp, lerp } from '@/core/numbers';

type Point = [x: number, y: number];
export type Ring = Point[];

/** MapLibre's constants: a margin of 3 pixels, 8 pixels across the byte's range, and the edge at three quarters. */
const MARGIN = 3;
const RADIUS = 8;
const EDGE = 0.75;
const CURVE_STEPS = 8;

/** De Casteljau's construction. */
function alongCurve(points: Point[], share: number): Point {
  if (points.length === 1) return points[0]!;
  const between = points
    .slice(1)
    .map(([x, y], index): Point => [lerp(points[index]![0], x, share), lerp(points[index]![1], y, share)]);
  return alongCurve(between, share);
}

export function flatten(commands: PathCommand[]): Ring[] {
  const rings: Ring[] = [];
  for (const command of commands) {
    if (command.type === 'Z') continue;
    const ring = rings.at(-1);
    const end: Point = [command.x, command.y];
    if (command.type === 'M' || !ring) rings.push([end]);
    else if (command.type === 'L') ring.push(end);
    else {
      const second: Point[] = command.type === 'C' ? [[command.x2, command.y2]] : [];
      const curve: Point[] = [ring.at(-1)!, [command.x1, command.y1], ...second, end];
      for (let step = 1; step <= CURVE_STEPS; step++) ring.push(alongCurve(curve, step / CURVE_STEPS));
    }
  }
  return rings;
}

/** Negative inside the outline, by the non-zero winding rule. */
function signedDistance(outline: Ring[], x: number, y: number): number {
  let nearestSquared = Infinity;
  let winding = 0;
  for (const ring of outline) {
    let from = ring.at(-1)!;
    for (const to of ring) {
      const edgeX = to[0] - from[0];
      const edgeY = to[1] - from[1];
      const offX = x - from[0];
      const offY = y - from[1];
      const share = clamp((offX * edgeX + offY * edgeY) / (edgeX * edgeX + edgeY * edgeY || 1), 0, 1);
      nearestSquared = Math.min(nearestSquared, (offX - share * edgeX) ** 2 + (offY - share * edgeY) ** 2);
      if (from[1] <= y !== to[1] <= y && offX < (offY * edgeX) / edgeY) winding += Math.sign(edgeY);
      from = to;
    }
  }
  return Math.sqrt(nearestSquared) * (winding === 0 ? 1 : -1);
}

/** A glyph as MapLibre draws it: each pixel holds its distance from the outline. */
export function distanceField(outline: Ring[]) {
  const points = outline.flat();
  if (points.length === 0) return { bitmap: new Uint8Array(), width: 0, height: 0, left: 0, top: 0 };
  const [xs, ys] = [points.map(([x]) => x), points.map(([, y]) => y)];
  const [left, top] = [Math.floor(Math.min(...xs)), Math.floor(Math.min(...ys))];
  const [width, height] = [Math.ceil(Math.max(...xs)) - left, Math.ceil(Math.max(...ys)) - top];
  const stride = width + 2 * MARGIN;
  const bitmap = Uint8Array.from({ length: stride * (height + 2 * MARGIN) }, (_, pixel) => {
    const x = left - MARGIN + (pixel % stride) + 0.5;
    const y = top - MARGIN + Math.floor(pixel / stride) + 0.5;
    return clamp(Math.round(255 * (EDGE - signedDistance(outline, x, y) / RADIUS)), 0, 255);
  });
  return { bitmap, width, height, left, top };
}
