import { DRIFT_DEG_PER_HOUR } from './lows';
import { globeNoise } from './noise';

export type PrecipitationKind = 'rain' | 'snow' | 'mixed';

const HEAVIEST_MM_HR = 90;
const NORTHWARD_DEG_PER_HOUR = 0.12;

export const kindAt = (tempC: number): PrecipitationKind =>
  tempC < 0 ? 'snow' : tempC < 1.6 ? 'mixed' : 'rain';

/** Below these, no texture is strong enough to bring rain. */
export const mayPrecipitate = (lift: number, unrest: number): boolean => lift > 0.12 || unrest > 0.2;

/** Turns smooth lift and unrest into what a radar sees: ragged sheets with streaks in them, and cells. */
export function texturedRate(lift: number, unrest: number, hours: number, lat: number, lon: number): number {
  if (!mayPrecipitate(lift, unrest)) return 0;
  const y = lat - hours * NORTHWARD_DEG_PER_HOUR;
  // The slant draws every patch out from south-west to north-east.
  const x = lon - hours * DRIFT_DEG_PER_HOUR - 0.55 * y;
  const broad = globeNoise(y, x, hours / 12, 128);
  const patches = globeNoise(y * 0.7, x, hours / 6, 512);
  const sheet = lift + (0.2 * broad + 0.19 * patches) * Math.min(1, lift * 3) - 0.4;
  const clusters = 0.62 * unrest + (0.26 * patches - 0.18 * broad) * Math.min(1, unrest * 2) - 0.46;
  if (sheet < -0.16 && clusters < -0.3) return 0;

  const cells = globeNoise(y, x, hours / 3, 1024);
  const grain = globeNoise(y, x, hours / 2, 2048) + 0.6 * globeNoise(y, x, hours / 1.5, 4096);
  const steady = sheet + 0.08 * cells + 0.055 * grain;
  const showery = clusters + 0.23 * cells + 0.07 * grain;
  const mmHr =
    (steady > 0 ? 0.55 * Math.expm1(3.7 * steady) : 0) + (showery > 0 ? 1.5 * Math.expm1(11 * showery) : 0);
  return (HEAVIEST_MM_HR * mmHr) / (HEAVIEST_MM_HR + mmHr);
}
