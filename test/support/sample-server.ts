import { createSampleServer } from '@/dev/server/sample-server';
import type { Environment } from '@/server/platform/settings';
import { controlsAt } from './controls';
import { createSeededDatabase } from './database';

/** The whole server on sample weather, in this process, on a database of its own. */
export async function startSampleServer(environment: Environment = {}) {
  const database = await createSeededDatabase();
  const server = await createSampleServer({
    DATABASE_URL: database.url,
    PORT: '0',
    LOG_LEVEL: 'error',
    SAMPLE_MODELS_AS_OF: process.env.SAMPLE_MODELS_AS_OF,
    ...environment,
  });
  const address = await server.start();
  return {
    ...server,
    address,
    control: controlsAt(address),
    stop: () => server.platform.stop().finally(database.drop),
  };
}
