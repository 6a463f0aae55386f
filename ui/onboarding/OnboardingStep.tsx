import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { GUTTER, space } from '@/theme/metrics';
import { Button } from '@/ui/primitives/Button';
import { Icon, type IconShape } from '@/ui/primitives/Icon';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';

/** On a shorter screen the words are set tighter, so that all are in view beside the buttons. */
const ROOMY_FROM = 640;

interface OnboardingStepProps {
  picture: ReactNode;
  label: string;
  title: string;
  points: { icon: IconShape; text: string }[];
  askLabel: string;
  /** Raises the system's question, and resolves on any answer. */
  onAsk(): Promise<unknown>;
  onDone(): void;
}

/** Says why a permission is wanted before the system asks for it. */
export function OnboardingStep({
  picture,
  label,
  title,
  points,
  askLabel,
  onAsk,
  onDone,
}: OnboardingStepProps) {
  const { isLargeText } = useTheme();
  const isShort = useWindowDimensions().height < ROOMY_FROM;
  const [isAsking, setAsking] = useState(false);
  function ask() {
    setAsking(true);
    void onAsk().finally(onDone);
  }
  return (
    <SafeAreaView style={styles.page}>
      <View style={styles.column}>
        <ScrollView tabIndex={0} contentContainerStyle={[styles.content, isShort && styles.tight]}>
          {picture}
          <View style={[styles.words, isShort && styles.tight]}>
            <View style={styles.heading}>
              <Text variant="label" tone="accent">
                {label}
              </Text>
              <Text variant="title" role="heading">
                {title}
              </Text>
            </View>
            {points.map(({ icon, text }) => (
              <View key={text} style={styles.point}>
                {!isLargeText && <Icon icon={icon} size={22} tone="accent" />}
                <Text variant={isShort ? 'small' : 'body'} style={styles.pointText}>
                  {text}
                </Text>
              </View>
            ))}
          </View>
        </ScrollView>
        <View style={styles.buttons}>
          <Button label={askLabel} busy={isAsking} onPress={ask} />
          <Button label="Not now" kind="plain" onPress={onDone} />
        </View>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  column: { flex: 1, width: '100%', maxWidth: 480, maxHeight: 900 },
  content: { flexGrow: 1, gap: space.xl, padding: GUTTER },
  words: { gap: space.lg, paddingHorizontal: space.sm },
  tight: { gap: space.md, paddingBottom: 0 },
  heading: { gap: 6 },
  point: { flexDirection: 'row', gap: 14 },
  pointText: { flex: 1 },
  buttons: { paddingHorizontal: space.xl, paddingVertical: space.sm },
});
