import type { RunProgress, Work } from './ingest-plan';
import { PRODUCTS } from './products';
import type { GridSource } from './source';

export interface Failure {
  work: Work;
  error: unknown;
}

/** One bad step in a run, with a good one after it. */
function isIsolated(work: Work, runs: RunProgress[]): boolean {
  const { run, stored, failures } = work.progress;
  if (work.kind !== 'step' || failures > 1) return false;
  const hasLaterRun = runs.some((other) => other.run.runAt > run.runAt && other.stored.size > 0);
  return hasLaterRun || Math.max(...stored) > work.validAt;
}

/** Throws unless a pass leaves the product up to date, which it can be in spite of a bad file. */
export function checkPass(
  { product, overdueMs = Infinity }: GridSource,
  runs: RunProgress[],
  failures: Failure[],
  nowMs: number,
): void {
  const recent = runs.filter(({ run, stored }) => stored.size > 0 && nowMs - run.runAt <= overdueMs);
  const isServed = recent.some(({ lacksSeries }) => !(PRODUCTS[product].series && lacksSeries));
  const fault = failures.find(({ work }) => !isServed || !isIsolated(work, runs));
  if (fault) throw fault.error;
  if (recent.length === 0) throw new Error('No recent run has been published');
}
