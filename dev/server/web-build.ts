import { existsSync, watch } from 'node:fs';
import { exportWebApp } from '@/scripts/export-app';
import { projectPath } from '@/server/platform/paths';

const APP_FOLDERS = ['app', 'core', 'runtime', 'services', 'state', 'theme', 'ui', 'dev/phone'];
const QUIET_MS = 300;

/** Builds the dev web app now, and again whenever its source changes. */
export async function buildWebAppOnChange(): Promise<void> {
  const build = () => exportWebApp(projectPath('dev'));
  let builds = build();
  await builds;

  let pending: NodeJS.Timeout | undefined;
  const rebuild = () => {
    builds = builds.then(build).then(
      () => console.log('The app is rebuilt. Reload the page.'),
      (error: Error) => console.error(error.message),
    );
  };
  for (const folder of APP_FOLDERS.map(projectPath).filter(existsSync)) {
    watch(folder, { recursive: true }, () => {
      clearTimeout(pending);
      pending = setTimeout(rebuild, QUIET_MS);
    });
  }
}
