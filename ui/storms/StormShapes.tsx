import type { Feature } from 'geojson';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from '@/core/numbers';
import type { Storm } from '@/core/storms/storm';
import { stormTitle } from '@/core/storms/strength';
import { positionAt, wholeTrack } from '@/core/storms/track';
import { formatTrackTime, shortRank } from '@/core/storms/words';
import { useUnits } from '@/state/layout';
import { useNow } from '@/state/now';
import { mapColors, type MapColors } from '@/theme/map';
import { radius, space } from '@/theme/metrics';
import type { MapLayer } from '@/ui/map/engine/engine';
import { MapMarker } from '@/ui/map/MapMarker';
import { MapShapes } from '@/ui/map/MapShapes';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';
import { collection } from '@/ui/tracking/features';
import { openHazard } from '@/ui/tracking/links';
import { nameLayer } from '@/ui/tracking/name-layer';
import { useHomeZone } from '@/ui/tracking/zone';
import { stormFeatures } from './storm-features';
import { StormDisc } from './StormRow';

const NAME_HEIGHT = 20;

const part = (name: string): Pick<MapLayer, 'id' | 'filter'> => ({
  id: `storm-${name}`,
  filter: ['==', ['get', 'part'], name],
});

const line = (name: string, paint: Extract<MapLayer, { type: 'line' }>['paint']): MapLayer => ({
  ...part(name),
  type: 'line',
  layout: { 'line-cap': 'round', 'line-join': 'round' },
  paint,
});

const dots = (name: string, size: number, colors: MapColors): MapLayer => ({
  ...part(name),
  type: 'circle',
  paint: {
    'circle-radius': size,
    'circle-color': ['get', 'color'],
    'circle-stroke-color': colors.pinRing,
    'circle-stroke-width': size / 3,
  },
});

const layersIn = (colors: MapColors) => ({
  lines: [
    {
      ...part('cone'),
      type: 'fill',
      paint: { 'fill-color': colors.ink, 'fill-opacity': 0.14, 'fill-antialias': false },
    },
    line('cone-edge', { 'line-color': colors.ink, 'line-width': 1, 'line-opacity': 0.7 }),
    line('past', { 'line-color': colors.ink, 'line-width': 1.5, 'line-opacity': 0.7 }),
    line('forecast', { 'line-color': colors.ink, 'line-width': 2, 'line-dasharray': [1, 2] }),
  ] satisfies MapLayer[],
  // A white edge tells a blue warning from rain.
  warnings: [
    { ...line('warning', { 'line-color': colors.pinRing, 'line-width': 6.5 }), id: 'storm-warning-edge' },
    line('warning', { 'line-color': ['get', 'color'], 'line-width': 4 }),
  ],
  marks: [
    dots('past-point', 2.5, colors),
    dots('forecast-point', 5, colors),
    { ...nameLayer('storm-times', colors, { size: 11, offset: 0.8, anchored: true }), minzoom: 2.2 },
  ],
});

const openPressed = ([pressed]: Feature[]) => pressed && openHazard('hurricane', pressed.properties?.id);

/** Before its track begins and after it ends, a storm waits at that end. */
function StormMarker({ storm, timeMs, onPress }: { storm: Storm; timeMs?: number; onPress?: () => void }) {
  const { scheme, palette, shadows } = useTheme();
  const nowMs = useNow();
  const track = useMemo(() => wholeTrack(storm), [storm]);
  const [firstMs, lastMs] = [Date.parse(track[0]!.time), Date.parse(track.at(-1)!.time)];
  const position = (timeMs !== undefined && positionAt(track, clamp(timeMs, firstMs, lastMs))) || storm;
  // Up to the present, the advisory's word stands over its own forecast.
  const isPresent = timeMs !== undefined && timeMs >= Date.parse(storm.updatedAt) && timeMs <= nowMs;
  const rank = isPresent ? storm : position;
  return (
    <MapMarker at={position} label={onPress && `${stormTitle(storm)}, ${shortRank(rank)}`} onPress={onPress}>
      <View style={onPress && styles.named}>
        <View
          style={[styles.ring, { backgroundColor: mapColors[scheme].pinRing, boxShadow: shadows.floating }]}
        >
          <StormDisc rank={rank} />
        </View>
        {onPress && (
          <View style={[styles.name, { backgroundColor: palette.chrome, boxShadow: shadows.card }]}>
            <Text variant="caption" weight="bold" tone="heading" numberOfLines={1} maxScale={1}>
              {storm.name}
            </Text>
          </View>
        )}
      </View>
    </MapMarker>
  );
}

interface StormShapesProps {
  storms: Storm[];
  /** Where along its track each storm is shown. By default, at its latest advisory. */
  timeMs?: number;
  pressable?: boolean;
}

export function StormShapes({ storms, timeMs, pressable }: StormShapesProps) {
  const units = useUnits();
  const zone = useHomeZone();
  const { scheme } = useTheme();
  const { lines, warnings, marks } = useMemo(() => layersIn(mapColors[scheme]), [scheme]);
  const data = useMemo(
    () =>
      collection(storms.flatMap((storm) => stormFeatures(storm, (ms) => formatTrackTime(ms, zone, units)))),
    [storms, zone, units],
  );
  const onPress = pressable ? openPressed : undefined;
  return (
    <>
      <MapShapes id="storm-lines" data={data} layers={lines} depth="lines" />
      <MapShapes id="storm-warnings" data={data} layers={warnings} depth="lines" onPress={onPress} />
      <MapShapes id="storm-marks" data={data} layers={marks} depth="marks" onPress={onPress} />
      {storms.map((storm) => (
        <StormMarker
          key={storm.id}
          storm={storm}
          timeMs={timeMs}
          onPress={pressable ? () => openHazard('hurricane', storm.id) : undefined}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 3, borderRadius: radius.pill },
  // As much room above as the name takes below keeps the disc on the storm's center.
  named: { alignItems: 'center', paddingTop: NAME_HEIGHT },
  name: {
    height: NAME_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
  },
});
