import type { Page } from '@playwright/test';

import { expect, getRelativeDate, test, toInstant } from './support/fixtures';
import { openClient, recordPayment } from './support/flows';
import { fillFields, getButton, getFigure, pressButton } from './support/screens';

function getAllocation(page: Page, code: string) {
  return page.getByTestId(`allocation-${code}`);
}

test.beforeEach(async ({ page, device, operator }) => {
  const client = await operator.createClient({ name: 'Vértice Advogados' });
  for (const dayOffset of [-3, -2, -1]) {
    await operator.createBooking({
      client_id: client.id,
      price_cents: 40_000,
      pickup_at: toInstant(getRelativeDate(dayOffset), '09:00'),
    });
  }
  await device.openApp(operator);
  await openClient(page, 'Vértice Advogados');
});

test('previews the amount applied oldest first', async ({ page }) => {
  await pressButton(page, 'Record payment');
  await fillFields(page, { 'Amount received': '500' });

  await expect(getAllocation(page, 'TR-0001')).toContainText('Paid in full');
  await expect(getAllocation(page, 'TR-0002')).toContainText('R$300.00 left');
  await expect(getAllocation(page, 'TR-0003').getByRole('checkbox')).not.toBeChecked();
});

test('the suggested amount follows the selected bookings', async ({ page }) => {
  await pressButton(page, 'Record payment');
  await getAllocation(page, 'TR-0002').getByRole('checkbox').click();
  await expect(getButton(page, 'Record R$800.00')).toBeVisible();
});

test('records an adjusted allocation', async ({ page }) => {
  await pressButton(page, 'Record payment');
  await fillFields(page, { 'Amount received': '500' });
  await pressButton(page, /for TR-0001/);
  await fillFields(page, { 'Amount applied': '150,50' });
  await pressButton(page, 'Done');

  await pressButton(page, 'Record R$500.00');

  await expect(getButton(page, /TR-0001.*R\$249\.50 due/)).toBeAttached();
  await expect(getButton(page, /TR-0002.*R\$50\.50 due/)).toBeAttached();
});

test('refuses more than the client owes', async ({ page }) => {
  await recordPayment(page, '1200,01');
  await expect(page.getByRole('alert')).toContainText('Amount exceeds balance');
});

test('its payments show the batch total and share one receipt', async ({ page, device }) => {
  await recordPayment(page, '1000');
  await expect(getFigure(page, 'client-open-balance')).toContainText('R$200.00');
  await pressButton(page, /TR-0003/);
  await pressButton(page, /Combined payment/);
  await expect(
    page.getByRole('heading', { name: 'Part of one payment of R$1,000.00' }),
  ).toBeVisible();

  await pressButton(page, 'Share receipt');

  const receipt = await device.readSharedText();
  expect(receipt).toContain('Bookings: TR-0001, TR-0002, TR-0003\nAmount: R$1,000.00');
  expect(receipt).toContain('TR-0003: R$200.00 (remaining balance R$200.00)');
});
