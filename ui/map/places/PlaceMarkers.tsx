import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { isWithin, toWorld, worldWidthAt, type MapViewport } from '@/core/basemap/view';
import type { LayerManifest } from '@/core/map/manifest';
import type { Place } from '@/core/places/place';
import { describeReading, readingAt } from '@/core/timeline/reading';
import { useApp } from '@/state/app';
import { useUnits } from '@/state/layout';
import { useReadings } from '@/state/map-data';
import { selectPlace, useActivePlace, usePlaces } from '@/state/places';
import { radius, space } from '@/theme/metrics';
import { MapMarker } from '@/ui/map/MapMarker';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';
import { Dot, PulsingPin } from './PulsingPin';

const BUBBLE_ROOM = { width: 90, height: 36 };

interface Moment {
  layer: LayerManifest | undefined;
  timeMs: number;
}

function ValueBubble({ place, layer, timeMs }: Moment & { place: Place }) {
  const app = useApp();
  const { palette, shadows } = useTheme();
  const units = useUnits();
  const readings = useReadings(layer, place);
  if (!layer || readings.length === 0) return null;

  const { figure, spoken, color } = describeReading(layer.id, readingAt(readings, timeMs), units);
  return (
    <MapMarker
      at={place}
      anchor="bottom"
      label={`${place.name}: ${spoken}`}
      onPress={() => selectPlace(app, place.id)}
    >
      <View
        style={[
          styles.bubble,
          { backgroundColor: palette.chrome, borderColor: palette.hairline, boxShadow: shadows.card },
        ]}
      >
        {color && <View style={[styles.swatch, { backgroundColor: color }]} />}
        <Text variant="small" weight="bold" tone="heading" tabular numberOfLines={1} maxScale={1.3}>
          {figure}
        </Text>
      </View>
    </MapMarker>
  );
}

/** The places in view, each with the field's value there. Of two bubbles that would touch, the earlier stays. */
export function PlaceMarkers({ viewport, ...moment }: Moment & { viewport: MapViewport }) {
  const active = useActivePlace();
  const others = usePlaces().filter(({ id }) => id !== active?.id);
  const places = active ? [active, ...others] : others;

  const scale = worldWidthAt(viewport.zoom);
  const withBubbles: Place[] = [];
  for (const place of places.filter((candidate) => isWithin(viewport.bounds, candidate))) {
    const here = toWorld(place);
    const isCrowded = withBubbles
      .map(toWorld)
      .some(
        ({ x, y }) =>
          Math.abs(x - here.x) * scale < BUBBLE_ROOM.width &&
          Math.abs(y - here.y) * scale < BUBBLE_ROOM.height,
      );
    if (!isCrowded) withBubbles.push(place);
  }

  return places.map((place) => (
    <Fragment key={place.id}>
      <MapMarker at={place}>{place === active ? <PulsingPin /> : <Dot size={12} />}</MapMarker>
      {withBubbles.includes(place) && <ValueBubble place={place} {...moment} />}
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    marginBottom: space.md,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  swatch: { width: 10, height: 10, borderRadius: radius.pill },
});
