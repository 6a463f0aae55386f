import { kmBetween } from '@/core/geo';
import { shifted } from '@/core/basemap/view';
import { HOUR_MS, MINUTE_MS } from '@/core/time';
import { expect, test } from './fixtures';
import {
  chooseLayer,
  mapIsDrawn,
  scrubTo,
  skipPainting,
  SMALL_AND_STILL,
  tapBesidePlace,
  timelineOf,
} from './map-steps';
import {
  installProbe,
  latestPicture,
  mapRests,
  offerFrames,
  playTwoLoops,
  WEATHER_TILES,
  workWhileHidden,
} from './map-trials';
import { button, card, DENVER, expectAccessible, openApp, openTab, returnToApp, storageKey } from './steps';

const FIELD_ONLY = { map: { field: 'precipitation', overlays: [], speed: 2 } };
const openPaintedMap = (page, install = {}) =>
  openApp(page, { path: '/map', premium: true, stored: FIELD_ONLY, ...install });
const openMap = (page, install) => skipPainting(page).then(() => openPaintedMap(page, install));
const minutesAhead = async (page) => Number(await timelineOf(page).getAttribute('aria-valuenow'));

const setVisibility = (page, value) =>
  page.evaluate((state) => {
    Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, value);

test.use(SMALL_AND_STILL);

test('acceptance 6: the wind layer at +6 h loads that hour’s tiles and changes the legend', async ({
  page,
}) => {
  const loaded = [];
  page.on('response', (response) => response.ok() && loaded.push(response.url()));
  const layers = await offerFrames(page, (frames) => frames);
  await openMap(page);
  await expect(page.getByRole('img', { name: /^Legend: Precipitation.* in\/h$/ })).toBeVisible();

  await chooseLayer(page, 'Wind');
  await expect(page.getByRole('img', { name: /^Legend: Wind, from 0 to \d+ mph$/ })).toBeVisible();
  await scrubTo(page, 6 * HOUR_MS);
  await expect.poll(async () => Math.abs((await minutesAhead(page)) - 360)).toBeLessThan(40);
  await mapIsDrawn(page);

  const shownMs = Date.now() + (await minutesAhead(page)) * MINUTE_MS;
  const frame = layers
    .find(({ id }) => id === 'wind')
    .frames.find(({ time }) => Math.abs(Date.parse(time) - shownMs) < 5 * MINUTE_MS);
  for (const template of [frame.denseTiles, frame.vectorTiles])
    expect(loaded).toContainEqual(expect.stringContaining(template.split('{z}')[0]));
  await expect(timelineOf(page)).toHaveAttribute('aria-valuetext', /forecast\. Denver: \d+ miles? per hour/);
  await expectAccessible(page);

  await page.route(/maplibre/, (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Wind' })).toBeVisible();
});

test('a late frame never blanks the loop, a second loop asks for nothing, and a hidden map rests', async ({
  page,
}) => {
  const loops = await playTwoLoops(page, () => openPaintedMap(page));
  expect(loops).toMatchObject({
    firstFrameAsked: 0,
    framesAsked: 12,
    repeatedRequests: 0,
    secondLoopRequests: 0,
    blankPictures: 0,
  });
  expect(loops.differentPictures).toBeGreaterThanOrEqual(12);
  expect(await workWhileHidden(page)).toEqual({ requests: 0, pictures: 0 });
});

test('broken tiles turn grey with one toast, and mend by themselves', async ({ page }) => {
  const greyShare = async () => (await latestPicture(page))?.grey;
  await installProbe(page);
  await page.route(WEATHER_TILES, (route) => {
    const row = Number(/(\d+)\.png$/.exec(route.request().url())[1]);
    return row % 2 === 0 ? route.fulfill({ status: 404 }) : route.continue();
  });
  await openPaintedMap(page);
  await expect(page.getByText('Part of this layer didn’t load')).toHaveCount(1);
  await expect.poll(greyShare).toBeGreaterThan(0.6);
  expect(await greyShare()).toBeLessThan(0.9);

  await page.unroute(WEATHER_TILES);
  await expect.poll(greyShare, { timeout: 30_000 }).toBeLessThan(0.02);
});

test('the playhead keeps its time as frames are replaced, and is back on now when the Map is reopened', async ({
  page,
}) => {
  const moment = async () => /\d+:\d+/.exec(await timelineOf(page).getAttribute('aria-valuetext'))[0];
  const showsNow = () => expect.poll(async () => Math.abs(await minutesAhead(page))).toBeLessThanOrEqual(31);
  async function goToEnd() {
    await timelineOf(page).press('End');
    await expect.poll(() => minutesAhead(page)).toBeGreaterThan(600);
  }
  await page.clock.install();
  await offerFrames(page, (frames) => frames.slice(0, -3));
  await openMap(page);
  await goToEnd();
  const before = await moment();

  await offerFrames(page, (frames) => frames.slice(3));
  await page.clock.fastForward(MINUTE_MS);
  await expect
    .poll(
      async () => Number(await timelineOf(page).getAttribute('aria-valuemax')) - (await minutesAhead(page)),
    )
    .toBeGreaterThan(30);
  expect(await moment()).toBe(before);

  await openTab(page, 'Settings');
  await openTab(page, 'Map');
  await showsNow();

  await goToEnd();
  await setVisibility(page, 'hidden');
  await page.clock.fastForward(3 * HOUR_MS);
  await setVisibility(page, 'visible');
  await showsNow();
});

test('the map follows the current location to another city', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: DENVER.lat, longitude: DENVER.lon });
  await offerFrames(page, () => []);
  await openMap(page, { places: [{ ...DENVER, isCurrentLocation: true }] });
  await expect(page.getByTestId('map-pin')).toBeInViewport();

  await context.setGeolocation({ latitude: 33.4484, longitude: -112.074 });
  await returnToApp(page);
  await expect(button(page, 'Center on Phoenix')).toBeVisible();
  await expect(page.getByTestId('map-pin')).toBeInViewport();
});

