import { and, eq } from 'drizzle-orm';
import type { Database } from '@/server/db/connection';
import type { Platform } from '@/server/platform/platform';
import { loadCatalog } from './catalog';
import { overCap, shelvesInUse } from './retention';
import { dropShelf, listShelves, shelfName, type Shelf } from './shelves';
import { gridSeries, gridSteps } from './tables';

/** A run's steps are remembered until its last shelf goes, so that they are not fetched again. */
function discard(db: Database, shelf: Shelf, isLast: boolean) {
  const { runId, use } = shelf;
  const ofRun = eq(gridSteps.runId, runId);
  return db.transaction(async (tx) => {
    await dropShelf(tx, shelf);
    if (use === 'series') await tx.delete(gridSeries).where(eq(gridSeries.runId, runId));
    if (isLast) await tx.delete(gridSteps).where(ofRun);
    else if (use === 'map') await tx.update(gridSteps).set({ planes: [] }).where(ofRun);
    else if (use !== 'series') {
      const onShelf = and(ofRun, eq(gridSteps.stagedOn, use));
      await tx.update(gridSteps).set({ staged: [], stagedOn: null }).where(onShelf);
    }
  });
}

/** Drops what nothing reads any more, and then whole runs beyond the cap. Tells whether anything went. */
export function prune({ db, locks, clock, log }: Platform, capBytes: number): Promise<boolean> {
  return locks.waitFor('prune-grids', async () => {
    // Shelves are listed first, so that the catalog knows of each one.
    const shelves = await listShelves(db);
    const catalog = await loadCatalog(db);
    const inUse = shelvesInUse(catalog, clock.now());
    const wanted = shelves.filter((shelf) => inUse.has(shelfName(shelf)));
    const evicted = new Set(overCap(wanted, catalog, capBytes).map(({ runId }) => runId));
    if (evicted.size > 0) log.warn({ runs: [...evicted] }, 'GRID_DISK_GB is too small: dropping runs in use');

    const remaining = new Set(shelves);
    for (const shelf of shelves) {
      if (wanted.includes(shelf) && !evicted.has(shelf.runId)) continue;
      remaining.delete(shelf);
      await discard(db, shelf, ![...remaining].some(({ runId }) => runId === shelf.runId));
    }
    return remaining.size < shelves.length;
  });
}
