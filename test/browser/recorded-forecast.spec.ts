import { OFFICIAL_DATA_SET } from '@/core/data-set';
import { replayForecasts } from '@/test/forecast/replay';
import { createWeatherlessDatabase } from '@/test/support/database';
import { startFeedMirror } from '@/test/support/feed-mirror';
import { hasRecordings } from '@/test/support/recordings';
import { startServerProcess } from '@/test/support/server-process';
import { expect, test as onSampleWeather } from './fixtures';
import { conditions, NEW_YORK, openApp, openTab } from './steps';

const test = onSampleWeather.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads this pattern
  async server({}, provide) {
    const [database, mirror] = await Promise.all([
      createWeatherlessDatabase(),
      startFeedMirror(replayForecasts()),
    ]);
    const server = await startServerProcess('production', {
      DATABASE_URL: database.url,
      FEED_MIRROR: mirror.url,
    });
    await provide(server);
    await server.stop();
    await Promise.all([database.drop(), mirror.close()]);
  },
});

test.skip(!hasRecordings, 'RECORDINGS is not set');

test("the production app shows New York and Oslo from the agencies' recorded replies", async ({
  page,
  request,
}) => {
  async function expectForecast(arriving, credit) {
    const { current, daily } = await (await arriving).json();
    const degrees = (celsius) => `${Math.round(celsius * 1.8 + 32)}°`;
    await expect(conditions(page)).toContainText(degrees(current.tempC));
    await expect(page.getByRole('button').and(page.getByTestId('day'))).toContainText(
      daily.map(({ minC }) => degrees(minC)),
    );
    await expect(page.getByText(credit, { exact: true })).toBeVisible();
  }
  const nextForecast = (lat) => page.waitForResponse(new RegExp(`/v1/forecast\\?lat=${lat}`));

  const sourceCount = async () =>
    (await (await request.get('/v1/forecast', { params: NEW_YORK })).json()).sources?.length;
  await expect.poll(sourceCount, { timeout: 30_000 }).toBe(4);

  const newYork = nextForecast(40);
  await openApp(page, { places: [NEW_YORK], dataSet: OFFICIAL_DATA_SET });
  await expectForecast(newYork, 'From National Weather Service, MET Norway and 2 more sources');
  await expect(conditions(page)).toContainText('Measured');

  const oslo = nextForecast(59);
  await openTab(page, 'Search');
  await page.getByRole('searchbox').or(page.getByRole('textbox')).fill('Oslo');
  await page
    .getByRole('button', { name: /^Add Oslo.*Norway/ })
    .first()
    .click();
  await expectForecast(oslo, 'From MET Norway');
  await expect(page.getByText('Sample weather')).toHaveCount(0);
});
