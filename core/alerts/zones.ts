import { isInForce, type AlertShapes } from './alert';

type Zone = AlertShapes['features'][number];

/** When a zone last ended, by the timeline's moment, or 0. Scrubbing back revives none that is over by now. */
export function lastEnding(zones: Zone[], nowMs: number, timelineMs: number): number {
  const endings = zones.map(({ properties }) => Date.parse(properties.expires));
  return Math.max(0, ...endings.filter((endMs) => endMs <= Math.max(nowMs, timelineMs)));
}

export const zonesAfter = (zones: Zone[], timeMs: number): Zone[] =>
  zones.filter(({ properties }) => isInForce(properties, timeMs));
