import { once } from 'node:events';
import { createSecureServer, type Http2Session, type IncomingHttpHeaders } from 'node:http2';
import type { AddressInfo } from 'node:net';
import { importSPKI, jwtVerify } from 'jose';
import type { ApnsOptions } from '@/server/push/apns';
import { createKeyFolder, newEcKeys } from './key-files';
import { newLoopbackCertificate } from './loopback-certificate';

interface ApnsPush {
  token: string;
  headers: IncomingHttpHeaders;
  payload: { aps: Record<string, unknown>; body?: unknown };
  bytes: number;
}

interface ApnsRefusal {
  status: number;
  reason: string;
  timestamp?: number;
}

/** Sees each well-formed push. It is accepted unless a refusal is returned. */
type ApnsScript = (push: ApnsPush) => ApnsRefusal | void | Promise<ApnsRefusal | void>;

const IDENTITY = { keyId: 'TESTKEY123', teamId: 'TESTTEAM12', bundleId: 'app.petrel.weather' };
const TOPICS: Record<string, string> = {
  alert: IDENTITY.bundleId,
  background: IDENTITY.bundleId,
  liveactivity: `${IDENTITY.bundleId}.push-type.liveactivity`,
};

function faultIn({ token, headers, bytes }: ApnsPush): ApnsRefusal | undefined {
  const type = String(headers['apns-push-type']);
  const faults: [boolean, number, string][] = [
    [headers[':method'] !== 'POST', 405, 'MethodNotAllowed'],
    [!/^[0-9a-f]+$/i.test(token), 400, 'BadDeviceToken'],
    [!TOPICS[type], 400, 'InvalidPushType'],
    [headers['apns-topic'] !== TOPICS[type], 400, 'BadTopic'],
    [type === 'background' && headers['apns-priority'] !== '5', 400, 'BadPriority'],
    [String(headers['apns-collapse-id']).length > 64, 400, 'BadCollapseId'],
    [!/^\d{1,10}$/.test(String(headers['apns-expiration'] ?? 0)), 400, 'BadExpirationDate'],
    [bytes > 4096, 413, 'PayloadTooLarge'],
  ];
  const fault = faults.find(([applies]) => applies);
  return fault && { status: fault[1], reason: fault[2] };
}

/** A local server that speaks APNs: HTTP/2 over TLS, signed provider tokens, and Apple's checks. */
export async function startApnsServer(script: ApnsScript = () => {}, { keep = true } = {}) {
  const signing = newEcKeys();
  const publicKey = await importSPKI(signing.publicKey, 'ES256');
  const tls = newLoopbackCertificate();
  const received: ApnsPush[] = [];
  const sessions = new Set<Http2Session>();
  const signatures = new Map<string, Promise<boolean>>();

  function isSigned(authorization = '') {
    const verdict =
      signatures.get(authorization) ??
      jwtVerify(authorization.replace(/^bearer /, ''), publicKey, {
        issuer: IDENTITY.teamId,
        maxTokenAge: '1h',
      }).then(
        ({ protectedHeader }) => protectedHeader.kid === IDENTITY.keyId,
        () => false,
      );
    signatures.set(authorization, verdict);
    return verdict;
  }

  async function judge(headers: IncomingHttpHeaders, body: Buffer): Promise<ApnsRefusal | void> {
    if (!(await isSigned(headers.authorization))) return { status: 403, reason: 'InvalidProviderToken' };
    if (body.length === 0) return { status: 400, reason: 'PayloadEmpty' };
    const token = String(headers[':path']).replace('/3/device/', '');
    const push = { token, headers, payload: JSON.parse(body.toString()), bytes: body.length };
    const refusal = faultIn(push) ?? (await script(push));
    if (!refusal && keep) received.push(push);
    return refusal;
  }

  const server = createSecureServer({
    ...tls,
    maxSessionMemory: 100,
    settings: { maxConcurrentStreams: 1000 },
  });
  server.on('session', (session) => sessions.add(session.on('close', () => sessions.delete(session))));
  server.on('stream', (stream, headers) => {
    const chunks: Buffer[] = [];
    stream.on('error', () => stream.destroy());
    stream.on('data', (chunk: Buffer) => chunks.push(chunk));
    stream.on('end', async () => {
      if (stream.aborted) return;
      const refusal = await judge(headers, Buffer.concat(chunks));
      if (stream.destroyed || stream.closed) return;
      stream.respond({ ':status': refusal?.status ?? 200 }, { endStream: !refusal });
      if (refusal) stream.end(JSON.stringify({ reason: refusal.reason, timestamp: refusal.timestamp }));
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = `https://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const files = createKeyFolder();
  return {
    /** The accepted pushes. */
    received,
    /** For `createApnsSender` in this process. */
    options: { ...IDENTITY, url, key: signing.privateKey, ca: [tls.cert] } satisfies ApnsOptions,
    /** For a server in a process of its own. */
    environment: {
      APNS_URL: url,
      APNS_KEY_ID: IDENTITY.keyId,
      APNS_TEAM_ID: IDENTITY.teamId,
      APNS_KEY_FILE: files.write('apns.p8', signing.privateKey),
      NODE_EXTRA_CA_CERTS: files.write('ca.pem', tls.cert),
    },
    async close() {
      files.remove();
      for (const session of sessions) session.destroy();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
