import type { PrecipitationKind } from '@/core/precipitation/minutes';

/** A model's weather at one time. Whatever the product lacks is null. */
export interface SeriesStep {
  time: number;
  /** Until the next step: an hour, or three far ahead. Null on the last. */
  spanMs: number | null;
  /** The water that falls during the span that starts at `time`. */
  precipMm: number | null;
  /** The rate at `time`. */
  precipMmHr: number | null;
  precipKind: PrecipitationKind | null;
  /** The share of the country within about 40 km where it falls at `time`. */
  precipNearbyPct: number | null;
  tempC: number | null;
  dewC: number | null;
  humidity: number | null;
  cloud: number | null;
  /** At sea level. */
  pressureMb: number | null;
  windKph: number | null;
  /** Where it comes from, clockwise from true north. */
  windDeg: number | null;
  gustKph: number | null;
  visKm: number | null;
  /** Under the forecast cloud. */
  uv: number | null;
  /** The same over the span that starts at `time`, where the product has means. */
  uvMean: number | null;
  smokeUgM3: number | null;
  pm25: number | null;
  ozonePpb: number | null;
}

/** One cell of a product through time: the nearest one, or its neighbour on land at a coast. */
export interface PointSeries {
  /** Of the newest run in it. */
  runAt: number;
  /** The height of the model's ground in this cell. */
  terrainM: number | null;
  steps: SeriesStep[];
}

export interface ModelPrecipitation {
  /** The model's name. */
  source: string;
  runAt: number;
  time: number;
  rateMmHr: number;
  kind: PrecipitationKind;
}
