import type { Page, WebSocketRoute } from '@playwright/test';

import { API_URL } from './settings';

const OFFLINE_KEY = 'fake-network:offline';

/**
 * Disconnects a page from the API alone. Playwright's `setOffline` would also block the preview's
 * files and the print server, so the app could neither restart nor print offline as a phone can.
 */
export class FakeNetwork {
  private isOffline = false;
  private readonly sockets: WebSocketRoute[] = [];

  constructor(private readonly page: Page) {}

  async install(): Promise<void> {
    const context = this.page.context();
    await context.addInitScript((offlineKey) => {
      Object.defineProperty(navigator, 'onLine', {
        get: () => !sessionStorage.getItem(offlineKey),
      });
    }, OFFLINE_KEY);
    await context.route(`${API_URL}/**`, (route) =>
      this.isOffline ? route.abort('internetdisconnected') : route.continue(),
    );
    await context.routeWebSocket(/\/events$/, async (socket) => {
      if (this.isOffline) await socket.close();
      else this.sockets.push(socket, socket.connectToServer());
    });
  }

  async setOffline(isOffline: boolean): Promise<void> {
    this.isOffline = isOffline;
    if (isOffline) await Promise.all(this.sockets.splice(0).map((socket) => socket.close()));
    await this.page.evaluate(
      ({ offlineKey, isOffline }) => {
        sessionStorage.setItem(offlineKey, isOffline ? 'true' : '');
        // In Chromium, NetInfo listens to `navigator.connection`, not to the window's events.
        const { connection } = navigator as Navigator & { connection: EventTarget };
        connection.dispatchEvent(new Event('change'));
      },
      { offlineKey: OFFLINE_KEY, isOffline },
    );
  }
}
