import { expect, test } from './fixtures';
import {
  button,
  conditions,
  DENVER,
  dragRow,
  expectAccessible,
  handleOf,
  MIAMI,
  openApp,
  openTab,
  OSLO,
  returnToApp,
  search,
  storageKey,
  title,
} from './steps';

const storedPlaces = async (page) =>
  JSON.parse(await page.evaluate((key) => localStorage.getItem(key), storageKey('places'))).state.places;
const storedNames = async (page) => (await storedPlaces(page)).map(({ name }) => name);

async function standAt(context, { lat, lon }) {
  await context.setGeolocation({ latitude: lat, longitude: lon });
  await context.grantPermissions(['geolocation']);
}

test('acceptance 1: with location allowed, a fresh install shows the current place, 24 hours and 7 days', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await expect(title(page, 'Weather for exactly where you are')).toBeVisible();
  await expectAccessible(page);
  await standAt(context, DENVER);
  await button(page, 'Use my location').click();
  await button(page, 'Allow notifications').click();

  await expect(title(page, 'Denver')).toBeVisible();
  await expect(page.getByText('Current location')).toBeVisible();
  await expect(conditions(page)).toHaveAccessibleName(
    /^Now (minus )?\d+ degree.*Feels like (minus )?\d+.*Sample weather$/,
  );
  await expect(page.getByTestId('hour')).toHaveCount(24);
  await expect(page.getByTestId('day')).toHaveCount(7);
});

test('acceptance 2: with location denied, Search opens, and adding Denver saves it and shows its forecast', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await page.goto('/');
  await button(page, 'Use my location').click();
  await expect(title(page, 'Know before the storm arrives')).toBeVisible();
  await button(page, 'Not now').click();

  await expect(title(page, 'Search')).toBeVisible();
  await expect(page.getByText('Location is off.')).toBeVisible();
  await search(page, 'Denver');
  await button(page, 'Add Denver, Colorado, United States').click();
  await expect(title(page, 'Denver')).toBeVisible();
  await expect(conditions(page)).toContainText(/\d°/);

  await page.reload();
  await expect(title(page, 'Denver')).toBeVisible();
  expect(await storedPlaces(page)).toMatchObject([{ name: 'Denver', isCurrentLocation: false, order: 0 }]);
});

test('the current location follows the phone, is labelled when the fix is lost, and goes when denied', async ({
  page,
  context,
}) => {
  await standAt(context, DENVER);
  await openApp(page, { places: [] });
  await expect(title(page, 'Denver')).toBeVisible();

  await standAt(context, { lat: 33.4484, lon: -112.074 });
  await returnToApp(page);
  await expect(title(page, 'Phoenix')).toBeVisible();
  await expect(conditions(page)).toContainText('at Phoenix');

  await context.setGeolocation(null);
  await returnToApp(page);
  await expect(page.getByText('Last known location')).toBeVisible();

  await context.clearPermissions();
  await returnToApp(page);
  await expect(page.getByText('No places yet')).toBeVisible();
  await standAt(context, DENVER);
  await button(page, /^Use my location/).click();
  await expect(title(page, 'Denver')).toBeVisible();
});

test('a duplicate and a twenty-first place are refused, each with its reason', async ({ page }) => {
  const others = Array.from({ length: 19 }, (_, index) => ({
    ...OSLO,
    name: `Cabin ${index}`,
    lat: 60 + index / 10,
  }));
  await openApp(page, { places: [DENVER, ...others], path: '/search' });

  await search(page, 'Denver');
  await button(page, 'Denver, Colorado, United States, saved').click();
  await expect(page.getByText('Denver is already saved.')).toBeVisible();
  await expectAccessible(page);

  await search(page, 'portland me');
  await button(page, 'Add Portland, Maine, United States').click();
  await expect(page.getByText('You can save up to 20 places. Delete one to add Portland.')).toBeVisible();
  expect(await storedPlaces(page)).toHaveLength(20);

  await search(page, '<b>qqzzxx</b>');
  await expect(page.getByText('Nothing found')).toBeVisible();
});

test('places are reordered by drag or keyboard, and a deletion can be undone', async ({ page }) => {
  await openApp(page, { places: [DENVER, MIAMI, OSLO], path: '/search' });
  await button(page, 'Edit places').click();
  await expect(handleOf(page, 'Oslo')).toBeVisible();
  await expectAccessible(page);

  await dragRow(page, 'Denver', 'Oslo');
  await expect.poll(() => storedNames(page)).toEqual(['Miami', 'Oslo', 'Denver']);

  await handleOf(page, 'Oslo').press('ArrowUp');
  await expect.poll(() => storedNames(page)).toEqual(['Oslo', 'Miami', 'Denver']);

  await button(page, 'Delete Miami').click();
  await expect.poll(() => storedNames(page)).toEqual(['Oslo', 'Denver']);
  await button(page, 'Undo').click();
  await expect.poll(() => storedNames(page)).toEqual(['Oslo', 'Miami', 'Denver']);
});

test('damaged storage keeps its sound places and cards, and an emptied app offers Search', async ({
  page,
}) => {
  const cards = ['pollen', 'wind'].map((type, order) => ({ type, order, visible: true, detail: 'standard' }));
  await openApp(page, {
    places: [DENVER, { name: 'Broken', lat: 'north' }, MIAMI, OSLO],
    stored: { layout: { cards }, premium: 'nonsense' },
  });
  await expect(button(page, 'Wind details')).toBeVisible();

  await openTab(page, 'Search');
  await button(page, 'Edit places').click();
  await expect(page.getByText('3 of 20 places')).toBeVisible();
  for (const name of ['Oslo', 'Miami', 'Denver']) await button(page, `Delete ${name}`).click();
  await page.goto('/');
  await button(page, 'Search for a place').click();
  await expect(page.getByRole('textbox')).toBeVisible();
});

test('a save that the device refuses is shown, and nothing is lost', async ({ page }) => {
  await openApp(page, { path: '/search' });
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    window.freeStorage = () => (Storage.prototype.setItem = setItem);
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await search(page, 'Oslo');
  await button(page, 'Add Oslo, Norway').click();
  await expect(page.getByText('Your latest changes are not saved')).toBeVisible();

  await page.evaluate(() => void window.freeStorage());
  await button(page, 'Save again').click();
  await expect(page.getByText('Your latest changes are not saved')).toBeHidden();
  expect(await storedNames(page)).toEqual(['Denver', 'Oslo']);
});
