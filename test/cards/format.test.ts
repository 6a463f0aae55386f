import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { aqiCategory } from '@/core/air/aqi';
import { compassPoint, compassWord } from '@/core/format/compass';
import { DASH, formatQuantity } from '@/core/format/quantity';
import {
  formatAge,
  formatDay,
  formatDuration,
  formatHour,
  formatMoment,
  formatTime,
} from '@/core/format/time';
import { localDate, localTime } from '@/core/format/zone';
import { colorAt, labelAt, rgbaAt } from '@/core/scales/scale';
import { SCALES } from '@/core/scales/scales';
import { HOUR_MS, MINUTE_MS } from '@/core/time';
import { fromDisplay, toDisplay } from '@/core/units/quantities';
import { METRIC_UNITS, unitsForRegion, US_UNITS } from '@/core/units/units';
import { anyUnits } from './weather';

const metric = (quantity, value) => formatQuantity(quantity, value, METRIC_UNITS).text;
const us = (quantity, value) => formatQuantity(quantity, value, US_UNITS).text;
const anyQuantity = fc.constantFrom(
  'temperature',
  'wind',
  'pressure',
  'distance',
  'rain',
  'snow',
  'height',
  'area',
);

describe('quantities', () => {
  it('convert for the eye and the ear alike', () => {
    expect(formatQuantity('temperature', 20, US_UNITS)).toMatchObject({ text: '68°', spoken: '68 degrees' });
    expect(formatQuantity('pressure', 1015, US_UNITS)).toEqual({
      number: '29.97',
      suffix: ' inHg',
      text: '29.97 inHg',
      spoken: '29.97 inches of mercury',
    });
    expect(formatQuantity('temperature', -1, METRIC_UNITS).spoken).toBe('minus 1 degree');
    expect([us('wind', 100), metric('pressure', 1015), us('area', 128_400)]).toEqual([
      '62 mph',
      '1015 mb',
      '128,400 acres',
    ]);
    expect(formatQuantity('wind', 36, { ...METRIC_UNITS, wind: 'ms' }).text).toBe('10 m/s');
  });

  it('convert a difference of temperature without its offset', () => {
    expect(us('temperatureChange', 5)).toBe('9°');
  });

  it('never read minus zero', () => {
    expect([metric('temperature', -0.3), us('temperature', -17.9)]).toEqual(['0°', '0°']);
    fc.assert(
      fc.property(
        anyQuantity,
        anyUnits,
        fc.double({ min: -1, max: 0, noNaN: true }),
        (quantity, units, shown) => {
          const { number } = formatQuantity(quantity, fromDisplay(quantity, shown, units), units);
          expect(number).not.toMatch(/^-0(\.0+)?$/);
        },
      ),
    );
  });

  it('tell zero from unknown', () => {
    expect([metric('temperature', 0.3), compassWord(0), metric('index', 0)]).toEqual(['0°', 'north', '0']);
    expect([metric('wind', null), metric('wind', NaN), compassPoint(null)]).toEqual([DASH, DASH, DASH]);
  });

  it('keep snow apart from water, and a trace apart from none', () => {
    expect([us('snow', 100), us('rain', 10), metric('snow', 100)]).toEqual(['3.9 in', '0.39 in', '10 cm']);
    expect([us('rain', 0.1), us('rain', 0)]).toEqual(['<0.01 in', '0 in']);
    expect(formatQuantity('rain', 0.1, US_UNITS).spoken).toBe('under 0.01 inches');
  });

  it('come back unchanged from any unit', () => {
    fc.assert(
      fc.property(
        anyQuantity,
        anyUnits,
        fc.integer({ min: -900, max: 11_000 }),
        (quantity, units, tenths) => {
          expect(fromDisplay(quantity, toDisplay(quantity, tenths / 10, units), units)).toBeCloseTo(
            tenths / 10,
            8,
          );
        },
      ),
    );
  });
});

describe('default units', () => {
  it('follow the region', () => {
    expect(unitsForRegion({ regionCode: 'US' })).toEqual(US_UNITS);
    expect(unitsForRegion({ regionCode: 'GB' })).toMatchObject({ temp: 'C', wind: 'mph', precip: 'mm' });
    expect(unitsForRegion({ regionCode: null })).toEqual(METRIC_UNITS);
  });

  it("yield to the phone's own settings", () => {
    const units = unitsForRegion({ regionCode: 'US', temperatureUnit: 'celsius', uses24HourClock: true });
    expect(units).toEqual({ ...US_UNITS, temp: 'C', clock: '24h' });
  });
});

