import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createDirectFetcher } from '@/server/feeds/direct-fetcher';
import { createFeedHttp } from '@/server/feeds/http';

interface MirrorRequest {
  /** The agency's own address. */
  url: URL;
  headers: IncomingHttpHeaders;
}

export interface MirrorReply {
  status?: number;
  headers?: Record<string, string>;
  /** Bytes, text, or a value to send as JSON. */
  body?: unknown;
  fault?: 'hang' | 'cut-short';
}

/** Returns nothing for a 404. */
export type Replay = (request: MirrorRequest) => MirrorReply | undefined | Promise<MirrorReply | undefined>;

function send(
  response: ServerResponse,
  { status = 200, headers, body = '', fault }: MirrorReply,
  range = '',
) {
  if (fault === 'hang') return;
  let bytes =
    body instanceof Uint8Array ? body : Buffer.from(typeof body === 'string' ? body : JSON.stringify(body));
  const [, first, last] = (status === 200 && /^bytes=(\d+)-(\d*)$/.exec(range)) || [];
  if (first) bytes = bytes.subarray(Number(first), last ? Number(last) + 1 : undefined);
  response.writeHead(first ? 206 : status, { ...headers, 'content-length': bytes.length });
  if (fault === 'cut-short') response.write(bytes.subarray(0, bytes.length / 2), () => response.destroy());
  else response.end(bytes);
}

/** A local server for FEED_MIRROR. The first replay that has an answer gives it. */
export async function startFeedMirror(...replays: Replay[]) {
  const requests: MirrorRequest[] = [];
  const server = createServer(async ({ url, headers }, response) => {
    const request = { url: new URL(`https:/${url}`), headers };
    requests.push(request);
    let reply: MirrorReply | undefined;
    for (const replay of replays) reply ??= await replay(request);
    send(response, reply ?? { status: 404 }, headers.range);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url,
    requests,
    /** Reads the mirror with no cache and no database. */
    fetcher: createDirectFetcher(createFeedHttp({ FEED_CONTACT: 'tests', FEED_MIRROR: url })),
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
