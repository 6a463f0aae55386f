import { eq } from 'drizzle-orm';
import pLimit from 'p-limit';
import { createLocator, type Locator } from '@/server/grids/geometry';
import { RADAR_REGIONS, type RadarRegion } from '@/server/grids/products';
import type { Platform } from '@/server/platform/platform';
import { NOWCAST_UPDATED } from './nowcast';
import { unpackRun, type NowcastRun, type PackedRun } from './run';
import { nowcastRuns } from './tables';

export interface HeldRun extends NowcastRun {
  inputs: string;
  locator: Locator;
}

export type RunStore = ReturnType<typeof createRunStore>;

const RUN_STORED = 'nowcast-stored';

/** Runs live in the database. A process that is asked for minutes holds the newest of each region in memory. */
export function createRunStore({ db, signals }: Platform) {
  const held = new Map<RadarRegion, HeldRun>();
  let loading: Promise<HeldRun[]> | undefined;
  const forget = () => void (loading = undefined);
  const inTurn = pLimit(1);
  signals.on(RUN_STORED, () => inTurn(replaceHeld));

  /** Requests go on with the last run while the next is unpacked. */
  async function replaceHeld() {
    const next = loading?.then(load, load);
    await next?.then(() => void (loading = next), forget);
    await signals.deliver(NOWCAST_UPDATED);
  }

  const listStored = () =>
    db.select({ region: nowcastRuns.region, inputs: nowcastRuns.inputs }).from(nowcastRuns);

  async function load(): Promise<HeldRun[]> {
    const stored = await listStored();
    const runs: HeldRun[] = [];
    for (const region of RADAR_REGIONS) {
      const inputs = stored.find((each) => each.region === region)?.inputs;
      const run = held.get(region)?.inputs === inputs ? held.get(region) : await read(region);
      if (run) runs.push(run);
    }
    return runs;
  }

  async function read(region: RadarRegion): Promise<HeldRun | undefined> {
    const [row] = await db.select().from(nowcastRuns).where(eq(nowcastRuns.region, region));
    if (!row) return undefined;
    const unpacked = await unpackRun(row);
    const run = { ...unpacked, inputs: row.inputs, locator: createLocator(unpacked.geometry) };
    held.set(region, run);
    return run;
  }

  return {
    listStored,
    /** In the order in which overlapping regions are preferred. */
    newest(): Promise<HeldRun[]> {
      if (!loading) (loading = load()).catch(forget);
      return loading;
    },
    async save(region: RadarRegion, inputs: string, { data, unpackedBytes }: PackedRun): Promise<void> {
      const set = { inputs, data: Buffer.from(data), unpackedBytes };
      await db
        .insert(nowcastRuns)
        .values({ region, ...set })
        .onConflictDoUpdate({ target: nowcastRuns.region, set });
      await signals.send(RUN_STORED);
    },
  };
}
