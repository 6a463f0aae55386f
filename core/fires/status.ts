import type { FireSummary } from './fire';

const GROWTH_FACTOR = 1.5;
const QUARTER_PCT = 25;

/** The marks that a fire has passed. They only rise, so figures that wobble pass each one once. */
export interface FireStatus {
  acres: number | null;
  /** 0, 25, 50, 75 or 100. */
  containedPct: number;
}

/** At least one of the two is set. */
export interface FireChange {
  grewFromAcres: number | null;
  passedPct: number | null;
}

/** A fire's status after a new report, and what changed, if anything. A first report changes nothing. */
export function advanceStatus(
  before: FireStatus | undefined,
  report: Pick<FireSummary, 'acres' | 'containedPct'>,
): { status: FireStatus; change: FireChange | null } {
  const acres = report.acres || null;
  const quarterPct = Math.floor((report.containedPct ?? 0) / QUARTER_PCT) * QUARTER_PCT;
  if (!before) return { status: { acres, containedPct: quarterPct }, change: null };

  const grew = before.acres !== null && acres !== null && acres >= before.acres * GROWTH_FACTOR;
  const passed = quarterPct > before.containedPct;
  const change = { grewFromAcres: grew ? before.acres : null, passedPct: passed ? quarterPct : null };
  return {
    status: {
      acres: grew ? acres : (before.acres ?? acres),
      containedPct: Math.max(before.containedPct, quarterPct),
    },
    change: grew || passed ? change : null,
  };
}
