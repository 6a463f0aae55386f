import { sql } from 'drizzle-orm';
import type { Database, Transaction } from '@/server/db/connection';
import { frameIdOf, type Run } from './frame';
import type { Pack } from './pack';
import { planePackName } from './plane-reader';
import type { PreparedStep } from './prepare-step';
import { PRODUCTS } from './products';
import { createShelf, writePack, type Shelf } from './shelves';
import { gridSteps } from './tables';
import { MAP_VARIABLES, type PlaneName } from './variables';

export const GROUND_PACK = 'ground';

async function storeStep(tx: Transaction, run: Run, step: PreparedStep, storedAt: number) {
  const { validAt, geometry, planes, staged, ground } = step;
  const id = frameIdOf(run, validAt);
  const stagedOn = validAt - run.runAt <= (PRODUCTS[run.product].series?.earlyMs ?? 0) ? 'early' : 'later';

  async function shelve(use: Shelf['use'], packs: [name: string, pack: Pack][]) {
    const shelf = { runId: run.runId, use };
    if (packs.length > 0) await createShelf(tx, shelf);
    for (const [name, pack] of packs) await writePack(tx, shelf, name, pack);
  }

  const named = Object.entries(planes) as [PlaneName, Pack][];
  await shelve(
    'map',
    named.map(([plane, pack]) => [planePackName(id, plane), pack]),
  );
  if (staged) await shelve(stagedOn, [[id, staged.pack]]);
  if (ground) await shelve('later', [[GROUND_PACK, ground]]);
  await tx
    .insert(gridSteps)
    .values({
      ...run,
      id,
      validAt,
      geometry,
      storedAt,
      planes: MAP_VARIABLES.filter((variable) => planes[variable]),
      staged: staged?.variables ?? [],
      stagedOn: staged && stagedOn,
      hasGround: ground !== undefined,
    })
    .onConflictDoUpdate({ target: gridSteps.id, set: { sequence: sql`default` } });
}

/** The steps appear together and whole, or not at all. */
export function storeSteps(db: Database, run: Run, steps: PreparedStep[], storedAt: number): Promise<void> {
  return db.transaction(async (tx) => {
    for (const step of steps) await storeStep(tx, run, step, storedAt);
  });
}
