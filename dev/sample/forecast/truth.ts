import { wetCode } from '@/core/forecast/condition-codes';
import { CONDITIONS } from '@/core/forecast/conditions';
import type { Credit } from '@/core/forecast/snapshot';
import { kmBetween, type Coordinates } from '@/core/geo';
import { lerp } from '@/core/numbers';
import { HOUR_MS } from '@/core/time';
import type { Atmosphere } from '@/dev/atmosphere/atmosphere';
import { ramp } from '@/dev/atmosphere/noise';
import { Sky, type Conditions } from '@/dev/atmosphere/sky';

export interface TemperaturePin extends Coordinates {
  tempC: number;
  atMs: number;
}

/** `pinned` runs from 0 to 1, which is while a pin holds the temperature. */
export type Truth = (point: Coordinates, timeMs: number) => Conditions & { pinned?: number };

const PIN_REACH_KM = 30;
const MOST_SKIES = 1000;

export const pinAt = <Pin extends Coordinates>(pins: Pin[], point: Coordinates): Pin | undefined =>
  pins.findLast((pin) => kmBetween(pin, point) <= PIN_REACH_KM);

export const sampleCredit = (id: string, name: string): Credit => ({
  id,
  name,
  credit: 'Sample weather, made up for development. It is not a real forecast.',
  url: null,
});

export const fallingCode = ({ thunder, precipKind, precipMmHr }: Conditions): number =>
  thunder ? CONDITIONS.thunderstorm.code : wetCode(precipKind, precipMmHr, null);

/** The sample atmosphere, with each pinned temperature held for three hours either side and then let go. */
export function createTruth(atmosphere: Atmosphere, pins: TemperaturePin[]): Truth {
  // Every place asks about the same whole hours, and a sky costs more to make than to read.
  const skies = new Map<number, Sky>();
  function skyAt(timeMs: number): Sky {
    const kept = skies.get(timeMs);
    if (kept?.scenario === atmosphere.scenario()) return kept;
    if (skies.size >= MOST_SKIES) skies.clear();
    const sky = new Sky(atmosphere.scenario(), timeMs);
    skies.set(timeMs, sky);
    return sky;
  }

  return (point, timeMs) => {
    const conditions = skyAt(timeMs).conditions(point.lat, point.lon);
    const pin = pinAt(pins, point);
    if (!pin) return conditions;
    const pinned = ramp(Math.abs(timeMs - pin.atMs) / HOUR_MS, 12, 3);
    const tempC = lerp(conditions.tempC, pin.tempC, pinned);
    return { ...conditions, pinned, tempC, dewC: conditions.dewC + tempC - conditions.tempC };
  };
}
