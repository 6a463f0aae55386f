// SEED
import { HurricaneIcon } from 'phosphor-react-native/src/icons/Hurricane';
import type { CardDefinition } from '@/ui/cards/definition';

export const tropicalCard: CardDefinition = {
  title: 'Tropical',
  icon: HurricaneIcon,
  heights: { compact: 170, standard: 220, expanded: 380 },
  Body: () => null,
  detail: { View: () => null },
};
