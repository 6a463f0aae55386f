import fc from 'fast-check';
import { afterAll, afterEach, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '@/core/time';
import { createApnsSender } from '@/server/push/apns';
import { createConfiguredSenders } from '@/server/push/configured-senders';
import { withCoolOff } from '@/server/push/cool-off';
import { createFcmSender } from '@/server/push/fcm';
import { startApnsServer } from '@/test/support/apns-server';
import { startFcmServer } from '@/test/support/fcm-server';
import { newEcKeys, newRsaKeys } from '@/test/support/key-files';
import { stoppedClock } from '@/test/support/platform';

const clock = stoppedClock('2026-06-01T20:00Z');
const warning = {
  type: 'alert',
  title: 'Tornado Warning',
  body: 'Home',
  severity: 'extreme',
  path: '/alert/a',
};
const deliveryOf = (message = {}, token = 'ab'.repeat(32)) => ({
  token,
  collapseId: 'twin',
  expiresAt: clock.now() + HOUR_MS,
  message: { ...warning, ...message },
});

const script = vi.fn();
let apns, fcm, apple, google;
beforeAll(async () => {
  [apns, fcm] = await Promise.all([startApnsServer(script), startFcmServer(script)]);
  [apple, google] = [createApnsSender(apns.options), createFcmSender(fcm.options, clock)];
});
afterEach(() => script.mockReset());
afterAll(async () => {
  await Promise.all([apple.close(), google.close()]);
  await Promise.all([apns.close(), fcm.close()]);
});

describe('APNs', () => {
  it('gets a warning that is signed, time-sensitive, collapsible and ends with the alert', async () => {
    expect(await apple.send(deliveryOf())).toEqual({ outcome: 'sent' });
    expect(apns.received.at(-1)).toMatchObject({
      headers: {
        'apns-priority': '10',
        'apns-collapse-id': 'twin',
        'apns-expiration': String((clock.now() + HOUR_MS) / 1000),
      },
      payload: {
        aps: { alert: { title: 'Tornado Warning', body: 'Home' }, 'interruption-level': 'time-sensitive' },
        body: { path: '/alert/a' },
      },
    });
  });

  it('lets Focus hold a moderate alert, and reuses one signature', async () => {
    await apple.send(deliveryOf({ severity: 'severe' }));
    await apple.send(deliveryOf({ severity: 'moderate' }));
    const [severe, moderate] = apns.received.slice(-2);
    expect(severe.payload.aps['interruption-level']).toBe('time-sensitive');
    expect(moderate.payload.aps['interruption-level']).toBe('active');
    expect(moderate.headers.authorization).toBe(severe.headers.authorization);
  });

  it('gets a Live Activity payload untouched, and silent data at low priority', async () => {
    const rawPayload = { aps: { timestamp: 1, event: 'update', 'content-state': { props: '{}' } } };
    await apple.send(deliveryOf({ type: 'live-activity', rawPayload, urgent: false }));
    await apple.send(deliveryOf({ type: 'data', data: { a: 'b' }, urgent: true }));
    expect(apns.received.slice(-2)).toMatchObject([
      { payload: rawPayload, headers: { 'apns-push-type': 'liveactivity', 'apns-priority': '5' } },
      { payload: { aps: { 'content-available': 1 }, body: { a: 'b' } } },
    ]);
  });

  it('is tried again at once with a new signature when the old one has lapsed', async () => {
    script.mockReturnValueOnce({ status: 403, reason: 'ExpiredProviderToken' });
    expect(await apple.send(deliveryOf())).toEqual({ outcome: 'sent' });
    expect(new Set(script.mock.calls.map(([push]) => push.headers.authorization)).size).toBe(2);
  });

  it.each([
    [410, 'Unregistered', { outcome: 'dead-token', since: 1234 }],
    [400, 'BadDeviceToken', { outcome: 'refused' }],
    [400, 'TopicDisallowed', { outcome: 'retry' }],
    [429, 'TooManyRequests', { outcome: 'retry' }],
    [500, 'InternalServerError', { outcome: 'retry' }],
    [503, 'ServiceUnavailable', { outcome: 'retry' }],
  ])('is asked only once when it answers %i %s', async (status, reason, result) => {
    script.mockReturnValue({ status, reason, timestamp: 1234 });
    expect(await apple.send(deliveryOf())).toMatchObject(result);
    expect(script).toHaveBeenCalledOnce();
  });

  it('keeps the message when our key is wrong', async () => {
    const stranger = createApnsSender({ ...apns.options, key: newEcKeys().privateKey });
    onTestFinished(stranger.close);
    expect(await stranger.send(deliveryOf())).toMatchObject({
      outcome: 'retry',
      reason: 'APNs: InvalidProviderToken',
    });
  });

  it('keeps the message when the service has gone', async () => {
    const gone = await startApnsServer();
    const sender = createApnsSender(gone.options);
    await sender.send(deliveryOf());
    await gone.close();
    expect(await sender.send(deliveryOf())).toMatchObject({ outcome: 'retry' });
    await sender.close();
  });
});

describe('FCM', () => {
  it("gets a warning on its severity's channel, living only as long as the alert", async () => {
    await Promise.all([google.send(deliveryOf()), google.send(deliveryOf())]);
    expect(fcm.accessTokens.size).toBe(1);
    expect(fcm.received.at(-1)).toMatchObject({
      notification: { title: 'Tornado Warning', body: 'Home' },
      data: { body: '{"path":"/alert/a"}' },
      android: { priority: 'HIGH', ttl: '3600s', notification: { channelId: 'alerts-extreme', tag: 'twin' } },
    });
  });

  it('gets silent data with nothing to show', async () => {
    await google.send(deliveryOf({ type: 'data', data: { a: 'b' }, urgent: false }));
    expect(fcm.received.at(-1)).toMatchObject({ data: { a: 'b' }, android: { priority: 'NORMAL' } });
    expect(fcm.received.at(-1).notification).toBeUndefined();
  });

  it('is asked for a new access token when the old one has lapsed', async () => {
    await google.send(deliveryOf());
    fcm.accessTokens.clear();
    expect(await google.send(deliveryOf())).toEqual({ outcome: 'sent' });
  });

  it.each([
    [{ status: 404, errorCode: 'UNREGISTERED' }, { outcome: 'dead-token' }],
    [{ status: 404 }, { outcome: 'retry' }],
    [{ status: 400, errorCode: 'INVALID_ARGUMENT' }, { outcome: 'refused' }],
    [{ status: 403, errorCode: 'SENDER_ID_MISMATCH' }, { outcome: 'refused' }],
    [
      { status: 429, retryAfterSeconds: 7 },
      { outcome: 'retry', notBeforeMs: 7000 },
    ],
    [{ status: 429 }, { outcome: 'retry', notBeforeMs: MINUTE_MS }],
    [{ status: 503, errorCode: 'UNAVAILABLE' }, { outcome: 'retry' }],
  ])('answering %o means %o', async (refusal, result) => {
    script.mockReturnValue(refusal);
    expect(await google.send(deliveryOf())).toMatchObject(result);
  });

  it('keeps the message when our key is wrong', async () => {
    const account = { ...fcm.options.account, private_key: newRsaKeys().privateKey };
    const stranger = createFcmSender({ ...fcm.options, account }, clock);
    onTestFinished(stranger.close);
    expect(await stranger.send(deliveryOf())).toMatchObject({ outcome: 'retry' });
  });

  it('is left alone for as long as it throttles everyone, but not for one phone', async () => {
    const sender = withCoolOff(google, clock);
    script.mockReturnValue({ status: 429, retryAfterSeconds: 30 });
    for (let push = 0; push < 30; push++) await sender.send(deliveryOf({}, 'one-phone'));
    expect(script).toHaveBeenCalledTimes(30);

    for (let phone = 0; phone < 100; phone++) await sender.send(deliveryOf({}, `phone-${phone}`));
    expect(script.mock.calls.length).toBeLessThan(60);

    script.mockReset();
    clock.advance(30_000);
    expect(await sender.send(deliveryOf())).toEqual({ outcome: 'sent' });
  });
});

it('both services accept any text, however long, and keep its beginning', async () => {
  const text = fc.tuple(fc.string({ unit: 'binary', minLength: 1 }), fc.nat(3000));
  await fc.assert(
    fc.asyncProperty(text, async ([piece, times]) => {
      const long = piece.repeat(times + 1);
      for (const sender of [apple, google]) {
        expect(await sender.send(deliveryOf({ title: long, body: long }))).toEqual({ outcome: 'sent' });
      }
      expect(apns.received.at(-1).payload.aps.alert.body.startsWith(piece)).toBe(true);
      expect(fcm.received.at(-1).notification.title.startsWith(piece)).toBe(true);
    }),
    { numRuns: 30, examples: [[['\u0000"\\', 3000]]] },
  );
});

describe('settings', () => {
  const warn = vi.fn();
  const configure = (environment) =>
    createConfiguredSenders({ environment, clock, log: { warn }, onStop: onTestFinished });

  it('leave push off without keys, and say so', async () => {
    const senders = configure(fcm.environment);
    expect(senders.ios).toBeUndefined();
    expect(warn).toHaveBeenCalledWith(expect.stringContaining('push is off for iOS'));
    expect(await senders.android.send(deliveryOf())).toEqual({ outcome: 'sent' });
  });

  it('are named when missing or wrong', () => {
    expect(() => configure({ ...apns.environment, APNS_TEAM_ID: '' })).toThrow('APNS_TEAM_ID: is required');
    expect(() => configure({ ...apns.environment, APNS_KEY_FILE: fcm.environment.FCM_KEY_FILE })).toThrow(
      'APNS_KEY_FILE',
    );
    expect(() => configure({ ...fcm.environment, FCM_KEY_FILE: 'missing.json' })).toThrow('FCM_KEY_FILE');
  });
});
