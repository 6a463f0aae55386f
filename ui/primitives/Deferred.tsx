import { useEffect, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';
import { ErrorState } from './States';

/** Code that is left out of the web app's first load. Unlike React.lazy, a failed load can be tried again. */
export function deferCode<Module>(importModule: () => Promise<Module>) {
  const state = createStore(() => ({ module: null as Module | null, failed: false }));
  const load = () =>
    void importModule().then(
      (module) => state.setState({ module, failed: false }),
      () => state.setState({ failed: true }),
    );
  return { state, load };
}

interface DeferredProps<Module> {
  code: ReturnType<typeof deferCode<Module>>;
  children(module: Module): ReactNode;
}

export function Deferred<Module>({ code, children }: DeferredProps<Module>) {
  const { module, failed } = useStore(code.state);
  useEffect(() => code.load(), [code]);
  if (module) return children(module);
  return failed ? <ErrorState title="This could not be loaded" onRetry={code.load} /> : null;
}
