import { runJobsOnThread } from './jobs/job-thread';
import { loadEnvironment, readSettings, serverSettings } from './platform/settings';
import { runCommand } from './platform/startup-error';
import { createProductionServer } from './production';
import { drainOnSignal } from './server';

await runCommand(async () => {
  const environment = loadEnvironment();
  const doesBoth = readSettings(serverSettings, environment).ROLE === 'all';
  const server = await createProductionServer(doesBoth ? { ...environment, ROLE: 'api' } : environment);
  drainOnSignal(server);
  await server.start(doesBoth ? runJobsOnThread(server.platform) : undefined);
});
