import { expect, it, vi } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, toIso } from '@/core/time';
import { claim, LEASE_MS } from '@/server/push/outbox';
import { LIFETIME, recordingSenders, registerDevice } from '@/test/support/devices';
import { stoppedClock } from '@/test/support/platform';
import { workersOnOneDatabase } from './workers';

const startWorker = workersOnOneDatabase();
const NOW = Date.parse('2026-06-01T20:00Z');

async function start(fields) {
  const clock = stoppedClock(NOW);
  const { sent, senders } = recordingSenders();
  const { platform, push } = await startWorker({ clock, senders });
  const phone = await registerDevice(platform, fields);
  const [device] = await push.devicesById([phone.id]);
  const notice = ({ key = 'news', severity = 'severe', ...rest } = {}) => ({
    ...{ device, key, severity, places: device.places, expiresAt: clock.now() + HOUR_MS },
    compose: () => ({ type: 'alert', title: key, body: '', severity, path: '/' }),
    ...rest,
  });
  return { clock, sent, senders, platform, push, phone, notice, send: vi.spyOn(senders.ios, 'send') };
}

it('two workers that are given the same news send it once', async () => {
  const { clock, senders, sent, push, notice } = await start();
  const workers = [push, (await startWorker({ clock, senders })).push];
  const notices = Array.from({ length: 600 }, (_, key) => notice({ key: `news ${key}` }));
  await Promise.all([workers[0].notify([...notices, ...notices]), workers[1].notify(notices.toReversed())]);
  await Promise.all(workers.map((worker) => worker.flush()));
  expect(sent.map(({ message }) => message.title).sort()).toEqual(notices.map(({ key }) => key).sort());
});

it('the most dangerous go first', async () => {
  const { sent, push, notice } = await start();
  for (const severity of ['moderate', 'extreme', 'severe'])
    await push.notify([notice({ key: severity, severity })]);
  await push.flush();
  expect(sent.map(({ message }) => message.severity)).toEqual(['extreme', 'severe', 'moderate']);
});

it('what a dead worker had claimed goes out when its lease ends', async () => {
  const { clock, platform, sent, push, notice } = await start();
  await push.notify([notice()]);
  await claim(platform.db, clock.now(), 10);
  await push.flush();
  expect(sent).toEqual([]);
  clock.advance(LEASE_MS);
  await push.flush();
  expect(sent).toHaveLength(1);
});

it('a throttled push waits as long as it is told, and its resend replaces its twin', async () => {
  const { clock, platform, send, sent, push, notice } = await start();
  send.mockResolvedValueOnce({ outcome: 'retry', reason: 'Throttled', notBeforeMs: MINUTE_MS });
  await push.notify([notice()]);
  await push.flush();
  clock.advance(MINUTE_MS - SECOND_MS);
  await push.flush();
  expect(await platform.metrics.metrics()).toContain('petrel_outbox_depth 1');

  clock.advance(SECOND_MS);
  await push.flush();
  expect(sent).toEqual([send.mock.calls[0][0]]);
  expect(await platform.metrics.metrics()).toContain('petrel_alert_delay_seconds_sum 60');
});

it('a push that has ended unsent is dropped, and counts as untold', async () => {
  const { clock, sent, push, notice } = await start();
  await push.notify([notice()]);
  clock.advance(HOUR_MS);
  await push.flush();
  expect(sent).toEqual([]);
  expect(await push.notify([notice()])).toEqual(['queued']);
});

it('a dead token is dropped, unless the phone has registered since', async () => {
  const { send, push, phone, notice } = await start();
  for (const [since, left] of [
    [NOW - 1, 1],
    [NOW + 1, 0],
  ]) {
    send.mockResolvedValueOnce({ outcome: 'dead-token', reason: 'Unregistered', since });
    await push.notify([notice({ key: `${since}` })]);
    await push.flush();
    expect(await push.devicesById([phone.id])).toHaveLength(left);
  }
});

it('a dead Live Activity token costs the phone nothing else', async () => {
  const live = { enabled: true, startToken: 'a'.repeat(64), activityToken: 'b'.repeat(64) };
  const { send, push, phone } = await start({ live, entitlement: LIFETIME });
  send.mockResolvedValueOnce({ outcome: 'dead-token', reason: 'ExpiredToken' });
  const message = { type: 'live-activity', token: live.activityToken, rawPayload: {}, urgent: false };
  await push.send([{ deviceId: phone.id, key: 'live', message, expiresAt: NOW + MINUTE_MS }]);
  await push.flush();
  expect(send.mock.calls[0][0].token).toBe(live.activityToken);
  expect((await push.devicesUsing('live').next()).value).toMatchObject([
    { live: { ...live, activityToken: null } },
  ]);
});

const lapsed = { tier: 'subscriber', expiresAt: toIso(NOW - 200 * DAY_MS), lastVerified: null };
it.each([
  ['a free phone', undefined, 'skipped'],
  ['a lapsed subscription', lapsed, 'skipped'],
  ['a subscription last seen set to renew', { ...lapsed, willRenew: true }, 'queued'],
  ['a lifetime purchase', LIFETIME, 'queued'],
])('premium news for %s', async (_, entitlement, outcome) => {
  const { push, notice } = await start({ entitlement });
  expect(await push.notify([notice({ premium: true })])).toEqual([outcome]);
});
