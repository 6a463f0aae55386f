import { View } from 'react-native';
import type { SourceUse } from '@/core/forecast/snapshot';
import { formatAge } from '@/core/format/time';
import { Text } from '@/ui/primitives/Text';

/** Each source with its age, over the credit that its agency asks for. */
export function SourceList({ sources, nowMs }: { sources: SourceUse[]; nowMs: number }) {
  if (sources.length === 0) return <Text variant="small">No source covers this here right now.</Text>;
  return [...new Set(sources.map(({ credit }) => credit))].map((credit) => (
    <View key={credit} accessible>
      {sources
        .filter((source) => source.credit === credit)
        .map(({ id, name, issuedAt }) => (
          <Text key={id} variant="small" weight="semibold" tone="heading">
            {name}
            <Text variant="small" tone="muted">{` · ${formatAge(Date.parse(issuedAt), nowMs)}`}</Text>
          </Text>
        ))}
      <Text variant="caption">{credit}</Text>
    </View>
  ));
}
