import { not, sql } from 'drizzle-orm';
import { kmBetween, type Coordinates } from '@/core/geo';
import type { PositionName } from '@/core/search';
import type { Database } from '@/server/db/connection';
import { timeZoneAt } from '@/server/time/zones';
import { describeArea } from './areas';
import { towns } from './tables';
import { writePosition } from './typed-coordinates';

export interface NearbyTown extends Coordinates {
  name: string;
  /** GeoNames' country and region, such as US.CO. */
  area: string;
  /** ISO 3166, such as US. */
  countryCode: string;
  elevationM: number | null;
  distanceKm: number;
}

const CANDIDATES = 16;
const NAMES_WITHIN_KM = 80;

export function createNearbyTowns(db: Pick<Database, 'select'>) {
  const closest = db
    .select()
    .from(towns)
    .where(not(towns.isNeighbourhood))
    .orderBy(
      sql`point(${towns.lon}, ${towns.lat}) <-> point(${sql.placeholder('lon')}, ${sql.placeholder('lat')})`,
    )
    .limit(CANDIDATES)
    .prepare('closest_towns');

  async function townsAround(point: Coordinates) {
    const found = await closest.execute({ lat: point.lat, lon: point.lon });
    return found.map((town) => ({
      ...town,
      countryCode: town.area.slice(0, 2),
      distanceKm: kmBetween(point, town),
    }));
  }

  return {
    async nearestTown(point: Coordinates): Promise<NearbyTown | null> {
      return (await townsAround(point)).sort((a, b) => a.distanceKm - b.distanceKm)[0] ?? null;
    },

    async nameOf(point: Coordinates): Promise<PositionName> {
      // A city reaches further from its centre than a village does.
      const remoteness = (town: { distanceKm: number; population: number }) =>
        town.distanceKm / (town.population + 500) ** 0.25;
      const candidates = (await townsAround(point))
        .filter(({ distanceKm }) => distanceKm <= NAMES_WITHIN_KM)
        .sort((a, b) => remoteness(a) - remoteness(b));
      // Time zones end at borders, so this keeps El Paso from being called Ciudad Juárez.
      const timeZone = timeZoneAt(point);
      const town = candidates.find((candidate) => timeZoneAt(candidate) === timeZone) ?? candidates[0];
      const name = town
        ? { name: town.name, ...describeArea(town.area) }
        : { name: writePosition(point), region: null, country: null };
      return { ...name, timeZone };
    },
  };
}
