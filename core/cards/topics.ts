import { airQuality } from './topics/air-quality';
import { clouds } from './topics/clouds';
import { dewPoint, humidity } from './topics/humidity';
import { precipitation } from './topics/precipitation';
import { pressure } from './topics/pressure';
import { feelsLike, temperature } from './topics/temperature';
import { uv } from './topics/uv';
import { visibility } from './topics/visibility';
import { wind } from './topics/wind';

/** In the order of a detail view's pills. */
export const TOPICS = {
  temperature,
  feelsLike,
  precipitation,
  wind,
  airQuality,
  uv,
  humidity,
  dewPoint,
  pressure,
  clouds,
  visibility,
};

export type TopicId = keyof typeof TOPICS;
export const TOPIC_IDS = Object.keys(TOPICS) as TopicId[];
