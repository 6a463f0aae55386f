import { router, useIsFocused } from 'expo-router';
import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { formatTime } from '@/core/format/time';
import { SECOND_MS } from '@/core/time';
import { framesWithin, lastHourOf, type Frame } from '@/core/timeline/frames';
import { describeReading, readingAt } from '@/core/timeline/reading';
import { useOnline } from '@/state/connection';
import { useInForeground, useMapField, useReadings } from '@/state/map-data';
import { useActivePlace } from '@/state/places';
import { mapColors } from '@/theme/map';
import { radius, space } from '@/theme/metrics';
import type { CardDefinition, CardProps } from '@/ui/cards/definition';
import { useDelayed } from '@/ui/primitives/delayed';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';
import { CornerCredit } from './base/CornerCredit';
import { RadarLoop } from './card/RadarLoop';
import { Sketch } from './card/Sketch';
import { Dot } from './places/PulsingPin';

const PICTURE_HEIGHTS = { compact: 108, standard: 180, expanded: 320 };
/** Tiles of zoom 6 at three quarters of their size: about 400 km across a phone. */
const ZOOM = 6 + Math.log2(0.75);
/** The forecast has the launch to itself. */
const START_AFTER_MS = 1.5 * SECOND_MS;

function RadarPicture({ place, outlook: { nowMs, units, timeZone }, level, width }: CardProps) {
  const { palette, scheme } = useTheme();
  const online = useOnline();
  const isStill = useReducedMotion();
  const isFocused = useIsFocused();
  const isActivePlace = useActivePlace()?.id === place.id;
  const isWatched = useInForeground() && isFocused && isActivePlace;
  const hasStarted = useDelayed(true, START_AFTER_MS, false);

  const radar = useMapField('precipitation', hasStarted && isWatched && online);
  const layer = hasStarted && online ? radar.layer : undefined;
  const frames = layer ? lastHourOf(framesWithin(layer, nowMs, 0)) : [];
  const readings = useReadings(layer && { ...layer, frames }, isWatched ? place : null);
  const newest = frames[frames.length - 1];
  const height = PICTURE_HEIGHTS[level];
  const picture = useMemo(() => ({ center: place, zoom: ZOOM, width, height }), [place, width, height]);

  if (!newest) {
    const trouble = radar.hasFailed ? 'Radar couldn’t be loaded.' : layer && 'No recent radar.';
    return (
      <View style={[styles.picture, { minHeight: height, padding: space.sm, backgroundColor: palette.well }]}>
        <Text variant="small" tone="muted" align="center">
          {online ? trouble : 'Radar needs a connection.'}
        </Text>
      </View>
    );
  }

  const isModelled = (frame: Frame) => (readingAt(readings, frame.timeMs) ?? frame).basis === 'forecast';
  const captionOf = (frame: Frame) =>
    `${formatTime(frame.timeMs, timeZone, units)}${isModelled(frame) ? ' · Model' : ''}`;
  const { spoken } = describeReading('precipitation', readingAt(readings, newest.timeMs), units);
  return (
    <View
      accessible
      role="img"
      aria-label={`Precipitation around ${place.name} at ${captionOf(newest)}: ${spoken}`}
    >
      <View aria-hidden style={[styles.picture, { height, backgroundColor: mapColors[scheme].water }]}>
        <Sketch picture={picture} part="ground" />
        <RadarLoop {...{ picture, frames, captionOf }} isRunning={isWatched && !isStill} />
        <Sketch picture={picture} part="lines" />
        <Dot size={14} />
        <CornerCredit />
      </View>
    </View>
  );
}

export const radarCard: CardDefinition = {
  title: 'Radar',
  icon: BroadcastIcon,
  heights: { compact: 170, standard: 242, expanded: 382 },
  Body: RadarPicture,
  detail: { open: () => router.navigate({ pathname: '/map', params: { layer: 'precipitation' } }) },
};

const styles = StyleSheet.create({
  picture: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.field, overflow: 'hidden' },
});
