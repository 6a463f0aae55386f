import { MINUTE_MS } from '@/core/time';
import { METRIC_UNITS } from '@/core/units/units';
import { expect, test } from './fixtures';
import { back, button, card, expectAccessible, layoutOf, openApp, OSLO } from './steps';

const nextHour = (page) => card(page, 'nextHour');
const atLevel = (detail) => ({ layout: { ...layoutOf(['nextHour'], detail), units: METRIC_UNITS } });

test('beyond radar, the Next hour card says that it rests on a model and draws quarter hours', async ({
  page,
}) => {
  await openApp(page, { premium: true, places: [OSLO], stored: atLevel('standard') });
  await expect(nextHour(page)).toContainText('There’s no radar here, so this is a model’s estimate');
  await expect(nextHour(page).getByTestId(/-bar$/)).toHaveCount(4);
});

test('the Next hour card opens its figures, counts down with no network, and admits when its minutes run out', async ({
  page,
  control,
}) => {
  await page.clock.install();
  await control('nowcast/rain');
  const setAt = Date.now();
  await openApp(page, { premium: true, stored: atLevel('expanded') });
  await expect(nextHour(page)).toContainText('Rain starts in 12 min');
  await expect(nextHour(page).getByRole('img', { name: /^Moving from the west, 38/ })).toBeVisible();

  await button(page, 'Next hour details').click();
  await expect(page.getByRole('row', { name: /Moderate/ }).first()).toBeVisible();
  await expect(page.getByText('It can’t see a storm that has yet to form')).toBeVisible();
  const chart = page.getByRole('slider', { name: 'Precipitation, minute by minute' });
  await chart.focus();
  for (let minute = 0; minute < 22; minute++) await page.keyboard.press('ArrowRight');
  await expect(chart).toHaveAttribute('aria-valuetext', /Rain [56].*Chance 9\d/);
  await expectAccessible(page);
  await back(page);

  await page.route('**/v1/**', (route) => route.abort());
  await page.clock.setSystemTime(setAt);
  await page.clock.fastForward(5 * MINUTE_MS);
  await expect(nextHour(page)).toContainText('Rain starts in 7 min');
  await page.clock.fastForward(19 * MINUTE_MS);
  await expect(nextHour(page)).toContainText('Rain stops in 18 min');
  await page.clock.fastForward(40 * MINUTE_MS);
  await expect(nextHour(page)).toContainText('Next hour unknown');

  await button(page, 'Next hour details').click();
  await button(page, 'See it on the map').click();
  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
});

test('the compact Next hour card learns of a new shower within five minutes, untouched', async ({
  page,
  control,
}) => {
  await page.clock.install();
  await control('nowcast/rain', { lastsMin: 0 });
  await openApp(page, { premium: true, stored: atLevel('compact') });
  await expect(nextHour(page)).toContainText('Dry for the next hour');
  await expect(nextHour(page).getByTestId('dry-bar')).toHaveCount(60);

  await control('nowcast/rain', { kind: 'snow', firstWetMinute: 20 });
  await page.clock.fastForward(5 * MINUTE_MS);
  await expect(nextHour(page)).toContainText('Snow starts in');
  await expect(nextHour(page).getByTestId('wet-bar')).toHaveCount(30);
});
