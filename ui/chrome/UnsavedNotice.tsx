import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useApp } from '@/state/app';
import { isCacheKey, trimCache } from '@/state/cached-query';
import { space } from '@/theme/metrics';
import { Notice } from '@/ui/primitives/Notice';

/** Stays under every screen for as long as something that the user changed is not on the device. */
export function UnsavedNotice() {
  const app = useApp();
  const { bottom } = useSafeAreaInsets();
  const hasUnsaved = useStore(app.storage.unsaved, (keys) => !keys.every(isCacheKey));
  if (!hasUnsaved) return null;

  function makeRoomAndRetry() {
    trimCache(app, 0);
    app.storage.retryUnsaved();
  }
  return (
    <View style={{ padding: space.sm, paddingBottom: bottom + space.sm }}>
      <Notice
        tone="danger"
        message="Your latest changes are not saved, and will be lost when Petrel closes. Storage may be full."
        action={{ label: 'Save again', onPress: makeRoomAndRetry }}
      />
    </View>
  );
}
