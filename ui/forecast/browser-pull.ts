const SLOP = 10;

type Point = Pick<Touch, 'clientX' | 'clientY'>;

/** Reports a downward drag, by finger or mouse, that starts at a scroller's top. Returns how to stop. */
export function watchPull(
  scroller: HTMLElement,
  onPull: (distance: number) => void,
  onRelease: (distance: number) => void,
): () => void {
  let origin: Point | undefined;
  let drag: 'none' | 'pull' | 'other' = 'none';
  let distance = 0;

  function begin(point: Point | undefined) {
    origin = point;
    drag = 'none';
  }
  function move(point: Point | undefined) {
    if (!origin || !point) return;
    const [right, down] = [point.clientX - origin.clientX, point.clientY - origin.clientY];
    if (drag === 'none' && Math.hypot(right, down) > SLOP)
      drag = scroller.scrollTop <= 0 && down > Math.abs(right) ? 'pull' : 'other';
    distance = Math.max(0, down);
    if (drag === 'pull') onPull(distance);
  }
  function end() {
    if (origin && drag === 'pull') onRelease(distance);
    origin = undefined;
  }
  /** A card travels with the mouse, so the browser takes the end of a drag for a click on it. */
  function dropClickAfterDrag(click: MouseEvent) {
    if (drag !== 'none' && click.detail > 0) click.stopPropagation();
  }

  // Sideways drags are left to the pager, and the browser's own pull would reload the app.
  Object.assign(scroller.style, { touchAction: 'pan-y pinch-zoom', overscrollBehavior: 'none' });

  const listening = new AbortController();
  const options = { signal: listening.signal, passive: true, capture: true };
  scroller.addEventListener('touchstart', ({ touches }) => begin(touches[0]), options);
  scroller.addEventListener('touchmove', ({ touches }) => move(touches[0]), options);
  scroller.addEventListener('touchend', end, options);
  scroller.addEventListener('touchcancel', end, options);
  scroller.addEventListener('mousedown', begin, options);
  scroller.addEventListener('click', dropClickAfterDrag, options);
  window.addEventListener('mousemove', move, options);
  window.addEventListener('mouseup', end, options);
  return () => listening.abort();
}
