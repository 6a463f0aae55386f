import { open, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import * as z from 'zod';
import { BASEMAP_MAX_ZOOM } from '@/core/basemap/tiles';
import type { TileAddress } from '@/core/basemap/view';
import { projectPath } from '@/server/platform/paths';

export const BASEMAP_FOLDER = projectPath('.cache/basemap');

/** Raise this when the build makes something different, so that kept base maps are built again. */
export const RECIPE = 1;

/** `tiles` starts with an offset and a length for every tile, 32 bits each, and goes on with gzipped tiles. */
export const FILES = { stamp: 'stamp.json', tiles: 'tiles.bin', glyphs: 'glyphs' };
const ENTRY_BYTES = 8;

const tilesAbove = (zoom: number) => (4 ** zoom - 1) / 3;
export const INDEX_BYTES = tilesAbove(BASEMAP_MAX_ZOOM + 1) * ENTRY_BYTES;
export const entryOffset = ({ z, x, y }: TileAddress): number =>
  (tilesAbove(z) + y * 2 ** z + x) * ENTRY_BYTES;

export const glyphFileName = (font: string, firstCode: number): string => `${font} ${firstCode}.pbf`;

const stampSchema = z.object({ recipe: z.literal(RECIPE), edition: z.string() });

/** The hash of a whole and current base map, or null if the folder holds none. */
export async function editionIn(folder: string): Promise<string | null> {
  try {
    return stampSchema.parse(JSON.parse(await readFile(join(folder, FILES.stamp), 'utf8'))).edition;
  } catch {
    return null;
  }
}

export type Archive = NonNullable<Awaited<ReturnType<typeof openArchive>>>;

export async function openArchive(folder: string) {
  const edition = await editionIn(folder);
  if (!edition) return null;
  const file = await open(join(folder, FILES.tiles));
  const read = async (position: number, length: number) =>
    (await file.read(Buffer.alloc(length), 0, length, position)).buffer;

  return {
    edition,
    async gzippedTile(address: TileAddress): Promise<Buffer> {
      const entry = await read(entryOffset(address), ENTRY_BYTES);
      return read(entry.readUInt32LE(0), entry.readUInt32LE(4));
    },
    /** Empty for letters that the font lacks: after a refusal, MapLibre Native would drop the whole tile. */
    glyphs: (font: string, firstCode: number): Promise<Buffer> =>
      readFile(join(folder, FILES.glyphs, glyphFileName(font, firstCode))).catch(
        (error: NodeJS.ErrnoException) => {
          if (error.code !== 'ENOENT') throw error;
          return Buffer.alloc(0);
        },
      ),
    close: () => file.close(),
  };
}
