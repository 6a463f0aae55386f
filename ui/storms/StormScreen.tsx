import { useLocalSearchParams } from 'expo-router';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { WindIcon } from 'phosphor-react-native/src/icons/Wind';
import { formatQuantity } from '@/core/format/quantity';
import { formatMoment } from '@/core/format/time';
import { capitalize } from '@/core/format/words';
import { describeCourse, nearnessOf } from '@/core/storms/nearness';
import type { Storm, StormDetail } from '@/core/storms/storm';
import { describeRank, stormTitle } from '@/core/storms/strength';
import { describeMovement, formatStormWind, shortRank } from '@/core/storms/words';
import { HOUR_MS } from '@/core/time';
import { useUnits } from '@/state/layout';
import { useNow } from '@/state/now';
import { usePlaces } from '@/state/places';
import { useStorm } from '@/state/storms';
import { Facts } from '@/ui/cards/Facts';
import { Summary } from '@/ui/cards/Summary';
import { Columns } from '@/ui/detail/WeatherScreen';
import { Card, CardLabel } from '@/ui/primitives/Card';
import { Notice } from '@/ui/primitives/Notice';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';
import { HazardScreen } from '@/ui/tracking/HazardScreen';
import { TrackControls } from '@/ui/tracking/TrackControls';
import { useHomeZone } from '@/ui/tracking/zone';
import { StormMap } from './StormMap';
import { StormDisc } from './StormRow';
import { StrengthChart } from './StrengthChart';

/** Advisories come at least every six hours. */
const ADVISORY_OVERDUE_MS = 7 * HOUR_MS;

const degrees = (value: number, [positive, negative]: string) =>
  `${Math.abs(value).toFixed(1)}°${value < 0 ? negative : positive}`;

function Overview({ storm }: { storm: Storm }) {
  const units = useUnits();
  const wind = formatStormWind(storm, units).text;
  return (
    <Card>
      <Summary
        value={shortRank(storm)}
        sentence={storm.windKph === null ? 'Its wind is not reported.' : `Sustained winds of ${wind}`}
        picture={!useTheme().isLargeText && <StormDisc large rank={storm} />}
      />
      <StormMap storm={storm} height={300} />
    </Card>
  );
}

function Approaches({ storm }: { storm: Storm }) {
  const units = useUnits();
  const facts = usePlaces()
    .map((place) => ({ place, ...nearnessOf(storm, place) }))
    .sort((a, b) => a.closest.distanceKm - b.closest.distanceKm)
    .map(({ place, ...nearness }) => ({
      label: place.name,
      value: formatQuantity('distance', nearness.closest.distanceKm, units),
      note: describeCourse(nearness, place.timeZone, units),
    }));
  if (facts.length === 0) return null;
  return (
    <Card>
      <CardLabel icon={MapPinIcon} title="Closest approach" />
      <Text variant="caption">
        To the center, in each place’s own time. The track can shift with every advisory.
      </Text>
      <Facts facts={facts} />
    </Card>
  );
}

function Advisory({ storm }: { storm: Storm }) {
  const units = useUnits();
  const issued = formatMoment(Date.parse(storm.updatedAt), useNow(), useHomeZone(), units);
  return (
    <Card>
      <CardLabel title={storm.advisory ? `Advisory ${storm.advisory}` : 'Latest advisory'} />
      <Facts
        facts={[
          { label: 'Status', value: describeRank(storm) },
          { label: 'Sustained wind', value: formatStormWind(storm, units) },
          { label: 'Pressure', value: formatQuantity('pressure', storm.pressureMb, units) },
          { label: 'Moving', value: capitalize(describeMovement(storm, units)) },
          { label: 'Position', value: `${degrees(storm.lat, 'NS')} ${degrees(storm.lon, 'EW')}` },
          { label: 'Last update', value: issued },
        ]}
      />
    </Card>
  );
}

export function StormScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const nowMs = useNow();
  return (
    <HazardScreen<StormDetail> id={id} noun="Storm" query={useStorm(id)} titleOf={stormTitle}>
      {(storm) => (
        <>
          {!storm.active && (
            <Notice tone="neutral" message="Advisories for this storm have ended. This was its last state." />
          )}
          {storm.active && nowMs - Date.parse(storm.updatedAt) > ADVISORY_OVERDUE_MS && (
            <Notice tone="warning" message="A newer advisory is overdue, so this may be outdated." />
          )}
          <Columns
            first={
              <>
                <Overview storm={storm} />
                <TrackControls hazard={storm} />
              </>
            }
            second={
              <>
                {storm.active && <Approaches storm={storm} />}
                {storm.active && storm.forecastTrack.length > 0 && (
                  <Card>
                    <CardLabel icon={WindIcon} title="Forecast strength" />
                    <StrengthChart storm={storm} />
                  </Card>
                )}
                <Advisory storm={storm} />
              </>
            }
          />
        </>
      )}
    </HazardScreen>
  );
}
