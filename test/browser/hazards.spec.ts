import { positionAt, wholeTrack } from '@/core/storms/track';
import { HOUR_MS } from '@/core/time';
import { METRIC_UNITS } from '@/core/units/units';
import { expect, test } from './fixtures';
import { mapIsDrawn, scrubTo, skipPainting, SMALL_AND_STILL, tapBesidePlace, timelineOf } from './map-steps';
import { offerFrames } from './map-trials';
import {
  back,
  card,
  DENVER,
  expectAccessible,
  MIAMI,
  NEW_YORK,
  openApp,
  openTab,
  returnToApp,
  search,
} from './steps';

const GUAM = { name: 'Hagatna', lat: 13.47, lon: 144.75, timeZone: 'Pacific/Guam' };

const withCards = (...types) => ({
  alerts: { consent: true },
  layout: {
    units: METRIC_UNITS,
    cards: types.map((type, order) => ({ type, order, visible: true, detail: 'standard' })),
  },
});
const withOverlay = (id) => ({ map: { field: 'precipitation', overlays: [id], speed: 1 } });
const buttonWith = (page, name) => page.getByRole('button', { name });

async function track(page) {
  const registered = page.waitForResponse((reply) => /"thresholdKm"/.test(reply.request().postData() ?? ''));
  await page.getByRole('switch', { name: 'Track' }).click();
  await registered;
}

test.use(SMALL_AND_STILL);
test.beforeEach(({ page }) => skipPainting(page));

test('acceptance 10: the nearest station shows alternating tides today, and the week is locked', async ({
  page,
}) => {
  await openApp(page, { places: [NEW_YORK], stored: withCards('tides') });
  await buttonWith(page, 'Tides details').click();
  await buttonWith(page, 'Change station').click();
  const nearest = page.getByRole('radio', { name: /km/ }).first();
  await expect(nearest).toBeChecked();
  await expectAccessible(page);
  await nearest.click();

  const rows = page.getByRole('row', { name: /^(High|Low) tide, \d\d:\d\d, .*meter/ });
  await expect(rows.nth(2)).toBeVisible();
  expect((await rows.allInnerTexts()).map(([letter]) => letter).join('')).toMatch(/^(HLHL?|LHLH?)$/);
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /Rising|Falling|tide/);
  await expect(page.getByText('above mean lower low water (MLLW)')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('radio', { name: '7 days, Premium' }).click();
  await expect(buttonWith(page, 'Unlock with Premium')).toBeVisible();
  await expect(page.getByTestId('tide-day')).toHaveCount(0);
});

test('an inland place has no station until one is chosen, whose week is then readable offline', async ({
  page,
}) => {
  await openApp(page, { premium: true, stored: withCards('tides') });
  await card(page, 'tides').getByText('No station nearby within 100 km').click();
  await buttonWith(page, 'Find a station').click();
  await search(page, 'newlyn');
  await page.getByRole('radio', { name: 'Newlyn' }).click();
  await expect(page.getByText('above lowest astronomical tide')).toBeVisible();

  await page.route('**/v1/**', (route) => route.abort());
  await page.reload();
  await page.getByRole('radio', { name: '7 days' }).click();
  await expect(buttonWith(page, 'Change station: Newlyn')).toBeVisible();
  await expect(page.getByTestId('tide-day')).toHaveCount(7);
  await expectAccessible(page);
});

test('a tap on a fire on the map opens it', async ({ page }) => {
  await offerFrames(page, () => []);
  await openApp(page, {
    path: '/map',
    premium: true,
    places: [{ ...DENVER, name: 'Cabin', lat: 39.98, lon: -105.74 }],
    stored: withOverlay('fires'),
  });
  await expect(async () => {
    if (page.url().endsWith('/map')) await tapBesidePlace(page);
    await expect(page).toHaveURL(/fire\/elk-hollow/, { timeout: 1000 });
  }).toPass();
  await expect(page.getByRole('img', { name: 'Cabin, Inside the perimeter' })).toBeVisible();
});

