import { useRef } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GUTTER } from '@/theme/metrics';
import { useIsWide } from '@/ui/primitives/layout';
import { Pill, ChoicePills, type PillOption } from '@/ui/primitives/ChoicePills';
import { useTheme } from '@/ui/primitives/theme';

/** How far from the edge the chosen pill may start: in view even on a small phone. */
const LEAD_IN = 140;

interface PillStripProps<Value> {
  label: string;
  options: PillOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** Pills that run from edge to edge, and open with the chosen one in view. A wide screen shows them all. */
export function PillStrip<Value extends string>(props: PillStripProps<Value>) {
  const { label, options, value: chosen, onChange } = props;
  const { isLargeText } = useTheme();
  const scroller = useRef<ScrollView>(null);
  if (useIsWide()) return <ChoicePills {...props} />;

  const reveal = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    scroller.current?.scrollTo({
      x: Math.max(0, layout.x - (isLargeText ? GUTTER : LEAD_IN)),
      animated: false,
    });
  return (
    <ScrollView ref={scroller} horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
      <View role="radiogroup" aria-label={label} style={styles.pills}>
        {options.map(({ value, ...face }) => (
          <View key={value} onLayout={(event) => value === chosen && reveal(event)}>
            <Pill role="radio" selected={value === chosen} onPress={() => onChange(value)} {...face} />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  pills: { flexDirection: 'row', gap: 6, paddingHorizontal: GUTTER },
});
