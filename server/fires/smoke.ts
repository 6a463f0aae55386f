import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { observedSmokeSchema, smokeDensitySchema, type SmokeSighting } from '@/core/fires/smoke';
import type { Coordinates } from '@/core/geo';
import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from '@/core/time';
import { boundsOfPolygons } from '@/server/geometry/polygons';
import { prepareLargeJson, sendPrepared } from '@/server/http/prepared-json';
import type { Platform } from '@/server/platform/platform';
import { simplifyOutline } from '@/server/sources/outlines';
import { createFeedView } from '@/server/tracking/feed-view';
import { pollFeed } from '@/server/tracking/polling';
import type { Plume, SmokeSource } from './source';
import { smokePlumes } from './tables';

export const SMOKE_FEED = 'observed-smoke';
const POLL_EVERY_MS = 20 * MINUTE_MS;
const TOLERANCE_DEG = 0.002;
/** The eastern and western satellites' windows of one analysis end this close together. */
const SAME_ANALYSIS_MS = 1.5 * HOUR_MS;
const CONTINENTAL_FROM_DEG = 35;

const extentOf = (plumes: Plume[]) => boundsOfPolygons(plumes.flatMap(({ outline }) => outline.coordinates));

/** A day's file holds several analyses. Each replaces the earlier ones, but a regional one only in its region. */
export function latestAnalysis(plumes: Plume[]): Plume[] {
  const endMs = Math.max(...plumes.map(({ toMs }) => toMs));
  const latest = plumes.filter(({ toMs }) => endMs - toMs <= SAME_ANALYSIS_MS);
  const [west, south, east, north] = extentOf(latest);
  if (latest.length === plumes.length || east - west >= CONTINENTAL_FROM_DEG) return latest;
  const elsewhere = latestAnalysis(plumes.filter((plume) => !latest.includes(plume))).filter((plume) => {
    const box = extentOf([plume]);
    const [lon, lat] = [(box[0] + box[2]) / 2, (box[1] + box[3]) / 2];
    return lon < west || lon > east || lat < south || lat > north;
  });
  return [...elsewhere, ...latest];
}

/** Polls and serves the smoke seen from satellites. Gives the heaviest over a point. */
export function createObservedSmoke(platform: Platform, source: SmokeSource) {
  const { api, clock, db } = platform;

  const store = (plumes: Plume[]) =>
    db.transaction(async (transaction) => {
      const rows = latestAnalysis(plumes).map(({ density, toMs, outline }) => ({
        density,
        observedAt: toMs,
        outline: simplifyOutline(outline, TOLERANCE_DEG),
      }));
      await transaction.delete(smokePlumes);
      if (rows.length > 0) await transaction.insert(smokePlumes).values(rows);
    });
  pollFeed(platform, SMOKE_FEED, POLL_EVERY_MS, source.read, store);

  const view = createFeedView(platform, { feed: SMOKE_FEED }, async (checkedAt) => {
    const rows = await db.select().from(smokePlumes);
    const plumes = smokeDensitySchema.options
      .flatMap((density) => rows.filter((row) => row.density === density))
      .map((row) => ({ ...row, observedAt: toIso(row.observedAt) }));
    return { plumes, reply: await prepareLargeJson({ plumes, checkedAt }) };
  });

  const schema = { summary: 'Smoke seen from satellites', response: { 200: observedSmokeSchema } };
  api.get('/v1/map/observed-smoke', { compress: false, schema }, async (_request, reply) =>
    sendPrepared(reply, (await view.checked()).reply),
  );

  return async function smokeOver({ lat, lon }: Coordinates): Promise<SmokeSighting | null> {
    const heaviest = (await view.current()).plumes.findLast(
      ({ observedAt, outline }) =>
        clock.now() - Date.parse(observedAt) < DAY_MS && booleanPointInPolygon([lon, lat], outline),
    );
    return heaviest ? { density: heaviest.density, observedAt: heaviest.observedAt } : null;
  };
}
