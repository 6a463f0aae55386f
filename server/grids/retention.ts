import { MINUTE_MS } from '@/core/time';
import type { Catalog } from './catalog';
import type { Run } from './frame';
import { MOTION_STEPS } from './ingest-plan';
import { PRODUCTS } from './products';
import { shelfName, type Shelf } from './shelves';
import type { StoredStep } from './tables';
import { mapWindow, RADAR_STEP_MS, thinRadar } from './windows';

/** A replaced frame stays this long, for maps that still hold the manifest that named it. */
const GRACE_MS = 10 * MINUTE_MS;
const UNTHINNED_RADAR_MS = (MOTION_STEPS + 1) * RADAR_STEP_MS;

/** A step of the run that took this one's place. The catalog lists steps in the order of their storing. */
function nextNowcast({ product, runId, runAt, sequence }: StoredStep, catalog: Catalog) {
  for (const other of catalog.steps.values()) {
    const isLater = other.sequence > sequence && other.runAt >= runAt;
    if (isLater && other.product === product && other.runId !== runId) return other;
  }
  return undefined;
}

function isWantedOnMap(step: StoredStep, catalog: Catalog, now: number): boolean {
  const { product, validAt } = step;
  const { from, to } = mapWindow(product, now);
  if (step.planes.length === 0 || validAt < from || validAt > to) return false;
  const frames = catalog.frames(product);
  const { role } = PRODUCTS[product];
  if (role === 'radar') {
    const times = frames.map((frame) => frame.validAt).filter((time) => time <= to);
    return Math.max(...times) - validAt <= UNTHINNED_RADAR_MS || thinRadar(times).includes(validAt);
  }
  const successor =
    role === 'nowcast' ? nextNowcast(step, catalog) : frames.find((frame) => frame.validAt === validAt);
  return !successor || successor.runId === step.runId || Math.abs(now - successor.storedAt) < GRACE_MS;
}

/** The names of the shelves that something may still read. */
export function shelvesInUse(catalog: Catalog, now: number): Set<string> {
  const inUse = new Set<string>();
  const keep = ({ runId, runAt }: Run, use: Shelf['use']) => {
    // A run from the future was stored before the clock was put back, and would hide all later ones.
    if (runAt <= now + GRACE_MS) inUse.add(shelfName({ runId, use }));
  };
  const isSpent = (run: Run) =>
    run.endsAt < now ||
    catalog.series.some(
      (other) => other.product === run.product && other.runAt > run.runAt && other.endsAt >= run.endsAt,
    );

  for (const series of catalog.series) if (!isSpent(series)) keep(series, 'series');
  for (const step of catalog.steps.values()) {
    if (isWantedOnMap(step, catalog, now)) keep(step, 'map');
    if (!step.stagedOn) continue;
    if (!isSpent(step) && !catalog.series.some(({ runId }) => runId === step.runId)) {
      for (const use of ['early', 'later', 'series'] as const) keep(step, use);
    }
    const pastMs = PRODUCTS[step.product].series?.pastMs ?? 0;
    if (step.stagedOn === 'early' && step.validAt > now - pastMs) keep(step, 'early');
  }
  return inUse;
}

/** The shelves to give up, oldest run first, for the rest to fit in the cap. */
export function overCap<Sized extends Shelf & { bytes: number }>(
  shelves: Sized[],
  catalog: Catalog,
  capBytes: number,
) {
  const runTimes = new Map([...catalog.steps.values()].map(({ runId, runAt }) => [runId, runAt]));
  let total = 0;
  return shelves
    .toSorted((a, b) => (runTimes.get(b.runId) ?? 0) - (runTimes.get(a.runId) ?? 0))
    .filter(({ bytes }) => (total += bytes) > capBytes);
}
