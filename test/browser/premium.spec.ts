import { expect, test } from './fixtures';
import { button, card, expectAccessible, layoutOf, openApp, openTab, returnToApp, title } from './steps';

const lock = (page) => button(page, 'Unlock with Premium: Next hour');
const unlockedCard = (page) => button(page, 'Next hour details');
const planRow = (page) => button(page, /^Premium/);

async function reinstall(page) {
  await page.goto('/health');
  await page.evaluate(() => localStorage.clear());
  await page.goto('/');
}

test('acceptance 11: a locked card opens the Paywall, a purchase unlocks it, and so does a restore on a new install', async ({
  page,
}) => {
  await openApp(page);
  await expect(card(page, 'nextHour').getByRole('img', { name: /not a forecast/ })).toBeVisible();
  await expect(card(page, 'nextHour').getByTestId(/-bar$/)).toHaveCount(0);
  await lock(page).click();
  await expect(page.getByRole('heading', { name: 'Next hour' })).toBeVisible();
  await expect(page.getByRole('radio')).toHaveText([
    /\$2.99 a month/,
    /7 days free, then \$19.99 a year/,
    /\$59.99 once/,
  ]);
  await expectAccessible(page);
  await button(page, 'Start free trial').click();
  await expect(unlockedCard(page)).toBeVisible();

  await reinstall(page);
  await lock(page).click();
  await button(page, 'Restore purchases').click();
  await expect(unlockedCard(page)).toBeVisible();

  await openTab(page, 'Settings');
  await expect(planRow(page)).toContainText(/Free trial.*Trial ends on/);
  await planRow(page).click();
  await expect(button(page, 'Manage subscription')).toBeVisible();

  await button(page, 'Buy for $59.99').click();
  await expect(page.getByRole('heading', { name: 'Lifetime', exact: true })).toBeVisible();
  await expect(page.getByText('A subscription still renews').filter({ visible: true })).toBeVisible();
  await expect(button(page, 'Buy for $59.99')).toBeHidden();
});

test('a failure shows inline, a cancel is no error, offline stops buying, and a pending purchase waits', async ({
  page,
  context,
  control,
}) => {
  await openApp(page, { path: '/paywall' });
  const buy = button(page, 'Start free trial');
  await button(page, 'Restore purchases').click();
  await expect(page.getByText('no active purchase to restore')).toBeVisible();

  await control('store/outcome', { outcome: 'failure' });
  await buy.click();
  await expect(page.getByRole('alert')).toHaveText('The payment was declined. You have not been charged.');

  await control('store/outcome', { outcome: 'cancel' });
  await buy.click();
  await expect(page.getByRole('alert')).toBeHidden();
  await expect(buy).toBeEnabled();

  await context.setOffline(true);
  await expect(page.getByText('You are offline.')).toBeVisible();
  await expect(buy).toBeDisabled();
  await context.setOffline(false);

  await control('store/outcome', { outcome: 'pending' });
  await buy.click();
  await expect(page.getByText('waiting for approval')).toBeVisible();
  await control('store/approve', {});
  await expect(page.getByRole('heading', { name: 'Free trial' })).toBeVisible();
  await expect(page.getByText('Pay once and keep Premium')).toBeVisible();
  await expect(page.getByText('waiting for approval')).toBeHidden();
});

test('a lapsed trial locks its card, and lifetime beside it is restored and kept without the store', async ({
  page,
  control,
}) => {
  await openApp(page, { path: '/paywall', stored: { layout: layoutOf(['nextHour']) } });
  await button(page, 'Start free trial').click();
  await expect(unlockedCard(page)).toBeVisible();
  await control('store/lapse', {});
  await returnToApp(page);
  await lock(page).click();
  await expect(button(page, 'Subscribe')).toBeVisible();

  await page.getByRole('radio', { name: 'Lifetime' }).click();
  await button(page, 'Buy for $59.99').click();
  await expect(unlockedCard(page)).toBeVisible();
  await reinstall(page);
  await lock(page).click();
  await button(page, 'Restore purchases').click();
  await expect(unlockedCard(page)).toBeVisible();

  await control('store/outcome', { outcome: 'unreachable' });
  const checked = page.waitForResponse('/dev/store/account');
  await page.goto('/settings');
  expect((await checked).status()).toBe(503);
  await expect(planRow(page)).toContainText('Lifetime');
});

test('the Paywall for widgets leads to the choice of the free one', async ({ page }) => {
  await openApp(page, { path: '/paywall?feature=all-widgets' });
  await button(page, 'Choose your free widget').click();
  await expect(title(page, 'Widgets')).toBeVisible();
});
