import type { Page } from '@playwright/test';

import { signUp } from '../dev/api/ApiUser';
import {
  createUniqueEmail,
  expect,
  getData,
  getRelativeDate,
  test,
  TEST_PASSWORD,
} from './support/fixtures';
import { chooseMenuAction, openBooking } from './support/flows';
import { openMoreRow } from './support/more';
import {
  confirmDialog,
  fillFields,
  getButton,
  getVisibleText,
  pickDateOrTime,
  pressButton,
} from './support/screens';

async function openDriver(page: Page) {
  await openMoreRow(page, 'Drivers');
  await pressButton(page, /^Paulo Reis/);
}

async function openDriverPicker(page: Page) {
  await openBooking(page);
  await pressButton(page, 'Edit');
  await pressButton(page, /^Driver:/);
  return page.getByRole('dialog', { name: 'Choose driver' });
}

test('a driver is created from the empty list', async ({ page, device, operator }) => {
  await device.openApp(operator);
  await openMoreRow(page, 'Drivers');
  await expect(getVisibleText(page, 'No drivers yet')).toBeVisible();

  await getButton(page, 'New driver').last().click();
  await fillFields(page, {
    Name: 'Paulo Reis',
    Phone: '11998124477',
    'Licence number': '04871236590',
    'Model and colour': 'Black Corolla',
    Plate: 'ftr4b21',
  });
  await pickDateOrTime(page, 'Licence expiry', getRelativeDate(400));
  await pressButton(page, 'Save');

  await expect(getVisibleText(page, 'Licence valid')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getButton(page, 'Paulo Reis FTR4B21 · Black Corolla')).toBeVisible();
});

test('an expired licence saves and shows a badge', async ({ page, device, operator }) => {
  await operator.createDriver();
  await device.openApp(operator);
  await openDriver(page);

  await pressButton(page, 'Edit');
  await pickDateOrTime(page, 'Licence expiry', getRelativeDate(-1));
  await pressButton(page, 'Save');

  await expect(getVisibleText(page, 'Licence expired')).toBeVisible();
});

test('an invalid phone is refused beside its field', async ({ page, device, operator }) => {
  await operator.createDriver();
  await device.openApp(operator);
  await openDriver(page);

  await pressButton(page, 'Edit');
  await fillFields(page, { Phone: '123' });
  await pressButton(page, 'Save');

  await expect(getVisibleText(page, 'Enter a phone number with its area code')).toBeVisible();
});

test('search ignores accents', async ({ page, device, operator }) => {
  await operator.createDriver();
  await operator.createDriver({ name: 'João Conceição' });
  await device.openApp(operator);
  await openMoreRow(page, 'Drivers');
  await expect(getButton(page, /^Paulo Reis/)).toBeVisible();

  await page.getByRole('searchbox', { name: 'Search driver' }).fill('conceicao ');

  await expect(getButton(page, /^Paulo Reis/)).toBeHidden();
  await expect(getButton(page, /^João Conceição/)).toBeVisible();
});

test('a driver without bookings is deleted', async ({ page, device, operator }) => {
  await operator.createDriver();
  await device.openApp(operator);
  await openDriver(page);

  await chooseMenuAction(page, 'Delete driver');
  await confirmDialog(page, 'Delete driver');

  await expect(getVisibleText(page, 'No drivers yet')).toBeVisible();
});

test('a driver with bookings is deactivated and loses access', async ({
  page,
  device,
  operator,
}) => {
  const driver = await operator.createDriver();
  const login = await operator.createDriverLogin(driver.id);
  await operator.createBooking({ driver_id: driver.id });
  await device.openApp(operator);
  await openDriver(page);

  await chooseMenuAction(page, 'Deactivate driver');
  await confirmDialog(page, 'Deactivate driver');

  await expect(getVisibleText(page, 'Deactivated')).toBeVisible();
  expect((await login.api.GET('/me')).response.status).toBe(401);
});

test('a deactivated driver is reactivated', async ({ page, device, operator }) => {
  await operator.createDriver({ active: false });
  await device.openApp(operator);
  await openDriver(page);

  await pressButton(page, 'Reactivate driver');

  await expect(getButton(page, 'Invite')).toBeVisible();
  expect((await getData(operator.api.GET('/drivers'))).items).toMatchObject([{ active: true }]);
});

test('a driver who was deleted elsewhere says so', async ({ page, device, operator }) => {
  const { id } = await operator.createDriver();
  await device.openApp(operator);
  await openDriver(page);
  await expect(getButton(page, 'Invite')).toBeVisible();

  await operator.api.DELETE('/drivers/{id}', { params: { path: { id } } });

  await expect(getVisibleText(page, 'This record was deleted')).toBeVisible();
});

test.describe('an invite', () => {
  test('is shared as text with its code', async ({ page, device, operator }) => {
    await operator.createDriver();
    await device.openApp(operator);
    await openDriver(page);

    await pressButton(page, 'Invite');
    await pressButton(page, 'Share invite');

    const inviteCode = await page.getByTestId('invite-code').innerText();
    expect(inviteCode).toMatch(/^[A-Z0-9]{6}$/);
    expect(await device.readSharedText()).toContain(`\n${inviteCode}\n`);
  });

  test('gives way to Joined once its code is used', async ({ page, device, operator }) => {
    await operator.createDriver();
    await device.openApp(operator);
    await openDriver(page);
    await pressButton(page, 'Invite');

    await signUp(operator.address, {
      email: createUniqueEmail(),
      password: TEST_PASSWORD,
      invite_code: await page.getByTestId('invite-code').innerText(),
    });

    await expect(getVisibleText(page, 'Joined')).toBeVisible();
    await expect(page.getByTestId('invite-code')).toBeHidden();
  });

  test('warns before it replaces a login', async ({ page, device, operator }) => {
    await operator.createDriverLogin((await operator.createDriver()).id);
    await device.openApp(operator);
    await openDriver(page);

    await pressButton(page, 'New invite');

    await expect(page.getByRole('alertdialog')).toContainText('that login is deleted');
    await confirmDialog(page, 'New invite');
    await expect(page.getByTestId('invite-code')).toBeVisible();
  });
});

test.describe('the driver picker', () => {
  test('lists active drivers alphabetically, with none chosen', async ({
    page,
    device,
    operator,
  }) => {
    await operator.createDriver({ name: 'Renata Dias' });
    await operator.createDriver({ name: 'Marcos Lima', active: false });
    await operator.createDriver({ name: 'Álvaro Souza' });
    await operator.createBooking();
    await device.openApp(operator);

    const picker = await openDriverPicker(page);

    await expect(picker.getByRole('radio')).toHaveText([
      /No driver yet/,
      /Álvaro Souza/,
      /Renata Dias/,
    ]);
    await expect(picker.getByRole('radio', { checked: true })).toHaveText(/No driver yet/);
  });

  test('removes the driver from a booking', async ({ page, device, operator }) => {
    await operator.createBooking({ driver_id: (await operator.createDriver()).id });
    await device.openApp(operator);
    const picker = await openDriverPicker(page);

    await picker.getByRole('radio', { name: 'No driver yet' }).click();
    await pressButton(page, 'Save');

    await expect(getVisibleText(page, 'Booking updated')).toBeVisible();
    expect((await getData(operator.api.GET('/bookings'))).items).toMatchObject([
      { driver_id: null },
    ]);
  });
});
