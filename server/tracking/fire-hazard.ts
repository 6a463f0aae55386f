import type { FireChange } from '@/core/fires/status';
import { describeFire, EVACUATION_ADVICE, fireTitle } from '@/core/fires/words';
import { formatQuantity } from '@/core/format/quantity';
import { namePlaces, type RegisteredPlace } from '@/core/push/registration';
import { describeReach } from '@/core/tracking/words';
import type { Units } from '@/core/units/units';
import { isWithin, type ActiveFire } from '@/server/fires/active-fires';
import type { Hazard } from './hazard';

function wordReach(fire: ActiveFire, place: RegisteredPlace | undefined, units: Units): string {
  if (!place) return '';
  const reach = fire.reachFrom(place);
  const where = `${describeReach(reach, units)} of ${place.name}`;
  if (reach.measuredFrom === 'origin')
    return `Its origin is ${where}; no perimeter is mapped, so it may be nearer.`;
  return reach.distanceKm === 0
    ? `${place.name} is inside its mapped perimeter.`
    : `Its perimeter is ${where}.`;
}

export const wordNearness = (fire: ActiveFire, [nearest]: RegisteredPlace[], units: Units): string =>
  `${wordReach(fire, nearest, units)} ${describeFire(fire.incident, units)}. ${EVACUATION_ADVICE}`;

function headline({ incident }: ActiveFire, { grewFromAcres, passedPct }: FireChange, units: Units): string {
  if (grewFromAcres !== null)
    return incident.acres
      ? `has grown to ${formatQuantity('area', incident.acres, units).text}`
      : 'has grown';
  return passedPct === 100
    ? 'is contained'
    : `is ${Math.floor(incident.containedPct ?? passedPct ?? 0)}% contained`;
}

export function fireHazard(fire: ActiveFire): Hazard {
  const { id, incident, change } = fire;
  const title = fireTitle(incident);
  return {
    id,
    kind: 'fire',
    kmFrom: (place) => fire.reachFrom(place).distanceKm,
    isWithin: (km, place) => isWithin(fire, km, place),
    wordCrossing: (places, { units }) => ({
      title: `${title} is near ${namePlaces(places)}`,
      body: wordNearness(fire, places, units),
    }),
    change: change && {
      ...change,
      word(nearest, { units }) {
        const before =
          change.grewFromAcres && `It was ${formatQuantity('area', change.grewFromAcres, units).text}.`;
        const sentences = [`${describeFire(incident, units)}.`, before, wordReach(fire, nearest, units)];
        return {
          title: `${title} ${headline(fire, change, units)}`,
          body: sentences.filter(Boolean).join(' '),
        };
      },
    },
  };
}
