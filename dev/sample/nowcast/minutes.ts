import * as z from 'zod';
import { kmBetween, latitudeSchema, longitudeSchema, type Coordinates } from '@/core/geo';
import { roundTo } from '@/core/numbers';
import {
  minutesFrom,
  precipitationKindSchema,
  WET_MM_HR,
  type MinuteReading,
  type NextHour,
} from '@/core/precipitation/minutes';
import { precipitationTiming } from '@/core/precipitation/timing';
import { floorTo, MINUTE_MS, toIso } from '@/core/time';
import type { StandInKit } from '@/dev/server/kit';
import { NOWCAST_JOB } from '@/server/nowcast/job';
import { NOWCAST_UPDATED, type MinuteSource } from '@/server/nowcast/nowcast';
import { radarMinutes } from '@/server/nowcast/radar-minutes';

const showerInput = z.object({
  lat: latitudeSchema.default(39.74),
  lon: longitudeSchema.default(-104.99),
  firstWetMinute: z.int().min(-120).max(120).default(12),
  lastsMin: z.int().min(0).max(240).default(30),
  peakMmHr: z.number().min(WET_MM_HR).max(100).default(6),
  kind: precipitationKindSchema.default('rain'),
});
type Shower = z.output<typeof showerInput> & { setAt: number };

const SHOWER_RADIUS_KM = 25;

/** The real nowcast on sample radar, except where the controls have set a shower of fixed timing. */
export function sampleMinuteSource({ clock, controls }: StandInKit): MinuteSource {
  const showers: Shower[] = [];
  const fixedHourAt = (point: Coordinates) => {
    const shower = showers.findLast((each) => kmBetween(each, point) <= SHOWER_RADIUS_KM);
    return shower && hourOf(shower, clock.now());
  };

  controls.add({
    name: 'nowcast/rain',
    label: 'Rain from minute 12 at a place',
    input: showerInput,
    run(input, { platform }) {
      showers.push({ ...input, setAt: clock.now() });
      return platform.signals.send(NOWCAST_UPDATED);
    },
  });
  controls.add({
    name: 'nowcast/clear',
    label: 'Follow the sample radar everywhere again',
    input: z.object({}),
    run(_input, { platform }) {
      showers.length = 0;
      return platform.signals.send(NOWCAST_UPDATED);
    },
  });

  controls.on('start', ({ platform }) => platform.jobs.runNow(NOWCAST_JOB));
  controls.on('weatherMoved', ({ platform }) => platform.jobs.runNow(NOWCAST_JOB));

  return async (platform, grids) => {
    const radar = await radarMinutes(platform, grids);
    return {
      nextHourAt: async (point) => fixedHourAt(point) ?? radar.nextHourAt(point),
      async scan() {
        const scan = await radar.scan();
        return {
          timingAt(point) {
            const fixed = fixedHourAt(point);
            return fixed ? precipitationTiming(fixed, clock.now()) : scan.timingAt(point);
          },
        };
      },
    };
  };
}

/** Its minutes tick from the moment that it was set, so the first countdown holds for a whole minute. */
function hourOf(shower: Shower, nowMs: number): NextHour {
  const elapsedMs = floorTo(nowMs - shower.setAt, MINUTE_MS);
  const firstMinuteMs = shower.setAt + elapsedMs;
  return {
    minutely: minutesFrom(firstMinuteMs, (index) =>
      readingOf(shower, elapsedMs / MINUTE_MS + index - shower.firstWetMinute),
    ),
    minutelyBasis: {
      source: 'radar',
      issuedAt: toIso(firstMinuteMs - 2 * MINUTE_MS),
      radarGap: null,
      motion: { fromDeg: 250, speedKph: 38 },
    },
  };
}

function readingOf({ lastsMin, peakMmHr, kind }: Shower, minutesIn: number): MinuteReading {
  const minutesFromEdge = Math.min(minutesIn, lastsMin - 1 - minutesIn) + 0.5;
  const chancePct = lastsMin === 0 ? 0 : Math.round(95 / (1 + Math.exp(-minutesFromEdge / 3)));
  if (minutesFromEdge < 0) return { intensityMmHr: 0, chancePct, kind: null };
  // A shower builds faster than it fades.
  const swell = Math.sin(Math.PI * ((minutesIn + 1) / (lastsMin + 1)) ** 0.7) ** 2;
  return { intensityMmHr: roundTo(Math.max(WET_MM_HR, peakMmHr * swell), 2), chancePct, kind };
}
