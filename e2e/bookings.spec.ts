import { expect, getData, test } from './support/fixtures';
import { chooseMenuAction, openBooking } from './support/flows';
import {
  chooseOption,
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
  'a booking with an inline client appears under Today',
  { tag: '@acceptance-2' },
  async ({ page, device, operator }) => {
    await device.openApp(operator);
    await openTab(page, 'Bookings');
    await getButton(page, 'New booking').first().click();
    await pressButton(page, /^Client:/);
    await pressButton(page.getByRole('dialog'), 'New client');
    await fillFields(page, { Name: 'Rafael Nogueira', Phone: '11987654321' });
    await pressButton(page, 'Add client');
    await pickDateOrTime(page, 'Time', '14:15');
    await fillFields(page, {
      'Pickup address': 'GRU Airport',
      'Drop-off address': 'Alameda Santos, 2233',
      Price: '300',
    });
    await pressButton(page, 'Save');

    await expect(getFigure(page, 'balance-due')).toContainText('R$300.00');
    await pressButton(page, 'Back');
    await expect(page.getByRole('radio', { name: 'Today' })).toBeChecked();
    await expect(getButton(page, /14:15 Rafael Nogueira TR-0001/)).toBeVisible();
    await openTab(page, 'Clients');
    await expect(getButton(page, /^Rafael Nogueira \(11\) 98765-4321/)).toBeVisible();
  },
);

test.describe('period filter', () => {
  test.beforeEach(async ({ page, device, operator }) => {
    await page.clock.setFixedTime('2027-01-11T09:00:00-03:00');
    await operator.createBooking({ pickup_at: '2027-01-03T10:00:00-03:00' });
    await operator.createBooking({ pickup_at: '2027-01-20T10:00:00-03:00' });
    await device.openApp(operator);
    await openTab(page, 'Bookings');
  });

  test('a custom period lists only its bookings', { tag: '@acceptance-3' }, async ({ page }) => {
    await chooseOption(page, 'Custom');
    await pickDateOrTime(page, 'From', '2027-01-01');
    await pickDateOrTime(page, 'To', '2027-01-10');
    await pressButton(page, 'Show bookings');

    await expect(getButton(page, /TR-\d+/)).toHaveText([/TR-0001/]);
  });

  test('an end before the start is refused', async ({ page }) => {
    await chooseOption(page, 'Custom');
    await pickDateOrTime(page, 'To', '2027-01-10');
    await pressButton(page, 'Show bookings');

    await expect(page.getByRole('alert')).toContainText("can't be before the start date");
  });

  test('This month ends at midnight in the time zone of the device', async ({ page, operator }) => {
    await operator.createBooking({ pickup_at: '2027-01-31T23:59:30-03:00' });
    await operator.createBooking({ pickup_at: '2027-02-01T00:00:00-03:00' });
    await chooseOption(page, 'This month');

    await expect(getButton(page, /TR-\d+/)).toHaveText([/TR-0001/, /TR-0002/, /TR-0003/]);
  });

  test('a status chip narrows the list', async ({ page, operator }) => {
    const booking = await operator.createBooking({ pickup_at: '2027-01-15T10:00:00-03:00' });
    await operator.changeStatus(booking.id, 'confirmed');
    await chooseOption(page, 'This month');
    await chooseOption(page, 'Confirmed');

    await expect(getButton(page, /TR-\d+/)).toHaveText([/TR-0003/]);
  });
});

test('scrolling loads the next page', async ({ page, device, operator }) => {
  const client = await operator.createClient();
  for (let index = 0; index < 55; index++) {
    await operator.createBooking({ client_id: client.id });
  }
  await device.openApp(operator);
  await openTab(page, 'Bookings');
  await getButton(page, /TR-\d+/)
    .first()
    .hover();
  const nextPage = page.waitForResponse(/\/bookings\?.*cursor=/);

  await expect(async () => {
    await page.mouse.wheel(0, 3_000);
    await expect(getButton(page, 'Load more')).toBeHidden({ timeout: 200 });
  }).toPass();

  expect((await (await nextPage).json()).items).toHaveLength(5);
});

