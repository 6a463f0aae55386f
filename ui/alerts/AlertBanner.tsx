import { router } from 'expo-router';
import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { StyleSheet, View } from 'react-native';
import { alertPath, type Alert } from '@/core/alerts/alert';
import type { Place } from '@/core/places/place';
import { bannerRule } from '@/theme/alerts';
import { CARD_PADDING, space } from '@/theme/metrics';
import { Icon } from '@/ui/primitives/Icon';
import { Badge, Notice } from '@/ui/primitives/Notice';
import { Touchable } from '@/ui/primitives/Touchable';
import { useDelayed } from '@/ui/primitives/delayed';
import { AlertLine } from './AlertLine';
import { AlertHeadline, AlertSurface } from './AlertSurface';
import { useAlertCoverage } from './coverage';

/** Only a slow answer is mentioned, so that an ordinary opening does not shift the page. */
const SLOW_AFTER_MS = 1500;

/** Every alert in force, whatever the user's notification choices. It says so when it cannot tell. */
export function AlertBanner({ place }: { place: Place }) {
  const { alerts, state, lastChecked, times } = useAlertCoverage(place);
  const isSlow = useDelayed(state === 'loading', SLOW_AFTER_MS, false);
  const [worst, ...others] = alerts;
  const open = ({ id }: Alert) => router.push(alertPath(id, place.id));
  return (
    <>
      {worst && (
        <AlertSurface alert={worst} role="region" aria-label={`Alerts for ${place.name}`}>
          <Touchable onPress={() => open(worst)} style={styles.worst}>
            <AlertHeadline
              alert={worst}
              when={`${times.period(worst)} · ${worst.sender}`}
              trailing={<Icon icon={CaretRightIcon} size={15} weight="bold" tone="onBannerMuted" />}
            />
          </Touchable>
          {others.map((alert) => (
            <AlertLine
              key={alert.id}
              onBanner
              alert={alert}
              title={alert.event}
              when={times.period(alert)}
              onPress={() => open(alert)}
              style={styles.other}
            />
          ))}
        </AlertSurface>
      )}
      {state === 'loading' && isSlow && (
        <View style={styles.badge}>
          <Badge label="Checking for alerts…" />
        </View>
      )}
      {state === 'unavailable' && (
        <Notice
          tone="warning"
          message={`Alerts are unavailable${lastChecked ? `, last checked ${lastChecked}` : ''}. A warning could be missing.`}
        />
      )}
      {state === 'uncovered' && !worst && (
        <View style={styles.badge}>
          <Badge icon={BellSlashIcon} label="Petrel has no official alert feed here" />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  worst: { padding: CARD_PADDING },
  other: {
    marginHorizontal: CARD_PADDING,
    paddingVertical: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: bannerRule,
  },
  badge: { flexDirection: 'row' },
});
