import { expect, test } from './support/fixtures';
import { openBooking, openClient, recordPayment } from './support/flows';
import {
  confirmDialog,
  fillFields,
  getButton,
  getFigure,
  getTextField,
  getVisibleText,
  openTab,
  pickDateOrTime,
  pressButton,
} from './support/screens';

test(
  'a payment lowers the balance and raises the month',
  { tag: '@acceptance-4' },
  async ({ page, device, operator }) => {
    await operator.createBooking({ price_cents: 30_000 });
    await device.openApp(operator);
    await expect(getFigure(page, 'dashboard-received')).toContainText('R$0.00');
    await openBooking(page);

    await recordPayment(page, '100');

    await expect(getFigure(page, 'balance-due')).toContainText('R$200.00');
    await pressButton(page, 'Back');
    await openTab(page, 'Dashboard');
    await expect(getFigure(page, 'dashboard-received')).toContainText('R$100.00');
  },
);

test(
  'a payment above the balance is refused',
  { tag: '@acceptance-5' },
  async ({ page, device, operator }) => {
    const booking = await operator.createBooking({ price_cents: 30_000 });
    await operator.createPayment({ booking_id: booking.id, amount_cents: 10_000 });
    await device.openApp(operator);
    await openBooking(page);

    await recordPayment(page, '250');

    await expect(getVisibleText(page, 'Amount exceeds balance')).toBeVisible();
    await expect(getTextField(page, 'Amount received')).toHaveValue('250');
    expect(await operator.listPayments(booking.id)).toHaveLength(1);
  },
);

test('a full payment takes three taps from the Dashboard', async ({ page, device, operator }) => {
  await operator.createBooking({ price_cents: 30_000 });
  await device.openApp(operator);

  await pressButton(page, 'Record payment');
  await pressButton(page, /TR-0001/);
  await pressButton(page, 'Record R$300.00');

  await expect(getFigure(page, 'dashboard-received')).toContainText('R$300.00');
  await expect(getFigure(page, 'dashboard-receivable')).toContainText('R$0.00');
});

test('the picker lists a booking only while it has a balance', async ({
  page,
  device,
  operator,
}) => {
  const booking = await operator.createBooking({ price_cents: 30_000 });
  await operator.createPayment({ booking_id: booking.id, amount_cents: 10_000 });
  await device.openApp(operator);
  await pressButton(page, 'Record payment');
  await pressButton(page, /TR-0001.*R\$200\.00/);
  await pressButton(page, 'Record R$200.00');
  await expect(getFigure(page, 'dashboard-received')).toContainText('R$300.00');

  await pressButton(page, 'Record payment');

  await expect(getVisibleText(page, 'Nothing to collect')).toBeVisible();
});

test('the suggested amount follows a payment made on another phone', async ({
  page,
  device,
  operator,
}) => {
  const booking = await operator.createBooking({ price_cents: 30_000 });
  await device.openApp(operator);
  await openBooking(page);
  await pressButton(page, 'Record payment');
  await expect(getButton(page, 'Record R$300.00')).toBeVisible();

  await operator.createPayment({ booking_id: booking.id, amount_cents: 10_000 });

  await expect(getButton(page, 'Record R$200.00')).toBeVisible();
});

test('an ambiguous amount shows its cause and is not sent', async ({ page, device, operator }) => {
  const booking = await operator.createBooking({ price_cents: 200_000 });
  await device.openApp(operator);
  await openBooking(page);
  await pressButton(page, 'Record payment');
  await fillFields(page, { 'Amount received': '1.250' });
  await pressButton(page, 'Record payment');

  await expect(page.getByRole('alert')).toContainText('Unclear amount');
  expect(await operator.listPayments(booking.id)).toEqual([]);
});

test('the default date at 22:30 on 31 January is in January', async ({
  page,
  device,
  operator,
}) => {
  await page.clock.setFixedTime('2027-01-31T22:30:00-03:00');
  const booking = await operator.createBooking({ pickup_at: '2027-01-31T20:00:00-03:00' });
  await device.openApp(operator);
  await openBooking(page);

  await recordPayment(page, '100');

  await expect(getFigure(page, 'balance-due')).toContainText('R$200.00');
  expect(await operator.listPayments(booking.id)).toMatchObject([{ paid_at: '2027-01-31' }]);
});

