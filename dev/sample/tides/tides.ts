import type { StandInKit } from '@/dev/server/kit';
import { harmonicProvider } from '@/server/sources/harmonics/harmonics';
import type { TideSource } from '@/server/tides/source';
import { STATIONS_JOB } from '@/server/tides/station-lists';

/** Tides are astronomy, so the sample is the packaged prediction, with nothing to fall back on when broken. */
export function sampleTideSource({ controls, outages }: StandInKit): TideSource {
  const reachable = outages.breakable('tides');
  controls.on('start', ({ platform }) => platform.jobs.runNow(STATIONS_JOB));
  return {
    agencies: [],
    packaged: {
      ...harmonicProvider,
      predict: (station, span) => reachable().then(() => harmonicProvider.predict(station, span)),
      recall: (station, span) =>
        reachable().then(
          () => harmonicProvider.recall(station, span),
          () => null,
        ),
    },
  };
}
