import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
} from '@playwright/test';
import { randomBytes, randomUUID } from 'node:crypto';

import type { ApiAddress } from '../../dev/api/apiClient';
import { ApiOperator } from '../../dev/api/ApiOperator';
import { Device } from './Device';
import { API_URL } from './settings';

export { expect };
export { getData } from '../../dev/api/apiClient';
export { getRelativeDate, toInstant } from '../../dev/api/calendar';
export { waitForMail } from './mail';

export const TEST_PASSWORD = 'correct-horse-42';

interface Fixtures {
  apiAddress: Required<ApiAddress>;
  /** Uncaught errors of every device. The test fails unless this is empty when it ends. */
  pageErrors: Error[];
  /** The device that shows `page`. */
  device: Device;
  createDevice(options?: BrowserContextOptions): Promise<Device>;
  /** The operator of a new, empty company named Mendes Transfer. */
  operator: ApiOperator;
  createOperator(companyName: string): Promise<ApiOperator>;
}

export function createUniqueEmail(): string {
  return `user-${randomUUID()}@example.com`;
}

export const test = base.extend<Fixtures>({
  apiAddress: async ({}, provide) => {
    await provide({ apiUrl: API_URL, clientAddress: `10.${randomBytes(3).join('.')}` });
  },

  extraHTTPHeaders: async ({ apiAddress }, provide) => {
    await provide({ 'X-Forwarded-For': apiAddress.clientAddress });
  },

  pageErrors: async ({}, provide) => {
    const pageErrors: Error[] = [];
    await provide(pageErrors);
    expect(
      pageErrors.map((error) => error.stack || error.message),
      'Uncaught page errors',
    ).toEqual([]);
  },

  device: [
    async ({ page, pageErrors }, provide) => {
      page.on('pageerror', (error) => pageErrors.push(error));
      await provide(await Device.create(page));
    },
    { auto: true },
  ],

  createDevice: async ({ browser, pageErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (options) => {
      // A context that a test creates inherits the test's options, such as viewport and headers.
      const context = await browser.newContext(options);
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      return Device.create(page);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  createOperator: async ({ apiAddress }, provide) => {
    await provide((companyName) => {
      const credentials = { email: createUniqueEmail(), password: TEST_PASSWORD };
      return ApiOperator.createCompany(apiAddress, credentials, companyName);
    });
  },

  operator: async ({ createOperator }, provide) => {
    await provide(await createOperator('Mendes Transfer'));
  },
});
