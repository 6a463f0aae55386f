import { useMemo } from 'react';
import { detailBox } from '@/core/fires/overlay';
import { useFinePerimeters, useFireOverlay } from '@/state/fires';
import type { OverlayProps } from '@/ui/map/overlay';
import { useMapWarning } from '@/ui/tracking/feed-status';
import { FireShapes } from './FireShapes';

export function FiresOverlay({ viewport, setNotice }: OverlayProps) {
  const query = useFireOverlay();
  const { data } = query;
  const fine = useFinePerimeters(detailBox(viewport), data?.checkedAt);
  useMapWarning('Fire reports', query, setNotice);

  const perimeters = useMemo(() => {
    const all = [...(data?.perimeters ?? []), ...(fine ?? [])];
    return [...new Map(all.map((perimeter) => [perimeter.id, perimeter])).values()];
  }, [data?.perimeters, fine]);
  return data ? <FireShapes pressable fires={data.fires} perimeters={perimeters} /> : null;
}
