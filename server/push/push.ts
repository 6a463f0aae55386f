import type { RegisteredPlace } from '@/core/push/registration';
import type { Platform } from '@/server/platform/platform';
import { serveDevices } from './device-routes';
import { createDirectory, type Directory } from './directory';
import { createDispatch, type DeadTokenListener } from './dispatch';
import type { Notice } from './notice';
import { queueNotices, recordsOf, type NotifyOutcome } from './notify';
import { enqueue, expire, type Outgoing } from './outbox';
import type { RegisteredPosition } from './positions';
import { copyRecords, writeRecords, writeRecordsAt, type Renaming } from './records';
import { forgetThePast } from './registry';
import { createReviews, type Reviewer } from './reviews';
import type { PushSenders } from './sender';

type PlacesListener = (places: RegisteredPlace[]) => Promise<unknown>;

export interface Push extends Directory {
  /** The one path for news: premium gate, switches, quiet hours, the once-only record and the outbox. */
  notify(notices: Notice[]): Promise<NotifyOutcome[]>;
  /** Counts the notices as told without sending anything. */
  markTold(notices: Omit<Notice, 'compose'>[]): Promise<void>;
  /** The same for the places at these positions, without reading their devices. */
  markToldAt(positions: RegisteredPosition[], news: { key: string; rememberUntil: number }): Promise<void>;
  /** Counts whoever has heard one key as told of another. */
  carryOver(renamings: Renaming[]): Promise<void>;
  /** Straight into the outbox, with no gate or record: for silent updates of what the phone already shows. */
  send(outgoing: Outgoing[]): Promise<void>;
  /** Takes back what still waits under the keys. It counts as untold again, and its devices are reviewed. */
  withdraw(keys: string[]): Promise<void>;
  /** Called with a registration's places once it is stored, before the phone gets its answer. */
  onRegister(listener: PlacesListener): void;
  /** Called on a worker with devices that have just registered, or whose quiet hours held something. */
  onReview(reviewer: Reviewer): void;
  /** Called on a worker when APNs says that a Live Activity's token, or the one that starts it, is dead. */
  onDeadLiveToken(listener: DeadTokenListener): void;
  /** Does in this process what workers do by themselves, and waits: due reviews, then the outbox. */
  flush(): Promise<void>;
}

export async function createPush(platform: Platform, { senders }: { senders: PushSenders }): Promise<Push> {
  const { db, clock, jobs } = platform;
  await platform.migrate('push');
  const directory = createDirectory(db);
  const placesListeners: PlacesListener[] = [];
  const reviewers: Reviewer[] = [];
  const deadTokenListeners: DeadTokenListener[] = [];
  const reviews = createReviews(platform, directory, reviewers);
  const dispatch = createDispatch(platform, { senders, reviews, deadTokenListeners });

  async function send(outgoing: Outgoing[]) {
    if (outgoing.length === 0) return;
    await enqueue(db, outgoing, clock.now());
    await dispatch.prompt();
  }

  async function onRegistered(places: RegisteredPlace[]) {
    for (const listener of placesListeners) await listener(places);
    await reviews.prompt();
  }

  serveDevices(platform, { senders, send, onRegistered });
  jobs.cron('push-forget', '17 * * * *', () => forgetThePast(db, clock.now()));

  return {
    ...directory,
    send,
    async notify(notices) {
      const outcomes = await queueNotices(platform, notices);
      if (outcomes.includes('queued')) await dispatch.prompt();
      return outcomes;
    },
    async markTold(notices) {
      const records = notices.flatMap((notice) => recordsOf(notice, notice.places));
      if (records.length > 0) await writeRecords(db, records, clock.now());
    },
    markToldAt: (positions, { key, rememberUntil }) => writeRecordsAt(db, positions, key, rememberUntil),
    carryOver: (renamings) => copyRecords(db, renamings),
    withdraw: (keys) => expire(db, keys),
    onRegister: (listener) => void placesListeners.push(listener),
    onReview: (reviewer) => void reviewers.push(reviewer),
    onDeadLiveToken: (listener) => void deadTokenListeners.push(listener),
    async flush() {
      await reviews.run();
      await dispatch.run();
    },
  };
}
