import { router } from 'expo-router';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Animated, { type AnimatedRef } from 'react-native-reanimated';
import { CARD_GAP, contentWidth, GUTTER, space } from '@/theme/metrics';
import { IconButton } from './Button';
import { UnderTabBar, useScreenInsets } from './layout';
import { Text } from './Text';
import { useTheme } from './theme';

/** A screen that was opened by a link has nothing behind it, and leads to Forecast. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** A tab has no way back; any other screen has "Back" unless it asks for "Close". */
  leave?: 'back' | 'close';
  onLeave?: () => void;
  /** At the end of the header. */
  action?: ReactNode;
  /** Stays under the header while the content scrolls. */
  pinned?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls by itself, such as a FlatList. */
  scroll?: boolean;
  scrollRef?: AnimatedRef<Animated.ScrollView>;
  width?: keyof typeof contentWidth;
  children: ReactNode;
}

/** A page: its header, and content that scrolls clear of the bars and the keyboard, a card's gap apart. */
export function Screen({
  title,
  subtitle,
  leave = 'back',
  onLeave = goBack,
  action,
  pinned,
  footer,
  scroll = true,
  scrollRef,
  width = 'reading',
  children,
}: ScreenProps) {
  const { palette } = useTheme();
  const insets = useScreenInsets();
  const isTab = use(UnderTabBar);
  const column = [styles.column, { maxWidth: contentWidth[width] }];
  const bottomInset = footer ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.fill,
        {
          backgroundColor: palette.page,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View style={[column, styles.header]}>
        {!isTab && (
          <IconButton
            label={leave === 'back' ? 'Back' : 'Close'}
            icon={leave === 'back' ? CaretLeftIcon : XIcon}
            onPress={() => onLeave()}
          />
        )}
        <View style={styles.fill}>
          <Text variant={isTab ? 'title' : 'value'} maxScale={1.3} role="heading" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" tone="muted" maxScale={1.3} numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {action}
      </View>
      {pinned ? <View style={[column, styles.pinned]}>{pinned}</View> : null}
      {scroll ? (
        <Animated.ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[column, styles.content, { paddingBottom: bottomInset + space.xl }]}
        >
          {children}
        </Animated.ScrollView>
      ) : (
        <View style={[column, styles.content, styles.fill, { paddingBottom: bottomInset }]}>{children}</View>
      )}
      {footer ? (
        <View
          style={[styles.footer, { borderColor: palette.hairline, paddingBottom: insets.bottom + space.md }]}
        >
          <View style={[column, styles.footerContent]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: GUTTER },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 64,
    paddingVertical: space.sm,
  },
  pinned: { gap: space.sm, paddingBottom: space.sm },
  content: { flexGrow: 1, gap: CARD_GAP, paddingTop: space.xs },
  footer: { borderTopWidth: StyleSheet.hairlineWidth, paddingTop: space.md },
  footerContent: { gap: space.sm },
});
