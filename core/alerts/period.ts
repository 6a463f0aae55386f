import { MINUTE_MS } from '@/core/time';

/** "until 4:15 PM", or "from Sat 2:00 PM until Sat 7:00 PM" while it is still to come. */
export function describePeriod(
  onsetAt: number,
  endsAt: number,
  nowMs: number,
  format: (timeMs: number) => string,
): string {
  const until = `until ${format(endsAt)}`;
  return onsetAt > nowMs + MINUTE_MS ? `from ${format(onsetAt)} ${until}` : until;
}
