import type { Page } from '@playwright/test';
import { shareOfAxis } from '@/core/timeline/axis';

/** Chromium draws maps in software here, so every pixel and every animation costs. */
export const SMALL_AND_STILL = {
  viewport: { width: 320, height: 600 },
  contextOptions: { reducedMotion: 'reduce' },
} as const;

/** For a trial that looks at no pixel: maps load, lay out and take taps as usual, but are never painted. */
export const skipPainting = (page: Page) =>
  page.addInitScript('WebGL2RenderingContext.prototype.drawElements = () => {}');

/** Waits until the frame under the playhead is on the map. */
export const mapIsDrawn = (page: Page) =>
  page.locator('[data-testid=map-timeline][aria-busy=false]').waitFor();

export const timelineOf = (page: Page) => page.getByRole('slider', { name: 'Timeline' });

/** Taps so many points right of and below the active place. Its bubble lies just above it. */
export async function tapBesidePlace(page: Page, right = 0, down = 4) {
  const pin = (await page.getByTestId('map-pin').boundingBox())!;
  await page.mouse.click(pin.x + pin.width / 2 + right, pin.y + pin.height / 2 + down);
}

export async function chooseLayer(page: Page, name: string) {
  await page.getByRole('button', { name: 'Map layers', exact: true }).click();
  await page.getByRole('radio', { name }).click();
  await page.getByRole('radiogroup', { name: 'Weather layer' }).waitFor({ state: 'detached' });
}

/** Drags the playhead from now to a time counted from now. */
export async function scrubTo(page: Page, leadMs: number) {
  const { x, y, width, height } = (await timelineOf(page).boundingBox())!;
  await page.mouse.move(x + width * shareOfAxis(0), y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * shareOfAxis(leadMs), y + height / 2, { steps: 3 });
  await page.mouse.up();
}
