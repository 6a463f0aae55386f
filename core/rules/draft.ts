import type { Units } from '@/core/units/units';
import { RULE_METRICS, type RuleMetricId } from './metrics';
import { ruleSchema, type Rule, type RuleCondition } from './rule';
import { readThreshold, roundThreshold, writeThreshold } from './threshold';

export const COMPASS_STEP_DEG = 45;

/** A condition while it is edited. `value` stands until its text is changed, so that saving never rounds it. */
export type DraftCondition = Omit<RuleCondition, 'value'> & { text: string; value?: number };
export type RuleDraft = Omit<Rule, 'conditions'> & { conditions: DraftCondition[] };

/** Starts from the reading that prompted it, where there is one. */
export function newCondition(metric: RuleMetricId, reading: number | null, units: Units): DraftCondition {
  if (metric === 'windDeg') {
    return {
      metric,
      test: 'around',
      text: '',
      value: (Math.round((reading ?? 0) / COMPASS_STEP_DEG) * COMPASS_STEP_DEG) % 360,
    };
  }
  return {
    metric,
    test: 'atLeast',
    text: reading === null ? '' : writeThreshold(metric, roundThreshold(metric, reading, units), units),
  };
}

export const draftOf = (rule: Rule, units: Units): RuleDraft => ({
  ...rule,
  conditions: rule.conditions.map((condition) => ({
    ...condition,
    text: writeThreshold(condition.metric, condition.value, units),
  })),
});

function contradictionOf({ metric, test, value }: RuleCondition, all: RuleCondition[]): string | undefined {
  const isUnderAFloor = all.some(
    (other) => other.metric === metric && other.test === 'atLeast' && other.value > value,
  );
  return test === 'atMost' && isUnderAFloor
    ? 'This is below the “at least” value, so no hour could match.'
    : undefined;
}

/** A rule that still bears its first metric's name follows that metric. */
export function withConditions(draft: RuleDraft, conditions: DraftCondition[]): RuleDraft {
  const nameFor = ([first]: DraftCondition[]) => (first ? RULE_METRICS[first.metric].name : '');
  return {
    ...draft,
    conditions,
    name: draft.name === nameFor(draft.conditions) ? nameFor(conditions) : draft.name,
  };
}

/** The rule as far as it can be read, and what is wrong with each field. */
export function readDraft(draft: RuleDraft, units: Units) {
  const readings = draft.conditions.map(({ metric, test, text, value }) => ({
    metric,
    test,
    ...(value === undefined ? readThreshold(metric, text, units) : { value }),
  }));
  const rule: Rule = {
    ...draft,
    name: draft.name.trim(),
    conditions: readings.flatMap((reading) => ('value' in reading ? reading : [])),
  };
  const faultIn = (field: 'name' | 'days') =>
    ruleSchema.shape[field].safeParse(draft[field]).error?.issues[0]?.message;
  const faults = {
    name: faultIn('name'),
    days: faultIn('days'),
    conditions: readings.map((reading) =>
      'fault' in reading ? reading.fault : contradictionOf(reading, rule.conditions),
    ),
  };
  return { rule, faults, hasSoundTerms: !faults.days && !faults.conditions.some(Boolean) };
}
