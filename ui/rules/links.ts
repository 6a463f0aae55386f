import { router } from 'expo-router';
import { ALLOWANCES } from '@/core/premium/features';
import type { App } from '@/state/app';
import { canUseNow } from '@/state/premium';
import { hasRoomForRule } from '@/state/rules';
import { openPaywall } from '@/ui/primitives/Lock';
import { showToast } from '@/ui/primitives/toast';

/** A saved rule's `id`, a `starter`'s name, or the `metric` and `value` that prompted a new one. */
export type RuleParams = Partial<Record<'id' | 'starter' | 'metric' | 'value', string>>;

export const openRule = (params: RuleParams): void => router.push({ pathname: '/rules/edit', params });

export function explainNoRoom(app: App): void {
  if (canUseNow(app, 'more-rules'))
    showToast(`You can keep ${ALLOWANCES.rules.premium} rules. Delete one to add another.`);
  else openPaywall('more-rules');
}

export const startRule = (app: App, params: RuleParams = {}): void =>
  hasRoomForRule(app) ? openRule(params) : explainNoRoom(app);
