import { startTransition, useEffect, useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { arrangeCards } from '@/core/layout/arrange';
import type { CardType, LayoutCard } from '@/core/layout/layout';
import { CARD_GAP, MOTION_MS } from '@/theme/metrics';
import { Card } from '@/ui/primitives/Card';
import { useTheme } from '@/ui/primitives/theme';
import { CardFrame } from './CardFrame';
import type { PlaceWeather } from './definition';
import { CARDS } from './registry';

const NARROWEST_COLUMN = 290;
const NARROWEST_TILE = 132;
const DRAWN_AT_A_TIME = 700;

const toNewPlace = LinearTransition.duration(MOTION_MS);
const heightOf = ({ type, detail }: LayoutCard) => CARDS[type].heights[detail];

/** How far down cards are drawn: the first screen at once, and the rest a step after each paint. */
function useDrawnDepth(heightInSight: number, fullDepth: number): number {
  const [depth, setDepth] = useState(Math.max(0, heightInSight));
  useEffect(() => {
    if (depth === Infinity) return;
    const next = depth < fullDepth ? depth + DRAWN_AT_A_TIME : Infinity;
    const frame = requestAnimationFrame(() => startTransition(() => setDepth(next)));
    return () => cancelAnimationFrame(frame);
  }, [depth, fullDepth]);
  return depth;
}

interface CardGridProps extends PlaceWeather {
  cards: LayoutCard[];
  width: number;
  /** How much of the grid shows before any scrolling. */
  heightInSight: number;
  /** Receives the view of one card, for a preview to scroll to. */
  watched?: { type: CardType; ref: Ref<View> };
}

export function CardGrid({ cards, width, heightInSight, watched, ...weather }: CardGridProps) {
  const { textScale } = useTheme();
  const half = (whole: number) => Math.floor((whole - CARD_GAP) / 2);
  const columnCount = half(width) >= NARROWEST_COLUMN ? 2 : 1;
  const canPair = half(columnCount === 2 ? half(width) : width) >= NARROWEST_TILE * Math.max(1, textScale);
  const columns = arrangeCards(cards, { columnCount, canPair, heightOf });
  const columnWidth = columns.length === 2 ? half(width) : width;
  const drawnDepth = useDrawnDepth(heightInSight, Math.max(0, ...columns.flat().map(({ top }) => top)));

  return (
    <View style={styles.columns}>
      {columns.map((slots, column) => (
        <View key={column} style={styles.column}>
          {slots.map(({ card, paired, top }) => (
            <Animated.View
              // A card that changes size is drawn afresh, where a transition would stretch its text.
              key={`${card.type} ${card.detail} ${paired}`}
              ref={card.type === watched?.type ? watched.ref : undefined}
              layout={drawnDepth === Infinity ? toNewPlace : undefined}
              style={paired ? styles.half : styles.whole}
            >
              {top <= drawnDepth ? (
                <CardFrame
                  type={card.type}
                  detail={card.detail}
                  options={card.options}
                  width={paired ? half(columnWidth) : columnWidth}
                  {...weather}
                />
              ) : (
                <Card style={{ height: heightOf(card) }} />
              )}
            </Animated.View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: CARD_GAP },
  column: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  whole: { width: '100%' },
  half: { width: '40%', flexGrow: 1 },
});
