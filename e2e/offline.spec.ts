import { expect, test } from './support/fixtures';
import { openBooking } from './support/flows';
import {
  fillFields,
  getButton,
  getFigure,
  getTextField,
  getVisibleText,
  openTab,
  pressButton,
} from './support/screens';

const THREE_DAYS_MS = 3 * 24 * 60 * 60 * 1000;

test.beforeEach(async ({ page, device, operator }) => {
  await operator.createBooking({ price_cents: 30_000 });
  await page.clock.install();
  await device.openApp(operator);
  await openBooking(page);
  await expect
    .poll(async () => (await device.readStorage())['query-cache'])
    .toContain('status_events');
  await pressButton(page, 'Back');
});

test(
  'cached rows show under the banner and Save is disabled',
  { tag: '@acceptance-12' },
  async ({ page, device }) => {
    await device.setOffline(true);
    await device.restartApp();
    await openTab(page, 'Bookings');

    await expect(page.getByRole('alert')).toContainText('Offline');
    await expect(getButton(page, /TR-0001/)).toBeVisible();
    await pressButton(page, 'New booking');
    await expect(getButton(page, 'Save')).toBeDisabled();
    await expect(getVisibleText(page, /^You're offline/)).toBeVisible();
  },
);

test('the Dashboard and a booking open from the cache days later', async ({ page, device }) => {
  await device.setOffline(true);
  await page.clock.setSystemTime(Date.now() + THREE_DAYS_MS);
  await device.restartApp();

  await expect(getFigure(page, 'dashboard-receivable')).toContainText('R$300.00');
  await expect(page.getByRole('heading', { name: /^Bookings on/ })).toBeVisible();
  await pressButton(page, /Mariana Costa/);
  await expect(getVisibleText(page, 'No payments yet')).toBeVisible();
});

test('destructive actions are disabled with a message', async ({ page, device }) => {
  await device.setOffline(true);
  await openBooking(page);
  await pressButton(page, 'More actions');

  await expect(getButton(page, 'Delete booking Needs a connection')).toBeDisabled();
});

test('a list that was never loaded says so, then loads by itself', async ({ page, device }) => {
  await device.setOffline(true);
  await openTab(page, 'Clients');
  await expect(getVisibleText(page, 'Not on this phone yet')).toBeVisible();

  await device.setOffline(false);

  await expect(getButton(page, /^Mariana Costa/)).toBeVisible();
});

test('a form keeps its input and saves after reconnection', async ({ page, device }) => {
  await openBooking(page);
  await pressButton(page, 'Edit');
  await fillFields(page, { Notes: 'Name sign' });
  await device.setOffline(true);
  await expect(getButton(page, 'Save')).toBeDisabled();

  await device.setOffline(false);

  await expect(getTextField(page, 'Notes')).toHaveValue('Name sign');
  await pressButton(page, 'Save');
  await expect(page.getByRole('status')).toContainText('Booking updated');
});

test('a request over 10 seconds counts as offline', async ({ page }) => {
  test.slow();
  await page.route(/\/(clients|health)/, () => undefined);
  await openTab(page, 'Clients');

  await expect(page.getByRole('alert')).toContainText('Offline', { timeout: 30_000 });
});

test('a failed list offers Retry', async ({ page }) => {
  await page.route('**/clients*', (route) => route.fulfill({ status: 500 }), { times: 1 });
  await openTab(page, 'Clients');

  await pressButton(page, 'Retry');

  await expect(getButton(page, /^Mariana Costa/)).toBeVisible();
});
