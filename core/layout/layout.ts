import type { MetricId } from '@/core/forecast/metrics';
import type { Units } from '@/core/units/units';

export const CARD_TYPES = [
  'hourly',
  'nextHour',
  'daily',
  'radar',
  'precipitation',
  'wind',
  'airQuality',
  'uv',
  'pressure',
  'sunMoon',
  'humidity',
  'clouds',
  'visibility',
  'tropical',
  'fire',
  'tides',
  'goodHours',
] as const;
export type CardType = (typeof CARD_TYPES)[number];

export const DETAIL_LEVELS = ['compact', 'standard', 'expanded'] as const;
export type DetailLevel = (typeof DETAIL_LEVELS)[number];

/** What Hourly and Daily can show, in the order that they show it. */
export const LISTED_METRICS = [
  'tempC',
  'feelsC',
  'popPct',
  'precipMm',
  'windKph',
  'gustKph',
  'uv',
  'humidity',
  'dewC',
  'pressureMb',
  'cloud',
  'visKm',
  'aqi',
] as const satisfies MetricId[];
export type ListedMetric = (typeof LISTED_METRICS)[number];

export const CARD_VIEWS = ['list', 'chart'] as const;

export interface CardOptions {
  view: (typeof CARD_VIEWS)[number];
  /** Never empty. */
  metrics: ListedMetric[];
}

export interface LayoutCard {
  type: CardType;
  visible: boolean;
  detail: DetailLevel;
  order: number;
  /** Only on the cards that offer a choice. */
  options?: CardOptions;
}

export interface Layout {
  /** Every card type once, in order. */
  cards: LayoutCard[];
  units: Units;
}

export const DEFAULT_OPTIONS = {
  hourly: { view: 'list', metrics: ['tempC', 'popPct', 'precipMm', 'windKph'] },
  daily: { view: 'list', metrics: ['tempC', 'popPct'] },
} satisfies Partial<Record<CardType, CardOptions>>;

export const numbered = (cards: Omit<LayoutCard, 'order'>[]): LayoutCard[] =>
  cards.map(({ type, visible, detail, options }, order) => ({
    type,
    visible,
    detail,
    order,
    ...(options && { options }),
  }));

export function moveCard(cards: LayoutCard[], type: CardType, toIndex: number): LayoutCard[] {
  const moved = cards.filter((card) => card.type !== type);
  moved.splice(Math.max(0, toIndex), 0, ...cards.filter((card) => card.type === type));
  return numbered(moved);
}

export type CardChange = Partial<Pick<LayoutCard, 'visible' | 'detail' | 'options'>>;

export const changeCard = (cards: LayoutCard[], type: CardType, change: CardChange): LayoutCard[] =>
  cards.map((card) => (card.type === type ? { ...card, ...change } : card));

/** The last metric stays, so that a card always has something to show. */
export function toggleMetric(options: CardOptions, toggled: ListedMetric): CardOptions {
  const metrics = LISTED_METRICS.filter(
    (metric) => options.metrics.includes(metric) !== (metric === toggled),
  );
  return metrics.length > 0 ? { ...options, metrics } : options;
}

export const isSameLayout = (one: Layout, other: Layout): boolean =>
  JSON.stringify(one) === JSON.stringify(other);
