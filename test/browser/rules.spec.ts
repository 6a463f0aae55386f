import { METRIC_UNITS } from '@/core/units/units';
import { expect, test } from './fixtures';
import { button, choose, expectAccessible, openApp } from './steps';

test('a rule made from a detail view shades its hours, notifies once and fills Good hours', async ({
  page,
  control,
}) => {
  await control('forecast/pin-temperature', { tempC: 20 });
  await openApp(page, {
    path: '/detail/temperature',
    stored: { alerts: { consent: true }, layout: { units: METRIC_UNITS } },
  });
  await button(page, 'Make a rule from 20°').click();

  const threshold = page.getByRole('textbox', { name: 'Temperature threshold' });
  await expect(threshold).toHaveValue('20');
  await threshold.fill('mild');
  await button(page, 'Save rule').click();
  await expect(page.getByText('Type a number')).toBeVisible();
  await threshold.fill(' 12,5 ');
  await page.getByRole('textbox', { name: 'Name' }).fill('Mild <b>day</b>');
  await expectAccessible(page);
  await button(page, 'Save rule').click();

  await expect(page.getByTestId('chart-highlight').first()).toBeVisible();
  const notification = page.getByTestId('notification').filter({ hasText: 'Mild' });
  await expect(notification).toContainText(/Mild <b>day<\/b> in Denver.*Temperature at least 12.5°/s);
  await control('jobs/run', { name: 'rules' });
  const { messages } = await control('push/sent');
  expect(JSON.stringify(messages).match(/Mild <b>/g)).toHaveLength(1);

  await notification.click();
  await page.getByRole('heading', { name: 'Good hours' }).scrollIntoViewIfNeeded();
  await expect(page.getByText(/^Now (until|and)/)).toBeVisible();
});

test('one rule is free, unsaved changes are asked about, and a deletion can be undone', async ({ page }) => {
  await openApp(page, { path: '/rules' });
  await button(page, /^Dry commute/).click();
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await button(page, 'Change Chance of precipitation').click();
  await choose(page, 'Wind');
  await expect(page.getByText('What to watch')).toBeHidden();
  await page.getByRole('textbox', { name: 'Wind threshold' }).fill('15 mph');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save rule').click();
  await page.reload();
  const rule = button(page, /Dry commute.*Wind at least 15 mph, on Mon, Tue, Wed and Thu/);
  await expect(rule).toBeVisible();
  await expectAccessible(page);

  await rule.click();
  await button(page, 'Delete rule').click();
  await expect(rule).toBeHidden();
  await button(page, 'Undo').click();
  await button(page, /^First frost/).click();
  await expect(page).toHaveURL(/paywall\?feature=more-rules/);
});
