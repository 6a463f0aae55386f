import { snapshotSchema } from '@/core/forecast/snapshot';
import { unknownNextHour } from '@/core/precipitation/minutes';
import { floorTo, HOUR_MS } from '@/core/time';
import { complete } from '@/server/forecast/complete';
import { composeSnapshot } from '@/server/forecast/compose';
import { createForecasts } from '@/server/forecast/forecast';
import { makeOutlook } from '@/server/forecast/outlook';
import { columnOf, emptySeries } from '@/server/forecast/series';
import { createTestPlatform } from '@/test/support/platform';

export const DENVER = { lat: 39.74, lon: -104.98 };
/** Noon in Denver. */
export const NOON = Date.parse('2026-07-01T18:00:00Z');

const creditOf = (id) => ({ id, name: id, credit: `From ${id}.`, url: null });

/** Each value is a constant, or a function of the hour's index and time that may give null. */
export function seriesOf(values, { from = NOON, hours = 200, issuedAt = from, elevationM = null } = {}) {
  const startMs = floorTo(from, HOUR_MS);
  const series = emptySeries(issuedAt, { startMs, endMs: startMs + hours * HOUR_MS }, elevationM);
  for (const [field, value] of Object.entries(values)) {
    const column = columnOf(series, field);
    for (let hour = 0; hour < hours; hour++)
      column[hour] = (typeof value === 'function' ? value(hour, startMs + hour * HOUR_MS) : value) ?? NaN;
  }
  return series;
}

export const sourceOf = (id, forecast, details = {}) => ({
  credit: creditOf(id),
  spendsBudget: true,
  weight: () => 1,
  forecast: async (point) => forecast(point),
  ...details,
});

export const reportOf = (values, details = {}) => ({
  id: 'KAAA',
  name: 'City Airfield',
  ...DENVER,
  observedAt: NOON,
  elevationM: 1600,
  condCode: null,
  values,
  ...details,
});

export const observationsOf = (report, hours = []) => ({
  report,
  distanceKm: 3,
  trust: 1,
  isCurrent: true,
  credit: creditOf('stations'),
  hours: new Map(hours.map(([timeMs, values]) => [timeMs, { values, condCode: null }])),
});

function outlookOf(allSeries, { point = DENVER, nowMs = NOON, weights = [], ...parts } = {}) {
  const sources = allSeries.map((_, index) =>
    sourceOf(`source-${index}`, null, { weight: () => weights[index] ?? 1 }),
  );
  const answers = allSeries.map((series, index) => ({
    sourceId: `source-${index}`,
    fetchedAt: nowMs,
    series: complete(series),
  }));
  return makeOutlook({ point, nowMs, sources, answers, elevationM: null, ...parts });
}

/** The snapshot that these series blend into, as the app would receive it. */
export function snapshotOf(allSeries, { point = DENVER, nowMs = NOON, monitors = [], ...parts } = {}) {
  const snapshot = composeSnapshot({
    point,
    nowMs,
    outlook: outlookOf(allSeries, { point, nowMs, ...parts }),
    credits: allSeries.map((_, index) => creditOf(`source-${index}`)),
    radarCredit: creditOf('radar'),
    observations: null,
    air: { credit: creditOf('monitors'), readings: monitors },
    nextHour: unknownNextHour(nowMs),
    ...parts,
  });
  return snapshotSchema.parse(snapshot);
}

/** The forecast subject alone, on a database, with the sources that a test gives it. */
export async function startForecasts({ clock, environment, points = [], reports, monitors, ...needs }) {
  const platform = await createTestPlatform({ clock, environment });
  const forecasts = await createForecasts(platform, {
    sources: {
      points,
      stations: { credit: creditOf('stations'), read: async () => reports() },
      air: { credit: creditOf('monitors'), read: async () => monitors() },
      creditGrid: creditOf,
    },
    places: { nearestTown: async () => null },
    grids: { seriesAt: async () => ({}) },
    nowcast: { nextHourAt: async () => unknownNextHour(clock.now()) },
    ...needs,
  });
  const ask = (path, { lat, lon, ...query } = DENVER) =>
    platform.api.inject({ url: path, query: { lat: String(lat), lon: String(lon), ...query } });
  return { platform, forecasts, ask, get: async (path, query) => (await ask(path, query)).json() };
}
