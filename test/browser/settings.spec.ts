import { expect, test } from './fixtures';
import { back, button, conditions, expectAccessible, openApp, setTextScale, title } from './steps';

const row = (page, name) => button(page, new RegExp(`^${name}`));

test('a chosen appearance outlasts a relaunch, and every page of Settings is accessible', async ({
  page,
}) => {
  await openApp(page, { path: '/settings' });
  await expect(row(page, 'Appearance')).toContainText('Automatic');
  await expectAccessible(page);
  await row(page, 'Appearance').click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expectAccessible(page);
  await back(page);

  await page.reload();
  await expect(row(page, 'Appearance')).toContainText('Dark');
  await expect(title(page, 'Settings')).toHaveCSS('color', 'rgb(255, 255, 255)');

  for (const [name, words] of [
    ['Units', 'Temperature'],
    ['Privacy', 'Nothing tracks you'],
    ['About', 'MET Norway'],
  ]) {
    await row(page, name).click();
    await expect(page.getByText(words)).toBeVisible();
    await expectAccessible(page);
    await back(page);
  }
});

test('text follows the system size, and a title grows less than body text', async ({ page }) => {
  await openApp(page, { path: '/settings/terms' });
  const body = page.getByText('Forecasts can be wrong');
  await expect(body).toHaveCSS('font-size', '16px');

  await setTextScale(page, 2);
  await expect(body).toHaveCSS('font-size', '32px');
  await expect(title(page, 'Terms of use')).toHaveCSS('font-size', '27.3px');
  await expectAccessible(page);
});

test('the big temperature grows least of all', async ({ page }) => {
  await openApp(page);
  const temperature = conditions(page)
    .getByText(/^\D?\d+°$/)
    .first();
  await expect(temperature).toHaveCSS('font-size', '58px');
  await setTextScale(page, 2);
  await expect(temperature).toHaveCSS('font-size', '72.5px');
});

test('an address that leads nowhere offers the way to Forecast', async ({ page }) => {
  await openApp(page, { path: '/no/such/page' });
  await button(page, 'Go to Forecast').click();
  await expect(title(page, 'Denver')).toBeVisible();
});

test('storage that cannot be read gives the crash screen, not an empty app, and a retry recovers', async ({
  page,
}) => {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    window.mendStorage = () => (Storage.prototype.getItem = getItem);
    Storage.prototype.getItem = function (key) {
      if (key.startsWith('petrel/')) throw new Error('Unreadable');
      return getItem.call(this, key);
    };
  });
  await openApp(page);
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await expectAccessible(page);

  await page.evaluate(() => void window.mendStorage());
  await button(page, 'Try again').click();
  await expect(title(page, 'Denver')).toBeVisible();
});
