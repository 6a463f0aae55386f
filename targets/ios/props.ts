import type { ImageProps } from '@expo/ui/swift-ui';
import { conditionOf, type ConditionId } from '@/core/forecast/conditions';
import type { LiveContent } from '@/core/live/content';
import type { MessageView, Sky, WeatherView, HourSlot, WidgetView } from '@/core/widgets/payload';
import { widgetColors, type WidgetColors } from '@/theme/widget-colors';

type SymbolName = NonNullable<ImageProps['systemName']>;

interface Glyph {
  symbol: SymbolName;
  tint: keyof WidgetColors;
}

/** Widgets cannot draw SVG, and the system's symbols also suit its tinted and Lock Screen styles. */
const GLYPHS: Record<ConditionId, [tint: Glyph['tint'], day: SymbolName, night?: SymbolName]> = {
  clear: ['sun', 'sun.max.fill', 'moon.stars.fill'],
  mostlyClear: ['sun', 'sun.min.fill', 'moon.fill'],
  partlyCloudy: ['outline', 'cloud.sun.fill', 'cloud.moon.fill'],
  mostlyCloudy: ['outline', 'cloud.fill'],
  overcast: ['outline', 'cloud.fill'],
  haze: ['outline', 'sun.haze.fill', 'moon.haze.fill'],
  smoke: ['outline', 'smoke.fill'],
  fog: ['outline', 'cloud.fog.fill'],
  drizzle: ['rain', 'cloud.drizzle.fill'],
  lightRain: ['rain', 'cloud.drizzle.fill'],
  rain: ['rain', 'cloud.rain.fill'],
  heavyRain: ['rain', 'cloud.heavyrain.fill'],
  freezingRain: ['snow', 'cloud.sleet.fill'],
  wintryMix: ['snow', 'cloud.sleet.fill'],
  lightSnow: ['snow', 'cloud.snow.fill'],
  snow: ['snow', 'cloud.snow.fill'],
  heavySnow: ['snow', 'snowflake'],
  thunderstorm: ['rain', 'cloud.bolt.rain.fill'],
};

function glyphOf({ condCode, isDay }: Sky): Glyph {
  const condition = conditionOf(condCode);
  if (!condition) return { symbol: 'minus', tint: 'muted' };
  const [tint, day, night] = GLYPHS[condition.id];
  return isDay || !night ? { symbol: day, tint } : { symbol: night, tint: 'outline' };
}

type Colored = { colors: typeof widgetColors };
type DrawnWeather = Omit<WeatherView, 'hours'> & Glyph & { hours: (HourSlot & Glyph)[] };

/** The widget gallery draws a widget with no props at all. */
export type WidgetProps = ((DrawnWeather | MessageView) & Colored) | { shows?: undefined };
export type ActivityProps = LiveContent & Colored;

export function widgetProps(view: WidgetView): WidgetProps {
  if (view.shows !== 'weather') return { ...view, colors: widgetColors };
  return {
    ...view,
    ...glyphOf(view),
    hours: view.hours.map((hour) => ({ ...hour, ...glyphOf(hour) })),
    colors: widgetColors,
  };
}

export const activityProps = (content: LiveContent): ActivityProps => ({ ...content, colors: widgetColors });
