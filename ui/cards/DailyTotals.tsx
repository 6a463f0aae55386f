import { View } from 'react-native';
import type { Outlook } from '@/core/cards/outlook';
import { useMeasuredWidth } from '@/ui/charts/Measured';
import { DayColumns } from './DayColumns';

const NARROWEST_CARD_BODY = 256;

/** How much falls on each day of the week. */
export function DailyTotals({ outlook }: { outlook: Outlook }) {
  const [width, onLayout] = useMeasuredWidth(NARROWEST_CARD_BODY);
  return (
    <View onLayout={onLayout}>
      <DayColumns outlook={outlook} metrics={['precipMm']} width={width} leadHeight={64} />
    </View>
  );
}
