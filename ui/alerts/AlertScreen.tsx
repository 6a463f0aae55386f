import { router, useLocalSearchParams } from 'expo-router';
import { ArticleIcon } from 'phosphor-react-native/src/icons/Article';
import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { StyleSheet } from 'react-native';
import { isInForce } from '@/core/alerts/alert';
import { isNotFound } from '@/core/api-error';
import { coordinatesSchema } from '@/core/geo';
import { useAlert } from '@/state/alerts';
import { usePlace } from '@/state/places';
import { CARD_PADDING } from '@/theme/metrics';
import { Button } from '@/ui/primitives/Button';
import { Notice } from '@/ui/primitives/Notice';
import { RowGroup } from '@/ui/primitives/Row';
import { Screen } from '@/ui/primitives/Screen';
import { EmptyState, ErrorState, LoadingState } from '@/ui/primitives/States';
import { Text } from '@/ui/primitives/Text';
import { AgencyText } from './AgencyText';
import { AlertArea } from './AlertArea';
import { AlertHistory } from './AlertHistory';
import { AlertsSettingsRow } from './AlertSettingsRows';
import { AlertHeadline, AlertSurface } from './AlertSurface';
import { MuteRow } from './MuteRow';
import { useAlertTimes } from './words';

function Missing({ error, refetch, isFetching }: ReturnType<typeof useAlert>) {
  if (!error) return <LoadingState label="Loading the alert" />;
  if (!isNotFound(error))
    return <ErrorState title="This alert could not be loaded" onRetry={refetch} retrying={isFetching} />;
  return (
    <EmptyState
      icon={BellSlashIcon}
      title="This alert has ended"
      message="Any that are in force now are at the top of the forecast."
    >
      <Button label="Open the forecast" kind="secondary" onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}

export function AlertScreen() {
  const params = useLocalSearchParams<{ id: string; place?: string; lat?: string; lon?: string }>();
  const place = usePlace(params.place);
  const tapped = coordinatesSchema.safeParse({ lat: Number(params.lat), lon: Number(params.lon) }).data;
  const query = useAlert(params.id, place ?? tapped ?? null);
  const times = useAlertTimes(place?.timeZone);
  const { alert, appliesHere, error } = query;
  if (!alert) {
    return (
      <Screen title="Alert" subtitle={place?.name}>
        <Missing {...query} />
      </Screen>
    );
  }

  const hasEnded = !isInForce(alert, times.nowMs) || alert.history.some(({ change }) => change === 'ended');
  return (
    <Screen title="Alert" subtitle={place?.name}>
      <AlertSurface alert={hasEnded ? null : alert} style={styles.padded}>
        <AlertHeadline
          alert={alert}
          label={hasEnded ? 'No longer in force' : undefined}
          when={hasEnded ? `Ended ${times.moment(alert.expires)}` : times.period(alert)}
        />
      </AlertSurface>
      {!hasEnded && error && (
        <Notice tone="warning" message="Updates could not be loaded, so this alert may have changed." />
      )}
      {!hasEnded && place && appliesHere === false && (
        <Notice message={`This alert no longer covers ${place.name}. It goes on elsewhere.`} />
      )}
      {!hasEnded && <AgencyText strong title="What to do" icon={ShieldCheckIcon} text={alert.instruction} />}
      <AgencyText title="Details" icon={ArticleIcon} text={`${alert.headline}\n\n${alert.description}`} />
      <AlertArea alert={alert} place={place} hasEnded={hasEnded} />
      <AlertHistory alert={alert} times={times} />
      <RowGroup>
        {alert.severity !== 'extreme' && <MuteRow event={alert.event} />}
        <AlertsSettingsRow title="Alert settings" />
      </RowGroup>
      <Text variant="caption" align="center">
        {`${alert.sender}, ${times.moment(alert.sent)}\n`}
        Times are {place ? `local to ${place.name}` : 'on your clock'}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ padded: { padding: CARD_PADDING } });
