import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { BLEND_ID } from '@/core/forecast/accuracy';
import { DAY_MS, HOUR_MS } from '@/core/time';
import { STATION_REPORTS } from '@/server/history/stations';
import { SCORE_FORECASTS } from '@/server/scoring/scoring';
import { skillFrom } from '@/server/scoring/skill';
import { claims } from '@/server/scoring/tables';
import { errorsOf, faded, merged } from '@/server/scoring/tallies';
import { NOON, reportOf, seriesOf, snapshotOf, sourceOf, startForecasts } from '@/test/forecast/builders';
import { stoppedClock } from '@/test/support/platform';

const mean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;

it("within a simulated week, the blend's error falls below every source's although the weightiest runs 3 °C warm", async () => {
  const clock = stoppedClock(NOON);
  const trueC = (timeMs) => 15 + 8 * Math.sin((2 * Math.PI * timeMs) / DAY_MS);
  const wobble = (timeMs, periodHours) => Math.sin((2 * Math.PI * timeMs) / (periodHours * HOUR_MS));
  const errors = {
    warm: (timeMs) => 3 + wobble(timeMs, 7),
    second: (timeMs) => wobble(timeMs, 11),
    third: (timeMs) => 1.5 * wobble(timeMs, 17),
  };
  const asked = vi.fn();
  const points = Object.entries(errors).map(([id, errorAt]) => {
    const forecast = () => {
      asked();
      return seriesOf(
        { tempC: (_, timeMs) => trueC(timeMs) + errorAt(timeMs) },
        { from: clock.now(), elevationM: 1600 },
      );
    };
    return sourceOf(id, forecast, { weight: () => (id === 'warm' ? 3 : 1) });
  });
  const reports = () =>
    [0, 1, 2, 3, 4, 5]
      .map((back) => clock.now() - back * HOUR_MS)
      .map((observedAt) => reportOf({ tempC: trueC(observedAt) }, { observedAt }));
  const { platform, forecasts, get } = await startForecasts({ clock, points, reports });
  onTestFinished(platform.stop);
  expect(await get('/v1/accuracy')).toEqual({ sources: [] });

  const looks = [];
  for (; clock.now() < NOON + 7 * DAY_MS; clock.advance(6 * HOUR_MS)) {
    await platform.jobs.runNow(STATION_REPORTS);
    await platform.jobs.runNow(SCORE_FORECASTS);
    // From twelve hours on, where the station's latest report no longer helps.
    const hours = (await get('/v1/forecast')).hourly
      .slice(12)
      .map(({ time, tempC }) => ({ timeMs: Date.parse(time), tempC }));
    const bySource = Object.values(errors).map((errorAt) =>
      mean(hours.map(({ timeMs }) => Math.abs(errorAt(timeMs)))),
    );
    looks.push({
      blend: mean(hours.map(({ timeMs, tempC }) => Math.abs(tempC - trueC(timeMs)))),
      best: Math.min(...bySource),
    });
    await forecasts.expire();
  }

  const lastDay = looks.slice(-4);
  expect(looks[0].blend).toBeGreaterThan(2 * looks[0].best);
  expect(mean(lastDay.map(({ blend }) => blend))).toBeLessThan(mean(lastDay.map(({ best }) => best)));

  const { sources } = await get('/v1/accuracy');
  expect(sources.map(({ id }) => id)).toEqual([BLEND_ID, 'warm', 'second', 'third']);
  expect(sources[1].scores[0]).toMatchObject({
    metric: 'tempC',
    leadHours: [0, 12],
    bias: expect.closeTo(3, 0),
  });
  expect(await get('/v1/accuracy', { lat: 40.7, lon: -74 })).toEqual({ sources: [] });

  expect(asked).toHaveBeenCalledTimes(looks.length * points.length);
  const waiting = await platform.db.select({ hour: claims.hour }).from(claims);
  expect(Math.min(...waiting.map(({ hour }) => hour))).toBeGreaterThanOrEqual(clock.now() - 6 * HOUR_MS);
});

it('waits for a slow source before noting claims, and holds no source to the run that stands in for it', async () => {
  const clock = stoppedClock(NOON);
  const forecasting = (tempC) => seriesOf({ tempC }, { from: clock.now(), elevationM: 1600 });
  const [slow, failing] = [vi.fn(() => forecasting(1)), vi.fn(() => forecasting(1))];
  const points = [
    sourceOf('quick', () => forecasting(10)),
    sourceOf('slow', slow),
    sourceOf('failing', failing),
  ];
  const reports = () => [reportOf({ tempC: 10 }, { observedAt: clock.now() })];
  const { platform, forecasts, get } = await startForecasts({ clock, points, reports });
  onTestFinished(platform.stop);
  await get('/v1/forecast');
  await forecasts.expire();

  clock.advance(3 * DAY_MS);
  await platform.jobs.runNow(STATION_REPORTS);
  let arrive;
  slow.mockReturnValue(new Promise((resolve) => (arrive = resolve)));
  failing.mockRejectedValue(new Error('answered 503'));
  await get('/v1/forecast');
  arrive(forecasting(12));

  await vi.waitFor(async () => expect(await platform.db.$count(claims)).toBeGreaterThan(0), 10_000);
  const [{ claimed }] = await platform.db.select().from(claims);
  expect(claimed).toEqual({ [BLEND_ID]: expect.anything(), quick: { tempC: 10 }, slow: { tempC: 12 } });
});

describe('a record of errors', () => {
  const recordOf = (reports, errorsAt) =>
    merged(
      Array.from({ length: reports }, (_, report) => {
        const [first, second] = errorsAt(report);
        return errorsOf({ 'source-0': { tempC: first }, 'source-1': { tempC: second } }, { tempC: 0 }, 5);
      }).flat(),
    );
  const blended = (tallies) =>
    snapshotOf([seriesOf({ tempC: 14 }), seriesOf({ tempC: 10 })], { skill: skillFrom(tallies) });

  it('leaves the fixed weights alone while it is thin', () => {
    expect(blended(recordOf(5, () => [4, 0])).current.tempC).toBe(12);
  });

  it('takes off a steady bias at the lead times where it was seen, and moves feels-like along', () => {
    const { current, daily } = blended(recordOf(500, () => [4, 0]));
    expect([current.tempC, current.feelsC, daily[3].maxC]).toEqual([10.1, 10.1, 12]);
  });

  it('gives an erratic source less say', () => {
    expect(blended(recordOf(500, (report) => [report % 2 ? 4 : -4, 0])).current.tempC).toBeLessThan(10.5);
  });

  it('is forgotten over a season', () => {
    expect(
      blended(
        faded(
          recordOf(500, () => [4, 0]),
          60 * DAY_MS,
        ),
      ).current.tempC,
    ).toBe(12);
  });

  it('passes over a broken sensor and what was not measured', () => {
    expect(
      errorsOf({ source: { tempC: 10, dewC: 2, windKph: 9 } }, { tempC: -60, windKph: 0 }, 20),
    ).toMatchObject([{ metric: 'windKph', band: 1, sum: 9 }]);
  });
});
