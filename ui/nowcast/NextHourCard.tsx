// SEED
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import type { CardDefinition } from '@/ui/cards/definition';

export const nextHourCard: CardDefinition = {
  title: 'Next hour',
  premium: 'next-hour',
  icon: TimerIcon,
  heights: { compact: 170, standard: 220, expanded: 380 },
  Body: () => null,
  detail: { View: () => null },
};
