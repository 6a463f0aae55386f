import { formatQuantity } from '@/core/format/quantity';
import { namePlaces, type RegisteredPlace } from '@/core/push/registration';
import { describeRank, stormTitle, type Rank } from '@/core/storms/strength';
import { closestApproach } from '@/core/storms/track';
import { formatStormWind, formatTrackTime } from '@/core/storms/words';
import type { Device } from '@/server/push/directory';
import { minutesEastIn, zoneLetters } from '@/server/push/phone-zone';
import type { StormRecord } from '@/server/storms/tables';
import type { Hazard } from './hazard';

const inSentence = (rank: Rank) => (rank.category ? describeRank(rank) : describeRank(rank).toLowerCase());

export function stormHazard({ storm, rank, change }: StormRecord): Hazard {
  const approachTo = closestApproach(storm);

  function wordApproach(place: RegisteredPlace | undefined, { units, timeZone }: Device): string {
    if (!place) return '';
    const { distanceKm, timeMs } = approachTo(place);
    const distance = `${formatQuantity('distance', distanceKm, units).text} from ${place.name}`;
    if (timeMs <= Date.parse(storm.updatedAt)) return ` Its center is ${distance}.`;
    const when = formatTrackTime(timeMs, minutesEastIn(timeZone, timeMs), units);
    return ` Its center is forecast to pass ${distance} around ${when} ${zoneLetters(timeZone, timeMs)}.`;
  }

  return {
    id: storm.id,
    kind: 'hurricane',
    kmFrom: (place) => approachTo(place).distanceKm,
    isWithin: (km, place) => approachTo(place).distanceKm <= km,
    wordCrossing: (places, device) => ({
      title: `${stormTitle(storm)} may pass near ${namePlaces(places)}`,
      body: `${describeRank(storm)}.${wordApproach(places[0], device)} Wind, rain and surge reach far beyond the center.`,
    }),
    change: change && {
      ...change,
      word(nearest, device) {
        const wind = formatStormWind(storm, device.units).text;
        const winds = storm.windKph === null ? '' : ` Winds are now ${wind}.`;
        return {
          title: `${storm.name} is now a ${inSentence(rank ?? storm)}`,
          body: `It was a ${inSentence(change.from)}.${winds}${wordApproach(nearest, device)}`,
        };
      },
    },
  };
}
