import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radius, space } from '@/theme/metrics';
import { AccentFill } from './Button';
import { haptics } from './haptics';
import { Icon, type IconShape } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface PillFace {
  label: string;
  /** What a screen reader says, where the label is a symbol. */
  spoken?: string;
  icon?: IconShape;
  /** Shows a lock. The press still arrives, for the caller to open the Paywall. */
  locked?: boolean;
}

export interface PillOption<Value> extends PillFace {
  value: Value;
}

interface PillProps extends PillFace, Pick<TouchableProps, 'style' | 'disabled'> {
  selected: boolean;
  onPress(): void;
  role?: 'radio' | 'checkbox';
}

/** On its own, one of several choices that can be on together. */
export function Pill({ label, spoken = label, icon, locked, selected, onPress, style, ...rest }: PillProps) {
  const { palette } = useTheme();
  const ink = selected ? 'onAccent' : 'heading';
  return (
    <Touchable
      role="checkbox"
      aria-checked={selected}
      aria-label={locked ? `${spoken}, Premium` : spoken}
      onPress={() => {
        haptics.tick();
        onPress();
      }}
      style={[styles.pill, { backgroundColor: selected ? palette.accentTo : palette.well }, style]}
      {...rest}
    >
      {selected && <AccentFill />}
      {icon && <Icon icon={icon} size={16} tone={ink} weight={selected ? 'fill' : 'regular'} />}
      <Text variant="small" weight="semibold" tone={ink} style={styles.label}>
        {label}
      </Text>
      {locked && <Icon icon={LockSimpleIcon} size={13} tone={ink} weight="fill" />}
    </Touchable>
  );
}

interface ChoicePillsProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly PillOption<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  /** `fill` shares the row's width; both it and `wrap` break onto more lines when the pills do not fit. */
  layout?: 'wrap' | 'fill' | 'scroll';
}

export function ChoicePills<Value extends string | number>({
  label,
  options,
  value: chosen,
  onChange,
  layout = 'wrap',
}: ChoicePillsProps<Value>) {
  const pills = (
    <View role="radiogroup" aria-label={label} style={[styles.row, layout !== 'scroll' && styles.wrapping]}>
      {options.map(({ value, ...face }) => (
        <Pill
          key={value}
          role="radio"
          selected={value === chosen}
          onPress={() => onChange(value)}
          style={layout === 'fill' && styles.filling}
          {...face}
        />
      ))}
    </View>
  );
  if (layout !== 'scroll') return pills;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      {pills}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  wrapping: { flexWrap: 'wrap', maxWidth: '100%' },
  scroller: { flexGrow: 0, flexShrink: 0 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  filling: { flexGrow: 1, paddingHorizontal: 10 },
  label: { flexShrink: 1 },
});
