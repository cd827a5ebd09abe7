import type { Locator, Page } from '@playwright/test';

// Screens lower in the stack stay mounted but hidden, so these helpers match visible elements only.

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getTextField(scope: Page | Locator, label: string): Locator {
  return scope.getByRole('textbox', { name: label, exact: true });
}

export function getVisibleText(scope: Page | Locator, text: string | RegExp): Locator {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function getFigure(page: Page, testId: string): Locator {
  return page.getByTestId(testId).filter({ visible: true });
}

export function pressButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  return getButton(scope, name).click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function chooseOption(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function confirmDialog(page: Page, buttonName: string): Promise<void> {
  return pressButton(page.getByRole('alertdialog'), buttonName);
}

export async function fillFields(page: Page, valuesByLabel: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getTextField(page, label).fill(value);
  }
}

/** Sets a date field to `YYYY-MM-DD` or a time field to `HH:mm`. */
export async function pickDateOrTime(page: Page, label: string, value: string): Promise<void> {
  await pressButton(page, new RegExp(`^${label}:`));
  const picker = page.getByRole('dialog', { name: label, exact: true });
  await picker.locator('input').fill(value);
  await picker.getByRole('button').last().click();
}
