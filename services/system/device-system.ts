import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openSettings, openURL } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, Platform } from 'react-native';
import { onNetworkChange } from './network';
import type { Region, System } from './system';

function readRegion(): Region {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    regionCode: locale.regionCode,
    temperatureUnit: locale.temperatureUnit,
    uses24HourClock: calendar.uses24hourClock,
    timeZone: calendar.timeZone ?? 'UTC',
  };
}

// Screens ask at every draw, and reading it is slow. It is changed outside the app.
let region: Region | undefined;
AppState.addEventListener('change', () => (region = undefined));

export const deviceSystem: System = {
  platform: Platform.select({ ios: 'ios', android: 'android', default: 'web' } as const),
  appVersion: Constants.expoConfig?.version ?? null,
  region: () => (region ??= readRegion()),
  newId: () => randomUUID(),
  openUrl: async (url) => void (await openURL(url)),
  openSettings: Platform.OS === 'web' ? null : openSettings,
  isInForeground: () => AppState.currentState !== 'background',
  onForegroundChange(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state !== 'background'));
    return () => subscription.remove();
  },
  onNetworkChange,
};
