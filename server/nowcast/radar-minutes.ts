import { floorTo, HOUR_MS, MINUTE_MS } from '@/core/time';
import { scheduleNowcast } from './job';
import { modelHour } from './model-hour';
import type { MinuteSource } from './nowcast';
import { radarPositionOf, isCovered, radarHour } from './radar-hour';
import { isFresh } from './run';
import { createScan } from './scan';
import { createRunStore } from './store';

export const radarMinutes: MinuteSource = async (platform, grids) => {
  const { clock } = platform;
  await platform.migrate('nowcast');
  const store = createRunStore(platform);
  scheduleNowcast(platform, grids, store);

  return {
    async nextHourAt(point) {
      const runs = await store.newest();
      const firstMinuteMs = floorTo(clock.now(), MINUTE_MS);
      const covering = runs.filter((run) => isCovered(run, radarPositionOf(run, point)));
      const fresh = covering.filter(({ observedAt }) => isFresh(observedAt, firstMinuteMs));
      for (const run of fresh) {
        const hour = radarHour(run, point, firstMinuteMs);
        if (hour) return hour;
      }
      const isOverdue = runs.length === 0 || fresh.length < covering.length;
      const steps = await grids.modelPrecipitationAt(point, firstMinuteMs, firstMinuteMs + HOUR_MS);
      return modelHour(steps, firstMinuteMs, isOverdue ? 'stale' : 'uncovered');
    },
    async scan() {
      const runs = await store.newest();
      const firstMinuteMs = floorTo(clock.now(), MINUTE_MS);
      return createScan(
        runs.filter(({ observedAt }) => isFresh(observedAt, firstMinuteMs)),
        firstMinuteMs,
      );
    },
  };
};
