import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { formatMoment } from '@/core/format/time';
import { capitalize } from '@/core/format/words';
import type { LayerManifest } from '@/core/map/manifest';
import type { Place } from '@/core/places/place';
import type { Frame } from '@/core/timeline/frames';
import { describeReading, readingAt } from '@/core/timeline/reading';
import { useApp } from '@/state/app';
import { useUnits } from '@/state/layout';
import { cycleSpeed, useLoopSpeed } from '@/state/map';
import { useReadings } from '@/state/map-data';
import { radius, space } from '@/theme/metrics';
import { Measured } from '@/ui/charts/Measured';
import { IconButton } from '@/ui/primitives/Button';
import { useDelayed } from '@/ui/primitives/delayed';
import { Glass } from '@/ui/primitives/Glass';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';
import { Touchable } from '@/ui/primitives/Touchable';
import { useHomeZone } from '@/ui/tracking/zone';
import type { Playback } from './playback';
import { TimeSlider, SCRUBBER_HEIGHT } from './TimeSlider';

/** A shorter wait is not worth a spinner. */
const PATIENCE_MS = 500;
const MOST_TEXT_SCALE = 1.4;

interface TimelinePanelProps {
  playback: Playback;
  frame: Frame;
  layer: LayerManifest;
  place: Place | null;
}

export function TimelinePanel({ playback, frame, layer, place }: TimelinePanelProps) {
  const app = useApp();
  const { palette } = useTheme();
  const units = useUnits();
  const speed = useLoopSpeed();
  const readings = useReadings(layer, place);
  const { isPlaying, isWaiting, nowMs } = playback;
  const isSlow = useDelayed(isWaiting, isWaiting ? PATIENCE_MS : 0, false);

  const reading = readingAt(readings, frame.timeMs);
  const { text, spoken } = describeReading(layer.id, reading, units);
  const moment = formatMoment(frame.timeMs, nowMs, useHomeZone(), units);
  // Where no radar reaches, the past comes from a model too.
  const { basis } = reading ?? frame;

  return (
    <Glass testID="map-timeline" aria-busy={isWaiting} style={styles.panel}>
      <View style={styles.header}>
        <IconButton
          kind="primary"
          filled
          label={isPlaying ? 'Pause' : 'Play'}
          icon={isPlaying ? PauseIcon : PlayIcon}
          onPress={() => playback.setPlaying(!isPlaying)}
        />
        <View style={styles.words}>
          <View style={styles.moment}>
            <Text variant="heading" tabular maxScale={MOST_TEXT_SCALE}>
              {moment}
            </Text>
            <Text
              variant="caption"
              weight="bold"
              tone={basis === 'observed' ? 'good' : 'accent'}
              maxScale={MOST_TEXT_SCALE}
            >
              {capitalize(basis)}
            </Text>
          </View>
          <Text variant="caption" numberOfLines={1} maxScale={MOST_TEXT_SCALE}>
            {place ? `${text} · ${place.name}` : frame.source}
          </Text>
        </View>
        <Touchable
          aria-label={`Loop speed: ${speed}×`}
          onPress={() => cycleSpeed(app)}
          style={[styles.speed, { backgroundColor: palette.well }]}
        >
          {isSlow ? (
            <ActivityIndicator aria-label="Loading this moment" color={palette.accent} />
          ) : (
            <Text variant="small" weight="bold" tone="heading" maxScale={1.2}>
              {`${speed}×`}
            </Text>
          )}
        </Touchable>
      </View>
      <View style={styles.track}>
        <Measured height={SCRUBBER_HEIGHT}>
          {(width) => (
            <TimeSlider
              {...{ playback, readings, width }}
              spoken={`${moment}, ${basis}${place ? `. ${place.name}: ${spoken}` : ''}`}
            />
          )}
        </Measured>
      </View>
    </Glass>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radius.card, padding: space.md, paddingBottom: 6, gap: space.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  words: { flex: 1 },
  moment: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  speed: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  track: { marginHorizontal: space.sm },
});
