import { OFFICIAL_DATA_SET } from '@/core/data-set';
import { projectPath } from './platform/paths';
import type { Environment } from './platform/settings';
import { createConfiguredSenders } from './push/configured-senders';
import { createServer, type Server } from './server';
import { createOfficialSources } from './sources/official';

/** The server on the agencies' feeds, pushing to Apple and Google. */
export const createProductionServer = (environment: Environment): Promise<Server> =>
  createServer({
    environment,
    dataSet: OFFICIAL_DATA_SET,
    clock: Date,
    createSources: createOfficialSources,
    createSenders: createConfiguredSenders,
    webRoot: projectPath('dist/web'),
  });
