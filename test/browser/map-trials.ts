import type { Page } from '@playwright/test';
import type { FieldId } from '@/core/map/layers';
import { mapManifestSchema, type MapFrame } from '@/core/map/manifest';
import { projectPath } from '@/server/platform/paths';
import { chooseLayer, mapIsDrawn, timelineOf } from './map-steps';

/** One drawing of the map. `grey` and `weather` are shares of its area. */
interface Picture {
  atMs: number;
  hash: number;
  colours: number;
  grey: number;
  weather: number;
}

declare const mapProbe: { pictures: Picture[]; latest?: unknown; bare?: unknown };

export const WEATHER_TILES = /\/v1\/map\/tiles\//;
const STILL_FRAMES = 30;
const LATE_FRAME = 6;

export const installProbe = (page: Page) =>
  page.addInitScript({ path: projectPath('test/browser/map-probe.js') });

/** What the map has drawn since this was last asked. */
export const takePictures = (page: Page) => page.evaluate(() => mapProbe.pictures.splice(0));
export const latestPicture = (page: Page) => page.evaluate(() => mapProbe.pictures.at(-1));

/** Waits until the browser has painted many times over without the map drawing. */
export const mapRests = (page: Page) =>
  page.evaluate(async (stillFrames) => {
    for (let still = 0; still < stillFrames; still++) {
      const drawn = mapProbe.pictures.length;
      await new Promise(requestAnimationFrame);
      if (mapProbe.pictures.length !== drawn) still = 0;
    }
  }, STILL_FRAMES);

/** Opens a map, and waits until its towns have their letters. */
export async function drawBase(page: Page, openMap: () => Promise<unknown>) {
  const [letters] = await Promise.all([page.waitForResponse(/\/glyphs\//), openMap()]);
  await letters.finished();
  await mapRests(page);
}

export function watchTileRequests(page: Page): string[] {
  const urls: string[] = [];
  page.on('request', (request) => WEATHER_TILES.test(request.url()) && urls.push(request.url()));
  return urls;
}

/** Holds the manifest still, with only some of each layer's frames. */
export async function offerFrames(page: Page, choose: (frames: MapFrame[], layer: FieldId) => MapFrame[]) {
  const manifest = mapManifestSchema.parse(await (await page.request.get('/v1/map/layers')).json());
  const layers = manifest.layers.map((layer) => ({ ...layer, frames: choose(layer.frames, layer.id) }));
  await page.route('**/v1/map/layers', (route) => route.fulfill({ json: { ...manifest, layers } }));
  return layers;
}

/** Resolves when the playhead has gone back to the start. */
const loopEnds = (page: Page) =>
  timelineOf(page).evaluate(
    (slider) =>
      new Promise<void>((resolve) => {
        new MutationObserver(([change]) => {
          if (Number(change?.oldValue) - Number(slider.ariaValueNow) > 60) resolve();
        }).observe(slider, { attributeFilter: ['aria-valuenow'], attributeOldValue: true });
      }),
  );

/**
 * Plays twelve frames of temperature, which covers the whole map, twice. One frame's tiles are held back until
 * the loop is seen to wait for them.
 */
export async function playTwoLoops(page: Page, openMap: () => Promise<unknown>) {
  const layers = await offerFrames(page, (frames, layer) =>
    layer === 'temperature' ? frames.slice(4, 16) : [],
  );
  const frames = layers.flatMap((layer) => layer.frames);
  const frameOf = (url = '') => frames.findIndex(({ id }) => url.includes(`/${id}/`));
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(`**/${frames[LATE_FRAME]?.id}/**`, (route) => released.then(() => route.continue()));
  const requests = watchTileRequests(page);
  await installProbe(page);
  await drawBase(page, openMap);
  await page.evaluate(() => void (mapProbe.bare = mapProbe.latest));

  await chooseLayer(page, 'Temperature');
  await mapIsDrawn(page);
  await page.waitForFunction(() => (mapProbe.pictures.at(-1)?.weather ?? 0) > 0.5);
  await takePictures(page);
  await page.getByRole('button', { name: 'Play' }).click();
  await page.waitForFunction(
    ({ slider, earlierMs }) => Date.now() + (Number(slider?.ariaValueNow) - 30) * 60_000 > earlierMs,
    { slider: await timelineOf(page).elementHandle(), earlierMs: Date.parse(frames[LATE_FRAME - 2]!.time) },
  );
  await page.getByLabel('Loading this moment').waitFor();
  release();
  await loopEnds(page);
  const firstLoop = requests.splice(0);
  await loopEnds(page);

  const pictures = await takePictures(page);
  return {
    firstFrameAsked: frameOf(firstLoop[0]),
    framesAsked: new Set(firstLoop.map(frameOf)).size,
    repeatedRequests: firstLoop.length - new Set(firstLoop).size,
    secondLoopRequests: requests.length,
    pictures: pictures.length,
    differentPictures: new Set(pictures.map(({ hash }) => hash)).size,
    blankPictures: pictures.filter(({ weather }) => weather < 0.9).length,
  };
}

/** Leaves a playing map for another tab, and counts what it does there. */
export async function workWhileHidden(page: Page) {
  await page.getByRole('tab', { name: 'Settings', exact: true }).click();
  await page.getByTestId('map-timeline').waitFor({ state: 'detached' });
  await mapRests(page);
  await takePictures(page);
  const requests = watchTileRequests(page);
  await mapRests(page);
  return { requests: requests.length, pictures: (await takePictures(page)).length };
}
