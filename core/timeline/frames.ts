import { MAP_PAST_MS } from '@/core/map/layers';
import type { LayerManifest, MapFrame } from '@/core/map/manifest';
import { HOUR_MS, MINUTE_MS } from '@/core/time';

export interface Frame extends MapFrame {
  timeMs: number;
}

/** Frames loaded ahead of the playhead, and behind it. */
const NEIGHBOURS = [1, 2, 3, -1];
/** Radar this young is a better picture of now than a forecast for this very minute. */
const FRESH_RADAR_MS = 15 * MINUTE_MS;

/** A layer's frames on the timeline, with ids that no other layer shares. */
export const framesWithin = ({ id, frames }: LayerManifest, nowMs: number, hoursAhead: number): Frame[] =>
  frames
    .map((frame) => ({ ...frame, id: `${id}-${frame.id}`, timeMs: Date.parse(frame.time) }))
    .filter(({ timeMs }) => timeMs >= nowMs - MAP_PAST_MS && timeMs <= nowMs + hoursAhead * HOUR_MS);

export function nearestTo<Timed extends { timeMs: number }>(
  list: readonly Timed[],
  timeMs: number,
): Timed | undefined {
  const gap = (item: Timed) => Math.abs(item.timeMs - timeMs);
  return list.reduce<Timed | undefined>(
    (best, item) => (!best || gap(item) < gap(best) ? item : best),
    undefined,
  );
}

export function frameForNow(frames: readonly Frame[], nowMs: number): Frame | undefined {
  const fresh = frames.filter(
    ({ basis, timeMs }) => basis === 'observed' && nowMs - timeMs <= FRESH_RADAR_MS,
  );
  return nearestTo(fresh.length > 0 ? fresh : frames, nowMs);
}

/** The loop runs on from its last frame to its first. */
export function frameAfter(frames: readonly Frame[], frame: Frame, steps = 1): Frame {
  const index = frames.findIndex(({ id }) => id === frame.id);
  return frames[(index + steps + frames.length) % frames.length] ?? frame;
}

/** What is on the map, and what has been asked for since, newest first. */
export interface Display {
  shown: Frame | null;
  awaited: Frame[];
}

/** A quick scrub outruns the network. Its last few stops go on loading, so that the map keeps moving. */
const MOST_AWAITED = 3;

/** A frame is shown only once it can be drawn whole; until then the one before it holds. */
export function nextDisplay(display: Display, wanted: Frame, ready: ReadonlySet<string>): Display {
  const { shown } = display;
  if (shown?.id === wanted.id) return display.awaited.length === 0 ? display : { shown, awaited: [] };
  const isKnown = display.awaited[0]?.id === wanted.id;
  const awaited = [wanted, ...display.awaited.filter(({ id }) => id !== wanted.id)].slice(0, MOST_AWAITED);
  const arrived = awaited.find(({ id }) => ready.has(id));
  if (arrived) return { shown: arrived, awaited: awaited.slice(0, awaited.indexOf(arrived)) };
  return isKnown ? display : { shown, awaited };
}

/** The few frames that the map holds. Neighbours start to load only after the wanted frame has arrived. */
export function framesToMount(
  frames: readonly Frame[],
  { shown, awaited }: Display,
  ready: ReadonlySet<string>,
): Frame[] {
  const wanted = awaited[0] ?? shown;
  if (!wanted) return [];
  const neighbours = NEIGHBOURS.map((steps) => frameAfter(frames, wanted, steps)).filter(
    ({ id }) => ready.has(wanted.id) || ready.has(id),
  );
  const all = [...awaited, ...(shown ? [shown] : []), ...neighbours];
  // In a steady order, since a native map reloads a source that changes places.
  return all
    .filter((frame, index) => all.findIndex(({ id }) => id === frame.id) === index)
    .sort((a, b) => a.timeMs - b.timeMs || (a.id < b.id ? -1 : 1));
}

const GLANCE_FRAMES = 6;
const GLANCE_SPACING_MS = 9 * MINUTE_MS;

/** A handful of frames that end with the newest. */
export function lastHourOf(frames: readonly Frame[]): Frame[] {
  const kept: Frame[] = [];
  for (const frame of [...frames].reverse())
    if (!kept[0] || kept[0].timeMs - frame.timeMs >= GLANCE_SPACING_MS) kept.unshift(frame);
  return kept.slice(-GLANCE_FRAMES);
}
