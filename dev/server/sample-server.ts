import { createAtmosphere } from '@/dev/atmosphere/atmosphere';
import { createMovableClock } from '@/dev/controls/clock';
import { createControls } from '@/dev/controls/controls';
import { createOutages } from '@/dev/controls/outages';
import { SAMPLE_DATA_SET } from '@/dev/data-set';
import { sampleAlertSources } from '@/dev/sample/alerts/alerts';
import { sampleFireSources } from '@/dev/sample/fires/fires';
import { sampleForecastSources } from '@/dev/sample/forecast/forecast';
import { sampleGridSources } from '@/dev/sample/grids/grids';
import { sampleMinuteSource } from '@/dev/sample/nowcast/minutes';
import { sampleStormSource } from '@/dev/sample/storms/storms';
import { sampleTideSource } from '@/dev/sample/tides/tides';
import type { Environment } from '@/server/platform/settings';
import type { Server } from '@/server/server';
import type { Sources } from '@/server/sources/sources';
import { createDevServer } from './dev-server';

export function createSampleServer(environment: Environment): Promise<Server> {
  const controls = createControls();
  const clock = createMovableClock(controls);
  const kit = { clock, controls, outages: createOutages(), atmosphere: createAtmosphere(clock, controls) };
  // Grids come first, so that they are remade before what reads them.
  const sources: Sources = {
    grids: sampleGridSources(kit, Number(environment.SAMPLE_MODELS_AS_OF)),
    minutes: sampleMinuteSource(kit),
    forecast: sampleForecastSources(kit),
    alerts: sampleAlertSources(kit),
    storms: sampleStormSource(kit),
    fires: sampleFireSources(kit),
    tides: sampleTideSource(kit),
  };
  controls.add(kit.outages.control());
  return createDevServer(
    { environment, dataSet: SAMPLE_DATA_SET, clock, createSources: () => sources },
    controls,
  );
}
