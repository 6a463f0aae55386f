import { MINUTE_MS } from '@/core/time';
import { METRIC_UNITS } from '@/core/units/units';
import { expect, test } from './fixtures';
import { expectAccessible, openApp, OSLO } from './steps';

const card = (page) => page.getByTestId('card-nextHour');
const atLevel = (detail) => ({
  layout: { units: METRIC_UNITS, cards: [{ type: 'nextHour', visible: true, detail }] },
});

test('a free user finds the Next hour card locked, with no minutes shown', async ({ page }) => {
  await openApp(page);
  await expect(card(page).getByRole('button', { name: /Unlock with Premium/ })).toBeVisible();
  await expect(card(page).getByTestId(/-bar$/)).toHaveCount(0);
});

test('beyond radar, the Next hour card says that it rests on a model and draws quarter hours', async ({
  page,
}) => {
  await openApp(page, { premium: true, places: [OSLO] });
  await expect(card(page)).toContainText('There’s no radar here, so this is a model’s estimate');
  await expect(card(page).getByTestId(/-bar$/)).toHaveCount(4);
});

test('the Next hour card counts down with no network, and admits when its minutes have run out', async ({
  page,
  control,
}) => {
  await page.clock.install();
  await control('nowcast/rain');
  await openApp(page, { premium: true });
  await expect(card(page)).toContainText('Rain starts in 12 min');
  await expect(card(page).getByTestId('wet-bar')).toHaveCount(30);
  await expect(card(page).getByTestId('dry-bar')).toHaveCount(30);

  await page.route('**/v1/**', (route) => route.abort());
  await page.clock.fastForward(5 * MINUTE_MS);
  await expect(card(page)).toContainText('Rain starts in 7 min');
  await page.clock.fastForward(19 * MINUTE_MS);
  await expect(card(page)).toContainText('Rain stops in 18 min');
  await page.clock.fastForward(40 * MINUTE_MS);
  await expect(card(page)).toContainText('Next hour unknown');
});

test('the compact Next hour card learns of a new shower within five minutes, untouched', async ({
  page,
  control,
}) => {
  await page.clock.install();
  await control('nowcast/rain', { lastsMin: 0 });
  await openApp(page, { premium: true, stored: atLevel('compact') });
  await expect(card(page)).toContainText('Dry for the next hour');

  await control('nowcast/rain', { kind: 'snow', firstWetMinute: 20 });
  await page.clock.fastForward(5 * MINUTE_MS);
  await expect(card(page)).toContainText('Snow starts in');
});

test('the Next hour detail gives figures, a cursor and its limits, and leads to the map', async ({
  page,
  control,
}) => {
  await control('nowcast/rain', { firstWetMinute: 1 });
  await openApp(page, { premium: true, stored: atLevel('expanded') });
  await expect(card(page).getByRole('img', { name: /^Moving from the west, 38/ })).toBeVisible();
  await page.getByRole('button', { name: 'Next hour details' }).click();

  await expect(page.getByRole('row', { name: /Moderate/ }).first()).toBeVisible();
  await expect(page.getByText('It can’t see a storm that has yet to form')).toBeVisible();
  const chart = page.getByRole('slider', { name: 'Precipitation, minute by minute' });
  for (let minute = 0; minute < 11; minute++) await chart.press('ArrowRight');
  await expect(chart).toHaveAttribute('aria-valuetext', /Rain [56].*Chance 9\d/);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'See it on the map' }).click();
  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
});
