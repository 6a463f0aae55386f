import { StyleSheet, View } from 'react-native';
import { MAP_FIELDS, type FieldId } from '@/core/map/layers';
import { space, TOUCH_TARGET } from '@/theme/metrics';
import { useDataSetName } from '@/ui/chrome/DataSetBadge';
import { Glass } from '@/ui/primitives/Glass';
import { Icon } from '@/ui/primitives/Icon';
import { Text } from '@/ui/primitives/Text';
import { LAYER_ICONS } from './layer-icons';

/** Names the field on the map, and says so when its weather is not real. */
export function LayerTitle({ field }: { field: FieldId }) {
  const dataSet = useDataSetName();
  return (
    <Glass style={styles.title}>
      <Icon icon={LAYER_ICONS[field]} tone="accent" weight="fill" />
      <View>
        <Text variant={dataSet ? 'small' : 'body'} weight="bold" tone="heading" role="heading" maxScale={1.4}>
          {MAP_FIELDS[field].title}
        </Text>
        {dataSet && (
          <Text variant="caption" weight="semibold" tone="warning" maxScale={1.3} style={styles.dataSet}>
            {dataSet}
          </Text>
        )}
      </View>
    </Glass>
  );
}

const styles = StyleSheet.create({
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    paddingLeft: space.md,
    paddingRight: space.lg,
    paddingVertical: space.xs,
    pointerEvents: 'none',
  },
  dataSet: { marginTop: -2 },
});
