import { fetchTile } from './fetch-tile';

/** What an entry costs besides its bytes, so that empty tiles count too. */
const ENTRY_BYTES = 512;

interface Download {
  bytes: Promise<ArrayBuffer | null>;
  request: AbortController;
  waiting: number;
}

/**
 * Keeps the most recent tiles, still compressed. The map holds only a few frames, so without this every
 * loop would ask for them all again.
 */
export function createTileStore(budgetBytes: number) {
  /** Oldest first. Null marks a tile that the map had to go without. */
  const kept = new Map<string, ArrayBuffer | null>();
  const downloads = new Map<string, Download>();
  let keptBytes = 0;

  function forget(url: string) {
    const bytes = kept.get(url);
    if (kept.delete(url)) keptBytes -= ENTRY_BYTES + (bytes?.byteLength ?? 0);
  }

  function keep(url: string, bytes: ArrayBuffer | null) {
    forget(url);
    kept.set(url, bytes);
    keptBytes += ENTRY_BYTES + (bytes?.byteLength ?? 0);
    for (const oldest of kept.keys()) {
      if (keptBytes <= budgetBytes) break;
      forget(oldest);
    }
  }

  /** Those who ask together share one request, which is given up when the last of them leaves. */
  async function download(url: string, signal: AbortSignal) {
    const request = new AbortController();
    const shared = downloads.get(url) ?? { request, waiting: 0, bytes: fetchTile(url, 'GET', request) };
    const finish = () => downloads.get(url) === shared && downloads.delete(url);
    const leave = () => --shared.waiting === 0 && finish() && shared.request.abort();
    downloads.set(url, shared);
    shared.waiting++;
    signal.addEventListener('abort', leave);
    const bytes = await shared.bytes;
    signal.removeEventListener('abort', leave);
    if (bytes) keep(url, bytes);
    finish();
    return bytes;
  }

  return {
    async read(url: string, signal: AbortSignal): Promise<ArrayBuffer | null> {
      const bytes = kept.get(url) ?? (await download(url, signal));
      if (!signal.aborted) keep(url, bytes);
      return bytes;
    },
    /** Also false, once, for a tile that failed the map earlier: its square would otherwise pass for dry. */
    async arrives(url: string, signal: AbortSignal): Promise<boolean> {
      const bytes = kept.has(url) ? kept.get(url) : await download(url, signal);
      if (!bytes && !signal.aborted) forget(url);
      return Boolean(bytes);
    },
    clear: () => [...kept.keys()].forEach(forget),
  };
}
