import { router } from 'expo-router';
import type { Feature } from 'geojson';
import { useCallback, useEffect, useMemo } from 'react';
import { alertSummarySchema, isInForce, type AlertSummary } from '@/core/alerts/alert';
import { worstFirst } from '@/core/alerts/severity';
import { joinWithAnd } from '@/core/format/words';
import { wrapLongitude, type Coordinates } from '@/core/geo';
import { roundTo } from '@/core/numbers';
import { useAlertShapes } from '@/state/alerts';
import { useNow } from '@/state/now';
import { MapShapes } from '@/ui/map/MapShapes';
import type { OverlayProps } from '@/ui/map/overlay';
import { AlertLine } from './AlertLine';
import { useAlertTimes } from './words';
import { ZONE_LAYERS } from './zone-layers';

function Headlines({ alerts, at }: { alerts: AlertSummary[]; at: Coordinates }) {
  const times = useAlertTimes();
  const point = { lat: roundTo(at.lat, 3), lon: roundTo(wrapLongitude(at.lon), 3) };
  return alerts.map((alert) => (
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
  const shownMs = Math.max(useNow(), timeMs);

  // The map is handed new shapes only when an alert drops out, not at each step of the timeline.
  const lastEndMs = Math.max(
    0,
    ...(data?.features
      .map(({ properties }) => Date.parse(properties.expires))
      .filter((end) => end <= shownMs) ?? []),
  );
  const shapes = useMemo(
    () => ({
      type: 'FeatureCollection' as const,
      features: data?.features.filter(({ properties }) => isInForce(properties, lastEndMs)) ?? [],
    }),
    [data?.features, lastEndMs],
  );

  const agenciesDown = joinWithAnd(data?.unavailable ?? []);
  useEffect(() => {
    if (isError) setNotice('Alert zones are unavailable');
    else if (agenciesDown) setNotice(`Alerts from ${agenciesDown} are unavailable`);
    return () => setNotice(null);
  }, [isError, agenciesDown, setNotice]);

  const onPress = useCallback(
    (features: Feature[], at: Coordinates) =>
      showCallout(<Headlines alerts={alertsAmong(features)} at={at} />),
    [showCallout],
  );
  return <MapShapes id="alerts" data={shapes} layers={ZONE_LAYERS} depth="areas" onPress={onPress} />;
}
