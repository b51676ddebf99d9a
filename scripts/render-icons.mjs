// Renders the PNGs in assets/icon from icon.svg. Run it after changing the drawing.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

const drawing = readFileSync('assets/icon/icon.svg', 'utf8');
const IMAGES = [
  { name: 'icon', size: 1024, css: '' },
  { name: 'favicon', size: 96, css: '#ground path { display: none } svg { border-radius: 12% }' },
  // Android's masks and splash screen keep only a circle in the middle.
  { name: 'mark', size: 1024, css: '#ground { display: none } svg { scale: 0.66 }' },
];

const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
for (const { name, size, css } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<style>body { margin: 0 } svg { display: block } ${css}</style>${drawing}`,
  );
  await page.screenshot({ path: `assets/icon/${name}.png`, omitBackground: name !== 'icon' });
}
await browser.close();
