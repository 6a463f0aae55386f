import { ensureDatabase } from '@/dev/database';
import { ensureBasemap } from '@/scripts/basemap/build';
import { loadEnvironment, type Environment } from '@/server/platform/settings';
import { runCommand } from '@/server/platform/startup-error';
import { drainOnSignal, type Server } from '@/server/server';
import { buildWebAppOnChange } from './web-build';

/** Makes the data set's database, builds the app, starts the server and says where it is. */
export function launch(dataSet: string, createServer: (environment: Environment) => Promise<Server>) {
  return runCommand(async () => {
    console.log(`Preparing the database petrel_${dataSet}`);
    const DATABASE_URL = await ensureDatabase(`petrel_${dataSet}`);

    console.log('Building the app and filling the database. The first time takes a few minutes.');
    const [server] = await Promise.all([
      createServer({ LOG_LEVEL: 'warn', ...loadEnvironment(), DATABASE_URL }),
      buildWebAppOnChange(),
    ]);
    drainOnSignal(server);
    const address = await server.start();
    console.log(`\nPetrel is ready: ${address}\nControls:        ${address}/dev\n`);
    await ensureBasemap(console.log);
  });
}
