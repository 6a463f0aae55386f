import { aqiCategory } from '@/core/air/aqi';
import { sayAround, sayHour, sayValue, type Outlook } from '@/core/cards/outlook';
import { highest, lowest } from '@/core/cards/series';
import { formatQuantity } from '@/core/format/quantity';

const NOTABLE_GUST_KPH = 25;

export function windSentence(outlook: Outlook): string {
  const [wind, gust] = [highest(outlook.hourly, 'windKph'), highest(outlook.hourly, 'gustKph')];
  if (gust && gust.value >= Math.max(NOTABLE_GUST_KPH, wind?.value ?? 0)) {
    return `Gusts to ${sayValue(outlook, 'gustKph', gust.value)} ${sayAround(outlook, gust.timeMs)}.`;
  }
  if (!wind) return 'No wind forecast for the coming hours.';
  return `Up to ${sayValue(outlook, 'windKph', wind.value)} ${sayAround(outlook, wind.timeMs)}.`;
}

/** After the EPA's activity guide, by category. */
const AIR_ADVICE = {
  1: 'A good time to be outside.',
  2: 'Fine for most. Unusually sensitive people should take it easier.',
  3: 'Children, older adults and people with heart or lung disease should limit effort outside.',
  4: 'Everyone should limit long or hard effort outside.',
  5: 'Avoid effort outside. Sensitive groups should stay in.',
  6: 'Stay inside and keep windows closed.',
};

export function airQualitySentence(outlook: Outlook): string {
  const now = outlook.current?.aqi;
  if (now == null) return 'No air quality reading for this place.';
  const category = aqiCategory(now);
  const worst = highest(outlook.hourly.slice(1), 'aqi');
  const advice = AIR_ADVICE[category.usEpa];
  if (!worst || aqiCategory(worst.value).usEpa <= category.usEpa) return advice;
  return `${advice} Turning ${aqiCategory(worst.value).name.toLowerCase()} by ${sayHour(outlook, worst.timeMs)}.`;
}

const STEADY_MB = 1;
const QUICK_MB = 3.5;

/** A word for the change over three hours. */
export function pressureTrendWord(changeMb: number): string {
  if (Math.abs(changeMb) < STEADY_MB) return 'Steady';
  return `${changeMb > 0 ? 'Rising' : 'Falling'}${Math.abs(changeMb) >= QUICK_MB ? ' quickly' : ''}`;
}

export function pressureSentence(outlook: Outlook): string {
  const { pressureMb, pressureTrendMb } = outlook.current ?? {};
  if (pressureMb == null) return 'No pressure reading right now.';
  if (pressureTrendMb != null && Math.abs(pressureTrendMb) >= STEADY_MB) {
    const change = formatQuantity('pressure', Math.abs(pressureTrendMb), outlook.units).text;
    return pressureTrendMb > 0
      ? `Up ${change} in 3 hours, a sign of settling weather.`
      : `Down ${change} in 3 hours, a sign of unsettled weather.`;
  }
  const [furthest] = [lowest(outlook.hourly, 'pressureMb'), highest(outlook.hourly, 'pressureMb')]
    .flatMap((point) => point ?? [])
    .sort((one, other) => Math.abs(other.value - pressureMb) - Math.abs(one.value - pressureMb));
  if (!furthest) return 'No pressure forecast for the coming hours.';
  if (Math.abs(furthest.value - pressureMb) < QUICK_MB) return 'Little change in the coming hours.';
  const target = sayValue(outlook, 'pressureMb', furthest.value);
  return `${furthest.value > pressureMb ? 'Up' : 'Down'} to ${target} by ${sayHour(outlook, furthest.timeMs)}.`;
}

/** How the air feels follows the dew point; cold air near saturation feels damp all the same. */
export function comfortWord(dewC: number, humidityPct: number | null): string {
  if (dewC >= 24) return 'Oppressive';
  if (dewC >= 19) return 'Muggy';
  if (dewC >= 16) return 'Sticky';
  if (humidityPct !== null && humidityPct >= 85) return 'Damp';
  if (humidityPct !== null && humidityPct <= 20) return 'Very dry';
  if (dewC >= 5) return 'Comfortable';
  return humidityPct !== null && humidityPct >= 45 ? 'Crisp' : 'Dry';
}

export function humiditySentence(outlook: Outlook): string {
  const dewC = outlook.current?.dewC;
  if (dewC == null) return 'No dew point reading right now.';
  const now = `The dew point is ${sayValue(outlook, 'dewC', dewC)}`;
  const muggiest = highest(outlook.hourly.slice(1), 'dewC');
  if (!muggiest || muggiest.value < dewC + 4) return `${now}.`;
  return `${now}, rising to ${sayValue(outlook, 'dewC', muggiest.value)} by ${sayHour(outlook, muggiest.timeMs)}.`;
}
