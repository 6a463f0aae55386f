import * as z from 'zod';
import type { Coordinates } from '@/core/geo';
import { LONGEST_SEARCH } from '@/core/search';
import type { TidePoint } from '@/core/tides/curve';
import { MOST_TIDE_DAYS, tideTableSchema } from '@/core/tides/prediction';
import { stationListSchema, type TideStation } from '@/core/tides/station';
import { toIso } from '@/core/time';
import { Problem } from '@/server/http/problem';
import { integerBetween, pointQuery } from '@/server/http/query';
import type { Platform } from '@/server/platform/platform';
import { daysAt } from './days';
import { createPredictor, pointsWithin } from './predict';
import type { Span, TideSource } from './source';
import { keepStationLists } from './station-lists';
import { prepareReachableStations, searchStations, stationById } from './stations';

export interface Tides {
  /** Null when none is within 100 km. */
  nearestStation(point: Coordinates): Promise<TideStation | null>;
  /**
   * Highs, lows and half-hourly heights over at most ten days; read them with `waterAt`.
   * It asks no agency, so background work may call it. Null for an unknown station.
   */
  heights(stationId: string, span: Span): Promise<TidePoint[] | null>;
}

const stationsRoute = {
  summary: 'Tide stations within 100 km of a position, or by name',
  querystring: pointQuery.partial().extend({ q: z.string().trim().min(1).max(LONGEST_SEARCH).optional() }),
  response: { 200: stationListSchema },
};

const tableRoute = {
  summary: "A station's highs, lows and curve, for days in its own time zone",
  params: z.object({ id: z.string().regex(/^[\w-]+$/, "must be a station's id") }),
  querystring: z.object({
    date: z.iso
      .date('must be a date such as 2027-01-31')
      .startsWith('20', 'must be in this century')
      .optional(),
    days: integerBetween(1, MOST_TIDE_DAYS).default(7),
  }),
  response: { 200: tideTableSchema },
};

export async function createTides(platform: Platform, { source }: { source: TideSource }): Promise<Tides> {
  const { api, clock, db } = platform;
  await platform.migrate('tides');
  const stationsReady = keepStationLists(platform, source);
  const reachableFrom = prepareReachableStations(db);
  const predict = createPredictor(platform.feedHealth, source);

  api.get('/v1/tides/stations', { schema: stationsRoute }, async ({ query: { lat, lon, q } }) => {
    const point = lat === undefined || lon === undefined ? null : { lat, lon };
    await stationsReady();
    if (q) return { stations: await searchStations(db, q, point) };
    if (point) return { stations: await reachableFrom(point) };
    throw new Problem(400, 'Give lat and lon, or q.');
  });

  api.get('/v1/tides/:id', { schema: tableRoute }, async ({ params, query }) => {
    await stationsReady();
    const station = await stationById(db, params.id);
    if (!station) throw new Problem(404, 'No tide station has this id.');
    const { days, span } = daysAt(station, query.date ?? clock.now(), query.days);
    const predicted = await predict(station, span, { mayAsk: true });
    if (!predicted) throw new Problem(503, 'Predictions for this station are unavailable right now.');
    const predictions = pointsWithin(predicted, span).map(({ timeMs, ...point }) => ({
      stationId: station.id,
      time: toIso(timeMs),
      ...point,
    }));
    const { datum, curve, credit } = predicted;
    return { station, datum, predictions, curveEstimated: curve === null, days, credit };
  });

  return {
    async nearestStation(point) {
      await stationsReady();
      return (await reachableFrom(point))[0] ?? null;
    },
    async heights(stationId, span) {
      await stationsReady();
      const station = await stationById(db, stationId);
      const predicted = station && (await predict(station, span, { mayAsk: false }));
      return predicted ? pointsWithin(predicted, span) : null;
    },
  };
}
