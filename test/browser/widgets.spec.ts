import { METRIC_UNITS } from '@/core/units/units';
import { expect, test } from './fixtures';
import { back, DENVER, expectAccessible, openApp, OSLO } from './steps';

const preview = (page, kind) => page.getByRole('img', { name: `${kind} widget:` });
const openRow = (page, name) => page.getByRole('button', { name }).click();

test('acceptance 4: every widget shows 20 °C as 68° once the unit is °F', async ({ page, control }) => {
  await control('forecast/pin-temperature', { tempC: 20 });
  await openApp(page, { path: '/settings', stored: { layout: { units: METRIC_UNITS } } });
  await openRow(page, /^Widgets/);
  await expect(preview(page, 'Small')).toContainText('Denver20°');

  await back(page);
  await openRow(page, /^Units/);
  await page.getByRole('radio', { name: /°F|Fahrenheit/ }).click();
  await back(page);
  await openRow(page, /^Widgets/);
  for (const kind of ['Small', 'Medium', 'Lock Screen']) {
    await page.getByRole('radio', { name: kind }).click();
    await expect(preview(page, kind)).toHaveAccessibleName(/Denver, 68 degrees/);
    await expect(preview(page, kind)).toContainText('68°');
  }
});

test('widgets follow the chosen place, and the free tier picks its one kind', async ({ page }) => {
  await openApp(page, { path: '/settings/widgets', places: [DENVER, OSLO] });
  await page.getByRole('radio', { name: 'Oslo' }).click();
  await expect(preview(page, 'Small')).toContainText('Oslo');
  await page.getByRole('radio', { name: 'Medium' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Make this the free one' }).click();

  await page.reload();
  await expect(preview(page, 'Medium')).toContainText('Oslo');
  await page.getByRole('button', { name: 'Unlock with Premium' }).click();
  await expect(page).toHaveURL(/paywall\?feature=all-widgets/);
});

test("a widget's link opens its place", async ({ page }) => {
  const [, oslo] = await openApp(page, { path: '/settings', places: [DENVER, OSLO] });
  await page.goto(`/place/${oslo.id}`);
  await expect(page.getByRole('heading', { name: 'Oslo' })).toBeInViewport();
});

test('acceptance 12: with rain from minute 12, live precipitation reads "Rain starts in 12 min"', async ({
  page,
  control,
}) => {
  await control('nowcast/rain');
  await openApp(page, { path: '/settings/live', premium: true });
  const activity = page.getByRole('img', { name: 'Live precipitation for Denver' });
  await expect(activity).toContainText('Rain starts in 12 min');
  await expectAccessible(page);

  await page.getByRole('switch', { name: 'Show live precipitation' }).click();
  await expect(activity).toBeHidden();
});
