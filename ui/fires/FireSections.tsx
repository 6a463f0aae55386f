import { ChartLineUpIcon } from 'phosphor-react-native/src/icons/ChartLineUp';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { FireDetail } from '@/core/fires/fire';
import { reachOf } from '@/core/fires/reach';
import { describeWhere, windToward } from '@/core/fires/words';
import { compassWord } from '@/core/format/compass';
import { DASH, formatQuantity } from '@/core/format/quantity';
import { formatAge, formatMoment } from '@/core/format/time';
import type { Coordinates } from '@/core/geo';
import { describeReach } from '@/core/tracking/words';
import { useUnits } from '@/state/layout';
import { useNow } from '@/state/now';
import { usePlaces } from '@/state/places';
import { fireColors } from '@/theme/hazards';
import { Facts } from '@/ui/cards/Facts';
import { Sentence } from '@/ui/cards/Summary';
import { TimeChart } from '@/ui/charts/TimeChart';
import { Card, CardLabel } from '@/ui/primitives/Card';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';
import { useHomeZone } from '@/ui/tracking/zone';

/** Farther away, the wind at the fire says nothing about what arrives. */
const WIND_MATTERS_KM = 500;

const WIND_NOTES = {
  toward: 'Wind blows from the fire toward here',
  elsewhere: 'Wind blows another way for now',
  light: 'Wind is light and could turn',
  unknown: 'Wind at the fire is unknown',
};

export function PlacesCard({ fire }: { fire: FireDetail & Coordinates }) {
  const units = useUnits();
  const reachFrom = reachOf(fire);
  const facts = usePlaces()
    .map((place) => ({ place, ...reachFrom(place) }))
    .sort((a, b) => a.distanceKm - b.distanceKm)
    .map(({ place, ...reach }) => {
      const isInside = reach.distanceKm === 0 && fire.perimeter;
      const showsWind = !isInside && reach.distanceKm <= WIND_MATTERS_KM;
      return {
        label: place.name,
        value: isInside ? 'Inside the perimeter' : describeReach(reach, units),
        note: showsWind ? WIND_NOTES[windToward(reach, fire.wind) ?? 'unknown'] : undefined,
      };
    });
  if (facts.length === 0) return null;
  return (
    <Card>
      <CardLabel icon={MapPinIcon} title="From your places" />
      <Text variant="caption">
        {fire.perimeter
          ? 'To the nearest mapped edge. The fire may have spread since it was mapped.'
          : 'To where it began, as no perimeter is mapped. The fire may be nearer.'}
      </Text>
      <Facts facts={facts} />
    </Card>
  );
}

export function GrowthCard({ fire: { growth, name } }: { fire: FireDetail }) {
  const { palette } = useTheme();
  const timeZone = useHomeZone();
  const valuesOf = (field: 'acres' | 'containedPct') =>
    growth.map((point) => ({ timeMs: Date.parse(point.time), value: point[field] }));
  const sizes = valuesOf('acres');
  return (
    <Card>
      <CardLabel icon={ChartLineUpIcon} title="Growth" />
      {sizes.length < 2 ? (
        <Sentence>Its growth will be charted once crews have reported its size twice.</Sentence>
      ) : (
        <TimeChart
          label={`Size and containment of ${name}`}
          height={170}
          timeZone={timeZone}
          fromMs={sizes[0]!.timeMs}
          toMs={sizes.at(-1)!.timeMs}
          axisIncludes={[0]}
          series={[
            { name: 'Size', quantity: 'area', shape: 'area', color: fireColors.wild, points: sizes },
            {
              name: 'Contained',
              quantity: 'percent',
              shape: 'dashed',
              color: palette.muted,
              points: valuesOf('containedPct'),
            },
          ]}
        />
      )}
    </Card>
  );
}

export function ReportCard({ fire }: { fire: FireDetail }) {
  const [units, nowMs, zone] = [useUnits(), useNow(), useHomeZone()];
  const dated = (label: string, time?: string | null) =>
    time
      ? {
          label,
          value: formatMoment(Date.parse(time), nowMs, zone, units),
          note: formatAge(Date.parse(time), nowMs),
        }
      : { label, value: DASH };
  const { wind } = fire;
  return (
    <Card>
      <CardLabel title="Latest report" />
      <Facts
        facts={[
          { label: 'Location', value: describeWhere(fire) || DASH },
          dated('Discovered', fire.discoveredAt),
          { label: 'Cause', value: fire.cause ?? DASH },
          { label: 'Personnel', value: formatQuantity('index', fire.personnel, units) },
          {
            label: 'Wind now',
            note: 'From NOAA’s models',
            value: wind
              ? `${formatQuantity('wind', wind.speedKph, units).text} from the ${compassWord(wind.fromDeg)}`
              : DASH,
          },
          dated('Perimeter mapped', fire.perimeter?.mappedAt),
          dated('Last update', fire.updatedAt),
        ]}
      />
    </Card>
  );
}
