import { DAY_MS } from '@/core/time';
import { expect, test } from './fixtures';
import { skipPainting, SMALL_AND_STILL, tapBesidePlace } from './map-steps';
import { offerFrames } from './map-trials';
import {
  DENVER,
  expectAccessible,
  NEW_YORK,
  openApp,
  openTab,
  OSLO,
  returnToApp,
  setTextScale,
} from './steps';

const STORM = 'Severe Thunderstorm Warning';
const notifications = (page) => page.getByTestId('notification');
const banner = (page) => page.getByRole('region', { name: 'Alerts for Denver' });
const toggle = (page, name) => page.getByRole('switch', { name: new RegExp(`^${name}`) });

const serverGets = (page, method, accepts = () => true) =>
  page.waitForResponse((reply) => {
    const request = reply.request();
    return (
      reply.ok() &&
      reply.url().includes('/v1/devices/') &&
      request.method() === method &&
      accepts(request.postDataJSON())
    );
  });

async function openRegistered(page, install = {}) {
  await Promise.all([
    serverGets(page, 'PUT'),
    openApp(page, { stored: { alerts: { consent: true } }, ...install }),
  ]);
}

const titlesSent = async (control) =>
  (await control('push/sent')).messages
    .filter(({ path }) => path.startsWith('/alert/'))
    .map(({ title }) => title);

test.use(SMALL_AND_STILL);
test.beforeEach(({ page }) => skipPainting(page));

test('acceptance 7: a severe alert notifies once, and its notification opens it', async ({
  page,
  control,
}) => {
  await openRegistered(page);
  await expect(banner(page)).toBeHidden();
  await control('alerts/issue', { severity: 'severe' });
  const notification = notifications(page).filter({ hasText: STORM });
  await expect(notification).toContainText('Denver, until');
  await expect(banner(page)).toContainText(STORM);
  await expectAccessible(page);

  await control('alerts/poll');
  await control('alerts/revise', { change: 'update' });
  expect(await titlesSent(control)).toEqual([STORM]);

  await notification.click();
  await expect(page.getByText('Stay away from windows.')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText([/^Updated.*Extended$/, /^Issued/]);
  await expect(page.getByLabel(`Map of the area under the ${STORM}`)).toBeVisible();
  await expectAccessible(page);

  await Promise.all([
    serverGets(page, 'PUT', ({ mutedEvents }) => mutedEvents.length > 0),
    toggle(page, 'Mute').click(),
  ]);
  await control('alerts/issue', { severity: 'severe' });
  expect(await titlesSent(control)).toEqual([STORM]);
});

test('acceptance 8: with extreme only, a moderate alert is listed but does not notify', async ({
  page,
  control,
}) => {
  await openRegistered(page, { path: '/settings', places: [DENVER, NEW_YORK] });
  await page.getByRole('button', { name: /^Alerts/ }).click();
  const saved = serverGets(page, 'PUT', ({ places }) => String(places[0].prefs.severities) === 'extreme');
  for (const severity of ['Severe', 'Moderate']) await toggle(page, severity).click();
  await saved;
  await expectAccessible(page);

  await control('alerts/issue', { severity: 'moderate' });
  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, 'Forecast');
  await expect(banner(page)).toContainText('Wind Advisory');
  expect(await titlesSent(control)).toEqual([]);

  await control('alerts/issue', { severity: 'moderate', lat: NEW_YORK.lat, lon: NEW_YORK.lon });
  await expect(notifications(page).filter({ hasText: 'Wind Advisory' })).toContainText('New York');
});

