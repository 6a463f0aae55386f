import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { radius, space } from '@/theme/metrics';
import { CONTROL_MAX_SCALE } from '@/theme/type';
import { Icon, type IconShape } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { Touchable } from './Touchable';

const TONES = {
  neutral: { ink: 'body', fill: 'well', icon: InfoIcon },
  info: { ink: 'accent', fill: 'accentWash', icon: InfoIcon },
  good: { ink: 'good', fill: 'goodWash', icon: CheckCircleIcon },
  warning: { ink: 'warning', fill: 'warningWash', icon: WarningIcon },
  danger: { ink: 'danger', fill: 'dangerWash', icon: WarningIcon },
} as const;

interface Toned {
  tone?: keyof typeof TONES;
  icon?: IconShape;
}

interface NoticeProps extends Toned {
  message: string;
  action?: { label: string; onPress(): unknown };
}

/** A sentence in the flow of a screen: a limit, a failure or a way forward. */
export function Notice({ message, action, tone = 'info', icon = TONES[tone].icon }: NoticeProps) {
  const { palette, isLargeText } = useTheme();
  // VoiceOver has no live regions.
  useEffect(() => {
    if (tone === 'danger' && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [tone, message]);
  const { ink, fill } = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor: palette[fill] }]}>
      {!isLargeText && <Icon icon={icon} tone={ink} weight="fill" />}
      <View style={styles.words}>
        <Text variant="small" role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite">
          {message}
        </Text>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="small" weight="bold" tone={ink}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

/** A word or two of status. */
export function Badge({ label, tone = 'neutral', icon }: Toned & { label: string }) {
  const { ink, fill } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: useTheme().palette[fill] }]}>
      {icon && <Icon icon={icon} size={13} tone={ink} weight="bold" />}
      <Text
        variant="caption"
        weight="semibold"
        tone={ink}
        maxScale={CONTROL_MAX_SCALE}
        style={styles.badgeLabel}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: 14, borderRadius: 18 },
  words: { flex: 1 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginTop: -space.xs,
    marginBottom: -space.md,
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.field,
  },
  badgeLabel: { flexShrink: 1 },
});
