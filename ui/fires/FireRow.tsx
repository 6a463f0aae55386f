import { FireIcon } from 'phosphor-react-native/src/icons/Fire';
import { NEARBY_FIRES_KM, type FireSummary, type NearbyFire } from '@/core/fires/fire';
import { isWildfire } from '@/core/fires/notable';
import { describeFire, describeWhere, fireTitle } from '@/core/fires/words';
import { formatQuantity } from '@/core/format/quantity';
import { describeReach } from '@/core/tracking/words';
import { useUnits } from '@/state/layout';
import { useTrackedItem } from '@/state/tracking';
import { fireColors } from '@/theme/hazards';
import { Row } from '@/ui/primitives/Row';
import { useTheme } from '@/ui/primitives/theme';
import { Disc } from '@/ui/tracking/Disc';
import { openHazard } from '@/ui/tracking/links';

export function FireDisc({ fire, large }: { fire: FireSummary; large?: boolean }) {
  return (
    <Disc color={isWildfire(fire) ? fireColors.wild : fireColors.prescribed} large={large}>
      <FireIcon
        size={large ? 32 : 21}
        color={fireColors.ink}
        weight={isWildfire(fire) ? 'fill' : 'regular'}
      />
    </Disc>
  );
}

export function FireRow({ fire, note = describeWhere(fire) }: { fire: FireSummary; note?: string }) {
  const units = useUnits();
  return (
    <Row
      title={fireTitle(fire)}
      detail={[describeFire(fire, units), note].filter(Boolean).join('\n')}
      leading={!useTheme().isLargeText && <FireDisc fire={fire} />}
      onPress={() => openHazard('fire', fire.id)}
    />
  );
}

export function NearbyFireRow({ fire }: { fire: NearbyFire }) {
  const reach = describeReach(fire, useUnits());
  const toEdge = fire.distanceKm === 0 ? 'This place is inside its perimeter' : reach;
  const where = fire.measuredFrom === 'origin' ? `Origin ${reach}` : toEdge;
  return <FireRow fire={fire} note={useTrackedItem(fire.id) ? `${where} · Tracked` : where} />;
}

export function NoFiresRow({ covered }: { covered: boolean }) {
  const radius = formatQuantity('distance', NEARBY_FIRES_KM, useUnits()).text;
  return covered ? (
    <Row title={`No fires listed within ${radius}`} detail="A new fire can take hours to be reported." />
  ) : (
    <Row title="Fires here are not covered" detail="Petrel lists fires only in the 50 US states." />
  );
}
