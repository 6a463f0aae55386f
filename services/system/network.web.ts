import { SECOND_MS } from '@/core/time';
import type { System } from './system';

const PROBE_MS = 2 * SECOND_MS;
const EVENTS = ['online', 'offline'];

const serverAnswers = () =>
  fetch('/', { method: 'HEAD', cache: 'no-store', signal: AbortSignal.timeout(5 * PROBE_MS) }).then(
    () => true,
    () => false,
  );

/** A browser with no network still reaches a server on its own machine, so "offline" is checked. */
export const onNetworkChange: System['onNetworkChange'] = (listener) => {
  let last: boolean | undefined;
  async function look() {
    // The network may come back while a probe is failing.
    const online = navigator.onLine || (await serverAnswers()) || navigator.onLine;
    if (online !== last) listener((last = online));
  }
  void look();
  const probing = setInterval(look, PROBE_MS);
  for (const event of EVENTS) addEventListener(event, look);
  return () => {
    clearInterval(probing);
    for (const event of EVENTS) removeEventListener(event, look);
  };
};
