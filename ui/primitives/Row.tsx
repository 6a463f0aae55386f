import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_PADDING, space } from '@/theme/metrics';
import { Card } from './Card';
import { haptics } from './haptics';
import { Icon, type IconShape } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { switchBehaviour, ToggleTrack, type Toggling } from './Toggle';
import { Touchable, type TouchableProps } from './Touchable';

interface RowGroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A card of rows, with a label above and a note below. */
export function RowGroup({ title, footer, children }: RowGroupProps) {
  return (
    <View style={styles.group}>
      {title ? (
        <Text variant="label" role="heading" aria-level={2} style={styles.groupTitle}>
          {title}
        </Text>
      ) : null}
      <Card flush>
        <View style={styles.rows}>{children}</View>
      </Card>
      {footer ? (
        <Text variant="caption" style={styles.groupFooter}>
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

/** A long word still fits beside a switch on a small phone. */
const ROW_MAX_SCALE = 1.8;

interface RowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-label' | 'disabled'> {
  title: string;
  detail?: string;
  /** The present setting, at the row's end. */
  value?: string;
  icon?: IconShape;
  leading?: ReactNode;
  /** Replaces the caret. If the row has `onPress`, this must not be a control. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Drawn under the words, such as a ChoicePills. */
  children?: ReactNode;
}

export function Row({
  title,
  detail,
  value,
  icon,
  leading,
  trailing,
  onPress,
  children,
  ...control
}: RowProps) {
  const { palette, isLargeText } = useTheme();
  const frame = [styles.row, { borderColor: palette.hairline }];
  const content = (
    <>
      <View style={styles.line}>
        {leading}
        {icon && !isLargeText && <Icon icon={icon} size={22} tone="accent" />}
        <View style={styles.words}>
          <View style={styles.titleAndValue}>
            <Text weight="semibold" tone="heading" maxScale={ROW_MAX_SCALE} style={styles.shrinking}>
              {title}
            </Text>
            {value ? (
              <Text tone="muted" maxScale={ROW_MAX_SCALE} style={styles.shrinking}>
                {value}
              </Text>
            ) : null}
          </View>
          {detail ? (
            <Text variant="small" tone="muted">
              {detail}
            </Text>
          ) : null}
        </View>
        {trailing ?? (onPress && <Icon icon={CaretRightIcon} size={15} weight="bold" />)}
      </View>
      {children}
    </>
  );
  if (!onPress) return <View style={frame}>{content}</View>;
  return (
    <Touchable
      onPress={onPress}
      style={frame}
      pressedStyle={{ backgroundColor: palette.pressed }}
      {...control}
    >
      {content}
    </Touchable>
  );
}

type RowWords = Pick<RowProps, 'title' | 'detail' | 'icon' | 'leading' | 'disabled'>;

/** The whole row is the switch. */
export function ToggleRow({ value, onChange, ...row }: RowWords & Toggling) {
  return <Row {...row} {...switchBehaviour({ value, onChange })} trailing={<ToggleTrack value={value} />} />;
}

/** One of a list of choices, ticked when chosen. */
export function ChoiceRow({ selected, onPress, ...row }: RowWords & { selected: boolean; onPress(): void }) {
  return (
    <Row
      {...row}
      role="radio"
      aria-checked={selected}
      onPress={() => {
        haptics.tick();
        onPress();
      }}
      trailing={selected && <Icon icon={CheckIcon} tone="accent" weight="bold" />}
    />
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  groupTitle: { paddingHorizontal: CARD_PADDING, paddingTop: space.sm },
  groupFooter: { paddingHorizontal: CARD_PADDING },
  // Every row has a line above it, and the card's edge hides the first.
  rows: { marginTop: -StyleSheet.hairlineWidth },
  row: {
    minHeight: 56,
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: 2 },
  titleAndValue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  shrinking: { flexShrink: 1, minWidth: 0 },
});
