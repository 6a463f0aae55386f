import { METRIC_UNITS } from '@/core/units/units';
import { expect, test } from './fixtures';
import { expectAccessible, openApp } from './steps';

const press = (page, name) => page.getByRole('button', { name }).click();

test('a rule made from a detail view shades its hours, notifies once and fills Good hours', async ({
  page,
  control,
}) => {
  await control('forecast/pin-temperature', { tempC: 20 });
  await openApp(page, {
    path: '/detail/temperature',
    stored: { alerts: { consent: true }, layout: { units: METRIC_UNITS } },
  });
  await press(page, 'Make a rule from 20°');

  const threshold = page.getByRole('textbox', { name: 'Temperature threshold' });
  await expect(threshold).toHaveValue('20');
  await threshold.fill('mild');
  await press(page, 'Save rule');
  await expect(page.getByText('Type a number')).toBeVisible();
  await threshold.fill(' 12,5 ');
  await page.getByRole('textbox', { name: 'Name' }).fill('Mild <b>day</b>');
  await expectAccessible(page);
  await press(page, 'Save rule');

  await expect(page.getByTestId('chart-highlight').first()).toBeVisible();
  await expect(page.getByTestId('notification')).toContainText(
    /Mild <b>day<\/b> in Denver.*Temperature at least 12.5°/s,
  );
  await control('jobs/run', { name: 'rules' });
  const { messages } = await control('push/sent');
  expect(JSON.stringify(messages).match(/Mild <b>/g)).toHaveLength(1);

  await page.getByTestId('notification').click();
  await page.getByRole('heading', { name: 'Good hours' }).scrollIntoViewIfNeeded();
  await expect(page.getByText(/^Now (until|and)/)).toBeVisible();
});

test('one rule is free, unsaved changes are asked about, and a deletion can be undone', async ({ page }) => {
  await openApp(page, { path: '/rules' });
  await press(page, 'Dry commute');
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await press(page, 'Close');
  await press(page, 'Keep editing');
  await press(page, 'Save rule');
  await page.reload();
  const rule = page.getByRole('button', { name: /Dry commute.*on Mon, Tue, Wed and Thu/ });
  await expect(rule).toBeVisible();
  await expectAccessible(page);

  await rule.click();
  await press(page, 'Delete rule');
  await expect(rule).toBeHidden();
  await press(page, 'Undo');
  await press(page, 'First frost');
  await expect(page).toHaveURL(/paywall\?feature=more-rules/);
});
