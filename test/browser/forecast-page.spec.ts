import { floorTo, HOUR_MS, MINUTE_MS } from '@/core/time';
import { expect, test } from './fixtures';
import {
  button,
  conditions,
  DENVER,
  expectAccessible,
  MIAMI,
  openApp,
  openTab,
  OSLO,
  returnToApp,
  title,
} from './steps';

const UPDATED = /^Updated (\w{3} )?\d+:\d\d/;

function watchRequests(page, path) {
  const seen = [];
  page.on('request', (request) => new URL(request.url()).pathname === path && seen.push(request));
  return seen;
}

async function dragMouse(page, [x, y], [right, down]) {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + right, y + down, { steps: 10 });
  await page.mouse.up();
}

async function dragFinger(page, [x, y], [right, down]) {
  const browser = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => browser.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', { x, y });
  for (let step = 1; step <= 10; step++)
    await touch('touchMove', { x: x + (right * step) / 10, y: y + (down * step) / 10 });
  await touch('touchEnd');
}

test('acceptance 5: in airplane mode the cached forecast shows, with an offline badge and its time', async ({
  page,
  context,
}) => {
  await openApp(page);
  await expect(conditions(page)).toBeVisible();
  const badge = page.getByText('Offline', { exact: true });

  await context.setOffline(true);
  await expect(badge).toBeVisible();
  await context.setOffline(false);
  await expect(badge).toBeHidden();

  // A phone has the app's code without a network, so only the server is cut off for the relaunch.
  await context.route(/\/(v1|dev)\//, (route) => route.abort('internetdisconnected'));
  await page.clock.setFixedTime(Date.now() + 11 * MINUTE_MS);
  await page.reload();
  await expect(badge).toBeVisible();
  await expect(page.getByText(UPDATED)).toBeInViewport();
  await expect(conditions(page)).toHaveAccessibleName(/^Now (minus )?\d+ degree/);
  await expect(page.getByTestId('hour')).toHaveCount(24);
  await expect(page.getByText('Data may be outdated')).toBeHidden();

  await page.clock.setFixedTime(Date.now() + 3.1 * HOUR_MS);
  await returnToApp(page);
  await expect(page.getByText('Data may be outdated')).toBeVisible();
  await expect(conditions(page)).toContainText('Modelled for this spot');
  await expectAccessible(page);
});

test('the forecast is fetched again after ten minutes, or at once by a pull', async ({ page }) => {
  const requests = watchRequests(page, '/v1/forecast');
  await openApp(page);
  await expect(conditions(page)).toContainText(/this time yesterday.*Measured .+ at Denver/);
  await page.reload();
  await expect(page.getByText(UPDATED)).toBeVisible();
  expect(requests).toHaveLength(1);

  const answered = page.waitForResponse(/\/v1\/forecast\?/);
  await dragMouse(page, [200, 150], [0, 180]);
  await answered;
  await expect(page.getByLabel('Refreshing')).toBeHidden();
  await expect(page).toHaveURL('/');

  await page.clock.setFixedTime(Date.now() + 11 * MINUTE_MS);
  await returnToApp(page);
  await expect.poll(() => requests.length).toBe(3);
});

test('a refusal with nothing cached says so, and trying again recovers', async ({ page }) => {
  await page.route(/\/v1\/forecast\?/, (route) => route.fulfill({ status: 429 }));
  // The app's own retry comes on the next minute.
  await page.clock.setFixedTime(floorTo(Date.now(), MINUTE_MS));
  await openApp(page);
  await expect(page.getByText('No forecast for Denver yet')).toBeVisible();

  await page.unrouteAll();
  await button(page, 'Try again').click();
  await conditions(page).getByText('Feels like').click();
  await expect(page).toHaveURL(/detail\/feelsLike/);
});

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('a swipe turns to a place that is already drawn and is remembered, but the hour strip keeps its own', async ({
    page,
  }) => {
    await openApp(page, { places: [DENVER, MIAMI, OSLO] });
    await expect(page.getByText(/Measured .+ at Miami/)).toBeAttached();
    await expect(title(page, 'Miami')).toHaveCount(0);

    const strip = page.getByTestId('hour-strip').first();
    await strip.scrollIntoViewIfNeeded();
    const scrolled = () => strip.evaluate((element) => element.scrollLeft);
    const before = await scrolled();
    await dragFinger(page, [320, (await strip.boundingBox()).y + 30], [-200, 0]);
    await expect.poll(scrolled).toBeGreaterThan(before);
    await expect(title(page, 'Denver')).toBeInViewport({ ratio: 1 });

    await dragFinger(page, [330, 150], [-260, 0]);
    await expect(title(page, 'Miami')).toBeInViewport({ ratio: 1 });
    await dragMouse(page, [330, 150], [-260, 0]);
    await expect(title(page, 'Oslo')).toBeInViewport({ ratio: 1 });
    await page.reload();
    await expect(title(page, 'Oslo')).toBeInViewport({ ratio: 1 });

    await expect(conditions(page)).toBeVisible();
    const requests = watchRequests(page, '/v1/forecast');
    await dragFinger(page, [200, 150], [0, 200]);
    await expect.poll(() => requests.some((request) => request.url().includes(`lat=${OSLO.lat}`))).toBe(true);
  });
});

test('Search shows every place at a glance from one request, and opens the one that is tapped', async ({
  page,
  control,
}) => {
  await control('forecast/pin-temperature', { tempC: 20 });
  await control('alerts/issue', { lat: MIAMI.lat, lon: MIAMI.lon, event: 'Flood Warning' });
  await control('nowcast/rain', { lat: MIAMI.lat, lon: MIAMI.lon });
  const requests = watchRequests(page, '/v1/glance');
  await openApp(page, { places: [DENVER, MIAMI, OSLO] });
  await expect(conditions(page)).toHaveAccessibleName(/^Now 68 degrees/);

  await openTab(page, 'Search');
  await expect(button(page, /^\w+\. .*\d degrees?, high .* low (minus )?\d/)).toHaveCount(3);
  await expect(button(page, /^Denver\./)).toHaveAccessibleName(/ 68 degrees, high/);
  await expect(button(page, /^Miami\./)).toContainText(/Flood Warning.*Rain starts in \d+ min/);
  expect(requests).toHaveLength(1);
  await expectAccessible(page);

  await button(page, /^Oslo\./).click();
  await expect(title(page, 'Oslo')).toBeInViewport({ ratio: 1 });
});
