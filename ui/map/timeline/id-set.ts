import { useCallback, useState } from 'react';

/** A set of ids, and a steady function that puts one in or takes it out. */
export function useIdSet() {
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  const mark = useCallback((id: string, isMember: boolean) => {
    setIds((before) => new Set(isMember ? [...before, id] : [...before].filter((other) => other !== id)));
  }, []);
  return [ids, mark] as const;
}
