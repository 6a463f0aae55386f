import { toIso } from '@/core/time';
import { Problem } from '@/server/http/problem';
import type { Platform } from '@/server/platform/platform';

/**
 * What a process remembers of a polled feed, until the signal named after the feed says that it was read again.
 * It is only as fresh as the `companion` feed that is read with it.
 */
export function createFeedView<View extends object>(
  { signals, feedHealth }: Platform,
  { feed, companion = feed }: { feed: string; companion?: string },
  load: (checkedAt: string | null) => Promise<View>,
) {
  let remembered: Promise<View & { checkedAt: string | null }> | undefined;
  const forget = () => (remembered = undefined);
  signals.on(feed, forget);

  async function reload() {
    const statuses = await feedHealth.list();
    const [ownMs, companionMs] = [feed, companion].map(
      (name) => statuses.find((status) => status.feed === name)?.lastSuccessAt,
    );
    const checkedAt = ownMs ? toIso(Math.min(ownMs, companionMs ?? ownMs)) : null;
    return { ...(await load(checkedAt)), checkedAt };
  }

  function current() {
    if (!remembered) (remembered = reload()).catch(forget);
    return remembered;
  }

  return {
    current,
    /** For a route: before the first good reading there is nothing true to say, not even "none". */
    async checked() {
      const { checkedAt, ...view } = await current();
      if (checkedAt === null) throw new Problem(503, `The ${feed} feed has not been read yet.`);
      return { ...view, checkedAt };
    },
  };
}
