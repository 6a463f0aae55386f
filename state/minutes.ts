import { useQuery } from '@tanstack/react-query';
import type { Coordinates } from '@/core/geo';
import {
  firstMinuteOf,
  MINUTES_REFRESH_MS,
  nextHourSchema,
  type NextHour,
} from '@/core/precipitation/minutes';
import { hourAhead, type HourAhead } from '@/core/precipitation/summary';
import { useApp, type App } from './app';
import { cachedQuery } from './cached-query';
import { useNow } from './now';

/** Minutes may be almost this old when a screen's timer starts, so half keeps the whole wait within the limit. */
const FRESH_MS = MINUTES_REFRESH_MS / 2;

export const minutesQuery = (app: App, { lat, lon }: Coordinates) =>
  cachedQuery(app, {
    key: ['minutes', lat, lon],
    schema: nextHourSchema,
    staleMs: FRESH_MS,
    fetch: () => app.services.api.get('/v1/minutes', { query: { lat, lon }, schema: nextHourSchema }),
  });

/** The place's newest minutes, be they its own or the snapshot's, kept fresh and timed from the present. */
export function useNextHour(place: Coordinates, snapshot: NextHour): HourAhead {
  const { data = snapshot } = useQuery({
    ...minutesQuery(useApp(), place),
    refetchInterval: FRESH_MS,
  });
  const hour = firstMinuteOf(snapshot) > firstMinuteOf(data) ? snapshot : data;
  // The clock ticks once a minute, so minutes that have just arrived may be ahead of it.
  return hourAhead(hour, Math.max(useNow(), firstMinuteOf(hour)));
}
