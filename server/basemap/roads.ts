import { open, type FileHandle } from 'node:fs/promises';
import { PMTiles, TileType, type Source } from 'pmtiles';
import * as z from 'zod';
import type { TileAddress } from '@/core/basemap/view';
import { StartupError } from '@/server/platform/startup-error';

const metadataSchema = z.object({ vector_layers: z.array(z.object({ id: z.string() })) });

const sourceOf = (file: FileHandle, path: string): Source => ({
  getKey: () => path,
  async getBytes(offset, length) {
    const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, offset);
    return { data: buffer.buffer.slice(0, bytesRead) };
  },
});

/** Opens an operator's OpenStreetMap archive, in the Protomaps basemap's schema. */
export async function openRoads(path: string) {
  const refuse = (reason: string) => new StartupError(`Check the settings. ROADS_PMTILES: ${path} ${reason}`);
  const file = await open(path).catch(() => Promise.reject(refuse('cannot be read')));
  try {
    const archive = new PMTiles(sourceOf(file, path));
    const header = await archive.getHeader();
    const layers = metadataSchema.safeParse(await archive.getMetadata()).data?.vector_layers;
    if (header.tileType !== TileType.Mvt || !layers?.some(({ id }) => id === 'roads'))
      throw refuse('has no vector layer named "roads"');
    const { size, mtimeMs } = await file.stat();
    return {
      edition: [size, Math.round(mtimeMs)].map((number) => number.toString(36)).join('-'),
      header,
      tile: async ({ z, x, y }: TileAddress) => (await archive.getZxy(z, x, y))?.data ?? null,
      close: () => file.close(),
    };
  } catch (error) {
    await file.close();
    throw error instanceof StartupError ? error : refuse('is not a PMTiles archive');
  }
}
