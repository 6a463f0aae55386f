import { eq, inArray } from 'drizzle-orm';
import { quietUntil } from '@/core/alerts/quiet-hours';
import { liveContent } from '@/core/live/content';
import { hasPremium } from '@/core/push/registration';
import { HOUR_MS } from '@/core/time';
import type { Nowcast } from '@/server/nowcast/nowcast';
import type { Platform } from '@/server/platform/platform';
import type { Device } from '@/server/push/directory';
import type { Outgoing } from '@/server/push/outbox';
import { minutesEastIn } from '@/server/push/phone-zone';
import type { Push } from '@/server/push/push';
import { liveMessage } from './messages';
import { afterDeadToken, CHECK_EVERY_MS, planStep, type Step } from './plan';
import { liveActivities } from './tables';

export const LIVE_JOB = 'live-precipitation';

const activePlaceOf = ({ places, activePlaceId }: Device) => places.find(({ id }) => id === activePlaceId);

/** Starts, updates and ends live precipitation by push, for phones whose app is closed. */
export async function createLivePrecipitation(
  platform: Platform,
  { nowcast, push }: { nowcast: Nowcast; push: Push },
): Promise<void> {
  const { db, clock, jobs, locks } = platform;
  await platform.migrate('live');

  async function stepsFor(devices: Device[], nowMs: number) {
    const scan = await nowcast.scan();
    const rows = await db
      .select()
      .from(liveActivities)
      .where(
        inArray(
          liveActivities.deviceId,
          devices.map(({ id }) => id),
        ),
      );
    const kept = new Map(rows.map((row) => [row.deviceId, row]));
    return devices.flatMap((device) => {
      const place = device.live.enabled && hasPremium(device, nowMs) ? activePlaceOf(device) : undefined;
      const timing = place ? scan.timingAt(place) : null;
      const isQuiet =
        !!place &&
        quietUntil(place.prefs, nowMs, (timeMs) => minutesEastIn(device.timeZone, timeMs)) !== null;
      const step = planStep(kept.get(device.id), { device, timing, isQuiet, nowMs });
      return step ? { device, step } : [];
    });
  }

  async function outgoingFor(device: Device, step: Step, nowMs: number): Promise<Outgoing[]> {
    const place = activePlaceOf(device);
    if (!place) return [];
    const reader = { place, zone: minutesEastIn(device.timeZone, nowMs), units: device.units };
    const content = liveContent(await nowcast.nextHourAt(place), reader, nowMs);
    const message = liveMessage(device.platform, step, content);
    const expiresAt = step.event === 'end' ? nowMs + HOUR_MS : content.staleAt;
    return message ? [{ deviceId: device.id, key: `${LIVE_JOB}:${step.event}`, message, expiresAt }] : [];
  }

  async function drive(devices: Device[]) {
    const nowMs = clock.now();
    const due = await stepsFor(devices, nowMs);
    if (due.length === 0) return;
    const outgoing: Outgoing[] = [];
    for (const { device, step } of due) outgoing.push(...(await outgoingFor(device, step, nowMs)));
    // Recorded before it is sent: a crash between the two may cost an activity, but never doubles one.
    await db.transaction(async (transaction) => {
      await transaction.delete(liveActivities).where(
        inArray(
          liveActivities.deviceId,
          due.map(({ device }) => device.id),
        ),
      );
      await transaction.insert(liveActivities).values(due.map(({ step }) => step.after));
    });
    await push.send(outgoing);
  }

  const driveAlone = (devices: Device[]) => locks.waitFor('live-activities', () => drive(devices));
  push.onReview(driveAlone);
  push.onDeadLiveToken(async (deviceId, token) => {
    const ofDevice = eq(liveActivities.deviceId, deviceId);
    const [kept] = await db.select().from(liveActivities).where(ofDevice);
    const change = kept && afterDeadToken(kept, token);
    if (change) await db.update(liveActivities).set(change).where(ofDevice);
  });
  jobs.every(LIVE_JOB, CHECK_EVERY_MS, async (stopping) => {
    for await (const devices of push.devicesUsing('live')) {
      if (stopping.aborted) return;
      await driveAlone(devices);
    }
  });
}
