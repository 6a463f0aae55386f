import { kmBetween, type Coordinates } from '@/core/geo';
import { DUPLICATE_WITHIN_KM, MAX_SAVED_PLACES, type Place } from './place';

export type Refusal = { reason: 'duplicate'; existing: Place } | { reason: 'full' };

/** Less than this is the wobble of a position fix, not a journey. */
const MOVED_FROM_KM = 0.25;

export const hasMoved = (from: Coordinates, to: Coordinates): boolean => kmBetween(from, to) >= MOVED_FROM_KM;

/** The chosen place, or the first once that has been deleted. */
export const placeOrFirst = <T extends { id: string }>(
  places: readonly T[],
  id: string | null,
): T | undefined => places.find((place) => place.id === id) ?? places[0];

/** Why a position cannot be saved. The current location moves on, so it neither counts nor blocks. */
export function refusalToSave(places: readonly Place[], position: Coordinates): Refusal | null {
  const saved = places.filter((place) => !place.isCurrentLocation);
  const existing = saved.find((place) => kmBetween(place, position) <= DUPLICATE_WITHIN_KM);
  if (existing) return { reason: 'duplicate', existing };
  return saved.length >= MAX_SAVED_PLACES ? { reason: 'full' } : null;
}

export function explainRefusal(refusal: Refusal, name: string): string {
  if (refusal.reason === 'full')
    return `You can save up to ${MAX_SAVED_PLACES} places. Delete one to add ${name}.`;
  return refusal.existing.name === name
    ? `${name} is already saved.`
    : `${name} is within ${DUPLICATE_WITHIN_KM} km of ${refusal.existing.name}, which is already saved.`;
}

const renumbered = (places: Place[]): Place[] =>
  places.map((place, order) => (place.order === order ? place : { ...place, order }));

export const withoutPlace = (places: readonly Place[], id: string): Place[] =>
  renumbered(places.filter((place) => place.id !== id));

/** Adds, moves or replaces a place, so that it stands at its `order`. */
export function withPlace(places: readonly Place[], place: Place): Place[] {
  const others = places.filter(({ id }) => id !== place.id);
  others.splice(Math.max(0, place.order), 0, place);
  return renumbered(others);
}
