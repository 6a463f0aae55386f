import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { disagreementSentence, pastSentence, shortForecastSentence } from '@/core/cards/certainty';
import { outlookOf } from '@/core/cards/outlook';
import { describeScore, leadSpans, rankSources } from '@/core/cards/ranking';
import { speakDay } from '@/core/cards/spoken';
import { dailySentence, dayFacts, hourlySentence } from '@/core/cards/summaries';
import { litMoonPath, sunArc, sunSentence } from '@/core/cards/sun';
import { hasReadings, hourUnderWay, nightsOf, pastHours } from '@/core/cards/timeline';
import { TOPICS } from '@/core/cards/topics';
import { describeAir } from '@/core/cards/topics/air-quality';
import { CONDITIONS } from '@/core/forecast/conditions';
import { METRIC_IDS, METRICS } from '@/core/forecast/metrics';
import { hoursOf } from '@/core/forecast/timeline';
import { DASH } from '@/core/format/quantity';
import { HOUR_MS, toIso } from '@/core/time';
import { METRIC_UNITS, US_UNITS } from '@/core/units/units';
import { NOON, seriesOf, snapshotOf } from '@/test/forecast/builders';
import { anyUnits, during, outlookWith } from './weather';

const plain = (sentence) => sentence.replace(/\s/g, ' ');
const sentenceOf = (topic, values, options) => plain(TOPICS[topic].sentence(outlookWith(values, options)));

