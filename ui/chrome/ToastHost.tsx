import { createAnimations } from '@tamagui/animations-reanimated';
import { createTamagui, TamaguiProvider } from '@tamagui/core';
import { toast, Toast, type ToastItemRenderProps } from '@tamagui/toast';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SECOND_MS } from '@/core/time';
import { GUTTER, MOTION_MS, space, TOUCH_TARGET } from '@/theme/metrics';
import { Button } from '@/ui/primitives/Button';
import { TAB_BAR } from '@/ui/primitives/layout';
import { Text } from '@/ui/primitives/Text';
import { useTheme } from '@/ui/primitives/theme';
import { waitingToasts, type ToastRequest } from '@/ui/primitives/toast';

const SHOWN_MS = { plain: 5 * SECOND_MS, withAction: 9 * SECOND_MS };
/** Clear of the tab bar and a screen's footer below, and of the map's buttons above. */
const OFFSET = {
  top: TOUCH_TARGET + space.xl,
  bottom: TAB_BAR.height + 2 * TAB_BAR.margin,
  left: 0,
  right: 0,
};

const config = createTamagui({
  animations: createAnimations({ quick: { type: 'timing', duration: MOTION_MS } }),
  themes: { light: {}, dark: {} },
});

function raise(waiting: ToastRequest[]) {
  if (waiting.length === 0) return;
  waitingToasts.setState([], true);
  for (const { message, id = message, action } of waiting) {
    AccessibilityInfo.announceForAccessibility(message);
    toast(message, {
      id,
      duration: action ? SHOWN_MS.withAction : SHOWN_MS.plain,
      data: { action },
    });
  }
}

function ToastCard({ toast: shown, index, handleClose }: ToastItemRenderProps) {
  const { palette, shadows } = useTheme();
  const { title } = shown;
  const action = shown.data?.action as ToastRequest['action'];
  function act() {
    handleClose();
    action?.onPress();
  }
  return (
    <Toast.Item toast={shown} index={index}>
      <View
        style={[
          styles.card,
          { backgroundColor: palette.chrome, borderColor: palette.hairline, boxShadow: shadows.floating },
        ]}
      >
        <Text variant="small" weight="semibold" tone="heading" maxScale={1.5} style={styles.message}>
          {typeof title === 'function' ? title() : title}
        </Text>
        {action && <Button small kind="secondary" label={action.label} onPress={act} />}
      </View>
    </Toast.Item>
  );
}

/** Tamagui adds the system's insets by itself only in a browser. */
function useOffset() {
  const { top, bottom } = useSafeAreaInsets();
  return Platform.OS === 'web'
    ? OFFSET
    : { ...OFFSET, top: OFFSET.top + top, bottom: OFFSET.bottom + bottom };
}

export function ToastHost() {
  const offset = useOffset();
  const { scheme } = useTheme();
  // The map's timeline stands where a toast usually does.
  const position = usePathname() === '/map' ? 'top-center' : 'bottom-center';
  useEffect(() => {
    raise(waitingToasts.getState());
    return waitingToasts.subscribe(raise);
  }, []);
  return (
    <TamaguiProvider config={config} defaultTheme={scheme}>
      <Toast position={position} visibleToasts={3}>
        <Toast.Viewport portalToRoot={false} offset={offset} role="region" label="Messages">
          <Toast.List renderItem={(item) => <ToastCard {...item} />} />
        </Toast.Viewport>
      </Toast>
    </TamaguiProvider>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    marginHorizontal: GUTTER,
    padding: 5,
    borderRadius: 28,
    borderWidth: 1,
  },
  message: { flex: 1, paddingHorizontal: 14, paddingVertical: space.xs },
});
