import { router } from 'expo-router';
import type { Feature } from 'geojson';
import { useCallback, useEffect, useMemo } from 'react';
import { alertSummarySchema, isInForce, type AlertSummary } from '@/core/alerts/alert';
import { worstFirst } from '@/core/alerts/severity';
import { lastEnding, zonesAfter } from '@/core/alerts/zones';
import { joinWithAnd } from '@/core/format/words';
import { wrapLongitude, type Coordinates } from '@/core/geo';
import { roundTo } from '@/core/numbers';
import { useAlertShapes } from '@/state/alerts';
import { useNow } from '@/state/now';
import { MapShapes } from '@/ui/map/MapShapes';
import type { OverlayProps } from '@/ui/map/overlay';
import { Text } from '@/ui/primitives/Text';
import { collection } from '@/ui/tracking/features';
import { useHomeZone } from '@/ui/tracking/zone';
import { AlertLine } from './AlertLine';
import { useAlertTimes } from './words';
import { ZONE_LAYERS } from './zone-layers';

function Headlines({ alerts, at }: { alerts: AlertSummary[]; at: Coordinates }) {
  const times = useAlertTimes(useHomeZone());
  const point = { lat: roundTo(at.lat, 3), lon: roundTo(wrapLongitude(at.lon), 3) };
  const inForce = alerts.filter((alert) => isInForce(alert, times.nowMs));
  if (inForce.length === 0) return <Text variant="small">The alert here has ended.</Text>;
  return inForce.map((alert) => (
    <AlertLine
      key={alert.id}
      alert={alert}
      title={alert.headline}
      when={times.period(alert)}
      onPress={() => router.push({ pathname: '/alert/[id]', params: { id: alert.id, ...point } })}
    />
  ));
}

function alertsAmong(features: Feature[]): AlertSummary[] {
  return features
    .flatMap(({ properties }) => alertSummarySchema.safeParse(properties).data ?? [])
    .sort(worstFirst)
    .filter(({ id }, index, all) => all.findIndex((other) => other.id === id) === index);
}

export function AlertZonesOverlay({ timeMs, showCallout, setNotice }: OverlayProps) {
  const { data, isError } = useAlertShapes();
  const zones = data?.features;
  // The map is handed new shapes only when an alert drops out, not at each step of the timeline.
  const lastEndMs = lastEnding(zones ?? [], useNow(), timeMs);
  const shapes = useMemo(() => collection(zonesAfter(zones ?? [], lastEndMs)), [zones, lastEndMs]);

  const agenciesDown = joinWithAnd(data?.unavailable ?? []);
  useEffect(() => {
    if (isError) setNotice('Alert zones are unavailable.');
    else if (agenciesDown) setNotice(`Alerts from ${agenciesDown} are unavailable.`);
    return () => setNotice(null);
  }, [isError, agenciesDown, setNotice]);

  const onPress = useCallback(
    (features: Feature[], at: Coordinates) =>
      showCallout(<Headlines alerts={alertsAmong(features)} at={at} />),
    [showCallout],
  );
  return <MapShapes id="alerts" data={shapes} layers={ZONE_LAYERS} depth="areas" onPress={onPress} />;
}