describe("a card's sentence", () => {
  it.each([
    ['wind', { windKph: 20, gustKph: during(3, 3, 64, 30) }, 'Gusts to 40 mph around 3 PM.'],
    ['wind', { windKph: during(21, 21, 16, 5) }, 'Up to 10 mph around 9 AM tomorrow.'],
    [
      'temperature',
      { tempC: (hour) => ({ 3: 30, 17: 10 })[hour] ?? 20 },
      'Up to 86° by 3 PM, then down to 50° by 5 AM tomorrow.',
    ],
    ['feelsLike', { tempC: 0, feelsC: -5 }, 'Wind makes it feel 9° colder.'],
    ['uv', { uv: during(0, 3, 7, 1) }, 'Use protection until 4 PM.'],
    ['clouds', { cloud: during(0, 4, 95, 10) }, 'Clearing around 5 PM.'],
    ['visibility', { visKm: during(18, 18, 0.4, 20) }, 'Down to 0.2 mi around 6 AM tomorrow.'],
    [
      'pressure',
      { pressureMb: (hour) => 1020 - Math.min(hour, 9) },
      'Down 0.09 inHg in 3 hours, a sign of unsettled weather.',
    ],
    ['airQuality', { aqi: during(6, 12, 160, 30) }, 'A good time to be outside. Turning unhealthy by 6 PM.'],
    [
      'airQuality',
      { aqi: (hour) => (hour === 0 ? 45 : hour < 20 ? 175 : 210) },
      'A good time to be outside. Turning unhealthy by 1 PM, and very unhealthy by 8 AM tomorrow.',
    ],
    [
      'pressure',
      { pressureMb: (hour) => (hour <= 3 ? 1010 + hour / 2 : 981) },
      'Down to 28.97 inHg by 4 PM.',
    ],
    ['clouds', { cloud: (hour) => (hour === 1 || hour >= 6 ? 80 : 10) }, 'Clouding over around 6 PM.'],
    ['feelsLike', { tempC: 43, humidity: 8, windKph: 0 }, 'Dry air makes it feel 7° cooler.'],
    ['precipitation', { precipMm: during(72, 72, 5) }, 'Next is 0.20 in of rain on Saturday.'],
    ['precipitation', { precipMm: 0, popPct: during(96, 99, 70) }, 'The chance reaches 70% on Sunday.'],
    ['precipitation', { precipMm: 0 }, 'None expected all week.'],
  ])('on %s says what matters and when', (topic, values, expected) => {
    expect(sentenceOf(topic, values)).toBe(expected);
  });

  it('does not expect a dry week while rain is falling', () => {
    const outlook = { ...outlookWith({ precipMm: 0 }), current: outlookWith({ precipMm: 3 }).current };
    expect(TOPICS.precipitation.sentence(outlook)).toBe('Some is falling now, with little more expected.');
  });

  it("says that today's amounts and wind leave out the hours gone", () => {
    const outlook = outlookWith({ precipMm: 0, popPct: 10 });
    const [today, tomorrow] = outlook.daily.map((day) => dayFacts(outlook, day)[0].note);
    expect([today, tomorrow]).toEqual(['Rest of the day, 10% chance', '10% chance']);
    const later = { ...outlook, nowMs: outlook.nowMs + 5 * HOUR_MS };
    expect(plain(dayFacts(later, later.daily[0])[0].note)).toBe('After 12 PM, 10% chance');
  });

  it('says when rain starts or stops', () => {
    expect(plain(hourlySentence(outlookWith({ precipMm: during(0, 1, 3) })))).toBe('Rain until about 2 PM.');
    expect(plain(hourlySentence(outlookWith({ precipMm: during(5, 8, 3) })))).toBe('Rain from about 5 PM.');
  });

  it('lets no flurry hide the blizzard after it, and calls no ice storm snow', () => {
    const sentence = (values) => plain(hourlySentence(outlookWith(values)));
    expect(sentence({ tempC: -5, precipMm: (hour) => (hour === 1 || hour > 2 ? 3 : 0) })).toBe(
      'Snow for a short while around 1 PM, and again from 3 PM.',
    );
    const condCode = during(0, 2, CONDITIONS.freezingRain.code, null);
    expect(sentence({ tempC: 1, condCode, precipMm: during(0, 5, 3) })).toBe(
      'Wintry mix and rain until about 6 PM.',
    );
  });

  it('does not let a dry minute hide a wet hour, nor the other way round', () => {
    const wetHour = outlookWith({ precipMm: during(0, 1, 3) });
    const outlook = { ...wetHour, current: outlookWith({ precipMm: 0, tempC: 25 }).current };
    expect(plain(hourlySentence(outlook))).toBe('Rain at times until about 2 PM.');
    expect(hourUnderWay(outlook.hourly[0], outlook.current)).toMatchObject({ tempC: 25, precipMm: 3 });
  });

  it('leads with the rain when only a little of it falls as snow', () => {
    const sleet = (hour) => ({ tempC: 1, precipMm: during(hour, hour, 20), snowMm: during(hour, hour, 5) });
    expect(TOPICS.precipitation.headline(outlookWith(sleet(2))).value.text).toBe('0.79 in');
    expect(sentenceOf('precipitation', sleet(2))).toBe(
      'Heaviest around 2 PM. Some falls as snow, 0.2 in deep.',
    );
    expect(sentenceOf('precipitation', sleet(72))).toBe('Next is 0.79 in of rain and snow on Saturday.');
  });

  it('calls it dry only as far as the forecast reaches', () => {
    expect(sentenceOf('precipitation', { precipMm: during(0, 5, 0, null) })).toBe(
      'Dry for the next 6 hours.',
    );
  });

  it('labels snow and its water apart', () => {
    const outlook = outlookWith({ tempC: -5, precipMm: during(2, 2, 10), snowMm: during(2, 2, 100) });
    expect(TOPICS.precipitation.headline(outlook)).toMatchObject({
      value: { text: '3.9 in' },
      caption: 'Snow, next 24 hours',
    });
    expect(TOPICS.precipitation.sentence(outlook)).toMatch(/^0\.39 in of water/);
  });

  it('takes nothing unknown for zero, dry or calm', () => {
    const outlook = outlookWith({ cloud: null });
    for (const id of [
      'precipitation',
      'wind',
      'airQuality',
      'uv',
      'humidity',
      'pressure',
      'clouds',
      'visibility',
    ]) {
      expect(TOPICS[id].headline(outlook).value.text, id).toBe(DASH);
      expect(TOPICS[id].sentence(outlook), id).toMatch(/^No .*(data|reading)/);
    }
  });

  it('stays whole for any weather, with any gaps, at any age', () => {
    const anyColumn = ([min, max]) =>
      fc
        .array(fc.option(fc.integer({ min, max })), { minLength: 1, maxLength: 12 })
        .map((values) => (hour) => values[hour % values.length]);
    const anyValues = fc.record(
      Object.fromEntries(
        METRIC_IDS.filter((id) => id !== 'tempC').map((id) => [id, anyColumn(METRICS[id].range)]),
      ),
    );
    fc.assert(
      fc.property(anyValues, anyUnits, fc.integer({ min: 0, max: 200 }), (values, units, hoursLater) => {
        const outlook = outlookOf(outlookWith(values).snapshot, NOON + hoursLater * HOUR_MS, units);
        const topics = Object.values(TOPICS);
        for (const say of [
          hourlySentence,
          dailySentence,
          sunSentence,
          ...topics.map(({ sentence }) => sentence),
        ]) {
          expect(say(outlook)).toMatch(/^[A-Z\d<].+\.$/);
          expect(say(outlook)).not.toMatch(/NaN|undefined|null|Infinity|–/);
        }
        const figures = topics.map((topic) => [topic.headline(outlook), topic.facts(outlook)]);
        expect(JSON.stringify(figures)).not.toMatch(/NaN|undefined|null|Infinity/);
      }),
      { numRuns: 60 },
    );
  });
});