test('a free user scrubs to +2 h, and meets locks on later hours and other layers', async ({ page }) => {
  await openMap(page, { premium: false, stored: { map: { ...FIELD_ONLY.map, field: 'smoke' } } });
  await expect(page.getByRole('heading', { name: 'Precipitation' })).toBeVisible();
  await scrubTo(page, 12 * HOUR_MS);
  await expect.poll(() => minutesAhead(page)).toBeGreaterThanOrEqual(60);
  expect(await minutesAhead(page)).toBeLessThanOrEqual(120);
  await expect(button(page, 'Unlock with Premium: the next 24 hours')).toBeVisible();

  await button(page, 'Map layers').click();
  await page.getByRole('switch', { name: 'Alert zones' }).click();
  await expect(page.getByRole('switch', { name: 'Alert zones' })).toBeChecked();
  await expect(page.getByRole('dialog', { name: 'Map layers' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Wind, Premium' }).click();
  await expect(page).toHaveURL(/paywall\?feature=map-layers/);
});

test('a tap reads the value there and saves that exact spot under the user’s name', async ({ page }) => {
  await openMap(page, { path: '/map?layer=temperature' });
  await mapIsDrawn(page);
  await expect(page.getByRole('button', { name: /^Denver: (minus )?\d+ degree/ })).toBeVisible();
  const name = page.getByRole('textbox', { name: 'Name' });
  async function saveAs(text) {
    await name.fill(text);
    await button(page, 'Save place').click();
  }

  await tapBesidePlace(page, 70, 90);
  await expect(page.getByTestId('map-spot')).toContainText(/-?\d+°Near \w+/);
  await button(page, 'Save this spot').click();
  await saveAs('  ');
  await expect(page.getByText('Give this place a name.')).toBeVisible();
  await saveAs('<b>Ranch</b>');
  await expect(page.getByText('Saved <b>Ranch</b>.')).toBeVisible();
  const stored = await page.evaluate((key) => localStorage.getItem(key), storageKey('places'));
  const [, saved] = JSON.parse(stored).state.places;
  expect(saved).toMatchObject({ name: '<b>Ranch</b>', timeZone: 'America/Denver' });
  expect(kmBetween(saved, shifted(DENVER, 70, 90, 6))).toBeLessThan(2);

  await expect(name).toBeHidden();
  await tapBesidePlace(page, 70, 91);
  await button(page, 'Save this spot').click();
  await saveAs('Barn');
  await expect(page.getByText('Barn is within 1 km of <b>Ranch</b>')).toBeVisible();
  await expect(name).toHaveValue('Barn');
});

test('offline, even a first opening shows the outline, and the weather returns with the network', async ({
  page,
  context,
}) => {
  await installProbe(page);
  const screenCode = page.waitForResponse(/MapScreen/);
  await openPaintedMap(page, { path: '/settings' });
  await (await screenCode).finished();
  await context.setOffline(true);
  await openTab(page, 'Map');
  await expect(page.getByText('You’re offline. Weather layers return')).toBeVisible();
  await expect(
    page.getByRole('img', { name: 'Weather map around Denver' }).locator('path').first(),
  ).toBeVisible();

  await context.setOffline(false);
  await mapIsDrawn(page);
  await context.setOffline(true);
  await expect(timelineOf(page)).toBeHidden();
  await expect(page.getByRole('region', { name: 'Weather map around Denver' })).toBeVisible();
  await mapRests(page);
  expect((await latestPicture(page)).colours).toBeGreaterThan(1);
});

test('the Radar card loops without MapLibre, and opens the Map on precipitation', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  const asked = [];
  page.on('request', (request) => asked.push(request.url()));
  await openApp(page, { premium: true, stored: { map: { ...FIELD_ONLY.map, field: 'wind' } } });
  const radar = card(page, 'radar');
  await radar.scrollIntoViewIfNeeded();
  const caption = radar.getByText(/\d:\d\d [AP]M/);
  await expect(caption).not.toHaveText(await caption.innerText());
  await expect(radar.getByText('Denver')).toBeVisible();
  expect(asked.filter((url) => /maplibre|Engine/.test(url))).toEqual([]);

  await button(page, 'Radar details').click();
  await expect(page.getByRole('img', { name: /^Legend: Precipitation/ })).toBeVisible();
});
