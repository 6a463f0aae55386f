import { onTestFinished } from 'vitest';
import { SECOND_MS } from '@/core/time';
import { createAlerts } from '@/server/alerts/alerts';
import { nwsAlerts } from '@/server/sources/nws/alerts';
import { workersOnOneDatabase } from '@/test/push/workers';
import { recordingSenders, registerDevice } from '@/test/support/devices';
import { startFeedMirror } from '@/test/support/feed-mirror';
import { mirrorFetcher, stoppedClock } from '@/test/support/platform';
import { nwsFeed, START } from './nws-samples';

/** Gives a way to start the real NWS source, poller, matcher and outbox on a local feed. */
export function alertRigs() {
  const startWorker = workersOnOneDatabase();

  return async function startRig({ nowcast, forecasts, ROLE, unbudgeted } = {}) {
    const clock = stoppedClock(START);
    const feed = nwsFeed();
    const mirror = await startFeedMirror(feed.replay);
    const { sent, senders } = recordingSenders();

    async function addWorker() {
      const { platform, push } = await startWorker({ clock, senders, ROLE });
      const sources = [nwsAlerts(unbudgeted ? mirror.fetcher : mirrorFetcher(platform, mirror.url))];
      return { platform, push, alerts: await createAlerts(platform, { sources, push, nowcast, forecasts }) };
    }

    const rig = {
      ...(await addWorker()),
      ...{ clock, feed, mirror, sent, senders, addWorker },
      titles: () => sent.map(({ message }) => message.title),
      get: async (url, query) => (await rig.platform.api.inject({ url, query })).json(),
      at: ({ lat, lon }) => rig.get('/v1/alerts', { lat, lon }),
      async register(fields) {
        const device = await registerDevice(rig.platform, fields);
        await rig.push.flush();
        return device;
      },
      /** Half a minute on, the feed lists these. */
      async poll(...features) {
        feed.features = features;
        clock.advance(30 * SECOND_MS);
        await rig.alerts.catchUp();
      },
      async restart() {
        await rig.platform.stop();
        Object.assign(rig, await addWorker());
      },
    };
    onTestFinished(mirror.close);
    return rig;
  };
}
