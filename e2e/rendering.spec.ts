import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { openBooking, openClient } from './support/flows';
import { getButton, getFigure, openTab, pressButton } from './support/screens';
import { API_URL } from './support/settings';

const screens = [
  {
    name: 'Dashboard',
    open: async () => {},
    figure: 'dashboard-receivable',
    cachedFields: ['today_bookings'],
  },
  {
    name: 'Booking detail',
    open: (page: Page) => openBooking(page),
    figure: 'balance-due',
    cachedFields: ['status_events'],
  },
  {
    name: 'Client detail',
    open: (page: Page) => openClient(page, 'Mariana Costa'),
    figure: 'client-open-balance',
    cachedFields: ['open_booking_count', '"order":"desc"'],
  },
  {
    name: 'Finance',
    open: (page: Page) => openTab(page, 'Finance'),
    figure: 'finance-receivable',
    cachedFields: ['monthly_totals', 'transactions', 'total_open_balance_cents'],
  },
];

/** Leaves every later API request unanswered, and collects its path. */
async function holdRequests(page: Page) {
  const paths: string[] = [];
  await page.route(`${API_URL}/**`, (route) => {
    paths.push(new URL(route.request().url()).pathname);
  });
  return paths;
}

for (const { name, open, figure, cachedFields } of screens) {
  test(`${name} renders from the cache before any response`, async ({ page, device, operator }) => {
    await operator.createBooking({ price_cents: 30_000 });
    await device.openApp(operator);
    await open(page);
    for (const field of cachedFields) {
      await expect.poll(async () => (await device.readStorage())['query-cache']).toContain(field);
    }

    await holdRequests(page);
    await device.restartApp();
    await open(page);

    await expect(getFigure(page, figure)).toContainText('R$300.00');
    await expect(page.getByRole('progressbar')).toHaveCount(0);
  });
}

test('Finance sends all of its requests at once', async ({ page, device, operator }) => {
  const paths = await holdRequests(page);
  await device.openApp(operator);

  await openTab(page, 'Finance');

  const expectedPaths = ['/finance/summary', '/finance/transactions', '/finance/open-balances'];
  await expect.poll(() => paths).toEqual(expect.arrayContaining(expectedPaths));
});

test('a booking opens from its row before its own response', async ({ page, device, operator }) => {
  await operator.createBooking({ price_cents: 30_000 });
  await device.openApp(operator);
  await expect(getButton(page, /Mariana Costa/)).toBeVisible();
  await holdRequests(page);

  await pressButton(page, /Mariana Costa/);

  await expect(getFigure(page, 'balance-due')).toContainText('R$300.00');
});

test('a list of 5,000 bookings keeps a bounded number of rows mounted', async ({
  page,
  device,
  operator,
}) => {
  test.slow();
  const pageSize = 250;
  const booking = await operator.createBooking();
  await page.route('**/bookings?*', (route) => {
    const offset = Number(new URL(route.request().url()).searchParams.get('cursor'));
    const items = Array.from({ length: pageSize }, (_, index) => {
      const code = `TR-${offset + index + 1}`;
      return { ...booking, id: code, code };
    });
    const nextCursor = offset + pageSize < 5_000 ? String(offset + pageSize) : null;
    return route.fulfill({ json: { items, next_cursor: nextCursor } });
  });
  await device.openApp(operator);
  await openTab(page, 'Bookings');
  await getButton(page, /TR-1 /).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(getButton(page, /TR-5000/)).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [100] });

  expect(await page.getByText(/^TR-\d+ ·/).count()).toBeLessThan(50);
});
