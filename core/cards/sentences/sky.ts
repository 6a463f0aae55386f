import { sayAround, sayDay, sayHour, sayValue, type Outlook } from '@/core/cards/outlook';
import { highest, lowest, whileKnown } from '@/core/cards/series';
import { daylightMs } from '@/core/cards/sun';
import { hoursOfDay } from '@/core/forecast/timeline';
import { formatDuration, formatHour } from '@/core/format/time';
import { HOUR_MS, MINUTE_MS } from '@/core/time';
import { sayHours } from './precipitation';

/** The WHO advises protection from an index of 3, as it is shown. */
const PROTECT_FROM_UV = 2.5;

/** Today until the sun sets and then tomorrow, with the span that needs protection. */
export function uvDay({ snapshot, daily, nowMs }: Outlook) {
  const day = daily.find(({ sunset }) => !sunset || Date.parse(sunset) > nowMs);
  if (!day) return null;
  const hours = hoursOfDay(snapshot, day);
  const strongMs = hours.filter(({ uv }) => uv !== null && uv >= PROTECT_FROM_UV).map(({ timeMs }) => timeMs);
  const protection =
    strongMs.length > 0 ? { fromMs: Math.min(...strongMs), toMs: Math.max(...strongMs) + HOUR_MS } : null;
  return { day, hours, protection };
}

export function uvSentence(outlook: Outlook): string {
  const { day, hours = [], protection } = uvDay(outlook) ?? {};
  const ahead = hours.filter(({ timeMs }) => timeMs + HOUR_MS > outlook.nowMs);
  if (!day || !highest(ahead, 'uv')) return 'No UV forecast for this place.';
  const isToday = day.date === outlook.today;
  if (!protection || protection.toMs <= outlook.nowMs) {
    if (ahead.some(({ isDay, uv }) => isDay && uv === null)) return 'The UV forecast is incomplete.';
    return isToday ? 'Low for the rest of the day.' : `Low all day ${sayDay(outlook, day.date)}.`;
  }
  const clock = (timeMs: number) => formatHour(timeMs, outlook.timeZone, outlook.units);
  if (protection.fromMs <= outlook.nowMs) return `Use protection until ${clock(protection.toMs)}.`;
  const span = `${clock(protection.fromMs)} to ${clock(protection.toMs)}`;
  return `Use protection ${span}${isToday ? '' : ` ${sayDay(outlook, day.date)}`}.`;
}

export function sunSentence({ daily: [today, tomorrow] }: Outlook): string {
  if (today?.polar) return `The sun stays ${today.polar === 'day' ? 'up' : 'down'} all day.`;
  const [todayMs, tomorrowMs] = [today && daylightMs(today), tomorrow && daylightMs(tomorrow)];
  if (todayMs == null) return 'No sunrise and sunset times for today.';
  const length = `${formatDuration(todayMs)} of daylight`;
  if (tomorrowMs == null || Math.abs(tomorrowMs - todayMs) < MINUTE_MS / 2) return `${length} today.`;
  const change = `${formatDuration(tomorrowMs - todayMs)} ${tomorrowMs > todayMs ? 'more' : 'less'}`;
  return `${length}, and ${change} tomorrow.`;
}

const CLEAR_UNDER_PCT = 38;
const CLOUDY_FROM_PCT = 63;

export function cloudSentence(outlook: Outlook): string {
  const now = outlook.current?.cloud;
  const hours = whileKnown(outlook.hourly, 'cloud');
  if (now == null || hours.length === 0) return 'No cloud forecast for the coming hours.';
  const firstHour = (matches: (cloud: number) => boolean) =>
    matches(now) ? undefined : hours.slice(1).find(({ cloud }) => cloud !== null && matches(cloud));

  const clears = firstHour((cloud) => cloud < CLEAR_UNDER_PCT);
  const cloudsOver = firstHour((cloud) => cloud >= CLOUDY_FROM_PCT);
  if (clears && (!cloudsOver || clears.timeMs < cloudsOver.timeMs)) {
    return `Clearing ${sayAround(outlook, clears.timeMs)}.`;
  }
  if (cloudsOver) return `Clouding over ${sayAround(outlook, cloudsOver.timeMs)}.`;
  const sky =
    now < CLEAR_UNDER_PCT ? 'No thick cloud' : now < CLOUDY_FROM_PCT ? 'Partly cloudy' : 'Few breaks';
  return `${sky} for the next ${sayHours(hours.length)}.`;
}

const GOOD_VISIBILITY_KM = 9;

export function visibilitySentence(outlook: Outlook): string {
  const now = outlook.current?.visKm;
  const hours = whileKnown(outlook.hourly, 'visKm');
  const worst = lowest(hours.slice(1), 'visKm');
  if (now == null || !worst) return 'No visibility forecast for the coming hours.';
  if (worst.value < GOOD_VISIBILITY_KM && (now >= GOOD_VISIBILITY_KM || worst.value < now / 2)) {
    return `Down to ${sayValue(outlook, 'visKm', worst.value)} ${sayAround(outlook, worst.timeMs)}.`;
  }
  if (now >= GOOD_VISIBILITY_KM) return `A good view for the next ${sayHours(hours.length)}.`;
  const lifts = hours.slice(1).find(({ visKm }) => visKm !== null && visKm >= GOOD_VISIBILITY_KM);
  return lifts
    ? `Improving by ${sayHour(outlook, lifts.timeMs)}.`
    : `Reduced for the next ${sayHours(hours.length)}.`;
}
