import type { Page } from '@playwright/test';

import type { ApiOperator } from '../dev/api/ApiOperator';
import { expect, getData, test } from './support/fixtures';
import { openMoreRow } from './support/more';
import {
  confirmDialog,
  fillFields,
  getButton,
  getTextField,
  getVisibleText,
  openTab,
  pressButton,
} from './support/screens';

function fetchCompany(operator: ApiOperator) {
  return getData(operator.api.GET('/company'));
}

async function saveProfile(page: Page, valuesByLabel: Record<string, string>) {
  await openMoreRow(page, 'Company profile');
  await fillFields(page, valuesByLabel);
  await pressButton(page, 'Save');
}

test.beforeEach(({ device, operator }) => device.openApp(operator));

test.describe('the company profile', () => {
  test('shows a new name in More', async ({ page }) => {
    await saveProfile(page, { 'Company name': 'Mendes Executivo' });

    await expect(getVisibleText(page, 'Company profile saved')).toBeVisible();
    await expect(page.getByText('Mendes Executivo').last()).toBeVisible();
  });

  for (const taxId of ['529.982.247-25', '11.444.777/0001-61', '12.ABC.345/01DE-35']) {
    test(`saves the tax ID ${taxId}`, async ({ page }) => {
      await saveProfile(page, { 'Tax ID': taxId });

      await pressButton(page, /^Company profile/);

      await expect(getTextField(page, 'Tax ID')).toHaveValue(taxId);
    });
  }

  for (const taxId of ['529.982.247-24', '111.111.111-11']) {
    test(`refuses the tax ID ${taxId}`, async ({ page }) => {
      await saveProfile(page, { 'Tax ID': taxId });

      await expect(page.getByText("This CPF or CNPJ isn't valid")).toBeVisible();
      await expect(getTextField(page, 'Tax ID')).toHaveValue(taxId);
    });
  }

  test('punctuates a tax ID when its field loses focus', async ({ page }) => {
    await openMoreRow(page, 'Company profile');

    await fillFields(page, { 'Tax ID': '12abc34501de35', Address: 'Av. Paulista, 1578' });

    await expect(getTextField(page, 'Tax ID')).toHaveValue('12.ABC.345/01DE-35');
  });

  test('keeps a field that another phone changed meanwhile', async ({ page, operator }) => {
    await openMoreRow(page, 'Company profile');
    await fillFields(page, { 'Pix key': 'pix@mendes.example' });
    await operator.updateCompany({ address: 'Av. Paulista, 1578' });

    await pressButton(page, 'Save');

    await expect
      .poll(() => fetchCompany(operator))
      .toMatchObject({ pix_key: 'pix@mendes.example', address: 'Av. Paulista, 1578' });
  });
});

test.describe('the logo', () => {
  test.beforeEach(async ({ page, device }) => {
    await openMoreRow(page, 'Company profile');
    await device.pickImage(getButton(page, 'Choose logo'), 'assets/icon.png');
    await expect(page.getByRole('img', { name: 'Company logo' })).toBeVisible();
  });

  test('is replaced by another image', async ({ page, device }) => {
    const image = page.getByRole('img', { name: 'Company logo' }).locator('img');
    const firstSource = await image.getAttribute('src');

    await device.pickImage(getButton(page, 'Replace logo'), 'assets/splash-icon.png');

    await expect(image).not.toHaveAttribute('src', String(firstSource));
  });

  test('is removed', async ({ page, operator }) => {
    await pressButton(page, 'Remove logo');
    await confirmDialog(page, 'Remove logo');

    await expect(getButton(page, 'Choose logo')).toBeVisible();
    expect((await fetchCompany(operator)).logo_url).toBeNull();
  });

  test('stays when the chosen file is not an image', async ({ page, device }) => {
    await device.pickImage(getButton(page, 'Replace logo'), 'package.json');

    await expect(page.getByText("This image couldn't be opened")).toBeVisible();
    await expect(page.getByRole('img', { name: 'Company logo' })).toBeVisible();
  });
});

test.describe('the contract terms', () => {
  test('start as the standard text, and save an edit', async ({ page, operator }) => {
    await openMoreRow(page, 'Contract terms');
    await expect(getTextField(page, 'Terms')).toHaveValue(/^1\. Service\./);

    await fillFields(page, { Terms: 'Pets are welcome.' });
    await pressButton(page, 'Save');

    await expect
      .poll(() => fetchCompany(operator))
      .toMatchObject({ contract_terms: 'Pets are welcome.' });
  });

  test('keep typed text when another phone saves', async ({ page, operator }) => {
    await openMoreRow(page, 'Contract terms');
    await fillFields(page, { Terms: 'Pets are welcome.' });
    await operator.updateCompany({ contract_terms: 'No pets.' });
    await page.waitForFunction(() => JSON.stringify({ ...localStorage }).includes('No pets.'));

    await pressButton(page, 'Close');

    await expect(page.getByRole('alertdialog', { name: 'Discard changes?' })).toBeVisible();
    await confirmDialog(page, 'Keep editing');
    await expect(getTextField(page, 'Terms')).toHaveValue('Pets are welcome.');
  });

  test('are restored to the standard text', async ({ page, operator }) => {
    await operator.updateCompany({ contract_terms: 'Pets are welcome.' });
    await openMoreRow(page, 'Contract terms');

    await pressButton(page, 'Restore standard terms');
    await confirmDialog(page, 'Restore standard terms');
    await pressButton(page, 'Save');

    await expect.poll(() => fetchCompany(operator)).toMatchObject({ contract_terms: '' });
  });
});

test.describe('the tracking switch', () => {
  test.beforeEach(({ page }) => openTab(page, 'More'));

  test('turns tracking on', async ({ page, operator }) => {
    await page.getByRole('switch', { name: 'Trip tracking' }).click();

    await expect(getVisibleText(page, 'Trip tracking is on')).toBeVisible();
    expect((await fetchCompany(operator)).tracking_enabled).toBe(true);
  });

  test('returns to off when saving fails', async ({ page }) => {
    await page.route('**/company', (route) =>
      route.request().method() === 'PATCH' ? route.abort() : route.fallback(),
    );

    await page.getByRole('switch', { name: 'Trip tracking' }).click();

    await expect(getVisibleText(page, "Can't connect, try again")).toBeVisible();
    await expect(page.getByRole('switch', { name: 'Trip tracking' })).not.toBeChecked();
  });

  test('is disabled while offline', async ({ page, device }) => {
    await device.setOffline(true);

    await expect(page.getByRole('switch', { name: 'Trip tracking' })).toBeDisabled();
  });
});
