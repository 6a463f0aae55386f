import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { lastEnding, zonesAfter } from '@/core/alerts/zones';
import { MAP_FIELDS } from '@/core/map/layers';
import { SCALES } from '@/core/scales/scales';
import { HOUR_MS, MINUTE_MS, toIso } from '@/core/time';
import { leadAtShare, shareOfAxis } from '@/core/timeline/axis';
import { frameForNow, framesToMount, framesWithin, lastHourOf, nextDisplay } from '@/core/timeline/frames';
import { legendTicks } from '@/core/timeline/legend';
import { describeReading, readingAt } from '@/core/timeline/reading';
import { FIRST_VISIT, nextVisit } from '@/core/timeline/visit';
import { METRIC_UNITS, US_UNITS } from '@/core/units/units';

const NOW = Date.parse('2027-03-01T12:00Z');

const framesAt = (minutes: number[], hoursAhead = 24) =>
  framesWithin(
    {
      id: 'precipitation',
      frames: minutes.map((minute) => ({
        id: `${minute}`,
        time: toIso(NOW + minute * MINUTE_MS),
        basis: minute <= 0 ? 'observed' : 'forecast',
      })),
    },
    NOW,
    hoursAhead,
  );
const minuteOf = ({ timeMs }) => (timeMs - NOW) / MINUTE_MS;

describe('the axis', () => {
  it('runs from two hours ago to a day ahead, and gives the four hours around now nearly half of it', () => {
    expect([shareOfAxis(-2 * HOUR_MS), shareOfAxis(24 * HOUR_MS)]).toEqual([0, 1]);
    expect(shareOfAxis(2 * HOUR_MS)).toBeGreaterThan(0.45);
  });

  it('finds any time again from its position', () => {
    fc.assert(
      fc.property(fc.integer({ min: -2 * HOUR_MS, max: 24 * HOUR_MS }), (leadMs) => {
        expect(leadAtShare(shareOfAxis(leadMs))).toBeCloseTo(leadMs, 2);
      }),
    );
  });
});

describe('frames', () => {
  it('end at the hours that the plan allows', () => {
    expect(framesAt([-130, -120, 0, 120, 121], 2).map(minuteOf)).toEqual([-120, 0, 120]);
  });

  it('show fresh radar for now, but a forecast once the radar is old', () => {
    expect(minuteOf(frameForNow(framesAt([-18, -8, 2]), NOW))).toBe(-8);
    expect(minuteOf(frameForNow(framesAt([-50, -40, 2]), NOW))).toBe(2);
  });

  it('are thinned for the Radar card, ending with the newest', () => {
    const everyTwoMinutes = Array.from({ length: 50 }, (_, index) => 2 * index - 100);
    expect(lastHourOf(framesAt(everyTwoMinutes)).map(minuteOf)).toEqual([-52, -42, -32, -22, -12, -2]);
  });

  const twelve = framesAt(Array.from({ length: 12 }, (_, index) => index * 10));

  it('load the current one alone, and then its neighbours', () => {
    const waiting = nextDisplay({ shown: null, awaited: [] }, twelve[10], new Set());
    expect(framesToMount(twelve, waiting, new Set()).map(minuteOf)).toEqual([100]);
    const ready = new Set([twelve[10].id]);
    const showing = nextDisplay(waiting, twelve[10], ready);
    expect(framesToMount(twelve, showing, ready).map(minuteOf)).toEqual([0, 10, 90, 100, 110]);
  });

  it('never leave the map blank, half drawn or crowded, however the playhead and the network behave', () => {
    const events = fc.array(fc.tuple(fc.constantFrom('seek', 'arrive'), fc.nat(11)), {
      maxLength: 80,
      size: 'max',
    });
    fc.assert(
      fc.property(events, (happenings) => {
        let [wanted] = twelve;
        let display = { shown: null, awaited: [] };
        let mounted = [];
        let ready = new Set();
        for (const [kind, index] of happenings) {
          if (kind === 'seek') wanted = twelve[index];
          else if (mounted.length > 0) ready.add(mounted[index % mounted.length].id);
          const wasShowing = display.shown !== null;
          display = nextDisplay(display, wanted, ready);
          expect(nextDisplay(display, wanted, ready)).toBe(display);
          mounted = framesToMount(twelve, display, ready);
          ready = new Set(mounted.map(({ id }) => id).filter((id) => ready.has(id)));

          expect(mounted).toContain(wanted);
          expect(mounted.length).toBeLessThanOrEqual(8);
          if (wasShowing || display.shown) expect(ready).toContain(display.shown.id);
          if (ready.has(wanted.id)) expect(display.shown).toBe(wanted);
        }
      }),
    );
  });
});

