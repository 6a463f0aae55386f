// SEED
import { useActivePlace } from '@/state/places';
import { AlertBanner } from '@/ui/alerts/AlertBanner';
import { Screen } from '@/ui/primitives/Screen';

export function ForecastScreen() {
  const place = useActivePlace();
  return <Screen title="Forecast">{place && <AlertBanner place={place} />}</Screen>;
}
