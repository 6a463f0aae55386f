import { STATUS_CODES } from 'node:http';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Counter, type Registry } from 'prom-client';
import { isDatabaseUnavailable } from '@/server/db/errors';

const RETRY_AFTER_SECONDS = 5;

/** Thrown by a route to answer with this status and a sentence for the caller. */
export class Problem extends Error {
  constructor(
    readonly statusCode: number,
    detail: string,
  ) {
    super(detail);
  }
}

function asProblem(error: FastifyError | Problem): Problem | undefined {
  if (error instanceof Problem) return error;
  if (error.validation) {
    const faults = error.validation.slice(0, 5).map(({ instancePath, message }) => {
      const field = instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
      return `${field}: ${message}`;
    });
    return new Problem(400, faults.join('; '));
  }
  if (error.statusCode && error.statusCode < 500) return new Problem(error.statusCode, error.message);
  if (isDatabaseUnavailable(error))
    return new Problem(503, 'The database is unavailable. Try again shortly.');
  return undefined;
}

/** Answers any error as `application/problem+json`, and counts it. */
export function createProblemHandler(metrics: Registry) {
  const problems = new Counter({
    name: 'petrel_problems_total',
    help: 'Requests answered with an error',
    labelNames: ['route', 'status'],
    registers: [metrics],
  });

  return (error: FastifyError | Problem, request: FastifyRequest, reply: FastifyReply) => {
    const route = request.routeOptions.url ?? 'unknown';
    const known = asProblem(error);
    if (!known) request.log.error({ err: error, route }, 'a request failed');
    const { statusCode: status, message: detail } = known ?? new Problem(500, 'The server could not answer.');
    problems.inc({ route, status });
    if (status === 503) reply.header('retry-after', RETRY_AFTER_SECONDS);
    return reply
      .code(status)
      .header('cache-control', 'no-store')
      .type('application/problem+json')
      .send(JSON.stringify({ title: STATUS_CODES[status], status, detail }));
  };
}
