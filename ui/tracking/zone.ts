import { useApp } from '@/state/app';
import { useActivePlace } from '@/state/places';

/** Storms and fires belong to no place, so their times are told on the active place's clock. */
export function useHomeZone(): string {
  const { system } = useApp().services;
  return useActivePlace()?.timeZone ?? system.region().timeZone;
}
