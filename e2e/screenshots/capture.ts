import type { Page, Route } from '@playwright/test';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/environment/paths';
import { scenes, test } from '../scenes';

const LARGE_FONT_SCALE = 1.3;
const ANIMATION_DURATION_MS = 700;

/** A browser has no system font scale. Icons and text that fits itself keep their size, as on a phone. */
function scaleFonts(scale: number): void {
  const sizes = [...document.querySelectorAll<HTMLElement>('div[dir], h1, h2, input, textarea')]
    .filter((element) => !element.closest('[data-testid="fitted-text"]'))
    .map((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontFamily, fontSize, lineHeight };
    });
  for (const { element, fontFamily, fontSize, lineHeight } of sizes) {
    if (!fontFamily.includes('Ionicons')) {
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }
}

async function saveScreenshot(page: Page): Promise<void> {
  const { project, titlePath } = test.info();
  await page.mouse.move(0, 0);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  if (project.name === 'large-text') {
    await page.evaluate(scaleFonts, LARGE_FONT_SCALE);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
  }
  const fileName = `${titlePath.slice(-2).join('--')}.png`;
  await page.screenshot({ path: path.join(ROOT_DIRECTORY, 'screenshots', project.name, fileName) });
}

async function waitUntilLoaded(page: Page): Promise<void> {
  await page.getByRole('progressbar').first().waitFor({ state: 'detached' });
}

const responseStates: Record<string, (route: Route) => unknown> = {
  loading: () => undefined,
  error: (route) => route.fulfill({ status: 500 }),
  deleted: (route) => route.fulfill({ status: 404 }),
};

for (const scene of scenes) {
  const { dataPath } = scene;

  test.describe(scene.name, () => {
    test.afterEach(({ page }) => saveScreenshot(page));

    test('main', async ({ page, openScene }) => {
      await openScene(scene);
      await waitUntilLoaded(page);
    });

    for (const [name, reachState] of Object.entries(scene.states ?? {})) {
      test(name, async ({ app, openScene }) => {
        await openScene(scene);
        await reachState(app);
      });
    }

    if (scene.user) {
      test('offline', async ({ page, device, openScene }) => {
        await openScene(scene);
        await waitUntilLoaded(page);
        await device.setOffline(true);
      });
    }

    if (scene.hasEmptyState) {
      test('empty', ({ operator, openScene }) => openScene(scene, operator));
    }

    for (const [name, respond] of Object.entries(responseStates)) {
      if (dataPath && (name !== 'deleted' || scene.isRecord)) {
        test(name, async ({ page, openScene }) => {
          await page.route(({ pathname }) => dataPath.test(pathname), respond);
          await openScene(scene);
        });
      }
    }
  });
}
