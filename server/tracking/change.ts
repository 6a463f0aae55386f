/** A storm's or fire's latest change of status. `count` tells whether a phone has heard of it. */
export type Counted<Change> = Change & { count: number; atMs: number };

export const countChange = <Change extends object>(
  before: Counted<Change> | null | undefined,
  change: Change | null,
  atMs: number,
): Counted<Change> | null =>
  change ? { ...change, count: (before?.count ?? 0) + 1, atMs } : (before ?? null);
