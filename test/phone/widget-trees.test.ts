import { beforeAll, describe, expect, it } from 'vitest';
import { liveContent } from '@/core/live/content';
import { MINUTE_MS } from '@/core/time';
import { METRIC_UNITS, US_UNITS } from '@/core/units/units';
import { viewAt } from '@/core/widgets/payload';
import { ongoingContent } from '@/targets/android/ongoing-content';
import { activityProps, widgetProps } from '@/targets/ios/props';
import { NOON } from '@/test/forecast/builders';
import { hourWithShowers } from '@/test/live/showers';
import { nodesOf, startAndroidRuntime, startIosRuntime, textsOf } from './widget-runtimes';
import { payloadOf, PLACE } from './widget-weather';

let renderIos, renderAndroid;
beforeAll(
  async () =>
    void ([renderIos, renderAndroid] = await Promise.all([startIosRuntime(), startAndroidRuntime()])),
  300_000,
);

const FAMILIES = [
  ['systemSmall', 'HomeWidget'],
  ['systemMedium', 'HomeWidget'],
  ['accessoryRectangular', 'LockWidget'],
  ['accessoryInline', 'LockWidget'],
  ['accessoryCircular', 'LockWidget'],
];
const nextHour = hourWithShowers(NOON, [[12, 40]]);
const viewIn = (units, options) =>
  viewAt(payloadOf({ tempC: 20 }, { units, nextHour, ...options }), 'small', NOON);
const degreesIn = (tree) =>
  textsOf(tree)
    .join(' ')
    .match(/-?\d+°/g);

describe.each(FAMILIES)('the iOS widget %s', (widgetFamily, layout) => {
  const draw = (view) => renderIos(layout, widgetProps(view), { widgetFamily, colorScheme: 'dark' });

  it('acceptance 4: shows 20 °C as 68° once the unit is °F, and opens its place', () => {
    expect(new Set(degreesIn(draw(viewIn(METRIC_UNITS))))).toEqual(new Set(['20°']));
    expect(new Set(degreesIn(draw(viewIn(US_UNITS))))).toEqual(new Set(['68°']));
    expect(draw(viewIn(US_UNITS)).props.modifiers).toContainEqual({
      $type: 'widgetURL',
      url: 'petrel://place/home',
    });
  });

  it('shows no weather in the gallery, or behind its lock', () => {
    expect(textsOf(renderIos(layout, {}, { widgetFamily }))).toEqual(['Open Petrel']);
    const locked = draw(viewIn(US_UNITS, { unlocked: [] }));
    expect(degreesIn(locked)).toBeNull();
    expect(JSON.stringify(locked)).toMatch(/petrel:\/\/paywall.*lock\.fill/);
  });
});

describe('what each size adds', () => {
  it('is six hours on the medium widgets, and rain timing on the Lock Screen', () => {
    const view = viewIn(US_UNITS);
    const onIos = (layout, widgetFamily) => renderIos(layout, widgetProps(view), { widgetFamily });
    for (const tree of [onIos('HomeWidget', 'systemMedium'), renderAndroid(view, 'medium')]) {
      expect(textsOf(tree).filter((text) => /^\d+ PM$/.test(text))).toHaveLength(6);
    }
    expect(textsOf(onIos('LockWidget', 'accessoryRectangular'))).toContain('Rain starts at 12:12 PM');
  });
});

describe('the Android widgets', () => {
  it('acceptance 4: show 20 °C as 68° once the unit is °F, and open their place', () => {
    const tree = renderAndroid(viewIn(US_UNITS), 'small');
    expect(textsOf(tree)).toEqual(['Denver', '68°', 'Sunny', 'H 68°', 'L 68°']);
    expect(tree.props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: 'petrel://place/home' },
    });
  });

  it('show a lock that opens the Paywall', () => {
    const tree = renderAndroid(viewIn(US_UNITS, { unlocked: [] }), 'small', 'dark');
    expect(textsOf(tree)).toContain('Premium widget');
    expect(tree.props.clickActionData.uri).toContain('paywall');
  });
});

describe('live precipitation', () => {
  const content = liveContent(nextHour, { place: PLACE, zone: 'America/Denver', units: METRIC_UNITS }, NOON);
  const draw = (isStale) => renderIos('PrecipitationActivity', activityProps(content), { isStale });
  /** As the system would show it, with its timer run to `nowMs`. */
  const readAt = (tree, nowMs) =>
    nodesOf(tree)
      .flatMap(({ props }) =>
        props.timerInterval ? (props.timerInterval.upper - nowMs) / MINUTE_MS : props.text || [],
      )
      .join(' ');

  it('acceptance 12: reads "Rain starts in 12 min", over sixty minute bars', () => {
    const { banner, expandedBottom, compactTrailing, minimal } = draw(false);
    for (const tree of [banner, expandedBottom]) {
      expect(readAt(tree, NOON)).toContain('Rain starts in 12 min');
      expect(nodesOf(tree).filter(({ type }) => type === 'CapsuleView')).toHaveLength(60);
    }
    expect(readAt(compactTrailing, NOON)).toBe('12');
    expect(minimal.props.systemName).toBe('cloud.rain.fill');
  });

  it('counts down by itself, and is marked out of date when no update comes', () => {
    expect(readAt(draw(false).banner, NOON + 5 * MINUTE_MS)).toContain('Rain starts in 7 min');
    expect(content.staleAt).toBe(NOON + 10 * MINUTE_MS);
    expect(readAt(draw(true).banner, content.staleAt)).toMatch(/^Denver Out of date. Updated 12:00/);
  });

  it('acceptance 12: counts down in the ongoing notification on Android, which leaves when stale', () => {
    expect(ongoingContent(content)).toMatchObject({
      subtitle: 'Rain starts in',
      countdownTo: NOON + 12 * MINUTE_MS,
      body: '····▅▅▅▅▅▅▅▅▅▅······\n12:00 to 13:00',
      removeAt: content.staleAt,
    });
  });
});
