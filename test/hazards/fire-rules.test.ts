import { pointToLineDistance } from '@turf/point-to-line-distance';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { reachOf } from '@/core/fires/reach';
import { smokeOutlook } from '@/core/fires/smoke';
import { advanceStatus } from '@/core/fires/status';
import { HOUR_MS } from '@/core/time';
import { createArea } from '@/server/geometry/area';
import { northOf, squareAbove } from './samples';

const PLACE = { lat: 40, lon: -105 };
const fireOf = (origin, ...coordinates) => reachOf({ ...origin, perimeter: { geometry: { coordinates } } });

describe("a fire's distance", () => {
  it('is to the nearest edge, not the nearest corner or the origin', () => {
    expect(fireOf(northOf(PLACE, 30), [squareAbove(northOf(PLACE, 20))])(PLACE)).toEqual({
      distanceKm: expect.closeTo(20, 3),
      bearingDeg: expect.closeTo(0),
      measuredFrom: 'perimeter',
    });
  });

  it('is to the origin while nothing is mapped, and says so', () => {
    const reach = reachOf({ ...northOf(PLACE, -30), perimeter: null })(PLACE);
    expect(reach).toEqual({ distanceKm: expect.closeTo(30), bearingDeg: 180, measuredFrom: 'origin' });
  });

  it('is 0 inside, also where two parts overlap, but not on an unburned island', () => {
    const around = (km, side) => squareAbove(northOf(PLACE, -km), side);
    expect(fireOf(PLACE, [around(2)], [around(3)])(PLACE).distanceKm).toBe(0);
    expect(fireOf(PLACE, [around(5), around(0.5, 0.02)])(PLACE).distanceKm).toBeCloseTo(0.5);
  });

  it('is measured across the date line', () => {
    const attu = { lat: 52, lon: 179.9 };
    expect(fireOf(attu, [squareAbove(attu)])({ lat: 52.05, lon: -179.95 }).distanceKm).toBeCloseTo(6.8, 1);
  });

  it("agrees with Turf's within 1% for any ragged outline", () => {
    const offset = fc.integer({ min: -600, max: 600 }).map((value) => value / 1000);
    const radii = fc.array(fc.integer({ min: 20, max: 300 }), { minLength: 3, maxLength: 150, size: 'max' });
    fc.assert(
      fc.property(radii, offset, offset, fc.integer({ min: 18, max: 68 }), (lengths, east, north, lat) => {
        const ring = [...lengths, lengths[0]].map((length, index) => {
          const angle = (2 * Math.PI * (index % lengths.length)) / lengths.length;
          return [-110 + (length * Math.cos(angle)) / 1000, lat + (length * Math.sin(angle)) / 1000];
        });
        const place = { lat: lat + north, lon: -110 + east };
        const toEdge = pointToLineDistance([place.lon, place.lat], { type: 'LineString', coordinates: ring });
        const expected = createArea([[ring]]).contains(place) ? 0 : toEdge;
        const { distanceKm } = fireOf({ lat, lon: -110 }, [ring])(place);
        expect(Math.abs(distanceKm - expected)).toBeLessThan(0.05 + expected / 100);
      }),
    );
  });
});

describe("a fire's status", () => {
  function changesThrough(reports) {
    let status;
    return reports.flatMap(([acres, containedPct]) => {
      const next = advanceStatus(status, { acres, containedPct });
      status = next.status;
      return next.change ?? [];
    });
  }

  it('changes once small steps add up to half again', () => {
    const changes = changesThrough([100, 120, 149, 150, 200, 140, 225].map((acres) => [acres, 0]));
    expect(changes.map(({ grewFromAcres }) => grewFromAcres)).toEqual([100, 150]);
  });

  it('does not take a first size, or one that was missing for a while, for growth', () => {
    expect(changesThrough([null, 0, 500, null, 500].map((acres) => [acres, null]))).toEqual([]);
  });

  it('passes each quarter of containment at most once, however the figure wobbles', () => {
    fc.assert(
      fc.property(fc.array(fc.option(fc.integer({ min: 0, max: 100 }))), (percents) => {
        const passed = changesThrough([0, ...percents].map((pct) => [10, pct])).map(
          ({ passedPct }) => passedPct,
        );
        expect(passed).toEqual([25, 50, 75, 100].filter((quarter) => passed.includes(quarter)));
        expect(passed.at(-1) ?? 0).toBe(Math.floor(Math.max(0, ...percents) / 25) * 25);
      }),
    );
  });
});

describe('the smoke outlook', () => {
  const outlookOf = (...values) =>
    smokeOutlook(
      values.map((smokeUgM3, hour) => ({ timeMs: hour * HOUR_MS, smokeUgM3 })),
      HOUR_MS / 2,
    );

  it('says when smoke arrives and clears, and takes no lull for the end', () => {
    expect(outlookOf(0, 3, 20, 2, 60, 4, 1, 0).spell).toEqual({
      arrivesMs: 2 * HOUR_MS,
      clearsMs: 5 * HOUR_MS,
      peakUgM3: 60,
    });
  });

  it('does not let a light spell hide a dense one after it', () => {
    expect(outlookOf(14, 0, 0, 0, 40, 220).later).toEqual({ arrivesMs: 4 * HOUR_MS, peakUgM3: 220 });
  });

  it('promises no clearing beyond the end of the model', () => {
    expect(outlookOf(40, 30, null, null, null).spell).toEqual({
      arrivesMs: null,
      clearsMs: null,
      peakUgM3: 40,
    });
  });

  it('is unknown, not clear, where there is no model', () => {
    expect(outlookOf(null, null)).toBeNull();
    expect(outlookOf(0, 0).spell).toBeNull();
  });
});
