import { useSegments } from 'expo-router';
import { useState } from 'react';
import { FIRST_VISIT, nextVisit } from '@/core/timeline/visit';
import { useNow } from '@/state/now';

/** Goes up each time that the Map is opened afresh. */
export function useVisitCount(isInFront: boolean): number {
  const [group, tab]: string[] = useSegments();
  const elsewhere = group === '(tabs)' && tab !== 'map' ? 'another-tab' : 'aside';
  const [last, setLast] = useState(FIRST_VISIT);
  const visit = nextVisit(last, isInFront ? 'map' : elsewhere, useNow());
  if (visit !== last) setLast(visit);
  return visit.count;
}

/** State that goes back to null with each visit. */
export function useVisitState<Value>(visitCount: number) {
  const [value, setValue] = useState<Value | null>(null);
  const [lastCount, setLastCount] = useState(visitCount);
  if (visitCount === lastCount) return [value, setValue] as const;
  setLastCount(visitCount);
  setValue(null);
  return [null, setValue] as const;
}
