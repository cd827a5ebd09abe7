import { expect, test } from './support/fixtures';
import { chooseMenuAction, openClient } from './support/flows';
import {
  confirmDialog,
  fillFields,
  getButton,
  getFigure,
  getTextField,
  getVisibleText,
  openTab,
  pressButton,
} from './support/screens';

test(
  'a client with a booking cannot be deleted',
  { tag: '@acceptance-11' },
  async ({ page, device, operator }) => {
    await operator.createBooking();
    await device.openApp(operator);
    await openClient(page, 'Mariana Costa');

    await chooseMenuAction(page, 'Delete client');
    await confirmDialog(page, 'Delete client');

    await expect(page.getByRole('alertdialog')).toContainText('Mariana Costa has 1 booking');
  },
);

test('a client without bookings is deleted', async ({ page, device, operator }) => {
  await operator.createClient();
  await device.openApp(operator);
  await openClient(page, 'Mariana Costa');

  await chooseMenuAction(page, 'Delete client');
  await confirmDialog(page, 'Delete client');

  await expect(getVisibleText(page, 'No clients yet')).toBeVisible();
});

test('a foreign phone number and passport are saved', async ({ page, device, operator }) => {
  await device.openApp(operator);
  await pressButton(page, 'New client');
  await fillFields(page, {
    Name: 'Anna Weber',
    Phone: '+49 30 901820',
    'Document ID': 'C01X00T47',
  });
  await pressButton(page, 'Save');

  await expect(getVisibleText(page, '+49 30 901820')).toBeVisible();
  await expect(getVisibleText(page, 'C01X00T47')).toBeVisible();
});

test("the server's refusal appears beside its field", async ({ page, device, operator }) => {
  await device.openApp(operator);
  await pressButton(page, 'New client');
  await fillFields(page, { Name: 'Anna Weber', Phone: '123' });
  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toContainText('Enter a phone number with its area code');
  await expect(getTextField(page, 'Name')).toHaveValue('Anna Weber');
});

test('an edit shows in the list', async ({ page, device, operator }) => {
  await operator.createClient();
  await device.openApp(operator);
  await openClient(page, 'Mariana Costa');
  await pressButton(page, 'Edit');
  await fillFields(page, { Name: 'Mariana Lima' });
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');

  await expect(getButton(page, /^Mariana Lima/)).toBeVisible();
});

test.describe('search', () => {
  test.beforeEach(async ({ page, device, operator }) => {
    await operator.createClient({ name: 'João Conceição' });
    await operator.createClient({ name: 'Mariana Costa' });
    await device.openApp(operator);
    await openTab(page, 'Clients');
  });

  for (const term of ['joao', 'JOÃO', 'conceicao ']) {
    test(`finds João Conceição by "${term}"`, async ({ page }) => {
      await page.getByRole('searchbox').fill(term);
      await expect(getButton(page, /João|Mariana/)).toHaveText([/João Conceição/]);
    });
  }

  test('treats % as text', async ({ page }) => {
    await page.getByRole('searchbox').fill('%');
    await expect(getVisibleText(page, 'Nothing found')).toBeVisible();
  });
});

test('a statement lists the open bookings, their total and the Pix key', async ({
  page,
  device,
  operator,
}) => {
  await operator.updateCompany({ pix_key: 'pix@example.com' });
  const { id, client_id } = await operator.createBooking({ price_cents: 30_000 });
  await operator.createPayment({ booking_id: id, amount_cents: 10_000 });
  await operator.createBooking({ client_id, price_cents: 45_000 });
  await operator.createBooking({ client_id, price_cents: 0 });
  await device.openApp(operator);
  await openClient(page, 'Mariana Costa');
  await expect(getFigure(page, 'client-open-balance')).toContainText('R$650.00');

  await pressButton(page, 'Share statement');

  const statement = await device.readSharedText();
  expect(statement.match(/TR-\d+/g)?.sort()).toEqual(['TR-0001', 'TR-0002']);
  expect(statement).toContain('R$200.00 due (R$100.00 paid of R$300.00)');
  expect(statement).toContain('Total due: R$650.00\nPix key: pix@example.com');
});
