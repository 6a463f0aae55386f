// SEED
import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import type { CardDefinition } from '@/ui/cards/definition';

export const radarCard: CardDefinition = {
  title: 'Radar',
  icon: BroadcastIcon,
  heights: { compact: 170, standard: 220, expanded: 380 },
  Body: () => null,
  detail: { View: () => null },
};
