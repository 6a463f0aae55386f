// SEED
import { FireIcon } from 'phosphor-react-native/src/icons/Fire';
import type { CardDefinition } from '@/ui/cards/definition';

export const fireCard: CardDefinition = {
  title: 'Fire & Smoke',
  shortTitle: 'Fire',
  icon: FireIcon,
  heights: { compact: 170, standard: 220, expanded: 380 },
  Body: () => null,
  detail: { View: () => null },
};
