import { memo, useCallback, useEffect, useState } from 'react';
import { Image, StyleSheet, View, type ViewStyle } from 'react-native';
import { fillTemplate, layOutTiles, type Picture } from '@/core/basemap/view';
import type { Frame } from '@/core/timeline/frames';
import { useApp } from '@/state/app';
import { mapColors } from '@/theme/map';
import { radius, space } from '@/theme/metrics';
import { FIELD_OPACITY } from '@/ui/map/field/field-layers';
import { useIdSet } from '@/ui/map/timeline/id-set';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';

const STEP_MS = 400;
const REST_MS = 2400;
const RETRY_MS = 15_000;

interface TileProps extends Pick<ViewStyle, 'left' | 'top' | 'width' | 'height'> {
  uri: string;
  onSettled(uri: string, isSettled: boolean): void;
}

/** Grey from a failure until it has loaded. */
const Tile = memo(function Tile({ uri, onSettled, ...square }: TileProps) {
  const { gap } = mapColors[useTheme().scheme];
  const [outcome, setOutcome] = useState<'loaded' | 'failed'>();
  const [attempt, setAttempt] = useState(0);
  const onLoad = useCallback(() => setOutcome('loaded'), []);
  const onError = useCallback(() => setOutcome('failed'), []);
  useEffect(() => {
    if (!outcome) return;
    onSettled(uri, true);
    const retry =
      outcome === 'failed' ? setInterval(() => setAttempt((count) => count + 1), RETRY_MS) : undefined;
    return () => {
      clearInterval(retry);
      onSettled(uri, false);
    };
  }, [outcome, onSettled, uri]);

  return (
    <View style={[styles.tile, square, outcome === 'failed' && { backgroundColor: gap }]}>
      <Image
        key={attempt}
        source={{ uri }}
        fadeDuration={0}
        onLoad={onLoad}
        onError={onError}
        style={styles.image}
      />
    </View>
  );
});

interface RadarLoopProps {
  picture: Picture;
  /** Oldest first. */
  frames: Frame[];
  isRunning: boolean;
  captionOf(frame: Frame): string;
}

/** The newest frame loads first. The loop starts when the others have, and rests on the newest. */
export function RadarLoop({ picture, frames, isRunning, captionOf }: RadarLoopProps) {
  const { api } = useApp().services;
  const { palette } = useTheme();
  const [settled, onSettled] = useIdSet();
  const [steps, setSteps] = useState(0);

  const loop = frames.map((frame) => {
    const tiles = layOutTiles(picture).map(({ address, square }) => ({
      uri: api.url(fillTemplate(frame.denseTiles, address)),
      ...square,
    }));
    return { frame, tiles, isWhole: tiles.every(({ uri }) => settled.has(uri)) };
  });
  const newest = loop[loop.length - 1];
  const whole = loop.filter(({ isWhole }) => isWhole);
  const plays = isRunning && whole.length === loop.length;
  const shown = whole[(whole.length - 1 + (plays ? steps : 0)) % whole.length];
  const waitMs = shown === newest ? REST_MS : STEP_MS;
  useEffect(() => {
    if (!plays) return;
    const timer = setTimeout(() => setSteps(steps + 1), waitMs);
    return () => clearTimeout(timer);
  }, [plays, steps, waitMs]);

  return (
    <>
      {loop
        .filter((entry) => entry === newest || entry.isWhole || (isRunning && newest?.isWhole))
        .map(({ frame, tiles }) => (
          <View
            key={frame.id}
            style={[
              StyleSheet.absoluteFill,
              { opacity: frame === shown?.frame ? FIELD_OPACITY.precipitation : 0 },
            ]}
          >
            {tiles.map((tile) => (
              <Tile key={tile.uri} {...tile} onSettled={onSettled} />
            ))}
          </View>
        ))}
      <View style={[styles.caption, { backgroundColor: palette.chrome }]}>
        <Text variant="caption" weight="semibold" tone="heading" tabular maxScale={1.3}>
          {shown ? captionOf(shown.frame) : 'Loading…'}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute' },
  image: { flex: 1 },
  caption: {
    position: 'absolute',
    zIndex: 1,
    left: 6,
    top: 6,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
  },
});
