import type { Locator, Page } from '@playwright/test';

import type { ApiOperator } from '../dev/api/ApiOperator';
import { expect, getData, getRelativeDate, test, toInstant } from './support/fixtures';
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

async function fetchExpenses(operator: ApiOperator) {
  return (await getData(operator.api.GET('/expenses'))).items;
}

async function startExpense(page: Page, amount: string): Promise<void> {
  await pressButton(page, /Record\s+expense/);
  await fillFields(page, { 'Amount spent': amount });
}

async function openListedExpense(page: Page): Promise<void> {
  await openTab(page, 'Finance');
  await pressButton(page, /−R\$/);
}

function getBookingPicker(page: Page): Locator {
  return page.getByRole('dialog', { name: 'Link a booking' });
}

test.describe('a new expense', () => {
  test('is stored as entered', async ({ page, device, operator }) => {
    await device.openApp(operator);
    await startExpense(page, '1.234,5');
    await chooseOption(page, 'Maintenance');
    await pickDateOrTime(page, 'Date', getRelativeDate(-3));
    await fillFields(page, { Description: 'New tyres' });

    await pressButton(page, 'Record R$1,234.50');

    await expect(getVisibleText(page, 'Expense of R$1,234.50 recorded')).toBeVisible();
    expect(await fetchExpenses(operator)).toMatchObject([
      {
        amount_cents: 123_450,
        category: 'maintenance',
        spent_at: getRelativeDate(-3),
        description: 'New tyres',
        booking_id: null,
      },
    ]);
  });

  test('appears in the totals and list of Finance', async ({ page, device, operator }) => {
    await device.openApp(operator);
    await openTab(page, 'Finance');
    await getButton(page, 'Record expense').first().click();
    await fillFields(page, { 'Amount spent': '80' });

    await pressButton(page, 'Record R$80.00');

    await expect(getFigure(page, 'finance-expenses')).toContainText('R$80.00');
    await expect(getFigure(page, 'finance-net')).toContainText('−R$80.00');
    await expect(getButton(page, /Fuel.*−R\$80\.00/)).toBeVisible();
  });

  test('shows a 422 beside its field and keeps the form', async ({ page, device, operator }) => {
    const description = 'x'.repeat(201);
    await device.openApp(operator);
    await startExpense(page, '80');
    await fillFields(page, { Description: description });

    await pressButton(page, 'Record R$80.00');

    await expect(getVisibleText(page, 'Use at most 200 characters')).toBeVisible();
    await expect(getTextField(page, 'Description')).toBeFocused();
    await expect(getTextField(page, 'Description')).toHaveValue(description);
    await expect(getTextField(page, 'Amount spent')).toHaveValue('80');
    expect(await fetchExpenses(operator)).toEqual([]);
  });

  test('asks before discarding typed text', async ({ page, device, operator }) => {
    await device.openApp(operator);
    await startExpense(page, '80');

    await pressButton(page, 'Close');
    await confirmDialog(page, 'Keep editing');

    await expect(getTextField(page, 'Amount spent')).toHaveValue('80');
  });
});

