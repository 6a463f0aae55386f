// SEED
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import type { CardDefinition } from '@/ui/cards/definition';

export const goodHoursCard: CardDefinition = {
  title: 'Good hours',
  shortTitle: 'Rules',
  icon: CalendarCheckIcon,
  heights: { compact: 170, standard: 220, expanded: 380 },
  Body: () => null,
  detail: { View: () => null },
};
