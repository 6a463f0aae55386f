import type { TimeSpan } from '@/core/cards/series';
import type { ForecastSnapshot } from '@/core/forecast/snapshot';
import type { Place } from '@/core/places/place';
import type { RuleMetricId } from '@/core/rules/metrics';
import { needsTides, type RuleTerms } from '@/core/rules/rule';
import { ruleHoursOf, windowsOf, type RuleHours } from '@/core/rules/windows';
import { useRules } from '@/state/rules';
import { useTides } from '@/state/tides';
import type { PlaceWeather } from '@/ui/cards/definition';

/** The place's week, with its tides if one of the rules asks for them. */
export function useRuleHours(place: Place, snapshot: ForecastSnapshot, rules: RuleTerms[]): RuleHours {
  const state = useTides(place, rules.some(needsTides));
  return ruleHoursOf(snapshot, state.status === 'ready' ? state.tides.points : []);
}

/** The hours to shade on a chart of these metrics: the windows of the rules that test one of them. */
export function useRuleSpans({ place, outlook }: PlaceWeather, metrics: readonly RuleMetricId[]): TimeSpan[] {
  const rules = useRules().activeRules.filter(({ conditions }) =>
    conditions.some(({ metric }) => metrics.includes(metric)),
  );
  const hours = useRuleHours(place, outlook.snapshot, rules);
  const merged: TimeSpan[] = [];
  for (const window of rules
    .flatMap((rule) => windowsOf(rule, hours, outlook.nowMs))
    .sort((a, b) => a.fromMs - b.fromMs)) {
    const last = merged.at(-1);
    if (last && window.fromMs <= last.toMs) last.toMs = Math.max(last.toMs, window.toMs);
    else merged.push(window);
  }
  return merged;
}
