import { fork } from 'node:child_process';
import { once } from 'node:events';
import { BASEMAP_FOLDER, editionIn } from '@/server/basemap/archive';
import { projectPath } from '@/server/platform/paths';
import { StartupError } from '@/server/platform/startup-error';

/** Builds the base map unless it is already built. A child process does the work, so this one keeps answering. */
export async function ensureBasemap(report: (progress: string) => void): Promise<void> {
  if (await editionIn(BASEMAP_FOLDER)) return;
  report('Building the base map. This is done once, and takes about a minute.');
  const builder = fork(projectPath('scripts/basemap/main.ts'), {
    cwd: projectPath(''),
    execArgv: ['--import', './scripts/typescript.js', '--max-old-space-size=3072'],
  });
  builder.on('message', (progress) => report(`Base map: ${String(progress)}`));
  const stop = () => builder.kill();
  process.once('exit', stop);
  const [code] = await once(builder, 'exit');
  process.off('exit', stop);
  if (code !== 0)
    throw new StartupError('The base map could not be built. It needs about 2 GB of free memory.');
  report('The base map is ready.');
}
