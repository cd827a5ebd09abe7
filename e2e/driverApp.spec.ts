import {
  createUniqueEmail,
  expect,
  getData,
  getRelativeDate,
  test,
  TEST_PASSWORD,
  toInstant,
} from './support/fixtures';
import { openBooking } from './support/flows';
import {
  fillFields,
  getButton,
  getFigure,
  getTextField,
  getVisibleText,
  openTab,
  pressButton,
} from './support/screens';
import { API_URL } from './support/settings';
import { assignTrip, createTrackedTrip, finishTrip, startNextTrip } from './support/trips';

test(
  'an invited driver sees only their own bookings and no Finance tab',
  { tag: '@acceptance-8' },
  async ({ page, device, createDevice, operator }) => {
    const paulo = await operator.createDriver({ name: 'Paulo Reis' });
    const rita = await operator.createDriver({ name: 'Rita Lopes' });
    await operator.createBooking({ driver_id: paulo.id });
    await operator.createBooking({ driver_id: rita.id });
    await operator.createBooking();
    await device.openApp(operator);
    await openTab(page, 'More');
    await pressButton(page, /^Drivers/);
    await pressButton(page, /^Paulo Reis/);
    await pressButton(page, /^Invite/);
    const inviteCode = await getFigure(page, 'invite-code').innerText();

    const driverDevice = await createDevice();
    const driverPage = driverDevice.page;
    await driverDevice.openApp();
    await pressButton(driverPage, 'Join with an invite code');
    await fillFields(driverPage, {
      'Invite code': inviteCode,
      Email: createUniqueEmail(),
      Password: TEST_PASSWORD,
    });
    await pressButton(driverPage, 'Join');

    await expect(getVisibleText(driverPage, 'My trips today')).toBeVisible();
    await expect(driverPage.getByRole('tab')).toContainText(['Dashboard', 'Bookings', 'More']);
    await expect(driverPage.getByRole('tab')).toHaveCount(3);
    await openTab(driverPage, 'Bookings');
    await expect(getButton(driverPage, /TR-\d{4}/)).toContainText(['TR-0001']);
    await expect(getButton(driverPage, /TR-\d{4}/)).toHaveCount(1);
  },
);

test("no money or other driver reaches a driver's phone", async ({ page, device, operator }) => {
  const { driver, booking } = await assignTrip(operator);
  await operator.createPayment({ booking_id: booking.id, amount_cents: 10_000 });
  const otherDriver = await operator.createDriver({ name: 'Rita Lopes' });
  await operator.createBooking({ driver_id: otherDriver.id });
  const responseBodies: string[] = [];
  await page.route(`${API_URL}/**`, async (route) => {
    const response = await route.fetch();
    responseBodies.push(await response.text());
    await route.fulfill({ response });
  });
  await device.openApp(driver);

  await startNextTrip(page);
  await finishTrip(page, '12085');

  const readStorageText = async () => Object.values(await device.readStorage()).join();
  await expect.poll(readStorageText).toContain('"odometer_end":12085');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  const forbiddenText = /_cents|payment|R\$|Rita Lopes|TR-0002/i;
  expect(responseBodies.join()).toContain('TR-0001');
  expect(responseBodies.join()).not.toMatch(forbiddenText);
  expect(await readStorageText()).not.toMatch(forbiddenText);
  await expect(page.getByText(forbiddenText)).toHaveCount(0);
});

test('a driver without trips sees an explanation', async ({ page, device, operator }) => {
  const { id } = await operator.createDriver();

  await device.openApp(await operator.createDriverLogin(id));

  await expect(getVisibleText(page, 'No trips today')).toBeVisible();
});

test("the Dashboard features yesterday's trip in progress", async ({ page, device, operator }) => {
  const pickupAt = toInstant(getRelativeDate(-1), '23:30');
  const { driver } = await createTrackedTrip(operator, { pickup_at: pickupAt });

  await device.openApp(driver);

  await expect(page.getByRole('heading', { name: 'Current trip · Yesterday' })).toBeVisible();
});

test('a trip stores both odometer readings', async ({ page, device, operator }) => {
  const { driver, booking } = await assignTrip(operator);
  await device.openApp(driver);

  await startNextTrip(page);
  await finishTrip(page, '12.085');

  await expect(getVisibleText(page, 'Trip completed')).toBeVisible();
  const params = { path: { id: booking.id } };
  expect(await getData(operator.api.GET('/bookings/{id}', { params }))).toMatchObject({
    status: 'completed',
    odometer_start: 12_000,
    odometer_end: 12_085,
  });
});

test('Start trip asks for the start odometer', async ({ page, device, operator }) => {
  await device.openApp((await assignTrip(operator)).driver);
  await pressButton(page, 'Open trip');

  await pressButton(page, 'Start trip');

  await expect(getVisibleText(page, 'Enter the odometer reading')).toBeVisible();
  await expect(getTextField(page, 'Start odometer')).toBeFocused();
});

test('the end odometer previews the distance', async ({ page, device, operator }) => {
  await device.openApp((await createTrackedTrip(operator)).driver);
  await pressButton(page, 'Open trip');

  await fillFields(page, { 'End odometer': '12085' });

  await expect(getFigure(page, 'trip-distance')).toContainText('85 km');
});

test('an end odometer below the start is refused', async ({ page, device, operator }) => {
  await device.openApp((await createTrackedTrip(operator)).driver);
  await pressButton(page, 'Open trip');

  await finishTrip(page, '11990');

  await expect(page.getByText("The end reading can't be less than the start")).toBeVisible();
  await expect(getTextField(page, 'End odometer')).toHaveValue('11990');
});

test('a start above the stored end reading shows its cause', async ({ page, device, operator }) => {
  await device.openApp((await assignTrip(operator, { odometer_end: 11_000 })).driver);
  await pressButton(page, 'Open trip');

  await fillFields(page, { 'Start odometer': '12000' });
  await pressButton(page, 'Start trip');

  await expect(page.getByRole('alert')).toContainText("can't be less than the start reading");
});

test('offline, a listed trip opens but cannot be started', async ({ page, device, operator }) => {
  await device.openApp((await assignTrip(operator)).driver);
  await expect(getButton(page, 'Open trip')).toBeVisible();
  await device.setOffline(true);

  await openBooking(page);

  await expect(getButton(page, 'Call Mariana Costa')).toBeVisible();
  await expect(getButton(page, 'Start trip')).toBeDisabled();
});

test('a trip that is cancelled while open loses its button', async ({ page, device, operator }) => {
  const { driver, booking } = await assignTrip(operator);
  await device.openApp(driver);
  await pressButton(page, 'Open trip');
  await fillFields(page, { 'Start odometer': '12000' });

  await operator.changeStatus(booking.id, 'cancelled');

  await expect(getVisibleText(page, 'Trip cancelled')).toBeVisible();
  await expect(getButton(page, 'Start trip')).toBeHidden();
});

test('a trip that the operator started takes both readings', async ({ page, device, operator }) => {
  const { driver, booking } = await assignTrip(operator);
  await operator.changeStatus(booking.id, 'in_progress');
  await device.openApp(driver);
  await pressButton(page, 'Open trip');

  await fillFields(page, { 'Start odometer': '12000' });
  await finishTrip(page, '12085');

  await expect(getVisibleText(page, 'Trip completed')).toBeVisible();
  await expect(getFigure(page, 'trip-distance')).toContainText('85 km');
});
