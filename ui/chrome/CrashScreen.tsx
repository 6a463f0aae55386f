import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { ScrollView, StyleSheet, useColorScheme } from 'react-native';
import { space } from '@/theme/metrics';
import { palettes } from '@/theme/palette';
import { Button } from '@/ui/primitives/Button';
import { EmptyState } from '@/ui/primitives/States';
import { ThemeProvider } from '@/ui/primitives/theme';

/** Needs no store and no navigator, since either may be what failed. */
export function CrashScreen({ retry }: { retry(): unknown }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeProvider scheme={scheme}>
      <ScrollView style={{ backgroundColor: palettes[scheme].page }} contentContainerStyle={styles.content}>
        <EmptyState
          icon={WarningIcon}
          title="Something went wrong"
          message="Your places and settings are safe. If this happens again, close Petrel and reopen it."
        >
          <Button label="Try again" onPress={() => retry()} />
        </EmptyState>
      </ScrollView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: space.xl } });
