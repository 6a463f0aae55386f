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
  /** The product whose place it takes, at the times that it has. */
  refines?: string;
  /** Present when point forecasts read it. */
  series?: {
    /** How far back a series reaches, through the early steps of the runs before it. */
    pastMs: number;
    /** The steps that count as early: those until the next run. */
    earlyMs: number;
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

const withPast = (pastHours: number, earlyHours: number) => ({
  pastMs: pastHours * HOUR_MS,
  earlyMs: earlyHours * HOUR_MS,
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
  'hrrr-15min': model('HRRR', { reachMs: 8 * MINUTE_MS, fadeKm: 150, refines: 'hrrr' }),
  hrrr: model('HRRR', { fadeKm: 150, series: withPast(0, 0) }),
  gfs: model('GFS', { reachMs: 90 * MINUTE_MS, series: withPast(48, 6) }),
  aqm: model('AQM', { fadeKm: 200, series: withPast(24, 18) }),
  'gefs-aerosols': model('GEFS-Aerosols', { reachMs: 90 * MINUTE_MS, series: withPast(24, 6) }),
} satisfies Record<string, Product>;

export type ProductId = keyof typeof PRODUCTS;
export const PRODUCT_IDS = Object.keys(PRODUCTS) as ProductId[];

export type SeriesProductId = 'hrrr' | 'gfs' | 'aqm' | 'gefs-aerosols';

export const isRadar = ({ product }: { product: ProductId }): boolean => PRODUCTS[product].role === 'radar';
