import * as z from 'zod';
import { glanceAt, type Glance } from '@/core/forecast/glance';
import { historySchema } from '@/core/forecast/history';
import { snapshotSchema, type ForecastSnapshot } from '@/core/forecast/snapshot';
import { sourceSeriesSchema } from '@/core/forecast/spread';
import type { Coordinates } from '@/core/geo';
import { unknownNextHour } from '@/core/precipitation/minutes';
import { AIR_MONITORS, followAirMonitors } from '@/server/air/monitors';
import type { Grids } from '@/server/grids/grids';
import { PRODUCTS } from '@/server/grids/products';
import { historyOf } from '@/server/history/past';
import { createStations, STATION_REPORTS } from '@/server/history/stations';
import { preparedBytes, prepareJson, sendPrepared } from '@/server/http/prepared-json';
import { Problem } from '@/server/http/problem';
import { pointQuery } from '@/server/http/query';
import { NOWCAST_UPDATED, type Nowcast } from '@/server/nowcast/nowcast';
import type { Places } from '@/server/places/places';
import type { Platform } from '@/server/platform/platform';
import { createScoring } from '@/server/scoring/scoring';
import { isBelievable } from './anchor';
import { forecastCell, type Cell } from './cell';
import { composeSnapshot } from './compose';
import { createMinuteCache } from './minute-cache';
import { modelSources } from './models';
import type { CellOutlook } from './outlook';
import { createOutlooks, OUTLOOKS_EXPIRED, type Asker } from './outlooks';
import type { ForecastSources } from './source';
import { eachSourceAlone } from './source-uses';

export interface Forecasts {
  /** For background work: reads only caches and our own grids. Null when they hold nothing. */
  fromCaches(point: Coordinates): Promise<ForecastSnapshot | null>;
  /** The gist of the same. */
  glanceAt(point: Coordinates): Promise<Glance['weather']>;
  /** Has every process ask the sources anew. Their last answers stay, to fall back on. */
  expire(): Promise<void>;
}

interface Needs {
  sources: ForecastSources;
  places: Pick<Places, 'nearestTown'>;
  grids: Pick<Grids, 'seriesAt'>;
  nowcast: Pick<Nowcast, 'nextHourAt'>;
}

const BYTES_A_GLANCE = 700;

const forecastQuery = pointQuery.extend({
  background: z
    .enum(['true', 'false'])
    .optional()
    .describe('Set when nobody is looking, so that no agency is asked'),
});

export async function createForecasts(platform: Platform, needs: Needs): Promise<Forecasts> {
  const { api, clock, signals } = platform;
  await platform.migrate('forecast');
  const sources = [...needs.sources.points, ...modelSources(platform, needs.grids, needs.sources.creditGrid)];
  const radarCredit = needs.sources.creditGrid('radar', PRODUCTS['radar-conus']);
  const credits = sources.map(({ credit }) => credit);
  const stations = await createStations(platform, needs.sources.stations);
  const airNear = followAirMonitors(platform, needs.sources.air);
  const scoring = await createScoring(platform, { stations, credits });
  const replies = createMinuteCache(clock, {
    async make(cell, asker) {
      const outlook = await outlookOf(cell, asker);
      // The list of places should show what the page has just learned.
      glances.forget(cell);
      return prepareJson(await compose(cell, outlook));
    },
    bytesOf: preparedBytes,
    mostBytes: 48 * 2 ** 20,
  });
  const glances = createMinuteCache(clock, {
    make: (cell) => fromCaches(cell).then((snapshot) => snapshot && glanceAt(snapshot, clock.now())),
    bytesOf: () => BYTES_A_GLANCE,
    mostBytes: 8 * 2 ** 20,
  });
  const caches = [replies, glances];
  const outlooks = createOutlooks(platform, {
    sources,
    places: needs.places,
    scoring,
    onLateSource: (cell) => caches.forEach(({ forget }) => forget(cell)),
  });
  for (const topic of [NOWCAST_UPDATED, STATION_REPORTS, AIR_MONITORS, OUTLOOKS_EXPIRED])
    for (const { forgetAll } of caches) signals.on(topic, forgetAll);

  async function outlookOf(cell: Cell, asker: Asker): Promise<CellOutlook> {
    const outlook = await outlooks.of(cell, asker);
    if (!outlook)
      throw new Problem(503, 'No forecast source has answered for this place. Try again shortly.');
    return outlook;
  }

  async function observe(cell: Cell, { blend }: CellOutlook) {
    const observations = await stations.observationsAt(cell, blend.elevationM);
    if (!observations) return null;
    const { report, isCurrent } = observations;
    return isBelievable(report, blend, isCurrent ? clock.now() : report.observedAt) ? observations : null;
  }

  async function compose(point: Cell, outlook: CellOutlook): Promise<ForecastSnapshot> {
    const [observations, air, nextHour] = await Promise.all([
      observe(point, outlook),
      airNear(point),
      needs.nowcast.nextHourAt(point).catch((err: unknown) => {
        platform.log.error({ err }, 'a forecast went without its minutes');
        return unknownNextHour(clock.now());
      }),
    ]);
    const nowMs = clock.now();
    return composeSnapshot({ point, nowMs, outlook, credits, radarCredit, observations, air, nextHour });
  }

  async function fromCaches(cell: Cell): Promise<ForecastSnapshot | null> {
    const outlook = await outlooks.of(cell, 'background');
    return outlook && compose(cell, outlook);
  }

  const forecast = {
    summary: 'The blended forecast for a position',
    querystring: forecastQuery,
    response: { 200: snapshotSchema },
  };
  // Not async: a cached answer is sent without a promise, which would cost a good part of such a request.
  api.get('/v1/forecast', { schema: forecast, compress: false }, ({ query }, reply) => {
    const json = replies.of(forecastCell(query), query.background === 'true' ? 'background' : 'person');
    if (json instanceof Promise)
      return json.then(async (prepared) => void (await sendPrepared(reply, prepared)));
    sendPrepared(reply, json);
  });

  const alone = {
    summary: "Each source's own forecast, hour by hour",
    querystring: pointQuery,
    response: { 200: sourceSeriesSchema },
  };
  api.get('/v1/forecast/sources', { schema: alone }, async ({ query }) =>
    eachSourceAlone(await outlookOf(forecastCell(query), 'person'), credits, clock.now()),
  );

  const history = {
    summary: 'The last 48 hours, observed or marked as modelled',
    querystring: pointQuery,
    response: { 200: historySchema },
  };
  api.get('/v1/history', { schema: history }, async ({ query }) => {
    const cell = forecastCell(query);
    const outlook = await outlookOf(cell, 'person');
    return historyOf(cell, outlook.blend, await observe(cell, outlook), clock.now());
  });

  return {
    fromCaches: (point) => fromCaches(forecastCell(point)),
    glanceAt: async (point) => glances.of(forecastCell(point), 'background'),
    expire: outlooks.expire,
  };
}
