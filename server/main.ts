import { OFFICIAL_DATA_SET } from '@/core/data-set';
import { projectPath } from './platform/paths';
import { loadEnvironment } from './platform/settings';
import { runCommand } from './platform/startup-error';
import { createConfiguredSenders } from './push/configured-senders';
import { createServer, drainOnSignal } from './server';
import { createOfficialSources } from './sources/official';

await runCommand(async () => {
  const server = await createServer({
    environment: loadEnvironment(),
    dataSet: OFFICIAL_DATA_SET,
    clock: Date,
    createSources: createOfficialSources,
    createSenders: createConfiguredSenders,
    webRoot: projectPath('dist/web'),
  });
  drainOnSignal(server);
  await server.start();
});
