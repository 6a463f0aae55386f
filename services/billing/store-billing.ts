import { requireNativeModule } from 'expo';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import type { StoreModule } from '@/modules/store-billing/store-module';
import { deviceStorage } from '@/services/storage';
import type { Billing } from './billing';
import { billingOverStore } from './billing-over-store';

const STOREFRONTS = {
  ios: {
    storeName: 'the App Store',
    subscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
    licenceKey: '',
  },
  android: {
    storeName: 'Google Play',
    subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
    licenceKey: process.env.EXPO_PUBLIC_PLAY_LICENCE_KEY || null,
  },
};

export function createStoreBilling(): Billing {
  const { subscriptionsUrl, ...storefront } = STOREFRONTS[Platform.OS === 'ios' ? 'ios' : 'android'];
  return billingOverStore({
    ...storefront,
    store: requireNativeModule<StoreModule>('StoreBilling'),
    storage: deviceStorage,
    clock: Date,
    manage: async () => void (await openURL(subscriptionsUrl)),
  });
}
