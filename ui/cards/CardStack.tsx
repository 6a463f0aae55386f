import { memo, useDeferredValue, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { ForecastSnapshot } from '@/core/forecast/snapshot';
import type { Place } from '@/core/places/place';
import { useLayoutCards } from '@/state/layout';
import { contentWidth, GUTTER } from '@/theme/metrics';
import { useMeasuredWidth } from '@/ui/charts/Measured';
import { useScreenInsets } from '@/ui/primitives/layout';
import { CardGrid } from './CardGrid';
import { useOutlook } from './outlook';

/** About what the top bar and the conditions header take of the first screen. */
const ABOVE_CARDS = 280;

/** The user's cards for one place. */
export const CardStack = memo(function CardStack({
  place,
  snapshot,
}: {
  place: Place;
  snapshot: ForecastSnapshot;
}) {
  const { left, right } = useScreenInsets();
  const screen = useWindowDimensions();
  const pageWidth = Math.min(screen.width - left - right, contentWidth.dashboard);
  const [width, onLayout] = useMeasuredWidth(pageWidth - 2 * GUTTER);
  const cards = useLayoutCards();
  const outlook = useOutlook(snapshot);
  // Each minute redraws every card, which must not hold up a swipe.
  const weather = useDeferredValue(useMemo(() => ({ place, outlook }), [place, outlook]));
  return (
    <View onLayout={onLayout}>
      <CardGrid cards={cards} width={width} heightInSight={screen.height - ABOVE_CARDS} {...weather} />
    </View>
  );
});
