import type { CardType } from '@/core/layout/layout';
import { fireCard } from '@/ui/fires/FireCard';
import { radarCard } from '@/ui/map/RadarCard';
import { nextHourCard } from '@/ui/nowcast/NextHourCard';
import { goodHoursCard } from '@/ui/rules/GoodHoursCard';
import { tropicalCard } from '@/ui/storms/TropicalCard';
import { tidesCard } from '@/ui/tides/TidesCard';
import type { CardDefinition } from './definition';

export const CARDS = {
  nextHour: nextHourCard,
  radar: radarCard,
  tropical: tropicalCard,
  fire: fireCard,
  tides: tidesCard,
  goodHours: goodHoursCard,
} as Record<CardType, CardDefinition>;
