import { createHash } from 'node:crypto';
import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { BASEMAP_FOLDER, editionIn, FILES, RECIPE } from '@/server/basemap/archive';
import { drawGlyphFiles } from './glyphs';
import { LAYERS } from './layers';
import { cutTiles } from './tiles';

const report = (progress: string) => void process.send?.(progress);

const tiles = await cutTiles(LAYERS, report);
report('lettering');
const glyphFiles = drawGlyphFiles();

// One rename puts it in place, so that a running server never meets half a base map.
await mkdir(dirname(BASEMAP_FOLDER), { recursive: true });
const draft = await mkdtemp(`${BASEMAP_FOLDER}-`);
try {
  const built = join(draft, 'built');
  await mkdir(join(built, FILES.glyphs), { recursive: true });
  await writeFile(join(built, FILES.tiles), tiles);
  for (const [name, bytes] of glyphFiles) await writeFile(join(built, FILES.glyphs, name), bytes);
  const edition = createHash('sha256').update(tiles).digest('hex').slice(0, 12);
  await writeFile(join(built, FILES.stamp), JSON.stringify({ recipe: RECIPE, edition }));
  if (!(await editionIn(BASEMAP_FOLDER))) {
    await rm(BASEMAP_FOLDER, { recursive: true, force: true });
    await rename(built, BASEMAP_FOLDER);
  }
} finally {
  await rm(draft, { recursive: true, force: true });
}
