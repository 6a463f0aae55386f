import { StyleSheet, View } from 'react-native';
import { UNIT_CHOICES } from '@/core/units/choices';
import type { Units } from '@/core/units/units';
import { useApp } from '@/state/app';
import { saveLayout, useUnits } from '@/state/layout';
import { CARD_PADDING, space } from '@/theme/metrics';
import { Card, Divider } from '@/ui/primitives/Card';
import { ChoicePills } from '@/ui/primitives/ChoicePills';
import { Text } from '@/ui/primitives/Text';

/** A row of pills for each measure. A choice is saved at once, unless `onChange` takes it instead. */
export function UnitRows({ onChange }: { onChange?: (units: Units) => void }) {
  const app = useApp();
  const units = useUnits();
  const choose = onChange ?? ((chosen: Units) => saveLayout(app, { units: chosen }));
  return (
    <Card flush>
      {UNIT_CHOICES.map(({ name, title, options }, index) => (
        <View key={name}>
          {index > 0 && <Divider />}
          <View style={styles.row}>
            <Text weight="semibold" tone="heading">
              {title}
            </Text>
            <ChoicePills
              label={title}
              options={options}
              value={units[name]}
              onChange={(value) => choose({ ...units, [name]: value })}
            />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: space.md,
  },
});
