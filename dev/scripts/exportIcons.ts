import { chromium } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { getChromiumLaunchOptions } from '../environment/chromium';
import { ROOT_DIRECTORY } from '../environment/paths';
import { runScript } from './runScript';

const ASSETS_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets');
const BRAND_COLOR = '#2563eb';

const ICONS = [
  { fileName: 'icon.png', size: 1024, background: BRAND_COLOR, radius: '0', markSize: '100%' },
  // Android crops the adaptive icon to a shape that may show only the central 61%.
  { fileName: 'adaptive-icon.png', size: 1024, background: 'none', radius: '0', markSize: '64%' },
  { fileName: 'splash-icon.png', size: 512, background: 'none', radius: '0', markSize: '100%' },
  { fileName: 'logo.png', size: 144, background: BRAND_COLOR, radius: '28%', markSize: '100%' },
];

runScript(async () => {
  const mark = await readFile(path.join(ASSETS_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  for (const { fileName, size, background, radius, markSize } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <style>
        body { margin: 0 }
        div { height: 100vh; display: grid; place-items: center; background: ${background}; border-radius: ${radius} }
        svg { width: ${markSize} }
      </style>
      <div>${mark}</div>`);
    await page.screenshot({ path: path.join(ASSETS_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
});
