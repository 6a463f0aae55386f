import { eq, sql } from 'drizzle-orm';
import { kmBetween, KM_PER_DEGREE, toRadians, wrapLongitude, type Coordinates } from '@/core/geo';
import { MINUTE_MS } from '@/core/time';
import { FeedError } from '@/server/feeds/feed-error';
import type { Platform } from '@/server/platform/platform';
import type { SiteReading, SiteSource } from './source';
import { siteReadings } from './tables';

export interface Nearby<Reading> {
  reading: Reading;
  distanceKm: number;
  isFresh: boolean;
}

interface NetworkOptions<Reading extends SiteReading> {
  /** Also names its job, and the signal that follows each reading. */
  name: string;
  source: SiteSource<Reading>;
  everyMs: number;
  /** A file with no newer reading is a failure. */
  freshForMs: number;
  /** How long a site's last reading is still found. By default, while it is fresh. */
  keptForMs?: number;
  onRead?(readings: Reading[]): Promise<void>;
}

/** Some stations stamp a report with the coming hour. */
const EARLIEST_STAMP_MS = 15 * MINUTE_MS;
const BANDS_PER_DEGREE = 4;

const bandOf = (lat: number) => Math.floor(lat * BANDS_PER_DEGREE);

/** Reads a network of instruments on a schedule, and finds its last readings around a point, nearest first. */
export function followNetwork<Reading extends SiteReading>(
  { db, clock, jobs, signals, feedHealth }: Platform,
  { name, source, everyMs, freshForMs, keptForMs = freshForMs, onRead }: NetworkOptions<Reading>,
): (point: Coordinates, withinKm: number) => Promise<Nearby<Reading>[]> {
  let byLatitude: Promise<Map<number, Reading[]>> | undefined;
  signals.on(name, () => (byLatitude = undefined));

  const hasHappened = ({ observedAt }: Reading) => observedAt <= clock.now() + EARLIEST_STAMP_MS;
  const isWithin = (ageMs: number) => (reading: Reading) =>
    hasHappened(reading) && clock.now() - reading.observedAt <= ageMs;
  const [isFresh, isKept] = [isWithin(freshForMs), isWithin(keptForMs)];

  async function stored(): Promise<Reading[]> {
    const [row] = await db.select().from(siteReadings).where(eq(siteReadings.network, name));
    return (row?.readings ?? []) as Reading[];
  }

  async function load() {
    const bands = new Map<number, Reading[]>();
    for (const reading of await stored()) {
      const band = bands.get(bandOf(reading.lat)) ?? [];
      band.push(reading);
      bands.set(bandOf(reading.lat), band);
    }
    return bands;
  }

  async function readNetwork() {
    const arrived = (await source.read()).filter(hasHappened);
    if (arrived.length > 0 && !arrived.some(isFresh))
      throw new FeedError({ kind: 'invalid', message: 'Every reading is out of date' });
    return arrived;
  }

  jobs.every(name, everyMs, async () => {
    const arrived = await feedHealth.watch(source.credit.id, readNetwork);
    // A site that one file leaves out keeps its last reading.
    const oldestFirst = [...(await stored()), ...arrived]
      .filter(isKept)
      .sort((a, b) => a.observedAt - b.observedAt);
    const readings = [...new Map(oldestFirst.map((reading) => [reading.id, reading])).values()];
    await db
      .insert(siteReadings)
      .values({ network: name, readings })
      .onConflictDoUpdate({ target: siteReadings.network, set: { readings: sql`excluded.readings` } });
    await onRead?.(arrived);
    await signals.send(name);
  });

  return async (point, withinKm) => {
    byLatitude ??= load().catch((error: unknown) => {
      byLatitude = undefined;
      throw error;
    });
    const bands = await byLatitude;
    const reachDeg = withinKm / KM_PER_DEGREE;
    const reachLonDeg = reachDeg / Math.cos(toRadians(Math.min(90, Math.abs(point.lat) + reachDeg)));
    const found: Nearby<Reading>[] = [];
    for (let band = bandOf(point.lat - reachDeg); band <= bandOf(point.lat + reachDeg); band++) {
      for (const reading of bands.get(band) ?? []) {
        if (Math.abs(wrapLongitude(reading.lon - point.lon)) > reachLonDeg) continue;
        const distanceKm = kmBetween(point, reading);
        if (distanceKm <= withinKm && isKept(reading))
          found.push({ reading, distanceKm, isFresh: isFresh(reading) });
      }
    }
    return found.sort((a, b) => a.distanceKm - b.distanceKm);
  };
}
