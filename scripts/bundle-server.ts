import { rm } from 'node:fs/promises';
import { build, type Metafile } from 'esbuild';
import { projectPath } from '@/server/platform/paths';

/** Bundles entry points, and each worker beside them, into a folder of the server's workspace. */
export async function bundleServer(entries: string[], folder: `server/${string}`): Promise<Metafile> {
  await rm(projectPath(folder), { recursive: true, force: true });
  const { metafile } = await build({
    absWorkingDir: projectPath(''),
    entryPoints: [...entries, 'server/**/*.worker.ts'],
    entryNames: '[name]',
    outdir: folder,
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
    target: 'node20',
    metafile: true,
    logLevel: 'error',
  });
  return metafile;
}
