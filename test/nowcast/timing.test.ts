import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { unknownNextHour, type NextHour } from '@/core/precipitation/minutes';
import { timingPhrase, timingSentence } from '@/core/precipitation/sentences';
import { barHeight, followUp, hourAhead, totalMm, wettestOfEach } from '@/core/precipitation/summary';
import { precipitationTiming } from '@/core/precipitation/timing';
import { METRIC_UNITS } from '@/core/units/units';
import { after, hourOf, NOW, runsOf } from './hours';

const sentenceOf = (hour: NextHour, nowMs = NOW) => timingSentence(precipitationTiming(hour, nowMs), nowMs);
const followUpOf = (hour: NextHour, nowMs = NOW) =>
  followUp(hourAhead(hour, nowMs), 'UTC', { ...METRIC_UNITS, clock: '24h' });

const anyRates = fc
  .array(fc.tuple(fc.integer({ min: 1, max: 14 }), fc.constantFrom(0, 0, 0.09, 0.1, 0.8, 3, 20)), {
    maxLength: 12,
  })
  .map((runs) => runsOf(...runs, [60, 0]).slice(0, 60));

describe('the timing sentence', () => {
  it.each([
    ['Rain starts in 12 min', runsOf([12, 0], [20, 2])],
    ['Rain starts in 5 min', runsOf([5, 0.09], [1, 0.1])],
    ['Rain stops in 18 min', runsOf([18, 2])],
    ['Rain stops in 5 min', runsOf([5, 2], [10, 0], [45, 2])],
    ['Rain stops in 20 min', runsOf([5, 2], [9, 0], [6, 2])],
    ['Rain eases in 15 min', runsOf([5, 4], [5, 8], [5, 4.1], [45, 4])],
    ['Rain eases in 55 min', runsOf([55, 2])],
    ['Rain for the next hour', runsOf([20, 2], [10, 0.5], [30, 6])],
    ['Rain for at least 25 min', runsOf([25, 2], [35, null])],
    ['Dry for the next hour', []],
    ['Dry for at least 40 min', runsOf([40, 0], [20, null])],
    ['Next hour unknown', runsOf([60, null])],
  ])('reads "%s"', (sentence, rates) => {
    expect(sentenceOf(hourOf(rates))).toBe(sentence);
  });

  it('names snow and a wintry mix', () => {
    expect(sentenceOf(hourOf(runsOf([7, 0], [53, 1]), 'snow'))).toBe('Snow starts in 7 min');
    expect(sentenceOf(hourOf(runsOf([7, 1]), 'mixed'))).toBe('Wintry mix stops in 7 min');
  });

  it('follows a shower through without another fetch, and then admits that it knows nothing', () => {
    const hour = hourOf(runsOf([12, 0], [18, 2]));
    expect([0.5, 5, 11.9, 12, 30, 60].map((minutes) => sentenceOf(hour, after(minutes)))).toEqual([
      'Rain starts in 12 min',
      'Rain starts in 7 min',
      'Rain starts in 1 min',
      'Rain stops in 18 min',
      'Dry for at least 30 min',
      'Next hour unknown',
    ]);
  });

  it('gives the instant to surfaces that count down by themselves', () => {
    const timing = precipitationTiming(hourOf(runsOf([12, 0], [8, 6], [10, 1])), NOW);
    expect(timing).toMatchObject({
      startsAt: after(12),
      easesAt: after(20),
      stopsAt: after(30),
      peakMmHr: 6,
    });
    expect(timingPhrase(timing, NOW)).toEqual({ words: 'Rain starts in', countdownTo: after(12) });
  });

  it('does not count unknown minutes towards a stop', () => {
    expect(precipitationTiming(hourOf(runsOf([10, 2], [9, 0], [41, null])), NOW).stopsAt).toBeNull();
  });

  it('starts at the first wet minute and stops at the first ten dry ones after it', () => {
    fc.assert(
      fc.property(anyRates, (rates) => {
        const spell = /W[Wd]*?(?=d{10}|$)/.exec(rates.map((rate) => (rate >= 0.1 ? 'W' : 'd')).join(''));
        const end = spell ? spell.index + spell[0].length : 60;
        const { startsAt, easesAt, stopsAt } = precipitationTiming(hourOf(rates), NOW);
        expect([startsAt, stopsAt]).toEqual([spell && after(spell.index), end < 60 ? after(end) : null]);
        if (easesAt !== null) expect(easesAt > startsAt! && easesAt < after(end)).toBe(true);
      }),
    );
  });

  it('never counts down to zero or into the past', () => {
    fc.assert(
      fc.property(anyRates, fc.integer({ min: NOW, max: after(70) }), (rates, nowMs) => {
        expect(sentenceOf(hourOf(rates), nowMs)).not.toMatch(/ 0 min|-/);
      }),
    );
  });

  it('never names a minute for a model', () => {
    fc.assert(
      fc.property(anyRates, fc.integer({ min: NOW, max: after(70) }), (rates, nowMs) => {
        const hour = hourOf(rates, 'rain', { source: 'model', radarGap: 'uncovered' });
        expect(sentenceOf(hour, nowMs) + followUpOf(hour, nowMs)).not.toMatch(/\d/);
      }),
    );
  });
});

describe('the line under it', () => {
  it.each([
    ['Moderate at its peak, ending around 14:30.', hourOf(runsOf([12, 0], [18, 3]))],
    ['Heavy at its peak, ending around 14:30.', hourOf(runsOf([12, 0], [18, 3]), 'snow')],
    ['Heavy at its peak, easing around 14:10.', hourOf(runsOf([10, 12], [50, 1]))],
    ['Light, with no end in sight yet.', hourOf(runsOf([60, 1]))],
    ['Radar shows nothing heading this way.', hourOf([])],
    ['Radar can’t see past 40 min from now.', hourOf(runsOf([40, 0], [20, null]))],
    [
      'Radar is delayed, so this is a model’s estimate, not timed to the minute.',
      hourOf([], 'rain', { source: 'model', radarGap: 'stale' }),
    ],
    ['Neither radar nor a model has data for here just now.', unknownNextHour(NOW)],
  ])('reads "%s"', (line, hour) => {
    expect(followUpOf(hour)).toBe(line);
  });
});

describe('the picture and figures of an hour', () => {
  it('sums minutes to an amount, and has none when they are unknown', () => {
    expect(totalMm(hourOf(runsOf([30, 4])).minutely)).toBe(2);
    expect(totalMm(unknownNextHour(NOW).minutely)).toBeNull();
  });

  it('keeps a one-minute shower, and an unknown minute, when minutes are grouped', () => {
    const groups = wettestOfEach(15, hourOf(runsOf([22, 0], [1, 5], [30, 0], [7, null])).minutely);
    expect(groups.map(({ minute }) => minute.intensityMmHr)).toEqual([0, 5, 0, null]);
  });

  it('starts each word at its own line, and never draws more rain shorter', () => {
    expect([0.09, 2.5, 7.6, 200].map((rate) => barHeight('rain', rate))).toEqual([0, 1 / 3, 2 / 3, 1]);
    const rate = fc.double({ min: 0, max: 60, noNaN: true });
    fc.assert(
      fc.property(fc.constantFrom('rain', 'snow', 'mixed'), rate, rate, (kind, some, more) => {
        expect(barHeight(kind, some + more)).toBeGreaterThanOrEqual(barHeight(kind, some));
      }),
    );
  });
});
