import type { Locator, Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import {
  chooseOption,
  getButton,
  getFigure,
  getVisibleText,
  openTab,
  pressButton,
} from './support/screens';
import { createWorkedMonth, END_OF_JANUARY } from './support/workedMonth';

function getRows(page: Page): Locator {
  return getButton(page, /R\$/);
}

async function sumRowCents(page: Page): Promise<number> {
  const rowTexts = await getRows(page).allTextContents();
  const amounts = rowTexts.map((text) =>
    Number(/R\$([\d,]+\.\d\d)/.exec(text)?.[1]?.replace(/\D/g, '')),
  );
  return amounts.reduce((sum, cents) => sum + cents, 0);
}

test.beforeEach(async ({ page, device, operator }) => {
  await createWorkedMonth(operator);
  await page.clock.install({ time: END_OF_JANUARY });
  await device.openApp(operator);
  await openTab(page, 'Finance');
});

test("shows January's six indicators", async ({ page }) => {
  await expect(getFigure(page, 'finance-received')).toContainText('R$2,000.00');
  await expect(getFigure(page, 'finance-receivable')).toContainText('R$1,200.00');
  await expect(getFigure(page, 'finance-expenses')).toContainText('R$700.00');
  await expect(getFigure(page, 'finance-net')).toHaveText('Net resultR$1,300.00');
  await expect(getFigure(page, 'finance-completedBookings')).toContainText(/\D4$/);
  await expect(getFigure(page, 'finance-averageTicket')).toContainText('R$375.00');
});

test('splits the received total by method', async ({ page }) => {
  await expect(getFigure(page, 'finance-received-pix')).toContainText('R$750.00');
  await expect(getFigure(page, 'finance-received-cash')).toContainText('R$450.00');
  await expect(getFigure(page, 'finance-received-transfer')).toContainText('R$800.00');
  await expect(getFigure(page, 'finance-received-card')).toContainText('R$0.00');
});

test("February's receivable excludes the deposit paid in January", async ({ page }) => {
  await pressButton(page, 'Next month');

  await expect(getFigure(page, 'finance-receivable')).toContainText('R$600.00');
});

const indicators = [
  { name: 'received', total: 'R$2,000.00', cents: 200_000, rowCount: 6, basis: 'payment' },
  { name: 'receivable', total: 'R$1,200.00', cents: 120_000, rowCount: 3, basis: 'pickup' },
  { name: 'expenses', total: 'R$700.00', cents: 70_000, rowCount: 2, basis: 'expense' },
  { name: 'completedBookings', total: /\D4$/, cents: 150_000, rowCount: 4, basis: 'pickup' },
];

for (const { name, total, cents, rowCount, basis } of indicators) {
  test(`the rows of ${name} add up to it, by ${basis} date`, async ({ page }) => {
    await getFigure(page, `finance-${name}`).click();

    await expect(getFigure(page, 'indicator-total')).toContainText(total);
    await expect(getVisibleText(page, new RegExp(`^Counted by ${basis} date`))).toBeVisible();
    await expect(getRows(page)).toHaveCount(rowCount);
    expect(await sumRowCents(page)).toBe(cents);
  });
}

test("a method's figure opens only that method's payments", async ({ page }) => {
  await getFigure(page, 'finance-received-pix').click();

  await expect(getFigure(page, 'indicator-total')).toContainText('R$750.00');
  await expect(getRows(page)).toHaveText([/Client F.*R\$600\.00/, /Client D.*R\$150\.00/]);
});

test('choosing a method narrows both the total and the rows', async ({ page }) => {
  await getFigure(page, 'finance-received').click();

  await chooseOption(page, 'Cash');

  await expect(getFigure(page, 'indicator-total')).toContainText('R$450.00');
  await expect(getRows(page)).toHaveText([/Client E.*R\$250\.00/, /Client C.*R\$200\.00/]);
});

test('only the payments of a batch are labelled as combined', async ({ page }) => {
  await getFigure(page, 'finance-received').click();

  await expect(getRows(page).filter({ hasText: 'Combined payment' })).toHaveText([
    /Client B/,
    /Client B/,
  ]);
});

test('open balances include the debts of every month', async ({ page }) => {
  await pressButton(page, /Open balances/);

  await expect(getFigure(page, 'open-balances-total')).toContainText('R$2,150.00');
  await expect(getRows(page)).toHaveText([
    /Client A.*R\$350\.00/,
    /Client B.*R\$1,200\.00/,
    /Client F.*R\$600\.00/,
  ]);
});
