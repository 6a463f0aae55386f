import { StyleSheet } from 'react-native';
import { radius, TOUCH_TARGET } from '@/theme/metrics';
import { Button } from '@/ui/primitives/Button';
import { Glass } from '@/ui/primitives/Glass';
import { Icon, type IconShape } from '@/ui/primitives/Icon';
import { Text } from '@/ui/primitives/Text';

interface MapNoticeProps {
  icon: IconShape;
  message: string;
  onRetry?(): unknown;
}

/** Says what the map is not showing, so that an empty map never passes for calm weather. */
export function MapNotice({ icon, message, onRetry }: MapNoticeProps) {
  return (
    <Glass style={styles.notice}>
      <Icon icon={icon} weight="bold" />
      <Text
        variant="small"
        weight="medium"
        role="status"
        aria-live="polite"
        maxScale={1.4}
        style={styles.words}
      >
        {message}
      </Text>
      {onRetry && <Button small kind="secondary" label="Retry" onPress={() => onRetry()} />}
    </Glass>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
  words: { flex: 1 },
});
