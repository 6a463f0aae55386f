import { LRUCache } from 'lru-cache';
import { accuracySchema, BLEND_ID, SCORED_METRICS } from '@/core/forecast/accuracy';
import type { Credit } from '@/core/forecast/snapshot';
import type { Coordinates } from '@/core/geo';
import { floorTo, MINUTE_MS } from '@/core/time';
import type { CellOutlook } from '@/server/forecast/outlook';
import type { Stations } from '@/server/history/stations';
import { pointQuery } from '@/server/http/query';
import type { Platform } from '@/server/platform/platform';
import { noteClaims, regionsAround, ROUND_MS, settleClaims, talliesIn } from './claims';
import { SKILL_HOURS, skillFrom, type Skill } from './skill';
import { scoresOf, type Tally } from './tallies';

/** Names the job that scores past forecasts, and the signal that follows it. */
export const SCORE_FORECASTS = 'score-forecasts';

/** A station that stands less well for a place would charge the sources with the difference between the two. */
const LEAST_TRUST = 0.75;
const MEMORY_BYTES = 16 * 2 ** 20;
const BYTES_PER_TALLY = 160;
const BYTES_PER_SKILL = SCORED_METRICS.length * 2 * (SKILL_HOURS * Float32Array.BYTES_PER_ELEMENT + 200);

/** It scores only forecasts that people asked for, so it never costs an agency a request. */
export interface Scoring {
  skillAt(point: Coordinates): Promise<Skill>;
  /** Remembers what each source forecast, if a station there can check it later. */
  note(point: Coordinates, outlook: CellOutlook): Promise<void>;
}

export async function createScoring(
  { db, api, clock, jobs, signals, migrate }: Platform,
  { stations, credits }: { stations: Stations; credits: Credit[] },
): Promise<Scoring> {
  await migrate('scoring');
  const records = new LRUCache<string, { tallies: Tally[]; skill: Skill }>({
    maxSize: MEMORY_BYTES,
    sizeCalculation: ({ tallies, skill }) =>
      (tallies.length + 2) * BYTES_PER_TALLY + skill.size * BYTES_PER_SKILL,
    ignoreFetchAbort: true,
    async fetchMethod(regions) {
      const tallies = await talliesIn(db, regions.split(' '), clock.now());
      return { tallies, skill: skillFrom(tallies) };
    },
  });
  const recordAt = (point: Coordinates) => records.forceFetch(regionsAround(point).join(' '));
  let noted = { round: 0, stationIds: new Set<string>() };

  signals.on(SCORE_FORECASTS, () => records.clear());
  jobs.every(SCORE_FORECASTS, 30 * MINUTE_MS, async () => {
    await settleClaims(db, clock.now());
    await signals.send(SCORE_FORECASTS);
  });

  const schema = {
    summary: 'How far off each source, and the blend, has lately been near a position',
    querystring: pointQuery,
    response: { 200: accuracySchema },
  };
  api.get('/v1/accuracy', { schema }, async ({ query }) => {
    const { tallies } = await recordAt(query);
    const scored = [{ id: BLEND_ID, name: 'Petrel' }, ...credits].map(({ id, name }) => ({
      id,
      name,
      scores: scoresOf(tallies, id),
    }));
    return { sources: scored.filter(({ scores }) => scores.length > 0) };
  });

  return {
    skillAt: async (point) => (await recordAt(point)).skill,
    async note(point, outlook) {
      const station = await stations.closeTo(point, outlook.blend.elevationM);
      const round = floorTo(outlook.blendedAt, ROUND_MS);
      if (noted.round !== round) noted = { round, stationIds: new Set() };
      if (!station || station.trust < LEAST_TRUST || noted.stationIds.has(station.report.id)) return;
      noted.stationIds.add(station.report.id);
      await noteClaims(db, station.report, outlook);
    },
  };
}