test('a storm moves along its track with the timeline, and the timeline keeps its place under the storm’s screen', async ({
  page,
  request,
}) => {
  const [marlowe] = (await (await request.get('/v1/storms')).json()).storms;
  const { lat, lon } = positionAt(wholeTrack(marlowe), Date.now() + 4 * HOUR_MS);
  await openApp(page, {
    path: '/map',
    premium: true,
    places: [{ ...MIAMI, name: 'Boat', lat: lat + 0.7, lon }],
    stored: withOverlay('storms'),
  });
  await mapIsDrawn(page);
  const storm = buttonWith(page, 'Hurricane Marlowe');
  const before = await storm.boundingBox();
  await scrubTo(page, 4 * HOUR_MS);
  await expect
    .poll(() => storm.boundingBox().then(({ x, y }) => Math.hypot(x - before.x, y - before.y)))
    .toBeGreaterThan(8);
  await mapIsDrawn(page);
  await storm.click();
  await expect(page.getByText('not the storm’s size')).toBeVisible();
  await back(page);
  expect(Number(await timelineOf(page).getAttribute('aria-valuenow'))).toBeGreaterThan(180);
});

test('acceptance 9: a tracked fire notifies when its perimeter moves to 20 km of a place', async ({
  page,
  control,
}) => {
  await openApp(page, { path: '/search', premium: true, stored: withCards() });
  await search(page, 'elk hollow fire');
  await expect(page.getByRole('heading', { name: 'Active fires', exact: true })).toBeVisible();
  await buttonWith(page, 'Elk Hollow Fire').click();
  await track(page);
  await expect(page.getByRole('radio', { name: '25 km' })).toBeChecked();
  await expectAccessible(page);

  await control('fires/move-perimeter', { lat: DENVER.lat, lon: DENVER.lon, km: 20 });
  const notification = page.getByTestId('notification').filter({ hasText: 'Elk Hollow Fire is near Denver' });
  await expect(notification).toContainText('Its perimeter is 20 km west of Denver');
  await notification.click();
  await expect(page.getByRole('img', { name: 'Denver, 20 km west' })).toBeVisible();

  await control('fires/move-perimeter', { lat: DENVER.lat, lon: DENVER.lon, km: 18 });
  const { messages } = await control('push/sent');
  expect(messages.filter(({ path }) => path === '/fire/elk-hollow')).toHaveLength(1);
});

test('a tracked storm notifies of a new category, and stays in the list once it is over', async ({
  page,
  control,
}) => {
  await openApp(page, { places: [MIAMI], premium: true, stored: withCards('tropical') });
  await buttonWith(page, 'Hurricane Marlowe').click();
  await expect(page.getByRole('img', { name: /^Miami, [\d,]+ kilometers/ })).toBeVisible();
  await track(page);
  await expect(page.getByRole('radio', { name: '200 km' })).toBeChecked();
  await expectAccessible(page);
  await back(page);

  await control('storms/set-category', { category: 5 });
  await expect(
    page.getByTestId('notification').filter({ hasText: 'Marlowe is now a Category 5 hurricane' }),
  ).toBeVisible();

  await control('storms/quiet-season');
  await returnToApp(page);
  await expect(card(page, 'tropical')).toContainText('No active storms');
  await openTab(page, 'Search');
  await expect(buttonWith(page, 'Hurricane Marlowe')).toContainText(/Category 5.*No longer listed/s);
});

test('neither an outage nor a gap in coverage looks calm', async ({ page }) => {
  const [tropical, fire] = ['tropical', 'fire'].map((type) => card(page, type));
  await page.route(/\/v1\/(storms|fires)/, (route) => route.fulfill({ status: 503 }));
  await openApp(page, { places: [GUAM], stored: withCards('tropical', 'fire') });
  await expect(tropical).toContainText('Storm reports are unavailable');
  await expect(fire).toContainText('Fire reports are unavailable');

  await page.unrouteAll();
  await returnToApp(page);
  await expect(tropical).toContainText('western Pacific are outside Petrel’s coverage');
  await expect(fire).toContainText('Fires here are not covered');
});
