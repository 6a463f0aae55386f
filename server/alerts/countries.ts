import moment from 'moment-timezone';
import type { Coordinates } from '@/core/geo';
import { timeZoneAt } from '@/server/time/zones';

/** The zone table lists these under a second country that merely shares their clock. */
const HOME_COUNTRY: Record<string, string> = {
  'America/Panama': 'PA',
  'America/Phoenix': 'US',
  'America/Puerto_Rico': 'PR',
  'Europe/Zurich': 'CH',
};

/** Time zones end exactly at borders and at the edge of territorial waters, so they serve as a country map. */
export function liesIn(...countries: string[]): (point: Coordinates) => boolean {
  const zones = new Set(
    countries.flatMap((country) =>
      moment.tz.zonesForCountry(country).filter((zone) => (HOME_COUNTRY[zone] ?? country) === country),
    ),
  );
  return (point) => zones.has(timeZoneAt(point));
}
