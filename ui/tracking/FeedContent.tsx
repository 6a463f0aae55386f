import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DASH } from '@/core/format/quantity';
import { CARD_PADDING, space } from '@/theme/metrics';
import { Tile } from '@/ui/cards/Summary';
import { Notice } from '@/ui/primitives/Notice';
import { Skeleton } from '@/ui/primitives/States';
import { Text } from '@/ui/primitives/Text';
import { useFeedWarning, type FeedQuery } from './feed-status';

interface FeedContentProps<Data> {
  /** Such as "Fire reports". */
  subject: string;
  query: FeedQuery<Data>;
  compact?: boolean;
  children(data: NonNullable<Data>): ReactNode;
}

/** What a feed says, under a warning when it is behind; the warning alone when it has said nothing. */
export function FeedContent<Data>({ subject, query, compact, children }: FeedContentProps<Data>) {
  const warning = useFeedWarning(subject, query);
  if (!query.data && !warning) return <Skeleton height={72} />;
  if (!query.data && compact) return <Tile value={DASH} note={warning ?? undefined} />;
  return (
    <>
      {warning && !compact && (
        <Notice tone="warning" message={warning} action={{ label: 'Try again', onPress: query.refetch }} />
      )}
      {query.data && children(query.data)}
      {warning && compact && (
        <Text variant="caption" tone="warning">
          May be outdated
        </Text>
      )}
    </>
  );
}

/** Rows at the foot of a padded card, running to its edges. */
export function CardRows({ children }: { children: ReactNode }) {
  return <View style={styles.rows}>{children}</View>;
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -CARD_PADDING, marginBottom: -space.sm } });
