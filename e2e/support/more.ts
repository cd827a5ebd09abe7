import type { Page } from '@playwright/test';

import { openTab, pressButton } from './screens';

export async function openMoreRow(page: Page, title: string): Promise<void> {
  await openTab(page, 'More');
  await pressButton(page, new RegExp(`^${title}`));
}
