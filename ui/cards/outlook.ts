import { useMemo } from 'react';
import { outlookOf, type Outlook } from '@/core/cards/outlook';
import type { ForecastSnapshot } from '@/core/forecast/snapshot';
import { useUnits } from '@/state/layout';
import { useNow } from '@/state/now';

export function useOutlook(snapshot: ForecastSnapshot): Outlook {
  const nowMs = useNow();
  const units = useUnits();
  return useMemo(() => outlookOf(snapshot, nowMs, units), [snapshot, nowMs, units]);
}
