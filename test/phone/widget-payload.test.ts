import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '@/core/time';
import { viewAt, WIDGET_KINDS } from '@/core/widgets/payload';
import { widgetPayload } from '@/core/widgets/timeline';
import { NOON } from '@/test/forecast/builders';
import { hourWithShowers } from '@/test/live/showers';
import { payloadOf } from './widget-weather';

const DRY = { tempC: 20, popPct: 0, precipMm: 0 };
const after = (payload, minutes, kind = 'small') => viewAt(payload, kind, NOON + minutes * MINUTE_MS);

describe('the widget payload', () => {
  it("shows Friday's weather and the data's age on Friday, when it was last fetched on Thursday night", () => {
    const thursdayAt23 = Date.parse('2026-07-03T05:00:00Z');
    const tempC = (hour) => ({ 0: 15, 6: 4, 8: 9, 16: 27 })[hour] ?? 12;
    const payload = payloadOf({ tempC }, { nowMs: thursdayAt23 });
    expect(viewAt(payload, 'medium', thursdayAt23)).toMatchObject({ temperature: '15°', note: '' });

    const fridayAt7 = viewAt(payload, 'medium', thursdayAt23 + 8 * HOUR_MS);
    expect(fridayAt7).toMatchObject({ temperature: '9°', high: '27°', low: '4°', note: 'Updated Thu 23:00' });
    expect(fridayAt7.hours.map(({ label }) => label)).toEqual([
      '08:00',
      '09:00',
      '10:00',
      '11:00',
      '12:00',
      '13:00',
    ]);
  });

  it('asks the user to open Petrel with no data, and once its data is two days old', () => {
    expect(after(widgetPayload(null, WIDGET_KINDS, NOON), 0).title).toBe('Open Petrel');
    expect(after(payloadOf(DRY), 47 * 60).temperature).toBe('20°');
    expect(after(payloadOf(DRY), 48 * 60).title).toBe('Open Petrel');
  });

  it('drops an alert when it ends, with no refresh', () => {
    const payload = payloadOf(DRY, { alerts: [{ event: 'Flood Warning', endsAt: NOON + 75 * MINUTE_MS }] });
    expect([74, 76].map((minutes) => after(payload, minutes).alert)).toEqual(['Flood Warning to 13:15', '']);
  });

  it('follows a shower by the clock', () => {
    const payload = payloadOf(DRY, { nextHour: hourWithShowers(NOON, [[12, 30]]) });
    expect([0, 11, 12, 30].map((minutes) => after(payload, minutes, 'lock').precipitation)).toEqual([
      'Rain starts at 12:12',
      'Rain starts at 12:12',
      'Rain stops at 12:30',
      'Dry for 12 hours',
    ]);
    expect([11, 12, 30].map((minutes) => /rain/i.test(after(payload, minutes).condition))).toEqual([
      false,
      true,
      false,
    ]);
  });

  it('does not bring back a shower that radar saw stop, for the rest of its hour', () => {
    const nowMs = NOON + 25 * MINUTE_MS;
    const fromTheShower = (wet) => (hour) => (hour <= 1 ? wet : 0);
    const payload = payloadOf(
      { tempC: 20, popPct: fromTheShower(90), precipMm: fromTheShower(1) },
      { nowMs, nextHour: hourWithShowers(NOON, [[50, 72]], nowMs) },
    );
    for (const minutes of [72, 100])
      expect(after(payload, minutes)).toMatchObject({
        condition: 'Sunny',
        precipitation: 'Dry for 12 hours',
      });
  });

  it('takes neither a lull nor one dry last minute for the end of the rain', () => {
    const nowMs = NOON + 40 * MINUTE_MS;
    const nextHour = hourWithShowers(
      NOON,
      [
        [0, 59],
        [62, 99],
      ],
      nowMs,
    );
    const payload = payloadOf({ tempC: 20, popPct: 90, precipMm: 3 }, { nowMs, nextHour });
    expect([60, 110].map((minutes) => after(payload, minutes).condition)).toEqual(['Rain', 'Rain']);
  });

  it('turns to night at sunset, not at the next hour', () => {
    const payload = payloadOf(DRY);
    expect([8 * 60 + 25, 8 * 60 + 35].map((minutes) => after(payload, minutes).isDay)).toEqual([true, false]);
  });

  it('never calls unknown hours dry, nor sample weather real', () => {
    expect(after(payloadOf({ tempC: 20 }, { isSample: true }), 0)).toMatchObject({
      precipitation: 'Rain outlook unknown',
      note: 'Sample weather',
    });
  });

  it('never says dry beside a rain glyph', () => {
    const precipMm = (hour) => (hour === 3 ? 2 : 0);
    expect(after(payloadOf({ ...DRY, popPct: 25, precipMm }), 0).precipitation).toBe(
      'Rain possible at 15:00',
    );
    expect(after(payloadOf({ ...DRY, popPct: 25, precipMm }), 180).precipitation).toBe('Rain now');
  });

  it('does not say that it rains once radar has seen it stop', () => {
    const payload = payloadOf(
      { ...DRY, popPct: 80, precipMm: 2 },
      { nextHour: hourWithShowers(NOON, [[0, 20]]) },
    );
    expect(after(payload, 30).precipitation).not.toBe('Rain now');
  });

  it('locks every kind but the free one, and leads from the lock to the Paywall', () => {
    const payload = payloadOf(DRY, { unlocked: ['medium'] });
    expect(WIDGET_KINDS.map((kind) => after(payload, 0, kind).url)).toEqual([
      'petrel://paywall?feature=all-widgets',
      'petrel://place/home',
      'petrel://paywall?feature=all-widgets',
    ]);
  });

  it('runs forward in time and holds no null, whatever is missing', () => {
    const values = fc.record({
      tempC: fc.integer({ min: -40, max: 45 }),
      popPct: fc.option(fc.nat(100)),
      cloud: fc.option(fc.nat(100)),
    });
    fc.assert(
      fc.property(
        values,
        fc.array(fc.tuple(fc.nat(60), fc.nat(70)), { maxLength: 4 }),
        (weather, showers) => {
          const timeline = payloadOf(weather, { nextHour: hourWithShowers(NOON, showers) }).timelines.lock;
          expect(timeline.every(({ from }, index) => index === 0 || from > timeline[index - 1].from)).toBe(
            true,
          );
          expect(JSON.stringify(timeline)).not.toMatch(/null|undefined|NaN/);
        },
      ),
      { numRuns: 20 },
    );
  });
});
