import type { Page } from '@playwright/test';

import { expect, getData, test, TEST_PASSWORD } from './support/fixtures';
import { signIn, signOut } from './support/flows';
import { openMoreRow } from './support/more';
import {
  chooseOption,
  confirmDialog,
  fillFields,
  getButton,
  getVisibleText,
  openTab,
  pressButton,
} from './support/screens';

const NEW_PASSWORD = 'another-password-7';

async function changePassword(page: Page, currentPassword: string) {
  await openMoreRow(page, 'Change password');
  await fillFields(page, { 'Current password': currentPassword, 'New password': NEW_PASSWORD });
  await pressButton(page, 'Save new password');
}

async function submitDeletion(page: Page, password: string) {
  await fillFields(page, { Password: password });
  await pressButton(page, 'Delete my account');
  await confirmDialog(page, 'Delete for good');
}

test('a chosen language applies at once and survives a restart', async ({
  page,
  device,
  operator,
}) => {
  await device.openApp(operator);
  await openMoreRow(page, 'Language');

  await chooseOption(page, 'Português');

  await expect(getButton(page, 'Idioma Português')).toBeVisible();
  await device.restartApp();
  await expect(page.getByRole('tab', { name: 'Reservas' })).toBeVisible();
});

test("the language returns to the device's", async ({ page, device, operator }) => {
  await device.openApp(operator);
  await openMoreRow(page, 'Language');
  await chooseOption(page, 'Português');

  await pressButton(page, /^Idioma/);
  await chooseOption(page, 'Igual ao do celular');

  await expect(getButton(page, 'Language Same as the device')).toBeVisible();
});

test("a driver's More neither shows nor requests company settings", async ({
  page,
  device,
  operator,
}) => {
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await device.openApp(await operator.createDriverLogin((await operator.createDriver()).id));

  await openTab(page, 'More');

  await expect(getButton(page, 'Sign out')).toBeVisible();
  await expect(getButton(page, /^(Company profile|Contract terms|Drivers)/)).toHaveCount(0);
  await expect(page.getByRole('switch')).toHaveCount(0);
  expect(requestUrls.filter((url) => url.includes('/company'))).toEqual([]);
});

test('a changed password signs in', async ({ page, device, operator }) => {
  await device.openApp(operator);
  await changePassword(page, TEST_PASSWORD);
  await expect(getVisibleText(page, 'Password changed')).toBeVisible();

  await signOut(page);
  await signIn(page, { ...operator.credentials, password: NEW_PASSWORD });

  await expect(page.getByRole('tab', { name: 'Finance' })).toBeVisible();
});

test('a wrong current password is refused beside its field', async ({ page, device, operator }) => {
  await device.openApp(operator);

  await changePassword(page, 'not-the-password');

  await expect(getVisibleText(page, 'Wrong password')).toBeVisible();
});

test("an operator's deletion removes the company, and says so first", async ({
  page,
  device,
  operator,
}) => {
  const driverLogin = await operator.createDriverLogin((await operator.createDriver()).id);
  await device.openApp(operator);
  await openMoreRow(page, 'Delete account');
  await expect(page.getByText('Mendes Transfer and all of its records and files')).toBeVisible();

  await submitDeletion(page, TEST_PASSWORD);

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect(getVisibleText(page, 'Your account was deleted')).toBeVisible();
  expect((await driverLogin.api.GET('/me')).response.status).toBe(401);
  expect(JSON.stringify(await device.readStorage())).not.toContain('Mendes Transfer');
});

test("a driver's deletion keeps the company's driver record", async ({
  page,
  device,
  operator,
}) => {
  await device.openApp(await operator.createDriverLogin((await operator.createDriver()).id));
  await openMoreRow(page, 'Delete account');
  await expect(page.getByText('Mendes Transfer keeps your driver record')).toBeVisible();

  await submitDeletion(page, TEST_PASSWORD);

  await expect(getVisibleText(page, 'Your account was deleted')).toBeVisible();
  expect((await getData(operator.api.GET('/drivers'))).items).toMatchObject([
    { name: 'Paulo Reis', has_login: false },
  ]);
});

test('a wrong password deletes nothing', async ({ page, device, operator }) => {
  await device.openApp(operator);
  await openMoreRow(page, 'Delete account');

  await submitDeletion(page, 'not-the-password');

  await expect(getVisibleText(page, 'Wrong password')).toBeVisible();
  expect((await operator.api.GET('/me')).response.status).toBe(200);
});
