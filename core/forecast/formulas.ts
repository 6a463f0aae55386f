import { clamp, lerp } from '@/core/numbers';

/** The constants of Magnus's formula over water, as the WMO gives them. */
const MAGNUS_B = 17.62;
const MAGNUS_C = 243.12;

const magnus = (tempC: number) => (MAGNUS_B * tempC) / (MAGNUS_C + tempC);

export const humidityFrom = (tempC: number, dewC: number): number =>
  Math.min(100, 100 * Math.exp(magnus(dewC) - magnus(tempC)));

export function dewPointFrom(tempC: number, humidityPct: number): number {
  const gamma = Math.log(Math.max(1, humidityPct) / 100) + magnus(tempC);
  return (MAGNUS_C * gamma) / (MAGNUS_B - gamma);
}

/** The NWS's heat index: Rothfusz's regression with its two adjustments, in °F. */
function heatIndexF(f: number, humidity: number): number {
  const mild = 0.5 * (f + 61 + (f - 68) * 1.2 + humidity * 0.094);
  if ((mild + f) / 2 < 80) return mild;
  const index =
    -42.379 +
    2.04901523 * f +
    10.14333127 * humidity -
    0.22475541 * f * humidity -
    0.00683783 * f * f -
    0.05481717 * humidity * humidity +
    0.00122874 * f * f * humidity +
    0.00085282 * f * humidity * humidity -
    0.00000199 * f * f * humidity * humidity;
  if (humidity < 13 && f <= 112)
    return index - ((13 - humidity) / 4) * Math.sqrt((17 - Math.abs(f - 95)) / 17);
  return humidity > 85 && f <= 87 ? index + ((humidity - 85) / 10) * ((87 - f) / 5) : index;
}

export const hasHeatIndex = (tempC: number): boolean => tempC * 1.8 + 32 > 80;

/** The NWS's apparent temperature: wind chill up to 50 °F, heat index above 80 °F. NaN in gives NaN out. */
export function feelsLikeC(tempC: number, humidityPct: number, windKph: number): number {
  if (hasHeatIndex(tempC)) return (heatIndexF(tempC * 1.8 + 32, humidityPct) - 32) / 1.8;
  if (tempC > 10 || windKph <= 4.8) return tempC;
  const windTerm = windKph ** 0.16;
  return 13.12 + 0.6215 * tempC - 11.37 * windTerm + 0.3965 * tempC * windTerm;
}

/** The NWS's share of UV that gets through clear, scattered, broken and overcast sky. */
const UV_TRANSMISSION = [1, 0.89, 0.73, 0.31];

export function uvUnderCloud(clearSkyUv: number, cloudPct: number): number {
  const position = clamp(cloudPct / 100, 0, 1) * 3;
  const [from = NaN, to = from] = UV_TRANSMISSION.slice(Math.floor(position));
  return clearSkyUv * lerp(from, to, position % 1);
}
