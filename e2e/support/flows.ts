import type { Page } from '@playwright/test';

import {
  confirmDialog,
  fillFields,
  getButton,
  openTab,
  pickDateOrTime,
  pressButton,
} from './screens';

export async function signIn(
  page: Page,
  { email, password }: { email: string; password: string },
): Promise<void> {
  await fillFields(page, { Email: email, Password: password });
  await pressButton(page, 'Sign in');
}

export async function signOut(page: Page): Promise<void> {
  await openTab(page, 'More');
  await pressButton(page, /^Sign out/);
  await confirmDialog(page, 'Sign out');
}

/** Opens a booking whose pickup is today from the Bookings tab. */
export async function openBooking(page: Page, code = 'TR-0001'): Promise<void> {
  await openTab(page, 'Bookings');
  await pressButton(page, new RegExp(code));
}

export async function openClient(page: Page, name: string): Promise<void> {
  await openTab(page, 'Clients');
  await pressButton(page, new RegExp(`^${name}`));
}

/** From a booking's or a client's detail. */
export async function recordPayment(page: Page, amountText: string): Promise<void> {
  await pressButton(page, 'Record payment');
  await fillFields(page, { 'Amount received': amountText });
  await pressButton(page, /^Record R\$/);
}

export async function chooseMenuAction(page: Page, name: string): Promise<void> {
  await pressButton(page, 'More actions');
  await pressButton(page.getByRole('dialog'), new RegExp(`^${name}`));
}

/** Opens the booking form and fills every required field but the client: 09:00, R$300.00. */
export async function startBooking(page: Page): Promise<void> {
  await getButton(page, 'New booking').first().click();
  await pickDateOrTime(page, 'Time', '09:00');
  await fillFields(page, { 'Pickup address': 'GRU', 'Drop-off address': 'Moema', Price: '300' });
}
