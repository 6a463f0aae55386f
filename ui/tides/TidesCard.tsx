// SEED
import { WavesIcon } from 'phosphor-react-native/src/icons/Waves';
import type { CardDefinition } from '@/ui/cards/definition';

export const tidesCard: CardDefinition = {
  title: 'Tides',
  icon: WavesIcon,
  heights: { compact: 170, standard: 220, expanded: 380 },
  Body: () => null,
  detail: { View: () => null },
};
