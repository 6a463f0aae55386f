import type { RegisteredPlace } from '@/core/push/registration';
import { DAY_MS, floorTo } from '@/core/time';
import type { Platform } from '@/server/platform/platform';
import { audienceOf, type Audience, type Notice } from './notice';
import { enqueue, type Outgoing } from './outbox';
import { prolongRecords, recordName, writeRecords, type PushRecord } from './records';
import { scheduleReviews } from './reviews';

/** `held`: kept back by quiet hours. `skipped`: told before, or not wanted. */
export type NotifyOutcome = 'queued' | 'held' | 'skipped';

const REMEMBERED_MS = 8 * DAY_MS;
const WHOLE_DEVICE = '';

export function recordsOf(notice: Omit<Notice, 'compose'>, places: RegisteredPlace[]): PushRecord[] {
  // In whole days, so that most passes have nothing to rewrite.
  const forgetAt = notice.rememberUntil ?? floorTo(notice.expiresAt, DAY_MS) + REMEMBERED_MS;
  const { device, key, rank = 0 } = notice;
  const placeIds = notice.oncePerDevice ? [WHOLE_DEVICE] : places.map(({ id }) => id);
  return placeIds.map((placeId) => ({ deviceId: device.id, key, placeId, rank, forgetAt }));
}

interface Case extends Audience {
  notice: Notice;
  records: PushRecord[];
}

function caseOf(notice: Notice, nowMs: number): Case {
  const { places, heldUntil } = audienceOf(notice, nowMs);
  return { notice, places, heldUntil, records: places ? recordsOf(notice, places) : [] };
}

/** Takes the case's own records out of `news`, so that a notice given twice in one call goes out once. */
function outgoingFor({ notice, places, records }: Case, news: Set<string>): Outgoing | undefined {
  const placeIds = records.filter((record) => news.delete(recordName(record))).map(({ placeId }) => placeId);
  if (!places || placeIds.length === 0) return undefined;
  const { device, key, rank, expiresAt, raisedAt, oncePerDevice } = notice;
  const message = notice.compose(places.filter(({ id }) => oncePerDevice || placeIds.includes(id)));
  return { deviceId: device.id, key, rank, placeIds: placeIds.join(), message, expiresAt, raisedAt };
}

/** Records and queues in one transaction, so that a crash neither loses a notification nor doubles it. */
export async function queueNotices({ db, clock }: Platform, notices: Notice[]): Promise<NotifyOutcome[]> {
  const now = clock.now();
  const cases = notices.map((notice) => caseOf(notice, now));
  const holds = cases.flatMap(({ notice, heldUntil }) =>
    heldUntil === null ? [] : { deviceId: notice.device.id, dueAt: heldUntil },
  );
  await scheduleReviews(db, holds);
  // An episode that goes on through quiet hours is not news again when they end.
  const lasting = cases.flatMap(({ notice, heldUntil }) =>
    heldUntil !== null && notice.rememberUntil ? recordsOf(notice, notice.places) : [],
  );
  await prolongRecords(db, lasting, now);

  const queued = new Map<Case, Outgoing>();
  const records = cases.flatMap((entry) => entry.records);
  if (records.length > 0) {
    await db.transaction(async (tx) => {
      const news = await writeRecords(tx, records, now);
      for (const entry of cases.toSorted((a, b) => (b.notice.rank ?? 0) - (a.notice.rank ?? 0))) {
        const outgoing = outgoingFor(entry, news);
        if (outgoing) queued.set(entry, outgoing);
      }
      await enqueue(tx, [...queued.values()], now);
    });
  }
  return cases.map((entry) => (queued.has(entry) ? 'queued' : entry.heldUntil === null ? 'skipped' : 'held'));
}
