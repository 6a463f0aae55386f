import type { Feature } from 'geojson';
import { useCallback, useMemo } from 'react';
import { smokeDensitySchema, smokeSightingSchema, type SmokeSighting } from '@/core/fires/smoke';
import { formatAge } from '@/core/format/time';
import { capitalize } from '@/core/format/words';
import { HOUR_MS } from '@/core/time';
import { useObservedSmoke } from '@/state/fires';
import { useNow } from '@/state/now';
import { observedSmokeColors } from '@/theme/hazards';
import type { MapLayer } from '@/ui/map/engine/engine';
import { MapShapes } from '@/ui/map/MapShapes';
import type { OverlayProps } from '@/ui/map/overlay';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';
import { collection, feature } from '@/ui/tracking/features';
import { useMapWarning } from '@/ui/tracking/feed-status';

/** Plumes nest, so one faint wash deepens toward the heaviest. */
const layersIn = (color: string): MapLayer[] => [
  { id: 'observed-smoke', type: 'fill', paint: { 'fill-color': color, 'fill-opacity': 0.13 } },
  {
    id: 'observed-smoke-edges',
    type: 'line',
    paint: { 'line-color': color, 'line-width': 1, 'line-opacity': 0.6, 'line-dasharray': [3, 2] },
  },
];

function Sighting({ density, observedAt }: SmokeSighting) {
  return (
    <Text variant="small">
      {capitalize(density)} smoke was seen here from a NOAA satellite{' '}
      {formatAge(Date.parse(observedAt), useNow())}. It may be high above the ground.
    </Text>
  );
}

/** What was seen says nothing about later, so it gives way to the smoke forecast as the timeline runs ahead. */
export function ObservedSmokeOverlay({ timeMs, showCallout, setNotice }: OverlayProps) {
  const query = useObservedSmoke();
  const { scheme } = useTheme();
  const plumes = timeMs - useNow() > HOUR_MS ? undefined : query.data?.plumes;
  useMapWarning('Smoke sightings', query, setNotice);

  const layers = useMemo(() => layersIn(observedSmokeColors[scheme]), [scheme]);
  const data = useMemo(
    () => collection(plumes?.map(({ outline, ...sighting }) => feature(outline, sighting)) ?? []),
    [plumes],
  );
  const showHeaviest = useCallback(
    (features: Feature[]) => {
      const weight = ({ density }: SmokeSighting) => smokeDensitySchema.options.indexOf(density);
      const [heaviest] = features
        .map(({ properties }) => smokeSightingSchema.parse(properties))
        .sort((a, b) => weight(b) - weight(a));
      if (heaviest) showCallout(<Sighting {...heaviest} />);
    },
    [showCallout],
  );
  return <MapShapes id="observed-smoke" data={data} layers={layers} depth="plumes" onPress={showHeaviest} />;
}
