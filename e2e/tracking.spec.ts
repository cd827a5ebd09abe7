import type { Page } from '@playwright/test';

import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';
import { openBooking, signOut } from './support/flows';
import { blockLiveUpdates } from './support/networkFaults';
import { getButton, getVisibleText, openTab, pressButton } from './support/screens';
import { assignTrip, createTrackedTrip, finishTrip, startNextTrip } from './support/trips';

const PING_INTERVAL_MS = 30_000;
const LIVE_MARKER_COLOR = '#2563eb';
const GREY_MARKER_COLOR = '#6b7280';
const SHARING_TEXT = /^Sharing your location/;
const LAST_SEEN_TEXT = /^Last seen (Yesterday, )?\d\d:\d\d$/;

/** Returns a list that receives the latitude of each ping that the server stores. */
function collectStoredLatitudes(page: Page) {
  const latitudes: number[] = [];
  page.on('response', (response) => {
    if (response.url().endsWith('/pings') && response.status() === 201) {
      latitudes.push(response.request().postDataJSON().lat);
    }
  });
  return latitudes;
}

async function readQueuedLatitudes(device: Device) {
  const pings: { lat: number }[] = JSON.parse((await device.readStorage())['ping-queue'] ?? '[]');
  return pings.map(({ lat }) => lat);
}

/** Requires `page.clock` to be installed. */
async function moveAndSkipToNextPing(device: Device, lat: number) {
  await device.configure({ position: { lat, lng: -46.6 } });
  await device.page.clock.fastForward(PING_INTERVAL_MS);
}

/** Waits until the first ping has been delivered and has left the queue. */
async function waitForFirstPing(device: Device) {
  await expect.poll(async () => (await device.readStorage())['ping-queue']).toBe('[]');
}

test(
  "with tracking on, the operator's marker follows the driver",
  { tag: '@acceptance-9' },
  async ({ page, device, createDevice, operator }) => {
    const { driver } = await assignTrip(operator);
    const driverDevice = await createDevice();
    await driverDevice.page.clock.install();
    await driverDevice.openApp(driver);
    await device.openApp(operator);
    await openTab(page, 'More');
    await page.getByRole('switch', { name: 'Trip tracking' }).click();
    await openBooking(page);

    await startNextTrip(driverDevice.page);

    await expect(device.mapMarker).toHaveAttribute('data-lat', '-23.5614');
    await expect(device.mapMarker).toHaveAttribute('fill', LIVE_MARKER_COLOR);
    await expect(getVisibleText(page, LAST_SEEN_TEXT)).toBeVisible();
    await moveAndSkipToNextPing(driverDevice, -23.57);
    await expect(device.mapMarker).toHaveAttribute('data-lat', '-23.57');
  },
);

test(
  'with location denied, the trip starts under a banner',
  { tag: '@acceptance-10' },
  async ({ page, device, createDevice, operator }) => {
    await operator.updateCompany({ tracking_enabled: true });
    const { driver } = await assignTrip(operator);
    await device.openApp(operator);
    await openBooking(page);
    const driverDevice = await createDevice();
    await driverDevice.configure({ locationPermission: 'denied' });
    await driverDevice.openApp(driver);

    await startNextTrip(driverDevice.page);

    await expect(getVisibleText(driverDevice.page, 'Location not shared')).toBeVisible();
    await expect(getButton(page, /^Status: In progress/)).toBeVisible();
    await expect(getVisibleText(page, "Waiting for the driver's location")).toBeVisible();
  },
);

test('the banner clears once the settings grant location', async ({ page, device, operator }) => {
  await device.configure({ locationPermission: 'denied' });
  await device.openApp((await createTrackedTrip(operator)).driver);
  await pressButton(page, 'Open trip');

  await pressButton(page, 'Open settings');

  await expect(getVisibleText(page, SHARING_TEXT)).toBeVisible();
  await expect(page.getByText('Location not shared')).toHaveCount(0);
});

test('the banner explains that location services are off', async ({ page, device, operator }) => {
  await device.configure({ position: null });

  await device.openApp((await createTrackedTrip(operator)).driver);

  await expect(page.getByRole('alert')).toContainText('Check that location is turned on');
});

test('with tracking off, a trip starts without a prompt', async ({ page, device, operator }) => {
  await device.openApp((await assignTrip(operator)).driver);

  await startNextTrip(page);

  expect((await device.readPreviewState()).locationPromptCount).toBe(0);
});

test('a trip is tracked even if the screen cannot be kept on', async ({
  page,
  device,
  operator,
}) => {
  await page.addInitScript(() => {
    navigator.wakeLock.request = () => Promise.reject(new Error('The wake lock was refused.'));
  });
  await device.openApp((await createTrackedTrip(operator)).driver);
  await waitForFirstPing(device);
  await pressButton(page, 'Open trip');

  await finishTrip(page, '12085');

  await expect(getVisibleText(page, 'Trip completed')).toBeVisible();
});