describe('times', () => {
  const hour = (iso, zone, units = METRIC_UNITS) => formatHour(Date.parse(iso), zone, units);

  it('skip the hour that the clocks skip', () => {
    expect(hour('2026-03-08T08:00Z', 'America/Denver')).toBe('01:00');
    expect(hour('2026-03-08T09:00Z', 'America/Denver')).toBe('03:00');
  });

  it('keep their minutes in a half-hour zone', () => {
    expect(hour('2026-07-01T12:00Z', 'America/St_Johns', US_UNITS)).toBe('9:30 AM');
    expect(hour('2026-07-01T12:00Z', 'Asia/Kathmandu')).toBe('17:45');
    expect(hour('2026-07-01T06:00Z', 'America/Denver', US_UNITS)).toBe('12 AM');
  });

  it("fall on the place's own day", () => {
    const nowMs = Date.parse('2026-06-27T02:00Z');
    expect(localDate(nowMs, 'America/Los_Angeles')).toBe('2026-06-26');
    expect(localTime(nowMs, 'Pacific/Guam')).toEqual({ date: '2026-06-27', weekday: 6, hour: 12, minute: 0 });
    expect(formatDay('2026-06-27', '2026-06-26', 'long')).toBe('Tomorrow');
    expect(formatMoment(nowMs - 3 * HOUR_MS, nowMs, 'UTC', US_UNITS)).toBe('Fri 11:00 PM');
    expect(formatMoment(nowMs - 240 * HOUR_MS, nowMs, 'UTC', METRIC_UNITS)).toBe('Jun 17, 02:00');
  });

  it("keep the phone's own clock in a zone that it does not know", () => {
    const timeMs = Date.parse('2026-07-01T12:00Z');
    expect(localTime(timeMs, 'America/Not_Named_Yet').hour).toBe(new Date(timeMs).getHours());
  });

  it('agree with Intl in the days around every clock change', () => {
    const zones = fc.constantFrom('America/Denver', 'Europe/Oslo', 'Australia/Lord_Howe', 'America/Santiago');
    const changes = fc.constantFrom('2026-03-08', '2026-03-29', '2026-04-05', '2026-09-06', '2026-11-01');
    fc.assert(
      fc.property(zones, changes, fc.integer({ min: -2000, max: 2000 }), (timeZone, date, minutes) => {
        const timeMs = Date.parse(date) + minutes * MINUTE_MS;
        const expected = new Date(timeMs).toLocaleString('sv-SE', { timeZone }).slice(0, 16);
        expect(`${localDate(timeMs, timeZone)} ${formatTime(timeMs, timeZone, METRIC_UNITS)}`).toBe(expected);
      }),
      { numRuns: 400 },
    );
  });

  it('say lengths and ages briefly', () => {
    expect([59.6, 572].map((minutes) => formatDuration(minutes * MINUTE_MS))).toEqual(['1 h', '9 h 32 min']);
    expect([-5, 12, 200, 3000].map((minutes) => formatAge(0, minutes * MINUTE_MS))).toEqual([
      'just now',
      '12 min ago',
      '3 h ago',
      '2 days ago',
    ]);
  });
});

describe('colour scales', () => {
  it.each(Object.entries(SCALES))('%s passes through each of its stops, in rising order', (_name, scale) => {
    scale.stops.forEach(({ value, color }, index) => {
      expect(value).toBeGreaterThan(scale.stops[index - 1]?.value ?? -Infinity);
      expect(colorAt(scale, value)).toBe(color.slice(0, 7));
    });
  });

  it('leave dry and unknown cells clear on the map', () => {
    expect([rgbaAt(SCALES.rain, 0.05)[3], rgbaAt(SCALES.wind, NaN)[3]]).toEqual([0, 0]);
    expect(rgbaAt(SCALES.rain, 0.1)[3]).toBeGreaterThan(100);
  });

  it('name an index by the whole number that is shown', () => {
    expect([labelAt(SCALES.uv, 2.4), labelAt(SCALES.uv, 2.6)]).toEqual(['Low', 'Moderate']);
    for (let index = 0; index < 600; index += 0.25)
      expect(labelAt(SCALES.aqi, index)).toBe(aqiCategory(index).name);
  });
});