test('saving a payment three times keeps its date', async ({ page, device, operator }) => {
  await page.clock.setFixedTime('2027-02-10T12:00:00-03:00');
  const booking = await operator.createBooking({ pickup_at: '2027-02-10T14:00:00-03:00' });
  await device.openApp(operator);
  await openBooking(page);
  await pressButton(page, 'Record payment');
  await pickDateOrTime(page, 'Date', '2027-02-01');
  await pressButton(page, 'Record R$300.00');
  await pressButton(page, /^Pix/);

  for (let saveCount = 0; saveCount < 3; saveCount++) {
    await pressButton(page, 'Edit payment');
    await pressButton(page, 'Save R$300.00');
    await expect(getVisibleText(page, 'Pix · 1 February 2027')).toBeVisible();
  }

  expect(await operator.listPayments(booking.id)).toMatchObject([{ paid_at: '2027-02-01' }]);
});

test('an edit above the price is refused', async ({ page, device, operator }) => {
  const booking = await operator.createBooking({ price_cents: 30_000 });
  await operator.createPayment({ booking_id: booking.id, amount_cents: 21_000 });
  await device.openApp(operator);
  await openBooking(page);
  await pressButton(page, /^Pix/);
  await pressButton(page, 'Edit payment');

  await fillFields(page, { 'Amount received': '300,01' });
  await pressButton(page, 'Save R$300.01');

  await expect(getVisibleText(page, 'Amount exceeds balance')).toBeVisible();
  expect(await operator.listPayments(booking.id)).toMatchObject([{ amount_cents: 21_000 }]);
});

test('voiding updates the booking, the client and the Dashboard', async ({
  page,
  device,
  operator,
}) => {
  const booking = await operator.createBooking({ price_cents: 30_000 });
  await operator.createPayment({ booking_id: booking.id, amount_cents: 10_000 });
  await operator.createPayment({ booking_id: booking.id, amount_cents: 5_000 });
  await device.openApp(operator);
  await expect(getFigure(page, 'dashboard-received')).toContainText('R$150.00');
  await openClient(page, 'Mariana Costa');
  await pressButton(page, /TR-0001/);
  await pressButton(page, /^Pix.*R\$100\.00/);

  await pressButton(page, 'Void payment');
  await confirmDialog(page, 'Void payment');

  await expect(page.getByRole('alert')).toContainText('Voided on');
  await pressButton(page, 'Back');
  await expect(getFigure(page, 'balance-due')).toContainText('R$250.00');
  await expect(getButton(page, /Voided.*R\$100\.00/)).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getFigure(page, 'client-open-balance')).toContainText('R$250.00');
  await pressButton(page, 'Back');
  await openTab(page, 'Dashboard');
  await expect(getFigure(page, 'dashboard-received')).toContainText('R$50.00');
});

test('a receipt names the payment and the remaining balance', async ({
  page,
  device,
  operator,
}) => {
  const booking = await operator.createBooking({ price_cents: 30_000 });
  await operator.createPayment({
    booking_id: booking.id,
    amount_cents: 10_000,
    paid_at: '2026-12-28',
  });
  await device.openApp(operator);
  await openBooking(page);
  await pressButton(page, /^Pix/);

  await pressButton(page, 'Share receipt');

  expect((await device.readSharedText()).split('\n')).toEqual([
    'Mendes Transfer',
    'Payment receipt',
    '',
    'Client: Mariana Costa',
    'Booking: TR-0001',
    'Amount: R$100.00',
    'Method: Pix',
    'Date: 28 December 2026',
    'Remaining balance: R$200.00',
  ]);
});

test('the confirmation of a payment offers its receipt', async ({ page, device, operator }) => {
  await operator.createBooking({ price_cents: 30_000 });
  await device.openApp(operator);
  await openBooking(page);
  await recordPayment(page, '120');

  await pressButton(page, 'Receipt');

  expect(await device.readSharedText()).toContain('Remaining balance: R$180.00');
});
