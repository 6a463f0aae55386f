import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { StyleSheet, View } from 'react-native';
import { isOutdated } from '@/core/forecast/freshness';
import type { ForecastSnapshot } from '@/core/forecast/snapshot';
import { formatMoment } from '@/core/format/time';
import { joinWithAnd } from '@/core/format/words';
import type { Place } from '@/core/places/place';
import { useUnits } from '@/state/layout';
import { useNow } from '@/state/now';
import { space } from '@/theme/metrics';
import { openSources } from '@/ui/detail/links';
import { Button } from '@/ui/primitives/Button';
import { Badge } from '@/ui/primitives/Notice';
import { Text } from '@/ui/primitives/Text';

const NAMED_SOURCES = 2;

interface FreshnessProps {
  snapshot: ForecastSnapshot;
  isOffline: boolean;
}

/** By the place's clock, like every other time on the page. */
function UpdatedAt({ snapshot }: Pick<FreshnessProps, 'snapshot'>) {
  const moment = formatMoment(Date.parse(snapshot.fetchedAt), useNow(), snapshot.timeZone, useUnits());
  return (
    <Text variant="small" weight="semibold" tone="muted">
      Updated {moment}
    </Text>
  );
}

/** When the data's age matters, it moves from the foot of the page to its top. */
export function FreshnessBadges({ snapshot, isOffline }: FreshnessProps) {
  const outdated = isOutdated(snapshot, useNow());
  if (!isOffline && !outdated) return null;
  return (
    <View role="status" style={styles.badges}>
      {isOffline && <Badge label="Offline" icon={CloudSlashIcon} />}
      {outdated && <Badge label="Data may be outdated" tone="warning" icon={WarningIcon} />}
      <UpdatedAt snapshot={snapshot} />
    </View>
  );
}

interface PageFooterProps extends FreshnessProps {
  place: Place;
  refreshing: boolean;
  onRefresh(): void;
}

export function PageFooter({ place, snapshot, isOffline, refreshing, onRefresh }: PageFooterProps) {
  const outdated = isOutdated(snapshot, useNow());
  const names = [...new Set(snapshot.sources.map(({ name }) => name))];
  const unnamed = names.length - NAMED_SOURCES;
  const sources = unnamed > 1 ? [...names.slice(0, NAMED_SOURCES), `${unnamed} more sources`] : names;
  return (
    <View style={styles.footer}>
      {!isOffline && !outdated && <UpdatedAt snapshot={snapshot} />}
      <Text variant="caption" align="center">
        From {joinWithAnd(sources)}
      </Text>
      <View style={[styles.badges, styles.actions]}>
        <Button
          small
          kind="plain"
          label="Refresh"
          icon={ArrowClockwiseIcon}
          busy={refreshing}
          onPress={onRefresh}
        />
        <Button small kind="plain" label="Sources" icon={InfoIcon} onPress={() => openSources(place)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  actions: { justifyContent: 'center' },
  footer: { alignItems: 'center', gap: space.xs, paddingTop: space.sm, paddingHorizontal: space.lg },
});
