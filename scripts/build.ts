import { projectPath } from '@/server/platform/paths';
import { runCommand } from '@/server/platform/startup-error';
import { ensureBasemap } from './basemap/build';
import { bundleServer } from './bundle-server';
import { exportWebApp } from './export-app';

await runCommand(async () => {
  console.log('Building the server');
  await bundleServer(['server/main.ts'], 'server/dist');
  console.log('Building the web app');
  await exportWebApp(projectPath(''));
  await ensureBasemap(console.log);
  console.log('Built. Run it with: npm start');
});
