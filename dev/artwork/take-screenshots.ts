import { chromium, type Page } from '@playwright/test';
import { localTime } from '@/core/format/zone';
import type { Coordinates } from '@/core/geo';
import { moveCard } from '@/core/layout/layout';
import { DEFAULT_CARDS } from '@/core/layout/presets';
import { MINUTE_MS } from '@/core/time';
import { findChromium } from '@/dev/chromium';
import { ensureBasemap } from '@/scripts/basemap/build';
import { exportWebApp } from '@/scripts/export-app';
import { projectPath } from '@/server/platform/paths';
import { runCommand } from '@/server/platform/startup-error';
import { mapIsDrawn } from '@/test/browser/map-steps';
import { button, conditions, DENVER, MIAMI, NEW_YORK, openApp } from '@/test/browser/steps';
import { startSampleServer } from '@/test/support/sample-server';
import { palettes, shadows, type Scheme } from '@/theme/palette';
import { skyWashes } from '@/theme/sky';

const OUTPUT = 'docs/screenshots.jpg';
const PHONE = { width: 390, height: 844 };
const MARGIN = 32;
const PIXELS_PER_POINT = 1.25;
const LOCAL_HOUR = 14;
const STILL_MS = 1500;

interface Scene {
  scheme: Scheme;
  path: string;
  arrange(page: Page): Promise<unknown>;
}

const boundsAround = ({ lat, lon }: Coordinates) => [lon - 3, lat - 2, lon + 2, lat + 2].join();

const scenesWith = (hurricane: Coordinates): Scene[] => [
  { scheme: 'light', path: '/', arrange: (page) => conditions(page).waitFor() },
  { scheme: 'dark', path: `/map?layer=precipitation&bounds=${boundsAround(hurricane)}`, arrange: mapIsDrawn },
  { scheme: 'light', path: '/detail/wind', arrange: (page) => page.getByTestId('chart-spread').waitFor() },
  { scheme: 'dark', path: '/search', arrange: (page) => button(page, /Marlowe/).click() },
];

const INSTALL = {
  premium: true,
  places: [MIAMI, DENVER, NEW_YORK],
  stored: { layout: { cards: moveCard(DEFAULT_CARDS, 'nextHour', 0) }, map: { overlays: [] } },
};

/** An afternoon in Miami, with rain on its way and a hurricane behind it. Gives how far the clock is ahead. */
async function stageWeather(control: (name: string, input: object) => Promise<unknown>): Promise<number> {
  const { lat, lon, timeZone } = MIAMI;
  const minutes = ((LOCAL_HOUR - localTime(Date.now(), timeZone).hour + 24) % 24) * 60;
  await control('weather/advance-clock', { minutes });
  await control('storms/steer', { lat, lon });
  await control('nowcast/rain', { lat, lon });
  return minutes * MINUTE_MS;
}

async function pictureOnceStill(page: Page, before?: Buffer, triesLeft = 10): Promise<Buffer> {
  await page.waitForTimeout(STILL_MS);
  const picture = await page.screenshot();
  return before?.equals(picture) || triesLeft === 0
    ? picture
    : pictureOnceStill(page, picture, triesLeft - 1);
}

const sideBySide = (pictures: Buffer[]) => `
  <style>
    body {
      display: flex; gap: ${MARGIN}px; width: max-content; margin: 0; padding: ${MARGIN}px;
      background: ${skyWashes.light.wet};
    }
    img {
      width: ${PHONE.width}px; border-radius: 28px;
      box-shadow: 0 0 0 5px ${palettes.light.heading}, ${shadows.light.floating};
    }
  </style>
  ${pictures.map((picture) => `<img src="data:image/png;base64,${picture.toString('base64')}">`).join('')}`;

// `--built` uses the last web build.
await runCommand(async () => {
  console.log('Building the app and making sample weather. This takes a few minutes.');
  if (!process.argv.includes('--built')) await exportWebApp(projectPath('dev'));
  await ensureBasemap(console.log);
  const server = await startSampleServer();
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const aheadMs = await stageWeather(server.control);
    const { storms } = (await server.platform.api.inject('/v1/storms')).json();
    const pictures = [];
    for (const { scheme, path, arrange } of scenesWith(storms[0])) {
      const page = await browser.newPage({
        baseURL: server.address,
        viewport: PHONE,
        deviceScaleFactor: PIXELS_PER_POINT,
        colorScheme: scheme,
        reducedMotion: 'reduce',
        locale: 'en-US',
        timezoneId: MIAMI.timeZone,
      });
      await page.clock.setSystemTime(Date.now() + aheadMs);
      await openApp(page, { ...INSTALL, path });
      await arrange(page);
      pictures.push(await pictureOnceStill(page));
      await page.close();
    }

    const sheet = await browser.newPage({ viewport: PHONE, deviceScaleFactor: PIXELS_PER_POINT });
    await sheet.setContent(sideBySide(pictures));
    await sheet.screenshot({ path: projectPath(OUTPUT), fullPage: true, quality: 92 });
    console.log(OUTPUT);
  } finally {
    await browser.close();
    await server.stop();
  }
});
