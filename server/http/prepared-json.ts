import { gzipSync } from 'node:zlib';
import type { FastifyReply } from 'fastify';

/** A reply serialised and compressed once, to be sent many times. */
export interface PreparedJson {
  plain: Buffer;
  gzipped: Buffer;
}

export function prepareJson(value: unknown): PreparedJson {
  const plain = Buffer.from(JSON.stringify(value));
  // zlib returns a view of a larger buffer, which a cache would keep whole.
  return { plain, gzipped: Buffer.from(gzipSync(plain)) };
}

export const preparedBytes = ({ plain, gzipped }: PreparedJson): number => plain.length + gzipped.length;

/** For routes with `compress: false`. */
export function sendPrepared(reply: FastifyReply, { plain, gzipped }: PreparedJson): FastifyReply {
  reply.header('content-type', 'application/json; charset=utf-8').header('vary', 'accept-encoding');
  if (!reply.request.headers['accept-encoding']?.includes('gzip')) return reply.send(plain);
  return reply.header('content-encoding', 'gzip').send(gzipped);
}
