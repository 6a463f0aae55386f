import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { QueryClientProvider } from '@tanstack/react-query';
import { useApp } from '@/state/app';
import { useAppearance } from '@/state/settings';
import { palettes, type Scheme } from '@/theme/palette';
import { NotificationRouter } from '@/ui/alerts/NotificationRouter';
import { ThemeProvider } from '@/ui/primitives/theme';
import { preloadAfterLaunch } from './preload';
import { Toasts } from './Toasts';
import { UnsavedNotice } from './UnsavedNotice';

/** The user's choice or the system's, which the keyboard, system dialogs and the window then share. */
function useScheme(): Scheme {
  const appearance = useAppearance();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  useEffect(() => {
    if (Platform.OS !== 'web')
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);
  useEffect(() => void setBackgroundColorAsync(palettes[scheme].page), [scheme]);
  return scheme;
}

/** What every screen stands in: the theme, the navigator, and what floats above it. */
export function AppFrame() {
  const { queries } = useApp();
  const scheme = useScheme();
  useEffect(() => preloadAfterLaunch(), []);
  return (
    <QueryClientProvider client={queries}>
      <ThemeProvider scheme={scheme}>
        <GestureHandlerRootView>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <Stack
            screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palettes[scheme].page } }}
          >
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="welcome" options={{ animation: 'none' }} />
            <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
          </Stack>
          <UnsavedNotice />
          <Toasts />
          <NotificationRouter />
        </GestureHandlerRootView>
      </ThemeProvider>
    </QueryClientProvider>
  );
}
