import { expect, getData, test } from './support/fixtures';
import { openBooking, openClient, startBooking } from './support/flows';
import { blockLiveUpdates } from './support/networkFaults';
import {
  fillFields,
  getButton,
  getFigure,
  getTextField,
  openTab,
  pressButton,
} from './support/screens';

test.describe('an edit keeps a change that this phone has not received', () => {
  test.beforeEach(({ page }) => blockLiveUpdates(page));

  test('to a payment', async ({ page, device, operator }) => {
    const booking = await operator.createBooking();
    const { id, paid_at } = await operator.createPayment({
      booking_id: booking.id,
      amount_cents: 10_000,
    });
    await device.openApp(operator);
    await openBooking(page);
    await pressButton(page, /^Pix/);
    await pressButton(page, 'Edit payment');
    await fillFields(page, { Note: 'Deposit' });
    const body = { amount_cents: 15_000, method: 'pix', paid_at } as const;
    await getData(operator.api.PUT('/payments/{id}', { params: { path: { id } }, body }));

    await pressButton(page, /^Save R\$/);

    await expect(page.getByRole('status')).toContainText('Payment updated');
    expect(await operator.listPayments(booking.id)).toMatchObject([
      { amount_cents: 15_000, note: 'Deposit' },
    ]);
  });

  test('to a client', async ({ page, device, operator }) => {
    const { id, name } = await operator.createClient();
    await device.openApp(operator);
    await openClient(page, name);
    await pressButton(page, 'Edit');
    await fillFields(page, { Notes: 'Prefers the back seat' });
    const params = { path: { id } };
    await getData(
      operator.api.PUT('/clients/{id}', { params, body: { name, phone: '(21) 99999-0000' } }),
    );

    await pressButton(page, 'Save');

    await expect(page.getByRole('status')).toContainText('Client saved');
    expect(await getData(operator.api.GET('/clients/{id}', { params }))).toMatchObject({
      phone: '(21) 99999-0000',
      notes: 'Prefers the back seat',
    });
  });

  test('to a driver', async ({ page, device, operator }) => {
    const { id, name, phone, licence_no, licence_expiry, vehicle } = await operator.createDriver();
    await device.openApp(operator);
    await openTab(page, 'More');
    await pressButton(page, /^Drivers/);
    await pressButton(page, /^Paulo Reis/);
    await pressButton(page, 'Edit');
    await fillFields(page, { Name: 'Paulo Reis Filho' });
    const params = { path: { id } };
    const body = { name, phone, licence_no, licence_expiry, vehicle, plate: 'ABC1D23' };
    await getData(operator.api.PUT('/drivers/{id}', { params, body }));

    await pressButton(page, 'Save');

    await expect(page.getByRole('status')).toContainText('Driver saved');
    expect(await getData(operator.api.GET('/drivers/{id}', { params }))).toMatchObject({
      name: 'Paulo Reis Filho',
      plate: 'ABC1D23',
    });
  });
});

test('an open booking form shows a price changed elsewhere and keeps typed text', async ({
  page,
  device,
  operator,
}) => {
  const { id } = await operator.createBooking();
  await device.openApp(operator);
  await openBooking(page);
  await pressButton(page, 'Edit');
  await fillFields(page, { Flight: 'LA 3000' });

  await getData(
    operator.api.PATCH('/bookings/{id}', {
      params: { path: { id } },
      body: { price_cents: 45_000 },
    }),
  );

  await expect(getTextField(page, 'Price')).toHaveValue('450.00');
  await expect(getTextField(page, 'Flight')).toHaveValue('LA 3000');
});

test('a new booking names its deleted client as the cause of a refusal', async ({
  page,
  device,
  operator,
}) => {
  const { id, name } = await operator.createClient();
  await device.openApp(operator);
  await openClient(page, name);
  await startBooking(page);
  await getData(operator.api.DELETE('/clients/{id}', { params: { path: { id } } }));

  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toContainText('The client or the driver was deleted');
});

test.describe('an open payment form', () => {
  let bookingId: string;

  test.beforeEach(async ({ page, device, operator }) => {
    bookingId = (await operator.createBooking()).id;
    await device.openApp(operator);
    await openBooking(page);
    await pressButton(page, 'Record payment');
    await fillFields(page, { 'Amount received': '100' });
  });

  test('is disabled when another phone cancels its booking', async ({ page, operator }) => {
    await operator.changeStatus(bookingId, 'cancelled');

    await expect(page.getByRole('alert')).toContainText('This booking is cancelled');
    await expect(getButton(page, 'Record R$100.00')).toBeDisabled();
  });

  test('says so when another phone pays its booking', async ({ page, operator }) => {
    await operator.createPayment({ booking_id: bookingId, amount_cents: 30_000 });

    await expect(page.getByRole('alert')).toContainText('This booking is already paid in full');
  });
});

test('a batch refused for one booking says that nothing was recorded', async ({
  page,
  device,
  operator,
}) => {
  const paidBooking = await operator.createBooking();
  await operator.createBooking({ client_id: paidBooking.client_id });
  await blockLiveUpdates(page);
  await device.openApp(operator);
  await openClient(page, 'Mariana Costa');
  await pressButton(page, 'Record payment');
  await expect(getButton(page, 'Record R$600.00')).toBeVisible();
  await operator.createPayment({ booking_id: paidBooking.id, amount_cents: 10_000 });

  await pressButton(page, 'Record R$600.00');

  await expect(page.getByRole('alert')).toContainText('A balance changed, so nothing was recorded');
  await expect(getButton(page, 'Use R$500.00')).toBeVisible();
});

test('a failed refetch is reported until Retry succeeds', async ({ page, device, operator }) => {
  const booking = await operator.createBooking();
  await device.openApp(operator);
  await expect(getFigure(page, 'dashboard-received')).toContainText('R$0.00');
  await page.route('**/dashboard?*', (route) => route.fulfill({ status: 500 }));
  await operator.createPayment({ booking_id: booking.id, amount_cents: 10_000 });
  await expect(page.getByRole('alert')).toContainText("Couldn't refresh");
  await page.unroute('**/dashboard?*');

  await pressButton(page, 'Retry');

  await expect(getFigure(page, 'dashboard-received')).toContainText('R$100.00');
  await expect(page.getByRole('alert')).toBeHidden();
});
