import type { Page, WebSocketRoute } from '@playwright/test';

import { expect, getData, test } from './support/fixtures';
import { openBooking, recordPayment } from './support/flows';
import { getButton, getFigure, getVisibleText, pressButton } from './support/screens';
import { assignTrip, createTrackedTrip, startNextTrip } from './support/trips';

/** Withholds the server from the page's sockets, with HTTP unaffected, until `release`. */
async function interceptEvents(page: Page) {
  const heldSockets: WebSocketRoute[] = [];
  let isReleased = false;
  await page.routeWebSocket(/\/events$/, (socket) => {
    if (isReleased) socket.connectToServer();
    else heldSockets.push(socket);
  });
  return {
    async release() {
      isReleased = true;
      await Promise.all(heldSockets.map((socket) => socket.close()));
    },
  };
}

test('a payment on one phone appears on another', async ({
  page,
  device,
  createDevice,
  operator,
}) => {
  await operator.createBooking({ price_cents: 30_000 });
  const otherDevice = await createDevice();
  await otherDevice.openApp(operator);
  await expect(getFigure(otherDevice.page, 'dashboard-received')).toContainText('R$0.00');
  await device.openApp(operator);
  await openBooking(page);

  await recordPayment(page, '100');

  await expect(getFigure(otherDevice.page, 'dashboard-received')).toContainText('R$100.00');
});

test("a driver's start appears on the operator's phone", async ({
  page,
  device,
  createDevice,
  operator,
}) => {
  const { driver } = await assignTrip(operator);
  await device.openApp(operator);
  await openBooking(page);
  await expect(getButton(page, /^Status: Scheduled/)).toBeVisible();
  const driverDevice = await createDevice();
  await driverDevice.openApp(driver);

  await startNextTrip(driverDevice.page);

  await expect(getButton(page, /^Status: In progress/)).toBeVisible();
});

test('a ping moves the marker before the next poll', async ({ page, device, operator }) => {
  const { driver, booking } = await createTrackedTrip(operator);
  await driver.createPing(booking.id, { lat: -23.56 });
  await device.openApp(operator);
  await openBooking(page);
  await expect(device.mapMarker).toHaveAttribute('data-lat', '-23.56');

  await driver.createPing(booking.id, { lat: -23.57 });

  await expect(device.mapMarker).toHaveAttribute('data-lat', '-23.57');
});

test("a new assignment appears on the driver's phone", async ({ page, device, operator }) => {
  const { id: driverId } = await operator.createDriver();
  await device.openApp(await operator.createDriverLogin(driverId));
  await expect(getVisibleText(page, 'No trips today')).toBeVisible();

  await operator.createBooking({ driver_id: driverId });

  await expect(page.getByRole('heading', { name: 'Next trip' })).toBeVisible();
});

test('a change missed by the socket appears after it reconnects', async ({
  page,
  device,
  operator,
}) => {
  const booking = await operator.createBooking();
  const events = await interceptEvents(page);
  await device.openApp(operator);
  await expect(getFigure(page, 'dashboard-received')).toContainText('R$0.00');
  await operator.createPayment({ booking_id: booking.id, amount_cents: 10_000 });

  await events.release();

  await expect(getFigure(page, 'dashboard-received')).toContainText('R$100.00');
});

test('live updates resume after the phone was offline', async ({ page, device, operator }) => {
  const booking = await operator.createBooking();
  await device.openApp(operator);
  await expect(getFigure(page, 'dashboard-received')).toContainText('R$0.00');
  await device.setOffline(true);
  await operator.createPayment({ booking_id: booking.id, amount_cents: 10_000 });
  await device.setOffline(false);
  await expect(getFigure(page, 'dashboard-received')).toContainText('R$100.00');

  await operator.createPayment({ booking_id: booking.id, amount_cents: 5_000 });

  await expect(getFigure(page, 'dashboard-received')).toContainText('R$150.00');
});

test('a reassigned driver loses the open trip', async ({ page, device, operator }) => {
  const { driver, booking } = await assignTrip(operator);
  const otherDriver = await operator.createDriver({ name: 'Rita Lopes' });
  await device.openApp(driver);
  await pressButton(page, 'Open trip');
  await expect(getButton(page, 'Start trip')).toBeVisible();

  await getData(
    operator.api.PATCH('/bookings/{id}', {
      params: { path: { id: booking.id } },
      body: { driver_id: otherDriver.id },
    }),
  );

  await expect(getVisibleText(page, 'This trip is no longer yours')).toBeVisible();
  await pressButton(page, 'Go back');
  await expect(getVisibleText(page, 'No trips today')).toBeVisible();
});

test('a deactivated driver is signed out', async ({ page, device, operator }) => {
  const { driver, driverId } = await assignTrip(operator);
  await device.openApp(driver);
  await expect(getButton(page, 'Open trip')).toBeVisible();

  await getData(operator.api.DELETE('/drivers/{id}', { params: { path: { id: driverId } } }));

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect.poll(() => device.readStorage()).not.toHaveProperty('query-cache');
});

test('a driver whose login is replaced is signed out', async ({ page, device, operator }) => {
  const { driver, driverId } = await assignTrip(operator);
  await device.openApp(driver);
  await expect(getButton(page, 'Open trip')).toBeVisible();

  await operator.createDriverLogin(driverId, `replacement-${driverId}@example.com`);

  await expect(getButton(page, 'Sign in')).toBeVisible();
});
