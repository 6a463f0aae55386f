import { NEARBY_FIRES_KM, type FireSummary } from '@/core/fires/fire';
import { mostNotable } from '@/core/fires/notable';
import { formatAge } from '@/core/format/time';
import type { Place } from '@/core/places/place';
import { stormsFrom } from '@/core/storms/nearness';
import type { StormSummary } from '@/core/storms/storm';
import { COVERED_OCEANS } from '@/core/storms/words';
import { describeReach } from '@/core/tracking/words';
import { useFire, useNearbyFires } from '@/state/fires';
import { useUnits } from '@/state/layout';
import { useNow } from '@/state/now';
import { useActivePlace } from '@/state/places';
import { useStorm, useStorms } from '@/state/storms';
import { useLastSeen, useTrackedItems } from '@/state/tracking';
import { FireRow, NearbyFireRow, NoFiresRow } from '@/ui/fires/FireRow';
import { Row, RowGroup } from '@/ui/primitives/Row';
import { StormRow } from '@/ui/storms/StormRow';
import { FeedContent } from './FeedContent';

const MOST_NEARBY = 5;

/** The groups "Active hurricanes" and "Active fires", under Search's places. */
export function HazardResults({ storms, fires }: { storms: StormSummary[]; fires: FireSummary[] }) {
  return (
    <>
      {storms.length > 0 && (
        <RowGroup title="Active hurricanes">
          {storms.map((storm) => (
            <StormRow key={storm.id} storm={storm} />
          ))}
        </RowGroup>
      )}
      {fires.length > 0 && (
        <RowGroup title="Active fires">
          {fires.map((fire) => (
            <FireRow key={fire.id} fire={fire} />
          ))}
        </RowGroup>
      )}
    </>
  );
}

function LastSeenRow({ id }: { id: string }) {
  const hazard = useLastSeen(id);
  const nowMs = useNow();
  if (!hazard) return null;
  const age = hazard.updatedAt ? formatAge(Date.parse(hazard.updatedAt), nowMs) : 'at an unknown time';
  const note = hazard.active ? `Updated ${age}` : `No longer listed. Last reported ${age}`;
  return 'category' in hazard ? (
    <StormRow storm={hazard} note={note} />
  ) : (
    <FireRow fire={hazard} note={note} />
  );
}

/** Asking for each keeps its last state current, and its screen readable offline. */
function TrackedStorm({ id }: { id: string }) {
  useStorm(id);
  return <LastSeenRow id={id} />;
}

function TrackedFire({ id }: { id: string }) {
  useFire(id);
  return <LastSeenRow id={id} />;
}

function ActiveStorms({ place }: { place: Place }) {
  const units = useUnits();
  return (
    <FeedContent subject="Storm reports" query={useStorms()}>
      {({ storms }) => (
        <RowGroup title="Active hurricanes">
          {stormsFrom(storms, place).map(({ storm, ...reach }) => (
            <StormRow key={storm.id} storm={storm} note={`${describeReach(reach, units)} of ${place.name}`} />
          ))}
          {storms.length === 0 && <Row title="None right now" detail={`Petrel follows ${COVERED_OCEANS}.`} />}
        </RowGroup>
      )}
    </FeedContent>
  );
}

function FiresNear({ place }: { place: Place }) {
  return (
    <FeedContent subject="Fire reports" query={useNearbyFires(place)}>
      {({ fires, covered }) => {
        const near = fires.filter(({ distanceKm }) => distanceKm <= NEARBY_FIRES_KM);
        return (
          <RowGroup title={`Active fires near ${place.name}`}>
            {mostNotable(near, [], MOST_NEARBY).map((fire) => (
              <NearbyFireRow key={fire.id} fire={fire} />
            ))}
            {near.length === 0 && <NoFiresRow covered={covered} />}
          </RowGroup>
        );
      }}
    </FeedContent>
  );
}

/** Under the saved places while Search's field is empty: what is tracked, and what is active now. */
export function HazardsToTrack() {
  const items = useTrackedItems();
  const place = useActivePlace();
  return (
    <>
      {items.length > 0 && (
        <RowGroup title="Tracked">
          {items.map(({ id, kind }) =>
            kind === 'fire' ? <TrackedFire key={id} id={id} /> : <TrackedStorm key={id} id={id} />,
          )}
        </RowGroup>
      )}
      {place && <ActiveStorms place={place} />}
      {place && <FiresNear place={place} />}
    </>
  );
}
