import { errorCode } from './db/errors';
import { serveHealth } from './http/health-route';
import { serveMetrics } from './http/metrics';
import { serveWebApp } from './http/web-app';
import { createPlatform, type Platform, type PlatformOptions } from './platform/platform';
import { StartupError } from './platform/startup-error';
import type { PushSenders } from './push/sender';
import type { Sources } from './sources/sources';
import { createSubjects, type Subjects } from './subjects';

export interface ServerParts extends PlatformOptions {
  createSources(platform: Platform): Sources;
  createSenders(platform: Platform): PushSenders;
  /** The folder that holds the web build. */
  webRoot: string;
}

export interface Server extends Subjects {
  platform: Platform;
  /** Starts listening and, unless ROLE is `api`, working. Gives the address. */
  start(): Promise<string>;
}

export async function createServer({
  createSources,
  createSenders,
  webRoot,
  ...options
}: ServerParts): Promise<Server> {
  const platform = await createPlatform(options);
  const subjects = await createSubjects(platform, createSources(platform), createSenders(platform));
  serveHealth(platform);
  await serveWebApp(platform.api, webRoot);
  return { ...subjects, platform, start: () => start(platform) };
}

async function start(platform: Platform): Promise<string> {
  const { HOST, PORT, ROLE, METRICS_PORT } = platform.settings;
  const address = await platform.api.listen({ host: HOST, port: PORT }).catch((error: unknown) => {
    if (errorCode(error) !== 'EADDRINUSE') throw error;
    throw new StartupError(`Port ${PORT} is in use. Set PORT to a free one.`);
  });
  if (METRICS_PORT) await serveMetrics(platform, METRICS_PORT);
  if (ROLE !== 'api') await platform.jobs.start();
  return address;
}

/** Lets requests and jobs under way finish before the process ends. */
export function drainOnSignal({ platform }: Server): void {
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.once(signal, () => void platform.stop().then(() => process.exit(0)));
  }
}
