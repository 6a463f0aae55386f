import { useActivePlace, usePlaces } from '@/state/places';
import { NoPlaces } from './NoPlaces';
import { PlacePager } from './PlacePager';

export function ForecastScreen() {
  const places = usePlaces();
  const active = useActivePlace();
  if (!active) return <NoPlaces />;
  return <PlacePager places={places} activeIndex={places.findIndex(({ id }) => id === active.id)} />;
}
