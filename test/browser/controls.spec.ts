import { expect, test } from './fixtures';

test('the control page moves the server clock', async ({ page }) => {
  await page.goto('/dev');
  const form = page.locator('form', { hasText: "Push the server's clock ahead" });
  await form.getByLabel('minutes').fill('2');
  await form.getByRole('button').click();

  await expect(form.locator('output')).toContainText('now', { timeout: 60_000 });
  const { now } = JSON.parse(await form.locator('output').innerText());
  expect(Date.parse(now) - Date.now()).toBeGreaterThan(60_000);
});