test('pings continue on another tab', async ({ page, device, operator }) => {
  const latitudes = collectStoredLatitudes(page);
  await page.clock.install();
  await device.openApp((await createTrackedTrip(operator)).driver);
  await waitForFirstPing(device);
  await openTab(page, 'More');

  await moveAndSkipToNextPing(device, -23.57);

  await expect.poll(() => latitudes).toContain(-23.57);
});

test('sharing stops when the trip is finished', async ({ page, device, operator }) => {
  await device.openApp((await createTrackedTrip(operator)).driver);
  await expect(getVisibleText(page, SHARING_TEXT)).toBeVisible();
  await pressButton(page, 'Open trip');

  await finishTrip(page, '12085');
  await expect(getVisibleText(page, 'Trip completed')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(page.getByText(SHARING_TEXT)).toHaveCount(0);
});

test('sharing stops when the operator switches tracking off', async ({
  page,
  device,
  operator,
}) => {
  await device.openApp((await createTrackedTrip(operator)).driver);
  await expect(getVisibleText(page, SHARING_TEXT)).toBeVisible();

  await operator.updateCompany({ tracking_enabled: false });

  await expect(page.getByText(SHARING_TEXT)).toHaveCount(0);
});

test('pings taken offline, across a restart, are sent in order', async ({
  page,
  device,
  operator,
}) => {
  const { driver, booking } = await createTrackedTrip(operator);
  await page.clock.install();
  await device.openApp(driver);
  await waitForFirstPing(device);
  await expect
    .poll(async () => (await device.readStorage())['query-cache'])
    .toContain('inProgress');
  await device.setOffline(true);
  await moveAndSkipToNextPing(device, -23.1);
  await expect.poll(() => readQueuedLatitudes(device)).toContain(-23.1);
  await device.configure({ position: { lat: -23.2, lng: -46.6 } });
  await device.restartApp();
  await expect.poll(() => readQueuedLatitudes(device)).toContain(-23.2);
  await operator.changeStatus(booking.id, 'completed');
  const latitudes = collectStoredLatitudes(page);

  await device.setOffline(false);

  await expect.poll(() => [...new Set(latitudes)]).toEqual([-23.1, -23.2]);
  await expect.poll(() => readQueuedLatitudes(device)).toEqual([]);
});

test('sign-out erases the queued pings', async ({ page, device, operator }) => {
  await page.clock.install();
  await device.openApp((await createTrackedTrip(operator)).driver);
  await waitForFirstPing(device);
  await device.setOffline(true);
  await moveAndSkipToNextPing(device, -23.1);
  await expect.poll(() => readQueuedLatitudes(device)).toContain(-23.1);

  await signOut(page);
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await page.clock.fastForward(PING_INTERVAL_MS);

  await expect.poll(() => device.readStorage()).not.toHaveProperty('ping-queue');
});

test.describe("the operator's map", () => {
  test('turns grey 5 minutes after the last ping', async ({ page, device, operator }) => {
    const { driver, booking } = await createTrackedTrip(operator);
    await driver.createPing(booking.id);
    await page.clock.install();
    await device.openApp(operator);
    await openBooking(page);
    await expect(device.mapMarker).toHaveAttribute('fill', LIVE_MARKER_COLOR);

    await page.clock.fastForward('05:01');

    await expect(device.mapMarker).toHaveAttribute('fill', GREY_MARKER_COLOR);
    await expect(getVisibleText(page, 'No recent signal')).toBeVisible();
  });

  test('leaves the text line when it fails to load', async ({ page, device, operator }) => {
    const { driver, booking } = await createTrackedTrip(operator);
    await driver.createPing(booking.id);
    await device.configure({ mapFailsToLoad: true });
    await device.openApp(operator);

    await openBooking(page);

    await expect(getVisibleText(page, LAST_SEEN_TEXT)).toBeVisible();
    await expect(device.mapMarker).toHaveCount(0);
  });

  test('polls for a ping when no event arrives', async ({ page, device, operator }) => {
    const { driver, booking } = await createTrackedTrip(operator);
    await blockLiveUpdates(page);
    await page.clock.install();
    await device.openApp(operator);
    await openBooking(page);
    await expect(getVisibleText(page, "Waiting for the driver's location")).toBeVisible();
    await driver.createPing(booking.id, { lat: -23.57 });

    await page.clock.fastForward(PING_INTERVAL_MS);

    await expect(device.mapMarker).toHaveAttribute('data-lat', '-23.57');
  });

  test('disappears when tracking is switched off', async ({ page, device, operator }) => {
    const { driver, booking } = await createTrackedTrip(operator);
    await driver.createPing(booking.id);
    await device.openApp(operator);
    await openBooking(page);
    await expect(device.mapMarker).toBeVisible();

    await operator.updateCompany({ tracking_enabled: false });

    await expect(getVisibleText(page, LAST_SEEN_TEXT)).toBeHidden();
  });
});
