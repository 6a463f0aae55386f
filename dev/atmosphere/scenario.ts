import type { Coordinates } from '@/core/geo';

/** All that the controls can change. It is plain data, so a worker thread can be handed it. */
export interface Scenario {
  /** Moves the weather on without moving the clock or the sun. */
  hoursAhead: number;
  warmingC: number;
  /** Holds the hurricane at one strength. */
  hurricaneWindKt: number | null;
  /** Moves its whole track, in degrees. */
  hurricaneShift: Coordinates;
  /** An extra area of rain or snow, which passes over a place at a time. */
  downpour: (Coordinates & { timeMs: number }) | null;
}

export const USUAL_SCENARIO: Scenario = {
  hoursAhead: 0,
  warmingC: 0,
  hurricaneWindKt: null,
  hurricaneShift: { lat: 0, lon: 0 },
  downpour: null,
};
