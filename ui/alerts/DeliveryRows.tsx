import { useMutation } from '@tanstack/react-query';
import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt';
import type { Place } from '@/core/places/place';
import { useApp } from '@/state/app';
import { sendTestNotification, usePushState } from '@/state/push';
import { Row } from '@/ui/primitives/Row';
import { useAlertCoverage } from './coverage';

export function LastCheckedRow({ place }: { place: Place }) {
  const { state, agency, lastChecked } = useAlertCoverage(place);
  const details = {
    loading: 'Checking…',
    current: `Official alerts for ${place.name} come from ${agency}.`,
    unavailable: `Alerts for ${place.name} are unavailable right now, so a warning could be missing.`,
    uncovered: `Petrel has no official alert feed for ${place.name}. It reads those of the United States, Canada and Germany.`,
  };
  return (
    <Row
      icon={ArrowsClockwiseIcon}
      title={state === 'uncovered' ? 'Not covered' : 'Last checked'}
      value={lastChecked ?? undefined}
      detail={details[state]}
    />
  );
}

export function TestNotificationRow() {
  const app = useApp();
  const isOn = usePushState().status === 'on';
  const test = useMutation({ mutationFn: () => sendTestNotification(app) });
  const details = {
    idle: 'It takes the same path as a real warning.',
    pending: 'Sending…',
    success: 'Sent. It should arrive in a few seconds.',
    error: `It was not sent. ${test.error?.message}`,
  };
  if (!isOn && test.isIdle) return null;
  return (
    <Row
      icon={PaperPlaneTiltIcon}
      title="Send a test notification"
      detail={details[test.status]}
      disabled={test.isPending}
      onPress={() => test.mutate()}
    />
  );
}
