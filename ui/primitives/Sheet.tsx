import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_PADDING, space } from '@/theme/metrics';
import { IconButton } from './Button';
import { Card } from './Card';
import { useIsWide } from './layout';
import { ModalLayer } from './ModalLayer';
import { Text } from './Text';
import { useTheme } from './theme';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A card over the dimmed screen: within the thumb's reach on a phone, centred on a wide screen. */
export function Sheet({ visible, title, onClose, children }: SheetProps) {
  const { palette } = useTheme();
  const insets = useSafeAreaInsets();
  const justifyContent = useIsWide() ? 'center' : 'flex-end';
  return (
    <ModalLayer visible={visible} label={title} onClose={onClose}>
      <View
        style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <KeyboardAvoidingView behavior="padding" style={[styles.stage, { justifyContent }]}>
        <Card
          flush
          style={[styles.card, { marginTop: insets.top + space.xl, marginBottom: insets.bottom + space.md }]}
        >
          <View style={styles.header}>
            <Text variant="value" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton label="Close" icon={XIcon} onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </Card>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', paddingHorizontal: space.md, pointerEvents: 'box-none' },
  card: { width: '100%', maxWidth: 460, flexShrink: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: CARD_PADDING,
    paddingBottom: space.sm,
  },
  title: { flex: 1 },
  content: { gap: space.md, padding: CARD_PADDING, paddingTop: 0 },
});
