import {
  CARD_TYPES,
  DEFAULT_OPTIONS,
  numbered,
  type CardOptions,
  type CardType,
  type DetailLevel,
  type LayoutCard,
} from './layout';

interface Preset {
  name: string;
  /** The visible cards, in order. */
  shows: Partial<Record<CardType, DetailLevel>>;
  options?: Partial<Record<CardType, CardOptions>>;
}

const EVERYDAY: Preset = {
  name: 'Everyday',
  shows: {
    hourly: 'standard',
    nextHour: 'standard',
    daily: 'standard',
    radar: 'standard',
    precipitation: 'standard',
    wind: 'standard',
    airQuality: 'compact',
    uv: 'compact',
    sunMoon: 'standard',
    humidity: 'compact',
    pressure: 'compact',
    clouds: 'compact',
    visibility: 'compact',
    tropical: 'compact',
    fire: 'compact',
    tides: 'standard',
    goodHours: 'standard',
  },
};

export const PRESETS: Preset[] = [
  { name: 'Glance', shows: { daily: 'compact', precipitation: 'compact', hourly: 'standard' } },
  EVERYDAY,
  { name: 'Everything', shows: Object.fromEntries(CARD_TYPES.map((type) => [type, 'expanded'])) },
  {
    name: 'Storm watcher',
    shows: {
      radar: 'standard',
      nextHour: 'standard',
      tropical: 'standard',
      wind: 'compact',
      pressure: 'compact',
      hourly: 'standard',
      precipitation: 'standard',
      daily: 'standard',
    },
    options: { hourly: { view: 'list', metrics: ['tempC', 'popPct', 'precipMm', 'windKph', 'gustKph'] } },
  },
  {
    name: 'Fire season',
    shows: {
      fire: 'standard',
      airQuality: 'standard',
      wind: 'standard',
      humidity: 'compact',
      visibility: 'compact',
      hourly: 'standard',
      daily: 'standard',
    },
    options: { hourly: { view: 'list', metrics: ['tempC', 'windKph', 'humidity', 'aqi'] } },
  },
  {
    name: 'Coast',
    shows: {
      tides: 'standard',
      wind: 'standard',
      hourly: 'standard',
      uv: 'compact',
      visibility: 'compact',
      sunMoon: 'standard',
      daily: 'standard',
      pressure: 'compact',
      tropical: 'compact',
    },
    options: { daily: { view: 'list', metrics: ['tempC', 'popPct', 'windKph', 'uv'] } },
  },
];

/** The preset's cards, and after them every other card, hidden. */
export function presetCards({ shows, options }: Preset): LayoutCard[] {
  const types = [...(Object.keys(shows) as CardType[]), ...CARD_TYPES.filter((type) => !shows[type])];
  const optionsOf: Preset['options'] = { ...DEFAULT_OPTIONS, ...options };
  return numbered(
    types.map((type) => ({
      type,
      visible: type in shows,
      detail: shows[type] ?? 'standard',
      options: optionsOf[type],
    })),
  );
}

export const DEFAULT_CARDS = presetCards(EVERYDAY);
