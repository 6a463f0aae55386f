import { useDeferredValue } from 'react';

/** False for a component's first paint, which can then leave out what is not yet in sight. */
export const useIsPainted = (): boolean => useDeferredValue(true, false);
