import { MINUTE_MS } from '@/core/time';
import { dangerRank, REISSUE_GAP_MS, type AlertEvent, type LogEntry, type Part } from './event';

/** An end that is undone sooner was a correction. */
const SHORTEST_LULL_MS = 10 * MINUTE_MS;
/** More than any rise in danger. */
const RANK_OF_A_RETURN = 1000;

const isReturn = (before: LogEntry, { role, sentAt }: LogEntry) =>
  before.role === 'ends'
    ? role !== 'ends' && sentAt > before.sentAt + SHORTEST_LULL_MS
    : role === 'opens' && sentAt > before.endsAt + REISSUE_GAP_MS;

/** How often the event came back to a zone in which it had ended. The end of an earlier name for it is no end. */
function returnsTo(zone: string, { log }: AlertEvent): number {
  return log
    .filter(({ zones }) => zones.includes(zone))
    .sort((a, b) => a.sentAt - b.sentAt || Number(b.role === 'ends') - Number(a.role === 'ends'))
    .filter(
      ({ role, eventKey }, index, entries) => role !== 'ends' || eventKey === entries[index - 1]?.eventKey,
    )
    .filter((entry, index, entries) => index > 0 && isReturn(entries[index - 1]!, entry)).length;
}

/** A rise in this notifies the zones again. */
export function newsRank(event: AlertEvent, part: Part, zones: string[]): number {
  const returns = zones.length > 0 ? Math.min(...zones.map((zone) => returnsTo(zone, event))) : 0;
  return dangerRank(part) + RANK_OF_A_RETURN * returns;
}
