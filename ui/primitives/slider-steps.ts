import type { AccessibilityActionEvent } from 'react-native';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
// prettier-ignore
const STEPS: Record<string, number> = {
  increment: 1, decrement: -1, ArrowRight: 1, ArrowLeft: -1, Home: -Infinity, End: Infinity,
};

/** The props that let the keys and a screen reader step a slider. Home and End step by infinity. */
export function sliderSteps(stepBy: (steps: number) => void) {
  function step(name: string): boolean {
    const steps = STEPS[name];
    if (steps) stepBy(steps);
    return Boolean(steps);
  }
  return {
    accessibilityActions: ACTIONS,
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) => step(nativeEvent.actionName),
    onKeyDown: (event: KeyboardEvent) => step(event.key) && event.preventDefault(),
  };
}
