import * as z from 'zod';
import { latitudeSchema, longitudeSchema, type Coordinates } from '@/core/geo';
import { MINUTE_MS, type Clock } from '@/core/time';
import type { Controls } from '@/dev/controls/controls';
import type { Server } from '@/server/server';
import type { Hurricane } from './hurricane';
import { kindAt, type PrecipitationKind } from './precipitation';
import { USUAL_SCENARIO, type Scenario } from './scenario';
import { Sky, type Conditions } from './sky';
import { FIRES, type BurningFire } from './smoke';

/** The sample weather that every stand-in reads, so that all screens agree. */
export interface Atmosphere {
  conditionsAt(place: Coordinates, timeMs: number): Conditions;
  /** The same rain as in `conditionsAt`, for less work. */
  precipitationAt(place: Coordinates, timeMs: number): { mmHr: number; kind: PrecipitationKind };
  hurricaneAt(timeMs: number): Hurricane;
  /** The fires whose smoke is in the air. */
  fires: readonly BurningFire[];
  /** With this, `new Sky(scenario, timeMs)` gives the same weather on any thread. */
  scenario(): Scenario;
  /** Changes the weather, and announces that it moved. */
  change(changes: Partial<Scenario>, server: Server): Promise<void>;
}

export function createAtmosphere(clock: Clock, controls: Controls): Atmosphere {
  let scenario = USUAL_SCENARIO;
  let latest: Sky | undefined;
  const skyAt = (timeMs: number) =>
    latest?.timeMs === timeMs && latest.scenario === scenario ? latest : (latest = new Sky(scenario, timeMs));

  const atmosphere: Atmosphere = {
    conditionsAt: ({ lat, lon }, timeMs) => skyAt(timeMs).conditions(lat, lon),
    precipitationAt({ lat, lon }, timeMs) {
      const sky = skyAt(timeMs);
      const { lift, unrest, tempC } = sky.airMass(lat, lon);
      return { mmHr: sky.precipitation(lat, lon, lift, unrest), kind: kindAt(tempC) };
    },
    hurricaneAt: (timeMs) => skyAt(timeMs).hurricane,
    fires: FIRES,
    scenario: () => scenario,
    change(changes, server) {
      scenario = { ...scenario, ...changes };
      return controls.announce('weatherMoved', server);
    },
  };

  controls.add({
    name: 'weather/move',
    label: 'Move the weather on, leaving the clock',
    input: z.object({ hours: z.number().min(-720).max(720).default(12) }),
    run: ({ hours }, server) => atmosphere.change({ hoursAhead: scenario.hoursAhead + hours }, server),
  });
  controls.add({
    name: 'weather/warm',
    label: 'Make the world warmer or colder than usual',
    input: z.object({ byC: z.number().min(-40).max(30).default(10) }),
    run: ({ byC }, server) => atmosphere.change({ warmingC: byC }, server),
  });
  controls.add({
    name: 'weather/downpour',
    label: 'Send rain or snow over a place',
    input: z.object({
      lat: latitudeSchema.default(39.74),
      lon: longitudeSchema.default(-104.98),
      peakInMinutes: z.number().min(-600).max(1440).default(0),
    }),
    run: ({ lat, lon, peakInMinutes }, server) =>
      atmosphere.change({ downpour: { lat, lon, timeMs: clock.now() + peakInMinutes * MINUTE_MS } }, server),
  });
  controls.add({
    name: 'weather/reset',
    label: 'Put the weather back',
    input: z.object({}),
    run: (_input, server) => atmosphere.change(USUAL_SCENARIO, server),
  });
  return atmosphere;
}
