import { METRIC_UNITS } from '@/core/units/units';
import { expect, test } from './fixtures';
import { button, choose, conditions, dragRow, expectAccessible, handleOf, openApp, title } from './steps';

const shownCards = (within) =>
  within
    .locator('[data-testid^="card-"]:visible')
    .evaluateAll((cards) => cards.map((card) => card.dataset.testid.slice(5)));

async function openEditor(page, install) {
  await openApp(page, install);
  await button(page, 'Edit').click();
  await expect(handleOf(page, 'Hourly')).toBeVisible();
}

test('acceptance 3: hiding UV and dragging Wind to the top outlasts a relaunch', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 1100 });
  await openEditor(page);
  await dragRow(page, 'Wind', 'Hourly');
  await expect(handleOf(page, 'Wind')).toHaveAttribute('aria-valuenow', '1');
  await page.getByRole('switch', { name: 'Show UV' }).click();
  await button(page, 'Save').click();
  await expect(title(page, 'Denver')).toBeVisible();

  await page.reload();
  await expect(page.getByTestId('card-visibility')).toBeVisible();
  const cards = await shownCards(page);
  expect(cards.slice(0, 2)).toEqual(['wind', 'hourly']);
  expect(cards).not.toContain('uv');
  const widthOf = async (type) => (await page.getByTestId(`card-${type}`).boundingBox()).width;
  expect(await widthOf('airQuality'), 'UV’s partner takes the whole row').toBe(await widthOf('wind'));
});

test('acceptance 4: offline, 20 °C becomes 68° on the header, card, chart, table and spoken labels', async ({
  page,
  context,
  control,
}) => {
  await control('forecast/pin-temperature', { tempC: 20 });
  await openApp(page, { stored: { layout: { units: METRIC_UNITS } } });
  await expect(conditions(page)).toContainText('20°');
  await context.setOffline(true);
  await button(page, 'Edit').click();
  await choose(page, '°F');
  await choose(page, 'inHg');
  await expect(page.getByTestId('preview').getByTestId('hour').first()).toContainText('68°');
  await button(page, 'Save').click();

  await expect(conditions(page)).toHaveAccessibleName(/^Now 68 degrees/);
  await expect(page.getByTestId('hour').nth(1)).toContainText('68°');
  await expect(page.getByTestId('hour').nth(1)).toHaveAccessibleName(/Temperature 68 degrees/);
  await expect(page.getByTestId('card-pressure')).toContainText(/\d\d\.\d\d inHg/);
  await expect(page.getByTestId('card-pressure')).toHaveAccessibleName(/\d\d\.\d\d inches of mercury/);
  await conditions(page).click();
  await page.getByRole('slider', { name: 'Temperature chart' }).press('ArrowRight');
  await expect(page.getByTestId('chart-reading')).toContainText('68°');
  await expect(page.getByRole('row', { name: /Temperature 68 degrees/ }).first()).toContainText('68°');
});

test('a preset and Reset show in the preview and can be undone, and leaving asks first', async ({ page }) => {
  await openEditor(page);
  const previewed = () => shownCards(page.getByTestId('preview'));
  await choose(page, 'Glance');
  await expect.poll(previewed).toEqual(['daily', 'precipitation', 'hourly']);
  await handleOf(page, 'Precipitation').press('ArrowUp');
  await expectAccessible(page);
  await button(page, 'Reset to default').click();
  await expect(page.getByRole('radio', { name: 'Everyday' })).toBeChecked();
  await button(page, 'Undo').click();
  await expect.poll(previewed).toEqual(['precipitation', 'daily', 'hourly']);

  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(button(page, 'Keep editing')).toBeHidden();
  await expect(title(page, 'Layout')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await expect(title(page, 'Denver')).toBeVisible();
  expect((await shownCards(page))[0]).toBe('hourly');
});

test('Hourly takes the chosen metrics and form, and a lock leads to the Paywall without losing them', async ({
  page,
}) => {
  await openEditor(page);
  await button(page, 'Hourly, Standard list').click();
  await choose(page, 'Chart');
  await page.getByRole('checkbox', { name: 'Pressure' }).click();
  await page.getByRole('checkbox', { name: 'Wind' }).click();
  await choose(page, 'Expanded, Premium');
  await expect(page).toHaveURL(/paywall\?feature=expanded-cards/);
  await page.goBack();
  await button(page, 'Save').click();

  const charts = page.getByTestId('card-hourly').getByRole('slider');
  await expect
    .poll(() => charts.evaluateAll((all) => all.map((chart) => chart.ariaLabel)))
    .toEqual(['Temperature chart', 'Precipitation chart', 'Pressure chart']);
});
