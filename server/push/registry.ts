import { hash, timingSafeEqual } from 'node:crypto';
import { and, arrayContains, eq, inArray, isNull, lt, ne, not, or, sql } from 'drizzle-orm';
import { kmBetween } from '@/core/geo';
import { hasPremium, type RegisteredPlace, type Registration } from '@/core/push/registration';
import { DAY_MS } from '@/core/time';
import type { Database, Transaction } from '@/server/db/connection';
import { Problem } from '@/server/http/problem';
import { FEATURES, kindBits } from './directory';
import { scheduleReviews } from './reviews';
import { devicePlaces, devices, pushOutbox, pushRecords, pushReviews } from './tables';

export interface Credentials {
  id: string;
  secret: string;
}

const SAME_PLACE_KM = 1;
/** FCM itself gives up on a token after this long. */
const SILENT_DEVICE_KEPT_MS = 270 * DAY_MS;
const REPLACED_DEVICE_KEPT_MS = 30 * DAY_MS;
/** Marks a device whose Premium has no end in sight. It is kept while its token lives. */
const LASTING_PREMIUM = 'lastingPremium';

const digest = (secret: string) => hash('sha256', secret, 'buffer');

const turnFor = (name: string) => sql`pg_advisory_xact_lock(hashtextextended(${name}, 0))`;

/** The stored device, if there is one. Refuses anyone but the holder of its secret. */
export async function findOwnDevice(db: Database | Transaction, { id, secret }: Credentials) {
  const [device] = await db.select().from(devices).where(eq(devices.id, id));
  if (device && !timingSafeEqual(device.secretHash, digest(secret))) {
    throw new Problem(403, 'This registration belongs to another device.');
  }
  return device;
}

/** The rows that stand for a registration. */
export function rowsFor({ id, secret }: Credentials, given: Registration, nowMs: number) {
  const { deviceToken, ...registration } = given;
  const { platform, places, live, entitlement } = registration;
  // Leaving free devices out of the indexes spares the searches for rain most of their reading.
  const hasPaid = entitlement.tier !== 'free';
  const uses = FEATURES.filter((use) =>
    use === 'live' ? live.enabled && hasPaid : registration[use].length > 0,
  );
  return {
    device: {
      id,
      secretHash: digest(secret),
      platform,
      token: deviceToken,
      uses: hasPremium(registration, Infinity) ? [...uses, LASTING_PREMIUM] : uses,
      registration,
      registeredAt: nowMs,
    },
    places: places.map(({ id: placeId, lat, lon, prefs }) => {
      const kinds = prefs.kinds.filter((kind) => kind !== 'precipitation' || hasPaid);
      return { deviceId: id, placeId, band: Math.floor(lat), lat, lon, kinds: kindBits(kinds) };
    }),
  };
}

/** A reinstall keeps its token. The earlier install falls silent, and what it was told stays told. */
async function takeOverToken(tx: Transaction, id: string, token: string, places: RegisteredPlace[]) {
  const [earlier] = await tx
    .update(devices)
    .set({ token: null })
    .where(and(eq(devices.token, token), ne(devices.id, id)))
    .returning();
  if (!earlier) return;
  await tx.update(pushOutbox).set({ deviceId: id }).where(eq(pushOutbox.deviceId, earlier.id));
  await inheritRecords(tx, earlier, id, places);
}

async function inheritRecords(
  tx: Transaction,
  earlier: typeof devices.$inferSelect,
  id: string,
  places: RegisteredPlace[],
) {
  for (const place of places) {
    const twin = earlier.registration.places.find((old) => kmBetween(old, place) < SAME_PLACE_KM);
    if (!twin) continue;
    await tx.execute(sql`
      insert into push_records (device_id, key, place_id, rank, forget_at, told_in)
      select ${id}, key, ${place.id}, rank, forget_at, told_in from push_records
      where device_id = ${earlier.id} and place_id = ${twin.id} on conflict do nothing`);
  }
}

export function saveRegistration(db: Database, owner: Credentials, given: Registration, nowMs: number) {
  const { id } = owner;
  const rows = rowsFor(owner, given, nowMs);
  return db.transaction(async (tx) => {
    await tx.execute(sql`select ${turnFor(id)}, ${turnFor(given.deviceToken)}`);
    const earlier = await findOwnDevice(tx, owner);
    const added = given.places.filter(
      (place) => !earlier?.registration.places.some((old) => old.id === place.id),
    );
    if (earlier) await inheritRecords(tx, earlier, id, added);
    await takeOverToken(tx, id, given.deviceToken, given.places);
    await tx.insert(devices).values(rows.device).onConflictDoUpdate({ target: devices.id, set: rows.device });

    const before =
      earlier && (await tx.delete(devicePlaces).where(eq(devicePlaces.deviceId, id)).returning());
    const places = rows.places.map((place) => ({
      ...place,
      zones: before?.find(({ lat, lon }) => lat === place.lat && lon === place.lon)?.zones,
    }));
    if (places.length > 0) await tx.insert(devicePlaces).values(places);
    await scheduleReviews(tx, [{ deviceId: id, dueAt: nowMs }]);
  });
}

/** Removes all that is kept about the devices. */
export function deleteDevices(db: Database, ids: string[]): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.delete(devices).where(inArray(devices.id, ids));
    for (const table of [devicePlaces, pushRecords, pushOutbox, pushReviews]) {
      await tx.delete(table).where(inArray(table.deviceId, ids));
    }
  });
}

/** Forgets a token that its service calls dead, unless the phone has registered it since. */
export async function dropToken(db: Database, id: string, token: string, deadSince: number) {
  const [device] = await db.select().from(devices).where(eq(devices.id, id));
  if (!device || device.registeredAt > deadSince) return;
  const unchanged = and(eq(devices.id, id), eq(devices.registeredAt, device.registeredAt));
  const alive = (held: string | null) => (held === token ? null : held);
  const { registration } = device;
  const { enabled, startToken, activityToken } = registration.live;
  const live = { enabled, startToken: alive(startToken), activityToken: alive(activityToken) };
  await db
    .update(devices)
    .set({ token: alive(device.token), registration: { ...registration, live } })
    .where(unchanged);
}

export async function forgetThePast(db: Database, nowMs: number): Promise<void> {
  await db.delete(pushRecords).where(lt(pushRecords.forgetAt, nowMs));
  const silentFor = (ms: number) => lt(devices.registeredAt, nowMs - ms);
  const isGone = or(
    and(not(arrayContains(devices.uses, [LASTING_PREMIUM])), silentFor(SILENT_DEVICE_KEPT_MS)),
    and(isNull(devices.token), silentFor(REPLACED_DEVICE_KEPT_MS)),
  );
  const gone = await db.select({ id: devices.id }).from(devices).where(isGone).limit(20_000);
  await deleteDevices(
    db,
    gone.map(({ id }) => id),
  );
}
