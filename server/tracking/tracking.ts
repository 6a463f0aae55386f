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

const amongDevices = (ids: string[]) => sql`${trackingCrossings.deviceId} = any(${sql.param(ids)})`;

export async function createTracking(
  platform: Platform,
  { push, storms, fires }: { push: Push; storms: Storms; fires: Fires },
): Promise<void> {
  const { clock, db, jobs, locks } = platform;
  await platform.migrate('tracking');

  async function beginPass(): Promise<Pass & { newFires: NewFire[] }> {
    const [activeStorms, activeFires] = await Promise.all([storms.active(), fires.active()]);
    const hazards = [...activeStorms.map(stormHazard), ...activeFires.map(fireHazard)];
    return {
      hazards: new Map(hazards.map((hazard) => [hazard.id, hazard])),
      nowMs: clock.now(),
      ticket: randomBytes(6).toString('base64url'),
      newFires: newFiresAmong(activeFires, clock.now()),
    };
  }

  /** Crossings are stored before they are told, so a crash between the two is made good by the next pass. */
  async function checkTracked(devices: Device[], pass: Pass) {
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
    push.notify(devices.flatMap((device) => newFireNotices(device, newFires)));

  jobs.every(TRACKING_JOB, SWEEP_EVERY_MS, async (stopping) => {
    const pass = await beginPass();
    for await (const devices of push.devicesIn(pass.newFires)) await announce(devices, pass.newFires);
    if (pass.hazards.size === 0) return;
    for await (const devices of push.devicesUsing('trackedItems')) {
      if (stopping.aborted) return;
      await checkTracked(devices, pass);
    }
  });
  for (const feed of [storms, fires]) feed.onChange(() => jobs.runNow(TRACKING_JOB));

  push.onReview((devices) =>
    locks.waitFor(TRACKING_JOB, async () => {
      const pass = await beginPass();
      await announce(devices, pass.newFires);
      await checkTracked(devices, pass);
    }),
  );

  jobs.cron('tracking-forget', '23 * * * *', () =>
    db
      .delete(trackingCrossings)
      .where(notExists(db.select().from(registered).where(eq(registered.id, trackingCrossings.deviceId)))),
  );
}
