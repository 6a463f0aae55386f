import { useDeferredValue, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { ForecastSnapshot } from '@/core/forecast/snapshot';
import type { CardType, LayoutCard } from '@/core/layout/layout';
import type { Place } from '@/core/places/place';
import { useForecast } from '@/state/forecast';
import { MOTION_MS, radius, space } from '@/theme/metrics';
import { CardGrid } from '@/ui/cards/CardGrid';
import { useOutlook } from '@/ui/cards/outlook';
import { Offstage } from '@/ui/primitives/Offstage';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';

interface PreviewProps {
  place: Place;
  cards: LayoutCard[];
  /** The card that was last touched, which is kept in view. Null keeps the top in view. */
  focus: CardType | null;
  /** Under 1, the cards keep the width that they have on Forecast and are shown smaller. */
  zoom: number;
}

interface PageProps extends PreviewProps {
  snapshot: ForecastSnapshot;
  room: { width: number; height: number };
}

function Page({ place, snapshot, cards: latestCards, focus, zoom, room }: PageProps) {
  const outlook = useOutlook(snapshot);
  const cards = useDeferredValue(latestCards);
  const animated = !useReducedMotion();
  const scroller = useRef<ScrollView>(null);
  const page = useRef<View>(null);
  const focused = useRef<View>(null);

  useEffect(() => {
    const scrollTo = (y: number) => scroller.current?.scrollTo({ y, animated });
    const afterCardsMove = setTimeout(() => {
      if (focus === null) scrollTo(0);
      else if (page.current) focused.current?.measureLayout(page.current, (_left, top) => scrollTo(top));
    }, MOTION_MS);
    return () => clearTimeout(afterCardsMove);
  }, [cards, focus, animated]);

  const width = zoom < 1 ? room.width : room.width - 2 * space.lg;
  return (
    <View
      style={[
        styles.zoomed,
        { width: room.width / zoom, height: room.height / zoom, transform: [{ scale: zoom }] },
      ]}
    >
      <ScrollView
        ref={scroller}
        tabIndex={0}
        role="region"
        aria-label="Preview"
        contentContainerStyle={styles.content}
      >
        <View ref={page} collapsable={false} style={{ width }}>
          <Offstage when style={styles.untouchable}>
            <CardGrid
              place={place}
              outlook={outlook}
              cards={cards}
              width={width}
              heightInSight={room.height / zoom}
              watched={focus ? { type: focus, ref: focused } : undefined}
            />
          </Offstage>
        </View>
      </ScrollView>
    </View>
  );
}

/** The real cards, with the place's real weather, as the draft would show them. */
export function Preview(props: PreviewProps) {
  const { palette } = useTheme();
  const snapshot = useForecast(props.place).data;
  const [room, setRoom] = useState<PageProps['room']>();
  return (
    <View
      testID="preview"
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout)}
      style={[styles.well, { backgroundColor: palette.night }]}
    >
      {snapshot && room && <Page {...props} snapshot={snapshot} room={room} />}
      {!snapshot && (
        <Text variant="small" tone="muted" align="center">
          The preview appears once {props.place.name} has a forecast.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  well: {
    flex: 1,
    justifyContent: 'center',
    padding: space.lg,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  zoomed: { position: 'absolute', top: 0, left: 0, transformOrigin: 'left top' },
  content: { alignItems: 'center', paddingVertical: space.lg },
  untouchable: { pointerEvents: 'none' },
});
