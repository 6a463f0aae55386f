import { useEffect } from 'react';
import { formatAge } from '@/core/format/time';
import { MINUTE_MS } from '@/core/time';
import { useNow } from '@/state/now';
import type { OverlayProps } from '@/ui/map/overlay';

/** Longer than the slowest feed takes between two readings. */
const OVERDUE_AFTER_MS = 30 * MINUTE_MS;

export interface FeedQuery<Data = unknown> {
  data: (Data & { checkedAt: string }) | undefined;
  isError: boolean;
  refetch(): unknown;
}

/** What to say when a feed is missing or behind, so that an outage never looks calm. Null while all is well. */
export function useFeedWarning(subject: string, { data, isError }: FeedQuery): string | null {
  const nowMs = useNow();
  if (!data) return isError ? `${subject} are unavailable right now.` : null;
  const checkedMs = Date.parse(data.checkedAt);
  if (!isError && nowMs - checkedMs < OVERDUE_AFTER_MS) return null;
  return `${subject} can’t be updated. Last checked ${formatAge(checkedMs, nowMs)}.`;
}

export function useMapWarning(subject: string, query: FeedQuery, setNotice: OverlayProps['setNotice']): void {
  const warning = useFeedWarning(subject, query);
  useEffect(() => {
    setNotice(warning);
    return () => setNotice(null);
  }, [setNotice, warning]);
}
