import { createUniqueEmail, expect, test, TEST_PASSWORD, waitForMail } from './support/fixtures';
import { signIn, signOut } from './support/flows';
import { holdResponses } from './support/networkFaults';
import {
  fillFields,
  getButton,
  getFigure,
  getTextField,
  getVisibleText,
  openTab,
  pressButton,
} from './support/screens';

test(
  'a new account starts with zeros and shortcuts',
  { tag: '@acceptance-1' },
  async ({ page, device }) => {
    await device.openApp();
    await pressButton(page, 'Create a company account');
    await fillFields(page, {
      'Company name': 'Alves Executivo',
      Email: createUniqueEmail(),
      Password: TEST_PASSWORD,
    });
    await pressButton(page, 'Create account');

    await expect(page.getByRole('heading', { name: 'Alves Executivo' })).toBeVisible();
    for (const figure of ['received', 'receivable', 'expenses']) {
      await expect(getFigure(page, `dashboard-${figure}`)).toContainText('R$0.00');
    }
    await expect(getVisibleText(page, '0 bookings today')).toBeVisible();
    await expect(getVisibleText(page, 'Add your first booking')).toBeVisible();
    for (const shortcut of ['New client', 'Record payment', 'Record expense']) {
      await expect(getButton(page, shortcut)).toBeVisible();
    }
  },
);

test('sign-in ignores the case and outer spaces of the email', async ({
  page,
  device,
  operator,
}) => {
  await device.openApp();
  const { email, password } = operator.credentials;
  await signIn(page, { email: ` ${email.toUpperCase()} `, password });
  await expect(page.getByRole('heading', { name: 'Mendes Transfer' })).toBeVisible();
});

test('wrong credentials show an inline message', async ({ page, device, operator }) => {
  await device.openApp();
  await signIn(page, { ...operator.credentials, password: 'wrong-password' });
  await expect(page.getByRole('alert')).toContainText('Wrong email or password');
});

test('an unreachable server keeps the form filled', async ({ page, device, operator }) => {
  await device.openApp();
  await device.setOffline(true);
  await signIn(page, operator.credentials);
  await expect(page.getByRole('alert')).toContainText("Can't connect, try again");
  await expect(getTextField(page, 'Email')).toHaveValue(operator.credentials.email);
});

test('the session survives a restart', async ({ page, device, operator }) => {
  await device.openApp();
  await signIn(page, operator.credentials);
  await expect(getFigure(page, 'dashboard-received')).toBeVisible();
  await device.restartApp();
  await expect(getFigure(page, 'dashboard-received')).toBeVisible();
});

test('a 401 returns to Sign in', async ({ page, device, operator }) => {
  await device.openApp(operator);
  await page.route('**/clients*', (route) =>
    route.continue({ headers: { ...route.request().headers(), authorization: 'Bearer revoked' } }),
  );
  await openTab(page, 'Clients');
  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('a mailed code resets the password', async ({ page, device, operator }) => {
  const { email } = operator.credentials;
  await device.openApp();
  await fillFields(page, { Email: email });
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');
  const [code = ''] = /\b\d{8}\b/.exec((await waitForMail(email)).text) ?? [];
  await fillFields(page, { Code: code, 'New password': 'a-new-password' });
  await pressButton(page, 'Save new password');
  await expect(getButton(page, 'Forgot password?')).toBeVisible();

  await signIn(page, { email, password: 'a-new-password' });

  await expect(page.getByRole('heading', { name: 'Mendes Transfer' })).toBeVisible();
});

test("a driver who signs in next sees none of the operator's data", async ({
  page,
  device,
  operator,
}) => {
  const driver = await operator.createDriverLogin((await operator.createDriver()).id);
  const client = await operator.createClient({ name: 'Confidential Client' });
  await operator.createBooking({ client_id: client.id, price_cents: 98_765 });
  await device.openApp(operator);
  await expect.poll(async () => JSON.stringify(await device.readStorage())).toContain('98765');

  const releaseResponse = await holdResponses(page, 'GET', '/clients*');
  await openTab(page, 'Clients');
  await signOut(page);
  await signIn(page, driver.credentials);
  await expect(getVisibleText(page, 'My trips today')).toBeVisible();
  releaseResponse();
  await expect.poll(async () => (await device.readStorage())['query-cache']).toContain('driver');
  await device.setOffline(true);
  await device.restartApp();

  await expect(getVisibleText(page, 'Offline')).toBeVisible();
  await expect(page.locator('body')).not.toContainText(/Confidential|R\$/);
  expect(JSON.stringify(await device.readStorage())).not.toMatch(/Confidential|_cents/);
});
