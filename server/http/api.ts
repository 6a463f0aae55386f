import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { fastify, LogController, type FastifyBaseLogger } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { Registry } from 'prom-client';
import { MINUTE_MS, SECOND_MS } from '@/core/time';
import type { ServerSettings } from '@/server/platform/settings';
import { GZIP } from './prepared-json';
import { createProblemHandler } from './problem';

export type Api = Awaited<ReturnType<typeof createApi>>;

const LARGEST_BODY_BYTES = 64 * 1024;
/** A smaller reply is compressed in less time than a stream takes to set up. */
const STREAMED_FROM_BYTES = 64 * 1024;
/** A map that plays radar asks for far more than any other screen. */
const TILE_ALLOWANCE = 40;
const HANG_UP_EVERY_MS = 100;

/** The route option for tiles and other small parts of the map. */
export const tileRateLimit = (settings: ServerSettings) => ({
  rateLimit: { max: settings.REQUESTS_PER_MINUTE * TILE_ALLOWANCE, timeWindow: MINUTE_MS },
});

export async function createApi(settings: ServerSettings, log: FastifyBaseLogger, metrics: Registry) {
  const answerWithProblem = createProblemHandler(metrics);
  const api = fastify({
    loggerInstance: log,
    // Addresses hold coordinates, so requests are not logged.
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (logger) => logger,
    trustProxy: settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
    bodyLimit: LARGEST_BODY_BYTES,
    requestTimeout: 30 * SECOND_MS,
    return503OnClosing: false,
    frameworkErrors: answerWithProblem,
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(answerWithProblem);
  // A connection that is busy when closing begins would otherwise be kept alive after its answer.
  api.addHook('preClose', async () => {
    if (!api.server.listening) return;
    const hangingUp = setInterval(() => api.server.closeIdleConnections(), HANG_UP_EVERY_MS).unref();
    api.server.once('close', () => clearInterval(hangingUp));
  });
  await api.register(rateLimit, {
    max: settings.REQUESTS_PER_MINUTE,
    timeWindow: MINUTE_MS,
    cache: 50_000,
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });
  await api.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    zlibOptions: GZIP,
    syncThreshold: STREAMED_FROM_BYTES,
  });
  await api.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Petrel', version: '1' } },
    transform: jsonSchemaTransform,
  });
  api.get('/openapi.json', { schema: { hide: true } }, () => api.swagger());
  return api;
}
