import { useStorms } from '@/state/storms';
import type { OverlayProps } from '@/ui/map/overlay';
import { useMapWarning } from '@/ui/tracking/feed-status';
import { StormShapes } from './StormShapes';

export function StormsOverlay({ timeMs, setNotice }: OverlayProps) {
  const query = useStorms();
  useMapWarning('Storm reports', query, setNotice);
  return query.data ? <StormShapes pressable storms={query.data.storms} timeMs={timeMs} /> : null;
}
