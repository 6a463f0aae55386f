import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The browser named by CHROMIUM, else the first on PATH. */
export function findChromium(): string {
  const onPath = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, name)),
  );
  const browser = process.env.CHROMIUM || onPath.find(existsSync);
  if (!browser)
    throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM to the program's path.");
  return browser;
}
