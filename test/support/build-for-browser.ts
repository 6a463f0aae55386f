import { ensureBasemap } from '@/scripts/basemap/build';
import { exportWebApp } from '@/scripts/export-app';
import { projectPath } from '@/server/platform/paths';

console.log('Building the dev app and the production app');
await Promise.all([
  exportWebApp(projectPath('dev')),
  exportWebApp(projectPath('')),
  ensureBasemap(console.log),
]);
