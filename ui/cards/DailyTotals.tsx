import { View } from 'react-native';
import type { Outlook } from '@/core/cards/outlook';
import { useMeasuredWidth } from '@/ui/charts/Measured';
import { DayColumns } from './DayColumns';

/** How much falls on each day of the week. */
export function DailyTotals({ outlook }: { outlook: Outlook }) {
  const [width, onLayout] = useMeasuredWidth();
  return (
    <View onLayout={onLayout}>
      <DayColumns outlook={outlook} metrics={['precipMm']} width={width} leadHeight={64} />
    </View>
  );
}
