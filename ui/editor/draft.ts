import { useState } from 'react';
import { isSameLayout, type Layout } from '@/core/layout/layout';
import { layoutStore } from '@/state/layout';
import { useAppStore } from '@/state/store';

/** The layout being edited, with every step kept so that each can be undone. */
export function useDraft() {
  const saved = useAppStore(layoutStore, (layout) => layout);
  const [steps, setSteps] = useState<Layout[]>([]);
  const draft = steps[steps.length - 1] ?? saved;
  return {
    draft,
    isChanged: !isSameLayout(draft, saved),
    canUndo: steps.length > 0,
    undo: () => setSteps(steps.slice(0, -1)),
    change(part: Partial<Layout>) {
      const next = { ...draft, ...part };
      if (!isSameLayout(next, draft)) setSteps([...steps, next]);
    },
  };
}
