import { stations, type Station } from '@neaps/tide-database';
import { capitalize } from '@/core/format/words';
import { roundTo } from '@/core/numbers';
import type { Harmonics, ListedStation } from '@/server/tides/source';

function harmonicsOf(station: Station): Harmonics | null {
  const { chart_datum: datum = '', datums, offsets } = station;
  const [meanLevel, datumLevel] = [datums.MSL, datums[datum]];
  const constituents = station.harmonic_constituents.filter(({ amplitude }) => amplitude > 0);
  if (meanLevel === undefined || datumLevel === undefined || constituents.length === 0) return null;
  return {
    constituents: constituents.map(({ name, amplitude, phase }) => [
      name,
      roundTo(amplitude, 4),
      roundTo(phase, 1),
    ]),
    datum,
    meanLevelAboveDatumM: roundTo(meanLevel - datumLevel, 3),
    offsets: offsets && { height: offsets.height, time: offsets.time },
    credit: station.attribution,
  };
}

/** These networks' tides come hours before those of the gauges beside them. */
const MISTIMED = /-usa-(sfwmd|cm|crms)$/;
const MAIN_CONSTITUENTS = ['M2', 'S2', 'K1', 'O1'];
/** With less, as on lakes, the wind moves the water far more than the tide does. */
const LEAST_TIDE_M = 0.08;

function isSound({ id, harmonic_constituents }: Station): boolean {
  const main = harmonic_constituents.filter(({ name }) => MAIN_CONSTITUENTS.includes(name));
  const isTidal = main.reduce((sum, { amplitude }) => sum + amplitude, 0) >= LEAST_TIDE_M;
  return id.startsWith('noaa/') || (isTidal && !MISTIMED.test(id));
}

/** One British network's names are shuffled among its stations, but its ids hold the true ones. */
function nameOf({ id, name }: Station): string {
  const words = /^ticon\/(\w+)-\w+-gbr-cco$/.exec(id)?.[1]?.split('_');
  return words?.map(capitalize).join(' ') ?? name;
}

function listed(station: Station): ListedStation {
  const isNoaa = station.id.startsWith('noaa/');
  const noaa = station.type === 'reference' ? 'curve' : 'turns';
  return {
    id: isNoaa ? station.source.id : station.id.replace('/', '-'),
    name: nameOf(station),
    region: station.region ?? null,
    country: station.country,
    lat: station.latitude,
    lon: station.longitude,
    timeZone: station.timezone,
    noaa: isNoaa ? noaa : null,
    harmonics: harmonicsOf(station),
  };
}

/** The tide stations that can be predicted on a named datum, and whose licence allows commercial use. */
export default (): ListedStation[] =>
  stations
    .filter(({ kind, license }) => kind !== 'current' && license.commercial_use)
    .filter(isSound)
    .map(listed)
    .filter(({ harmonics }) => harmonics !== null);
