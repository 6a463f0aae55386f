import type { Day } from '@/core/forecast/snapshot';
import { DAY_MS } from '@/core/time';

/** Null on the one day a year when the sun rises without setting, or the reverse. */
export function daylightMs({ polar, sunrise, sunset }: Day): number | null {
  if (polar) return polar === 'day' ? DAY_MS : 0;
  return sunrise && sunset ? Date.parse(sunset) - Date.parse(sunrise) : null;
}

export interface SunEvent {
  name: 'Sunrise' | 'Sunset';
  timeMs: number;
}

export const comingSunEvents = (days: Day[], nowMs: number): SunEvent[] =>
  days
    .flatMap(({ sunrise, sunset }): SunEvent[] => [
      { name: 'Sunrise', timeMs: Date.parse(sunrise ?? '') },
      { name: 'Sunset', timeMs: Date.parse(sunset ?? '') },
    ])
    .filter(({ timeMs }) => timeMs > nowMs);

/** How far clear of the horizon the arc of a polar day or night is drawn. */
const POLAR_CLEARANCE = 1.25;

/**
 * The sine of the sun's altitude is linear in the cosine of its hour angle. So the arc is that cosine, from
 * -1 at midnight to 1 at noon, and the horizon is its value at sunrise.
 */
export function sunArc({ solarNoon, sunrise, sunset, polar }: Day) {
  const noonMs = Date.parse(solarNoon);
  const heightAt = (timeMs: number) => Math.cos((2 * Math.PI * (timeMs - noonMs)) / DAY_MS);
  const crossing = sunrise ?? sunset;
  const horizon = crossing ? heightAt(Date.parse(crossing)) : POLAR_CLEARANCE * (polar === 'day' ? -1 : 1);
  return { noonMs, heightAt, horizon };
}

const LUNAR_MONTH_DAYS = 29.53;

/** Whichever of the full and the new moon comes first. */
export function nextMoon({ moonCycle }: Day): { name: string; inDays: number } {
  const isWaxing = moonCycle < 0.5;
  const inDays = Math.round(((isWaxing ? 0.5 : 1) - moonCycle) * LUNAR_MONTH_DAYS);
  return { name: isWaxing ? 'Full moon' : 'New moon', inDays };
}

/** The SVG path of the lit part of a moon centred on the origin: half the rim, then back along the terminator. */
export function litMoonPath(
  { moonIllum, moonLitSide }: Pick<Day, 'moonIllum' | 'moonLitSide'>,
  radius: number,
) {
  const rimSweep = moonLitSide === 'right' ? 1 : 0;
  const terminatorSweep = moonIllum > 50 ? rimSweep : 1 - rimSweep;
  const terminatorWidth = (radius * Math.abs(moonIllum - 50)) / 50;
  return [
    `M0 ${-radius}`,
    `A${radius} ${radius} 0 0 ${rimSweep} 0 ${radius}`,
    `A${terminatorWidth} ${radius} 0 0 ${terminatorSweep} 0 ${-radius}Z`,
  ].join('');
}
