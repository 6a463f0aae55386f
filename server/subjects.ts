import { createAlerts } from './alerts/alerts';
import { createBasemap } from './basemap/basemap';
import { createFires } from './fires/fires';
import { createForecasts } from './forecast/forecast';
import { serveGlance } from './forecast/glance';
import { createGrids } from './grids/grids';
import { createLivePrecipitation } from './live/live';
import { createMapLayers } from './map/map';
import { createNowcast } from './nowcast/nowcast';
import { createPlaces } from './places/places';
import { serveSearch } from './places/search-route';
import type { Platform } from './platform/platform';
import { createPush } from './push/push';
import type { PushSenders } from './push/sender';
import { createRules } from './rules/rules';
import type { Sources } from './sources/sources';
import { createStorms } from './storms/storms';
import { createTides } from './tides/tides';
import { createTracking } from './tracking/tracking';

export type Subjects = Awaited<ReturnType<typeof createSubjects>>;

/** Makes each subject, with its tables, routes and jobs, after those that it needs. */
export async function createSubjects(platform: Platform, sources: Sources, senders: PushSenders) {
  const places = await createPlaces(platform);
  await createBasemap(platform);
  const grids = await createGrids(platform, { sources: sources.grids });
  const nowcast = await createNowcast(platform, { grids, source: sources.minutes });
  await createMapLayers(platform, { grids });
  const forecasts = await createForecasts(platform, { places, grids, nowcast, sources: sources.forecast });
  const push = await createPush(platform, { senders });
  const weather = { places, grids, nowcast, forecasts, push };
  const alerts = await createAlerts(platform, { ...weather, sources: sources.alerts });
  const storms = await createStorms(platform, { source: sources.storms });
  const fires = await createFires(platform, { ...weather, sources: sources.fires });
  const tides = await createTides(platform, { source: sources.tides });
  await createTracking(platform, { push, storms, fires });
  await createRules(platform, { push, forecasts, tides });
  await createLivePrecipitation(platform, { nowcast, push });
  serveGlance(platform, { forecasts, alerts });
  serveSearch(platform.api, { places, storms, fires });
  return { ...weather, alerts, storms, fires, tides };
}
