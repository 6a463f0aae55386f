// SEED
import type { Place } from '@/core/places/place';

export function AlertBanner(_props: { place: Place }) {
  return null;
}
