import { useEffect } from 'react';
import { useStore } from 'zustand';
import { deferCode } from '@/ui/primitives/Deferred';
import { waitingToasts } from '@/ui/primitives/toast';

export const toastCode = deferCode(() => import('./ToastHost'));

export function Toasts() {
  const waiting = useStore(waitingToasts);
  const { module } = useStore(toastCode.state);
  useEffect(() => {
    if (waiting.length > 0) toastCode.load();
  }, [waiting]);
  return module && <module.ToastHost />;
}