test.describe('a booking of R$300 with R$100 paid', () => {
  let bookingId: string;

  test.beforeEach(async ({ page, device, operator }) => {
    bookingId = (await operator.createBooking({ price_cents: 30_000 })).id;
    await operator.createPayment({ booking_id: bookingId, amount_cents: 10_000 });
    await device.openApp(operator);
    await openBooking(page);
  });

  test(
    'computes its distance from ordered readings',
    { tag: '@acceptance-6' },
    async ({ page }) => {
      await pressButton(page, 'Edit');
      await fillFields(page, { 'Start odometer': '12000', 'End odometer': '11990' });
      await pressButton(page, 'Save');
      await expect(page.getByRole('alert')).toContainText("can't be less than the start reading");

      await fillFields(page, { 'End odometer': '12085' });
      await pressButton(page, 'Save');

      await expect(getFigure(page, 'balance-due')).toBeVisible();
      await expect(getVisibleText(page, '85 km')).toBeVisible();
    },
  );

  test('refuses a price below the amount paid', async ({ page }) => {
    await pressButton(page, 'Edit');
    await fillFields(page, { Price: '99,99' });
    await pressButton(page, 'Save');

    await expect(page.getByRole('alert')).toContainText('less than the R$100.00 already paid');
    await expect(getTextField(page, 'Price')).toHaveValue('99,99');
  });

  test('keeps a reading that arrives while its form is open', async ({ page, operator }) => {
    await pressButton(page, 'Edit');
    await fillFields(page, { Notes: 'Name sign' });
    await operator.changeStatus(bookingId, 'in_progress', { odometer_start: 12_000 });
    await pressButton(page, 'Save');
    await expect(page.getByRole('status')).toContainText('Booking updated');

    const params = { path: { id: bookingId } };
    expect(await getData(operator.api.GET('/bookings/{id}', { params }))).toMatchObject({
      notes: 'Name sign',
      odometer_start: 12_000,
    });
  });

  test('asks before discarding changes', async ({ page }) => {
    await pressButton(page, 'Edit');
    await fillFields(page, { Notes: 'Name sign' });
    await pressButton(page, 'Close');
    await confirmDialog(page, 'Keep editing');

    await expect(getTextField(page, 'Notes')).toHaveValue('Name sign');
  });

  test('can be completed and reopened', async ({ page }) => {
    await pressButton(page, /^Status: Scheduled/);
    await pressButton(page, 'Complete trip');
    await pressButton(page, /^Status: Completed/);
    await pressButton(page, 'Reopen booking');

    await expect(getButton(page, /^Status: Confirmed/)).toBeVisible();
  });

  test('has nothing to collect once cancelled, and keeps its payment', async ({ page }) => {
    await pressButton(page, /^Status: Scheduled/);
    await pressButton(page, 'Cancel booking');
    await confirmDialog(page, 'Cancel booking');

    await expect(getFigure(page, 'balance-due')).toContainText('Nothing to collect');
    await expect(getButton(page, 'Record payment')).toBeHidden();
    await pressButton(page, 'Back');
    await openTab(page, 'Dashboard');
    await expect(getFigure(page, 'dashboard-receivable')).toContainText('R$0.00');
    await expect(getFigure(page, 'dashboard-received')).toContainText('R$100.00');
  });

  test('states the money that its deletion removes', async ({ page }) => {
    await chooseMenuAction(page, 'Delete booking');
    await expect(page.getByRole('alertdialog')).toContainText('Its payment of R$100.00');
    await confirmDialog(page, 'Delete booking');

    await expect(getVisibleText(page, 'No bookings in this period')).toBeVisible();
    await openTab(page, 'Dashboard');
    await expect(getFigure(page, 'dashboard-received')).toContainText('R$0.00');
  });

  test('says so when it is deleted on another phone', async ({ page, operator }) => {
    await expect(getFigure(page, 'balance-due')).toBeVisible();
    await operator.api.DELETE('/bookings/{id}', { params: { path: { id: bookingId } } });
    await expect(getVisibleText(page, 'This record was deleted')).toBeVisible();
  });
});
