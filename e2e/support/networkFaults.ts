import type { Page } from '@playwright/test';

import { API_URL } from './settings';

/** The server commits the next request to `path`, and the app receives a connection error. */
export async function dropNextResponse(page: Page, path: string): Promise<void> {
  await page.route(
    API_URL + path,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}

/**
 * The server handles each `method` request to `path` at once, and its response is withheld.
 * Returns the function that releases the responses.
 */
export async function holdResponses(page: Page, method: string, path: string): Promise<() => void> {
  let releaseResponses = (): void => {};
  const released = new Promise<void>((resolve) => (releaseResponses = resolve));
  await page.route(API_URL + path, async (route) => {
    if (route.request().method() !== method) return route.fallback();
    const response = await route.fetch();
    await released;
    await route.fulfill({ response });
  });
  return releaseResponses;
}

/** The app receives no event from the server. Call it before the app opens. */
export async function blockLiveUpdates(page: Page): Promise<void> {
  await page.routeWebSocket(/\/events$/, () => {});
}
