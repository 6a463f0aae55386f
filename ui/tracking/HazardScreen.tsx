import { router } from 'expo-router';
import { BinocularsIcon } from 'phosphor-react-native/src/icons/Binoculars';
import type { ReactNode } from 'react';
import { isNotFound } from '@/core/api-error';
import { formatAge } from '@/core/format/time';
import { useNow } from '@/state/now';
import { useLastSeen, type Hazard } from '@/state/tracking';
import { useDataSetName } from '@/ui/chrome/DataSetBadge';
import { Button } from '@/ui/primitives/Button';
import { Screen } from '@/ui/primitives/Screen';
import { EmptyState, ErrorState, LoadingState } from '@/ui/primitives/States';
import { Text } from '@/ui/primitives/Text';
import type { FeedQuery } from './feed-status';
import { FeedContent } from './FeedContent';
import { TrackControls } from './TrackControls';

interface HazardScreenProps<Detail> {
  id: string;
  noun: 'Storm' | 'Fire';
  query: FeedQuery<Detail> & { error: unknown };
  titleOf(detail: Detail): string;
  children(detail: Detail): ReactNode;
}

/** The frame of a storm's or a fire's screen. A tracked one can be let go even when it cannot be loaded. */
export function HazardScreen<Detail extends Hazard & { checkedAt: string; credit: string }>({
  id,
  noun,
  query,
  titleOf,
  children,
}: HazardScreenProps<Detail>) {
  const nowMs = useNow();
  const dataSetName = useDataSetName();
  const lastSeen = useLastSeen(id);
  const isUnknown = isNotFound(query.error);
  const detail = isUnknown ? undefined : query.data;
  const updatedAt = (detail ?? lastSeen)?.updatedAt;
  const subtitle = [updatedAt && `Updated ${formatAge(Date.parse(updatedAt), nowMs)}`, dataSetName]
    .filter(Boolean)
    .join(' · ');
  const thing = noun.toLowerCase();

  if (detail) {
    return (
      <Screen title={titleOf(detail)} subtitle={subtitle} width="dashboard">
        <FeedContent subject={`${noun} reports`} query={query}>
          {() => children(detail)}
        </FeedContent>
        <Text variant="caption" align="center">
          Source: {detail.credit}
        </Text>
      </Screen>
    );
  }
  return (
    <Screen title={lastSeen?.name ?? noun} subtitle={subtitle}>
      {lastSeen && <TrackControls hazard={lastSeen} />}
      {isUnknown && (
        <EmptyState
          icon={BinocularsIcon}
          title={`This ${thing} isn’t listed`}
          message="Its agency no longer reports on it, or the link is wrong."
        >
          <Button kind="secondary" label="See what is active" onPress={() => router.replace('/search')} />
        </EmptyState>
      )}
      {!isUnknown && query.isError && (
        <ErrorState title={`This ${thing} couldn’t be loaded`} onRetry={query.refetch} />
      )}
      {!query.isError && <LoadingState label={`Loading the ${thing}`} />}
    </Screen>
  );
}
