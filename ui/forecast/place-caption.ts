import { formatTime } from '@/core/format/time';
import type { Place } from '@/core/places/place';
import { useApp } from '@/state/app';
import { useUnits } from '@/state/layout';
import { useLocation } from '@/state/location';
import { useNow } from '@/state/now';

/** The line under a place's name: where it is, and its time if that is not the phone's. */
export function usePlaceCaption({ name, region, country, timeZone, isCurrentLocation }: Place): string {
  const phoneZone = useApp().services.system.region().timeZone;
  const { fix } = useLocation();
  const units = useUnits();
  const nowMs = useNow();
  if (isCurrentLocation) return fix === 'lost' ? 'Last known location' : 'Current location';

  const time = formatTime(nowMs, timeZone, units);
  const area = region && region !== name ? region : country;
  return [area, time !== formatTime(nowMs, phoneZone, units) && time].filter(Boolean).join(' · ');
}
