import * as z from 'zod';
import { serveStandInStore } from '@/dev/billing/store';
import type { Controls } from '@/dev/controls/controls';
import { serveControls } from '@/dev/controls/routes';
import { createStandInSenders } from '@/dev/push/senders';
import { projectPath } from '@/server/platform/paths';
import { createServer, type Server, type ServerParts } from '@/server/server';

/** The server on any weather, with stand-in push and billing and the control page. */
export async function createDevServer(
  parts: Omit<ServerParts, 'createSenders' | 'webRoot'>,
  controls: Controls,
): Promise<Server> {
  const server = await createServer({
    ...parts,
    createSenders: (platform) => createStandInSenders(platform, controls),
    webRoot: projectPath('dev/dist/web'),
  });
  controls.add({
    name: 'jobs/run',
    label: 'Run a scheduled job now',
    input: z.object({ name: z.string().default('rules') }),
    run: ({ name }) => server.platform.jobs.runNow(name),
  });
  serveStandInStore(server.platform, controls);
  serveControls(server, controls);
  await controls.announce('start', server);
  return server;
}
