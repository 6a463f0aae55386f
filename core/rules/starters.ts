import type { Units } from '@/core/units/units';
import { EVERY_DAY, WEEKDAYS, type Rule, type RuleCondition } from './rule';
import { roundThreshold } from './threshold';

type RuleTemplate = Omit<Rule, 'id' | 'placeId'>;

const atMost = (metric: RuleCondition['metric'], value: number): RuleCondition => ({
  metric,
  test: 'atMost',
  value,
});
const atLeast = (metric: RuleCondition['metric'], value: number): RuleCondition => ({
  metric,
  test: 'atLeast',
  value,
});

export const template = (
  name: string,
  conditions: RuleCondition[],
  rest: Partial<RuleTemplate> = {},
): RuleTemplate => ({
  name,
  conditions,
  light: 'any',
  days: EVERY_DAY,
  fromHour: 0,
  toHour: 0,
  shortestHours: 1,
  noticeHours: 3,
  ...rest,
});

export const STARTERS: RuleTemplate[] = [
  // Frost forms on the ground while the air at head height is still a little above freezing.
  template('First frost', [atMost('tempC', 2)], { noticeHours: 12 }),
  template('Dry commute', [atMost('popPct', 20)], {
    days: WEEKDAYS,
    fromHour: 7,
    toHour: 9,
    shortestHours: 2,
    noticeHours: 12,
  }),
  template(
    'Good run',
    [atLeast('feelsC', 5), atMost('feelsC', 20), atMost('popPct', 20), atMost('aqi', 50)],
    { light: 'day', noticeHours: 1 },
  ),
  template('Low tide in daylight', [atMost('tideM', 0.3)], { light: 'day' }),
  template('Clear dark sky', [atMost('cloud', 15), atMost('moonIllum', 30)], {
    light: 'night',
    shortestHours: 3,
  }),
];

/** So that 2 °C starts as 36 °F, not 35.6. */
export const inRoundNumbers = (rule: RuleTemplate, units: Units): RuleTemplate => ({
  ...rule,
  conditions: rule.conditions.map((condition) => ({
    ...condition,
    value: roundThreshold(condition.metric, condition.value, units),
  })),
});
