import type { Pollutant } from '@/core/air/aqi';
import type { MetricId } from '@/core/forecast/metrics';
import type { Credit } from '@/core/forecast/snapshot';
import type { Coordinates } from '@/core/geo';
import type { Product } from '@/server/grids/products';
import type { Field, HourlySeries } from './series';

export interface ForecastSource {
  credit: Credit;
  /** Whether asking it costs a request to an agency. Only a person's look may do that. */
  spendsBudget: boolean;
  /** Its fixed say in the blend at a point, by hours since it was issued. A global model's is about 1. */
  weight(point: Coordinates, leadHours: number): number;
  /** Factors for the metrics that it knows better, or worse, than the rest. */
  metricWeights?: Partial<Record<Field, number>>;
  /** Whether it is worth asking about a point. Everywhere, unless it says otherwise. */
  appliesTo?(point: Coordinates): boolean;
  /** Null where it turns out to have nothing. A failure throws. */
  forecast(point: Coordinates): Promise<HourlySeries | null>;
  /** For one that is read from our own store: when the feed behind it last answered. */
  lastFetchedAt?(): Promise<number | undefined>;
}

/** What an instrument somewhere read. */
export interface SiteReading extends Coordinates {
  id: string;
  name: string;
  observedAt: number;
}

export interface StationReport extends SiteReading {
  elevationM: number | null;
  /** `precipMm` fell in the hour before the report. */
  values: Partial<Record<MetricId, number>>;
  /** What is falling or hiding the view. Null when nothing is, and absent when the station cannot tell. */
  condCode?: number | null;
}

/** One pollutant at one monitor, with the index as its agency published it. */
export interface MonitorReading extends SiteReading {
  agency: string;
  pollutant: Pollutant;
  index: number;
  /** In µg/m³, on a PM2.5 reading. */
  pm25: number | null;
}

/** A network of instruments, read whole in one request. */
export interface SiteSource<Reading extends SiteReading> {
  credit: Credit;
  read(): Promise<Reading[]>;
}

export interface ForecastSources {
  points: ForecastSource[];
  stations: SiteSource<StationReport>;
  air: SiteSource<MonitorReading>;
  /** Whom to credit for a product in our own grid store. */
  creditGrid(id: string, product: Product): Credit;
}
