import { describePlan } from '@/core/premium/plan-words';
import { useApp } from '@/state/app';
import { useNow } from '@/state/now';
import { useEntitlement } from '@/state/premium';

export const usePlanWords = () =>
  describePlan(useEntitlement(), useNow(), useApp().services.system.region().timeZone);
