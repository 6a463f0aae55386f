import { aqiFromOzone, aqiFromPm25 } from '@/core/air/aqi';
import { HISTORY_HOURS } from '@/core/forecast/history';
import type { Coordinates } from '@/core/geo';
import { roundTo } from '@/core/numbers';
import { WET_MM_HR } from '@/core/precipitation/minutes';
import { floorTo, HOUR_MS, MINUTE_MS } from '@/core/time';
import type { StandInKit } from '@/dev/server/kit';
import type { MonitorReading, SiteSource, StationReport } from '@/server/forecast/source';
import { SAMPLE_SITES, type SampleSite } from './sites';
import { fallingCode, pinAt, sampleCredit, type Truth } from './truth';

export interface AirPin extends Coordinates {
  pm25: number;
}

/** A pin brings an instrument of its own, so that it works anywhere. */
const sitesWith = (pins: Coordinates[]): SampleSite[] => [
  ...SAMPLE_SITES,
  ...pins.map(({ lat, lon }) => ({ id: `SAMPLE ${lat},${lon}`, name: 'Local', lat, lon })),
];

function reportOf(site: SampleSite, truth: Truth, observedAt: number): StationReport {
  const conditions = truth(site, observedAt);
  const { tempC, dewC, windKph, gustKph, windDeg, pressureMb, visKm, cloudPct: cloud } = conditions;
  const precipMm = truth(site, observedAt - HOUR_MS).precipMmHr;
  const exact = Object.entries({
    tempC,
    dewC,
    windKph,
    gustKph,
    windDeg,
    pressureMb,
    visKm,
    cloud,
    precipMm,
  });
  return {
    ...site,
    name: `${site.name} sample station`,
    observedAt,
    elevationM: conditions.elevationM,
    values: Object.fromEntries(exact.map(([metric, value]) => [metric, roundTo(value, 1)])),
    condCode: conditions.precipMmHr >= WET_MM_HR ? fallingCode(conditions) : null,
  };
}

/** They send two days of reports each time, so that history is there from the first start. */
export function sampleStations(
  { clock, outages }: StandInKit,
  truth: Truth,
  pins: Coordinates[],
): SiteSource<StationReport> {
  const checkOutage = outages.breakable('sample-stations');
  return {
    credit: sampleCredit('sample-stations', 'Sample weather stations'),
    async read() {
      await checkOutage();
      const hours = Array.from(
        { length: HISTORY_HOURS + 1 },
        (_, back) => floorTo(clock.now(), HOUR_MS) - back * HOUR_MS,
      );
      const times = [...hours, floorTo(clock.now(), 20 * MINUTE_MS)];
      return sitesWith(pins).flatMap((site) => times.map((timeMs) => reportOf(site, truth, timeMs)));
    },
  };
}

export function sampleAirMonitors(
  { clock, outages }: StandInKit,
  truth: Truth,
  pins: AirPin[],
): SiteSource<MonitorReading> {
  const checkOutage = outages.breakable('sample-air');
  return {
    credit: sampleCredit('sample-air', 'Sample air monitors'),
    async read() {
      await checkOutage();
      const observedAt = floorTo(clock.now(), HOUR_MS);
      return sitesWith(pins).flatMap((site): MonitorReading[] => {
        const conditions = truth(site, observedAt);
        const pin = pinAt(pins, site);
        const pm25 = roundTo(pin?.pm25 ?? conditions.pm25, 1);
        const monitor = {
          ...site,
          name: `${site.name} sample monitor`,
          agency: 'Sample air agency',
          observedAt,
        };
        return [
          { ...monitor, id: `${site.id} pm25`, pollutant: 'pm25', index: aqiFromPm25(pm25), pm25 },
          {
            ...monitor,
            id: `${site.id} ozone`,
            pollutant: 'ozone',
            index: aqiFromOzone(conditions.ozonePpb),
            pm25: null,
          },
        ];
      });
    },
  };
}
