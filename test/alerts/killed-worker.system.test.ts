import { expect, it, onTestFinished } from 'vitest';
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

const PUSHES_BEFORE_THE_KILL = 10;

/** Two production workers. The one that sends the tenth push is killed before it hears the answer. */
async function startDoomedPair(environment) {
  const accepted = [];
  async function startWorker() {
    let killed;
    const apns = await startApnsServer((push) => {
      if (!killed && accepted.push(push) === PUSHES_BEFORE_THE_KILL) killed = stop();
      return killed;
    });
    const worker = startServerProcess('production', { ...environment, ...apns.environment, ROLE: 'worker' });
    const stop = async () => void (await (await worker).stop('SIGKILL'));
    onTestFinished(() => stop().finally(apns.close));
    return worker;
  }
  await Promise.all([startWorker(), startWorker()]);
  return accepted;
}

it(
  'when one of two workers is killed in a fan-out, each phone still shows each alert once',
  async () => {
    const { places, features, outlines, news } = hasRecordings ? recordedOutbreak() : sampleOutbreak();
    const platform = await createTestPlatform({ dataSet: OFFICIAL_DATA_SET, environment: { ROLE: 'api' } });
    onTestFinished(platform.stop);
    await createPush(platform, { senders: {} });
    for (const place of places) await registerDevice(platform, { places: [place] });
    const mirror = await startFeedMirror(Object.assign(nwsFeed(), { features, outlines }).replay);
    onTestFinished(mirror.close);

    const accepted = await startDoomedPair({
      DATABASE_URL: platform.settings.DATABASE_URL,
      FEED_MIRROR: mirror.url,
    });
    function onPhones() {
      const twins = accepted.map(({ token, headers, payload }) => [
        token + headers['apns-collapse-id'],
        payload.aps.alert,
      ]);
      return [...new Map(twins).values()].map(newsIn).sort();
    }
    const patience = { timeout: 2 * MINUTE_MS, interval: 250 };
    await expect.poll(onPhones, patience).toEqual(news.sort());
    await expect.poll(() => platform.metrics.metrics(), patience).toContain('petrel_outbox_depth 0');
    expect(onPhones()).toEqual(news);
    expect(accepted.length).toBeGreaterThan(news.length);
  },
  4 * MINUTE_MS,
);
