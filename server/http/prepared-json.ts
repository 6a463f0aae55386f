import { setImmediate as nextTurn } from 'node:timers/promises';
import { promisify } from 'node:util';
import { gzip, gzipSync } from 'node:zlib';
import type { FastifyReply } from 'fastify';

/** A reply serialised and compressed once, to be sent many times. */
export interface PreparedJson {
  plain: Buffer;
  gzipped: Buffer;
}

/** The default takes half as long again to save a twentieth of the bytes. */
export const GZIP = { level: 4 };
const CHARACTERS_A_TURN = 100_000;

export function prepareJson(value: unknown): PreparedJson {
  const plain = Buffer.from(JSON.stringify(value));
  // zlib returns a view of a larger buffer, which a cache would keep whole.
  return { plain, gzipped: Buffer.from(gzipSync(plain, GZIP)) };
}

function* jsonPieces(fields: object): Generator<string> {
  yield '{';
  for (const [nth, [name, value]] of Object.entries(fields).entries()) {
    yield `${nth ? ',' : ''}${JSON.stringify(name)}:`;
    if (Array.isArray(value)) {
      yield '[';
      for (const [index, item] of value.entries()) yield `${index ? ',' : ''}${JSON.stringify(item)}`;
      yield ']';
    } else yield JSON.stringify(value ?? null);
  }
  yield '}';
}

/** The same for an object that holds long lists, a little at a time so that requests are not held up. */
export async function prepareLargeJson(fields: object): Promise<PreparedJson> {
  const parts: Buffer[] = [];
  let text = '';
  for (const piece of jsonPieces(fields)) {
    text += piece;
    if (text.length < CHARACTERS_A_TURN) continue;
    parts.push(Buffer.from(text));
    text = '';
    await nextTurn();
  }
  const plain = Buffer.concat([...parts, Buffer.from(text)]);
  return { plain, gzipped: await promisify(gzip)(plain, GZIP) };
}

export const preparedBytes = ({ plain, gzipped }: PreparedJson): number => plain.length + gzipped.length;

/** For routes with `compress: false`. */
export function sendPrepared(reply: FastifyReply, { plain, gzipped }: PreparedJson): FastifyReply {
  reply.header('content-type', 'application/json; charset=utf-8').header('vary', 'accept-encoding');
  if (!reply.request.headers['accept-encoding']?.includes('gzip')) return reply.send(plain);
  return reply.header('content-encoding', 'gzip').send(gzipped);
}
