import { expect, test } from './support/fixtures';
import { openBooking, startBooking } from './support/flows';
import {
  confirmDialog,
  fillFields,
  getButton,
  getTextField,
  getVisibleText,
  pressButton,
} from './support/screens';

test('Save scrolls to a missing client', async ({ page, device, operator }) => {
  await device.openApp(operator);
  await startBooking(page);
  await fillFields(page, { Distance: '30' });
  await expect(getButton(page, /^Client:/)).not.toBeInViewport();

  await pressButton(page, 'Save');

  await expect(getVisibleText(page, 'Choose one to continue')).toBeInViewport();
});

test('an inline client is kept when its discard is declined', async ({
  page,
  device,
  operator,
}) => {
  await device.openApp(operator);
  await startBooking(page);
  await pressButton(page, /^Client:/);
  await pressButton(page.getByRole('dialog'), 'New client');
  await fillFields(page, { Name: 'Ana Prado' });

  await pressButton(page.getByRole('dialog'), 'Close');
  await confirmDialog(page, 'Keep editing');

  await expect(getTextField(page, 'Name')).toHaveValue('Ana Prado');
});

test('a form left open past midnight labels its date as yesterday', async ({
  page,
  device,
  operator,
}) => {
  await operator.createBooking();
  await page.clock.install();
  await device.openApp(operator);
  await openBooking(page);
  await pressButton(page, 'Record payment');
  await expect(getButton(page, /^Date: Today/)).toBeVisible();

  await page.clock.fastForward('24:00:00');

  await expect(getButton(page, /^Date: Yesterday/)).toBeVisible();
});
