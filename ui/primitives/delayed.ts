import { startTransition, useEffect, useState } from 'react';

/** Follows a value once it has stood still for a while. What that redraws yields to the user's touch. */
export function useDelayed<T>(value: T, delayMs: number, initial: T = value): T {
  const [delayed, setDelayed] = useState(initial);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setDelayed(value)), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return delayed;
}
