import { createSampleServer } from '@/dev/server/sample-server';
import { runCommand } from '@/server/platform/startup-error';
import { drainOnSignal } from '@/server/server';

await runCommand(async () => {
  const server = await createSampleServer(process.env);
  drainOnSignal(server);
  await server.start();
});
