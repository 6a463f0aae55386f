import { OFFICIAL_DATA_SET } from '@/core/data-set';
import { createControls } from '@/dev/controls/controls';
import { createOfficialSources } from '@/server/sources/official';
import { createDevServer } from './dev-server';
import { launch } from './launch';

process.env.EXPO_PUBLIC_DATA_SET = OFFICIAL_DATA_SET;

await launch(OFFICIAL_DATA_SET, (environment) =>
  createDevServer(
    { environment, dataSet: OFFICIAL_DATA_SET, clock: Date, createSources: createOfficialSources },
    createControls(),
  ),
);
