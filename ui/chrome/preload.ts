import { SECOND_MS } from '@/core/time';
import { reorderCode } from '@/ui/primitives/ReorderList';
import { mapCode } from './MapTab';
import { toastCode } from './Toasts';

const LAUNCH_OVER_MS = 2 * SECOND_MS;

/** Fetches what the launch left out, so that it is there when the network is not. Returns how to call it off. */
export function preloadAfterLaunch(): () => void {
  const timer = setTimeout(
    () => [toastCode, reorderCode, mapCode].forEach(({ load }) => load()),
    LAUNCH_OVER_MS,
  );
  return () => clearTimeout(timer);
}
