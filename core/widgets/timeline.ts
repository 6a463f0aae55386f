import { hoursFrom } from '@/core/forecast/timeline';
import { appLink } from '@/core/links';
import { HOUR_MS } from '@/core/time';
import type { MessageView, WidgetEntry, WidgetKind, WidgetContent } from './payload';
import { precipitationChanges } from './precipitation-line';
import { weatherViewAt, type WidgetWeather } from './weather-view';

/** Past this age a forecast is no longer shown as the weather now. */
const SHOWN_FOR_HOURS = 48;

const OPEN_PETREL: MessageView = {
  shows: 'message',
  url: appLink('/'),
  title: 'Open Petrel',
  detail: 'to see the weather here',
};

const LOCKED: MessageView = {
  shows: 'lock',
  url: appLink('/paywall?feature=all-widgets'),
  title: 'Premium widget',
  detail: 'Tap to unlock it',
};

function timelineOf(weather: WidgetWeather, nowMs: number): [WidgetEntry, ...WidgetEntry[]] {
  const { snapshot, alerts } = weather;
  const runsOutAt = Date.parse(snapshot.fetchedAt) + SHOWN_FOR_HOURS * HOUR_MS;
  const changes = [
    ...hoursFrom(snapshot, nowMs, SHOWN_FOR_HOURS).map(({ timeMs }) => timeMs),
    ...snapshot.daily
      .flatMap((day) => [day.sunrise, day.sunset, day.endsAt])
      .map((at) => Date.parse(at ?? '')),
    ...precipitationChanges(snapshot, nowMs),
    ...alerts.map(({ endsAt }) => endsAt),
    runsOutAt,
  ].filter((instant) => instant > nowMs && instant <= runsOutAt);
  const entryAt = (from: number) => ({
    from,
    view: (from < runsOutAt && weatherViewAt(weather, from)) || OPEN_PETREL,
  });
  return [entryAt(nowMs), ...[...new Set(changes)].sort((a, b) => a - b).map(entryAt)];
}

/** Everything that the widgets will show until the app next runs. */
export function widgetPayload(
  weather: WidgetWeather | null,
  unlocked: readonly WidgetKind[],
  nowMs: number,
): WidgetContent {
  const lasting = (view: MessageView): [WidgetEntry] => [{ from: nowMs, view }];
  const timeline = weather ? timelineOf(weather, nowMs) : lasting(OPEN_PETREL);
  const of = (kind: WidgetKind) => (unlocked.includes(kind) ? timeline : lasting(LOCKED));
  return { version: 1, timelines: { small: of('small'), medium: of('medium'), lock: of('lock') } };
}
