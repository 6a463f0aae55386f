import { startTransition, useEffect, useState } from 'react';

/**
 * False until a component has been painted, so that it can leave out what is not in sight. It waits two
 * frames, because a chart is measured in the first and drawn in the second.
 */
export function useIsPainted(): boolean {
  const [isPainted, setPainted] = useState(false);
  useEffect(() => {
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => startTransition(() => setPainted(true)));
    });
    return () => cancelAnimationFrame(frame);
  }, []);
  return isPainted;
}
