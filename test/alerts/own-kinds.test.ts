import { describe, expect, it } from 'vitest';
import { aqiCategory } from '@/core/air/aqi';
import { DEFAULT_ALERT_PREFS } from '@/core/alerts/preferences';
import { timingOfRates } from '@/core/precipitation/timing';
import { HOUR_MS, MINUTE_MS } from '@/core/time';
import { AIR_QUALITY_JOB } from '@/server/alerts/air-quality';
import { PRECIPITATION_JOB } from '@/server/alerts/precipitation';
import { HOME, LIFETIME } from '@/test/support/devices';
import { START } from './nws-samples';
import { alertRigs } from './rig';

const startRig = alertRigs();
const switchedOff = {
  entitlement: LIFETIME,
  places: [{ ...HOME, prefs: { ...DEFAULT_ALERT_PREFS, kinds: [] } }],
};

describe('precipitation', () => {
  async function startRadar() {
    let timing;
    const rig = await startRig({ nowcast: { scan: async () => ({ timingAt: () => timing }) } });
    const phone = await rig.register({ entitlement: LIFETIME });
    /** All in minutes from the start: a run at `now` sees rain from `from` until `until`. */
    async function run(now, from = Infinity, until = from + 30) {
      rig.clock.set(START + now * MINUTE_MS);
      const isWet = (minute) => now + minute >= from && now + minute < until;
      const rates = Array.from({ length: 60 }, (_, minute) => (isWet(minute) ? 2 : 0));
      timing = timingOfRates(rates, rig.clock.now());
      await rig.platform.jobs.runNow(PRECIPITATION_JOB);
      await rig.push.flush();
    }
    return { rig, phone, run };
  }

  it('notifies once a shower however its start moves, and again for the next', async () => {
    const { rig, run } = await startRadar();
    for (const [now, from] of [[0, 12], [2, 17], [4, 9], [20, 9], [45, 55], [70, 55], [100], [200, 250]])
      await run(now, from);
    expect(rig.sent.map(({ message }) => message)).toMatchObject([
      { title: 'Rain starts in 12 min', body: 'Home, from 14:12 until about 14:42, by radar.' },
    ]);
    await run(235, 250);
    expect(rig.titles()).toEqual(['Rain starts in 12 min', 'Rain starts in 15 min']);
  });

  it('says nothing of rain that is already falling, nor of its return after a lull', async () => {
    const { rig, run } = await startRadar();
    await run(0, 0, 5);
    await run(10, 25);
    expect(rig.sent).toEqual([]);
  });

  it('reaches neither a free phone nor a place that has it off', async () => {
    const { rig, phone, run } = await startRadar();
    await rig.register();
    await rig.register(switchedOff);
    await run(0, 12);
    expect(rig.sent.map(({ token }) => token)).toEqual([phone.token]);
  });
});

async function startMonitors() {
  let snapshot;
  const rig = await startRig({ forecasts: { fromCaches: async () => snapshot } });
  async function hours(indexes, smokeUgM3 = 0) {
    for (const index of indexes) {
      snapshot = {
        aqi: { index, usEpa: aqiCategory(index).usEpa, pollutant: 'pm25', monitor: null },
        hourly: [{ smokeUgM3 }],
      };
      rig.clock.advance(HOUR_MS);
      await rig.platform.jobs.runNow(AIR_QUALITY_JOB);
      await rig.push.flush();
    }
  }
  return { rig, hours };
}

it('air quality notifies on crossing each level, not while it wavers, and again after it has cleared', async () => {
  const { rig, hours } = await startMonitors();
  await rig.register();
  await rig.register(switchedOff);
  await hours([40, 99, 102, ...Array(8).fill(97), 103, 60, 104, 155, 149, 152]);
  await hours([...Array(8).fill(30), 160], 80);
  expect(rig.titles()).toEqual([
    'Air quality: Unhealthy for Sensitive Groups',
    'Air quality: Unhealthy',
    'Smoke: Unhealthy',
  ]);
});

it('bad air that lasts through quiet hours is not told again each morning', async () => {
  const { rig, hours } = await startMonitors();
  await rig.register({
    places: [{ ...HOME, prefs: { ...DEFAULT_ALERT_PREFS, quietStart: '22:00', quietEnd: '07:00' } }],
  });
  await hours(Array(24).fill(160));
  expect(rig.titles()).toEqual(['Air quality: Unhealthy']);
});
