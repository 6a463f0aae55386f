import { readFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { findChromium } from '@/dev/chromium';
import { projectPath } from '@/server/platform/paths';

const WHOLE = '0 0 1024 1024';
/** Android shows the middle two thirds of an adaptive icon's layers. */
const WITH_BLEED = '-256 -256 1536 1536';
const AROUND_BIRD = '183 94 664 664';

const ROUNDED = 'svg { border-radius: 22.5% }';
const NO_SCENE = '#scene { display: none }';
const WHITE_BIRD = `${NO_SCENE} #bird { fill: white }`;

const PICTURES = {
  icon: { size: 1024, viewBox: WHOLE, css: '' },
  'adaptive-icon': { size: 1024, viewBox: WITH_BLEED, css: NO_SCENE },
  'adaptive-icon-background': { size: 1024, viewBox: WITH_BLEED, css: '#bird { display: none }' },
  'notification-icon': { size: 96, viewBox: AROUND_BIRD, css: WHITE_BIRD },
  splash: { size: 512, viewBox: WHOLE, css: 'svg { border-radius: 50% }' },
  favicon: { size: 64, viewBox: WHOLE, css: ROUNDED },
  mark: { size: 264, viewBox: WHOLE, css: '' },
  bird: { size: 450, viewBox: AROUND_BIRD, css: WHITE_BIRD },
};

const mark = await readFile(projectPath('assets/mark.svg'), 'utf8');
const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage();
for (const [name, { size, viewBox, css }] of Object.entries(PICTURES)) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(
    `<style>body { margin: 0 } svg { display: block } ${css}</style>${mark.replace(WHOLE, viewBox)}`,
  );
  await page.screenshot({ path: projectPath(`assets/${name}.png`), omitBackground: css !== '' });
  console.log(`assets/${name}.png`);
}
await browser.close();
