import { useLayoutEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Place } from '@/core/places/place';
import { useApp } from '@/state/app';
import { selectPlace } from '@/state/places';
import { MOTION_MS } from '@/theme/metrics';
import { useDelayed } from '@/ui/primitives/delayed';
import { haptics } from '@/ui/primitives/haptics';
import { Offstage } from '@/ui/primitives/Offstage';
import { PlacePage } from './PlacePage';

/** Further than a scroll view's own slop, so that a strip of hours under the finger wins. */
const SWIPE_SLOP = 20;
/** A flick counts as far as it would carry the page in this time. */
const FLICK_SECONDS = 0.15;
const TURN_AT_SHARE = 0.3;
const DRAG_PAST_END_SHARE = 0.25;
const NEIGHBOURS_AFTER_MS = 700;
const SETTLE = { duration: MOTION_MS, easing: Easing.out(Easing.cubic) };

/** The places side by side. The active one is drawn first, and its neighbours soon after, ready for a swipe. */
export function PlacePager({ places, activeIndex }: { places: Place[]; activeIndex: number }) {
  const app = useApp();
  const { width } = useWindowDimensions();
  const lastIndex = places.length - 1;
  /** Where the window stands, in pages. */
  const position = useSharedValue(activeIndex);
  const restedAt = useDelayed<number | null>(activeIndex, NEIGHBOURS_AFTER_MS, null);
  const [swipedFrom, setSwipedFrom] = useState<number | null>(null);
  const drawnAround = swipedFrom === activeIndex ? activeIndex : restedAt;

  useLayoutEffect(() => position.set(activeIndex), [position, activeIndex]);

  function turnTo(index: number) {
    const place = places[index];
    if (!place || index === activeIndex) return;
    haptics.tick();
    selectPlace(app, place.id);
  }

  const swipe = Gesture.Pan()
    .enabled(lastIndex > 0)
    .activeOffsetX([-SWIPE_SLOP, SWIPE_SLOP])
    .failOffsetY([-SWIPE_SLOP, SWIPE_SLOP])
    .onStart(() => scheduleOnRN(setSwipedFrom, activeIndex))
    .onUpdate(({ translationX }) => {
      const wanted = activeIndex - translationX / width;
      const within = Math.min(lastIndex, Math.max(0, wanted));
      position.set(within + (wanted - within) * DRAG_PAST_END_SHARE);
    })
    .onEnd(({ translationX, velocityX }, completed) => {
      const pages = -(translationX + velocityX * FLICK_SECONDS) / width;
      const step = completed && Math.abs(pages) > TURN_AT_SHARE ? Math.sign(pages) : 0;
      const target = Math.min(lastIndex, Math.max(0, activeIndex + step));
      position.set(withTiming(target, SETTLE, () => scheduleOnRN(turnTo, target)));
    });

  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: -position.get() * width }] }));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View style={styles.window}>
        <Animated.View style={[styles.track, { width: places.length * width }, slide]}>
          {places.map((place, index) => {
            const isActive = index === activeIndex;
            if (!isActive && (drawnAround === null || Math.abs(index - drawnAround) > 1)) return null;
            return (
              <Offstage key={place.id} when={!isActive} style={[styles.page, { left: index * width, width }]}>
                <PlacePage place={place} />
              </Offstage>
            );
          })}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  track: { flex: 1 },
  page: { position: 'absolute', top: 0, bottom: 0 },
});
