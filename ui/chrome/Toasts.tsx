import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { SECOND_MS } from '@/core/time';
import { useDelayed } from '@/ui/primitives/delayed';
import { waitingToasts } from '@/ui/primitives/toast';

const PRELOAD_AFTER_MS = 3 * SECOND_MS;

/** Keeps the toast library out of the launch. As a query, a load that fails offline is tried again later. */
export function Toasts() {
  const isWanted = useStore(waitingToasts, (waiting) => waiting.length > 0);
  const isLaunchOver = useDelayed(true, PRELOAD_AFTER_MS, false);
  const { data: loaded } = useQuery({
    queryKey: ['toast-host'],
    queryFn: () => import('./ToastHost'),
    enabled: isWanted || isLaunchOver,
    staleTime: Infinity,
    structuralSharing: false,
  });
  return loaded ? <loaded.ToastHost /> : null;
}
