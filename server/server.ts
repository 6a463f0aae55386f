import { SECOND_MS } from '@/core/time';
import { serveHealth } from './http/health-route';
import { serveMetrics, type MetricSource } from './http/metrics';
import { serveWebApp } from './http/web-app';
import { errorCode } from './platform/error-code';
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
  start(jobThread?: MetricSource): Promise<string>;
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
  return { ...subjects, platform, start: (jobThread) => start(platform, jobThread) };
}

async function start(platform: Platform, jobThread?: MetricSource): Promise<string> {
  const { HOST, PORT, ROLE, METRICS_PORT } = platform.settings;
  const explain = (setting: string, port: number) => (error: unknown) => {
    const code = errorCode(error);
    if (code === 'EADDRINUSE')
      throw new StartupError(`Port ${port} is in use. Set ${setting} to a free one.`);
    if (code === 'EACCES')
      throw new StartupError(`This user may not listen on port ${port}. Set ${setting} above 1023.`);
    if (['EADDRNOTAVAIL', 'ENOTFOUND', 'EAI_AGAIN'].includes(code))
      throw new StartupError(
        `${HOST} is not an address of this machine. Set HOST to one that is, or to 0.0.0.0.`,
      );
    throw error;
  };
  if (METRICS_PORT)
    await serveMetrics(platform, METRICS_PORT, jobThread).catch(explain('METRICS_PORT', METRICS_PORT));
  const address = await platform.api.listen({ host: HOST, port: PORT }).catch(explain('PORT', PORT));
  if (ROLE !== 'api') await platform.jobs.start();
  return address;
}

/** Longer than any request or push may take, and shorter than Kubernetes waits. */
const LONGEST_DRAIN_MS = 25 * SECOND_MS;

/** Lets requests and jobs under way finish before the process ends. Another worker resumes what cannot. */
export function drainOnSignal({ platform }: Server): void {
  const signals = ['SIGTERM', 'SIGINT'];
  async function drain() {
    // A second signal ends the process at once.
    for (const signal of signals) process.off(signal, drain);
    platform.log.info('draining');
    setTimeout(() => {
      platform.log.warn('some work was left unfinished');
      process.exit(1);
    }, LONGEST_DRAIN_MS);
    await platform.stop();
    process.exit(0);
  }
  for (const signal of signals) process.on(signal, drain);
}
