import { useState } from 'react';
import { getMoonPosition, getPosition } from 'suncalc';
import type { Outlook } from '@/core/cards/outlook';
import { nightsOf } from '@/core/cards/timeline';
import { hoursOf } from '@/core/forecast/timeline';
import { HOUR_MS } from '@/core/time';
import { TimeChart } from '@/ui/charts/TimeChart';
import { ChoicePills } from '@/ui/primitives/ChoicePills';
import { useTheme } from '@/ui/primitives/theme';
import { RANGES, spanOfRange, type DetailRange } from './ranges';

const RANGES_AHEAD = RANGES.filter(({ value }) => value !== 'past');

/** How far above or below the horizon the sun and the moon stand. */
export function SkyHeightChart({ outlook }: { outlook: Outlook }) {
  const { snapshot, timeZone, nowMs } = outlook;
  const { palette } = useTheme();
  const [range, setRange] = useState<DetailRange>('day');
  const span = spanOfRange(range, outlook);
  const stepMs = range === 'day' ? HOUR_MS / 4 : HOUR_MS;
  const heights = (locate: typeof getPosition) =>
    Array.from({ length: (span.toMs - span.fromMs) / stepMs + 1 }, (_, index) => {
      const timeMs = span.fromMs + index * stepMs;
      return { timeMs, value: locate(new Date(timeMs), snapshot.lat, snapshot.lon).altitude };
    });

  return (
    <>
      <ChoicePills
        label="Time range"
        layout="fill"
        options={RANGES_AHEAD}
        value={range}
        onChange={(chosen) => setRange(chosen)}
      />
      <TimeChart
        label="Sun and moon height chart"
        series={[
          { name: 'Sun', quantity: 'angle', shape: 'line', color: palette.sun, points: heights(getPosition) },
          {
            name: 'Moon',
            quantity: 'angle',
            shape: 'dashed',
            color: palette.muted,
            points: heights(getMoonPosition),
          },
        ]}
        nights={nightsOf(hoursOf(snapshot), snapshot.daily)}
        timeZone={timeZone}
        nowMs={nowMs}
        {...span}
      />
    </>
  );
}
