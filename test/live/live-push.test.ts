import { describe, expect, it, onTestFinished } from 'vitest';
import { DEFAULT_ALERT_PREFS } from '@/core/alerts/preferences';
import { readLiveData } from '@/core/live/data-message';
import { liveVerdict } from '@/core/live/verdict';
import { unknownNextHour } from '@/core/precipitation/minutes';
import { precipitationTiming, timingOfRates } from '@/core/precipitation/timing';
import { MINUTE_MS } from '@/core/time';
import { createLivePrecipitation, LIVE_JOB } from '@/server/live/live';
import { createApnsSender } from '@/server/push/apns';
import { createPush } from '@/server/push/push';
import { startApnsServer } from '@/test/support/apns-server';
import { HOME, LIFETIME, recordingSenders, registerDevice } from '@/test/support/devices';
import { createTestPlatform, stoppedClock } from '@/test/support/platform';
import { hourWithShowers } from './showers';

/** 14:00 in Denver. */
const START = Date.parse('2026-06-10T20:00:00Z');
const [START_TOKEN, FIRST_TOKEN] = ['a', 'b'].map((digit) => digit.repeat(64));
const LIVE = { enabled: true, startToken: START_TOKEN, activityToken: null };

async function serverWith(showers, fields = {}, apnsScript = undefined) {
  const clock = stoppedClock(START);
  const radar = { isUp: true };
  const [apns, platform] = await Promise.all([startApnsServer(apnsScript), createTestPlatform({ clock })]);
  onTestFinished(() => platform.stop().then(apns.close));

  const hourAt = ({ id }) =>
    radar.isUp
      ? hourWithShowers(START, id === HOME.id ? showers : [], clock.now())
      : unknownNextHour(clock.now());
  const nowcast = {
    nextHourAt: async (place) => hourAt(place),
    scan: async () => ({ timingAt: (place) => precipitationTiming(hourAt(place), clock.now()) }),
  };
  const android = recordingSenders();
  const push = await createPush(platform, {
    senders: { ...android.senders, ios: createApnsSender(apns.options) },
  });
  await createLivePrecipitation(platform, { nowcast, push });
  const phone = await registerDevice(platform, {
    entitlement: LIFETIME,
    activePlaceId: HOME.id,
    live: LIVE,
    ...fields,
  });
  await push.flush();

  async function pass(minutes) {
    for (let minute = 0; minute < minutes; minute++) {
      clock.advance(MINUTE_MS);
      await platform.jobs.runNow(LIVE_JOB);
      await push.flush();
    }
  }
  const pushes = () =>
    apns.received.map(
      ({ payload: { aps } }) =>
        `${(aps.timestamp * 1000 - START) / MINUTE_MS} ${aps.event}: ${JSON.parse(aps['content-state'].props).sentence}`,
    );
  return { apns, android, phone, radar, pass, pushes };
}

