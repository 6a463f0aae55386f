import { LRUCache } from 'lru-cache';
import type { Frame } from './frame';
import { circlesTheEarth } from './geometry';
import { assemble, blocksUnder, decodeBlock, type Area, type Block } from './plane';
import { tiersOf } from './pyramid';
import type { PartAddress, ReadParts } from './shelves';
import type { PlaneName } from './variables';

/** As much of a frame as reading it takes. */
export type FrameRef = Pick<Frame, 'id' | 'runId' | 'product' | 'geometry' | 'planes'>;

interface AreaRequest {
  frame: FrameRef;
  plane: PlaneName;
  depth: number;
  area: Area;
}

/** The levels of each area, with at most one trip to the store. */
export type ReadAreas = (requests: AreaRequest[]) => Promise<Uint8Array[]>;

export const planePackName = (frameId: string, plane: PlaneName): string => `${frameId}/${plane}`;

const ENTRY_OVERHEAD_BYTES = 400;

export function createPlaneReader(readParts: ReadParts, cacheBytes: number): ReadAreas {
  const cache = new LRUCache<string, Block>({
    maxSize: cacheBytes,
    sizeCalculation: (block) => ENTRY_OVERHEAD_BYTES + (typeof block === 'number' ? 0 : block.length),
  });

  return async (requests) => {
    const blocks = new Map<string, Block>();
    const missing = new Map<string, PartAddress>();
    const plans = requests.map(({ frame, plane, depth, area }) => {
      const pack = planePackName(frame.id, plane);
      const places = blocksUnder(tiersOf(frame.geometry)[depth]!, area, circlesTheEarth(frame.geometry));
      const keys = places.map(({ part }) => {
        const key = `${pack}/${part}`;
        const cached = cache.get(key);
        if (cached === undefined) missing.set(key, { runId: frame.runId, use: 'map', pack, part });
        else blocks.set(key, cached);
        return key;
      });
      return { area, places, keys };
    });

    const parts = await readParts([...missing.values()]);
    [...missing.keys()].forEach((key, index) => {
      const block = decodeBlock(parts[index]!);
      blocks.set(key, block);
      cache.set(key, block);
    });
    return plans.map(({ area, places, keys }) =>
      assemble(area, places, (index) => blocks.get(keys[index]!)!),
    );
  };
}
