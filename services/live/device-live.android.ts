import { requireNativeModule } from 'expo';
import type { OngoingModule } from '@/modules/ongoing-notification/ongoing-module';
import { ongoingContent } from '@/targets/android/ongoing-content';
import type { LiveService } from './live';

export function createDeviceLive(): LiveService {
  const notification = requireNativeModule<OngoingModule>('OngoingNotification');
  return {
    isShowing: () => notification.isShowing(),
    show: async (content) => notification.show(ongoingContent(content)),
    end: async () => notification.remove(),
    // The server reaches it by the device's ordinary push token.
    onTokens: () => {},
  };
}
