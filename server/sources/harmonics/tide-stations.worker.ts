import { stations, type Station } from '@neaps/tide-database';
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

function listed(station: Station): ListedStation {
  const isNoaa = station.id.startsWith('noaa/');
  const noaa = station.type === 'reference' ? 'curve' : 'turns';
  return {
    id: isNoaa ? station.source.id : station.id.replace('/', '-'),
    name: station.name,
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
    .map(listed)
    .filter(({ harmonics }) => harmonics !== null);
