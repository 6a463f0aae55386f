import { TOPICS } from '@/core/cards/topics';
import { expect, test } from './fixtures';
import {
  button,
  card,
  choose,
  conditions,
  expectAccessible,
  layoutOf,
  openApp,
  setTextScale,
  title,
} from './steps';

const FORECAST_CARDS = [
  'hourly',
  'daily',
  'precipitation',
  'wind',
  'airQuality',
  'uv',
  'pressure',
  'sunMoon',
  'humidity',
  'clouds',
  'visibility',
];

async function openCards(page, detail, { premium = true, types = FORECAST_CARDS } = {}) {
  await openApp(page, { premium, stored: { layout: layoutOf(types, detail) } });
  await expect(card(page, types.at(-1))).toBeVisible();
}

const alterForecast = (page, alterField) =>
  page.route('**/v1/forecast?*', async (route) =>
    route.fulfill({ json: JSON.parse(await (await route.fetch()).text(), alterField) }),
  );

/** Texts that are cut short or stick out of their card. The hour strip scrolls, so it may do the latter. */
const clippedTexts = (page) =>
  page.locator('[data-testid^="card-"] [dir="auto"]').evaluateAll((texts) =>
    texts
      .filter((text) => {
        const frame = text.closest('[data-testid$="hour"], [data-testid^="card-"]').getBoundingClientRect();
        const { left, right } = text.getBoundingClientRect();
        return text.scrollWidth > text.clientWidth + 1 || left < frame.left - 1 || right > frame.right + 1;
      })
      .map((text) => text.textContent),
  );

for (const level of ['compact', 'expanded']) {
  test(`${level} cards are accessible, and fit a small phone at -40° with text at 100% and 200%`, async ({
    page,
  }) => {
    await alterForecast(page, (key, value) =>
      ['tempC', 'minC', 'maxC'].includes(key) && value !== null ? (value.map?.(() => -40) ?? -40) : value,
    );
    await page.setViewportSize({ width: 320, height: 640 });
    await openCards(page, level);
    await expect(card(page, 'daily')).toContainText('-40°');
    await expectAccessible(page);
    expect(await clippedTexts(page)).toEqual([]);

    const before = await card(page, 'daily').boundingBox();
    await setTextScale(page, 2);
    await expect
      .poll(async () => (await card(page, 'daily').boundingBox()).height)
      .toBeGreaterThan(before.height);
    await expect.poll(() => clippedTexts(page)).toEqual([]);
  });
}

test("moving a chart's cursor redraws no other card, nor the plot under it", async ({ page }) => {
  await page.clock.setFixedTime(Date.now());
  await openCards(page, 'expanded');

  await expect(page.getByRole('slider', { name: 'Visibility chart' })).toBeVisible();
  await page.waitForLoadState('networkidle');
  const chart = page.getByRole('slider', { name: 'Wind chart' });
  await chart.hover({ position: { x: 40, y: 60 } });
  const firstReading = await page.getByTestId('chart-reading').innerText();

  // React hands an element new props whenever it renders it, even if the page ends up the same.
  const redrawn = await page.evaluateHandle(() => {
    const propsOf = (node) => node[Object.keys(node).find((key) => key.startsWith('__reactProps'))];
    const before = [...document.querySelectorAll('[data-testid^="card-"] *')].map((node) => [
      node,
      propsOf(node),
    ]);
    const nameOf = (node) =>
      node.closest('svg') ? 'a picture' : node.closest('[data-testid^="card-"]').dataset.testid;
    return () => [
      ...new Set(
        before
          .filter(([node, props]) => node.isConnected && propsOf(node) !== props)
          .map(([node]) => nameOf(node)),
      ),
    ];
  });
  await page.mouse.down();
  for (const x of [80, 160, 240]) await chart.hover({ position: { x, y: 60 } });
  await expect(page.getByTestId('chart-reading')).not.toHaveText(firstReading, { useInnerText: true });
  await page.mouse.up();

  expect(await redrawn.evaluate((list) => list())).toEqual(['card-wind']);
  await expect(title(page, 'Denver')).toBeVisible();
});

test('a card that crashes says so, and the others carry on', async ({ page }) => {
  await page.addInitScript(() => {
    const create = document.createElementNS.bind(document);
    document.createElementNS = (space, name) => {
      if (name === 'clipPath') throw new Error('Of these cards, only Humidity clips its picture.');
      return create(space, name);
    };
  });
  await openCards(page, 'standard', { types: ['daily', 'humidity', 'clouds'] });
  await expect(card(page, 'humidity')).toContainText('This card couldn’t be drawn');
  await expect(page.getByTestId('day')).toHaveCount(7);
  await expect(card(page, 'clouds')).toContainText('%');
});

