import moment from 'moment-timezone';

export const isKnownZone = (timeZone: string): boolean => moment.tz.zone(timeZone) !== null;

/** By the package's rules, which are newer than Node's. */
export const minutesEastIn = (timeZone: string, timeMs: number): number =>
  -(moment.tz.zone(timeZone)?.utcOffset(timeMs) ?? 0);

/** "MDT", or "UTC+04" where the zone has no letters. */
export const zoneLetters = (timeZone: string, timeMs: number): string =>
  (moment.tz.zone(timeZone)?.abbr(timeMs) ?? 'UTC').replace(/^(?=[+-])/, 'UTC');
