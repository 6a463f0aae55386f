import { randomBytes } from 'node:crypto';
import { eq, notExists, sql } from 'drizzle-orm';
import { MINUTE_MS } from '@/core/time';
import { bulkInsert } from '@/server/db/bulk-insert';
import type { Fires } from '@/server/fires/fires';
import type { Platform } from '@/server/platform/platform';
import type { Device } from '@/server/push/directory';
import type { Push } from '@/server/push/push';
import { devices as registered } from '@/server/push/tables';
import type { Storms } from '@/server/storms/storms';
import { fireHazard } from './fire-hazard';
import { newFireNotices, newFiresAmong, type NewFire } from './new-fires';
import { reviewDevice, type Pass } from './review';
import { stormHazard } from './storm-hazard';
import { trackingCrossings } from './tables';

export const TRACKING_JOB = 'tracking';
/** A check follows each change at once; this one makes up for a worker that died in the middle. */
const SWEEP_EVERY_MS = 5 * MINUTE_MS;

/** Held for one batch at a time, so that a phone's review never waits for a whole sweep. */
const CROSSINGS_LOCK = 'tracking-crossings';

const amongDevices = (ids: string[]) => sql`${trackingCrossings.deviceId} = any(${sql.param(ids)})`;

export async function createTracking(
  platform: Platform,
  { push, storms, fires }: { push: Push; storms: Storms; fires: Fires },
): Promise<void> {
  const { clock, db, jobs, locks } = platform;
  await platform.migrate('tracking');

  async function beginPass(): Promise<Pass> {
    const [activeStorms, activeFires] = await Promise.all([storms.active(), fires.active()]);
    const hazards = [...activeStorms.map(stormHazard), ...activeFires.map(fireHazard)];
    return {
      hazards: new Map(hazards.map((hazard) => [hazard.id, hazard])),
      nowMs: clock.now(),
      ticket: randomBytes(6).toString('base64url'),
    };
  }

  /** Crossings are stored before they are told, so a crash between the two is made good by the next pass. */
  async function checkTracked(devices: Device[]) {
    const pass = await beginPass();
    const rows = await db
      .select()
      .from(trackingCrossings)
      .where(amongDevices(devices.map(({ id }) => id)));
    const known = new Map(rows.map(({ deviceId, crossings }) => [deviceId, crossings]));
    const changed: typeof rows = [];
    const notices = devices.flatMap((device) => {
      const before = known.get(device.id) ?? [];
      const { crossings, notices } = reviewDevice(device, before, pass);
      if (crossings.length !== before.length || crossings.some((crossing) => !before.includes(crossing)))
        changed.push({ deviceId: device.id, crossings });
      return notices;
    });
    if (changed.length > 0) {
      await db.transaction(async (transaction) => {
        await transaction
          .delete(trackingCrossings)
          .where(amongDevices(changed.map(({ deviceId }) => deviceId)));
        const standing = changed.filter(({ crossings }) => crossings.length > 0);
        await bulkInsert(transaction, trackingCrossings, standing);
      });
    }
    await push.notify(notices);
  }

  const announce = (devices: Device[], newFires: NewFire[]) =>
    push.notify(devices.flatMap((device) => newFireNotices(device, newFires, clock.now())));

  const findNewFires = async () => newFiresAmong(await fires.active(), await fires.kept(), clock.now());

  jobs.every(TRACKING_JOB, SWEEP_EVERY_MS, async (stopping) => {
    const newFires = await findNewFires();
    for await (const devices of push.devicesIn(newFires)) await announce(devices, newFires);

    const batches = push.devicesUsing('trackedItems');
    // A batch is read under the lock too, or an older registration could undo a review's crossings.
    async function checkNextBatch() {
      const { done, value } = await batches.next();
      if (!done) await checkTracked(value);
      return !done;
    }
    let more = true;
    while (more && !stopping.aborted) more = await locks.waitFor(CROSSINGS_LOCK, checkNextBatch);
  });
  for (const feed of [storms, fires]) feed.onChange(() => jobs.runNow(TRACKING_JOB));

  push.onReview(async (devices) => {
    await announce(devices, await findNewFires());
    await locks.waitFor(CROSSINGS_LOCK, () => checkTracked(devices));
  });

  jobs.cron('tracking-forget', '23 * * * *', () =>
    db
      .delete(trackingCrossings)
      .where(notExists(db.select().from(registered).where(eq(registered.id, trackingCrossings.deviceId)))),
  );
}