describe('live precipitation with the app closed', () => {
  it('follows a shower through start, update and end pushes, each under 4 KB', async () => {
    const { apns, phone, pass, pushes } = await serverWith([[12, 24]], {
      places: [{ ...HOME, name: '"雨'.repeat(60) }],
    });
    await phone.update({ live: { ...LIVE, activityToken: FIRST_TOKEN } });
    await pass(30);

    expect(pushes()).toEqual([
      '0 start: Rain starts in 12 min',
      '5 update: Rain starts in 7 min',
      '10 update: Rain starts in 2 min',
      '12 update: Rain stops in 12 min',
      '17 update: Rain stops in 7 min',
      '22 update: Rain stops in 2 min',
      '24 end: Dry for the next hour',
    ]);
    const [start, ...rest] = apns.received;
    expect(start).toMatchObject({
      token: START_TOKEN,
      payload: {
        aps: { 'attributes-type': 'LiveActivityAttributes', 'stale-date': START / 1000 + 600, alert: {} },
      },
    });
    expect(rest.filter(({ payload }) => 'alert' in payload.aps)).toEqual([]);
    expect(new Set(rest.map(({ token }) => token))).toEqual(new Set([FIRST_TOKEN]));
    expect(Math.max(...apns.received.map(({ bytes }) => bytes))).toBeLessThan(4096);
  });

  it("rests, then starts afresh for the next shower, though the registration still holds the ended one's token", async () => {
    const { phone, pass, pushes } = await serverWith([
      [1, 3],
      [66, 80],
    ]);
    await phone.update({ live: { ...LIVE, activityToken: FIRST_TOKEN } });
    await pass(24);
    expect(pushes().slice(-2)).toEqual(['3 end: Dry for the next hour', '23 start: Rain starts in 43 min']);
  });

  it('never starts a second one beside one that it cannot reach', async () => {
    const { pass, pushes } = await serverWith([
      [1, 3],
      [66, 80],
    ]);
    await pass(12);
    expect(pushes()).toEqual(['0 start: Rain starts in 1 min']);
  });

  it('starts afresh for the next shower when the first was dismissed before any update', async () => {
    const { phone, pass, pushes } = await serverWith([
      [1, 4],
      [66, 80],
    ]);
    for (const activityToken of [FIRST_TOKEN, null]) {
      await phone.update({ live: { ...LIVE, activityToken } });
      await pass(1);
    }
    await pass(23);
    expect(pushes().at(-1)).toBe('24 start: Rain starts in 42 min');
  });

  it('sends nothing more to one that Apple calls gone, and starts afresh only for the next shower', async () => {
    const refused = [];
    const refuseFirst = ({ token, payload }) => {
      if (token !== FIRST_TOKEN) return undefined;
      refused.push(payload.aps.event);
      return { status: 410, reason: 'ExpiredToken' };
    };
    const showers = [
      [12, 24],
      [90, 99],
    ];
    const { phone, pass, pushes } = await serverWith(showers, {}, refuseFirst);
    await phone.update({ live: { ...LIVE, activityToken: FIRST_TOKEN } });
    await pass(45);
    expect(refused).toEqual(['update']);
    expect(pushes()).toEqual(['0 start: Rain starts in 12 min', '44 start: Rain starts in 46 min']);
  });

  it('starts one with a new start token when Apple refused the old', async () => {
    const refuseOld = ({ token }) =>
      token === START_TOKEN ? { status: 410, reason: 'Unregistered' } : undefined;
    const { phone, pass, pushes } = await serverWith([[12, 24]], {}, refuseOld);
    await pass(6);
    await phone.update({ live: { ...LIVE, startToken: 'c'.repeat(64) } });
    await pass(1);
    expect(pushes()).toEqual(['7 start: Rain starts in 5 min']);
  });

  it('takes over one that the phone started, and ends it when it is switched off', async () => {
    const live = { ...LIVE, activityToken: FIRST_TOKEN };
    const { phone, pass, pushes } = await serverWith([[12, 24]], { live });
    await phone.update({ live: { ...live, enabled: false } });
    await pass(7);
    expect(pushes().map((line) => line.split(':')[0])).toEqual(['0 update', '1 end']);
  });

  it('comes back at once after a look at a dry place', async () => {
    const places = [HOME, { ...HOME, id: 'cabin' }];
    const live = { ...LIVE, activityToken: FIRST_TOKEN };
    const { phone, pass, pushes } = await serverWith([[12, 24]], { live, places });
    for (const activePlaceId of ['cabin', HOME.id]) {
      await phone.update({ activePlaceId });
      await pass(1);
    }
    expect(pushes().map((line) => line.split(':')[0])).toEqual(['0 update', '1 end', '2 start']);
  });

  it('is not ended by an hour that is dry only as far as it is known', () => {
    expect(liveVerdict(timingOfRates([0, 0, 0, null], START), START)).toBe('leave');
  });

  it('waits for quiet hours to end', async () => {
    const prefs = { ...DEFAULT_ALERT_PREFS, quietStart: '13:00', quietEnd: '14:03' };
    const { pass, pushes } = await serverWith([[12, 24]], { places: [{ ...HOME, prefs }] });
    await pass(4);
    expect(pushes()).toEqual(['3 start: Rain starts in 9 min']);
  });

  it('sends nothing to a free phone', async () => {
    const { pass, pushes } = await serverWith([[12, 24]], { entitlement: undefined });
    await pass(2);
    expect(pushes()).toEqual([]);
  });

  it('lets it go stale, and does not call it dry, when radar stops', async () => {
    const { radar, pass, pushes } = await serverWith([[12, 24]], {
      live: { ...LIVE, activityToken: FIRST_TOKEN },
    });
    radar.isUp = false;
    await pass(36);
    expect(pushes()).toEqual(['0 update: Rain starts in 12 min', '35 end: Next hour unknown']);
  });

  it("draws and removes Android's ongoing notification with silent pushes", async () => {
    const { android, pass } = await serverWith([[2, 4]], {
      platform: 'android',
      live: { ...LIVE, startToken: null },
    });
    await pass(5);
    expect(android.sent.map(({ message }) => readLiveData(message.data))).toMatchObject([
      { sentence: 'Rain starts in 2 min' },
      { sentence: 'Rain stops in 2 min' },
      null,
    ]);
  });
});
