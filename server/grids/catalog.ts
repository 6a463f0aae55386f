import { setTimeout as sleep } from 'node:timers/promises';
import type { Database } from '@/server/db/connection';
import type { Platform } from '@/server/platform/platform';
import type { Frame } from './frame';
import { PRODUCTS, type ProductId } from './products';
import { gridSeries, gridSteps, type StoredSeries, type StoredStep } from './tables';

/** What the store holds at one moment. */
export interface Catalog {
  steps: Map<string, StoredStep>;
  /** Newest run first. */
  series: StoredSeries[];
  /** In order of time, each from the newest run that has it. */
  frames(product: ProductId): Frame[];
}

function newestAtEachTime(product: ProductId, steps: StoredStep[]): Frame[] {
  const oldestFirst = steps
    .filter((step) => step.product === product && step.planes.length > 0)
    .sort((a, b) => a.runAt - b.runAt || a.sequence - b.sequence);
  // Each nowcast has times of its own, which must not interleave with those of the one before.
  const usable =
    PRODUCTS[product].role === 'nowcast'
      ? oldestFirst.filter(({ runId }) => runId === oldestFirst.at(-1)?.runId)
      : oldestFirst;
  const byTime = new Map(usable.map((step) => [step.validAt, step]));
  return [...byTime.values()].sort((a, b) => a.validAt - b.validAt);
}

/** Only the edition that was stored last counts for each product. */
function createCatalog(allSteps: StoredStep[], allSeries: StoredSeries[]): Catalog {
  const inOrder = allSteps.toSorted((a, b) => a.sequence - b.sequence);
  const editions = new Map(inOrder.map(({ product, edition }) => [product, edition]));
  const isCurrent = ({ product, edition }: StoredStep | StoredSeries) => editions.get(product) === edition;
  const steps = inOrder.filter(isCurrent);
  const frames: Partial<Record<ProductId, Frame[]>> = {};
  return {
    steps: new Map(steps.map((step) => [step.id, step])),
    series: allSeries.filter(isCurrent).sort((a, b) => b.runAt - a.runAt),
    frames: (product) => (frames[product] ??= newestAtEachTime(product, steps)),
  };
}

export async function loadCatalog(db: Database): Promise<Catalog> {
  return createCatalog(await db.select().from(gridSteps), await db.select().from(gridSeries));
}

export interface SharedCatalog {
  /** The same object until something changes. */
  current(): Promise<Catalog>;
  /** Reads it again, for when a change may not have been announced here yet. */
  reload(): Promise<Catalog>;
  /** Tells every process that the store has changed. */
  announceChange(): Promise<void>;
}

const CHANGED = 'grids-changed';

/** Requests for frames that do not exist must not turn into a stream of queries. */
const RELOAD_GAP_MS = 250;

export function shareCatalog({ db, signals }: Platform): SharedCatalog {
  let loading: Promise<Catalog> | undefined;
  let loadedAt = -Infinity;
  const forget = () => void (loading = undefined);
  signals.on(CHANGED, forget);

  function current() {
    if (!loading) {
      loadedAt = performance.now();
      loading = loadCatalog(db);
      loading.catch(forget);
    }
    return loading;
  }

  return {
    current,
    async reload() {
      const askedAt = performance.now();
      await sleep(Math.max(0, loadedAt + RELOAD_GAP_MS - askedAt));
      if (loadedAt < askedAt) forget();
      return current();
    },
    announceChange: () => signals.send(CHANGED),
  };
}
