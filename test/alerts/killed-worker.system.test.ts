import { describe, expect, it, onTestFinished } from 'vitest';
import { MINUTE_MS, toIso } from '@/core/time';
import { createPush } from '@/server/push/push';
import { OFFICIAL_DATA_SET } from '@/core/data-set';
import { startApnsServer } from '@/test/support/apns-server';
import { HOME, registerDevice } from '@/test/support/devices';
import { startFeedMirror } from '@/test/support/feed-mirror';
import { createTestPlatform } from '@/test/support/platform';
import { hasRecordings } from '@/test/support/recordings';
import { startServerProcess } from '@/test/support/server-process';
import { nwsAlert, nwsFeed, square } from './nws-samples';
import { CAROLINA_PLACES, montana, newsIn, tornadoMoments } from './replay';

const TIMES = ['sent', 'onset', 'expires', 'ends'];

/** A recorded list, as if it had been made now. */
const movedToNow = ({ at, features }) =>
  features.map(({ geometry, properties }) => {
    const moved = TIMES.map((field) => [
      field,
      properties[field] && toIso(Date.parse(properties[field]) - at + Date.now()),
    ]);
    return { geometry, properties: { ...properties, ...Object.fromEntries(moved) } };
  });

function sampleOutbreak() {
  const places = Array.from({ length: 40 }, (_, index) => ({ ...HOME, name: `Home ${index}` }));
  const features = [nwsAlert({ code: 'NEW.KBOU.SV.W.0001', geometry: square(HOME), at: Date.now() })];
  return {
    places,
    features,
    outlines: {},
    news: places.map(({ name }) => `${name}: Severe Thunderstorm Warning`),
  };
}

/** The sample, with the tornado warning's start and the Montana history's end. */
function recordedOutbreak() {
  const sample = sampleOutbreak();
  const { places, outlines, moments } = montana();
  const zoneNews = moments
    .at(-1)
    .features.flatMap(({ properties: { affectedZones, event } }) =>
      affectedZones.map((link) => `${link.split('/zones/')[1]}: ${event}`),
    );
  return {
    outlines,
    places: [...sample.places, ...places, ...CAROLINA_PLACES],
    features: [...sample.features, ...movedToNow(moments.at(-1)), ...movedToNow(tornadoMoments()[0])],
    news: [...sample.news, ...zoneNews, 'Grover: Tornado Warning', 'York: Tornado Warning'],
  };
}

describe('a production worker that is killed in the middle of a fan-out', () => {
  it(
    'leaves another to finish it, so that each phone shows each alert once',
    { timeout: 3 * MINUTE_MS },
    async () => {
      const { places, features, outlines, news } = hasRecordings ? recordedOutbreak() : sampleOutbreak();
      const platform = await createTestPlatform({ dataSet: OFFICIAL_DATA_SET, environment: { ROLE: 'api' } });
      onTestFinished(platform.stop);
      await createPush(platform, { senders: {} });
      for (const place of places) await registerDevice(platform, { places: [place] });

      const mirror = await startFeedMirror(Object.assign(nwsFeed(), { features, outlines }).replay);
      onTestFinished(mirror.close);
      let pushes = 0;
      let killed;
      const apns = await startApnsServer(async () => {
        if (++pushes === 10) killed = first.then((worker) => worker.stop('SIGKILL'));
        if (pushes <= 10 || second) return undefined;
        await killed;
        return { status: 503, reason: 'ServiceUnavailable' };
      });
      onTestFinished(apns.close);

      const startWorker = () =>
        startServerProcess('production', {
          ...apns.environment,
          DATABASE_URL: platform.settings.DATABASE_URL,
          FEED_MIRROR: mirror.url,
          ROLE: 'worker',
        });
      const first = startWorker();
      let second;
      onTestFinished(() => Promise.all([first, second].map(async (worker) => (await worker)?.stop())));
      await expect.poll(() => pushes, { timeout: MINUTE_MS }).toBeGreaterThanOrEqual(10);
      await killed;
      expect(apns.received.length).toBeLessThan(news.length);
      second = await startWorker();

      await expect
        .poll(() => platform.metrics.metrics(), { timeout: MINUTE_MS, interval: 500 })
        .toContain('outbox_depth 0');
      const shown = () =>
        new Map(
          apns.received.map(({ token, headers, payload }) => [
            token + headers['apns-collapse-id'],
            newsIn(payload.aps.alert),
          ]),
        );
      await expect.poll(() => [...shown().values()].sort(), { timeout: MINUTE_MS }).toEqual(news.sort());
    },
  );
});
