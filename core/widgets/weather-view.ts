import { conditionName } from '@/core/forecast/conditions';
import { isOutdated } from '@/core/forecast/freshness';
import type { ForecastSnapshot } from '@/core/forecast/snapshot';
import { weatherAt } from '@/core/forecast/timeline';
import { formatQuantity } from '@/core/format/quantity';
import { formatHour, formatMoment, formatTime } from '@/core/format/time';
import { appLink, placePath } from '@/core/links';
import { HOUR_MS } from '@/core/time';
import type { Units } from '@/core/units/units';
import { UNKNOWN_SKY, type WeatherView } from './payload';
import { POSSIBLE_FROM_PCT, precipitationLine } from './precipitation-line';

const HOURS_SHOWN = 6;
const AGE_SHOWN_AFTER_MS = 2 * HOUR_MS;
const END_NAMED_WITHIN_MS = 3 * HOUR_MS;

export interface WidgetWeather {
  place: { id: string; name: string };
  snapshot: ForecastSnapshot;
  /** Worst first. */
  alerts: { event: string; endsAt: number }[];
  units: Units;
  isSample: boolean;
}

function noteAt({ snapshot, units, isSample }: WidgetWeather, atMs: number): string {
  if (isSample) return 'Sample weather';
  const since = (time: string) => formatMoment(Date.parse(time), atMs, snapshot.timeZone, units);
  if (atMs - Date.parse(snapshot.fetchedAt) >= AGE_SHOWN_AFTER_MS)
    return `Updated ${since(snapshot.fetchedAt)}`;
  return isOutdated(snapshot, atMs) ? `Issued ${since(snapshot.issuedAt)}` : '';
}

/** A near end is named, because Android may redraw half an hour after it. */
function alertAt({ alerts, snapshot, units }: WidgetWeather, atMs: number): string {
  const worst = alerts.find(({ endsAt }) => endsAt > atMs);
  if (!worst || worst.endsAt - atMs > END_NAMED_WITHIN_MS) return worst?.event ?? '';
  return `${worst.event} to ${formatTime(worst.endsAt, snapshot.timeZone, units)}`;
}

/** What the snapshot forecast for an instant. Null once it has run out. */
export function weatherViewAt(weather: WidgetWeather, atMs: number): WeatherView | null {
  const { place, snapshot, units } = weather;
  const { current, hourly, daily } = weatherAt(snapshot, atMs);
  if (!current) return null;

  const degrees = (celsius?: number | null) => formatQuantity('temperature', celsius, units);
  const [now, high, low] = [degrees(current.tempC), degrees(daily[0]?.maxC), degrees(daily[0]?.minC)];
  const words = {
    condition: conditionName(current.condCode, current.isDay) ?? '',
    alert: alertAt(weather, atMs),
    precipitation: precipitationLine(snapshot, units, atMs),
    note: noteAt(weather, atMs),
  };
  return {
    shows: 'weather',
    url: appLink(placePath(place.id)),
    place: place.name,
    condCode: current.condCode ?? UNKNOWN_SKY,
    isDay: current.isDay,
    temperature: now.text,
    high: high.text,
    low: low.text,
    ...words,
    hours: hourly.slice(1, 1 + HOURS_SHOWN).map((hour) => ({
      label: formatHour(hour.timeMs, snapshot.timeZone, units),
      condCode: hour.condCode ?? UNKNOWN_SKY,
      isDay: hour.isDay,
      temperature: degrees(hour.tempC).text,
      chance:
        (hour.popPct ?? 0) >= POSSIBLE_FROM_PCT ? formatQuantity('percent', hour.popPct, units).text : '',
    })),
    spoken: [place.name, now.spoken, `high ${high.spoken}`, `low ${low.spoken}`, ...Object.values(words)]
      .filter(Boolean)
      .join(', '),
  };
}