describe('a day for a screen reader', () => {
  it('is one stop with its sky, high, low and wind', () => {
    const outlook = outlookWith({}, { units: METRIC_UNITS });
    const saturday = { ...outlook.daily[3], condCode: 22, maxC: 5, minC: -3, windDeg: 315, windKph: 20 };
    expect(speakDay(outlook, saturday, ['tempC', 'windKph']).toLowerCase()).toBe(
      'saturday, rain, high 5 degrees, low minus 3 degrees, wind from the northwest at 20 kilometers per hour',
    );
  });
});

describe('air quality', () => {
  const monitor = { name: 'Main Street', agency: 'State Health', distanceKm: 3.2, observedAt: toIso(NOON) };
  const reading = { pollutant: 'pm25', index: 139, monitor };
  const snapshot = {
    ...outlookWith({ aqi: 81 }).snapshot,
    aqi: { ...reading, usEpa: 3, pm25: 51, basis: 'measured', pollutants: [reading] },
  };

  it("keeps a monitor's reading over the model's, with its distance and credit", () => {
    const outlook = outlookOf(snapshot, NOON + HOUR_MS, US_UNITS);
    expect(TOPICS.airQuality.headline(outlook).value.text).toBe('139');
    expect(describeAir(outlook).full).toBe(
      'Mainly PM2.5. Measured 1 h ago at Main Street, 2.0 mi away. Preliminary data from State Health and EPA AirNow.',
    );
  });

  it('turns to the model, and says so, once the reading is outdated', () => {
    const outlook = outlookOf(snapshot, NOON + 4 * HOUR_MS, US_UNITS);
    expect([TOPICS.airQuality.headline(outlook).value.text, describeAir(outlook).brief]).toEqual([
      '81',
      'Modelled.',
    ]);
  });
});

