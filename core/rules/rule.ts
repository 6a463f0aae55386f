import * as z from 'zod';
import { ruleMetricSchema } from './metrics';

export const RULE_LIMITS = { conditions: 5, nameLength: 40, shortestHours: 12 };

/** 0 is Sunday. */
export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
export const WEEKDAYS = [1, 2, 3, 4, 5];

const identifier = z.string().regex(/^[\w-]{1,64}$/);
const hourOfDay = z.int().min(0).max(23);

const conditionSchema = z.object({
  metric: ruleMetricSchema,
  /** `around` is for the wind's direction. */
  test: z.enum(['atMost', 'atLeast', 'around']),
  /** In the metric's base unit. */
  value: z.number(),
});
export type RuleCondition = z.infer<typeof conditionSchema>;

/** A rule marks hours at every place, and notifies for one. */
export const ruleSchema = z.object({
  id: identifier,
  name: z
    .string()
    .trim()
    .min(1, 'Give the rule a name.')
    .max(RULE_LIMITS.nameLength, `Use at most ${RULE_LIMITS.nameLength} characters.`),
  conditions: z.array(conditionSchema).min(1).max(RULE_LIMITS.conditions),
  light: z.enum(['any', 'day', 'night']),
  days: z.array(z.int().min(0).max(6)).min(1, 'Pick at least one day.').max(7),
  /** The place's own clock. The span may cross midnight, and equal ends mean all day. */
  fromHour: hourOfDay,
  toHour: hourOfDay,
  shortestHours: z.int().min(1).max(RULE_LIMITS.shortestHours),
  /** How long before a window to notify; 0 is never. */
  noticeHours: z.int().min(0).max(24),
  placeId: identifier.nullable(),
  /** In a registration: the tide station that the user chose for the place, in place of the nearest. */
  tideStationId: z
    .string()
    .regex(/^[\w-]{1,120}$/)
    .optional(),
});
export type Rule = z.infer<typeof ruleSchema>;

/** What a rule asks of the weather and the clock. */
export type RuleTerms = Omit<Rule, 'id' | 'name' | 'noticeHours' | 'placeId' | 'tideStationId'>;

export const needsTides = ({ conditions }: RuleTerms): boolean =>
  conditions.some(({ metric }) => metric === 'tideM');
