import { METRIC_DISPLAY } from '@/core/cards/metric-display';
import { sayValue, type Outlook } from '@/core/cards/outlook';
import { dayLow, dayValue } from '@/core/cards/series';
import { speakDay, speakHour } from '@/core/cards/spoken';
import { basisOf, type TimelineHour } from '@/core/cards/timeline';
import type { MetricId } from '@/core/forecast/metrics';
import { compassPoint } from '@/core/format/compass';
import { formatDay, formatHour } from '@/core/format/time';
import { localDate } from '@/core/format/zone';
import { DayGlyph, WeatherGlyph } from '@/ui/glyphs/WeatherGlyph';
import { Table } from './Table';

interface TableOf {
  outlook: Outlook;
  metrics: readonly MetricId[];
}

/** Their columns appear only when there is some. */
const OCCASIONAL: MetricId[] = ['snowMm', 'smokeUgM3'];

const worthAColumn = (metrics: readonly MetricId[], hasSome: (metric: MetricId) => boolean) =>
  metrics.filter((metric) => !OCCASIONAL.includes(metric) || hasSome(metric));

function headingOf(metric: MetricId, among: MetricId[]): string {
  if (metric === 'precipMm' && among.includes('snowMm')) return 'Water';
  if (metric === 'popPct' && !among.includes('precipMm')) return 'Precip';
  return metric === 'tempC' ? 'Temp' : METRIC_DISPLAY[metric].label;
}

const sayCell = (outlook: Outlook, metric: MetricId, value: number | null) =>
  metric === 'windDeg' ? compassPoint(value) : sayValue(outlook, metric, value);

export function HourTable({ outlook, hours, ...table }: TableOf & { hours: TimelineHour[] }) {
  const { timeZone, units, today } = outlook;
  const metrics = worthAColumn(table.metrics, (metric) => hours.some((hour) => hour[metric]));
  const dates = hours.map(({ timeMs }) => localDate(timeMs, timeZone));
  const rows = hours.map((hour, index) => {
    const [date = today, dateBefore = date] = [dates[index], dates[index - 1]];
    const bases = new Set(metrics.flatMap((metric) => basisOf(hour, metric) ?? []));
    return {
      key: hour.time,
      title: formatHour(hour.timeMs, timeZone, units),
      note: bases.has('Modelled') ? (bases.size > 1 ? 'Partly modelled' : 'Modelled') : undefined,
      section: date === dateBefore ? undefined : formatDay(date, today, 'long'),
      picture: <WeatherGlyph condCode={hour.condCode} isDay={hour.isDay} size={24} />,
      cells: metrics.map((metric) => sayCell(outlook, metric, hour[metric])),
      spoken: speakHour(outlook, hour, metrics),
    };
  });
  return (
    <Table label="Hour by hour" columns={metrics.map((metric) => headingOf(metric, metrics))} rows={rows} />
  );
}

export function DayTable({ outlook, onPressDay, ...table }: TableOf & { onPressDay(date: string): void }) {
  const { daily, today } = outlook;
  const hasLows = (metric: MetricId) => daily.some((day) => dayLow(day, metric) !== undefined);
  // A high and a low take a column each, so only the leading metric gets them.
  const metrics = worthAColumn(table.metrics, (metric) => daily.some((day) => dayValue(day, metric))).filter(
    (metric, index) => index === 0 || !hasLows(metric),
  );
  const rows = daily.map((day) => ({
    key: day.date,
    title: formatDay(day.date, today),
    picture: <DayGlyph day={day} size={24} />,
    cells: metrics.flatMap((metric) =>
      [dayValue(day, metric), dayLow(day, metric)].flatMap((value) =>
        value === undefined ? [] : sayCell(outlook, metric, value),
      ),
    ),
    spoken: speakDay(outlook, day, metrics),
  }));
  const columns = metrics.flatMap((metric) =>
    hasLows(metric) ? ['High', 'Low'] : headingOf(metric, metrics),
  );
  return <Table label="Day by day" columns={columns} rows={rows} onPressRow={onPressDay} />;
}
