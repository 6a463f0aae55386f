import { View } from 'react-native';
import { CARD_GAP } from '@/theme/metrics';
import { Card } from '@/ui/primitives/Card';
import { Skeleton } from '@/ui/primitives/States';

export function ForecastSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading the forecast" style={{ gap: CARD_GAP }}>
      <Card>
        <Skeleton height={58} width={110} />
        <Skeleton height={20} width="45%" />
        <Skeleton height={16} width="70%" />
      </Card>
      {[110, 240].map((height) => (
        <Card key={height}>
          <Skeleton height={14} width={90} />
          <Skeleton height={height} />
        </Card>
      ))}
    </View>
  );
}
