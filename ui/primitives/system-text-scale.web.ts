import { useSyncExternalStore } from 'react';

const DEFAULT_FONT_PX = 16;

const readScale = () => parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_PX;

/** No event tells of a new root font size, so this watches a box that is one rem wide. */
function subscribe(onChange: () => void) {
  const probe = document.body.appendChild(document.createElement('div'));
  probe.style.cssText = 'position:absolute;top:0;width:1rem;visibility:hidden';
  const observer = new ResizeObserver(onChange);
  observer.observe(probe);
  return () => {
    observer.disconnect();
    probe.remove();
  };
}

export const useSystemTextScale = (): number => useSyncExternalStore(subscribe, readScale);
