import * as z from 'zod';
import type { Coordinates } from '@/core/geo';
import type { Platform } from '@/server/platform/platform';
import { readSettings } from '@/server/platform/settings';
import { shareCatalog, type Catalog, type SharedCatalog } from './catalog';
import { nameRun, type Frame } from './frame';
import { createIngest } from './ingest';
import { readModelPrecipitation } from './model-precipitation';
import type { Pack } from './pack';
import type { PackedFrame } from './packed-frame';
import { createPlaneReader, planePackName } from './plane-reader';
import type { ModelPrecipitation, PointSeries } from './point-series';
import type { ProductId, SeriesProductId } from './products';
import { prune } from './prune';
import { readSeries } from './read-series';
import { readPack, readParts, RunGone, type ReadParts } from './shelves';
import type { GridSource, GridSources } from './source';
import { storeSteps } from './store-steps';
import type { MapVariable } from './variables';

export interface Grids {
  catalog: Omit<SharedCatalog, 'announceChange'>;
  /** A product's frames in order of time, each from the newest run that has it. */
  frames(product: ProductId): Promise<Frame[]>;
  /** A whole plane, still compressed, to send to a thread and `unpackPlane` there. */
  readPlane(frame: Frame, variable: MapVariable): Promise<Pack>;
  /** Stores a run made here, all at once. It takes the place of the product's earlier runs. */
  publish(run: { product: ProductId; runAt: number; edition: string }, frames: PackedFrame[]): Promise<void>;
  /** Reads every source now, in this process. */
  ingest(): Promise<void>;
  /** A place through time. A product is absent where it has no data. */
  seriesAt(
    point: Coordinates,
    products: SeriesProductId[],
  ): Promise<Partial<Record<SeriesProductId, PointSeries>>>;
  /** The finest model's precipitation at a place, from the frame at or before `from` to that at or after `to`. */
  modelPrecipitationAt(point: Coordinates, from: number, to: number): Promise<ModelPrecipitation[]>;
}

const gridSettings = z.object({ GRID_DISK_GB: z.coerce.number().positive().default(16) });

const BLOCK_CACHE_BYTES = 16 * 2 ** 20;

export async function createGrids(platform: Platform, { sources }: { sources: GridSources }): Promise<Grids> {
  const { db, clock, jobs, feedHealth } = platform;
  const { GRID_DISK_GB } = readSettings(gridSettings, platform.environment);
  await platform.migrate('grids');
  const catalog = shareCatalog(platform);
  const ingest = createIngest(platform, catalog);
  const read: ReadParts = (addresses) => readParts(db, addresses);
  const readAreas = createPlaneReader(read, BLOCK_CACHE_BYTES);

  async function tidy() {
    if (await prune(platform, GRID_DISK_GB * 1e9)) await catalog.announceChange();
  }

  async function poll(source: GridSource, stopping: AbortSignal) {
    let hasNews = false;
    // The feed's health records and logs a failure, and the next source still gets its turn.
    await feedHealth
      .watch(source.product, () => ingest(source, stopping, () => (hasNews = true)))
      .catch(() => undefined);
    if (hasNews && !stopping.aborted) await tidy();
  }

  /** A run may be dropped a moment before this process hears of it. */
  async function withCatalog<T>(query: (current: Catalog) => Promise<T>): Promise<T> {
    try {
      return await query(await catalog.current());
    } catch (error) {
      if (error instanceof RunGone) return query(await catalog.reload());
      throw error;
    }
  }

  const jobNames = sources.map((feed) => {
    const name = `ingest-${feed.name}`;
    jobs.every(name, feed.everyMs, async (stopping) => {
      for (const source of feed.sources) if (!stopping.aborted) await poll(source, stopping);
    });
    return name;
  });
  jobs.cron('tidy-grids', '*/10 * * * *', tidy);

  return {
    catalog,
    frames: async (product) => (await catalog.current()).frames(product),
    readPlane: ({ id, runId }, variable) => readPack(db, { runId, use: 'map' }, planePackName(id, variable)),
    async publish(run, frames) {
      const endsAt = Math.max(run.runAt, ...frames.map(({ validAt }) => validAt));
      const content = frames.flatMap(({ planes }) => Object.values(planes).map(({ data }) => data));
      await storeSteps(db, nameRun({ ...run, endsAt }, content), frames, clock.now());
      await catalog.announceChange();
      await tidy();
    },
    ingest: async () => void (await Promise.all(jobNames.map(jobs.runNow))),
    seriesAt: (point, products) =>
      withCatalog(({ series }) => {
        const runs = series.filter(({ product }) => products.some((wanted) => wanted === product));
        return readSeries(read, runs, point);
      }),
    modelPrecipitationAt: (point, from, to) =>
      withCatalog((current) => readModelPrecipitation(readAreas, current, point, { from, to })),
  };
}
