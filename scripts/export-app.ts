import { execFile } from 'node:child_process';
import { cp, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';
import { MAPLIBRE_FILES } from '@/core/basemap/style';
import { projectPath } from '@/server/platform/paths';

/** Runs Expo's command line in a project folder, with no network. */
export async function runExpo(projectRoot: string, args: string[]): Promise<void> {
  await promisify(execFile)(process.execPath, [projectPath('node_modules/expo/bin/cli'), ...args], {
    cwd: projectRoot,
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    maxBuffer: Infinity,
  });
}

/** Writes an Expo project's web build to its dist/web, with each script gzipped beside it. */
export async function exportWebApp(projectRoot: string): Promise<void> {
  await runExpo(projectRoot, ['export', '--platform', 'web', '--output-dir', 'dist/web']);
  const output = join(projectRoot, 'dist/web');
  for (const file of Object.values(MAPLIBRE_FILES))
    await cp(createRequire(import.meta.url).resolve(`maplibre-gl/dist${file}`), join(output, file));
  for (const file of await readdir(output, { recursive: true })) {
    const path = join(output, file);
    if (/\.(m?js|css)$/.test(file)) await writeFile(`${path}.gz`, gzipSync(await readFile(path)));
  }
}