test('the banner keeps a name whole in large text, shows a watch as one, and drops what ends offline', async ({
  page,
  context,
  control,
}) => {
  await control('alerts/issue', { severity: 'severe', minutes: 30 });
  await control('alerts/issue', { severity: 'extreme', event: 'Tornado Watch', minutes: 300 });
  await openApp(page);
  await setTextScale(page, 2);
  await expect(banner(page).getByRole('button')).toHaveText([/^Severe/, /^Tornado WatchMay become extreme/]);
  const linesOfLongestWord = await banner(page)
    .getByText(STORM)
    .evaluate(({ firstChild }) => {
      const word = new Range();
      word.setStart(firstChild, 'Severe '.length);
      word.setEnd(firstChild, 'Severe Thunderstorm'.length);
      return word.getClientRects().length;
    });
  expect(linesOfLongestWord).toBe(1);

  await context.setOffline(true);
  await page.clock.setSystemTime(Date.now() + 31 * 60_000);
  await returnToApp(page);
  await expect(banner(page).getByRole('button')).toHaveText([/Tornado Watch/]);
  await expect(page.getByText(/Alerts are unavailable, last checked/)).toBeVisible();
});

test('neither a broken feed nor a country without one looks calm', async ({ page, control }) => {
  await control('sources/break', { source: 'alerts' });
  await control('weather/advance-clock', { minutes: 3 });
  const [, oslo] = await openApp(page, { places: [DENVER, OSLO] });
  await expect(page.getByText(/Alerts are unavailable, last checked/)).toBeVisible();
  await page.goto(`/place/${oslo.id}`);
  await expect(page.getByText('Petrel has no official alert feed here')).toBeInViewport();
});

test('a tap on an alert zone shows its headline, which opens the alert, until it ends unannounced', async ({
  page,
}) => {
  await offerFrames(page, () => []);
  await openApp(page, { path: '/map', places: [{ ...DENVER, name: 'Kansas City', lat: 39.1, lon: -94.58 }] });
  const headline = page.getByRole('button', { name: /Flood Watch for Greater Kansas City/ });
  const tapUntil = (headlines) =>
    expect(async () => {
      await tapBesidePlace(page, -30, 10);
      await expect(page.getByTestId('map-spot')).toBeVisible({ timeout: 500 });
      await expect(page.getByTestId('map-spot').getByText(/Flood Watch|has ended/)).toHaveCount(headlines, {
        timeout: 500,
      });
    }).toPass();
  await tapUntil(1);
  await headline.click();
  await expect(page.getByText('Be ready to move to higher ground')).toBeVisible();

  await page.getByRole('button', { name: 'Show on the Map' }).click();
  await expect(page.getByTestId('map-spot')).toHaveCount(0);
  await tapUntil(1);
  await page.route('**/v1/map/alerts', (route) => route.abort());
  await page.clock.setSystemTime(Date.now() + DAY_MS);
  await returnToApp(page);
  await expect(page.getByText('The alert here has ended.')).toBeVisible();
  await tapUntil(0);
});

test('a failed registration shows, is retried on the next open, and can be tested and withdrawn', async ({
  page,
}) => {
  await page.route('**/v1/devices/*', (route) => route.abort());
  await openApp(page, { path: '/settings/alerts' });
  await toggle(page, 'Notifications').click();
  await toggle(page, 'Quiet hours').click();
  await page.getByLabel('Quiet from').fill('23:15');
  await expect(page.getByRole('alert')).toContainText('Registration failed');

  const registered = serverGets(page, 'PUT', ({ places }) => places[0].prefs.quietStart === '23:15');
  await page.unroute('**/v1/devices/*');
  await page.reload();
  await registered;
  await page.getByRole('button', { name: 'Send a test notification' }).click();
  await expect(notifications(page).filter({ hasText: 'Test notification' })).toBeVisible();
  await page.reload();
  await Promise.all([serverGets(page, 'DELETE'), toggle(page, 'Notifications').click()]);
});

test('denied notifications lead to system settings', async ({ page, control }) => {
  await control('push/permission', { permission: 'denied' });
  await openApp(page, { path: '/settings/alerts', stored: { alerts: { consent: true } } });
  const link = page.getByRole('button', { name: 'Open system settings' });
  await expect(link).toBeVisible();

  await control('push/permission', { permission: 'granted' });
  await Promise.all([serverGets(page, 'PUT'), returnToApp(page)]);
  await expect(link).toBeHidden();
});
