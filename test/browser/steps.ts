import { randomUUID } from 'node:crypto';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { CARD_TYPES, type CardType, type DetailLevel } from '@/core/layout/layout';
import type { Locality, Place } from '@/core/places/place';
import { RECEIPT_KEY } from '@/dev/billing/protocol';
import { SAMPLE_DATA_SET } from '@/dev/data-set';
import { storagePrefix } from '@/state/storage';

const town = (
  name: string,
  region: string,
  country: string,
  lat: number,
  lon: number,
  timeZone: string,
): Locality => ({ name, region, country, lat, lon, timeZone });

export const DENVER = town('Denver', 'Colorado', 'United States', 39.7392, -104.9847, 'America/Denver');
export const NEW_YORK = town('New York', 'New York', 'United States', 40.7143, -74.006, 'America/New_York');
export const MIAMI = town('Miami', 'Florida', 'United States', 25.7743, -80.1937, 'America/New_York');
export const OSLO = town('Oslo', 'Oslo', 'Norway', 59.9127, 10.7461, 'Europe/Oslo');

export const storageKey = (key: string, dataSet = SAMPLE_DATA_SET) => storagePrefix(dataSet) + key;

interface Install {
  places?: Partial<Place>[];
  premium?: boolean;
  /** Other stores, by their key. */
  stored?: Record<string, unknown>;
  dataSet?: string;
}

/** The browser storage of an install that is past onboarding. */
export function installedStorage({
  places = [DENVER],
  premium = false,
  stored = {},
  dataSet = SAMPLE_DATA_SET,
}: Install) {
  const now = new Date().toISOString();
  const saved = places.map((place, order) => ({
    id: randomUUID(),
    isCurrentLocation: false,
    createdAt: now,
    order,
    ...place,
  }));
  const entitlement = { tier: 'lifetime', expiresAt: null, willRenew: false, lastVerified: now };
  const states = {
    settings: { onboarded: true, appearance: 'system' },
    places: { places: saved, activeId: saved[0]?.id ?? null },
    ...(premium && { premium: { entitlement } }),
    ...stored,
  };
  const entries = Object.entries(states).map(([key, state]): [string, string] => [
    storageKey(key, dataSet),
    JSON.stringify({ version: 1, state }),
  ]);
  if (premium) entries.push([RECEIPT_KEY, JSON.stringify(entitlement)]);
  return { entries, places: saved };
}

/** A stored layout that shows these cards and no others. */
export const layoutOf = (types: CardType[], detail: DetailLevel = 'standard') => ({
  cards: CARD_TYPES.map((type) => ({ type, detail, visible: types.includes(type) })),
});

/** Opens an install that is past onboarding, and gives its places with their ids. A reload keeps changes. */
export async function openApp(page: Page, { path = '/', ...install }: Install & { path?: string } = {}) {
  const { entries, places } = installedStorage(install);
  await page.addInitScript((pairs) => {
    if (!location.protocol.startsWith('http') || localStorage.length > 0) return;
    for (const [key, text] of pairs) localStorage.setItem(key, text);
  }, entries);
  await page.goto(path);
  return places;
}

export const title = (page: Page, name: string) => page.getByRole('heading', { name, exact: true, level: 1 });

/** The active place's conditions header. */
export const conditions = (page: Page) => page.getByRole('button', { name: /^Now .*Feels like/ });

/** A string must be the whole name. */
export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

export const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();

export const search = (page: Page, text: string) => page.getByRole('textbox').fill(text);

export const back = (page: Page) => button(page, 'Back').click();

export const card = (page: Page, type: CardType) => page.getByTestId(`card-${type}`);

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).click();

export const handleOf = (page: Page, name: string) => page.getByRole('slider', { name: `Reorder ${name}` });

/** Drags a row to another's place. A list takes no drag until it has measured itself, so this may try again. */
export async function dragRow(page: Page, name: string, ontoName: string) {
  const target = handleOf(page, ontoName);
  await expect(async () => {
    await page.mouse.up();
    await handleOf(page, name).hover();
    const { x, y, width, height } = (await target.boundingBox())!;
    await page.mouse.down();
    await page.mouse.move(x + width / 2, y + height / 2, { steps: 12 });
    const makesWay = async () => Math.abs((await target.boundingBox())!.y - y);
    await expect.poll(makesWay, { timeout: 3000 }).toBeGreaterThan(height);
  }).toPass();
  await page.mouse.up();
}

/** The system's text size: 2 is 200%. */
export const setTextScale = (page: Page, scale: number) =>
  page.addStyleTag({ content: `html { font-size: ${scale * 100}% }` });

/** Leaves the app and comes back to it. */
export async function returnToApp(page: Page) {
  for (const state of ['hidden', 'visible'])
    await page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    }, state);
}

/** Fails if axe finds anything serious or critical on the screen. */
export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
  expect(serious).toEqual([]);
}
