import type { FireSummary, NearbyFire } from './fire';

const LARGE_ACRES = 100;

export const isWildfire = ({ kind }: Pick<FireSummary, 'kind'>): boolean => kind !== 'prescribed';

export const isLargeWildfire = (fire: FireSummary): boolean =>
  isWildfire(fire) && (fire.acres ?? 0) >= LARGE_ACRES;

/**
 * Which of the fires, nearest first, to show in a short list: every tracked one and the nearest wildfire,
 * then large wildfires before small ones, and prescribed burns last.
 */
export function mostNotable(fires: NearbyFire[], trackedIds: string[], room: number): NearbyFire[] {
  const wild = fires.filter(isWildfire);
  const needed = new Set([...fires.filter(({ id }) => trackedIds.includes(id)), ...wild.slice(0, 1)]);
  const ranked = [...new Set([...needed, ...wild.filter(isLargeWildfire), ...wild, ...fires])];
  const shown = ranked.slice(0, Math.max(room, needed.size));
  return fires.filter((fire) => shown.includes(fire));
}
