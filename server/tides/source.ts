import type { TidePoint } from '@/core/tides/curve';
import type { TideStation } from '@/core/tides/station';
import type { Reading } from '@/server/sources/records';

/** What it takes to compute a station's tides. */
export interface Harmonics {
  constituents: [name: string, amplitudeM: number, phaseDeg: number][];
  datum: string;
  meanLevelAboveDatumM: number;
  /** For a subordinate station, whose constituents are those of its reference. Times are in minutes. */
  offsets?: {
    height: { high: number; low: number; type: 'ratio' | 'fixed' };
    time: { high: number; low: number };
  };
  credit: string;
}

export interface ListedStation extends Omit<TideStation, 'timeZone'> {
  /** Null to have it found from the position. */
  timeZone: string | null;
  /** What NOAA predicts for it. */
  noaa: 'curve' | 'turns' | null;
  harmonics: Harmonics | null;
}

export interface Span {
  fromMs: number;
  toMs: number;
}

export interface Predicted {
  datum: string;
  /** Highs and lows, from before the span until after it. */
  turns: TidePoint[];
  /** Null where only highs and lows are predicted. */
  curve: TidePoint[] | null;
  credit: string;
}

export interface TideProvider {
  id: string;
  stations(): Promise<Reading<ListedStation>>;
  covers(station: ListedStation): boolean;
  predict(station: ListedStation, span: Span): Promise<Predicted>;
  /** What it can say without asking an agency. */
  recall(station: ListedStation, span: Span): Promise<Predicted | null>;
}

export interface TideSource {
  /** Always at hand. Its stations' names and positions stand. */
  packaged: TideProvider;
  /** Asked first for the stations that they cover. They may list more. */
  agencies: TideProvider[];
}
