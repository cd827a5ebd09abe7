import type { Locator, Page } from '@playwright/test';

import type { ApiOperator } from '../dev/api/ApiOperator';
import { expect, getRelativeDate, test, toInstant } from './support/fixtures';
import { getButton, getFigure, getVisibleText, openTab, pressButton } from './support/screens';

/** Creates a client with one unpaid R$300.00 booking per entry of `dayOffsets`. */
async function createDebtor(operator: ApiOperator, name: string, dayOffsets: number[]) {
  const client = await operator.createClient({ name });
  for (const dayOffset of dayOffsets) {
    const pickup_at = toInstant(getRelativeDate(dayOffset), '10:00');
    await operator.createBooking({ client_id: client.id, pickup_at, price_cents: 30_000 });
  }
}

async function openOpenBalances(page: Page): Promise<void> {
  await openTab(page, 'Finance');
  await pressButton(page, /Open balances/);
}

function getClientRows(page: Page): Locator {
  return getButton(page, /\d bookings?/);
}

function searchClients(page: Page, text: string): Promise<void> {
  return page.getByRole('searchbox', { name: 'Search client' }).fill(text);
}

test('explains that nobody owes anything', async ({ page, device, operator }) => {
  await device.openApp(operator);

  await openOpenBalances(page);

  await expect(getVisibleText(page, 'Nobody owes you')).toBeVisible();
});

test.describe('with debts', () => {
  test.beforeEach(async ({ page, device, operator }) => {
    await createDebtor(operator, 'Ana Nunes', [5]);
    await createDebtor(operator, 'João Conceição', [-3, 10]);
    await createDebtor(operator, 'Vértice Advogados', [-70, -40]);
    await device.openApp(operator);
    await openOpenBalances(page);
  });

  test('lists clients oldest first, past trips apart from upcoming ones', async ({ page }) => {
    const groupTitles = page.getByRole('heading', { level: 2 });

    await expect(groupTitles.or(getClientRows(page))).toHaveText([
      /Owe for past trips/,
      /Vértice Advogados.*R\$600\.002 bookings/,
      /João Conceição.*R\$300\.00 from past trips.*R\$600\.002 bookings/s,
      /Upcoming trips only/,
      /Ana Nunes.*R\$300\.001 booking/,
    ]);
  });

  test('splits the total into past and upcoming trips', async ({ page }) => {
    await expect(getFigure(page, 'open-balances-total')).toContainText('R$1,500.00');
    await expect(getFigure(page, 'open-balances-past')).toContainText('R$900.00');
    await expect(getFigure(page, 'open-balances-upcoming')).toContainText('R$600.00');
  });

  test('a search ignores accents and leaves the total unchanged', async ({ page }) => {
    await searchClients(page, 'conceicao ');

    await expect(getClientRows(page)).toHaveText([/João Conceição/]);
    await expect(getFigure(page, 'open-balances-total')).toContainText('R$1,500.00');
  });

  test('a search without a match says so and keeps the focus', async ({ page }) => {
    await searchClients(page, '%');

    await expect(getVisibleText(page, 'Nothing found')).toBeVisible();
    await expect(page.getByRole('searchbox', { name: 'Search client' })).toBeFocused();
  });

  test('a row opens its client', async ({ page }) => {
    await pressButton(page, /Vértice Advogados/);

    await expect(page.getByRole('heading', { name: 'Vértice Advogados' })).toBeVisible();
  });
});
