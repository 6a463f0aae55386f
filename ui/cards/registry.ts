import type { CardType } from '@/core/layout/layout';
import { fireCard } from '@/ui/fires/FireCard';
import { radarCard } from '@/ui/map/RadarCard';
import { nextHourCard } from '@/ui/nowcast/NextHourCard';
import { goodHoursCard } from '@/ui/rules/GoodHoursCard';
import { tropicalCard } from '@/ui/storms/TropicalCard';
import { tidesCard } from '@/ui/tides/TidesCard';
import { airQualityCard } from './AirQualityCard';
import { dailyCard } from './DailyCard';
import type { CardDefinition } from './definition';
import { hourlyCard } from './HourlyCard';
import { humidityCard } from './HumidityCard';
import { precipitationCard } from './PrecipitationCard';
import { pressureCard } from './PressureCard';
import { cloudsCard, visibilityCard } from './sky-cards';
import { sunMoonCard } from './SunMoonCard';
import { uvCard } from './UvCard';
import { windCard } from './WindCard';

export const CARDS: Record<CardType, CardDefinition> = {
  hourly: hourlyCard,
  nextHour: nextHourCard,
  daily: dailyCard,
  radar: radarCard,
  precipitation: precipitationCard,
  wind: windCard,
  airQuality: airQualityCard,
  uv: uvCard,
  pressure: pressureCard,
  sunMoon: sunMoonCard,
  humidity: humidityCard,
  clouds: cloudsCard,
  visibility: visibilityCard,
  tropical: tropicalCard,
  fire: fireCard,
  tides: tidesCard,
  goodHours: goodHoursCard,
};
