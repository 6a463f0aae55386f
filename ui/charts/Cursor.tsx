import { useMemo, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from '@/core/numbers';
import { useUnits } from '@/state/layout';
import { sliderSteps } from '@/ui/primitives/slider-steps';
import { CursorMark } from './CursorMark';
import { pointsWithin, type LaidOutChart } from './geometry';
import { readChart } from './reading';

const DRAG_SLOP = 6;

/** A press on the chart moves the cursor, and must not reach the card around it. */
const keepPress = () => {};

/** Follows a finger, a mouse, the arrow keys or a screen reader. Its state is its own, so only it redraws. */
export function Cursor({ chart, geometry, label }: LaidOutChart & { label: string }) {
  const units = useUnits();
  const [chosen, setChosen] = useState<number | null>(null);

  const { stops, restingIndex, gesture } = useMemo(() => {
    const [main] = chart.series;

    const stops = pointsWithin(chart, main).map(({ timeMs }) => ({
      timeMs,
      x: geometry.x(timeMs + geometry.toMiddleMs),
    }));
    function nearest(x: number) {
      const distances = stops.map((stop) => Math.abs(stop.x - x));
      return distances.indexOf(Math.min(...distances));
    }
    const follow = ({ x }: { x: number }) => setChosen(nearest(x));
    const leave = () => setChosen(null);
    const drag = Gesture.Pan()
      .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
      .failOffsetY([-2 * DRAG_SLOP, 2 * DRAG_SLOP]);
    return {
      stops,
      restingIndex: nearest(geometry.x(chart.nowMs ?? chart.fromMs)),
      gesture: Gesture.Simultaneous(
        Gesture.Race(
          drag.runOnJS(true).onStart(follow).onUpdate(follow).onEnd(leave),
          Gesture.Tap().runOnJS(true).onStart(follow),
        ),
        Gesture.Hover().runOnJS(true).onBegin(follow).onUpdate(follow).onFinalize(leave),
      ),
    };
  }, [chart, geometry]);

  const index = Math.min(chosen ?? restingIndex, stops.length - 1);
  const stop = stops[index];
  if (!stop) return null;

  const reading = readChart(chart, stop.timeMs, units);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Pressable
          role="slider"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={stops.length - 1}
          aria-valuenow={index}
          aria-valuetext={reading.spoken}
          onPress={keepPress}
          onBlur={() => setChosen(null)}
          style={StyleSheet.absoluteFill}
          {...sliderSteps((steps) => setChosen(clamp(index + steps, 0, stops.length - 1)))}
        />
        {chosen !== null && <CursorMark x={stop.x} reading={reading} geometry={geometry} />}
      </View>
    </GestureDetector>
  );
}
