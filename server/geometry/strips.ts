import type { Bounds } from '@/core/shapes';

/** A run of longitudes within one whole degree of latitude. */
export interface Strip {
  band: number;
  west: number;
  east: number;
}

/** The fewest strips that cover the boxes. A box that runs past the date line is cut there. */
export function stripsOf(boxes: Bounds[]): Strip[] {
  const pieces: Strip[] = [];
  for (const [west, south, east, north] of boxes) {
    for (const turn of [-360, 0, 360]) {
      if (east + turn < -180 || west + turn > 180) continue;
      for (let band = Math.floor(south); band <= north; band++) {
        pieces.push({ band, west: Math.max(-180, west + turn), east: Math.min(180, east + turn) });
      }
    }
  }

  const strips: Strip[] = [];
  for (const piece of pieces.sort((a, b) => a.band - b.band || a.west - b.west)) {
    const last = strips.at(-1);
    if (last?.band === piece.band && piece.west <= last.east) last.east = Math.max(last.east, piece.east);
    else strips.push(piece);
  }
  return strips;
}