describe('the sky', () => {
  it('lights the first quarter on opposite sides in the two hemispheres', () => {
    const nowMs = Date.parse('2026-07-21T18:00Z');
    const [denver] = outlookWith({}, { nowMs }).daily;
    const [pagoPago] = outlookWith({}, { nowMs, point: { lat: -14.3, lon: -170.7 } }).daily;
    expect([denver.moonPhase, pagoPago.moonPhase]).toEqual(['First quarter', 'First quarter']);
    // From the top of the disc, a clockwise rim runs down the right.
    expect(litMoonPath(denver, 10)).toContain('M0 -10A10 10 0 0 1 0 10');
    expect(litMoonPath(pagoPago, 10)).toContain('M0 -10A10 10 0 0 0 0 10');
  });

  it('keeps the midnight sun above the horizon, with no night to shade', () => {
    const outlook = outlookWith({}, { point: { lat: 71.29, lon: -156.79 } });
    expect(sunSentence(outlook)).toBe('The sun stays up all day.');
    expect(sunArc(outlook.daily[0]).horizon).toBeLessThan(-1);
    expect(nightsOf(hoursOf(outlook.snapshot), outlook.daily)).toEqual([]);
  });

  it('calls no day of the polar night sunny', () => {
    const outlook = outlookWith(
      {},
      { point: { lat: 71.29, lon: -156.79 }, nowMs: Date.parse('2026-12-21T20:00Z') },
    );
    expect(speakDay(outlook, outlook.daily[1], [])).toBe('Tomorrow, Clear');
  });

  it('shades a night from sunset to sunrise', () => {
    const { hourly, daily } = outlookWith({});
    expect(nightsOf(hourly, daily)).toEqual([
      { fromMs: Date.parse(daily[0].sunset), toMs: Date.parse(daily[1].sunrise) },
    ]);
  });
});

describe('how sure', () => {
  const blendOf = (...temperatures) =>
    outlookOf(snapshotOf(temperatures.map((tempC) => seriesOf({ tempC }))), NOON, METRIC_UNITS);

  it('speaks of a disagreement only when it could change plans', () => {
    const [near, apart] = [blendOf(20, 21), blendOf(20, during(26, 28, 28, 20))];
    expect(disagreementSentence(near, near.daily)).toBeNull();
    expect(disagreementSentence(apart, apart.daily)).toBe(
      'Sources disagree about the high tomorrow: from 20° to 28°.',
    );
  });

  it('says where a short forecast stops', () => {
    const outlook = outlookWith({ uv: during(0, 50, 1, null) });
    const limitOf = (metric) => shortForecastSentence(outlook, hoursOf(outlook.snapshot), metric);
    expect([limitOf('uv'), limitOf('tempC')]).toEqual(['This forecast ends at 2 PM on Friday.', null]);
  });

  it('ranks sources by their error at one lead time', () => {
    const score = (from, meanError) => ({
      metric: 'tempC',
      leadHours: [from, from + 12],
      meanError,
      bias: meanError,
      reports: 40,
    });
    const accuracy = {
      sources: [
        { id: 'warm', name: 'Warm', scores: [score(12, 0.1), score(0, 3)] },
        { id: 'petrel', name: 'Petrel', scores: [score(0, 0.5)] },
      ],
    };
    expect(leadSpans(accuracy)).toEqual([
      [0, 12],
      [12, 24],
    ]);
    expect(rankSources(accuracy, 'tempC', 0).map(({ id }) => id)).toEqual(['petrel', 'warm']);
    expect(describeScore(score(0, 3), US_UNITS)).toBe('Runs 5.4° high · 40 reports');
  });
});

describe('the past', () => {
  const { snapshot } = outlookWith({});

  it('is left empty at a new place', () => {
    const past = pastHours(snapshot, undefined, NOON);
    expect([past.length, past.filter(hasReadings).length]).toEqual([48, 0]);
    expect(pastSentence(past, ['tempC'])).toBe('Nothing is on record for this place yet.');
  });

  it('takes what was measured first, and marks an old forecast as modelled', () => {
    const history = {
      station: { id: 'KAAA', name: 'City Airfield', distanceKm: 3 },
      hours: [{ ...snapshot.hourly[0], tempC: 17, measured: ['tempC'] }],
    };
    const past = pastHours(snapshot, history, NOON + 2 * HOUR_MS);
    expect(past.slice(-3).map(({ tempC }) => tempC)).toEqual([null, 17, 20]);
    expect(pastSentence(past, ['tempC'], history)).toBe(
      'Past hours were measured at City Airfield, with gaps modelled. Only 2 of 48 on record.',
    );
  });
});
