import * as z from 'zod';
import { longitudeSchema, wrapLongitude } from '@/core/geo';
import { floorTo, HOUR_MS } from '@/core/time';
import type { StandInKit } from '@/dev/server/kit';
import type { Server } from '@/server/server';
import type { StormSource } from '@/server/storms/source';
import { STORM_FEED } from '@/server/storms/storms';
import { writeAdvisory } from './advisory';

/** A tropical storm, then categories 1 to 5. */
const TYPICAL_WIND_KT = [50, 75, 90, 105, 125, 145];

export function sampleStormSource({ atmosphere, clock, controls, outages }: StandInKit): StormSource {
  const reachable = outages.breakable('storms');
  const poll = ({ platform }: Server) => platform.jobs.runNow(STORM_FEED);
  const issuedMs = () => floorTo(clock.now(), 3 * HOUR_MS);
  let isQuiet = false;
  /** Changes the advisory alone, at once, where remaking the grids takes many seconds. */
  let advisedKt: number | undefined;

  function hurricaneAt(timeMs: number) {
    const hurricane = atmosphere.hurricaneAt(timeMs);
    return { ...hurricane, windKt: advisedKt ?? hurricane.windKt };
  }

  controls.on('start', poll);
  controls.on('weatherMoved', (server) => {
    advisedKt = undefined;
    return poll(server);
  });
  controls.add({
    name: 'storms/set-category',
    label: "Change the hurricane's category (0 is a tropical storm)",
    input: z.object({ category: z.int().min(0).max(5).default(5), remakeRadar: z.boolean().default(false) }),
    run({ category, remakeRadar }, server) {
      advisedKt = TYPICAL_WIND_KT[category];
      return remakeRadar ? atmosphere.change({ hurricaneWindKt: advisedKt }, server) : poll(server);
    },
  });
  controls.add({
    name: 'storms/steer',
    label: 'Steer the hurricane over a place, two days from now',
    input: z.object({
      lat: z.number().min(-50).max(50).default(25.77),
      lon: longitudeSchema.default(-80.19),
    }),
    run({ lat, lon }, server) {
      const then = atmosphere.hurricaneAt(issuedMs() + 48 * HOUR_MS);
      const { hurricaneShift: shift } = atmosphere.scenario();
      const hurricaneShift = {
        lat: shift.lat + lat - then.lat,
        lon: wrapLongitude(shift.lon + lon - then.lon),
      };
      return atmosphere.change({ hurricaneShift }, server);
    },
  });
  controls.add({
    name: 'storms/quiet-season',
    label: 'Take the hurricane off the list, or put it back',
    input: z.object({ quiet: z.boolean().default(true) }),
    run({ quiet }, server) {
      isQuiet = quiet;
      return poll(server);
    },
  });

  return {
    credit: 'Sample advisories',
    goneAfterMs: 0,
    async read() {
      await reachable();
      return { records: isQuiet ? [] : [writeAdvisory({ hurricaneAt }, issuedMs())], skipped: 0 };
    },
  };
}