test.describe('a linked booking', () => {
  test('is chosen from a list that is newest first', async ({ page, device, operator }) => {
    await operator.createBooking({ pickup_at: toInstant(getRelativeDate(-9), '10:00') });
    await operator.createBooking({ pickup_at: toInstant(getRelativeDate(-1), '10:00') });
    await device.openApp(operator);
    await startExpense(page, '80');

    await pressButton(page, /^Booking:/);

    await expect(getButton(getBookingPicker(page), /TR-/)).toHaveText([/TR-0002/, /TR-0001/]);
  });

  test('is found by its client and saved', async ({ page, device, operator }) => {
    const client = await operator.createClient({ name: 'João Conceição' });
    const booking = await operator.createBooking({ client_id: client.id });
    await operator.createBooking();
    await device.openApp(operator);
    await startExpense(page, '80');
    await pressButton(page, /^Booking:/);
    await getBookingPicker(page).getByRole('searchbox').fill('joao');
    await expect(getButton(getBookingPicker(page), /TR-/)).toHaveCount(1);

    await pressButton(getBookingPicker(page), /João/);
    await pressButton(page, 'Record R$80.00');

    await expect.poll(() => fetchExpenses(operator)).toMatchObject([{ booking_id: booking.id }]);
  });

  test("is prefilled from the booking's menu", async ({ page, device, operator }) => {
    const booking = await operator.createBooking();
    await device.openApp(operator);
    await pressButton(page, /Mariana Costa/);
    await pressButton(page, 'More actions');

    await pressButton(page.getByRole('dialog'), /expense/i);

    await expect(getButton(page, `Booking: ${booking.code}`)).toBeVisible();
  });

  test('can be removed', async ({ page, device, operator }) => {
    const booking = await operator.createBooking();
    await operator.createExpense({ booking_id: booking.id, amount_cents: 15_000 });
    await device.openApp(operator);
    await openListedExpense(page);

    await pressButton(page, /^Booking:/);
    await pressButton(page, `Remove link to ${booking.code}`);
    await pressButton(page, 'Save R$150.00');

    await expect.poll(() => fetchExpenses(operator)).toMatchObject([{ booking_id: null }]);
  });

  test('is reported at its field when it was deleted', async ({ page, device, operator }) => {
    const { id } = await operator.createBooking();
    await device.openApp(operator);
    await startExpense(page, '80');
    await pressButton(page, /^Booking:/);
    await pressButton(getBookingPicker(page), /TR-/);
    await getData(operator.api.DELETE('/bookings/{id}', { params: { path: { id } } }));

    await pressButton(page, 'Record R$80.00');

    await expect(getVisibleText(page, /^This booking was deleted/)).toBeVisible();
  });
});

test.describe('an existing expense', () => {
  let expenseId: string;

  test.beforeEach(async ({ page, device, operator }) => {
    expenseId = (await operator.createExpense({ amount_cents: 15_000 })).id;
    await device.openApp(operator);
    await openListedExpense(page);
  });

  test('is updated in Finance after an edit', async ({ page }) => {
    await fillFields(page, { 'Amount spent': '99,90' });
    await chooseOption(page, 'Toll');

    await pressButton(page, 'Save R$99.90');

    await expect(getFigure(page, 'finance-expenses')).toContainText('R$99.90');
    await expect(getButton(page, /−R\$/)).toHaveText([/Toll.*−R\$99\.90/]);
  });

  test('is deleted after confirmation', async ({ page }) => {
    await pressButton(page, 'Delete expense');
    await confirmDialog(page, 'Delete expense');

    await expect(getFigure(page, 'finance-expenses')).toContainText('R$0.00');
    await expect(getVisibleText(page, 'No transactions')).toBeVisible();
  });

  test('is kept when the deletion is declined', async ({ page, operator }) => {
    await pressButton(page, 'Delete expense');
    await confirmDialog(page, 'Back');

    await expect(page.getByRole('alertdialog')).toBeHidden();
    expect(await fetchExpenses(operator)).toHaveLength(1);
  });

  test('takes an edit from another phone without losing typed text', async ({ page, operator }) => {
    await fillFields(page, { Description: 'Typed here' });

    await getData(
      operator.api.PUT('/expenses/{id}', {
        params: { path: { id: expenseId } },
        body: {
          amount_cents: 20_000,
          category: 'fuel',
          spent_at: getRelativeDate(0),
          description: '',
        },
      }),
    );

    await expect(getTextField(page, 'Amount spent')).toHaveValue('200.00');
    await expect(getTextField(page, 'Description')).toHaveValue('Typed here');
    await pressButton(page, 'Close');
    await expect(getVisibleText(page, 'Discard changes?')).toBeVisible();
  });

  test('says so when another phone deletes it', async ({ page, operator }) => {
    await getData(operator.api.DELETE('/expenses/{id}', { params: { path: { id: expenseId } } }));

    await expect(getVisibleText(page, 'This record was deleted')).toBeVisible();
  });

  test('can be neither saved nor deleted offline', async ({ page, device }) => {
    await device.setOffline(true);

    await expect(getButton(page, 'Save R$150.00')).toBeDisabled();
    await expect(getButton(page, 'Delete expense')).toBeDisabled();
  });
});
