export const WIDGET_KINDS = ['small', 'medium', 'lock'] as const;
export type WidgetKind = (typeof WIDGET_KINDS)[number];

/** As the widgets are declared in app.json. */
export const WIDGET_NAMES: Record<WidgetKind, string> = {
  small: 'PetrelSmall',
  medium: 'PetrelMedium',
  lock: 'PetrelLock',
};

// Every text is ready to draw. Nothing is null, because iOS keeps a timeline as a property list.

export const UNKNOWN_SKY = -1;

export interface Sky {
  /** A snapshot's code, or UNKNOWN_SKY. */
  condCode: number;
  isDay: boolean;
}

export interface HourSlot extends Sky {
  label: string;
  temperature: string;
  /** Empty when it is too small to mention. */
  chance: string;
}

export interface WeatherView extends Sky {
  shows: 'weather';
  url: string;
  place: string;
  temperature: string;
  condition: string;
  high: string;
  low: string;
  precipitation: string;
  /** The worst alert in force, or empty. */
  alert: string;
  /** The data's age once it matters, or empty. */
  note: string;
  hours: HourSlot[];
  spoken: string;
}

export interface MessageView {
  shows: 'message' | 'lock';
  url: string;
  title: string;
  detail: string;
}

export type WidgetView = WeatherView | MessageView;

export interface WidgetEntry {
  /** The view stands from this instant until the next entry's. */
  from: number;
  view: WidgetView;
}

export interface WidgetContent {
  version: 1;
  timelines: Record<WidgetKind, [WidgetEntry, ...WidgetEntry[]]>;
}

export function viewAt(payload: WidgetContent, kind: WidgetKind, nowMs: number): WidgetView {
  const timeline = payload.timelines[kind];
  return (timeline.filter(({ from }) => from <= nowMs).at(-1) ?? timeline[0]).view;
}
