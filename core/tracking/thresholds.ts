import { formatQuantity } from '@/core/format/quantity';
import { roundTo } from '@/core/numbers';
import { fromDisplay } from '@/core/units/quantities';
import type { Units } from '@/core/units/units';
import { DEFAULT_THRESHOLD_KM, type TrackedItem } from './tracked-item';

const ROUND_DISTANCES = {
  fire: { km: [10, 50, 100], mi: [5, 30, 60] },
  hurricane: { km: [100, 300, 500], mi: [50, 200, 300] },
};

/** Round distances in the user's unit, with the default and the item's own among them. */
export function thresholdChoices({ kind, thresholdKm }: TrackedItem, units: Units) {
  const round = ROUND_DISTANCES[kind][units.distance].map((shown) =>
    roundTo(fromDisplay('distance', shown, units), 1),
  );
  const labelOf = (km: number) => formatQuantity('distance', km, units).text.replace('.0', '');
  const byLabel = new Map([...round, DEFAULT_THRESHOLD_KM[kind], thresholdKm].map((km) => [labelOf(km), km]));
  return [...byLabel].map(([label, value]) => ({ label, value })).sort((a, b) => a.value - b.value);
}
