import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { bundleServer } from '@/scripts/bundle-server';
import { projectPath } from '@/server/platform/paths';
import type { Environment } from '@/server/platform/settings';

const BUNDLES = 'server/.cache';
const PINO_ERROR_LEVEL = '"level":50';
const programs = { sample: 'sample-process.js', production: 'main.js' };

export const bundleServerPrograms = () =>
  bundleServer(['server/main.ts', 'test/support/sample-process.ts', 'dev/**/*.worker.ts'], BUNDLES);

/** Starts a bundled server in a process of its own, and waits until it listens. Unless `quiet`, its errors are shown. */
export async function startServerProcess(
  program: keyof typeof programs,
  environment: Environment,
  { quiet = false } = {},
) {
  if (program === 'production' && !environment.FEED_MIRROR)
    throw new Error('Tests reach no agency: set FEED_MIRROR.');
  const child = spawn(process.execPath, [programs[program]], {
    // Away from the repository's .env, which may hold real push keys.
    cwd: projectPath(BUNDLES),
    env: {
      NODE_ENV: 'production',
      PORT: '0',
      FEED_CONTACT: 'tests',
      PGPASSWORD: process.env.PGPASSWORD,
      SAMPLE_MODELS_AS_OF: process.env.SAMPLE_MODELS_AS_OF,
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const log: string[] = [];
  const address = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      log.push(line);
      if (!quiet && line.includes(PINO_ERROR_LEVEL)) console.error(line);
      const listening = /listening at (http:[^"]+)/.exec(line)?.[1];
      if (listening) resolve(listening);
    });
    exited.then(([code]) => reject(new Error(`The ${program} server ended with code ${code}`)), reject);
  });
  return {
    address,
    log,
    pid: child.pid,
    /** Gives the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGKILL'): Promise<number | null> {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
