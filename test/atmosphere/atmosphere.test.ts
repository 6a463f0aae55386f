import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { kmBetween } from '@/core/geo';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/core/time';
import { groundAt } from '@/dev/atmosphere/ground';
import { USUAL_SCENARIO } from '@/dev/atmosphere/scenario';
import { Sky } from '@/dev/atmosphere/sky';
import { FIRES } from '@/dev/atmosphere/smoke';
import { forEachCell } from '@/dev/sample/grids/lattice';
import { PAINTERS } from '@/dev/sample/grids/paint';
import { LADDERS } from '@/server/grids/variables';

const anyTime = fc
  .integer({ min: 0, max: 20 * 8766 })
  .map((hours) => Date.parse('2025-01-01') + hours * HOUR_MS);
const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const skyAt = (timeMs: number, changes = {}) => new Sky({ ...USUAL_SCENARIO, ...changes }, timeMs);

function monthsMeanC(start: string, lat: number, lon: number) {
  const days = Array.from(
    { length: 30 },
    (_, day) => skyAt(Date.parse(start) + day * DAY_MS).conditions(lat, lon).tempC,
  );
  return days.reduce((sum, tempC) => sum + tempC) / days.length;
}

describe('the sample atmosphere', () => {
  it('is possible weather anywhere at any time', () => {
    fc.assert(
      fc.property(anyTime, between(-90, 90), between(-180, 180), (timeMs, lat, lon) => {
        const here = skyAt(timeMs).conditions(lat, lon);
        // prettier-ignore
        const limits = {
          tempC: [-80, 52], dewC: [-100, here.tempC], humidityPct: [1, 100.001], pressureMb: [900, 1060],
          gustKph: [here.windKph, 360], cloudPct: [0, 100], precipMmHr: [0, 150], precipChancePct: [0, 100],
          visKm: [0.05, 40], uv: [0, 18], pm25: [1, 1500],
        };
        for (const [name, [low, high]] of Object.entries(limits))
          expect(here[name] >= low && here[name] <= high, `${name} is ${here[name]}`).toBe(true);
      }),
      { numRuns: 1000 },
    );
  });

  it('has no seam at the date line', () => {
    fc.assert(
      fc.property(anyTime, between(-60, 60), (timeMs, lat) => {
        const [west, east] = [179.9999, -179.9999].map((lon) => skyAt(timeMs).conditions(lat, lon));
        for (const name of ['tempC', 'pressureMb', 'cloudPct']) expect(west[name]).toBeCloseTo(east[name], 0);
      }),
    );
  });

  it('has opposite seasons north and south, and warm afternoons on land but not at sea', () => {
    const summerGain = (lat, lon) =>
      monthsMeanC('2027-07-01', lat, lon) - monthsMeanC('2027-01-01', lat, lon);
    expect(summerGain(41.9, -87.6)).toBeGreaterThan(18);
    expect(summerGain(-33.9, 151.2)).toBeLessThan(-6);
    const dayGain = (lat, lon) =>
      monthsMeanC('2027-06-01T22:00Z', lat, lon) - monthsMeanC('2027-06-01T10:00Z', lat, lon);
    expect(dayGain(33.4, -112)).toBeGreaterThan(9);
    expect(dayGain(20, -125)).toBeLessThan(3);
  });

  it('always has a hurricane moving off the south-east coast, with winds that circle its low eye', () => {
    fc.assert(
      fc.property(anyTime, (timeMs) => {
        const sky = skyAt(timeMs);
        const { lat, lon, windKt } = sky.hurricane;
        expect(windKt).toBeGreaterThanOrEqual(64);
        expect(groundAt(lat, lon).land).toBeLessThan(0.5);
        expect(kmBetween(sky.hurricane, { lat: 28.4, lon: -80.6 })).toBeLessThan(1500);
        expect(kmBetween(sky.hurricane, skyAt(timeMs + DAY_MS).hurricane)).toBeGreaterThan(150);
        expect(sky.conditions(lat, lon).pressureMb).toBeLessThan(975);
        expect(sky.conditions(lat, lon + 0.6).windNorthKph).toBeGreaterThan(90);
        expect(sky.conditions(lat, lon - 0.6).windNorthKph).toBeLessThan(-90);
      }),
    );
  });

  it('carries smoke from each fire, and none to the east coast', () => {
    fc.assert(
      fc.property(anyTime, fc.constantFrom(...FIRES), (timeMs, { lat, lon }) => {
        expect(skyAt(timeMs).smoke(lat, lon)).toBeGreaterThan(20);
        expect(skyAt(timeMs).smoke(40.7, -74)).toBe(0);
      }),
    );
  });

  it('rains or snows where a downpour is sent', () => {
    fc.assert(
      fc.property(anyTime, between(42, 60), between(-180, 180), (timeMs, lat, lon) => {
        const sky = skyAt(timeMs, { downpour: { lat, lon, timeMs } });
        expect(sky.conditions(lat, lon).precipMmHr).toBeGreaterThan(0.1);
      }),
    );
  });
});

describe('sample radar', () => {
  const timeMs = Date.parse('2027-01-15T18:00Z');

  it('shows rain, snow and a mix on a winter day, where the atmosphere has them', () => {
    const sky = skyAt(timeMs);
    const { geometry, planes } = PAINTERS['radar-conus'](sky);
    expect(new Set(planes.precipKind).size).toBe(3);
    const wet = [];
    forEachCell(geometry, (cell, lat, lon) => {
      if (cell % 97 === 0 && LADDERS.precipMmHr.values[planes.precipMmHr[cell]] >= 0.5)
        wet.push(sky.conditions(lat, lon));
    });
    expect(wet.length).toBeGreaterThan(200);
    expect(wet.filter(({ precipMmHr }) => precipMmHr >= 0.1).length / wet.length).toBeGreaterThan(0.97);
  });

  it('changes from frame to frame', () => {
    const [before, after] = [0, 10].map(
      (minutes) => PAINTERS['hrrr-15min'](skyAt(timeMs + minutes * MINUTE_MS)).planes.precipMmHr,
    );
    const wet = before.filter((level) => level > 0).length;
    expect(before.filter((level, cell) => level > 0 && level !== after[cell]).length).toBeGreaterThan(
      0.7 * wet,
    );
    expect(before.filter((level, cell) => level > 0 && after[cell] > 0).length).toBeGreaterThan(0.7 * wet);
  });
});