test('without Premium an expanded card keeps its place at the standard level, behind a lock', async ({
  page,
}) => {
  await openCards(page, 'expanded', { premium: false, types: ['wind'] });
  await expect(card(page, 'wind')).toContainText('mph');
  await expect(card(page, 'wind').getByRole('slider')).toHaveCount(0);
  await button(page, 'Unlock with Premium: expanded Wind').click();
  await expect(page).toHaveURL(/paywall\?feature=expanded-cards/);
});

test('every topic has a chart, a table over 24 hours and 7 days, and its sources', async ({ page }) => {
  await alterForecast(page, (key, value) =>
    key === 'week' ? { ...value, aqi: value.aqi.slice(0, 72) } : value,
  );
  await openCards(page, 'compact', { premium: false, types: ['wind', 'sunMoon'] });
  await card(page, 'wind').click();
  await expect(title(page, 'Wind')).toBeVisible();
  await page.getByRole('slider', { name: 'Wind chart' }).press('ArrowRight');
  await expect(page.getByTestId('chart-reading')).toContainText(/mph\s+Wind.*mph\s+Gusts/);
  await expectAccessible(page);

  for (const { name } of Object.values(TOPICS)) {
    await choose(page, name);
    await expect(title(page, name)).toBeVisible();
    await expect(page.getByRole('row', { name: /\d [AP]M, / })).toHaveCount(24);
    await expect(page.getByTestId('chart-night').first()).toBeVisible();
    await expect(page.getByText(/^Sample .* · (just now|.* ago)$/).first()).toBeVisible();
  }

  await choose(page, 'Air Quality');
  await choose(page, '7 days');
  await expect(page.getByText(/^This forecast ends at/)).toBeVisible();
  await expect(page.getByRole('group', { name: 'Day by day' }).getByRole('button')).toHaveCount(7);

  await button(page, 'Back').click();
  await card(page, 'sunMoon').click();
  await expect(page.getByRole('row', { name: /Sunrise \d.*Sunset \d/ })).toHaveCount(7);
  await expectAccessible(page);
});

test("a day's row opens that day's hours", async ({ page }) => {
  await openCards(page, 'standard', { types: ['daily'] });
  const tomorrow = page.getByTestId('day').nth(1);
  await expect(tomorrow).toHaveAccessibleName(/^Tomorrow, .*high .*low .*Wind from the [a-z]+ at/);
  const [, range] = (await tomorrow.getAttribute('aria-label')).match(/high (.+, low [^,]+)/);
  await tomorrow.click();
  await expect(page.getByRole('img', { name: `High ${range}` })).toBeVisible();
  await expect(page.getByRole('row', { name: /^Tomorrow 12 AM/ })).toBeVisible();
  await expect(page.getByRole('row', { name: /^Tomorrow 11 PM/ })).toBeVisible();
  await expectAccessible(page);
});

test('a detail shows the spread, each source alone, and how far off each has been', async ({ page }) => {
  await openCards(page, 'compact', { types: ['wind'] });
  await conditions(page).click();
  await expect(page.getByTestId('chart-spread')).toBeVisible();
  const table = page.getByRole('table', { name: 'Hour by hour' });
  const blended = await table.textContent();
  await choose(page, 'Sample weather C');
  await expect(table).not.toHaveText(blended);

  await button(page, 'How accurate are they?').click();
  await expect(page.getByRole('img', { name: /^Petrel, off by \d+\.\d degrees/ })).toBeVisible();
  await choose(page, 'Wind');
  await expect(
    page.getByRole('img', { name: /^Sample weather C, off by \d+\.\d miles per hour/ }),
  ).toBeVisible();
  await expectAccessible(page);
});

test('the hour strip reaches 48 hours back, and Precipitation totals what fell', async ({ page }) => {
  await openCards(page, 'standard', { types: ['hourly', 'precipitation'] });
  await expect(
    card(page, 'precipitation').getByRole('img', { name: /^Last 24 hours, .* inch(es)?, Measured/ }),
  ).toBeVisible();
  await button(page, 'Past hours').click();
  await expect(page.getByTestId('past-hour')).toHaveCount(48);
  await expect(page.getByTestId('past-hour').last()).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('hour').first()).toBeInViewport({ ratio: 1 });
  await expect(card(page, 'hourly')).toContainText('Past hours were measured at Denver');
  await page.getByTestId('past-hour').first().click();
  await expect(page.getByRole('radio', { name: 'Past 48 h' })).toBeChecked();
  await expect(page.getByRole('row', { name: /\d [AP]M, / })).toHaveCount(48);
});
