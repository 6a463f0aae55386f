import { randomUUID } from 'node:crypto';
import { fastify } from 'fastify';
import { importSPKI, jwtVerify } from 'jose';
import * as z from 'zod';
import type { FcmOptions } from '@/server/push/fcm';
import { createKeyFolder, newRsaKeys } from './key-files';

const PROJECT = 'petrel-tests';
const CLIENT = 'push@petrel-tests.example';

const messageSchema = z.strictObject({
  token: z.string().min(1),
  notification: z.strictObject({ title: z.string(), body: z.string() }).optional(),
  data: z.record(z.string().regex(/^(?!from$|gcm|google)/), z.string()).optional(),
  android: z.strictObject({
    priority: z.enum(['HIGH', 'NORMAL']),
    ttl: z.string().regex(/^\d+s$/),
    collapseKey: z.string().optional(),
    notification: z.strictObject({ channelId: z.string(), tag: z.string() }).optional(),
  }),
});
type FcmMessage = z.infer<typeof messageSchema>;

interface FcmRefusal {
  status: number;
  errorCode?: string;
  retryAfterSeconds?: number;
}

/** Sees each well-formed message. It is accepted unless a refusal is returned. */
type FcmScript = (message: FcmMessage) => FcmRefusal | void | Promise<FcmRefusal | void>;

/** A local server that speaks FCM's HTTP v1 API and Google's exchange of a signed claim for a token. */
export async function startFcmServer(script: FcmScript = () => {}, { keep = true } = {}) {
  const keys = newRsaKeys();
  const publicKey = await importSPKI(keys.publicKey, 'RS256');
  const received: FcmMessage[] = [];
  const accessTokens = new Set<string>();
  const server = fastify({ forceCloseConnections: true });

  server.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, form, done) => done(null, Object.fromEntries(new URLSearchParams(String(form)))),
  );
  server.post<{ Body: { grant_type: string; assertion: string } }>('/token', async ({ body }, reply) => {
    const expected = { issuer: CLIENT, audience: `${url}/token` };
    const claim = await jwtVerify(body.assertion, publicKey, expected).catch(() => null);
    if (
      !body.grant_type.endsWith(':jwt-bearer') ||
      !String(claim?.payload.scope).endsWith('firebase.messaging')
    ) {
      return reply.code(400).send({ error: 'invalid_grant' });
    }
    const token = randomUUID();
    accessTokens.add(token);
    return { access_token: token, expires_in: 3599, token_type: 'Bearer' };
  });

  async function judge(authorization = '', given: unknown): Promise<FcmRefusal | void> {
    if (!accessTokens.has(authorization.replace('Bearer ', ''))) return { status: 401 };
    const message = messageSchema.safeParse(given).data;
    if (!message || Buffer.byteLength(JSON.stringify([message.notification, message.data])) > 4096) {
      return { status: 400, errorCode: 'INVALID_ARGUMENT' };
    }
    const refusal = await script(message);
    if (!refusal && keep) received.push(message);
    return refusal;
  }

  server.post<{ Body: { message: unknown } }>(
    `/v1/projects/${PROJECT}/messages::send`,
    async (request, reply) => {
      const refusal = await judge(request.headers.authorization, request.body.message);
      if (!refusal) return { name: `projects/${PROJECT}/messages/${request.id}` };
      const { status, errorCode, retryAfterSeconds } = refusal;
      const details = errorCode
        ? [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }]
        : [];
      if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
      return reply.code(status).send({ error: { code: status, details } });
    },
  );

  const url: string = await server.listen({ host: '127.0.0.1', port: 0 });
  const account = {
    project_id: PROJECT,
    client_email: CLIENT,
    private_key: keys.privateKey,
    token_uri: `${url}/token`,
  };
  const files = createKeyFolder();
  return {
    /** The accepted messages. */
    received,
    /** Those granted so far. Clear it to make them lapse. */
    accessTokens,
    /** For `createFcmSender` in this process. */
    options: { url, account } satisfies FcmOptions,
    /** For a server in a process of its own. */
    environment: { FCM_URL: url, FCM_KEY_FILE: files.write('fcm.json', JSON.stringify(account)) },
    close: () => server.close().finally(files.remove),
  };
}