describe('a reading', () => {
  const textOf = (field, reading, units = METRIC_UNITS) =>
    describeReading(field, { kind: null, windDeg: null, ...reading }, units).text;

  it('is dry at zero, and never dry where there is no data', () => {
    expect(textOf('precipitation', { value: 0 })).toBe('Dry');
    expect(textOf('precipitation', { value: null })).toBe('No data');
    expect(textOf('wind', { value: null })).toBe('No data');
  });

  it('is unknown past the end of a dry series', () => {
    const dry = [0, 10, 20, 30, 40].map((minute) => ({ timeMs: NOW + minute * MINUTE_MS, value: 0 }));
    const spokenAt = (minute) =>
      describeReading('precipitation', readingAt(dry, NOW + minute * MINUTE_MS), METRIC_UNITS).spoken;
    expect([spokenAt(40), spokenAt(50)]).toEqual(['Dry', 'unknown']);
  });

  it('names what falls and where the wind is from, in the user’s units', () => {
    expect(textOf('precipitation', { value: 1.2, kind: 'snow' })).toBe('Moderate snow, 1.2 mm/h as water');
    expect(textOf('wind', { value: 16.1, windDeg: 0 }, US_UNITS)).toBe('10 mph from N');
    expect(textOf('temperature', { value: 20 }, US_UNITS)).toBe('68°');
  });
});

describe('the legend', () => {
  const ticksOf = (scale, units) => legendTicks({ scale, ...SCALES[scale] }, units);

  it.each(Object.values(MAP_FIELDS))(
    'of $title has short numbers that stand apart, in any units',
    ({ scales }) => {
      for (const ticks of [ticksOf(scales[0], METRIC_UNITS), ticksOf(scales[0], US_UNITS)]) {
        for (const [index, tick] of ticks.slice(1).entries()) {
          expect(tick.value).toBeGreaterThan(ticks[index].value);
          expect(tick.share - ticks[index].share).toBeGreaterThan(0.15);
          expect(`${tick.value}`.length).toBeLessThanOrEqual(4);
        }
      }
    },
  );

  it('puts -40° at the same colour in both units', () => {
    expect(ticksOf('temperature', US_UNITS)[0]).toEqual({ value: -40, share: 0 });
    expect(ticksOf('temperature', METRIC_UNITS)[0]).toEqual({ value: -40, share: 0 });
  });
});

describe('a visit to the Map', () => {
  const visitsAfter = (...moves) =>
    moves.reduce((visit, [where, minute]) => nextVisit(visit, where, NOW + minute * MINUTE_MS), FIRST_VISIT)
      .count;

  it('goes on after a short look at something else, and for as long as the Map is watched', () => {
    expect(visitsAfter(['aside', 0], ['map', 2], ['map', 300])).toBe(1);
  });

  it('ends at another tab, or after a long time away', () => {
    expect(visitsAfter(['another-tab', 0], ['aside', 0], ['map', 0])).toBe(2);
    expect(visitsAfter(['aside', 0], ['aside', 179], ['map', 180])).toBe(2);
  });
});

describe('alert zones', () => {
  const zones = [0, 60].map((minute) => ({
    minute,
    properties: { expires: toIso(NOW + minute * MINUTE_MS) },
  }));
  const drawnAt = (now, playhead) =>
    zonesAfter(zones, lastEnding(zones, NOW + now * MINUTE_MS, NOW + playhead * MINUTE_MS)).map(
      ({ minute }) => minute,
    );

  it('leave the map when they end, with no word from the server, even under an earlier frame', () => {
    expect(drawnAt(-1, -1)).toEqual([0, 60]);
    expect(drawnAt(1, -60)).toEqual([60]);
  });

  it('are not drawn on a forecast for after their end', () => {
    expect(drawnAt(-1, 30)).toEqual([60]);
  });
});
