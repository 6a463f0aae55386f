import { PbfWriter } from 'pbf';
import { zxyToTileId } from 'pmtiles';

const HEADER_BYTES = 127;
const [UNCOMPRESSED, VECTOR_TILES] = [1, 1];

/** A PMTiles version 3 archive that holds one tile. */
export function archiveOfOneTile({ z, x, y }, tile: Uint8Array, layer: string, bounds: number[]): Buffer {
  const directory = new PbfWriter();
  for (const value of [1, zxyToTileId(z, x, y), 1, tile.length, 1]) directory.writeVarint(value);
  const metadata = Buffer.from(JSON.stringify({ vector_layers: [{ id: layer }] }));
  const sections = [directory.finish(), metadata, Buffer.alloc(0), tile];

  const header = Buffer.alloc(HEADER_BYTES);
  header.write('PMTiles\x03');
  let offset = HEADER_BYTES;
  for (const [index, { length }] of sections.entries()) {
    header.writeUInt32LE(offset, 8 + 16 * index);
    header.writeUInt32LE(length, 16 + 16 * index);
    offset += length;
  }
  header.set([1, UNCOMPRESSED, UNCOMPRESSED, VECTOR_TILES, z, z], 96);
  bounds.forEach((degrees, index) => header.writeInt32LE(degrees * 1e7, 102 + 4 * index));
  return Buffer.concat([header, ...sections]);
}
