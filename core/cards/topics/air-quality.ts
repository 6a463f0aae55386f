import {
  aqiCategory,
  FIRST_UNHEALTHY_CATEGORY,
  POLLUTANT_NAMES,
  type AirQuality,
  type PollutantReading,
} from '@/core/air/aqi';
import { formatMetric } from '@/core/cards/metric-display';
import { sayHour, type Outlook } from '@/core/cards/outlook';
import { highest } from '@/core/cards/series';
import { currentFact, peakFact, type Topic } from '@/core/cards/topic';
import { OUTDATED_AFTER_MS } from '@/core/forecast/freshness';
import { formatQuantity } from '@/core/format/quantity';
import { describeMeasurement } from '@/core/places/now-words';

/** After the EPA's activity guide, by category. */
const AIR_ADVICE = {
  1: 'A good time to be outside.',
  2: 'Fine for most. Unusually sensitive people should take it easier.',
  3: 'Children, older adults and people with heart or lung disease should limit effort outside.',
  4: 'Everyone should limit long or hard effort outside.',
  5: 'Avoid effort outside. Sensitive groups should stay in.',
  6: 'Stay inside and keep windows closed.',
};

/** The snapshot's own reading, which a model's forecast replaces only once it is outdated. */
const airReading = ({ snapshot, nowMs }: Outlook): AirQuality | null =>
  nowMs - Date.parse(snapshot.current.time) < OUTDATED_AFTER_MS ? snapshot.aqi : null;

export const aqiNow = (outlook: Outlook): number | null =>
  airReading(outlook)?.index ?? outlook.current?.aqi ?? null;

const describeOrigin = ({ units, nowMs }: Outlook, monitor: PollutantReading['monitor']): string =>
  monitor ? describeMeasurement(monitor, nowMs, units) : 'Modelled for this spot';

/** The main pollutant and where the figure comes from, in short and in full. AirNow asks for its credit. */
export function describeAir(outlook: Outlook): { brief: string; full: string } | null {
  if (aqiNow(outlook) === null) return null;
  const { pollutant, monitor = null } = airReading(outlook) ?? {};
  const origin = describeOrigin(outlook, monitor);
  if (!pollutant) return { brief: 'Modelled.', full: `${origin}.` };
  const mainly = `Mainly ${POLLUTANT_NAMES[pollutant]}`;
  const credit = monitor ? ` Preliminary data from ${monitor.agency} and EPA AirNow.` : '';
  return {
    brief: `${mainly}, ${monitor ? 'measured nearby' : 'modelled'}.`,
    full: `${mainly}. ${origin}.${credit}`,
  };
}

function airQualitySentence(outlook: Outlook): string {
  const now = aqiNow(outlook);
  if (now === null) return 'No air quality reading for this place.';
  const category = aqiCategory(now);
  const worst = highest(outlook.hourly.slice(1), 'aqi');
  const advice = AIR_ADVICE[category.usEpa];
  if (!worst || aqiCategory(worst.value).usEpa <= category.usEpa) return advice;
  function turnTo(usEpa: number) {
    const hour = outlook.hourly.slice(1).find(({ aqi }) => aqi !== null && aqiCategory(aqi).usEpa >= usEpa);
    return hour ? `${aqiCategory(hour.aqi ?? 0).name.toLowerCase()} by ${sayHour(outlook, hour.timeMs)}` : [];
  }
  const turns = [
    Math.max(FIRST_UNHEALTHY_CATEGORY, category.usEpa + 1),
    aqiCategory(worst.value).usEpa,
  ].flatMap(turnTo);
  return `${advice} Turning ${[...new Set(turns)].join(', and ')}.`;
}

export const airQuality: Topic = {
  name: 'Air Quality',
  charted: ['aqi'],
  tabled: ['aqi', 'pm25', 'smokeUgM3'],
  dayFigures: 'Each day’s worst air.',
  disputed: [],
  sentence: airQualitySentence,
  about:
    'The US EPA’s index follows the worst pollutant. Up to 50 is good, over 100 affects sensitive groups, and over 150 affects everyone.',
  headline(outlook) {
    const index = aqiNow(outlook);
    return {
      value: formatMetric('aqi', index, outlook.units),
      caption: index === null ? undefined : aqiCategory(index).name,
    };
  },
  facts: (outlook) => [
    ...(airReading(outlook)?.pollutants ?? []).map(({ pollutant, index, monitor }) => ({
      label: `${POLLUTANT_NAMES[pollutant]} index`,
      value: formatMetric('aqi', index, outlook.units),
      note: monitor
        ? `${monitor.name}, ${formatQuantity('distance', monitor.distanceKm, outlook.units).text}`
        : 'Modelled',
    })),
    currentFact('Fine particles now', outlook, 'pm25'),
    peakFact('Worst forecast', outlook, 'aqi', highest),
  ],
};
