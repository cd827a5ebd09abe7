import { expect, test } from './support/fixtures';
import {
  chooseMenuAction,
  openBooking,
  openClient,
  recordPayment,
  signOut,
  startBooking,
} from './support/flows';
import { dropNextResponse, holdResponses } from './support/networkFaults';
import {
  confirmDialog,
  fillFields,
  getButton,
  getFigure,
  getTextField,
  getVisibleText,
  pressButton,
} from './support/screens';

test.describe('a client form whose save is slow', () => {
  let releaseResponse: () => void;

  test.beforeEach(async ({ page, device, operator }) => {
    await device.openApp(operator);
    await pressButton(page, 'New client');
    await fillFields(page, { Name: 'Ana Prado', Phone: '11987654310' });
    releaseResponse = await holdResponses(page, 'POST', '/clients');
    await pressButton(page, 'Save');
    await pressButton(page, 'Close');
  });

  test('does not replace a screen that was opened after leaving it', async ({ page }) => {
    await confirmDialog(page, 'Leave anyway');
    await pressButton(page, 'Record expense');
    await fillFields(page, { 'Amount spent': '80' });

    releaseResponse();

    await expect(page.getByRole('status')).toContainText('Client saved');
    await expect(page.getByRole('alertdialog')).toBeHidden();
    await expect(getTextField(page, 'Amount spent')).toHaveValue('80');
  });

  test('closes its exit confirmation once saved', async ({ page }) => {
    await expect(page.getByRole('alertdialog')).toContainText('Still saving');

    releaseResponse();

    await expect(getFigure(page, 'client-open-balance')).toBeVisible();
    await expect(page.getByRole('alertdialog')).toBeHidden();
  });
});

test('a slow deletion does not close a screen that was opened meanwhile', async ({
  page,
  device,
  operator,
}) => {
  await operator.createClient();
  await device.openApp(operator);
  await openClient(page, 'Mariana Costa');
  const releaseResponse = await holdResponses(page, 'DELETE', '/clients/*');
  await chooseMenuAction(page, 'Delete client');
  await confirmDialog(page, 'Delete client');
  await pressButton(page, 'Back');
  await getButton(page, 'New client').first().click();

  releaseResponse();

  await expect(page.getByRole('status')).toContainText('Client deleted');
  await expect(getTextField(page, 'Name')).toBeVisible();
});

test('a refusal that arrives after its form closed is reported', async ({
  page,
  device,
  operator,
}) => {
  await operator.createBooking();
  await device.openApp(operator);
  await openBooking(page);
  const releaseResponse = await holdResponses(page, 'POST', '/payments');
  await recordPayment(page, '400');
  await pressButton(page, 'Close');
  await confirmDialog(page, 'Leave anyway');

  releaseResponse();

  await expect(page.getByRole('status')).toContainText('Not saved. Amount exceeds balance');
});

test('a payment in flight is not compared with the balance that it lowered', async ({
  page,
  device,
  operator,
}) => {
  await operator.createBooking();
  await device.openApp(operator);
  await openBooking(page);
  await holdResponses(page, 'POST', '/payments');

  await recordPayment(page, '300');

  // The booking's detail, below the form, shows that the live update has arrived.
  await expect(page.getByTestId('balance-due')).toContainText('Paid');
  await expect(getVisibleText(page, 'Pays this booking in full')).toBeVisible();
});

test('a payment whose response arrives after sign-out is not announced', async ({
  page,
  device,
  operator,
}) => {
  await operator.createBooking();
  await device.openApp(operator);
  await openBooking(page);
  const releaseResponse = await holdResponses(page, 'POST', '/payments');
  await recordPayment(page, '100');
  await pressButton(page, 'Close');
  await confirmDialog(page, 'Leave anyway');
  await pressButton(page, 'Back');
  await signOut(page);
  await expect(getButton(page, 'Sign in')).toBeVisible();

  await Promise.all([
    page.waitForEvent('requestfinished', (request) => request.url().endsWith('/payments')),
    releaseResponse(),
  ]);
  await fillFields(page, { Email: 'driver@example.com' });

  // A retrying assertion would pass once the snackbar had timed out.
  expect(await page.getByText(/R\$/).count()).toBe(0);
});

test.describe('a form that is corrected after its response was lost', () => {
  test('saves one expense with the correction', async ({ page, device, operator }) => {
    await device.openApp(operator);
    await pressButton(page, 'Record expense');
    await fillFields(page, { 'Amount spent': '80' });
    await dropNextResponse(page, '/expenses');
    await pressButton(page, 'Record R$80.00');
    await expect(getVisibleText(page, "Can't connect, try again")).toBeVisible();

    await fillFields(page, { 'Amount spent': '85' });
    await pressButton(page, 'Record R$85.00');

    await expect(getFigure(page, 'dashboard-expenses')).toContainText('R$85.00');
    await expect(getTextField(page, 'Amount spent')).toBeHidden();
  });

  test('saves one booking with the correction', async ({ page, device, operator }) => {
    await operator.createClient();
    await device.openApp(operator);
    await openClient(page, 'Mariana Costa');
    await startBooking(page);
    await dropNextResponse(page, '/bookings');
    await pressButton(page, 'Save');
    await expect(getVisibleText(page, "Can't connect, try again")).toBeVisible();

    await fillFields(page, { Price: '350' });
    await pressButton(page, 'Save');

    await expect(page.getByRole('heading', { name: 'TR-0001' })).toBeVisible();
    await expect(getFigure(page, 'balance-due')).toContainText('R$350.00');
  });
});
