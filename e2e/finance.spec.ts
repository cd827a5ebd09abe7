import type { Locator, Page } from '@playwright/test';

import { expect, test, toInstant } from './support/fixtures';
import {
  chooseOption,
  confirmDialog,
  getButton,
  getFigure,
  getVisibleText,
  openTab,
  pressButton,
} from './support/screens';

function getChartMonths(page: Page): Locator {
  return page.getByRole('radiogroup', { name: 'Last 6 months' }).getByRole('radio');
}

test.beforeEach(({ page }) => page.clock.install({ time: toInstant('2027-03-31', '12:00') }));

test('a new company has zero totals and no average ticket', async ({ page, device, operator }) => {
  await device.openApp(operator);
  await openTab(page, 'Finance');

  await expect(getFigure(page, 'finance-received')).toContainText('R$0.00');
  await expect(getFigure(page, 'finance-averageTicket')).toHaveText('Average ticket—');
  await expect(getVisibleText(page, 'No transactions')).toBeVisible();
});

test('the month before 31 March is February', async ({ page, device, operator }) => {
  await device.openApp(operator);
  await openTab(page, 'Finance');

  await pressButton(page, 'Previous month');

  await expect(getFigure(page, 'finance-month')).toHaveText('February 2027');
});

test("each of the six bars equals its month's cards", async ({ page, device, operator }) => {
  const months = [
    { date: '2026-09-30', title: 'September 2026', income: 110, expenses: 10 },
    { date: '2026-10-01', title: 'October 2026', income: 120, expenses: 20 },
    { date: '2026-11-30', title: 'November 2026', income: 130, expenses: 30 },
    { date: '2026-12-31', title: 'December 2026', income: 140, expenses: 40 },
    { date: '2027-01-01', title: 'January 2027', income: 150, expenses: 50 },
    { date: '2027-02-28', title: 'February 2027', income: 160, expenses: 60 },
  ];
  const booking = await operator.createBooking({ price_cents: 100_000 });
  for (const { date, income, expenses } of months) {
    const payment = { booking_id: booking.id, amount_cents: income * 100, paid_at: date };
    await operator.createPayment(payment);
    await operator.createExpense({ amount_cents: expenses * 100, spent_at: date });
  }
  await device.openApp(operator);
  await openTab(page, 'Finance');
  await pressButton(page, 'Previous month');

  await expect(getChartMonths(page)).toHaveCount(6);
  for (const { title, income, expenses } of months) {
    await chooseOption(page, `${title}: income R$${income}.00, expenses R$${expenses}.00`);
    await expect(getFigure(page, 'finance-month')).toHaveText(title);
    await expect(getFigure(page, 'finance-received')).toContainText(`R$${income}.00`);
    await expect(getFigure(page, 'finance-expenses')).toContainText(`R$${expenses}.00`);
  }
});

test('returns to the current month in one press', async ({ page, device, operator }) => {
  await device.openApp(operator);
  await openTab(page, 'Finance');
  await getChartMonths(page).first().click();

  await pressButton(page, /Back to this month/);

  await expect(getFigure(page, 'finance-month')).toHaveText('March 2027');
});

test('the chart keeps its position when the month changes', async ({ page, device, operator }) => {
  const booking = await operator.createBooking();
  const payment = { booking_id: booking.id, amount_cents: 10_000, paid_at: '2027-03-10' };
  await operator.createPayment(payment);
  await device.openApp(operator);
  await openTab(page, 'Finance');
  await expect(getButton(page, /Open balances.*R\$200\.00/)).toBeVisible();
  const initialBox = await getChartMonths(page).last().boundingBox();

  await pressButton(page, 'Next month');

  await expect(getFigure(page, 'finance-received')).toContainText('R$0.00');
  expect(await getChartMonths(page).last().boundingBox()).toEqual(initialBox);
});

test('voiding a payment updates the cards, chart and list', async ({ page, device, operator }) => {
  const booking = await operator.createBooking({ pickup_at: toInstant('2027-03-10', '09:00') });
  for (const amount_cents of [10_000, 5_000]) {
    await operator.createPayment({ booking_id: booking.id, amount_cents, paid_at: '2027-03-10' });
  }
  await device.openApp(operator);
  await openTab(page, 'Finance');
  await expect(getFigure(page, 'finance-received')).toContainText('R$150.00');

  await pressButton(page, /\+R\$100\.00/);
  await pressButton(page, 'Void payment');
  await confirmDialog(page, 'Void payment');
  await expect(getVisibleText(page, 'Payment voided')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(getFigure(page, 'finance-received')).toContainText('R$50.00');
  await expect(getFigure(page, 'finance-receivable')).toContainText('R$250.00');
  await expect(getChartMonths(page).last()).toHaveAccessibleName(/income R\$50\.00/);
  await expect(getButton(page, /\+R\$/)).toHaveText([/\+R\$50\.00/]);
});

test('filters the transactions by type', async ({ page, device, operator }) => {
  const booking = await operator.createBooking();
  const payment = { booking_id: booking.id, amount_cents: 10_000, paid_at: '2027-03-10' };
  await operator.createPayment(payment);
  await operator.createExpense({ amount_cents: 4_000, spent_at: '2027-03-11' });
  await device.openApp(operator);
  await openTab(page, 'Finance');
  const rows = getButton(page, /[+−]R\$/);
  await expect(rows).toHaveCount(2);

  await chooseOption(page, 'Expenses');
  await expect(rows).toHaveText([/−R\$40\.00/]);

  await chooseOption(page, 'Payments');
  await expect(rows).toHaveText([/\+R\$100\.00/]);
});

test('scrolling loads transactions beyond the first page', async ({ page, device, operator }) => {
  await operator.createExpense({ description: 'Oldest expense', spent_at: '2027-03-01' });
  for (let index = 0; index < 55; index += 1) {
    await operator.createExpense({ spent_at: '2027-03-02' });
  }
  await device.openApp(operator);
  await openTab(page, 'Finance');
  await getFigure(page, 'finance-net').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1_500);
    await expect(getButton(page, /Oldest expense/)).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('a failed summary loads on Retry', async ({ page, device, operator }) => {
  await page.route('**/finance/summary?*', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error', message: 'Injected failure' } }),
  );
  await device.openApp(operator);
  await openTab(page, 'Finance');
  await expect(getVisibleText(page, "Couldn't load this")).toBeVisible();
  await page.unroute('**/finance/summary?*');

  await pressButton(page, 'Retry');

  await expect(getFigure(page, 'finance-received')).toContainText('R$0.00');
});

test("an uncached month offline shows no other month's totals", async ({
  page,
  device,
  operator,
}) => {
  await device.openApp(operator);
  await openTab(page, 'Finance');
  await expect(getFigure(page, 'finance-received')).toBeVisible();
  await device.setOffline(true);

  // Adjacent months are prefetched, so the first uncached month is two away.
  await pressButton(page, 'Next month');
  await pressButton(page, 'Next month');

  await expect(getVisibleText(page, 'Not on this phone yet')).toBeVisible();
  await expect(getFigure(page, 'finance-received')).toHaveCount(0);
});
