import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';
import type { SceneOptions } from '../scenes';

const narrowViewport = { width: 320, height: 640 };

/** `default` captures every state. The other projects capture each scene's main state. */
export default defineConfig<object, SceneOptions>({
  ...baseConfig,
  testDir: '.',
  testMatch: 'capture.ts',
  globalSetup: '../support/globalSetup.ts',
  use: { ...baseConfig.use, locale: 'pt-BR', deviceScaleFactor: 2 },
  projects: [
    { name: 'default' },
    { name: 'narrow', use: { viewport: narrowViewport, hasExtremeValues: true } },
    // Tall enough to show the end of each scrolling screen.
    { name: 'wide', use: { viewport: { width: 430, height: 1400 } } },
    { name: 'dark', use: { colorScheme: 'dark' as const } },
    { name: 'english', use: { locale: 'en-US' } },
    { name: 'large-text', use: { hasExtremeValues: true } },
  ].map((project) => ({ ...project, grep: project.name === 'default' ? undefined : / main$/ })),
});
