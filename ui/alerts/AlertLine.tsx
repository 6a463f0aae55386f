import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { StyleSheet, View } from 'react-native';
import type { AlertSummary } from '@/core/alerts/alert';
import { space } from '@/theme/metrics';
import { Icon } from '@/ui/primitives/Icon';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';
import { Touchable, type TouchableProps } from '@/ui/primitives/Touchable';
import { SeverityMark } from './SeverityMark';
import { ratingOf } from './words';

interface Props extends Pick<TouchableProps, 'onPress' | 'style'> {
  alert: AlertSummary;
  title: string;
  when: string;
  onBanner?: boolean;
}

/** One alert in a list, which opens it. With large text the words take the whole width. */
export function AlertLine({ alert, title, when, onBanner, onPress, style }: Props) {
  const { isLargeText } = useTheme();
  const quiet = onBanner ? 'onBannerMuted' : 'muted';
  // Off the banner it floats on the map, where an agency's long headline has little room.
  const size = onBanner ? {} : ({ variant: 'small', maxScale: 1.4 } as const);
  return (
    <Touchable onPress={onPress} style={[styles.line, style]}>
      {!isLargeText && <SeverityMark severity={alert.severity} level={alert.level} size={26} />}
      <View style={styles.words}>
        <Text weight="semibold" tone={onBanner ? 'onBanner' : 'heading'} {...size}>
          {title}
        </Text>
        <Text variant="small" tone={quiet} {...size}>
          {ratingOf(alert)} · {when}
        </Text>
      </View>
      <Icon icon={CaretRightIcon} size={15} weight="bold" tone={quiet} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
