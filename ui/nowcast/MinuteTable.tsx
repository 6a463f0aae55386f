import { DASH, formatQuantity } from '@/core/format/quantity';
import { formatTime } from '@/core/format/time';
import type { Minute } from '@/core/precipitation/minutes';
import { labelAt } from '@/core/scales/scale';
import { SCALES } from '@/core/scales/scales';
import { spokenList } from '@/ui/cards/spoken';
import { Table } from '@/ui/detail/Table';
import type { HourProps } from './Headline';

const ROW_MINUTES = 5;

function wordFor({ intensityMmHr, kind }: Minute): string | null {
  if (intensityMmHr === null) return null;
  return kind ? labelAt(SCALES[kind], intensityMmHr) : 'Dry';
}

export function MinuteTable({ hour, outlook: { timeZone, units } }: HourProps) {
  const rows = hour.minutes
    .filter((_, index) => index % ROW_MINUTES === 0)
    .map((minute, row) => {
      const title = row === 0 ? 'Now' : formatTime(Date.parse(minute.time), timeZone, units);
      const word = wordFor(minute);
      const rate = formatQuantity('rainRate', minute.intensityMmHr, units);
      const chance = formatQuantity('percent', minute.chancePct, units);
      return {
        key: title,
        title,
        picture: null,
        cells: [word ?? DASH, rate.text, chance.text],
        spoken: word ? spokenList(title, word, rate.spoken, `chance ${chance.spoken}`) : `${title}, unknown`,
      };
    });
  return (
    <Table label="Precipitation every five minutes" columns={['Strength', 'Rate', 'Chance']} rows={rows} />
  );
}
