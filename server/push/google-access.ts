import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { request, type Dispatcher } from 'undici';
import * as z from 'zod';
import { MINUTE_MS, SECOND_MS } from '@/core/time';
import { SEND_TIMEOUT_MS } from './sender';

/** The key file of a Google service account. */
export const serviceAccountSchema = z.object({
  project_id: z.string().min(1),
  client_email: z.string().min(1),
  private_key: z.string().min(1),
  token_uri: z.url(),
});
export type ServiceAccount = z.infer<typeof serviceAccountSchema>;

const grantSchema = z.object({ access_token: z.string(), expires_in: z.number() });
const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const RENEW_EARLY_MS = 5 * MINUTE_MS;

/** One access token that all sends share, renewed before it lapses. */
export function createGoogleAccess(account: ServiceAccount, dispatcher: Dispatcher) {
  const key = createPrivateKey(account.private_key);
  let held: { token: string; renewAt: number } | undefined;
  let renewal: Promise<string> | undefined;

  async function renew() {
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(account.client_email)
      .setAudience(account.token_uri)
      .setIssuedAt()
      .setExpirationTime('1h')
      .sign(key);
    const { statusCode, body } = await request(account.token_uri, {
      dispatcher,
      method: 'POST',
      signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      body: String(
        new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
      ),
    });
    const text = await body.text();
    if (statusCode !== 200) throw new Error(`Google refused the service account (${statusCode})`);
    const grant = grantSchema.parse(JSON.parse(text));
    held = { token: grant.access_token, renewAt: Date.now() + grant.expires_in * SECOND_MS - RENEW_EARLY_MS };
    return held.token;
  }

  return {
    token: async (): Promise<string> =>
      held && held.renewAt > Date.now()
        ? held.token
        : (renewal ??= renew().finally(() => (renewal = undefined))),
    /** Drops a token that Google has turned down. */
    discard(token: string) {
      if (held?.token === token) held = undefined;
    },
  };
}
