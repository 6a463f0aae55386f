import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import type { FieldId } from '@/core/map/layers';
import type { LayerManifest } from '@/core/map/manifest';
import {
  frameAfter,
  frameForNow,
  framesToMount,
  framesWithin,
  nearestTo,
  nextDisplay,
  type Display,
} from '@/core/timeline/frames';
import { useLoopSpeed } from '@/state/map';
import { useNow } from '@/state/now';
import { useAllowance } from '@/state/premium';
import { useVisitState } from '@/ui/map/visit';
import { useIdSet } from './id-set';

const STEP_MS = 320;
/** The loop rests on its last frame for this many steps, so that the eye sees it start again. */
const STEPS_AT_END = 4;
const BLANK: Display = { shown: null, awaited: [] };

/** Takes a step once `restMs` has passed since the last one. */
function usePacedStep(nextMs: number | null, restMs: number, stepTo: (timeMs: number) => void) {
  const steppedAt = useRef(0);
  useEffect(() => {
    if (nextMs === null) return;
    const step = () => {
      steppedAt.current = performance.now();
      stepTo(nextMs);
    };
    const timer = setTimeout(step, steppedAt.current + restMs - performance.now());
    return () => clearTimeout(timer);
  }, [nextMs, restMs, stepTo]);
}

export type Playback = ReturnType<typeof usePlayback>;

/**
 * The playhead is a time, not a frame, so it stays where it is when frames arrive or the field changes.
 * On each visit it follows now, until the user moves it.
 */
export function usePlayback(
  field: FieldId,
  layer: LayerManifest | undefined,
  isInFront: boolean,
  visitCount: number,
) {
  const nowMs = useNow();
  const hoursAhead = useAllowance('radarHoursAhead');
  const speed = useLoopSpeed();
  const [playheadMs, setPlayheadMs] = useVisitState<number>(visitCount);
  const [isPlaying, setPlaying] = useState(false);
  if (isPlaying && !isInFront) setPlaying(false);
  const [ready, reportReady] = useIdSet();
  const [last, setLast] = useState({ field, display: BLANK });

  const frames = useMemo(
    () => (layer ? framesWithin(layer, nowMs, hoursAhead) : []),
    [layer, nowMs, hoursAhead],
  );
  const wanted = playheadMs === null ? frameForNow(frames, nowMs) : nearestTo(frames, playheadMs);
  const display = wanted ? nextDisplay(last.field === field ? last.display : BLANK, wanted, ready) : BLANK;
  if (display !== last.display) setLast({ field, display });

  const next = wanted && frameAfter(frames, wanted);
  const nextMs = isPlaying && next && display.awaited.length === 0 && ready.has(next.id) ? next.timeMs : null;
  const restMs = (STEP_MS / speed) * (next === frames[0] ? STEPS_AT_END : 1);
  usePacedStep(nextMs, restMs, setPlayheadMs);

  /** Null goes back to following now. */
  const seek = useCallback(
    (timeMs: number | null) => {
      setPlaying(false);
      setPlayheadMs(timeMs);
    },
    [setPlayheadMs],
  );

  return {
    field,
    frames,
    nowMs,
    hoursAhead,
    wanted,
    isAtNow: wanted === frameForNow(frames, nowMs),
    shown: display.shown,
    mounted: framesToMount(frames, display, ready),
    isWaiting: display.awaited.length > 0 || (isPlaying && nextMs === null),
    isPlaying,
    setPlaying,
    seek,
    reportReady,
  };
}
