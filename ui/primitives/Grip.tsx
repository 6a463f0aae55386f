import { DotsSixVerticalIcon } from 'phosphor-react-native/src/icons/DotsSixVertical';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { TOUCH_TARGET } from '@/theme/metrics';
import { Icon } from './Icon';

/** What a row is dragged by. */
export function Grip(props: ViewProps) {
  return (
    <View style={styles.grip} {...props}>
      <Icon icon={DotsSixVerticalIcon} size={22} weight="bold" />
    </View>
  );
}

const styles = StyleSheet.create({
  grip: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
