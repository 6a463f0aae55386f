import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { ConfirmDialog } from '@/ui/primitives/ConfirmDialog';

/** Asks before unsaved changes are dropped, whether by a button, a swipe back or a closing tab. */
export function LeaveGuard({ when, message }: { when: boolean; message: string }) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setHeldAction(data.action));

  useEffect(() => {
    if (!when || Platform.OS !== 'web') return;
    const ask = (event: BeforeUnloadEvent) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [when]);

  return (
    <ConfirmDialog
      visible={heldAction !== null}
      title="Discard changes?"
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      destructive
      onCancel={() => setHeldAction(null)}
      onConfirm={() => {
        setHeldAction(null);
        if (heldAction) navigation.dispatch(heldAction);
      }}
    />
  );
}
