import type { Coordinates } from '@/core/geo';
import { nextHourSchema, type NextHour } from '@/core/precipitation/minutes';
import type { PrecipitationTiming } from '@/core/precipitation/timing';
import type { Grids } from '@/server/grids/grids';
import { pointQuery } from '@/server/http/query';
import type { Platform } from '@/server/platform/platform';

/** Sent through `platform.signals` when minutes have changed. */
export const NOWCAST_UPDATED = 'nowcast-updated';

/** Reads only our own grids, so it spends no agency's request budget. */
export interface Nowcast {
  /** Sixty minutes from the present one: by radar where it can, else by model, else unknown. */
  nextHourAt(point: Coordinates): Promise<NextHour>;
  /** The newest radar run, ready to be asked about very many points. Take a new one for each pass. */
  scan(): Promise<RainScan>;
}

export interface RainScan {
  /**
   * The timing by radar alone, as of the moment that the scan was taken: `unknown` without fresh radar.
   * A point in a dry block costs one look-up, and the rest are traced once for each radar cell.
   */
  timingAt(point: Coordinates): PrecipitationTiming;
}

/** Where minutes come from. They are worked out from the grids, so the source is made after them. */
export type MinuteSource = (platform: Platform, grids: Grids) => Promise<Nowcast>;

export async function createNowcast(
  platform: Platform,
  { grids, source }: { grids: Grids; source: MinuteSource },
): Promise<Nowcast> {
  const nowcast = await source(platform, grids);
  const schema = {
    summary: 'Precipitation for each of the next sixty minutes',
    querystring: pointQuery,
    response: { 200: nextHourSchema },
  };
  platform.api.get('/v1/minutes', { schema }, ({ query }) => nowcast.nextHourAt(query));
  return nowcast;
}
