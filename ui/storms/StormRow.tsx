import type { StormSummary } from '@/core/storms/storm';
import { stormTitle, type Rank } from '@/core/storms/strength';
import { describeStrength, rankMark } from '@/core/storms/words';
import { useUnits } from '@/state/layout';
import { stormColors } from '@/theme/hazards';
import { Row } from '@/ui/primitives/Row';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';
import { Disc } from '@/ui/tracking/Disc';
import { openHazard } from '@/ui/tracking/links';

export function StormDisc({ rank, large }: { rank: Rank; large?: boolean }) {
  const { fill, ink } = stormColors(rank);
  return (
    <Disc color={fill} large={large}>
      <Text variant={large ? 'title' : 'heading'} weight="extrabold" maxScale={1} style={{ color: ink }}>
        {rankMark(rank)}
      </Text>
    </Disc>
  );
}

export function StormRow({ storm, note }: { storm: StormSummary; note?: string }) {
  const units = useUnits();
  return (
    <Row
      title={stormTitle(storm)}
      detail={[describeStrength(storm, units), note].filter(Boolean).join('\n')}
      leading={!useTheme().isLargeText && <StormDisc rank={storm} />}
      onPress={() => openHazard('hurricane', storm.id)}
    />
  );
}
