import { useEffect } from 'react';
import type { MapViewport } from '@/core/basemap/view';
import { SECOND_MS } from '@/core/time';
import { useMapContext } from '@/ui/map/engine/engine';
import { useIdSet } from '@/ui/map/timeline/id-set';
import type { Playback } from '@/ui/map/timeline/playback';
import { useDelayed } from '@/ui/primitives/delayed';
import { showToast } from '@/ui/primitives/toast';
import { FrameTiles } from './FrameTiles';

/** Gaps that come and go as the loop plays are one outage, until none has shown for this long. */
const OUTAGE_OVER_MS = 45 * SECOND_MS;

/** The frames around the playhead. A step changes only which of them is opaque. */
export function MountedFrames({ playback, viewport }: { playback: Playback; viewport: MapViewport }) {
  const { field, mounted, shown, reportReady } = playback;
  const { forgetTiles } = useMapContext().engine;
  useEffect(() => forgetTiles, [forgetTiles, field]);

  const [framesWithGaps, reportGaps] = useIdSet();
  const hasGaps = framesWithGaps.size > 0;
  const hadGaps = useDelayed(hasGaps, hasGaps ? 0 : OUTAGE_OVER_MS);
  const isOutage = hasGaps || hadGaps;
  useEffect(() => {
    if (isOutage) showToast('Part of this layer didn’t load. Gray areas will fill in when it does.');
  }, [isOutage]);

  return mounted.map((frame) => (
    <FrameTiles
      key={frame.id}
      {...{ field, frame, viewport }}
      visible={frame.id === shown?.id}
      onReady={reportReady}
      onGaps={reportGaps}
    />
  ));
}
