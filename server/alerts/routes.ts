import * as z from 'zod';
import { alertDetailSchema, placeAlertsSchema, type AlertShapes } from '@/core/alerts/alert';
import { prepareLargeJson, sendPrepared, type PreparedJson } from '@/server/http/prepared-json';
import { Problem } from '@/server/http/problem';
import { pointQuery } from '@/server/http/query';
import type { Platform } from '@/server/platform/platform';
import type { Board } from './board';
import { isUp, type LookUp } from './look-up';
import { alertOf, areaOf, featuresOf } from './present';
import { covers, type Situation } from './situation';
import type { AlertSource } from './source';

export function serveAlerts(
  { api, clock }: Platform,
  board: Board,
  sources: AlertSource[],
  lookUp: LookUp,
): void {
  api.get(
    '/v1/alerts',
    {
      schema: {
        summary: 'The official alerts in force at a point',
        querystring: pointQuery.extend({ background: z.stringbool().default(false) }),
        response: { 200: placeAlertsSchema },
      },
    },
    async ({ query }) => {
      const { pieces, coverage } = await lookUp(query, query.background ? 'background' : 'person');
      return { alerts: pieces.map(alertOf), ...coverage };
    },
  );

  api.get(
    '/v1/alerts/:id',
    {
      schema: {
        summary:
          'One alert with its area, as it stands at a point if one is given. An ended one is kept for a day',
        params: z.object({ id: z.string() }),
        querystring: pointQuery.partial(),
        response: { 200: alertDetailSchema },
      },
    },
    async ({ params, query: { lat, lon } }) => {
      const point = lat === undefined || lon === undefined ? undefined : { lat, lon };
      const here =
        point && (await lookUp(point, 'background')).pieces.find(({ event }) => event.id === params.id);
      const pieces = (await board.read()).situation.piecesOf(params.id);
      const piece = here ?? pieces.find((candidate) => point && covers(candidate, point)) ?? pieces[0];
      if (!piece) throw new Problem(404, 'This alert has ended and is no longer kept.');
      const isSurelyOutside = point !== undefined && pieces.every(({ shape }) => shape !== null);
      return {
        ...alertOf(piece),
        appliesHere: here ? true : isSurelyOutside ? false : null,
        areaPolygon: areaOf(pieces.filter(({ part }) => part.id === piece.part.id)),
      };
    },
  );

  let shapes: { situation: Situation; down: string; json: Promise<PreparedJson> } | undefined;
  api.get(
    '/v1/map/alerts',
    { compress: false, schema: { summary: 'The areas of all alerts in force, as GeoJSON' } },
    async (_request, reply) => {
      const { situation, checkedAt } = await board.read();
      const unavailable = sources
        .filter((source) => !isUp(source, checkedAt.get(source.id), clock.now()))
        .map(({ agency }) => agency);
      if (shapes?.situation !== situation || shapes.down !== unavailable.join()) {
        const body: AlertShapes = {
          type: 'FeatureCollection',
          features: featuresOf(situation.pieces),
          unavailable,
        };
        shapes = { situation, down: unavailable.join(), json: prepareLargeJson(body) };
      }
      return sendPrepared(reply, await shapes.json);
    },
  );
}
