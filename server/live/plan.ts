import { liveVerdict, LONGEST_ACTIVITY_MS } from '@/core/live/verdict';
import { MINUTES_REFRESH_MS } from '@/core/precipitation/minutes';
import type { PrecipitationTiming } from '@/core/precipitation/timing';
import { MINUTE_MS } from '@/core/time';
import type { Device } from '@/server/push/directory';
import type { liveActivities } from './tables';

type Activity = typeof liveActivities.$inferSelect;
export type LiveEvent = 'start' | 'update' | 'end';

export const CHECK_EVERY_MS = MINUTE_MS;
/** A shower at the edge of the hour comes and goes from run to run, and each start alerts. */
const REST_AFTER_END_MS = 20 * MINUTE_MS;
const LONGEST_STALE_MS = 30 * MINUTE_MS;

interface Situation {
  device: Device;
  /** Null when the device has it switched off, lacks Premium or has no active place. */
  timing: PrecipitationTiming | null;
  isQuiet: boolean;
  nowMs: number;
}

export interface Step {
  /** Null when there is only a token to note. */
  event: LiveEvent | null;
  /** Where an iOS push goes; null when there is nothing to send it to. */
  token: string | null;
  after: Activity;
}

/** The push that a device is due, if any, and its activity afterwards. */
export function planStep(
  kept: Activity | undefined,
  { device, timing, isQuiet, nowMs }: Situation,
): Step | null {
  const { id: deviceId, activePlaceId: placeId, platform, live } = device;
  const endedToken = kept?.endedToken ?? null;
  const token = (live.activityToken === endedToken ? null : live.activityToken) ?? kept?.token ?? null;
  // A token without a start of ours is an activity that the phone began.
  const startedAt = kept?.startedAt ?? (token === null ? null : nowMs);
  const overdueMs = kept?.startedAt == null ? 0 : nowMs - kept.updateDueAt;
  const verdict = timing ? liveVerdict(timing, nowMs) : 'end';
  const updateDueAt = Math.min(
    nowMs + MINUTES_REFRESH_MS - CHECK_EVERY_MS / 2,
    timing?.changesAt ?? Infinity,
  );
  const showing = { deviceId, placeId, startedAt: startedAt ?? nowMs, updateDueAt, token, endedToken };

  if (startedAt === null) {
    const canStart =
      (platform === 'android' || live.startToken !== null) && nowMs >= (kept?.updateDueAt ?? 0);
    return verdict === 'show' && canStart && !isQuiet
      ? { event: 'start', token: live.startToken, after: showing }
      : null;
  }

  const isUsersDoing = !live.enabled || placeId !== kept?.placeId;
  // A dismissed one runs its course unsent, so that the same shower starts no other.
  const sendTo = token === endedToken ? null : token;
  const end: Step = {
    event: 'end',
    token: sendTo,
    after: {
      deviceId,
      placeId,
      updateDueAt: isUsersDoing ? nowMs : nowMs + REST_AFTER_END_MS,
      startedAt: null,
      token: null,
      endedToken: token ?? endedToken,
    },
  };
  if (!live.enabled || nowMs - startedAt >= LONGEST_ACTIVITY_MS) return end;
  // One that cannot be reached cannot be ended, so it counts as showing and no second one starts.
  if (platform === 'ios' && token === null) return null;
  if (verdict === 'show' && overdueMs >= 0) return { event: 'update', token: sendTo, after: showing };
  if (verdict === 'end' || overdueMs >= LONGEST_STALE_MS) return end;
  // The phone forgets the token of one that is dismissed, which could then never be ended.
  return kept && token !== kept.token ? { event: null, token, after: { ...kept, token } } : null;
}

/** Its own token's death means that it was dismissed. The start token's means that it never arrived. */
export function afterDeadToken({ token, endedToken }: Activity, dead: string): Partial<Activity> | null {
  if (dead === token) return { endedToken: dead };
  return token === null && dead !== endedToken ? { startedAt: null } : null;
}
