import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { CrosshairIcon } from 'phosphor-react-native/src/icons/Crosshair';
import { thresholdChoices } from '@/core/tracking/thresholds';
import { MOST_TRACKED, type TrackedItem } from '@/core/tracking/tracked-item';
import { useApp } from '@/state/app';
import { useUnits } from '@/state/layout';
import { useCanUse } from '@/state/premium';
import { askForNotifications, usePushState } from '@/state/push';
import { changeTracked, track, untrack, useTrackedItem, type Hazard } from '@/state/tracking';
import { PushTrouble } from '@/ui/alerts/PushTrouble';
import { LockBadge, openPaywall } from '@/ui/primitives/Lock';
import { Notice } from '@/ui/primitives/Notice';
import { ChoicePills } from '@/ui/primitives/ChoicePills';
import { Row, RowGroup, ToggleRow } from '@/ui/primitives/Row';
import { showToast } from '@/ui/primitives/toast';

const WORDS = {
  hurricane: {
    alerts: 'When it changes category or heads your way',
    distance: 'From its forecast track to any of your places',
  },
  fire: {
    alerts: 'When it grows, is more contained or comes close',
    distance: 'From its edge to any of your places',
  },
};

function AlertRows({ item }: { item: TrackedItem }) {
  const app = useApp();
  const units = useUnits();
  const alerts = { title: 'Alerts', detail: WORDS[item.kind].alerts, icon: BellIcon };
  const isUnlocked = useCanUse('tracking-alerts');
  return (
    <>
      {isUnlocked ? (
        <ToggleRow
          {...alerts}
          value={item.alertOn}
          onChange={(alertOn) => changeTracked(app, item.id, { alertOn })}
        />
      ) : (
        <Row {...alerts} trailing={<LockBadge />} onPress={() => openPaywall('tracking-alerts')} />
      )}
      {isUnlocked && item.alertOn && (
        <Row title="Alert distance" detail={WORDS[item.kind].distance}>
          <ChoicePills
            label="Alert distance"
            layout="fill"
            options={thresholdChoices(item, units)}
            value={item.thresholdKm}
            onChange={(thresholdKm) => changeTracked(app, item.id, { thresholdKm })}
          />
        </Row>
      )}
    </>
  );
}

/** An alert switch that is on must not promise what cannot arrive. */
function DeliveryTrouble() {
  const app = useApp();
  const { status } = usePushState();
  if (!useCanUse('tracking-alerts')) return null;
  if (status !== 'off') return <PushTrouble />;
  return (
    <Notice
      tone="warning"
      message="Notifications are off, so these alerts cannot reach you."
      action={{ label: 'Allow notifications', onPress: () => askForNotifications(app) }}
    />
  );
}

export function TrackControls({ hazard }: { hazard: Hazard }) {
  const app = useApp();
  const item = useTrackedItem(hazard.id);
  if (!item && !hazard.active) return null;

  function toggle(wanted: boolean) {
    if (!wanted) untrack(app, hazard.id);
    else if (!track(app, hazard))
      showToast(
        `You can track ${MOST_TRACKED} storms and fires. Stop tracking one first: they are listed in Search.`,
      );
  }

  return (
    <>
      <RowGroup>
        <ToggleRow
          title="Track"
          detail="List it in Search and set its alerts"
          icon={CrosshairIcon}
          value={Boolean(item)}
          onChange={toggle}
        />
        {item && hazard.active && <AlertRows item={item} />}
      </RowGroup>
      {item?.alertOn && hazard.active && <DeliveryTrouble />}
    </>
  );
}
