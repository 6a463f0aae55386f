import { View } from 'react-native';
import type { SourceUse } from '@/core/forecast/snapshot';
import { formatAge } from '@/core/format/time';
import { Text } from '@/ui/primitives/Text';

/** Each source with its age, and the credit that its agency asks for. */
export function SourceList({ sources, nowMs }: { sources: SourceUse[]; nowMs: number }) {
  if (sources.length === 0) return <Text variant="small">No source covers this here right now.</Text>;
  return sources.map(({ id, name, issuedAt, credit }) => (
    <View key={id} accessible>
      <Text variant="small" weight="semibold" tone="heading">
        {name}
        <Text variant="small" tone="muted">{` · ${formatAge(Date.parse(issuedAt), nowMs)}`}</Text>
      </Text>
      <Text variant="caption">{credit}</Text>
    </View>
  ));
}
