import type { Storm, StormSummary } from '@/core/storms/storm';
import type { Reading } from '@/server/sources/records';

export type StormOutlook = Pick<Storm, 'forecastTrack' | 'forecastAdvisory' | 'cone' | 'warnings'>;
export type StormHistory = Pick<Storm, 'pastTrack' | 'windRadiusKm'>;

/** A part is null when it is not published yet or could not be read; the last one is then kept. */
export interface StormReport {
  summary: Omit<StormSummary, 'active'>;
  /** The agency named no class, so the summary's is judged by the wind. */
  isUnclassified?: boolean;
  outlook: StormOutlook | null;
  history: StormHistory | null;
}

export interface StormSource {
  credit: string;
  /** How long a storm may be missing from the list before it counts as over. */
  goneAfterMs: number;
  /** Every active storm. It throws when the list cannot be read. */
  read(): Promise<Reading<StormReport>>;
}
