import type { Coordinates } from '@/core/geo';
import type { RegisteredPlace } from '@/core/push/registration';
import type { HazardKind } from '@/core/tracking/tracked-item';
import type { Device } from '@/server/push/directory';

export interface Wording {
  title: string;
  body: string;
}

/** An active storm or fire, as the tracking rules see it. */
export interface Hazard {
  id: string;
  kind: HazardKind;
  /** To its forecast track, or to its perimeter. */
  kmFrom(place: Coordinates): number;
  isWithin(km: number, place: Coordinates): boolean;
  /** The places come nearest first. */
  wordCrossing(places: RegisteredPlace[], device: Device): Wording;
  change: {
    count: number;
    atMs: number;
    word(nearest: RegisteredPlace | undefined, device: Device): Wording;
  } | null;
}

export const nearestFirst = (places: RegisteredPlace[], kmFrom: Hazard['kmFrom']): RegisteredPlace[] =>
  places.length < 2
    ? places
    : places
        .map((place) => ({ place, km: kmFrom(place) }))
        .sort((a, b) => a.km - b.km)
        .map(({ place }) => place);
