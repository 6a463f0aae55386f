import type { Sky } from '@/core/forecast/snapshot';
import { DASH } from '@/core/format/quantity';
import { formatDuration, formatTime } from '@/core/format/time';
import { DAY_MS, MINUTE_MS } from '@/core/time';
import type { Outlook } from './outlook';
import type { Fact } from './topic';

/** Null on the one day a year when the sun rises without setting, or the reverse. */
export function daylightMs({ polar, sunrise, sunset }: Sky): number | null {
  if (polar) return polar === 'day' ? DAY_MS : 0;
  return sunrise && sunset ? Date.parse(sunset) - Date.parse(sunrise) : null;
}

export function sunSentence({ daily: [today, tomorrow] }: Outlook): string {
  if (today?.polar) return `The sun stays ${today.polar === 'day' ? 'up' : 'down'} all day.`;
  const [todayMs, tomorrowMs] = [today && daylightMs(today), tomorrow && daylightMs(tomorrow)];
  if (todayMs == null) return 'No sunrise and sunset times for today.';
  const length = `${formatDuration(todayMs)} of daylight`;
  if (tomorrowMs == null || Math.abs(tomorrowMs - todayMs) < MINUTE_MS / 2) return `${length} today.`;
  const change = `${formatDuration(tomorrowMs - todayMs)} ${tomorrowMs > todayMs ? 'more' : 'less'}`;
  return `${length}, and ${change} tomorrow.`;
}

interface SunEvent {
  name: 'Sunrise' | 'Sunset';
  timeMs: number;
}

export const comingSunEvents = (days: Sky[], nowMs: number): SunEvent[] =>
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
export function sunArc({ solarNoon, sunrise, sunset, polar }: Sky) {
  const noonMs = Date.parse(solarNoon);
  const heightAt = (timeMs: number) => Math.cos((2 * Math.PI * (timeMs - noonMs)) / DAY_MS);
  const crossing = sunrise ?? sunset;
  const horizon = crossing ? heightAt(Date.parse(crossing)) : POLAR_CLEARANCE * (polar === 'day' ? -1 : 1);
  return { noonMs, heightAt, horizon };
}

const LUNAR_MONTH_DAYS = 29.53;

/** Whichever of the full and the new moon comes next, other than the one it is now. */
export function nextMoonSentence({ moonCycle, moonPhase }: Sky): string {
  const isFullNext = moonPhase === 'New moon' || (moonPhase !== 'Full moon' && moonCycle < 0.5);
  const days = Math.round((((isFullNext ? 1.5 : 1) - moonCycle) % 1) * LUNAR_MONTH_DAYS);
  return `${isFullNext ? 'Full' : 'New'} moon in about ${days > 1 ? `${days} days` : 'a day'}.`;
}

export const sayClock = ({ timeZone, units }: Outlook, time: string | null): string =>
  time === null ? DASH : formatTime(Date.parse(time), timeZone, units);

export const sunFacts = (outlook: Outlook, { dawn, solarNoon, dusk }: Sky): Fact[] => [
  { label: 'First light', value: sayClock(outlook, dawn) },
  { label: 'Solar noon', value: sayClock(outlook, solarNoon) },
  { label: 'Last light', value: sayClock(outlook, dusk) },
];

export const moonFacts = (outlook: Outlook, { moonrise, moonset }: Sky): Fact[] => [
  { label: 'Moonrise', value: moonrise ? sayClock(outlook, moonrise) : 'None today' },
  { label: 'Moonset', value: moonset ? sayClock(outlook, moonset) : 'None today' },
];

/** The SVG path of the lit part of a moon centred on the origin: half the rim, then back along the terminator. */
export function litMoonPath(
  { moonIllum, moonLitSide }: Pick<Sky, 'moonIllum' | 'moonLitSide'>,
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
