import { useEffect, useState } from 'react';
import { SECOND_MS } from '@/core/time';
import { useMapContext } from '@/ui/map/engine/engine';

const FIRST_RETRY_MS = 2 * SECOND_MS;
const SLOWEST_RETRY_MS = 15 * SECOND_MS;

/** Finds which of some tiles fail, and keeps trying those. `recoveries` counts the times that one came back. */
export function useMissingTiles(urls: string[]) {
  const { tileArrives } = useMapContext().engine;
  const list = urls.join('\n');
  const [found, setFound] = useState({ list: '', missing: [] as string[], recoveries: 0 });

  useEffect(() => {
    const asking = new AbortController();
    let timer: ReturnType<typeof setTimeout>;
    async function check(candidates: string[], retryMs: number) {
      const arrivals = await Promise.all(candidates.map((url) => tileArrives(url, asking.signal)));
      if (asking.signal.aborted) return;
      const missing = candidates.filter((_, index) => !arrivals[index]);
      setFound((before) => ({
        list,
        missing,
        recoveries: before.recoveries + Number(before.missing.some((url) => !missing.includes(url))),
      }));
      if (missing.length > 0)
        timer = setTimeout(check, retryMs, missing, Math.min(1.5 * retryMs, SLOWEST_RETRY_MS));
    }
    void check(list.split('\n'), FIRST_RETRY_MS);
    return () => {
      asking.abort();
      clearTimeout(timer);
    };
  }, [list, tileArrives]);

  return { isChecked: found.list === list, missing: found.missing, recoveries: found.recoveries };
}
