import { HOUR_MS } from '@/core/time';
import type { ForecastSnapshot } from './snapshot';

type Dated = Pick<ForecastSnapshot, 'fetchedAt' | 'issuedAt'>;

export const OUTDATED_AFTER_MS = 3 * HOUR_MS;
/** Global models run every six hours and arrive up to eight late, so a younger issue can be the newest. */
const ISSUE_OUTDATED_AFTER_MS = 18 * HOUR_MS;

export const isOldIssue = ({ issuedAt }: Dated, nowMs: number): boolean =>
  nowMs - Date.parse(issuedAt) > ISSUE_OUTDATED_AFTER_MS;

/** Whether to say "Data may be outdated": it was fetched long ago, or was already old when fetched. */
export const isOutdated = (snapshot: Dated, nowMs: number): boolean =>
  nowMs - Date.parse(snapshot.fetchedAt) > OUTDATED_AFTER_MS || isOldIssue(snapshot, nowMs);

/** The snapshot to keep. A reply that is already outdated never replaces one issued after it. */
export function newerSnapshot<T extends Dated>(kept: T | null | undefined, arrived: T, nowMs: number): T {
  const isStepBack = kept && Date.parse(arrived.issuedAt) < Date.parse(kept.issuedAt);
  return isStepBack && isOutdated(arrived, nowMs) ? kept : arrived;
}
