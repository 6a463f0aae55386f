import type { PrecipitationKind } from '@/core/precipitation/minutes';
import { ladder, type Ladder } from './levels';

/** `precipKind` holds an index into this list. Where nothing falls it is 0. */
export const KINDS_BY_CODE: readonly PrecipitationKind[] = ['rain', 'snow', 'mixed'];
export const KIND_CODES: Record<PrecipitationKind, number> = { rain: 0, snow: 1, mixed: 2 };

const windComponent = ladder(-300, [-100, 8], [-40, 2], [-10, 1], [10, 0.25], [40, 1], [100, 2], [300, 8]);
const percent = ladder(0, [100, 1]);

/** What the map reads, a byte a cell. Level 0 of `precipMmHr` is dry. */
export const LADDERS = {
  // prettier-ignore
  precipMmHr: ladder(0, [0.2, 0.005], [0.5, 0.01], [1, 0.025], [2, 0.05], [5, 0.1], [10, 0.25],
    [20, 0.5], [50, 1], [100, 2.5], [220, 5]),
  precipKind: ladder(0, [2, 1]),
  tempC: ladder(-75, [-45, 1], [55, 0.5]),
  humidity: percent,
  cloud: percent,
  pressureMb: ladder(870, [960, 2], [1050, 0.5], [1078, 1]),
  windKph: ladder(0, [50, 0.5], [120, 1], [330, 2.5]),
  windEastKph: windComponent,
  windNorthKph: windComponent,
  smokeUgM3: ladder(0, [5, 0.1], [20, 0.25], [60, 1], [260, 4], [1300, 20]),
  aqi: ladder(0, [201, 1], [301, 4], [501, 8]),
} satisfies Record<string, Ladder>;
export type MapVariable = keyof typeof LADDERS;
export const MAP_VARIABLES = Object.keys(LADDERS) as MapVariable[];

/** `fade` is a regional grid's weight against the one beneath it. */
export type PlaneName = MapVariable | 'fade';

/** What point forecasts read, as 16-bit counts of these units. */
export const SERIES_UNITS = {
  tempC: 0.1,
  dewC: 0.1,
  humidity: 1,
  cloud: 1,
  pressureMb: 0.1,
  windEastKph: 0.25,
  windNorthKph: 0.25,
  gustKph: 0.5,
  visKm: 0.1,
  uv: 0.1,
  /** The mean UV index since the run's last multiple of six hours, as GFS gives it. */
  uvMean: 0.02,
  precipMmHr: 0.02,
  precipKind: 1,
  /** Since the start of the run. */
  precipTotalMm: 0.05,
  precipNearbyPct: 2,
  smokeUgM3: 0.2,
  pm25: 0.1,
  ozonePpb: 1,
};
export type SeriesVariable = keyof typeof SERIES_UNITS;
export const SERIES_VARIABLES = Object.keys(SERIES_UNITS) as SeriesVariable[];

/** The same at every step, so a run need give them only once. `land` is 1 on land and 0 at sea. */
type GroundVariable = 'terrainM' | 'land';

export type Variable = MapVariable | SeriesVariable | GroundVariable;

/** Values in the units of their names, with winds true to north. NaN is unknown. */
export type Fields = Partial<Record<Variable, Float32Array>>;

/** Levels on each variable's ladder. */
export type Planes = Partial<Record<MapVariable, Uint8Array>>;
