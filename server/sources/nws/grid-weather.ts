import * as z from 'zod';
import { CONDITIONS, type ConditionId } from '@/core/forecast/conditions';

const word = z.string().nullish();
export const weatherEntriesSchema = z.array(z.object({ coverage: word, weather: word, intensity: word }));
type WeatherEntry = z.infer<typeof weatherEntriesSchema>[number];

function conditionIn(entries: WeatherEntry[]): ConditionId | null {
  const find = (pattern: RegExp) => entries.find(({ weather }) => pattern.test(weather ?? ''));
  const isLight = ({ intensity }: WeatherEntry) => intensity?.endsWith('light');
  const rain = find(/^(rain|rain_showers|drizzle|thunderstorms)$/);
  const snow = find(/^snow(_showers)?$/);
  const thunder = find(/^thunderstorms$/);
  const fog = find(/fog$/);

  if (find(/^freezing_(rain|drizzle)$/)) return 'freezingRain';
  if (find(/^sleet$/) || (rain && snow)) return 'wintryMix';
  if (thunder && !['slight_chance', 'isolated'].includes(thunder.coverage ?? '')) return 'thunderstorm';
  if (snow) return snow.intensity === 'heavy' ? 'heavySnow' : isLight(snow) ? 'lightSnow' : 'snow';
  if (rain?.weather === 'drizzle') return 'drizzle';
  if (rain) return rain.intensity === 'heavy' ? 'heavyRain' : isLight(rain) ? 'lightRain' : 'rain';
  if (fog && fog.coverage !== 'patchy') return 'fog';
  if (find(/^smoke$/)) return 'smoke';
  return find(/^haze$/) ? 'haze' : null;
}

/** Null for fair weather. */
export function weatherCode(entries: WeatherEntry[]): number | null {
  const id = conditionIn(entries);
  return id && CONDITIONS[id].code;
}
