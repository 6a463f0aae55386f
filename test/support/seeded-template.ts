import { createThrowawayDatabase } from './database';
import { bundleServerPrograms, startServerProcess } from './server-process';

/** Once a run: bundles the servers, and fills one database for the tests to copy. */
export default async function prepareTemplate() {
  await bundleServerPrograms();
  process.env.SAMPLE_MODELS_AS_OF = `${Date.now()}`;
  const template = await createThrowawayDatabase();
  const server = await startServerProcess('sample', { DATABASE_URL: template.url, ROLE: 'api' });
  await server.stop('SIGTERM');
  process.env.TEMPLATE_DATABASE = template.name;
  return template.drop;
}
