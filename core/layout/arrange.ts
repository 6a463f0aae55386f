import type { LayoutCard } from './layout';

interface Slot {
  card: LayoutCard;
  /** Whether it shares its row with a neighbour. */
  paired: boolean;
  /** About how far down its column it starts. */
  top: number;
}

/** Compact neighbours share a row. One without a partner takes the whole row, so order holds and no hole shows. */
function toRows(cards: LayoutCard[], canPair: boolean): LayoutCard[][] {
  const rows: LayoutCard[][] = [];
  for (const card of cards) {
    const last = rows[rows.length - 1];
    const joins = canPair && card.detail === 'compact' && last?.length === 1 && last[0]?.detail === 'compact';
    if (joins) last.push(card);
    else rows.push([card]);
  }
  return rows;
}

interface Room {
  columnCount: number;
  /** False where half a column is too narrow for the user's text size. */
  canPair: boolean;
  heightOf: (card: LayoutCard) => number;
}

/** Deals the visible cards into columns, each row going under the shortest so far. */
export function arrangeCards(cards: LayoutCard[], { columnCount, canPair, heightOf }: Room): Slot[][] {
  const columns = Array.from({ length: columnCount }, () => ({ height: 0, slots: [] as Slot[] }));
  const visible = cards.filter((card) => card.visible);
  for (const row of toRows(visible, canPair)) {
    const shortest = columns.reduce((best, column) => (column.height < best.height ? column : best));
    shortest.slots.push(...row.map((card) => ({ card, paired: row.length > 1, top: shortest.height })));
    shortest.height += Math.max(...row.map(heightOf));
  }
  return columns.map(({ slots }) => slots).filter((slots) => slots.length > 0);
}
