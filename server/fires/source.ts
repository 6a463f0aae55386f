import type { FireSummary, Perimeter } from '@/core/fires/fire';
import type { SmokeDensity } from '@/core/fires/smoke';
import type { Polygons } from '@/core/shapes';
import type { Reading } from '@/server/sources/records';

export type Incident = Omit<FireSummary, 'active'>;

export interface FireReport {
  incident: Incident;
  perimeter: Perimeter | null;
}

/** Each call reads a whole list, or throws. */
export interface FireSource {
  credit: string;
  /** How long a fire may be missing from the lists before it counts as no longer listed. */
  goneAfterMs: number;
  incidents(): Promise<Reading<Incident>>;
  /** Each comes with a copy of its incident, which stands in when the other list lacks it. */
  perimeters(): Promise<Reading<FireReport>>;
}

export interface Plume {
  density: SmokeDensity;
  /** The satellite pictures that it was drawn from. */
  fromMs: number;
  toMs: number;
  outline: Polygons;
}

export interface SmokeSource {
  /** The plumes of the latest day that has been analysed. */
  read(): Promise<Reading<Plume>>;
}

export interface FireSources {
  fires: FireSource;
  smoke: SmokeSource;
}
