import * as z from 'zod';

export const feedSettings = z.object({
  FEED_CONTACT: z
    .string({ error: 'is required: an email address or web page where the agencies can reach you' })
    .regex(/^[\x20-\x7e]+$/, 'must be plain ASCII on one line'),
  FEED_MIRROR: z.url({ protocol: /^https?$/, error: 'must be an http or https address' }).optional(),
});
export type FeedSettings = z.infer<typeof feedSettings>;

/** A host's operator, and the request budget that all our processes share there. */
export interface Agency {
  id: string;
  requestsPerMinute: number;
  /** How many may go at once after a quiet spell. A second's worth by default. */
  burst?: number;
  /** The part of the burst that only alerts may spend, from 0 to 1. */
  alertShare?: number;
  /** Statuses besides 429 by which it says "slow down". */
  throttleStatuses?: number[];
}

export interface FeedRequest {
  agency: Agency;
  url: string;
  headers?: Record<string, string>;
  /**
   * `person`: someone is waiting, so a spent budget fails at once.
   * The others wait for it. `alert-areas` may spend the alerts' share, and `alerts` also ignores a pause.
   */
  purpose: 'person' | 'schedule' | 'alert-areas' | 'alerts';
  /** How long a reply stays fresh. By default, as long as the agency's headers say. */
  freshForMs?: number;
  /** How long a 404 stands, where it is an answer and no fault. */
  missingForMs?: number;
}

/** Throws when the body is not what the feed should send; such a reply is never cached. */
export type ReadReply<T> = (body: Buffer) => T | Promise<T>;

/** The one way to reach an agency. Failures are `FeedError`s. */
export interface Fetcher {
  /** A fresh reply, from the cache or from one upstream request that all askers share. */
  get<T>(request: FeedRequest, read: ReadReply<T>): Promise<T>;
  /** The last good reply of any age, without asking the agency. */
  peek<T>(url: string, read: ReadReply<T>): Promise<T | null>;
  /** A large file or a byte range of one, uncached. It times out only when it stalls. */
  download(request: FeedRequest, range?: { first: number; last?: number }): Promise<Buffer>;
}

/** Reads a JSON body and checks it against a schema. */
export const readJson =
  <Schema extends z.ZodType>(schema: Schema) =>
  (body: Buffer): z.output<Schema> =>
    schema.parse(JSON.parse(body.toString()));

/** One line of `npm run check-feeds`. */
export interface FeedCheck {
  name: string;
  run(): Promise<{ issuedAt: number | null; records: number; skipped?: number }>;
}
