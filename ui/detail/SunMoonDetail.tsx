import { daylightMs, moonFacts, sayClock, sunFacts, sunSentence } from '@/core/cards/sun';
import type { Day } from '@/core/forecast/snapshot';
import { DASH } from '@/core/format/quantity';
import { formatDay, formatDuration } from '@/core/format/time';
import type { PlaceWeather } from '@/ui/cards/definition';
import { Facts } from '@/ui/cards/Facts';
import { MoonDisc, MoonSummary } from '@/ui/cards/Moon';
import { SunToday } from '@/ui/cards/SunToday';
import { Card, CardLabel } from '@/ui/primitives/Card';
import { Notice } from '@/ui/primitives/Notice';
import { Text } from '@/ui/primitives/Text';
import { SkyHeightChart } from './SkyHeightChart';
import { Table, type TableRow } from './Table';

type Columns = Record<string, (day: Day) => string>;

export function SunMoonDetail({ outlook }: PlaceWeather) {
  const { daily, today: todaysDate } = outlook;
  const [today] = daily;
  if (!today) return <Notice tone="neutral" message={sunSentence(outlook)} />;

  function week(title: string, columns: Columns, pictureOf?: (day: Day) => TableRow['picture']) {
    const rows = daily.map((day) => {
      const readings = Object.entries(columns).map(
        ([name, say]) => `${name} ${say(day).replace(DASH, 'none')}`,
      );
      return {
        key: day.date,
        title: formatDay(day.date, todaysDate),
        picture: pictureOf?.(day),
        cells: Object.values(columns).map((say) => say(day)),
        spoken: [formatDay(day.date, todaysDate, 'long'), ...readings].join(', '),
      };
    });
    return (
      <Card>
        <CardLabel title={title} />
        <Table label={title} columns={Object.keys(columns)} rows={rows} />
      </Card>
    );
  }

  const sunColumns: Columns = {
    Sunrise: ({ sunrise }) => sayClock(outlook, sunrise),
    Sunset: ({ sunset }) => sayClock(outlook, sunset),
    Daylight(day) {
      const lengthMs = daylightMs(day);
      return lengthMs === null ? DASH : formatDuration(lengthMs).replace(/ h (\d+) min/, 'h $1m');
    },
  };
  const moonColumns: Columns = {
    Moonrise: ({ moonrise }) => sayClock(outlook, moonrise),
    Moonset: ({ moonset }) => sayClock(outlook, moonset),
  };

  return (
    <>
      <Card>
        <SunToday outlook={outlook} day={today} />
        <Facts facts={sunFacts(outlook, today)} />
      </Card>
      <Card>
        <CardLabel title="Height in the sky" />
        <SkyHeightChart outlook={outlook} />
      </Card>
      {week('The sun this week', sunColumns)}
      <Card>
        <MoonSummary day={today} />
        <Facts facts={moonFacts(outlook, today)} />
      </Card>
      {week('The moon this week', moonColumns, (day) => (
        <MoonDisc day={day} size={22} />
      ))}
      <Text variant="caption" align="center">
        Calculated for this spot and a level horizon. Hills and buildings shift the times.
      </Text>
    </>
  );
}
