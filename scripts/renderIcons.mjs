// Renders the PNG icons and splash images in assets/ from the SVG marks beside them.
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

const ASSETS_DIRECTORY = path.join(import.meta.dirname, '..', 'assets');

/** `markRatio` is the mark's diameter as a fraction of `size`. Android masks an adaptive icon to 0.61 at least. */
const IMAGES = [
  { name: 'icon', source: 'mark', size: 1024, markRatio: 0.76, background: '#F7F3EA' },
  { name: 'icon-dark', source: 'mark-dark', size: 1024, markRatio: 0.76 },
  { name: 'adaptive-icon', source: 'mark', size: 1024, markRatio: 0.52 },
  { name: 'monochrome-icon', source: 'mark-monochrome', size: 1024, markRatio: 0.48 },
  { name: 'notification-icon', source: 'mark-monochrome', size: 96, markRatio: 0.92 },
  { name: 'splash', source: 'mark', size: 1024, markRatio: 1 },
  { name: 'splash-dark', source: 'mark-dark', size: 1024, markRatio: 1 },
];

const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium' });

for (const { name, source, size, markRatio, background = 'transparent' } of IMAGES) {
  const svg = await readFile(path.join(ASSETS_DIRECTORY, `${source}.svg`), 'utf8');
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`
    <style>
      body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${background} }
      svg { width: ${markRatio * size}px }
    </style>
    ${svg}`);
  await page.screenshot({ path: path.join(ASSETS_DIRECTORY, `${name}.png`), omitBackground: true });
}

await browser.close();
