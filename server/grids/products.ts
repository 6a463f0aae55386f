import { HOUR_MS, MINUTE_MS } from '@/core/time';

export const RADAR_REGIONS = ['conus', 'alaska', 'hawaii', 'caribbean'] as const;
export type RadarRegion = (typeof RADAR_REGIONS)[number];

export interface Product {
  name: string;
  credit: string;
  role: 'radar' | 'nowcast' | 'model';
  /** How far from its own time a frame may stand in for another. */
  reachMs: number;
  /** Over this distance from its edge, it fades into the product beneath. */
  fadeKm?: number;
  /** Present when point forecasts read it. */
  series?: {
    /** How much of earlier runs a series keeps before its own first step. */
    pastMs: number;
  };
}

const RADAR: Product = { name: 'Radar', credit: 'NOAA MRMS', role: 'radar', reachMs: 10 * MINUTE_MS };
const NOWCAST: Product = { ...RADAR, name: 'Radar nowcast', role: 'nowcast' };

const model = (name: string, details: Partial<Product>): Product => ({
  name,
  credit: `NOAA ${name}`,
  role: 'model',
  reachMs: 30 * MINUTE_MS,
  ...details,
});

const inEachRegion = <Prefix extends string>(prefix: Prefix, product: Product) =>
  Object.fromEntries(RADAR_REGIONS.map((region) => [`${prefix}-${region}`, product])) as Record<
    `${Prefix}-${RadarRegion}`,
    Product
  >;

/** Every gridded product. Where two overlap on the map, the earlier lies on top. */
export const PRODUCTS = {
  ...inEachRegion('radar', RADAR),
  ...inEachRegion('nowcast', NOWCAST),
  'hrrr-15min': model('HRRR', { reachMs: 8 * MINUTE_MS, fadeKm: 150 }),
  hrrr: model('HRRR', { fadeKm: 150, series: { pastMs: 0 } }),
  gfs: model('GFS', { reachMs: 90 * MINUTE_MS, series: { pastMs: 48 * HOUR_MS } }),
  aqm: model('AQM', { fadeKm: 200, series: { pastMs: 24 * HOUR_MS } }),
  'gefs-aerosols': model('GEFS-Aerosols', { reachMs: 90 * MINUTE_MS, series: { pastMs: 24 * HOUR_MS } }),
} satisfies Record<string, Product>;

export type ProductId = keyof typeof PRODUCTS;
export const PRODUCT_IDS = Object.keys(PRODUCTS) as ProductId[];

export type SeriesProductId = 'hrrr' | 'gfs' | 'aqm' | 'gefs-aerosols';
