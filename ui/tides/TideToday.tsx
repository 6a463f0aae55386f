import { formatQuantity } from '@/core/format/quantity';
import { formatTime } from '@/core/format/time';
import { turnsAfter, waterAt } from '@/core/tides/curve';
import { spanOf, turnsWithin } from '@/core/tides/days';
import { describeTurns, turnName } from '@/core/tides/words';
import { useUnits } from '@/state/layout';
import { useNow } from '@/state/now';
import type { Tides } from '@/state/tides';
import { Summary, Tile } from '@/ui/cards/Summary';
import { Table } from '@/ui/detail/Table';
import { TideSpark } from './TideSpark';

/** The water now, and what it does next. */
export function WaterNow({
  tides: { points, station, today, curveEstimated },
  compactWidth,
}: {
  tides: Tides;
  /** Makes it a compact card's tile of this width. */
  compactWidth?: number;
}) {
  const units = useUnits();
  const nowMs = useNow();
  const water = waterAt(points, nowMs);
  const [next = '', after] = describeTurns(turnsAfter(points, nowMs).slice(0, 2), today, station, units);
  const figure = {
    value: formatQuantity('height', water?.heightM, units),
    caption: water
      ? (water.rising ? 'Rising' : 'Falling') + (curveEstimated ? ', estimated' : '')
      : undefined,
  };
  if (compactWidth)
    return (
      <Tile {...figure} note={next}>
        <TideSpark points={points} width={compactWidth} />
      </Tile>
    );
  return (
    <Summary
      {...figure}
      sentence={after ? `${next}, then ${after.replace(/^./, (first) => first.toLowerCase())}.` : next}
    />
  );
}

export function TodayTable({ tides: { points, station, today } }: { tides: Tides }) {
  const units = useUnits();
  const rows = turnsWithin(points, spanOf(today)).map((turn) => {
    const time = formatTime(turn.timeMs, station.timeZone, units);
    const height = formatQuantity('height', turn.heightM, units);
    return {
      key: String(turn.timeMs),
      title: turnName(turn),
      picture: null,
      cells: [time, height.text],
      spoken: `${turnName(turn)} tide, ${time}, ${height.spoken}`,
    };
  });
  return <Table label="Today’s highs and lows" columns={['Time', 'Height']} rows={rows} />;
}
