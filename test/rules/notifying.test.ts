import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { DEFAULT_ALERT_PREFS } from '@/core/alerts/preferences';
import { template } from '@/core/rules/starters';
import { HOUR_MS } from '@/core/time';
import { createPush } from '@/server/push/push';
import { createRules, RULES_JOB } from '@/server/rules/rules';
import { NOON, seriesOf, snapshotOf } from '@/test/forecast/builders';
import { HOME, LIFETIME, recordingSenders, registerDevice } from '@/test/support/devices';
import { createTestPlatform, stoppedClock } from '@/test/support/platform';

const frostRule = (id = 'frost') => ({
  ...template('Frost', [{ metric: 'tempC', test: 'atMost', value: 0 }], { noticeHours: 12 }),
  id,
  placeId: HOME.id,
});

async function startRules() {
  const clock = stoppedClock(NOON);
  const platform = await createTestPlatform({ clock });
  onTestFinished(platform.stop);
  let frosts = [];
  const tempC = (_hour, timeMs) =>
    frosts.some(([from, to]) => timeMs >= NOON + from * HOUR_MS && timeMs < NOON + to * HOUR_MS) ? -2 : 8;
  const fromCaches = vi.fn(async () =>
    snapshotOf([seriesOf({ tempC }, { from: clock.now() })], { nowMs: clock.now() }),
  );
  const { sent, senders } = recordingSenders();
  const push = await createPush(platform, { senders });
  await createRules(platform, { push, forecasts: { fromCaches }, tides: {} });

  /** Runs a pass so many hours after noon, on a forecast with these frosts, and gives what it sent. */
  async function passAt(hours, ...forecastFrosts) {
    clock.set(NOON + hours * HOUR_MS);
    frosts = forecastFrosts;
    await platform.jobs.runNow(RULES_JOB);
    await push.flush();
    return sent.splice(0).map(({ message }) => `${message.title}: ${message.body.split('.')[0]}`);
  }
  return {
    fromCaches,
    passAt,
    register: (fields) => registerDevice(platform, { rules: [frostRule()], ...fields }),
  };
}

describe('a rule on the server', () => {
  it('notifies ahead of a window once, however it shifts, and again for the next one', async () => {
    const { passAt, register } = await startRules();
    await register();
    expect(await passAt(0, [15, 18])).toEqual([]);
    expect(await passAt(4, [15, 18])).toEqual(['Frost in Home: Tomorrow 03:00 to 06:00']);
    expect(await passAt(5, [13, 15])).toEqual([]);
    expect(await passAt(6)).toEqual([]);
    expect(await passAt(7, [17, 20], [39, 42])).toEqual([]);
    expect(await passAt(18, [17, 21], [39, 42])).toEqual([]);
    expect(await passAt(28, [39, 42])).toEqual(['Frost in Home: Tomorrow 03:00 to 06:00']);
  });

  it('tells each of several windows, a nearer one that appears later, and none that comes back', async () => {
    const { passAt, register } = await startRules();
    await register();
    expect(await passAt(0, [10, 12], [15, 17])).toEqual(['Frost in Home: Today 22:00 to 00:00']);
    expect(await passAt(1, [3, 5])).toEqual(['Frost in Home: Today 15:00 to 17:00']);
    expect(await passAt(2, [10, 12], [15, 17])).toEqual([]);
    expect(await passAt(3, [10, 12], [15, 17])).toEqual(['Frost in Home: Tomorrow 03:00 to 05:00']);
  });

  it('does not repeat itself through a window that lasts for days', async () => {
    const { passAt, register } = await startRules();
    await register();
    const told = [];
    for (let hours = 0; hours < 70; hours += 7) told.push(...(await passAt(hours, [2, 80])));
    expect(told).toHaveLength(1);
  });

  it('waits for quiet hours to end', async () => {
    const { passAt, register } = await startRules();
    await register({
      places: [{ ...HOME, prefs: { ...DEFAULT_ALERT_PREFS, quietStart: '11:00', quietEnd: '14:00' } }],
    });
    expect(await passAt(0, [8, 10])).toEqual([]);
    expect(await passAt(2, [8, 10])).toEqual(['Frost in Home: Today 20:00 to 22:00']);
  });

  it("keeps a free phone to its first rule, and makes a cell's forecast once", async () => {
    const { passAt, register, fromCaches } = await startRules();
    const rules = [frostRule('first'), frostRule('second')];
    await register({ rules });
    await register({ rules, entitlement: LIFETIME, places: [{ ...HOME, lat: HOME.lat - 0.001 }] });
    await passAt(0);
    fromCaches.mockClear();
    expect(await passAt(1, [8, 10])).toHaveLength(3);
    expect(fromCaches).toHaveBeenCalledOnce();
  });
});
