import type { Locator, Page } from '@playwright/test';

import type { ApiUser } from '../../dev/api/ApiUser';
import { SECURE_STORAGE_PREFIX } from '../../dev/fakes/fakeSecureStorage';
import type { PreviewSettings, PreviewState, SharedItem } from '../../dev/previewState';
import { FakeNetwork } from './FakeNetwork';
import { parsePdf, type PdfContent } from './pdf';
import { API_URL, BLANK_PAGE_PATH, PRINT_SERVER_URL } from './settings';
import { waitForItem } from './waitForItem';

export interface SharedPdf extends PdfContent {
  fileName: string | undefined;
  dialogTitle: string;
}

function assignSettings(settings: Partial<PreviewSettings>): void {
  window.trajetoPreview = Object.assign(window.trajetoPreview ?? {}, settings);
}

/** One phone: a page in its own browser context, with control of the preview's fakes. */
export class Device {
  /** Has the attributes `data-lat`, `data-lng` and `fill`. */
  readonly mapMarker: Locator;
  private readonly network: FakeNetwork;
  private readSharedItemCount = 0;

  private constructor(readonly page: Page) {
    this.mapMarker = page.getByTestId('map-marker');
    this.network = new FakeNetwork(page);
  }

  static async create(page: Page): Promise<Device> {
    const device = new Device(page);
    page.on('load', () => (device.readSharedItemCount = 0));
    await device.network.install();
    await page.goto(BLANK_PAGE_PATH);
    await device.configure({
      apiUrl: API_URL,
      printServerUrl: PRINT_SERVER_URL,
      showsShareSheet: false,
    });
    return device;
  }

  /** Starts the app, signed in as `user` with a session of its own if one is given. */
  async openApp(user?: Pick<ApiUser, 'createSession'>): Promise<void> {
    if (user) {
      await this.page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
        key: `${SECURE_STORAGE_PREFIX}session`,
        value: JSON.stringify(await user.createSession()),
      });
    }
    await this.page.goto('/');
  }

  /** A cold start: storage, settings and connectivity persist, and memory does not. */
  restartApp(): Promise<void> {
    return this.openApp();
  }

  /** Changes settings of the fakes, both in the running app and for later starts. */
  async configure(settings: Partial<PreviewSettings>): Promise<void> {
    await this.page.addInitScript(assignSettings, settings);
    await this.page.evaluate(assignSettings, settings);
  }

  setOffline(isOffline: boolean): Promise<void> {
    return this.network.setOffline(isOffline);
  }

  readPreviewState(): Promise<PreviewState> {
    return this.page.evaluate(() => window.trajetoPreview as PreviewState);
  }

  /** Returns every entry of AsyncStorage and of the secure storage. */
  readStorage(): Promise<Record<string, string>> {
    return this.page.evaluate(() => ({ ...localStorage }));
  }

  /** Waits for the next shared item, which must be text. */
  async readSharedText(): Promise<string> {
    const item = await this.readNextSharedItem();
    if (item.type !== 'text')
      throw new Error(`Expected shared text, received ${JSON.stringify(item)}.`);
    return item.message;
  }

  /** Waits for the next shared item, which must be a PDF. */
  async readSharedPdf(): Promise<SharedPdf> {
    const item = await this.readNextSharedItem();
    if (item.type !== 'pdf')
      throw new Error(`Expected a shared PDF, received ${JSON.stringify(item)}.`);
    const bytes = await this.page.evaluate(
      async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
      item.uri,
    );
    const { fileName, dialogTitle } = item;
    return { ...(await parsePdf(Buffer.from(bytes))), fileName, dialogTitle };
  }

  /** Presses `trigger` and answers the image picker that it opens with the file at `imagePath`. */
  async pickImage(trigger: Locator, imagePath: string): Promise<void> {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      trigger.click(),
    ]);
    await fileChooser.setFiles(imagePath);
  }

  private async readNextSharedItem(): Promise<SharedItem> {
    const item = await waitForItem(
      async () => (await this.readPreviewState()).sharedItems[this.readSharedItemCount],
      { message: 'The app shared no further item' },
    );
    this.readSharedItemCount += 1;
    return item;
  }
}
