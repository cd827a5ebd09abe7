import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { openBooking, openClient, recordPayment } from './support/flows';
import { dropNextResponse } from './support/networkFaults';
import { getButton, getFigure, getVisibleText, openTab, pressButton } from './support/screens';

const PENDING_TITLE = 'R$300.00 not confirmed yet';

function dropNextRequest(page: Page) {
  return page.route('**/payments', (route) => route.abort(), { times: 1 });
}

function failLookups(page: Page) {
  return page.route('**/payments/*', (route) => route.fulfill({ status: 500 }));
}

test('a double tap with a slow response records one payment', async ({
  page,
  device,
  operator,
}) => {
  const booking = await operator.createBooking();
  await device.openApp(operator);
  await openBooking(page);
  await pressButton(page, 'Record payment');
  await page.getByRole('textbox', { name: 'Amount received' }).fill('100');
  await page.route('**/payments', async (route) => {
    await new Promise((resolve) => setTimeout(resolve, 500));
    await route.fallback();
  });

  await getButton(page, 'Record R$100.00').dblclick();

  await expect(getFigure(page, 'balance-due')).toContainText('R$200.00');
  expect(await operator.listPayments(booking.id)).toHaveLength(1);
});

test('a committed payment whose response is lost resolves by itself', async ({
  page,
  device,
  operator,
}) => {
  const booking = await operator.createBooking();
  await device.openApp(operator);
  await openBooking(page);
  await dropNextResponse(page, '/payments');

  await recordPayment(page, '300');

  await expect(page.getByRole('status')).toContainText('R$300.00 recorded');
  await expect(getVisibleText(page, PENDING_TITLE)).toBeHidden();
  expect(await operator.listPayments(booking.id)).toHaveLength(1);
});

test('retrying a committed payment succeeds without a second one', async ({
  page,
  device,
  operator,
}) => {
  const booking = await operator.createBooking();
  await device.openApp(operator);
  await openBooking(page);
  await failLookups(page);
  await dropNextResponse(page, '/payments');
  await recordPayment(page, '300');

  await pressButton(page, 'Retry');

  await expect(page.getByRole('status')).toContainText('R$300.00 recorded');
  expect(await operator.listPayments(booking.id)).toHaveLength(1);
});

test('a batch whose response is lost is recorded once', async ({ page, device, operator }) => {
  const booking = await operator.createBooking();
  await operator.createBooking({ client_id: booking.client_id });
  await device.openApp(operator);
  await openClient(page, 'Mariana Costa');
  await dropNextResponse(page, '/payments/batch');

  await recordPayment(page, '500');

  await expect(page.getByRole('status')).toContainText('R$500.00 recorded');
  await expect(getFigure(page, 'client-open-balance')).toContainText('R$100.00');
});

test.describe('a payment that never reached the server', () => {
  let bookingId: string;

  test.beforeEach(async ({ page, device, operator }) => {
    bookingId = (await operator.createBooking()).id;
    await page.clock.install();
    await device.openApp(operator);
    await openBooking(page);
    await dropNextRequest(page);
    await recordPayment(page, '300');
    await expect(getButton(page, 'Retry')).toBeVisible();
  });

  test('survives a restart and is recorded on Retry', async ({ page, device, operator }) => {
    await device.restartApp();
    await expect(getVisibleText(page, PENDING_TITLE)).toBeVisible();
    expect(await operator.listPayments(bookingId)).toEqual([]);

    await pressButton(page, 'Retry');

    await expect(getFigure(page, 'dashboard-received')).toContainText('R$300.00');
  });

  test('blocks another payment for its booking', async ({ page }) => {
    await pressButton(page, 'Record payment');
    await expect(getButton(page, 'Resolve the unconfirmed payment first')).toBeDisabled();
  });

  test('can be discarded only after a minute', async ({ page, operator }) => {
    await expect(getButton(page, /^Discard in/)).toBeDisabled();
    await expect(getButton(page, 'Retry')).toBeEnabled();

    await page.clock.fastForward(61_000);
    await pressButton(page, 'Discard');

    await expect(getVisibleText(page, PENDING_TITLE)).toBeHidden();
    expect(await operator.listPayments(bookingId)).toEqual([]);
  });

  test('is named in the sign-out warning', async ({ page }) => {
    await pressButton(page, 'Back');
    await openTab(page, 'More');
    await pressButton(page, /^Sign out/);
    await expect(page.getByRole('alertdialog')).toContainText('A payment is not confirmed yet');
  });
});
