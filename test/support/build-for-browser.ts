import { ensureBasemap } from '@/scripts/basemap/build';
import { exportWebApp } from '@/scripts/export-app';
import { projectPath } from '@/server/platform/paths';

console.log('Building the dev app');
await exportWebApp(projectPath('dev'));
console.log('Building the production app');
await exportWebApp(projectPath(''));
await ensureBasemap(console.log);
