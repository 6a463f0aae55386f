import * as z from 'zod';
import {
  fireDetailSchema,
  fireListSchema,
  isLocated,
  nearbyFiresSchema,
  type FireDetail,
} from '@/core/fires/fire';
import { finePerimetersSchema, fireOverlaySchema, WIDEST_DETAIL_DEG } from '@/core/fires/overlay';
import type { SmokeSighting } from '@/core/fires/smoke';
import type { Coordinates } from '@/core/geo';
import { HOUR_MS } from '@/core/time';
import { MOST_TRACKED } from '@/core/tracking/tracked-item';
import type { Grids } from '@/server/grids/grids';
import { prepareLargeJson, sendPrepared } from '@/server/http/prepared-json';
import { Problem } from '@/server/http/problem';
import { numberBetween, pointQuery } from '@/server/http/query';
import type { Places } from '@/server/places/places';
import type { Platform } from '@/server/platform/platform';
import { firesNear, perimetersWithin } from './active-fires';
import { summaryOf } from './record';
import type { FireView } from './view';

interface Parts {
  view: FireView;
  credit: string;
  smokeOver(point: Coordinates): Promise<SmokeSighting | null>;
  grids: Pick<Grids, 'seriesAt'>;
  places: Pick<Places, 'nearestTown'>;
}

const nearQuery = pointQuery.extend({
  include: z
    .string()
    .transform((ids) => ids.split(','))
    .pipe(z.array(z.string()).max(MOST_TRACKED, `names at most ${MOST_TRACKED} fires`))
    .default([]),
});

const [longitude, latitude] = [numberBetween(-180, 180), numberBetween(-90, 90)];
const boxQuery = z
  .object({ west: longitude, south: latitude, east: longitude, north: latitude })
  .refine(
    ({ west, south, east, north }) =>
      [east - west, north - south].every((side) => side > 0 && side <= WIDEST_DETAIL_DEG),
    `must be a box of at most ${WIDEST_DETAIL_DEG} degrees a side`,
  );

export function serveFires(
  { api, clock }: Platform,
  { view, credit, smokeOver, grids, places }: Parts,
): void {
  async function windAt(point: Coordinates): Promise<FireDetail['wind']> {
    const { hrrr, gfs } = await grids.seriesAt(point, ['hrrr', 'gfs']);
    for (const { time, spanMs, windKph, windDeg } of [...(hrrr?.steps ?? []), ...(gfs?.steps ?? [])]) {
      const isNow = Math.abs(time - clock.now()) <= (spanMs ?? HOUR_MS) / 2;
      if (isNow && windKph !== null && windDeg !== null) return { speedKph: windKph, fromDeg: windDeg };
    }
    return null;
  }

  api.get(
    '/v1/fires',
    {
      compress: false,
      schema: { summary: 'Active fires, largest first', response: { 200: fireListSchema } },
    },
    async (_request, reply) => sendPrepared(reply, (await view.checked()).list),
  );

  const near = {
    summary: 'The fires nearest a position, and the smoke seen over it',
    querystring: nearQuery,
    response: { 200: nearbyFiresSchema },
  };
  api.get('/v1/fires/near', { schema: near }, async ({ query: { include, ...place } }) => {
    const [{ active, checkedAt }, town, smokeOverhead] = await Promise.all([
      view.checked(),
      places.nearestTown(place),
      smokeOver(place),
    ]);
    const covered = town?.countryCode === 'US';
    return { fires: firesNear(active, place, include), covered, smokeOverhead, checkedAt, credit };
  });

  const detail = {
    summary: 'One fire with its perimeter, growth and wind, or its last state once it is no longer listed',
    params: z.object({ id: z.string().toLowerCase() }),
    response: { 200: fireDetailSchema },
  };
  api.get('/v1/fires/:id', { schema: detail }, async ({ params }) => {
    const { all, checkedAt } = await view.checked();
    const fire = all.find(({ id }) => id === params.id);
    if (!fire) throw new Problem(404, 'No fire has this id.');
    const { perimeter, growth, incident } = fire;
    const wind = isLocated(incident) ? await windAt(incident) : null;
    return { ...summaryOf(fire), perimeter, growth, wind, checkedAt, credit };
  });

  api.get(
    '/v1/map/fires',
    {
      compress: false,
      schema: { summary: 'Every fire, for a wide map', response: { 200: fireOverlaySchema } },
    },
    async (_request, reply) => sendPrepared(reply, (await view.checked()).overview),
  );

  const perimeters = {
    summary: 'The perimeters in a box, in full detail',
    querystring: boxQuery,
    response: { 200: finePerimetersSchema },
  };
  api.get(
    '/v1/map/fire-perimeters',
    { compress: false, schema: perimeters },
    async ({ query: { west, south, east, north } }, reply) => {
      const within = perimetersWithin((await view.checked()).active, [west, south, east, north]);
      return sendPrepared(reply, await prepareLargeJson({ perimeters: within }));
    },
  );
}
