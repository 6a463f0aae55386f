import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGestureHandlerEventPayload } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MAP_FUTURE_MS } from '@/core/map/layers';
import { clamp } from '@/core/numbers';
import { HOUR_MS, MINUTE_MS } from '@/core/time';
import { leadAtShare, shareOfAxis } from '@/core/timeline/axis';
import { nearestTo } from '@/core/timeline/frames';
import type { TimedReading } from '@/core/timeline/reading';
import { MOTION_MS, radius, space, TOUCH_TARGET } from '@/theme/metrics';
import { Icon } from '@/ui/primitives/Icon';
import { openPaywall } from '@/ui/primitives/Lock';
import { sliderSteps } from '@/ui/primitives/slider-steps';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';
import { Touchable } from '@/ui/primitives/Touchable';
import { Curve } from './Curve';
import type { Playback } from './playback';

const CURVE_HEIGHT = 46;
export const SCRUBBER_HEIGHT = CURVE_HEIGHT + 28;
const KNOB = 16;
const LABEL_WIDTH = 56;
const MARKED_HOURS = [-2, 0, 2, 6, 12, 24];
/** A finger this near the mark for now lands on it, as does a press on its word. */
const NOW_PULL = { mark: 4, word: TOUCH_TARGET / 2 };

interface TimeSliderProps {
  playback: Playback;
  readings: TimedReading[];
  /** The playhead's moment and reading, for a screen reader. */
  spoken: string;
  width: number;
}

/** The curve is also the control: drag along it, tap it, or step it with the keys. */
export function TimeSlider({ playback, readings, spoken, width }: TimeSliderProps) {
  const { palette, isLargeText } = useTheme();
  const { field, frames, wanted, nowMs, hoursAhead, seek } = playback;
  const xAt = (leadMs: number) => width * shareOfAxis(leadMs);
  const minutesTo = (frame = wanted) => Math.round(((frame?.timeMs ?? nowMs) - nowMs) / MINUTE_MS);
  const openMs = hoursAhead * HOUR_MS;
  const openReadings = useMemo(
    () => readings.filter(({ timeMs }) => timeMs <= nowMs + openMs),
    [readings, nowMs, openMs],
  );

  const fingerX = useSharedValue<number | null>(null);
  const gesture = useMemo(() => {
    function seekTo(x: number, pull: number) {
      const isNow = Math.abs(x - width * shareOfAxis(0)) <= pull;
      seek(isNow ? null : (nearestTo(frames, nowMs + leadAtShare(x / width))?.timeMs ?? null));
    }
    function follow({ x, y, translationX }: PanGestureHandlerEventPayload) {
      'worklet';
      fingerX.set(Math.min(width, Math.max(0, x)));
      const isOnWords = y > CURVE_HEIGHT + KNOB / 2 && Math.abs(translationX) <= NOW_PULL.mark;
      scheduleOnRN(seekTo, x, isOnWords ? NOW_PULL.word : NOW_PULL.mark);
    }
    return Gesture.Pan()
      .minDistance(0)
      .onBegin(follow)
      .onUpdate(follow)
      .onFinalize(() => fingerX.set(null));
  }, [fingerX, frames, nowMs, seek, width]);

  const restingX = xAt((wanted?.timeMs ?? nowMs) - nowMs);
  const furthestX = xAt(openMs);
  const slide = useAnimatedStyle(() => {
    const held = fingerX.get();
    const glide = { duration: MOTION_MS, easing: Easing.linear };
    return {
      transform: [{ translateX: held === null ? withTiming(restingX, glide) : Math.min(held, furthestX) }],
    };
  });

  function stepBy(steps: number) {
    const frame = wanted && frames[clamp(frames.indexOf(wanted) + steps, 0, frames.length - 1)];
    if (frame) seek(frame.timeMs);
  }

  return (
    <View>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="slider"
          tabIndex={0}
          aria-label="Timeline"
          aria-valuemin={minutesTo(frames[0])}
          aria-valuemax={minutesTo(frames[frames.length - 1])}
          aria-valuenow={minutesTo()}
          aria-valuetext={spoken}
          style={{ height: SCRUBBER_HEIGHT }}
          {...sliderSteps(stepBy)}
        >
          <Curve field={field} readings={openReadings} nowMs={nowMs} width={width} height={CURVE_HEIGHT} />
          <View style={[styles.now, { left: xAt(0), backgroundColor: palette.outline }]} />
          {MARKED_HOURS.filter((hours) => hours !== 12 || width > (isLargeText ? 340 : 280)).map((hours) => (
            <Text
              key={hours}
              variant="caption"
              weight={hours === 0 ? 'bold' : 'medium'}
              align={hours < 0 ? 'left' : hours === 24 ? 'right' : 'center'}
              maxScale={1.2}
              selectable={false}
              style={[
                styles.hour,
                { left: clamp(xAt(hours * HOUR_MS) - LABEL_WIDTH / 2, -6, width - LABEL_WIDTH + 8) },
              ]}
            >
              {hours === 0 ? 'Now' : `${hours < 0 ? '−' : '+'}${Math.abs(hours)}h`}
            </Text>
          ))}
          <Animated.View style={[styles.playhead, { backgroundColor: palette.heading }, slide]}>
            <View style={[styles.knob, { backgroundColor: palette.chrome, borderColor: palette.heading }]} />
          </Animated.View>
        </View>
      </GestureDetector>
      {openMs < MAP_FUTURE_MS && (
        <Touchable
          aria-label="Unlock with Premium: the next 24 hours"
          onPress={() => openPaywall('future-radar')}
          style={[styles.locked, { left: furthestX + KNOB / 2, backgroundColor: palette.accentWash }]}
        >
          <Icon icon={LockSimpleIcon} size={14} tone="accent" weight="fill" />
          <Text variant="caption" weight="bold" tone="heading" maxScale={1.2}>
            Next 24 h
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  now: { position: 'absolute', width: 1, height: CURVE_HEIGHT + space.xs },
  hour: { position: 'absolute', top: CURVE_HEIGHT + space.sm, width: LABEL_WIDTH },
  playhead: { position: 'absolute', left: -1, width: 2, height: CURVE_HEIGHT, borderRadius: 1 },
  knob: {
    position: 'absolute',
    left: 1 - KNOB / 2,
    bottom: 1 - KNOB / 2,
    width: KNOB,
    height: KNOB,
    borderRadius: radius.pill,
    borderWidth: 3,
  },
  locked: {
    position: 'absolute',
    right: 0,
    height: CURVE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.field,
  },
});
