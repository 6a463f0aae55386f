import type { MetricId } from '@/core/forecast/metrics';
import type { SpreadFigure } from '@/core/forecast/spread';
import type { Outlook } from './outlook';
import { airQualitySentence, humiditySentence, pressureSentence, windSentence } from './sentences/air';
import { precipitationTotalSentence } from './sentences/precipitation';
import { cloudSentence, uvSentence, visibilitySentence } from './sentences/sky';
import { feelsLikeSentence, temperatureSentence } from './sentences/temperature';

/** The subject of a detail view: a metric, with those that are read beside it. */
export interface Topic {
  name: string;
  /** The first leads the chart. */
  charted: readonly [MetricId, ...MetricId[]];
  tabled: readonly MetricId[];
  /** What a day's figures are, in the seven-day table. */
  dayFigures: string;
  /** The figures on which a disagreement between sources is worth a sentence. */
  disputed: SpreadFigure[];
  sentence: (outlook: Outlook) => string;
  about: string;
}

const TOPIC_TABLE = {
  temperature: {
    name: 'Temperature',
    charted: ['tempC'],
    tabled: ['tempC', 'feelsC', 'popPct'],
    dayFigures: 'Each day’s high and low.',
    disputed: ['minC', 'maxC'],
    sentence: temperatureSentence,
    about:
      'Air temperature is taken in the shade, about head height. On a clear night the ground gets colder.',
  },
  feelsLike: {
    name: 'Feels like',
    charted: ['feelsC', 'tempC'],
    tabled: ['feelsC', 'tempC', 'windKph'],
    dayFigures: 'Each day’s high and low, and its strongest wind.',
    disputed: ['minC', 'maxC'],
    sentence: feelsLikeSentence,
    about: 'Wind makes cold air feel colder, and humidity makes warm air feel warmer. Direct sun adds more.',
  },
  precipitation: {
    name: 'Precipitation',
    charted: ['precipMm', 'popPct'],
    tabled: ['popPct', 'precipMm', 'snowMm'],
    dayFigures: 'Each day’s chance and total.',
    disputed: ['precipMm'],
    sentence: precipitationTotalSentence,
    about:
      'Amounts are water: rain plus melted snow. Snow is the depth that falls, often ten times its water. The chance is that anything measurable falls here.',
  },
  wind: {
    name: 'Wind',
    charted: ['windKph', 'gustKph'],
    tabled: ['windKph', 'gustKph', 'windDeg'],
    dayFigures: 'Each day’s strongest wind.',
    disputed: ['windKph'],
    sentence: windSentence,
    about:
      'Wind speed is an average over a few minutes in the open, and a gust lasts a few seconds. Arrows point the way it blows.',
  },
  airQuality: {
    name: 'Air Quality',
    charted: ['aqi'],
    tabled: ['aqi', 'pm25', 'smokeUgM3'],
    dayFigures: 'Each day’s worst air.',
    disputed: [],
    sentence: airQualitySentence,
    about:
      'The US EPA’s index follows the worst pollutant. Up to 50 is good, over 100 affects sensitive groups, and over 150 affects everyone.',
  },
  uv: {
    name: 'UV',
    charted: ['uv'],
    tabled: ['uv', 'cloud'],
    dayFigures: 'Each day’s highest index and average cloud.',
    disputed: [],
    sentence: uvSentence,
    about: 'From an index of 3, use shade, a hat and sunscreen. Snow, sand and water reflect more onto you.',
  },
  humidity: {
    name: 'Humidity',
    charted: ['humidity'],
    tabled: ['humidity', 'dewC'],
    dayFigures: 'Each day’s average.',
    disputed: [],
    sentence: humiditySentence,
    about: 'Relative humidity is how near the air is to saturation, so it climbs as the night cools.',
  },
  dewPoint: {
    name: 'Dew point',
    charted: ['dewC', 'tempC'],
    tabled: ['dewC', 'humidity'],
    dayFigures: 'Each day’s average.',
    disputed: [],
    sentence: humiditySentence,
    about:
      'The higher the dew point, the muggier it feels. When the air cools to it, dew, frost or fog forms.',
  },
  pressure: {
    name: 'Pressure',
    charted: ['pressureMb'],
    tabled: ['pressureMb', 'windKph'],
    dayFigures: 'Each day’s average, and its strongest wind.',
    disputed: [],
    sentence: pressureSentence,
    about:
      'Pressure is given at sea level, so that places compare. A quick fall often comes before wind and rain.',
  },
  clouds: {
    name: 'Clouds',
    charted: ['cloud'],
    tabled: ['cloud', 'popPct'],
    dayFigures: 'Each day’s average cover.',
    disputed: [],
    sentence: cloudSentence,
    about:
      'The share of the sky that cloud covers. Thin, high cloud counts too, though the sun shines through.',
  },
  visibility: {
    name: 'Visibility',
    charted: ['visKm'],
    tabled: ['visKm', 'humidity'],
    dayFigures: 'Each day’s lowest visibility and average humidity.',
    disputed: [],
    sentence: visibilitySentence,
    about: 'How far away a large object can be made out. Fog, rain, snow and smoke all shorten it.',
  },
} satisfies Record<string, Topic>;

export type TopicId = keyof typeof TOPIC_TABLE;
export const TOPICS: Record<TopicId, Topic> = TOPIC_TABLE;
export const TOPIC_IDS = Object.keys(TOPICS) as TopicId[];
